import type { SharedPatient } from '@/api/generated/types.gen';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import { getRecord } from '@/db/records';
import { sharedPatients } from '@/db/schema/people';
import type { Store } from '@/db/store';

const SELECTED_PATIENT_ID: LocalSetting<string | null> = {
  key: 'selectedPatientId',
  defaultValue: null,
};

export function listSharedPatients({ db }: Store): Promise<SharedPatient[]> {
  return db.select().from(sharedPatients).orderBy(sharedPatients.displayName);
}

/** Resolves to null for the account's own data. Until a carer chooses, it is their first patient. */
export async function getSelectedPatient(store: Store): Promise<SharedPatient | null> {
  const patients = await listSharedPatients(store);
  const selectedId = await readSetting(store.db, SELECTED_PATIENT_ID);
  if (selectedId !== null) return patients.find(({ id }) => id === selectedId) ?? null;

  const profile = await getRecord(
    { ...store, ownerId: store.accountId },
    'profiles',
    store.accountId,
  );
  return profile?.role === 'carer' ? (patients[0] ?? null) : null;
}

/** patientId is a shared patient's id, or the account's own. */
export function selectPatient({ db }: Store, patientId: string): Promise<void> {
  return writeSetting(db, SELECTED_PATIENT_ID, patientId);
}
