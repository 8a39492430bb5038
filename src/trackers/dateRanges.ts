import { differenceInCalendarDays } from 'date-fns';

import { addCalendarDays, type CalendarDate, toLocalDateTime } from '@/dates/calendar';

import type { DateRange } from './types';

export function getRangeEndingOn(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: addCalendarDays(endDate, 1 - dayCount), endDate };
}

/** range.startDate has index 0. */
export function getDayIndex(range: DateRange, date: CalendarDate): number {
  return differenceInCalendarDays(toLocalDateTime(date), toLocalDateTime(range.startDate));
}

export function countDays(range: DateRange): number {
  return getDayIndex(range, range.endDate) + 1;
}
