import { and, count, eq, ne } from 'drizzle-orm';

import { attachments } from '@/db/schema/attachments';
import { drafts } from '@/db/schema/drafts';
import { localFiles } from '@/db/schema/localFiles';
import { recordings } from '@/db/schema/recordings';
import type { Store } from '@/db/store';
import { listUnsyncedRows } from '@/sync/repository';

export interface LocalOnlyData {
  kind: 'changes' | 'files' | 'drafts';
  count: number;
}

/** Lists what signing out would destroy, for every patient on this phone. No count is 0. */
export async function listLocalOnlyData({ db }: Store): Promise<LocalOnlyData[]> {
  // The join leaves out files that are waiting on another phone.
  const [pendingFiles] = await db
    .select({ count: count() })
    .from(localFiles)
    .innerJoin(
      attachments,
      and(eq(attachments.ownerId, localFiles.ownerId), eq(attachments.id, localFiles.attachmentId)),
    )
    .where(ne(attachments.uploadState, 'uploaded'));
  const items: LocalOnlyData[] = [
    { kind: 'changes', count: (await listUnsyncedRows(db)).length },
    { kind: 'files', count: pendingFiles!.count + (await db.$count(recordings)) },
    { kind: 'drafts', count: await db.$count(drafts) },
  ];
  return items.filter((item) => item.count > 0);
}
