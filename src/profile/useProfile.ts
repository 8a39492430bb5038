import type { UseQueryResult } from '@tanstack/react-query';

import { getRecord, updateRecord } from '@/db/records';
import type { Store } from '@/db/store';
import type { RecordContent, StoredRecord } from '@/db/tables';
import { useLocalQuery } from '@/session/localData';

export type Profile = StoredRecord<'profiles'>;

/** The signed-in account's own profile. It is null only until the first pull delivers it. */
export function useProfile(): UseQueryResult<Profile | null> {
  return useLocalQuery(['profile'], getProfile);
}

export function getProfile(store: Store): Promise<Profile | null> {
  return getRecord({ ...store, ownerId: store.accountId }, 'profiles', store.accountId);
}

export function updateProfile(
  store: Store,
  changes: Partial<RecordContent<'profiles'>>,
): Promise<void> {
  return updateRecord({ ...store, ownerId: store.accountId }, 'profiles', store.accountId, changes);
}
