import { addHours, startOfHour } from 'date-fns';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { AppointmentContent } from '@/api/generated/types.gen';
import { zAppointmentContent } from '@/api/generated/zod.gen';
import { t } from '@/i18n';

import { listSeriesTimes, MAX_SERIES_LENGTH } from '../series';

const valuesSchema = zAppointmentContent.extend({
  isRepeating: z.boolean(),
  repeatRule: z.object({ weekdays: z.array(z.int()), endDate: z.iso.date().nullable() }),
  appliesToSeries: z.boolean(),
});

export type AppointmentValues = z.infer<typeof valuesSchema>;
export type AppointmentForm = UseFormReturn<AppointmentValues, unknown, AppointmentContent>;

export const appointmentSchema = valuesSchema
  .superRefine(checkRepeatRule)
  .transform((values): AppointmentContent => zAppointmentContent.parse(values));

/** A follow-up starts with the location and clinician of previous. */
export function buildNewAppointment(previous: AppointmentContent | null): AppointmentContent {
  return {
    title: '',
    startsAt: startOfHour(addHours(Date.now(), 1)).getTime(),
    location: previous?.location ?? null,
    clinician: previous?.clinician ?? null,
    notes: null,
    status: 'upcoming',
  };
}

export function toFormValues(content: AppointmentContent): AppointmentValues {
  return {
    ...content,
    isRepeating: false,
    repeatRule: { weekdays: [], endDate: null },
    appliesToSeries: false,
  };
}

function checkRepeatRule(
  { startsAt, isRepeating, repeatRule }: AppointmentValues,
  context: z.RefinementCtx,
): void {
  if (!isRepeating) return;
  const addIssue = (field: keyof typeof repeatRule, message: string) =>
    context.addIssue({ code: 'custom', path: ['repeatRule', field], message });

  const seriesLength = listSeriesTimes(startsAt, repeatRule).length;
  if (repeatRule.weekdays.length === 0) {
    addIssue('weekdays', t('appointments:repeat.noWeekdays'));
  } else if (repeatRule.endDate === null) {
    addIssue('endDate', t('appointments:repeat.noEndDate'));
  } else if (seriesLength === 1) {
    addIssue('endDate', t('appointments:repeat.tooShort'));
  } else if (seriesLength > MAX_SERIES_LENGTH) {
    addIssue('endDate', t('appointments:repeat.tooLong', { maximum: MAX_SERIES_LENGTH }));
  }
}
