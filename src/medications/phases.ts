import { differenceInCalendarDays, getISODay } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { dequal } from 'dequal';

import type { MedicationPhase } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate, toLocalDateTime } from '@/dates/calendar';

/** Returns a negative count if endDate is before startDate. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDateTime(endDate), toLocalDateTime(startDate));
}

export function endsBefore(
  { endDate }: Pick<MedicationPhase, 'endDate'>,
  date: CalendarDate,
): boolean {
  return endDate !== null && endDate < date;
}

export function isDoseDate(phase: MedicationPhase, date: CalendarDate): boolean {
  if (date < phase.startDate || endsBefore(phase, date)) return false;
  return phase.weekdays === null || phase.weekdays.includes(getISODay(toLocalDateTime(date)));
}

/** Checks dayCount days from firstDate. */
export function listDoseDates(
  phase: MedicationPhase,
  firstDate: CalendarDate,
  dayCount: number,
): CalendarDate[] {
  const dates = Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
  return dates.filter((date) => isDoseDate(phase, date));
}

/** Returns Infinity for an open-ended phase. */
export function countDoseDates(phase: MedicationPhase): number {
  if (phase.endDate === null) return Infinity;
  const dayCount = countDaysBetween(phase.startDate, phase.endDate) + 1;
  const wholeWeekCount = Math.floor(dayCount / daysInWeek);
  const remainingDates = listDoseDates(phase, phase.startDate, dayCount % daysInWeek);
  return wholeWeekCount * (phase.weekdays?.length ?? daysInWeek) + remainingDates.length;
}

/** Returns the latest dose date that is not after lastDate, or null if there is none. */
export function findLatestDoseDate(
  phases: MedicationPhase[],
  lastDate: CalendarDate,
): CalendarDate | null {
  for (const phase of phases.filter(({ startDate }) => startDate <= lastDate).reverse()) {
    const endDate = phase.endDate !== null && phase.endDate < lastDate ? phase.endDate : lastDate;
    const date = listDoseDates(phase, addCalendarDays(endDate, 1 - daysInWeek), daysInWeek).at(-1);
    if (date) return date;
  }
  return null;
}

export function keepPhasesBefore(phases: MedicationPhase[], date: CalendarDate): MedicationPhase[] {
  const endDate = addCalendarDays(date, -1);
  return phases
    .filter((phase) => phase.startDate < date)
    .map((phase) => (endsBefore(phase, date) ? phase : { ...phase, endDate }));
}

export function keepPhasesFrom(phases: MedicationPhase[], date: CalendarDate): MedicationPhase[] {
  return phases
    .filter((phase) => !endsBefore(phase, date))
    .map((phase) => (phase.startDate < date ? { ...phase, startDate: date } : phase));
}

export function areAdjacent(first: MedicationPhase, second: MedicationPhase): boolean {
  return first.endDate === addCalendarDays(second.startDate, -1);
}

/** Concatenates the lists, merging the phases where they meet if only their dates differ. */
export function joinPhases(
  earlier: MedicationPhase[],
  later: MedicationPhase[],
): MedicationPhase[] {
  const [last, first] = [earlier.at(-1), later[0]];
  if (last && first && areAdjacent(last, first)) {
    const merged = { ...first, startDate: last.startDate };
    if (dequal(merged, { ...last, endDate: first.endDate })) {
      return [...earlier.slice(0, -1), merged, ...later.slice(1)];
    }
  }
  return [...earlier, ...later];
}
