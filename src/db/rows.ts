import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { SyncRow, TableName } from '@/api/generated/types.gen';

import { replaceRows, selectValues } from './bulk';
import type { Db } from './database';
import { syncColumns, type SyncState } from './schema/syncedTable';
import { tombstones } from './schema/tombstones';
import { indexRows } from './search/indexing';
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
      await replaceRows(db, table, flattenRows(liveRows, { ownerId, syncState }));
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
      await replaceRows(
        db,
        tombstones,
        flattenRows(deletedRows, { ownerId, syncState, tableName }),
      );
      await db
        .delete(table)
        .where(and(eq(table.ownerId, ownerId), inArray(table.id, selectIds(deletedRows))));
    }
  }
  // completeDraft indexes a draft row when its record is saved.
  if (syncState !== 'draft') await indexRows(db, ownerId, rows);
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

function flattenRows(rows: SyncRow[], sharedValues: Record<string, string>) {
  return rows.map((row) => Object.assign({}, row.content, row, sharedValues));
}

function selectIds(rows: SyncRow[]): SQL {
  return selectValues(rows.map((row) => row.id));
}
