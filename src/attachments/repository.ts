import { and, eq } from 'drizzle-orm';

import type { AttachmentContent, ParentType } from '@/api/generated/types.gen';
import { getRecord, saveRecord } from '@/db/records';
import { attachments, TABLE_BY_PARENT_TYPE } from '@/db/schema/attachments';
import { recordings } from '@/db/schema/recordings';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

import { MAX_ATTACHMENTS_PER_RECORD } from './limits';

export type Attachment = StoredRecord<'attachments'>;

export interface Parent {
  parentType: ParentType;
  parentId: string;
}

export interface OwnedParent extends Parent {
  ownerId: string;
}

export function listAttachments({ db, ownerId }: Store, parentId: string): Promise<Attachment[]> {
  return db
    .select()
    .from(attachments)
    .where(and(eq(attachments.ownerId, ownerId), eq(attachments.parentId, parentId)))
    .orderBy(attachments.createdAt);
}

/** How many more attachments parentId can take. A recording in progress counts as one. */
export async function countFreeSlots(store: Store, parentId: string): Promise<number> {
  const attachmentCount = (await listAttachments(store, parentId)).length;
  const recordingCount = await store.db.$count(recordings, eq(recordings.parentId, parentId));
  return Math.max(0, MAX_ATTACHMENTS_PER_RECORD - attachmentCount - recordingCount);
}

/** The attachment is a draft, which does not sync, unless its parent has been saved. */
export async function insertAttachment(
  store: Store,
  id: string,
  content: AttachmentContent,
): Promise<void> {
  const parent = await getRecord(store, TABLE_BY_PARENT_TYPE[content.parentType], content.parentId);
  await saveRecord(store, 'attachments', id, content, parent ? 'local' : 'draft');
}
