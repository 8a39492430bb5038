import { millisecondsInMinute } from 'date-fns/constants';
import { getCalendars, getLocales } from 'expo-localization';

import { type CalendarDate, type ClockTime, toLocalDateTime } from '@/dates/calendar';

import { t } from '.';

const LOCALE = getLocales()[0].languageTag;
const USES_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock ?? true;

// A formatter keeps the zone it was created in. These use UTC and are given shifted instants,
// so they stay right when the phone changes zone.
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });
}

const DATE_FORMATTERS = {
  /** 12 Jan 2027 */
  medium: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  /** Tuesday 12 January 2027 */
  full: createFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  /** Tuesday 12 January */
  weekdayDayMonth: createFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
  /** 12 Jan */
  dayMonth: createFormatter({ day: 'numeric', month: 'short' }),
  /** January 2027 */
  monthYear: createFormatter({ month: 'long', year: 'numeric' }),
  month: createFormatter({ month: 'short' }),
  weekday: createFormatter({ weekday: 'short' }),
  day: createFormatter({ day: 'numeric' }),
};
const TIME_FORMATTER = createFormatter(
  USES_24_HOUR_CLOCK
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
);
const NUMBER_FORMATTER = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 6 });

/** A number is epoch milliseconds. */
export function formatDate(
  date: CalendarDate | Date | number,
  style: keyof typeof DATE_FORMATTERS = 'medium',
): string {
  const localDate = typeof date === 'string' ? toLocalDateTime(date) : new Date(date);
  return DATE_FORMATTERS[style].format(shiftToUtc(localDate));
}

export function formatTime(time: ClockTime | Date | number): string {
  return TIME_FORMATTER.format(
    typeof time === 'string' ? new Date(`2000-01-01T${time}:00Z`) : shiftToUtc(new Date(time)),
  );
}

export function formatDateTime(instant: Date | number): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** An endDate of null means that the period is open. */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate | null): string {
  if (endDate === null) return t('common:dateFrom', { start: formatDate(startDate) });
  if (endDate === startDate) return formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const start = formatDate(startDate, isSameYear ? 'dayMonth' : 'medium');
  return t('common:dateRange', { start, end: formatDate(endDate) });
}

export function formatNumber(value: number): string {
  return NUMBER_FORMATTER.format(value);
}

/** Joins the parts that are present: "10:30 · Clinic". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function shiftToUtc(date: Date): number {
  return date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
}
