import type { UseQueryResult } from '@tanstack/react-query';

import type { StoredRecord } from '@/db/tables';
import { useLocalQuery } from '@/session/localData';

import { listOrphanedAttachments } from './orphanedAttachments';
import { listConflictCopies, listUnsyncedRows, type UnsyncedRow } from './repository';

export function useUnsyncedRows(): UseQueryResult<UnsyncedRow[]> {
  return useLocalQuery(['unsyncedRows'], ({ db }) => listUnsyncedRows(db));
}

export function useConflictCopies(): UseQueryResult<StoredRecord<'conflictCopies'>[]> {
  return useLocalQuery(['conflictCopies'], listConflictCopies);
}

export function useOrphanedAttachments(): UseQueryResult<StoredRecord<'attachments'>[]> {
  return useLocalQuery(['orphanedAttachments'], listOrphanedAttachments);
}
