import { addCalendarDays, type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { listCycles } from '@/medications/cycles';
import { getDoseTitle } from '@/medications/descriptions';
import { type DoseRecords, isOverdue, listDoses } from '@/medications/doses';
import type { Medication } from '@/medications/repository';

import { groupByTime, type Reminder, type ReminderSources } from './reminder';

// Early enough to ring the care team on the same day.
const CYCLE_QUESTION_TIME = '10:00';
const DOSE_ID_PREFIX = 'doses.';

/** An unconfirmed cycle never prompts a dose. It asks for confirmation, once a day. */
export function listDoseReminders(sources: ReminderSources, date: CalendarDate): Reminder[] {
  const { showsNames } = sources.preferences;
  const doses = listDoses(sources, date).filter((dose) => !dose.log);
  const confirmedDoses = doses.filter((dose) => dose.isConfirmed);

  const doseReminders = groupByTime(confirmedDoses, (dose) => dose.scheduledAt).map(
    ([fireAt, group]): Reminder => ({
      id: getDoseReminderId(date, fireAt),
      fireAt,
      channel: 'doses',
      title: t('reminders:dose.title', { time: formatTime(fireAt) }),
      body: showsNames
        ? group.map(getDoseTitle).join(', ')
        : t('reminders:dose.body', { count: group.length }),
      hasTakenAction: true,
      data: { path: '/', doses: { date, ids: group.map((dose) => dose.id) } },
    }),
  );

  const cycleReminders = sources.medications.flatMap((medication) => {
    const fireAt = startsUnconfirmedCycle(medication, addCalendarDays(date, 1))
      ? toLocalDateTime(date, CYCLE_QUESTION_TIME).getTime()
      : doses.find((dose) => dose.medication === medication && !dose.isConfirmed)?.scheduledAt;
    return fireAt ? [buildCycleReminder(medication, fireAt, showsNames)] : [];
  });
  return [...doseReminders, ...cycleReminders];
}

/** Returns the reminder id of each dose on date that is neither recorded nor overdue. */
export function listPendingDoseReminderIds(
  records: DoseRecords,
  date: CalendarDate,
  now: number,
): string[] {
  return listDoses(records, date)
    .filter((dose) => dose.isConfirmed && !dose.log && !isOverdue(dose, now))
    .map((dose) => getDoseReminderId(date, dose.scheduledAt));
}

export function isDoseReminderId(id: string): boolean {
  return id.startsWith(DOSE_ID_PREFIX);
}

function getDoseReminderId(date: CalendarDate, fireAt: number): string {
  return `${DOSE_ID_PREFIX}${date}.${fireAt}`;
}

function startsUnconfirmedCycle({ active, phases }: Medication, date: CalendarDate): boolean {
  return (
    active && listCycles(phases).some((cycle) => !cycle.isConfirmed && cycle.startDate === date)
  );
}

function buildCycleReminder(
  { id, name }: Medication,
  fireAt: number,
  showsName: boolean,
): Reminder {
  return {
    id: `cycle.${id}.${fireAt}`,
    fireAt,
    channel: 'doses',
    title: t('reminders:cycle.title'),
    body: showsName ? t('reminders:cycle.namedBody', { name }) : t('reminders:cycle.body'),
    hasTakenAction: false,
    data: { path: '/' },
  };
}
