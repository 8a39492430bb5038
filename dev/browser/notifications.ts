import type { NotificationPermission, Notifications } from '@/services/notifications';

// Set this localStorage key to "denied" to preview a refusal, or "android" for exact alarms.
const PERMISSION_KEY = 'notificationPermission';
const SCHEDULED_KEY = 'scheduledNotifications';

async function getPermission(): Promise<NotificationPermission> {
  return { isGranted: localStorage.getItem(PERMISSION_KEY) !== 'denied', canRequest: true };
}

/** Delivers nothing. The plan is kept in localStorage, where it can be inspected. */
export const notifications: Notifications = {
  getPermission,
  requestPermission: getPermission,
  openExactAlarmSettings:
    localStorage.getItem(PERMISSION_KEY) === 'android' ? async () => {} : null,
  replaceScheduled: async (planned) => localStorage.setItem(SCHEDULED_KEY, JSON.stringify(planned)),
  dismissDelivered: async () => {},
  cancelAll: async () => localStorage.removeItem(SCHEDULED_KEY),
  subscribeToResponses: () => () => {},
};
