import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';

import type { CalendarDate } from '@/dates/calendar';
import { t } from '@/i18n';
import { formatNumber } from '@/i18n/format';

/** Validates with schema, in the user's words, after trimming text and making blank text null. */
export function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  const resolve = zodResolver(schema, { error: describeIssue });
  return (values, context, options) => resolve(normaliseText(values), context, options);
}

/** A refinement for schema.superRefine. */
export function checkDateOrder(
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate | null },
  context: z.RefinementCtx,
): void {
  if (endDate !== null && endDate < startDate) {
    context.addIssue({
      code: 'custom',
      path: ['endDate'],
      message: t('forms:validation.endBeforeStart'),
    });
  }
}

function normaliseText<Value>(value: Value): Value {
  if (typeof value === 'string') return (value.trim() || null) as Value;
  if (Array.isArray(value)) return value.map(normaliseText) as Value;
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([key, item]) => [key, normaliseText(item)]);
  return Object.fromEntries(entries);
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_value':
      return t('forms:validation.chooseOne');
    case 'invalid_type':
      if (issue.input === null || issue.input === undefined) return t('forms:validation.required');
      return t(`forms:validation.${issue.expected === 'int' ? 'wholeNumber' : 'number'}`);
    case 'invalid_format':
      return t(`forms:validation.${issue.format === 'email' ? 'email' : 'invalid'}`);
    case 'too_big': {
      const maximum = formatNumber(Number(issue.maximum));
      if (issue.origin === 'string') return t('forms:validation.tooLong', { maximum });
      return t(`forms:validation.${issue.origin === 'array' ? 'tooMany' : 'tooHigh'}`, { maximum });
    }
    case 'too_small': {
      const minimum = formatNumber(Number(issue.minimum));
      return t(`forms:validation.${issue.origin === 'array' ? 'tooFew' : 'tooLow'}`, { minimum });
    }
    default:
      return t('forms:validation.invalid');
  }
}
