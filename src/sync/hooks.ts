import type { UseQueryResult } from '@tanstack/react-query';

import type { StoredRecord } from '@/db/tables';
import { useLocalQuery } from '@/session/localData';

import { listOrphanedAttachments } from './orphanedAttachments';
import { getPullPosition } from './peopleRepository';
import { listConflictCopies, listUnsyncedRows, type UnsyncedRow } from './repository';

export function useUnsyncedRows(): UseQueryResult<UnsyncedRow[]> {
  return useLocalQuery(['unsyncedRows'], ({ db }) => listUnsyncedRows(db));
}

/** Whether any pull of the selected patient's rows has succeeded on this phone. */
export function useHasPulled(): UseQueryResult<boolean> {
  return useLocalQuery(['hasPulled'], async ({ db, ownerId }) =>
    Boolean(await getPullPosition(db, ownerId)),
  );
}

export function useConflictCopies(): UseQueryResult<StoredRecord<'conflictCopies'>[]> {
  return useLocalQuery(['conflictCopies'], listConflictCopies);
}

export function useOrphanedAttachments(): UseQueryResult<StoredRecord<'attachments'>[]> {
  return useLocalQuery(['orphanedAttachments'], listOrphanedAttachments);
}
