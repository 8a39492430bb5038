import { formatDateRange } from '@/i18n/format';

import type { Treatment } from './repository';

/** Without an end date, surgery lasts one day and any other treatment continues. */
export function formatTreatmentDates({ kind, startDate, endDate }: Treatment): string {
  return formatDateRange(startDate, endDate ?? (kind === 'surgery' ? startDate : null));
}
