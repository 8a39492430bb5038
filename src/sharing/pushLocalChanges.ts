import { requestSync, useSyncStatus } from '@/sync/syncStatus';

/** Syncs now, and rejects with the sync's error if the server may still lack local changes. */
export async function pushLocalChanges(): Promise<void> {
  await requestSync();
  const { error } = useSyncStatus.getState();
  if (error) throw error;
}
