import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { TableName } from '@/api/generated/types.gen';
import { getRecord } from '@/db/records';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

import { useAccount } from './AccountContext';
import { usePatient } from './PatientContext';

/** The first element of the key of every query and mutation on the phone's database. */
export const LOCAL_KEY = 'local';

interface LocalQueryOptions {
  enabled?: boolean;
  /** Shows the previous result while a changed key loads, as when searching or paging. */
  keepsPreviousData?: boolean;
}

export function useStore(): Store {
  const { accountId, database, deviceId } = useAccount();
  const ownerId = usePatient().id;
  return useMemo(
    () => ({ db: database.db, ownerId, accountId, deviceId }),
    [database, ownerId, accountId, deviceId],
  );
}

/** Reads the selected patient's data, and reads it again after every write or pulled page. */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (store: Store) => Promise<Data>,
  { enabled, keepsPreviousData }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const store = useStore();
  return useQuery<Data>({
    queryKey: [LOCAL_KEY, store.ownerId, ...key],
    queryFn: () => read(store),
    staleTime: Infinity,
    // Reading SQLite again is cheap, and a form must never start from an outdated cached result.
    gcTime: 0,
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function useRecord<Table extends TableName>(
  table: Table,
  id: string,
): UseQueryResult<StoredRecord<Table> | null> {
  return useLocalQuery(['record', table, id], (store) => getRecord(store, table, id));
}

/** Runs write in one transaction, then refreshes local queries and syncs. A failure is shown. */
export function useLocalMutation<Input = void, Result = void>(
  write: (store: Store, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useAccount();
  const store = useStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [LOCAL_KEY],
    mutationFn: (input) => database.runTransaction((db) => write({ ...store, db }, input)),
    onSuccess: () => invalidateLocalQueries(queryClient),
  });
}

export async function invalidateLocalQueries(queryClient: QueryClient): Promise<void> {
  // Without the cancellation, a first read that began before the write would be kept as fresh.
  await queryClient.cancelQueries({ queryKey: [LOCAL_KEY] });
  await queryClient.invalidateQueries({ queryKey: [LOCAL_KEY] });
}
