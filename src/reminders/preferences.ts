import type { LocalSetting } from '@/db/localSettings';
import type { LocalNotification } from '@/services/notifications';

export interface ReminderPreferences extends Record<LocalNotification['channel'], boolean> {
  /** Whether a notification names medications, appointments and trackers. */
  showsNames: boolean;
}

export const REMINDER_PREFERENCES: LocalSetting<ReminderPreferences> = {
  key: 'reminderPreferences',
  defaultValue: { doses: true, appointments: true, trackers: true, showsNames: false },
};

export const HAS_REQUESTED_PERMISSION: LocalSetting<boolean> = {
  key: 'hasRequestedNotificationPermission',
  defaultValue: false,
};

/** Stands in for the exact alarm permission, which expo-notifications 57 cannot read. */
export const HAS_OPENED_EXACT_ALARM_SETTINGS: LocalSetting<boolean> = {
  key: 'hasOpenedExactAlarmSettings',
  defaultValue: false,
};
