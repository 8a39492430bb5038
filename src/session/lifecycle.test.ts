import { createId } from '@/db/ids';
import { readSetting, writeSetting } from '@/db/localSettings';
import { recordings } from '@/db/schema/recordings';
import { createTestServices, type TestServices } from '@test/services';

import { eraseSession, restoreSession, startSession } from './lifecycle';
import { useSession } from './sessionStore';

const MARKER = { key: 'marker', defaultValue: false };
const credentials = { accountId: createId(), email: 'sam@example.com', token: 'token' };
const otherCredentials = { ...credentials, accountId: createId() };
let services: TestServices;

const getAccount = () => useSession.getState().account;
const readMarker = () => readSetting(getAccount()!.database.db, MARKER);

beforeEach(async () => {
  useSession.setState({ account: null });
  services = createTestServices();
  await startSession(services, credentials);
  await writeSetting(getAccount()!.database.db, MARKER, true);
});

it('resumes the session and its data after a restart', async () => {
  useSession.setState({ account: null });

  await restoreSession(services);

  expect(await readMarker()).toBe(true);
});

it('gives another account an empty database', async () => {
  await startSession(services, otherCredentials);

  expect(await readMarker()).toBe(false);
});

it('keeps the first account’s data while another account is signed in', async () => {
  await startSession(services, otherCredentials);

  await startSession(services, credentials);

  expect(await readMarker()).toBe(true);
});

it('requires sign-in when the keychain outlives the database', async () => {
  services.databaseFiles.files.clear();

  await restoreSession(services);

  expect(getAccount()).toBeNull();
});

it('requires sign-in when the database key is absent', async () => {
  await services.secureStorage.deleteItem(`database.${credentials.accountId}`);

  await restoreSession(services);

  expect(getAccount()).toBeNull();
});

it('keeps the database key when reading it fails', async () => {
  const { getItem } = services.secureStorage;
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockImplementationOnce(getItem)
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(restoreSession(services)).rejects.toThrow('Keychain is locked');

  await restoreSession(services);

  expect(await readMarker()).toBe(true);
});

it('deletes the database file when the session is erased', async () => {
  await eraseSession(services, getAccount()!);

  expect(services.databaseFiles.files.size).toBe(0);
});

it('deletes the account’s files when the session is erased', async () => {
  await services.fileStorage.writeFile(`${credentials.accountId}/letter.pdf`, Uint8Array.of(1));

  await eraseSession(services, getAccount()!);

  expect(services.fileStorage.files.size).toBe(0);
});

it('deletes an unsaved recording when the session is erased', async () => {
  const { name: takeName } = await services.recorder.startTake(600, () => {});
  await getAccount()!.database.db.insert(recordings).values({
    takeName,
    ownerId: credentials.accountId,
    parentType: 'appointment',
    parentId: createId(),
    title: 'Clinic',
    savedPartCount: 0,
    cursor: 0,
  });

  await eraseSession(services, getAccount()!);

  expect(services.recorder.takes.size).toBe(0);
});

it('cancels reminders when the session is erased', async () => {
  await eraseSession(services, getAccount()!);

  expect(services.notifications.cancelAll).toHaveBeenCalled();
});

it('deletes the database even if cancelling reminders fails', async () => {
  services.notifications.cancelAll.mockRejectedValueOnce(new Error('Native module failed'));

  await eraseSession(services, getAccount()!);

  expect(services.databaseFiles.files.size).toBe(0);
});
