import { differenceInYears } from 'date-fns';

import { type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { t } from '@/i18n';
import { getRangeEndingOn } from '@/trackers/dateRanges';
import type { DateRange } from '@/trackers/types';

/** A number of days that ends today, or a custom range. */
export type RangeSelection = number | DateRange;

const MAX_YEAR_COUNT = 20;

export function resolveRange(selection: RangeSelection, today: CalendarDate): DateRange {
  return typeof selection === 'number' ? getRangeEndingOn(today, selection) : selection;
}

/** Says why range cannot be shown, or returns null if it can. */
export function describeRangeError({ startDate, endDate }: DateRange): string | null {
  if (endDate < startDate) return t('forms:validation.endBeforeStart');
  const yearCount = differenceInYears(toLocalDateTime(endDate), toLocalDateTime(startDate));
  return yearCount < MAX_YEAR_COUNT ? null : t('history:range.tooLong', { count: MAX_YEAR_COUNT });
}
