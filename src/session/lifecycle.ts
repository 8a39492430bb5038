import { setAccessToken } from '@/api/client';
import { createId } from '@/db/ids';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import type { Services } from '@/services/types';

import { deleteAccountDatabase, openAccountDatabase } from './accountDatabase';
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
  if (deviceId !== null) return setAccount({ ...credentials, database, deviceId });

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

/** Signs out and removes everything that account stored on this phone. */
export async function eraseSession(services: Services, account: Account): Promise<void> {
  await services.secureStorage.deleteItem(CREDENTIALS_KEY);
  setAccount(null);
  await account.database.close();
  await deleteAccountDatabase(services, account.accountId);
}

export function expireSession(): void {
  useSession.setState({ isExpired: true });
}

function setAccount(account: Account | null): void {
  setAccessToken(account?.token);
  useSession.setState({ account, isExpired: false });
}
