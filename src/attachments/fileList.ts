import { and, desc, eq, sql } from 'drizzle-orm';

import type { AttachmentKind } from '@/api/generated/types.gen';
import { attachments } from '@/db/schema/attachments';
import type { Store } from '@/db/store';
import { selectParentTitle } from '@/records/parentTitle';

import type { Attachment } from './repository';

export interface FileItem {
  id: string;
  attachment: Attachment;
  /** Null if the record has been deleted. */
  parentTitle: string | null;
}

/** Lists the newest files of saved records. A kind of null means every kind. */
export function listFiles(
  { db, ownerId }: Store,
  kind: AttachmentKind | null,
  limit: number,
): Promise<FileItem[]> {
  const parentTitle = selectParentTitle(attachments);
  return db
    .select({ id: attachments.id, attachment: attachments, parentTitle })
    .from(attachments)
    .where(
      and(
        eq(attachments.ownerId, ownerId),
        kind ? eq(attachments.kind, kind) : undefined,
        sql`${attachments.syncState} <> 'draft'`,
      ),
    )
    .orderBy(desc(attachments.createdAt))
    .limit(limit);
}
