import { type CalendarDate, toCalendarDate, toLocalDateTime } from '@/dates/calendar';
import { t } from '@/i18n';

import { groupByTime, type Reminder, type ReminderSources } from './reminder';

/** A tracker that already has an entry on date does not remind. */
export function listTrackerReminders(
  { trackers, preferences }: ReminderSources,
  date: CalendarDate,
): Reminder[] {
  const dueTrackers = trackers.flatMap(({ id, name, reminderTime, lastRecordedAt }) => {
    const isRecorded = lastRecordedAt !== null && toCalendarDate(lastRecordedAt) === date;
    if (reminderTime === null || isRecorded) return [];
    return [{ id, name, fireAt: toLocalDateTime(date, reminderTime).getTime() }];
  });
  return groupByTime(dueTrackers, (tracker) => tracker.fireAt).map(([fireAt, group]) => ({
    id: `trackers.${fireAt}`,
    fireAt,
    channel: 'trackers',
    title: t('reminders:tracker.title'),
    body: preferences.showsNames
      ? t('reminders:tracker.namedBody', { names: group.map(({ name }) => name).join(', ') })
      : t('reminders:tracker.body'),
    hasTakenAction: false,
    data: { path: group.length > 1 ? '/trackers' : `/entries/new?trackerId=${group[0]!.id}` },
  }));
}
