import { z } from 'zod';

import { zProfileContent } from '@/api/generated/zod.gen';
import { t } from '@/i18n';

const invalidYear = { error: () => t('trials:birthYear.invalid') };

/** Converts a typed year of birth to a number. */
export const birthYearTextSchema = z
  .string(invalidYear)
  .transform(Number)
  .refine((year) => zProfileContent.shape.birthYear.safeParse(year).success, invalidYear)
  .refine((year) => year <= new Date().getFullYear(), {
    error: () => t('trials:birthYear.future'),
  });
