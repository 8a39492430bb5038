import { useEffect } from 'react';

import { useLocalQuery } from '@/session/localData';
import { requestSync, useSyncStatus } from '@/sync/syncStatus';

import { useFileContext } from '../context';
import { countFileRows, deleteUnusedFiles } from './cleanup';

/** Deletes unused files at start-up, and whenever the number of attachments or files changes. */
export function useFileCleanup(): void {
  const context = useFileContext();
  const rowCounts = useLocalQuery(['fileRowCounts'], ({ db }) => countFileRows(db)).data;
  const hasSyncError = useSyncStatus((status) => status.error !== null);

  useEffect(() => {
    // A file that cannot be deleted is found again by the next run.
    if (rowCounts) deleteUnusedFiles(context, runSync).catch(() => {});
  }, [context, rowCounts, hasSyncError]);
}

async function runSync(): Promise<boolean> {
  await requestSync();
  return useSyncStatus.getState().error === null;
}
