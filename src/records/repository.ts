import { dequal } from 'dequal';
import { and, eq } from 'drizzle-orm';

import type { TableName } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import { deleteRecord, getRecord, saveRecord } from '@/db/records';
import { extractContent } from '@/db/rows';
import { attachments } from '@/db/schema/attachments';
import type { Store } from '@/db/store';
import type { RecordContent } from '@/db/tables';

/**
 * Saves the fields in which content differs from baseContent, over the record as it is now.
 * If one of those fields also changed while the editor was open, that version is kept for review.
 */
export async function saveEdit<Table extends TableName>(
  store: Store,
  table: Table,
  id: string,
  baseContent: RecordContent<Table> | null,
  content: RecordContent<Table>,
): Promise<void> {
  const record = await getRecord(store, table, id);
  if (!record || !baseContent) return saveRecord(store, table, id, content);

  const current = extractContent<Table>(record);
  const fields = Object.keys(content) as (keyof RecordContent<Table>)[];
  const editedFields = fields.filter(
    (field) =>
      !dequal(content[field], baseContent[field]) && !dequal(content[field], current[field]),
  );
  if (editedFields.length === 0) return;

  if (editedFields.some((field) => !dequal(current[field], baseContent[field]))) {
    await saveRecord(store, 'conflictCopies', createId(), {
      recordTable: table,
      recordId: id,
      recordUpdatedAt: record.updatedAt,
      recordContent: current,
    });
  }
  const edits = Object.fromEntries(editedFields.map((field) => [field, content[field]]));
  await saveRecord(store, table, id, { ...current, ...edits });
}

/** The record's questions stay, and read as unlinked. */
export async function deleteRecordWithAttachments(
  store: Store,
  table: TableName,
  id: string,
): Promise<void> {
  const children = await store.db
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.ownerId, store.ownerId), eq(attachments.parentId, id)));
  for (const child of children) await deleteRecord(store, 'attachments', child.id);
  await deleteRecord(store, table, id);
}
