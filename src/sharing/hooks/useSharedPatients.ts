import type { UseQueryResult } from '@tanstack/react-query';

import type { SharedPatient } from '@/api/generated/types.gen';
import { useLocalQuery } from '@/session/localData';
import { listSharedPatients } from '@/session/patientSelection';

/** The patients who share with the account, as of the last sync. */
export function useSharedPatients(): UseQueryResult<SharedPatient[]> {
  return useLocalQuery(['sharedPatients'], listSharedPatients, { keepsPreviousData: true });
}
