import { hasErrorCode } from '@/api/errors';

import { deletePatient, replacePeople } from '../peopleRepository';
import type { SyncContext } from './context';
import { pullChanges } from './pull';
import { pushChanges } from './push';

/** Syncs the account's own rows, then those of each patient who shares with it. */
export async function syncAccount(context: SyncContext): Promise<void> {
  await syncPatient(context, context.accountId);

  const people = await context.api.listPeople();
  const hasChanged = await context.database.runTransaction((db) => replacePeople(db, people));
  if (hasChanged) context.onChange();

  for (const patient of people.patients) {
    try {
      await syncPatient(context, patient.id);
    } catch (error) {
      if (!hasErrorCode(error, 'forbidden')) throw error;
      await context.database.runTransaction((db) => deletePatient(db, patient.id));
      context.onChange();
    }
  }
}

async function syncPatient(context: SyncContext, patientId: string): Promise<void> {
  let outcome;
  do {
    await pushChanges(context, patientId);
    outcome = await pullChanges(context, patientId);
  } while (outcome === 'reset');
}
