import { openDatabase } from '@/db/database';
import { createId } from '@/db/ids';
import type { Store } from '@/db/store';

import { openMemoryConnection } from './services/databaseFiles';

/** An empty, migrated database, for testing repositories. */
export async function createStore(): Promise<Store> {
  const { db } = await openDatabase(await openMemoryConnection());
  const accountId = createId();
  return { db, ownerId: accountId, accountId, deviceId: createId() };
}
