import type { MedicationContent, MedicationPhase } from '@/api/generated/types.gen';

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
