import { setAccessToken } from '@/api/client';
import { createId } from '@/db/ids';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import { recordings } from '@/db/schema/recordings';
import type { Services } from '@/services/types';

import { deleteAccountDatabase, openAccountDatabase } from './accountDatabase';
import { deleteAccountFiles } from './accountFiles';
import { IS_APP_LOCK_ENABLED } from './preferences';
import { type Account, type Credentials, useSession } from './sessionStore';

const CREDENTIALS_KEY = 'credentials';
const DEVICE_ID: LocalSetting<string | null> = { key: 'deviceId', defaultValue: null };

/** Resumes the stored session, if there is one. Needs no network. */
export async function restoreSession(services: Services): Promise<void> {
  const json = await services.secureStorage.getItem(CREDENTIALS_KEY);
  if (json === null) return setAccount(null);

  const credentials: Credentials = JSON.parse(json);
  const database = await openAccountDatabase(services, credentials.accountId);
  const deviceId = await readSetting(database.db, DEVICE_ID);
  if (deviceId !== null) {
    const isLocked = await readSetting(database.db, IS_APP_LOCK_ENABLED);
    return setAccount({ ...credentials, database, deviceId }, { isLocked });
  }

  // The iOS keychain outlives an uninstall, so these credentials are from an earlier installation.
  await database.close();
  await services.secureStorage.deleteItem(CREDENTIALS_KEY);
  setAccount(null);
}

/** Another account's database, with any unsynced rows, stays on the phone until it signs in again. */
export async function startSession(services: Services, credentials: Credentials): Promise<void> {
  const previous = useSession.getState().account;
  const isSameAccount = previous?.accountId === credentials.accountId;
  const database = isSameAccount
    ? previous.database
    : await openAccountDatabase(services, credentials.accountId);

  const deviceId = (await readSetting(database.db, DEVICE_ID)) ?? createId();
  await writeSetting(database.db, DEVICE_ID, deviceId);
  await services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  setAccount({ ...credentials, database, deviceId });
  if (!isSameAccount) await previous?.database.close();
}

/** Signs out and removes everything that account stored on this phone. Repeating it does nothing. */
export async function eraseSession(services: Services, account: Account): Promise<void> {
  const { accountId, database } = account;
  if (useSession.getState().account?.accountId !== accountId) return;
  setAccount(null);

  // A step that fails must not keep the database or the token on the phone.
  await Promise.allSettled([
    services.notifications.cancelAll(),
    deleteUnsavedTakes(services, account),
    deleteAccountFiles(services, accountId),
  ]);
  try {
    await database.close();
    await deleteAccountDatabase(services, accountId);
  } finally {
    // Last, so that an app terminated midway never looks signed out while it still holds data.
    await services.secureStorage.deleteItem(CREDENTIALS_KEY);
  }
}

export function expireSession(): void {
  useSession.setState({ isExpired: true });
}

async function deleteUnsavedTakes({ recorder }: Services, { database }: Account): Promise<void> {
  for (const { takeName } of await database.db.select().from(recordings)) {
    await recorder.deleteTake(takeName);
  }
}

function setAccount(account: Account | null, { isLocked = false } = {}): void {
  setAccessToken(account?.token);
  useSession.setState({ account, isExpired: false, isLocked });
}
