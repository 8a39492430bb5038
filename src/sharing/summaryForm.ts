import type { z } from 'zod';

import type { SummarySelection } from '@/api/generated/types.gen';
import { zLinkLifetimeDays, zShareLinkRequest } from '@/api/generated/zod.gen';
import { addCalendarDays, getToday } from '@/dates/calendar';
import { t } from '@/i18n';

export const DEFAULT_RANGE_DAYS = 30;
const DEFAULT_LIFETIME_DAYS = 7;

export const summarySchema = zShareLinkRequest
  .extend({ lifetimeDays: zLinkLifetimeDays })
  .refine(({ rangeFrom, rangeTo }) => rangeFrom <= rangeTo, {
    path: ['rangeTo'],
    error: () => t('forms:validation.endBeforeStart'),
  });

export type SummaryFormValues = z.infer<typeof summarySchema>;

export function buildDefaultValues(): SummaryFormValues {
  return {
    areas: [],
    ...getRecentRange(DEFAULT_RANGE_DAYS),
    lifetimeDays: DEFAULT_LIFETIME_DAYS,
    label: null,
  };
}

/** The dayCount days that end today. */
export function getRecentRange(dayCount: number): Omit<SummarySelection, 'areas'> {
  const today = getToday();
  return { rangeFrom: addCalendarDays(today, 1 - dayCount), rangeTo: today };
}
