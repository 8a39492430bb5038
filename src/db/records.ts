import { and, eq, inArray } from 'drizzle-orm';

import type { TableName } from '@/api/generated/types.gen';

import { selectValues } from './bulk';
import { extractContent, toSyncRow, writeRows } from './rows';
import { tombstones } from './schema/tombstones';
import type { Store } from './store';
import { type RecordContent, type StoredRecord, SYNCED_TABLES, type SyncFields } from './tables';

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
  const previous =
    (await getRecord(store, tableName, id)) ?? (await getTombstone(store, tableName, id));
  const fields = buildNextVersion(store, id, previous);
  await writeRows(store.db, store.ownerId, [toSyncRow(tableName, fields, content)], syncState);
}

/** Writes a new local version of each record, with a constant number of statements. */
export async function saveRecords<Table extends TableName>(
  store: Store,
  tableName: Table,
  records: { id: string; content: RecordContent<Table> }[],
): Promise<void> {
  const { db, ownerId } = store;
  const table = SYNCED_TABLES[tableName as TableName];
  const ids = selectValues(records.map(({ id }) => id));
  const liveVersions = await db
    .select()
    .from(table)
    .where(and(eq(table.ownerId, ownerId), inArray(table.id, ids)));
  const deletedVersions = await db
    .select()
    .from(tombstones)
    .where(
      and(
        eq(tombstones.ownerId, ownerId),
        eq(tombstones.tableName, tableName),
        inArray(tombstones.id, ids),
      ),
    );
  const previousById = new Map([...liveVersions, ...deletedVersions].map((row) => [row.id, row]));
  const rows = records.map(({ id, content }) =>
    toSyncRow(tableName, buildNextVersion(store, id, previousById.get(id)), content),
  );
  await writeRows(db, ownerId, rows, 'local');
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

/** Deletes records that the caller has just read, with a constant number of statements. */
export async function deleteRecords(
  store: Store,
  tableName: TableName,
  records: SyncFields[],
): Promise<void> {
  const rows = records.map((record) =>
    toSyncRow(tableName, buildNextVersion(store, record.id, record), null),
  );
  await writeRows(store.db, store.ownerId, rows, 'local');
}

function buildNextVersion(store: Store, id: string, previous: SyncFields | undefined) {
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

async function getTombstone(
  { db, ownerId }: Store,
  tableName: TableName,
  id: string,
): Promise<SyncFields | undefined> {
  return db
    .select()
    .from(tombstones)
    .where(
      and(
        eq(tombstones.ownerId, ownerId),
        eq(tombstones.tableName, tableName),
        eq(tombstones.id, id),
      ),
    )
    .get();
}
