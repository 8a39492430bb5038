import { z } from 'zod';

import { zMedicationCycle, zMedicationPhase } from '@/api/generated/zod.gen';
import { checkDateOrder } from '@/forms/validation';
import { t } from '@/i18n';

const { dose, schedule, startDate, endDate, weekdays } = zMedicationPhase.shape;
const times = schedule.min(1, { error: () => t('medications:editor.errors.noTimes') });
const cycleNumber = parseNumberText(zMedicationCycle.shape.number);
const dayCount = parseNumberText(z.int().min(1).max(9_999));

const stepSchema = z.discriminatedUnion('isOngoing', [
  z.object({ isOngoing: z.literal(true), dose, times }),
  z.object({ isOngoing: z.literal(false), dose, times, dayCount }),
]);

const cyclePlanSchema = z.object({
  kind: z.literal('cycles'),
  dose,
  times,
  startDate,
  doseDayCount: dayCount,
  lengthDays: parseNumberText(zMedicationCycle.shape.lengthDays),
  firstCycleNumber: cycleNumber,
  lastCycleNumber: cycleNumber,
  doseChanges: z.array(z.object({ cycleNumber, dose })),
});

/** A plan is a schedule as a prescription states it. Each kind keeps only its own fields. */
export const planSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.null() }),
  z.object({ kind: z.literal('asNeeded'), dose, startDate }),
  z
    .object({ kind: z.literal('daily'), dose, times, startDate, endDate })
    .superRefine(checkDateOrder),
  z
    .object({
      kind: z.literal('weekdays'),
      dose,
      times,
      startDate,
      endDate,
      weekdays: z
        .array(weekdays.unwrap().element)
        .min(1, { error: () => t('medications:editor.errors.noWeekdays') }),
    })
    .superRefine(checkDateOrder),
  z.object({ kind: z.literal('steps'), startDate, steps: z.array(stepSchema) }),
  cyclePlanSchema.superRefine(checkCyclePlan),
]);

export type Plan = Exclude<z.output<typeof planSchema>, { kind: null }>;
export type CyclePlan = z.output<typeof cyclePlanSchema>;

function checkCyclePlan(plan: CyclePlan, context: z.RefinementCtx): void {
  const addIssue = (path: PropertyKey[], message: string) =>
    context.addIssue({ code: 'custom', path, message });
  const { firstCycleNumber: first, lastCycleNumber: last } = plan;

  if (plan.lengthDays <= plan.doseDayCount) {
    addIssue(['lengthDays'], t('medications:editor.errors.noRestDays'));
  }
  if (last < first) addIssue(['lastCycleNumber'], t('forms:validation.tooLow', { minimum: first }));

  const changedNumbers = plan.doseChanges.map((change) => change.cycleNumber);
  for (const [index, number] of changedNumbers.entries()) {
    const previous = changedNumbers[index - 1] ?? first;
    if (number <= previous || number > last) {
      const message = t('medications:editor.errors.cycleOutOfRange', { previous, last });
      addIssue(['doseChanges', index, 'cycleNumber'], message);
    }
  }
}

function parseNumberText(schema: z.ZodNumber) {
  return z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(schema);
}
