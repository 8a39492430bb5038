import type { RejectionCode, TableName } from '@/api/generated/types.gen';
import { deleteRecord, getRecord, saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import type { RecordContent, StoredRecord } from '@/db/tables';
import { deleteRecordWithAttachments } from '@/records/repository';
import { listConflictCopies, listUnsyncedRows, type UnsyncedRow } from '@/sync/repository';

import { describeContent, type FieldDescription } from './describeContent';

type ConflictCopy = StoredRecord<'conflictCopies'>;

export interface Version {
  updatedAt: number | null;
  /** Null if this version is a deletion. */
  fields: FieldDescription[] | null;
}

export interface Conflict {
  copy: ConflictCopy;
  current: Version;
  other: Version;
}

export interface RejectedChange {
  row: UnsyncedRow;
  rejectionCode: RejectionCode;
  version: Version;
}

export async function listConflicts(store: Store): Promise<Conflict[]> {
  const conflicts = [];
  for (const copy of await listConflictCopies(store)) {
    const fields = copy.recordContent && (await describeContent(store, copy.recordContent));
    conflicts.push({
      copy,
      current: await describeCurrentVersion(store, copy.recordTable, copy.recordId),
      other: { updatedAt: copy.recordUpdatedAt, fields },
    });
  }
  return conflicts;
}

/** Covers every patient on this phone, including one whose grant has ended. */
export async function listRejectedChanges(store: Store): Promise<RejectedChange[]> {
  const changes = [];
  for (const row of await listUnsyncedRows(store.db)) {
    if (!row.rejectionCode) continue;
    const version = await describeCurrentVersion(
      { ...store, ownerId: row.ownerId },
      row.table,
      row.id,
    );
    changes.push({ row, rejectionCode: row.rejectionCode, version });
  }
  return changes;
}

export async function resolveConflict(
  store: Store,
  copy: ConflictCopy,
  keptVersion: 'current' | 'other',
): Promise<void> {
  const { recordTable, recordId, recordContent } = copy;
  if (keptVersion === 'other') {
    if (recordContent === null) await deleteRecordWithAttachments(store, recordTable, recordId);
    else await saveRecord(store, recordTable, recordId, recordContent as RecordContent<TableName>);
  }
  await deleteRecord(store, 'conflictCopies', copy.id);
}

async function describeCurrentVersion(
  store: Store,
  table: TableName,
  id: string,
): Promise<Version> {
  const record = await getRecord(store, table, id);
  return {
    updatedAt: record?.updatedAt ?? null,
    fields: record && (await describeContent(store, record)),
  };
}
