import { getRandomBytesAsync } from 'expo-crypto';

import { type Database, openDatabase } from '@/db/database';
import { createId } from '@/db/ids';
import type { Services } from '@/services/types';

/**
 * Each account has its own file. Its name is stored with its key, so a missing key (a phone
 * restored from a backup) leads to a new file and never to overwriting the old one.
 */
interface DatabaseSecret {
  fileName: string;
  hexKey: string;
}

const KEY_BYTE_COUNT = 32;

export async function openAccountDatabase(
  services: Services,
  accountId: string,
): Promise<Database> {
  const secret =
    (await readSecret(services, accountId)) ?? (await createSecret(services, accountId));
  return openDatabase(await services.databaseFiles.open(secret.fileName, secret.hexKey));
}

/** The database must be closed first. */
export async function deleteAccountDatabase(services: Services, accountId: string): Promise<void> {
  const secret = await readSecret(services, accountId);
  await services.secureStorage.deleteItem(getStorageKey(accountId));
  if (secret) await services.databaseFiles.delete(secret.fileName);
}

async function readSecret(services: Services, accountId: string): Promise<DatabaseSecret | null> {
  const json = await services.secureStorage.getItem(getStorageKey(accountId));
  return json === null ? null : JSON.parse(json);
}

async function createSecret(services: Services, accountId: string): Promise<DatabaseSecret> {
  const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const secret = { fileName: `${createId()}.db`, hexKey };
  await services.secureStorage.setItem(getStorageKey(accountId), JSON.stringify(secret));
  return secret;
}

function getStorageKey(accountId: string): string {
  return `database.${accountId}`;
}
