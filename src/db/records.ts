import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import type { TableName } from '@/api/generated/types.gen';

import { selectValues } from './bulk';
import { extractContent, toSyncRow, writeRows } from './rows';
import { tombstones } from './schema/tombstones';
import type { Store } from './store';
import { type RecordContent, type StoredRecord, SYNCED_TABLES, type SyncFields } from './tables';

type RecordVersion = Pick<SyncFields, 'id' | 'authorId' | 'createdAt' | 'versions'>;

export async function getRecord<Table extends TableName>(
  { db, ownerId }: Store,
  tableName: Table,
  id: string,
): Promise<StoredRecord<Table> | null> {
  const table = SYNCED_TABLES[tableName as TableName];
  const [record] = await db
    .select()
    .from(table)
    .where(and(eq(table.ownerId, ownerId), eq(table.id, id)));
  return (record as StoredRecord<Table> | undefined) ?? null;
}

/** Writes a new local version of a record. A content of null deletes it. */
export async function saveRecord<Table extends TableName>(
  store: Store,
  tableName: Table,
  id: string,
  content: RecordContent<Table> | null,
  syncState: 'local' | 'draft' = 'local',
): Promise<void> {
  await saveRecords(store, tableName, [{ id, content }], syncState);
}

/** Writes a new local version of each record, with a constant number of statements. */
export async function saveRecords<Table extends TableName>(
  store: Store,
  tableName: Table,
  records: { id: string; content: RecordContent<Table> | null }[],
  syncState: 'local' | 'draft' = 'local',
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const previousVersions = await listVersions(store, tableName, ids);
  const previousById = new Map(previousVersions.map((version) => [version.id, version]));
  const rows = records.map(({ id, content }) =>
    toSyncRow(tableName, buildNextVersion(store, id, previousById.get(id)), content),
  );
  await writeRows(store.db, store.ownerId, rows, syncState);
}

/** Changes some fields of an existing record. A draft stays a draft. */
export async function updateRecord<Table extends TableName>(
  store: Store,
  tableName: Table,
  id: string,
  changes: Partial<RecordContent<Table>>,
): Promise<void> {
  const record = await getRecord(store, tableName, id);
  if (!record) throw new Error(`Record not found: table=${tableName}, id=${id}`);
  const content = { ...extractContent<Table>(record), ...changes };
  await saveRecord(store, tableName, id, content, record.syncState === 'draft' ? 'draft' : 'local');
}

export async function deleteRecord(store: Store, tableName: TableName, id: string): Promise<void> {
  await saveRecord(store, tableName, id, null);
}

export async function deleteRecords(
  store: Store,
  tableName: TableName,
  records: { id: string }[],
): Promise<void> {
  const deletions = records.map(({ id }) => ({ id, content: null }));
  await saveRecords(store, tableName, deletions);
}

function buildNextVersion(store: Store, id: string, previous: RecordVersion | undefined) {
  // Later than every version that this one includes, even if the phone's clock is behind.
  const previousTimes = Object.values(previous?.versions ?? {});
  const updatedAt = Math.max(Date.now(), ...previousTimes.map((time) => time + 1));
  return {
    id,
    authorId: previous?.authorId ?? store.accountId,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deviceId: store.deviceId,
    versions: { ...previous?.versions, [store.deviceId]: updatedAt },
  };
}

/** Lists the current version of each of ids, whether its record is live or deleted. */
function listVersions(
  { db, ownerId }: Store,
  tableName: TableName,
  ids: string[],
): Promise<RecordVersion[]> {
  const selectFrom = (
    table: (typeof SYNCED_TABLES)[TableName] | typeof tombstones,
    condition?: SQL,
  ) => {
    const { id, authorId, createdAt, versions } = table;
    return db
      .select({ id, authorId, createdAt, versions })
      .from(table)
      .where(and(eq(table.ownerId, ownerId), inArray(id, selectValues(ids)), condition));
  };
  return unionAll(
    selectFrom(SYNCED_TABLES[tableName]),
    selectFrom(tombstones, eq(tombstones.tableName, tableName)),
  );
}
