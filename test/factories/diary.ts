import { addDays } from 'date-fns';

import type {
  AppointmentContent,
  QuestionContent,
  TreatmentContent,
} from '@/api/generated/types.gen';

export function getInstantInDays(dayOffset: number) {
  return addDays(Date.now(), dayOffset).getTime();
}

export function buildTreatment(overrides: Partial<TreatmentContent> = {}): TreatmentContent {
  return {
    kind: 'surgery',
    title: 'Craniotomy',
    startDate: '2027-06-10',
    endDate: null,
    notes: null,
    ...overrides,
  };
}

export function buildAppointment(overrides: Partial<AppointmentContent> = {}): AppointmentContent {
  return {
    title: 'MRI results',
    startsAt: Date.now(),
    location: null,
    clinician: null,
    notes: null,
    status: 'upcoming',
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<QuestionContent> = {}): QuestionContent {
  return {
    text: 'Can I drive?',
    answered: false,
    answer: null,
    appointmentId: null,
    parentType: null,
    parentId: null,
    trialId: null,
    sortOrder: 0,
    ...overrides,
  };
}
