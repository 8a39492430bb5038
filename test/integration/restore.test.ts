import { execFileSync } from 'node:child_process';

import { createId } from '@/db/ids';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/db/records';
import { buildTreatment } from '@test/factories/diary';

import { type ServerProcess, spawnServer } from './serverProcess';
import { authenticateClient, generateEmail, SimulatedDevice } from './SimulatedDevice';

const email = generateEmail();
const lostEmail = generateEmail();
const ids = { edited: createId(), deleted: createId(), created: createId() };
// A restore ends every session, so these tests do not use the shared server.
let server: ServerProcess;
let phone: SimulatedDevice;
let newPhone: SimulatedDevice;
let signedOutTablet: SimulatedDevice;
/** Its account is created after the backup. */
let lostAccountPhone: SimulatedDevice;

/** Follows "Backup and restore" in docs/deployment.md. */
function restoreBackup(backup: Buffer) {
  execFileSync('pg_restore', ['--clean', '--dbname', server.databaseUrl], { input: backup });
  // The command needs the settings that the dev entry point gave the server.
  const script = [
    'import subprocess',
    'from dev.environment import apply_defaults',
    `apply_defaults(${new URL(server.apiUrl).port}, "restore")`,
    'subprocess.run(["linnet", "finish-restore"], check=True)',
  ];
  execFileSync('poetry', ['run', 'python', '-c', script.join('\n')], { cwd: 'server' });
}

beforeAll(async () => {
  server = await spawnServer('restore', 4);
  phone = await SimulatedDevice.signIn(email, server.apiUrl);
  signedOutTablet = await SimulatedDevice.signIn(email, server.apiUrl);
  await saveRecord(phone.store, 'treatments', ids.edited, buildTreatment());
  await saveRecord(phone.store, 'treatments', ids.deleted, buildTreatment());
  await phone.runSync();
  const backup = execFileSync('pg_dump', ['--format', 'custom', server.databaseUrl], {
    maxBuffer: Infinity,
  });

  await updateRecord(phone.store, 'treatments', ids.edited, { title: 'Edited' });
  await deleteRecord(phone.store, 'treatments', ids.deleted);
  await saveRecord(phone.store, 'treatments', ids.created, buildTreatment({ title: 'Created' }));
  await phone.runSync();
  lostAccountPhone = await SimulatedDevice.signIn(lostEmail, server.apiUrl);
  const { store } = lostAccountPhone;
  await lostAccountPhone.runSync();
  await updateRecord(store, 'profiles', store.accountId, { displayName: 'Noor' });
  await saveRecord(store, 'treatments', createId(), buildTreatment({ title: 'Biopsy' }));
  await lostAccountPhone.runSync();

  restoreBackup(backup);

  await authenticateClient(phone.client, email);
  await phone.runSync();
  newPhone = await SimulatedDevice.signIn(email, server.apiUrl);
  await newPhone.runSync();
}, 300_000);

afterAll(() => server.stop());

it('recovers a record that was created after the backup', async () => {
  expect(await getRecord(newPhone.store, 'treatments', ids.created)).toMatchObject({
    title: 'Created',
  });
});

it('recovers an edit that was made after the backup', async () => {
  expect(await getRecord(newPhone.store, 'treatments', ids.edited)).toMatchObject({
    title: 'Edited',
  });
});

it('does not bring back a record that was deleted after the backup', async () => {
  expect(await getRecord(newPhone.store, 'treatments', ids.deleted)).toBeNull();
});

it('creates no conflict copies', async () => {
  expect(await newPhone.listRecords('conflictCopies')).toEqual([]);
});

it('ends the sessions that the backup holds', async () => {
  await expect(signedOutTablet.runSync()).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('asks the phone of a lost account to sign in, and not to erase its data', async () => {
  await expect(lostAccountPhone.runSync()).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe('once the phone of a lost account has signed in again', () => {
  let secondPhone: SimulatedDevice;

  beforeAll(async () => {
    await authenticateClient(lostAccountPhone.client, lostEmail);
    await lostAccountPhone.runSync();
    secondPhone = await SimulatedDevice.signIn(lostEmail, server.apiUrl);
    await secondPhone.runSync();
  });

  it('keeps the account id', () => {
    expect(secondPhone.store.accountId).toBe(lostAccountPhone.store.accountId);
  });

  it('recovers the records', async () => {
    expect(await secondPhone.listRecords('treatments')).toMatchObject([{ title: 'Biopsy' }]);
  });

  it('replaces the blank profile with the phone’s', async () => {
    expect(await secondPhone.listRecords('profiles')).toMatchObject([{ displayName: 'Noor' }]);
  });

  it('keeps no conflict copy of the blank profile', async () => {
    expect(await secondPhone.listRecords('conflictCopies')).toEqual([]);
  });
});
