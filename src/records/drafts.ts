import { and, eq, type SQL } from 'drizzle-orm';

import type { TableName } from '@/api/generated/types.gen';
import { saveRecord } from '@/db/records';
import { extractContent } from '@/db/rows';
import { attachments } from '@/db/schema/attachments';
import { drafts } from '@/db/schema/drafts';
import { recordings } from '@/db/schema/recordings';
import type { Store } from '@/db/store';
import type { RecordContent } from '@/db/tables';

export interface Draft<Table extends TableName = TableName, Values = unknown> {
  tableName: Table;
  key: string;
  recordId: string;
  formValues: Values;
  baseContent: RecordContent<Table> | null;
}

type DraftIdentity = Pick<Draft, 'tableName' | 'key' | 'recordId'>;

export async function getDraft<Table extends TableName, Values>(
  store: Store,
  tableName: Table,
  key: string,
): Promise<Draft<Table, Values> | undefined> {
  const [draft] = await store.db
    .select()
    .from(drafts)
    .where(matchDraft(store, tableName, key));
  return draft as Draft<Table, Values> | undefined;
}

export async function saveDraft<Table extends TableName>(
  { db, ownerId }: Store,
  draft: Draft<Table>,
): Promise<void> {
  const row = { ...draft, ownerId, updatedAt: Date.now() };
  await db
    .insert(drafts)
    .values(row)
    .onConflictDoUpdate({ target: [drafts.ownerId, drafts.tableName, drafts.key], set: row });
}

/** Call once the draft's record is saved. Its attachments then start to sync. */
export async function completeDraft(store: Store, draft: DraftIdentity): Promise<void> {
  await store.db.delete(drafts).where(matchDraft(store, draft.tableName, draft.key));
  const rows = await store.db.select().from(attachments).where(matchDraftAttachments(store, draft));
  for (const row of rows) {
    await saveRecord(store, 'attachments', row.id, extractContent<'attachments'>(row));
  }
}

export async function discardDraft(store: Store, draft: DraftIdentity): Promise<void> {
  await store.db.delete(drafts).where(matchDraft(store, draft.tableName, draft.key));
  await store.db.delete(attachments).where(matchDraftAttachments(store, draft));
}

/** A voice note that is still being recorded counts as an attachment. */
export async function hasDraftAttachments(store: Store, draft: Draft): Promise<boolean> {
  // What is attached to an existing record is saved at once.
  if (draft.baseContent !== null) return false;
  const rows = await store.db
    .select({ parentId: attachments.parentId })
    .from(attachments)
    .where(matchDraftAttachments(store, draft))
    .unionAll(
      store.db
        .select({ parentId: recordings.parentId })
        .from(recordings)
        .where(eq(recordings.parentId, draft.recordId)),
    );
  return rows.length > 0;
}

function matchDraft({ ownerId }: Store, tableName: TableName, key: string): SQL | undefined {
  return and(eq(drafts.ownerId, ownerId), eq(drafts.tableName, tableName), eq(drafts.key, key));
}

function matchDraftAttachments({ ownerId }: Store, { recordId }: DraftIdentity): SQL | undefined {
  return and(
    eq(attachments.ownerId, ownerId),
    eq(attachments.parentId, recordId),
    eq(attachments.syncState, 'draft'),
  );
}
