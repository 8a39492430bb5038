import { setISODay } from 'date-fns';

import { formatDate } from './format';

/** 1 is "Mon". */
export function formatWeekday(isoWeekday: number): string {
  return formatDate(setISODay(Date.now(), isoWeekday), 'weekday');
}
