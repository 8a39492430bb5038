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

  const reminders: Reminder[] = [];
  function addReminders(candidates: Reminder[]): void {
    reminders.push(
      ...candidates.filter(({ channel, fireAt }) => preferences[channel] && fireAt > now),
    );
  }
  // A clock change can move a time of yesterday past midnight.
  for (let date = addCalendarDays(today, -1); date <= lastDate; date = addCalendarDays(date, 1)) {
    addReminders(listDoseReminders(sources, date));
    addReminders(listTrackerReminders(sources, date));
    if (reminders.length >= MAX_REMINDER_COUNT) break;
  }
  addReminders(listAppointmentReminders(sources));
  if (reminders.length === 0) return [];

  const nearReminders = reminders
    .filter(({ fireAt }) => fireAt < horizon)
    .sort((first, second) => first.fireAt - second.fireAt);
  const keptReminders = nearReminders.slice(0, MAX_REMINDER_COUNT - 1);
  const renewAt = nearReminders[keptReminders.length]?.fireAt ?? horizon;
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
