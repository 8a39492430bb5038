import { getRecord } from '@/db/records';
import type { Store } from '@/db/store';

import { getSelectedPatient, listSharedPatients } from './patientSelection';

/** Whether an onboarded account shows its own diary although a patient shares theirs with it. */
export async function hasSelectedOwnDiary(store: Store): Promise<boolean> {
  if ((await listSharedPatients(store)).length === 0) return false;
  const profile = await getRecord(store, 'profiles', store.accountId);
  return !!profile?.displayName && (await getSelectedPatient(store)) === null;
}
