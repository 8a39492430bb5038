import { WebSocket } from 'ws';

import { configureApiClient } from '@/api/client';
import { type Client, createClient } from '@/api/generated/client';
import { requestCode, verifyCode } from '@/api/generated/sdk.gen';
import type { TableName } from '@/api/generated/types.gen';
import { createHttpSyncApi } from '@/api/httpSyncApi';
import { type Database, openDatabase } from '@/db/database';
import { createId } from '@/db/ids';
import type { Store } from '@/db/store';
import { type StoredRecord, SYNCED_TABLES } from '@/db/tables';
import type { SyncApi } from '@/services/syncApi';
import { syncAccount } from '@/sync/engine/syncAccount';
import { openMemoryConnection } from '@test/services/databaseFiles';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

export function generateEmail() {
  return `${createId()}@example.com`;
}

/** The app's real database and sync engine, talking to the real server. */
export class SimulatedDevice {
  readonly api: SyncApi;

  private constructor(
    readonly client: Client,
    readonly database: Database,
    readonly store: Store,
  ) {
    this.api = createHttpSyncApi(client);
  }

  static async signIn(email: string, apiUrl = process.env.TEST_API_URL!) {
    // The server may close an idle connection while a test blocks the event loop.
    const client = createClient({ headers: { Connection: 'close' } });
    configureApiClient(apiUrl, client);
    const { accountId } = await authenticateClient(client, email);
    const database = await openDatabase(await openMemoryConnection());
    const store = { db: database.db, ownerId: accountId, accountId, deviceId: createId() };
    return new SimulatedDevice(client, database, store);
  }

  runSync(api = this.api) {
    const { database, store } = this;
    return syncAccount({
      api,
      database,
      accountId: store.accountId,
      onChange() {},
      onProgress() {},
    });
  }

  async listRecords<Table extends TableName>(tableName: Table) {
    const table = SYNCED_TABLES[tableName as TableName];
    const records: unknown[] = await this.store.db.select().from(table).orderBy(table.id);
    return records as StoredRecord<Table>[];
  }
}

export async function authenticateClient(client: Client, email: string) {
  await requestCode({ client, body: { email } });
  const previousToken = client.getConfig().auth as string | undefined;
  const { data } = await verifyCode({ client, body: { email, code: '000000', previousToken } });
  client.setConfig({ auth: data.token });
  return { accountId: data.profile.id, token: data.token };
}
