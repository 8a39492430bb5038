import { dequal } from 'dequal';

import type { MedicationContent, MedicationPhase } from '@/api/generated/types.gen';
import { type CalendarDate, getToday, toCalendarDate } from '@/dates/calendar';

import { keepPhasesBefore, keepPhasesFrom } from '../phases';
import { listScheduledDoses } from '../schedule';
import { buildPhases } from './buildPhases';
import type { OriginalSchedule, PlanValues, ScheduleValues } from './formValues';
import { planSchema } from './plan';

/** Whether to ask "from when?". A change to dates or to later cycles states its own start. */
export function needsEffectiveDate({ plan, original }: ScheduleValues): boolean {
  if (!original?.plan.kind) return false;
  const { startDate, endDate, lastCycleNumber, doseChanges } = original.plan;
  return !dequal({ ...plan, startDate, endDate, lastCycleNumber, doseChanges }, original.plan);
}

/** Returns the first date that an edit can affect. */
export function getEarliestEffectiveDate(
  { startDate }: Pick<PlanValues, 'startDate'>,
  original: OriginalSchedule | null,
): CalendarDate {
  const firstPhase = original?.phases[0];
  return firstPhase && startDate >= original.plan.startDate ? firstPhase.startDate : startDate;
}

/** Returns the stored phases that stay when a new plan takes effect on effectiveDate. */
export function listKeptPhases(
  original: OriginalSchedule | null,
  effectiveDate: CalendarDate,
): MedicationPhase[] {
  if (!original) return [];
  const { phases, stoppedAt } = original.medication;
  // Restarting clears stoppedAt, so the doses that it cancelled on its own day must not return.
  const takenPhases = stoppedAt ? keepPhasesBefore(phases, toCalendarDate(stoppedAt)) : phases;
  return keepPhasesBefore(takenPhases, effectiveDate);
}

/** Extends untrackedDoses with the times that phases adds to today after they have passed. */
export function listUntrackedDoses(stored: MedicationContent, phases: MedicationPhase[]): string[] {
  const today = getToday();
  const storedTimes = listScheduledDoses(stored, today).map(({ time }) => time);
  const edited = { ...stored, phases, active: true, asNeeded: false };
  const addedDoses = listScheduledDoses(edited, today).filter(
    ({ time, scheduledAt }) => scheduledAt < Date.now() && !storedTimes.includes(time),
  );
  return [...(stored.untrackedDoses ?? []), ...addedDoses.map(({ time }) => `${today}T${time}`)];
}

/** Whether the stored phases hold a later change that the form's fields cannot show. */
export function hasHiddenChange({ plan, phases, cycles }: OriginalSchedule): boolean {
  const parsedPlan = planSchema.safeParse(plan).data;
  if (!parsedPlan?.kind || !phases[0] || phases.length === 1) return false;
  return !dequal(keepPhasesFrom(buildPhases(parsedPlan, cycles), phases[0].startDate), phases);
}
