import type { UseQueryResult } from '@tanstack/react-query';

import { getToday } from '@/dates/calendar';
import { useLocalQuery } from '@/session/localData';

import { type LinkedQuestion, listAppointmentQuestions, listUnplannedQuestions } from './queries';

const MAX_UNPLANNED_COUNT = 20;

/** The newest unanswered questions that have no upcoming appointment. */
export function useUnplannedQuestions(): UseQueryResult<LinkedQuestion[]> {
  return useLocalQuery(['unplannedQuestions'], (store) =>
    listUnplannedQuestions(store, getToday(), MAX_UNPLANNED_COUNT),
  );
}

export function useAppointmentQuestions(appointmentId: string): UseQueryResult<LinkedQuestion[]> {
  return useLocalQuery(['appointmentQuestions', appointmentId], (store) =>
    listAppointmentQuestions(store, appointmentId),
  );
}
