import type { SyncRow } from '@/api/generated/types.gen';

import { listLocalRows, markRejected } from '../repository';
import type { SyncContext } from './context';

const MAX_BATCH_ROWS = 500;
// At most 3 bytes a character, which keeps a batch within the server's 4 MB body limit.
const MAX_BATCH_CHARACTERS = 1_000_000;

/** Sends every local row of patientId. Rows stay local until a pull brings them back. */
export async function pushChanges(context: SyncContext, patientId: string): Promise<void> {
  const rows = await context.database.runTransaction((db) => listLocalRows(db, patientId));
  for (const batch of splitIntoBatches(rows)) {
    const { rejections } = await context.api.pushRows(patientId, batch);
    if (rejections.length === 0) continue;
    await context.database.runTransaction(async (db) => {
      for (const { rowIndex, code } of rejections) {
        await markRejected(db, patientId, batch[rowIndex]!, code);
      }
    });
    context.onChange();
  }
}

function* splitIntoBatches(rows: SyncRow[]): Generator<SyncRow[]> {
  let batch: SyncRow[] = [];
  let characterCount = 0;
  for (const row of rows) {
    const rowLength = JSON.stringify(row).length;
    if (batch.length === MAX_BATCH_ROWS || characterCount + rowLength > MAX_BATCH_CHARACTERS) {
      yield batch;
      batch = [];
      characterCount = 0;
    }
    batch.push(row);
    characterCount += rowLength;
  }
  if (batch.length > 0) yield batch;
}
