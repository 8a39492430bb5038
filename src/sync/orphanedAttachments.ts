import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';

import { attachments, TABLE_BY_PARENT_TYPE } from '@/db/schema/attachments';
import { drafts } from '@/db/schema/drafts';
import { tombstones } from '@/db/schema/tombstones';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

/**
 * Lists the attachments that the account may resolve and whose record is gone: it was deleted on a
 * phone that had not yet seen them, or its draft was discarded during a recording.
 */
export function listOrphanedAttachments(store: Store): Promise<StoredRecord<'attachments'>[]> {
  const { db, ownerId, accountId } = store;
  const isResolvable = and(
    eq(attachments.ownerId, ownerId),
    ownerId === accountId ? undefined : eq(attachments.authorId, accountId),
  );
  const deletedIds = db
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(
      and(
        eq(tombstones.ownerId, ownerId),
        inArray(tombstones.tableName, Object.values(TABLE_BY_PARENT_TYPE)),
      ),
    );
  const hasDeletedParent = inArray(attachments.parentId, deletedIds);
  const hasDiscardedParent = and(
    eq(attachments.syncState, 'draft'),
    notInArray(attachments.parentId, db.select({ id: drafts.recordId }).from(drafts)),
  );
  return union(
    db.select().from(attachments).where(and(isResolvable, hasDeletedParent)),
    db.select().from(attachments).where(and(isResolvable, hasDiscardedParent)),
  );
}
