import { formatDate, formatTime } from '@/i18n/format';

/** "Tuesday 12 January 2027, 10:30" */
export function formatStartsAt(startsAt: number): string {
  return `${formatDate(startsAt, 'full')}, ${formatTime(startsAt)}`;
}
