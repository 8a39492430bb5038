import type { MedicationCycle, MedicationPhase } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate } from '@/dates/calendar';

import { areAdjacent, countDaysBetween } from './phases';

const CONFIRMATION_LEAD_DAYS = 3;

export interface Cycle extends MedicationCycle {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** A cycle spans several phases if its dose or times changed part of the way through. */
export function listCycles(phases: MedicationPhase[]): Cycle[] {
  const cycles: Cycle[] = [];
  for (const [index, phase] of phases.entries()) {
    const { cycle, startDate, endDate } = phase;
    if (!cycle || endDate === null) continue;
    const previous = phases[index - 1];
    if (previous?.cycle?.number === cycle.number && areAdjacent(previous, phase)) {
      cycles.at(-1)!.endDate = endDate;
    } else {
      cycles.push({ ...cycle, startDate, endDate });
    }
  }
  return cycles;
}

export function findCycle(phases: MedicationPhase[], date: CalendarDate): Cycle | undefined {
  return listCycles(phases).find((cycle) => includesDate(cycle, date));
}

/** Returns the first unconfirmed cycle, once it is about to start or its start has passed. */
export function findCycleToConfirm(
  phases: MedicationPhase[],
  today: CalendarDate,
): Cycle | undefined {
  const lastStartDate = addCalendarDays(today, CONFIRMATION_LEAD_DAYS);
  return listCycles(phases).find((cycle) => !cycle.isConfirmed && cycle.startDate <= lastStartDate);
}

export function confirmCycle(phases: MedicationPhase[], cycle: Cycle): MedicationPhase[] {
  return phases.map((phase) =>
    phase.cycle && includesDate(cycle, phase.startDate)
      ? { ...phase, cycle: { ...phase.cycle, isConfirmed: true } }
      : phase,
  );
}

/** Moves cycle and every later phase by the same number of days. Each needs confirming again. */
export function moveCycle(
  phases: MedicationPhase[],
  cycle: Cycle,
  startDate: CalendarDate,
): MedicationPhase[] {
  const dayCount = countDaysBetween(cycle.startDate, startDate);
  return phases.map((phase) =>
    phase.startDate < cycle.startDate
      ? phase
      : {
          ...phase,
          startDate: addCalendarDays(phase.startDate, dayCount),
          endDate: phase.endDate && addCalendarDays(phase.endDate, dayCount),
          cycle: phase.cycle && { ...phase.cycle, isConfirmed: false },
        },
  );
}

function includesDate({ startDate, endDate }: Cycle, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}
