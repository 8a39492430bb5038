import { addDays, lightFormat, parseISO } from 'date-fns';

/** YYYY-MM-DD. Names the same day in every time zone, so it never passes through UTC. */
export type CalendarDate = string;
/** HH:mm, wall-clock time in the phone's current zone. */
export type ClockTime = string;

export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toClockTime(instant: Date | number): ClockTime {
  return lightFormat(instant, 'HH:mm');
}

export function toLocalDateTime(date: CalendarDate, time: ClockTime = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDateTime(date), dayCount));
}
