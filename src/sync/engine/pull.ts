import type { PullResponse, SyncRow } from '@/api/generated/types.gen';
import type { Db } from '@/db/database';
import { writeRows } from '@/db/rows';

import { getPullPosition, savePullPosition } from '../peopleRepository';
import { deleteSyncedRows, listUnsyncedRows, markSyncedRowsLocal } from '../repository';
import type { SyncContext } from './context';

/** Resolves to "reset" if the cursor became invalid, after which the caller must sync again. */
export async function pullChanges(
  context: SyncContext,
  patientId: string,
): Promise<'complete' | 'reset'> {
  const { api, database } = context;
  while (true) {
    const position = await getPullPosition(database.db, patientId);
    const page = await api.pullRows(patientId, position?.cursor ?? 0);

    if (
      position &&
      (position.epoch !== page.epoch || position.grantVersion !== page.grantVersion)
    ) {
      await resetPatient(context, patientId, page);
      return 'reset';
    }
    if (page.cursor !== position?.cursor) {
      await database.runTransaction(async (db) => {
        await applyRows(db, patientId, page.rows);
        await savePullPosition(db, patientId, page);
      });
      context.onChange();
    }
    if (page.cursor >= page.latestRevision) return 'complete';
    context.onProgress(page.cursor / page.latestRevision);
  }
}

/** A pulled row replaces a local one only if it includes that local version. */
async function applyRows(db: Db, patientId: string, rows: SyncRow[]): Promise<void> {
  const unsyncedRows = (await listUnsyncedRows(db)).filter((row) => row.ownerId === patientId);
  const localByKey = new Map(unsyncedRows.map((row) => [`${row.table}/${row.id}`, row]));
  const acceptedRows = rows.filter((row) => {
    const local = localByKey.get(`${row.table}/${row.id}`);
    return !local || (row.versions[local.deviceId] ?? -1) >= local.updatedAt;
  });
  await writeRows(db, patientId, acceptedRows, 'synced');
}

/**
 * After a server restore, the patient's phone offers all its rows again.
 * After a changed grant, the carer's phone forgets what it may no longer read.
 */
async function resetPatient(
  context: SyncContext,
  patientId: string,
  page: PullResponse,
): Promise<void> {
  await context.database.runTransaction(async (db) => {
    if (patientId === context.accountId) await markSyncedRowsLocal(db, patientId);
    else await deleteSyncedRows(db, patientId);
    await savePullPosition(db, patientId, { ...page, cursor: 0 });
  });
  context.onChange();
}
