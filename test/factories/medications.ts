import type {
  DoseLogContent,
  DoseStatus,
  MedicationContent,
  MedicationPhase,
} from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate, type ClockTime } from '@/dates/calendar';
import { createId } from '@/db/ids';
import type { DoseLog } from '@/medications/doses';
import type { Medication } from '@/medications/repository';

export function buildPhase(overrides: Partial<MedicationPhase> = {}): MedicationPhase {
  return {
    dose: '500 mg',
    schedule: ['08:00', '20:00'],
    startDate: '2020-01-01',
    endDate: null,
    weekdays: null,
    ...overrides,
  };
}

export function buildMedication(overrides: Partial<MedicationContent> = {}): MedicationContent {
  return {
    name: 'Levetiracetam',
    phases: [buildPhase()],
    asNeeded: false,
    instructions: null,
    active: true,
    ...overrides,
  };
}

/** Five days in 28, at 22:00. */
export function buildCycle(
  number: number,
  startDate: CalendarDate,
  isConfirmed: boolean,
): MedicationPhase {
  return buildPhase({
    dose: '280 mg',
    schedule: ['22:00'],
    startDate,
    endDate: addCalendarDays(startDate, 4),
    cycle: { number, lengthDays: 28, isConfirmed },
  });
}

export function buildDoseLog(
  medicationId: string,
  overrides: Partial<DoseLogContent> = {},
): DoseLogContent {
  return {
    medicationId,
    scheduledDate: '2027-06-01',
    scheduledTime: '08:00',
    takenAt: null,
    status: 'taken',
    dose: '500 mg',
    ...overrides,
  };
}

/** For pure functions, which read no sync column but id and createdAt. */
export function buildStoredMedication(overrides: Partial<Medication> = {}): Medication {
  return { id: createId(), createdAt: 0, ...buildMedication(), ...overrides } as Medication;
}

export function buildStoredDoseLog(
  medicationId: string,
  scheduledDate: CalendarDate,
  scheduledTime: ClockTime | null,
  status: DoseStatus = 'taken',
): DoseLog {
  const content = buildDoseLog(medicationId, { scheduledDate, scheduledTime, status });
  return { id: createId(), createdAt: 0, ...content } as DoseLog;
}
