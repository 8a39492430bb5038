import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SyncRow, TableName } from '@/api/generated/types.gen';

import type { Db } from './database';
import { syncColumns, type SyncState } from './schema/syncedTable';
import { tombstones } from './schema/tombstones';
import { type RecordContent, type StoredRecord, SYNCED_TABLES, type SyncFields } from './tables';

/** The only function that inserts into a synced table, for local writes and pulls alike. */
export async function writeRows(
  db: Db,
  ownerId: string,
  rows: SyncRow[],
  syncState: SyncState,
): Promise<void> {
  for (const tableName of new Set(rows.map((row) => row.table))) {
    const table = SYNCED_TABLES[tableName];
    const tableRows = rows.filter((row) => row.table === tableName);
    const liveRows = tableRows.filter((row) => row.content !== null);
    const deletedRows = tableRows.filter((row) => row.content === null);

    // A row is either in its table or in tombstones, never in both.
    if (liveRows.length > 0) {
      await replaceRows(db, table, liveRows, { ownerId, syncState });
      await db
        .delete(tombstones)
        .where(
          and(
            eq(tombstones.ownerId, ownerId),
            eq(tombstones.tableName, tableName),
            inArray(tombstones.id, selectIds(liveRows)),
          ),
        );
    }
    if (deletedRows.length > 0) {
      await replaceRows(db, tombstones, deletedRows, { ownerId, syncState, tableName });
      await db
        .delete(table)
        .where(and(eq(table.ownerId, ownerId), inArray(table.id, selectIds(deletedRows))));
    }
  }
}

export function extractContent<Table extends TableName>(
  record: StoredRecord<Table>,
): RecordContent<Table> {
  const entries = Object.entries(record).filter(([column]) => !(column in syncColumns));
  return Object.fromEntries(entries) as RecordContent<Table>;
}

export function toSyncRow<Table extends TableName>(
  table: Table,
  fields: Omit<SyncFields, 'ownerId' | 'syncState' | 'rejectionCode'>,
  content: RecordContent<Table> | null,
): SyncRow {
  const { id, authorId, createdAt, updatedAt, deviceId, versions } = fields;
  return { table, id, authorId, createdAt, updatedAt, deviceId, versions, content } as SyncRow;
}

/** Binds all rows as one JSON parameter, which is far faster than one parameter for each value. */
async function replaceRows(
  db: Db,
  table: SQLiteTable,
  rows: SyncRow[],
  sharedValues: Record<string, string>,
): Promise<void> {
  const columns = Object.keys(getTableColumns(table));
  const tuples = rows.map((row) => {
    const values: Record<string, unknown> = { ...row.content, ...row, ...sharedValues };
    return columns.map((column) => values[column]);
  });
  const columnList = sql.raw(columns.map((column) => `"${column}"`).join());
  const valueList = sql.raw(columns.map((_, index) => `value ->> ${index}`).join());
  await db.run(sql`
    INSERT OR REPLACE INTO ${table} (${columnList})
    SELECT ${valueList} FROM json_each(${JSON.stringify(tuples)})`);
}

function selectIds(rows: SyncRow[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(rows.map((row) => row.id))}))`;
}
