import { dequal } from 'dequal';
import { z } from 'zod';

import type { MedicationContent } from '@/api/generated/types.gen';
import { zMedicationContent } from '@/api/generated/zod.gen';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { countDoseDates, joinPhases, keepPhasesFrom } from '../phases';
import { buildPhases } from './buildPhases';
import type { ScheduleValues } from './formValues';
import { planSchema } from './plan';
import {
  getEarliestEffectiveDate,
  listKeptPhases,
  listUntrackedDoses,
  needsEffectiveDate,
} from './scheduleChange';

type Schedule = Omit<MedicationContent, 'name' | 'instructions'>;

const valuesSchema = z.custom<ScheduleValues>();
const parsedValuesSchema = z.object({ plan: planSchema, values: valuesSchema });

export const scheduleSchema = valuesSchema
  .transform((values): unknown => ({ plan: values.plan, values }))
  .pipe(parsedValuesSchema)
  .transform(applyPlan);

export const medicationSchema = zMedicationContent
  .pick({ name: true, instructions: true })
  .extend({ schedule: scheduleSchema })
  .transform(({ name, instructions, schedule }) => ({ ...schedule, name, instructions }));

/** Keeps the stored phases before the effective date, and follows the plan from then on. */
function applyPlan(
  { plan, values }: z.output<typeof parsedValuesSchema>,
  context: z.RefinementCtx,
): Schedule {
  function addIssue(path: string[], message: string): never {
    context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  }

  const { original } = values;
  if (original && dequal(values.plan, original.plan)) return original.medication;
  if (plan.kind === null) return addIssue(['plan', 'kind'], t('forms:validation.chooseOne'));

  const earliestDate = getEarliestEffectiveDate(plan, original);
  const isDateAsked = needsEffectiveDate(values);
  const effectiveDate = isDateAsked ? values.effectiveDate : earliestDate;
  const datePath = isDateAsked ? ['effectiveDate'] : ['plan', 'startDate'];
  if (effectiveDate === null) return addIssue(datePath, t('forms:validation.chooseOne'));
  if (effectiveDate < earliestDate) {
    const date = formatDate(earliestDate);
    return addIssue(datePath, t('medications:editor.errors.changeTooEarly', { date }));
  }
  // Otherwise the first step or cycle of the new plan would lose its first days.
  const isCountedFromStart = plan.kind === 'steps' || plan.kind === 'cycles';
  if (isCountedFromStart && plan.kind !== original?.plan.kind && effectiveDate > plan.startDate) {
    const date = formatDate(plan.startDate);
    return addIssue(datePath, t('medications:editor.errors.changeAfterStart', { date }));
  }

  const newPhases = keepPhasesFrom(buildPhases(plan, original?.cycles ?? []), effectiveDate);
  if (newPhases.every((phase) => countDoseDates(phase) === 0)) {
    return addIssue(datePath, t('medications:editor.errors.noDoses'));
  }
  const phases = joinPhases(listKeptPhases(original, effectiveDate), newPhases);
  if (!zMedicationContent.shape.phases.safeParse(phases).success) {
    return addIssue(['plan', 'kind'], t('medications:editor.errors.scheduleTooLong'));
  }
  const asNeeded = phases.every((phase) => phase.schedule.length === 0);
  const untrackedDoses = original && listUntrackedDoses(original.medication, phases);
  return { phases, asNeeded, active: true, stoppedAt: null, untrackedDoses };
}
