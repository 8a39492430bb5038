import { and, eq, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import type { RejectionCode, SyncRow, TableName } from '@/api/generated/types.gen';
import type { Db } from '@/db/database';
import { extractContent, toSyncRow } from '@/db/rows';
import { conflictCopies } from '@/db/schema/conflictCopies';
import { pullPositions } from '@/db/schema/people';
import type { SyncState } from '@/db/schema/syncedTable';
import { tombstones } from '@/db/schema/tombstones';
import { deleteOrphanedDocuments } from '@/db/search/indexing';
import type { Store } from '@/db/store';
import { type StoredRecord, SYNCED_TABLES, TABLE_NAMES } from '@/db/tables';

const ALL_TABLES = [...Object.values(SYNCED_TABLES), tombstones];
type AnyTable = (typeof ALL_TABLES)[number];

export interface UnsyncedRow {
  table: TableName;
  ownerId: string;
  id: string;
  deviceId: string;
  updatedAt: number;
  rejectionCode: RejectionCode | null;
}

/** Lists the local rows of every patient on this phone, without their content. */
export function listUnsyncedRows(db: Db): Promise<UnsyncedRow[]> {
  const selectFrom = (table: AnyTable, tableName: SQL<TableName>) => {
    const { ownerId, id, deviceId, updatedAt, rejectionCode } = table;
    return db
      .select({ table: tableName, ownerId, id, deviceId, updatedAt, rejectionCode })
      .from(table)
      .where(eq(table.syncState, 'local'));
  };
  const [first, ...rest] = TABLE_NAMES.map((name) => selectFrom(SYNCED_TABLES[name], sql`${name}`));
  return unionAll(selectFrom(tombstones, sql`${tombstones.tableName}`), first!, ...rest);
}

/** Returns the rows to push for ownerId, parents before their children. */
export async function listLocalRows(db: Db, ownerId: string): Promise<SyncRow[]> {
  const unsyncedTables = new Set((await listUnsyncedRows(db)).map((row) => row.table));
  const deletions = await db
    .select()
    .from(tombstones)
    .where(matchState(tombstones, ownerId, 'local'));
  let rows = deletions.map((tombstone) => toSyncRow(tombstone.tableName, tombstone, null));
  for (const name of TABLE_NAMES.filter((name) => unsyncedTables.has(name))) {
    const table = SYNCED_TABLES[name];
    const records = (await db
      .select()
      .from(table)
      .where(matchState(table, ownerId, 'local'))) as StoredRecord<TableName>[];
    rows = rows.concat(records.map((record) => toSyncRow(name, record, extractContent(record))));
  }
  return rows;
}

/** Does nothing if the row was edited after sentRow was read. */
export async function markRejected(
  db: Db,
  ownerId: string,
  sentRow: SyncRow,
  rejectionCode: RejectionCode,
): Promise<void> {
  const table = sentRow.content === null ? tombstones : SYNCED_TABLES[sentRow.table];
  await db
    .update(table)
    .set({ rejectionCode })
    .where(matchVersion(table, { ...sentRow, ownerId }));
}

export async function markLocalRowsForbidden(db: Db, ownerId: string): Promise<void> {
  for (const table of ALL_TABLES) {
    await db
      .update(table)
      .set({ rejectionCode: 'forbidden' })
      .where(matchState(table, ownerId, 'local'));
  }
}

export async function markSyncedRowsLocal(db: Db, ownerId: string): Promise<void> {
  for (const table of ALL_TABLES) {
    await db
      .update(table)
      .set({ syncState: 'local' })
      .where(matchState(table, ownerId, 'synced'));
  }
}

export async function deleteSyncedRows(db: Db, ownerId: string): Promise<void> {
  for (const table of ALL_TABLES) {
    await db.delete(table).where(matchState(table, ownerId, 'synced'));
  }
  await deleteOrphanedDocuments(db, ownerId);
}

/** Forgets a rejected change. Pulling from 0 then brings back the server's version, if any. */
export async function discardRejectedRow({ db }: Store, row: UnsyncedRow): Promise<void> {
  for (const table of [SYNCED_TABLES[row.table], tombstones]) {
    await db.delete(table).where(matchVersion(table, row));
  }
  await deleteOrphanedDocuments(db, row.ownerId);
  await db.update(pullPositions).set({ cursor: 0 }).where(eq(pullPositions.ownerId, row.ownerId));
}

/** Lists the copies that the account may resolve: its own, or as a carer those of its entries. */
export function listConflictCopies(store: Store): Promise<StoredRecord<'conflictCopies'>[]> {
  const { db, ownerId, accountId } = store;
  const isAuthor = ownerId === accountId ? undefined : eq(conflictCopies.authorId, accountId);
  return db
    .select()
    .from(conflictCopies)
    .where(and(eq(conflictCopies.ownerId, ownerId), isAuthor))
    .orderBy(conflictCopies.recordUpdatedAt);
}

function matchState(table: AnyTable, ownerId: string, syncState: SyncState): SQL | undefined {
  return and(eq(table.syncState, syncState), eq(table.ownerId, ownerId));
}

function matchVersion(
  table: AnyTable,
  row: Pick<UnsyncedRow, 'ownerId' | 'id' | 'updatedAt'>,
): SQL | undefined {
  return and(
    eq(table.ownerId, row.ownerId),
    eq(table.id, row.id),
    eq(table.updatedAt, row.updatedAt),
  );
}
