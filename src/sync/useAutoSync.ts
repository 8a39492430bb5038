import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import { useServices } from '@/services/ServicesContext';
import { useAccount } from '@/session/AccountContext';
import { expireSession } from '@/session/lifecycle';
import { invalidateLocalQueries, LOCAL_KEY } from '@/session/localData';
import { useSession } from '@/session/sessionStore';

import { syncAccount } from './engine/syncAccount';
import { SyncScheduler } from './engine/SyncScheduler';
import { eraseDeletedAccount } from './eraseDeletedAccount';
import { useSyncStatus } from './syncStatus';

/** Syncs on mount, after each local write and remote change, and on reconnecting or foregrounding. */
export function useAutoSync(): void {
  const services = useServices();
  const account = useAccount();
  const queryClient = useQueryClient();
  const isExpired = useSession((session) => session.isExpired);

  useEffect(() => {
    if (isExpired) return;

    async function runSync(): Promise<void> {
      try {
        await syncAccount({
          api: services.syncApi,
          database: account.database,
          accountId: account.accountId,
          onChange: () => void invalidateLocalQueries(queryClient),
          onProgress: (pullProgress) => useSyncStatus.setState({ pullProgress }),
        });
        useSyncStatus.setState({ error: null, pullProgress: null });
      } catch (error) {
        // A request that outlives its session must not affect the next one.
        if (useSession.getState().account !== account) return;
        useSyncStatus.setState({ error, pullProgress: null });
        if (hasErrorCode(error, 'unauthenticated')) expireSession();
        if (hasErrorCode(error, 'account_deleted')) await eraseDeletedAccount(services, account);
        throw error;
      }
    }

    const scheduler = new SyncScheduler(runSync);
    const unsubscribeFunctions = [
      services.syncApi.subscribeToChanges(account.token, scheduler.requestSync),
      onlineManager.subscribe((isOnline) => isOnline && scheduler.requestSync()),
      focusManager.subscribe((isFocused) => isFocused && scheduler.requestSync()),
      queryClient.getMutationCache().subscribe((event) => {
        const isSuccess = event.type === 'updated' && event.action.type === 'success';
        const isLocal = event.mutation?.options.mutationKey?.[0] === LOCAL_KEY;
        if (isSuccess && isLocal) void scheduler.requestSync();
      }),
    ];
    useSyncStatus.setState({ scheduler, error: null, pullProgress: null });
    void scheduler.requestSync();

    return () => {
      scheduler.stop();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [services, account, queryClient, isExpired]);
}
