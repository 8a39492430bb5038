import { create } from 'zustand';

import type { SyncScheduler } from './engine/SyncScheduler';

interface SyncStatus {
  scheduler: SyncScheduler | null;
  /** Why the last sync failed, or null if it succeeded. */
  error: unknown;
  /** The completed fraction of a pull of several pages, or null if none is under way. */
  pullProgress: number | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  scheduler: null,
  error: null,
  pullProgress: null,
}));

/** Syncs now. Resolves when that sync has ended, whether or not it succeeded. */
export async function requestSync(): Promise<void> {
  await useSyncStatus.getState().scheduler?.requestSync();
}
