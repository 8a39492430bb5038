import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AttachmentKind } from '@/api/generated/types.gen';
import { appointments } from '@/db/schema/appointments';
import { attachments } from '@/db/schema/attachments';
import { entries } from '@/db/schema/entries';
import { medications } from '@/db/schema/medications';
import { questions } from '@/db/schema/questions';
import { trackers } from '@/db/schema/trackers';
import { treatments } from '@/db/schema/treatments';
import type { Store } from '@/db/store';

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
  const parentTitle = sql<string | null>`coalesce(${appointments.title}, ${treatments.title},
    ${medications.name}, ${questions.text}, ${trackers.name})`;
  return db
    .select({ id: attachments.id, attachment: attachments, parentTitle })
    .from(attachments)
    .leftJoin(appointments, matchId(appointments, attachments.parentId))
    .leftJoin(treatments, matchId(treatments, attachments.parentId))
    .leftJoin(medications, matchId(medications, attachments.parentId))
    .leftJoin(questions, matchId(questions, attachments.parentId))
    .leftJoin(entries, matchId(entries, attachments.parentId))
    .leftJoin(trackers, matchId(trackers, entries.trackerId))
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

function matchId(table: Record<'ownerId' | 'id', SQLiteColumn>, id: SQLiteColumn): SQL | undefined {
  return and(eq(table.ownerId, attachments.ownerId), eq(table.id, id));
}
