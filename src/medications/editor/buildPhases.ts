import type { MedicationPhase } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate, type ClockTime, getToday } from '@/dates/calendar';

import type { Cycle } from '../cycles';
import { countDaysBetween } from '../phases';
import type { CyclePlan, Plan } from './plan';

/** editedCycles are the stored cycles that plan replaces. Their delays and confirmations stay. */
export function buildPhases(plan: Plan, editedCycles: Cycle[]): MedicationPhase[] {
  switch (plan.kind) {
    case 'asNeeded':
      return [buildPhase({ ...plan, times: [] }, plan.startDate, null)];
    case 'daily':
      return [buildPhase(plan, plan.startDate, plan.endDate)];
    case 'weekdays':
      return [{ ...buildPhase(plan, plan.startDate, plan.endDate), weekdays: plan.weekdays }];
    case 'steps':
      return buildStepPhases(plan);
    case 'cycles':
      return buildCyclePhases(plan, editedCycles);
  }
}

function buildStepPhases(plan: Extract<Plan, { kind: 'steps' }>): MedicationPhase[] {
  const phases = [];
  let startDate = plan.startDate;
  for (const step of plan.steps) {
    if (step.isOngoing) return [...phases, buildPhase(step, startDate, null)];
    phases.push(buildPhase(step, startDate, addCalendarDays(startDate, step.dayCount - 1)));
    startDate = addCalendarDays(startDate, step.dayCount);
  }
  return phases;
}

function buildCyclePhases(plan: CyclePlan, editedCycles: Cycle[]): MedicationPhase[] {
  const { times, lengthDays, doseDayCount } = plan;
  const editedByNumber = new Map(editedCycles.map((cycle) => [cycle.number, cycle]));
  const phases = [];
  let { startDate, dose } = plan;
  for (let number = plan.firstCycleNumber; number <= plan.lastCycleNumber; number++) {
    const edited = editedByNumber.get(number);
    // Entering a cycle that began on an earlier day confirms it.
    const isConfirmed =
      edited?.startDate === startDate ? edited.isConfirmed : startDate < getToday();
    dose = plan.doseChanges.find((change) => change.cycleNumber === number)?.dose ?? dose;
    phases.push({
      ...buildPhase({ dose, times }, startDate, addCalendarDays(startDate, doseDayCount - 1)),
      cycle: { number, lengthDays, isConfirmed },
    });
    const delayDays = countDelayDays(edited, editedByNumber.get(number + 1));
    startDate = addCalendarDays(startDate, Math.max(lengthDays + delayDays, doseDayCount));
  }
  return phases;
}

/** Returns how many days nextCycle was moved by: negative if it was brought forward. */
function countDelayDays(cycle: Cycle | undefined, nextCycle: Cycle | undefined): number {
  if (!cycle || !nextCycle) return 0;
  return countDaysBetween(cycle.startDate, nextCycle.startDate) - cycle.lengthDays;
}

function buildPhase(
  { dose, times }: { dose: string; times: ClockTime[] },
  startDate: CalendarDate,
  endDate: CalendarDate | null,
): MedicationPhase {
  return { dose, schedule: times, startDate, endDate, weekdays: null, cycle: null };
}
