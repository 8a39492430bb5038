import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Database } from '@/db/database';
import type { Store } from '@/db/store';
import { useServices } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { useAccount } from '@/session/AccountContext';
import { invalidateLocalQueries } from '@/session/localData';
import { requestSync } from '@/sync/syncStatus';

/** What work on an account's files needs. It outlives screens and the choice of patient. */
export interface FileContext {
  services: Services;
  database: Database;
  accountId: string;
  deviceId: string;
  /** Called after the database has changed. */
  onChange(): void;
}

export function useFileContext(): FileContext {
  const services = useServices();
  const { accountId, database, deviceId } = useAccount();
  const queryClient = useQueryClient();
  return useMemo(() => {
    function onChange(): void {
      void invalidateLocalQueries(queryClient);
      void requestSync();
    }
    return { services, database, accountId, deviceId, onChange };
  }, [services, database, accountId, deviceId, queryClient]);
}

export function getStore({ database, accountId, deviceId }: FileContext, ownerId: string): Store {
  return { db: database.db, ownerId, accountId, deviceId };
}
