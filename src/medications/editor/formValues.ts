import type { Control } from 'react-hook-form';

import type { MedicationContent, MedicationPhase } from '@/api/generated/types.gen';
import { type CalendarDate, type ClockTime, getToday } from '@/dates/calendar';

import { type Cycle, listCycles } from '../cycles';
import { areAdjacent, countDaysBetween, endsBefore } from '../phases';
import type { Plan } from './plan';

export interface StepValues {
  dose: string;
  times: ClockTime[];
  dayCount: string;
  isOngoing: boolean;
}

/** The fields of every kind of plan, so that changing kind loses nothing that was typed. */
export interface PlanValues {
  kind: Plan['kind'] | null;
  dose: string;
  times: ClockTime[];
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  weekdays: number[];
  steps: StepValues[];
  doseDayCount: string;
  lengthDays: string;
  firstCycleNumber: string;
  lastCycleNumber: string;
  doseChanges: { cycleNumber: string; dose: string }[];
}

/** The stored medication when the editor opened. */
export interface OriginalSchedule {
  medication: MedicationContent;
  /** The phases and cycles that had not ended, which plan describes. */
  phases: MedicationPhase[];
  cycles: Cycle[];
  plan: PlanValues;
}

export interface ScheduleValues {
  plan: PlanValues;
  /** The answer to "from when?". */
  effectiveDate: CalendarDate | null;
  original: OriginalSchedule | null;
}

export interface MedicationValues {
  name: string;
  instructions: string | null;
  schedule: ScheduleValues;
}

export interface MedicationFieldsProps {
  control: Control<MedicationValues, unknown, MedicationContent>;
}

export function getInitialValues(medication: MedicationContent | null): MedicationValues {
  const original = medication && readSchedule(medication);
  return {
    name: medication?.name ?? '',
    instructions: medication?.instructions ?? null,
    schedule: { plan: original?.plan ?? buildEmptyPlan(), effectiveDate: null, original },
  };
}

function buildEmptyPlan(): PlanValues {
  return {
    kind: null,
    dose: '',
    times: [],
    startDate: getToday(),
    endDate: null,
    weekdays: [],
    steps: [{ dose: '', times: [], dayCount: '', isOngoing: false }],
    doseDayCount: '',
    lengthDays: '',
    firstCycleNumber: '1',
    lastCycleNumber: '',
    doseChanges: [],
  };
}

function readSchedule(medication: MedicationContent): OriginalSchedule {
  const isRemaining = (period: MedicationPhase | Cycle) =>
    medication.active && !endsBefore(period, getToday());
  const phases = medication.phases.filter(isRemaining);
  const cycles = listCycles(medication.phases).filter(isRemaining);
  return { medication, phases, cycles, plan: { ...buildEmptyPlan(), ...readPlan(phases, cycles) } };
}

function readPlan(phases: MedicationPhase[], cycles: Cycle[]): Partial<PlanValues> {
  if (!phases[0]) return {};
  const { dose, schedule: times, startDate, weekdays, cycle } = phases[0];
  const values = { dose, times, startDate, endDate: phases.at(-1)!.endDate };
  if (times.length === 0) return { ...values, kind: 'asNeeded' };
  if (weekdays) return { ...values, kind: 'weekdays', weekdays };
  if (cycle) return { ...values, kind: 'cycles', ...readCycles(phases, cycles) };

  const steps = readSteps(phases);
  if (steps.length > 1) return { ...values, kind: 'steps', steps };
  return { ...values, kind: 'daily', endDate: phases[0].endDate };
}

/** Reads the leading run of adjacent, everyday phases. */
function readSteps(phases: MedicationPhase[]): StepValues[] {
  const steps = [];
  for (const [index, phase] of phases.entries()) {
    const { dose, schedule: times, startDate, endDate, weekdays, cycle } = phase;
    const previous = phases[index - 1];
    if (weekdays || cycle || times.length === 0) break;
    if (previous && !areAdjacent(previous, phase)) break;
    const dayCount = endDate ? String(countDaysBetween(startDate, endDate) + 1) : '';
    steps.push({ dose, times, dayCount, isOngoing: endDate === null });
  }
  return steps;
}

function readCycles(phases: MedicationPhase[], cycles: Cycle[]): Partial<PlanValues> {
  const { number, lengthDays, startDate, endDate } = cycles[0]!;
  const cycleDoses = cycles.map((cycle) => ({
    cycleNumber: String(cycle.number),
    dose: phases.find((phase) => phase.startDate >= cycle.startDate)!.dose,
  }));
  return {
    startDate,
    doseDayCount: String(countDaysBetween(startDate, endDate) + 1),
    lengthDays: String(lengthDays),
    firstCycleNumber: String(number),
    lastCycleNumber: String(cycles.at(-1)!.number),
    doseChanges: cycleDoses.slice(1).filter(({ dose }, index) => dose !== cycleDoses[index]!.dose),
  };
}
