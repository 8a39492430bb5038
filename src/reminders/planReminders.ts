import { addCalendarDays, toCalendarDate, toLocalDateTime } from '@/dates/calendar';
import { t } from '@/i18n';

import { listAppointmentReminders } from './appointmentReminders';
import { listDoseReminders } from './doseReminders';
import type { Reminder, ReminderSources } from './reminder';
import { listTrackerReminders } from './trackerReminders';

/** iOS silently drops pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;
export const HORIZON_DAYS = 180;
const RENEWAL_TIME = '10:00';

/**
 * Returns the next reminders after now, in time order. The last one asks the user to open the app,
 * which plans again. It takes the time of the first reminder that did not fit.
 */
export function planReminders(sources: ReminderSources, now: number): Reminder[] {
  const { preferences } = sources;
  const today = toCalendarDate(now);
  const lastDate = addCalendarDays(today, HORIZON_DAYS);
  const horizon = toLocalDateTime(lastDate, RENEWAL_TIME).getTime();
  const isInRange = ({ fireAt }: Reminder) => now < fireAt && fireAt < horizon;

  const reminders: Reminder[] = [];
  for (let date = today; date <= lastDate; date = addCalendarDays(date, 1)) {
    if (preferences.doses) reminders.push(...listDoseReminders(sources, date).filter(isInRange));
    if (preferences.trackers)
      reminders.push(...listTrackerReminders(sources, date).filter(isInRange));
    if (reminders.length >= MAX_REMINDER_COUNT) break;
  }
  if (preferences.appointments)
    reminders.push(...listAppointmentReminders(sources).filter(isInRange));
  if (reminders.length === 0) return [];

  reminders.sort((first, second) => first.fireAt - second.fireAt);
  const keptReminders = reminders.slice(0, MAX_REMINDER_COUNT - 1);
  const renewAt = reminders[keptReminders.length]?.fireAt ?? horizon;
  return [...keptReminders, buildRenewalReminder(renewAt)];
}

function buildRenewalReminder(fireAt: number): Reminder {
  return {
    id: 'renewal',
    fireAt,
    channel: 'doses',
    title: t('reminders:renewal.title'),
    body: t('reminders:renewal.body'),
    hasTakenAction: false,
    data: { path: '/' },
  };
}
