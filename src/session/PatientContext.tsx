import { createContext, type PropsWithChildren, use } from 'react';

import type { Area, SharedPatient } from '@/api/generated/types.gen';

import { useAccount } from './AccountContext';

const TRACKER_AREAS: Area[] = ['symptoms', 'seizures', 'mood', 'customTrackers'];

/** The patient whom a carer has selected, or null for the account's own data. */
export const SharedPatientContext = createContext<SharedPatient | null>(null);

/** Decides what screens offer. The server enforces the same rules. */
export interface Patient {
  id: string;
  isSelf: boolean;
  canRead(area: Area): boolean;
  canWrite(area: Area): boolean;
}

export function usePatient(): Patient {
  const { accountId } = useAccount();
  const shared = use(SharedPatientContext);
  if (!shared) return { id: accountId, isSelf: true, canRead: () => true, canWrite: () => true };

  const canRead = (area: Area) => shared.areas.includes(area);
  return {
    id: shared.id,
    isSelf: false,
    canRead,
    canWrite: (area) =>
      shared.permission === 'add' && TRACKER_AREAS.includes(area) && canRead(area),
  };
}

/** Makes children read and write the account's own data, whichever patient is selected. */
export function OwnDataScope({ children }: PropsWithChildren) {
  return <SharedPatientContext value={null}>{children}</SharedPatientContext>;
}
