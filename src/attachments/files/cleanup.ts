import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { attachments } from '@/db/schema/attachments';
import { localFiles } from '@/db/schema/localFiles';
import { sharedPatients } from '@/db/schema/people';

import type { FileContext } from '../context';
import { MAX_DOWNLOAD_CACHE_BYTES } from '../limits';

interface FileWithoutRow {
  path: string;
  /** A changed grant drops a carer's rows until the next pull, so this file's row may return. */
  needsCompleteSync: boolean;
}

const MATCH_ATTACHMENT = and(
  eq(attachments.ownerId, localFiles.ownerId),
  eq(attachments.id, localFiles.attachmentId),
);

/** Much cheaper than looking for unused files, which appear only when these tables change. */
export function countFileRows(db: Db): Promise<number[]> {
  return Promise.all([db.$count(attachments), db.$count(localFiles)]);
}

/**
 * Deletes files whose rows are gone, and the least recently used downloads beyond the cache's size.
 * runSync resolves to whether a sync has just succeeded.
 */
export async function deleteUnusedFiles(
  { services: { fileStorage }, database: { db } }: FileContext,
  runSync: () => Promise<boolean>,
): Promise<void> {
  const needsSync = (await listFilesWithoutRows(db)).some((file) => file.needsCompleteSync);
  const isSynced = needsSync && (await runSync());
  for (const { path, needsCompleteSync } of await listFilesWithoutRows(db)) {
    if (needsCompleteSync && !isSynced) continue;
    // It may be a copy of this file.
    await fileStorage.deleteOutgoingFile();
    await deleteFile(path);
  }
  for (const { path } of await listExcessDownloads(db)) await deleteFile(path);

  async function deleteFile(path: string): Promise<void> {
    await fileStorage.deleteFile(path);
    await db.delete(localFiles).where(eq(localFiles.path, path));
  }
}

async function listFilesWithoutRows(db: Db): Promise<FileWithoutRow[]> {
  const rows = await db
    .select({ path: localFiles.path, origin: localFiles.origin, patientId: sharedPatients.id })
    .from(localFiles)
    .leftJoin(attachments, MATCH_ATTACHMENT)
    .leftJoin(sharedPatients, eq(sharedPatients.id, localFiles.ownerId))
    .where(isNull(attachments.id));
  return rows.map(({ path, origin, patientId }) => ({
    path,
    needsCompleteSync: origin === 'original' && patientId !== null,
  }));
}

function listExcessDownloads(db: Db): Promise<{ path: string }[]> {
  // After a server restore, a download can be the only copy until it is uploaded again.
  const evictableBytes = sql`CASE WHEN ${attachments.uploadState} = 'uploaded'
    AND ${attachments.syncState} = 'synced' THEN ${attachments.sizeBytes} ELSE 0 END`;
  const downloads = db
    .select({
      path: localFiles.path,
      evictableBytes: evictableBytes.as('evictableBytes'),
      totalBytes:
        sql`sum(${evictableBytes}) OVER (ORDER BY ${localFiles.lastUsedAt} DESC, ${localFiles.path})`.as(
          'totalBytes',
        ),
    })
    .from(localFiles)
    .leftJoin(attachments, MATCH_ATTACHMENT)
    .where(eq(localFiles.origin, 'download'))
    .as('downloads');
  return db
    .select({ path: downloads.path })
    .from(downloads)
    .where(
      and(gt(downloads.evictableBytes, 0), gt(downloads.totalBytes, MAX_DOWNLOAD_CACHE_BYTES)),
    );
}
