import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLocalQuery } from '@/session/localData';
import { requestSync, useSyncStatus } from '@/sync/syncStatus';

import { useFileContext } from '../context';
import { deleteUnusedFiles, listUnusedFiles } from './cleanup';

/** Deletes unused files as they appear. One that cannot be deleted stays listed for the next run. */
export function useFileCleanup(): void {
  const context = useFileContext();
  const unusedFiles = useLocalQuery(['unusedFiles'], ({ db }) => listUnusedFiles(db)).data;
  const hasSyncError = useSyncStatus((status) => status.error !== null);
  const { mutate: runCleanup } = useMutation({
    mutationFn: () => deleteUnusedFiles(context, runSync),
  });

  useEffect(() => {
    if (unusedFiles?.length) runCleanup();
  }, [unusedFiles, hasSyncError, runCleanup]);
}

async function runSync(): Promise<boolean> {
  await requestSync();
  return useSyncStatus.getState().error === null;
}
