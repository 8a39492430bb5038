import { REMINDER_PREFERENCES } from '@/reminders/preferences';
import type { ReminderSources } from '@/reminders/reminder';

export function buildReminderSources(overrides: Partial<ReminderSources>): ReminderSources {
  return {
    medications: [],
    logs: [],
    appointments: [],
    trackers: [],
    preferences: REMINDER_PREFERENCES.defaultValue,
    ...overrides,
  };
}
