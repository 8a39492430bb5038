import { revokeSession } from '@/api/generated/sdk.gen';
import { createId } from '@/db/ids';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/db/records';
import { discardRejectedRow, listUnsyncedRows } from '@/sync/repository';
import { buildTreatment } from '@test/factories/diary';
import { buildMedication } from '@test/factories/medications';
import { buildEntry, buildTracker } from '@test/factories/trackers';

import { authenticateClient, generateEmail, SimulatedDevice } from './SimulatedDevice';

const id = createId();
let email: string;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

beforeEach(async () => {
  email = generateEmail();
  phone = await SimulatedDevice.signIn(email);
  tablet = await SimulatedDevice.signIn(email);
});

async function syncDevices(...devices: SimulatedDevice[]) {
  for (const device of devices) await device.runSync();
}

it('delivers a record to a second device unchanged', async () => {
  await saveRecord(
    phone.store,
    'medications',
    id,
    buildMedication({ name: 'Lévétiracétam "頭" 🙂' }),
  );

  await syncDevices(phone, tablet);

  const expected = { ...buildMedication({ name: 'Lévétiracétam "頭" 🙂' }), syncState: 'synced' };
  expect(await tablet.listRecords('medications')).toMatchObject([expected]);
});

it('keeps a deleted record absent on a new installation and on a stale device', async () => {
  await saveRecord(phone.store, 'treatments', id, buildTreatment());
  await syncDevices(phone, tablet);
  await deleteRecord(phone.store, 'treatments', id);
  const newInstallation = await SimulatedDevice.signIn(email);

  await syncDevices(phone, newInstallation, tablet, phone);

  for (const device of [phone, newInstallation, tablet]) {
    expect(await device.listRecords('treatments')).toEqual([]);
  }
});

it('uploads entries that were unsynced at a 401 once the account signs in again', async () => {
  await saveRecord(phone.store, 'trackers', id, buildTracker());
  for (const value of [1, 2, 3]) {
    await saveRecord(phone.store, 'entries', createId(), buildEntry(id, { value }));
  }
  await revokeSession({ client: phone.client });
  await expect(phone.runSync()).rejects.toMatchObject({ code: 'unauthenticated' });

  await authenticateClient(phone.client, email);
  await syncDevices(phone, tablet);

  expect(await tablet.listRecords('entries')).toHaveLength(3);
});

it('keeps a rejected row local with its reason and syncs the rest', async () => {
  await saveRecord(phone.store, 'treatments', id, buildTreatment({ title: '' }));
  await saveRecord(phone.store, 'treatments', createId(), buildTreatment());

  await phone.runSync();

  expect(await listUnsyncedRows(phone.store.db)).toMatchObject([
    { id, rejectionCode: 'invalid_row' },
  ]);
});

it('restores the server version after a rejected edit is discarded', async () => {
  await saveRecord(phone.store, 'treatments', id, buildTreatment({ title: 'Valid' }));
  await phone.runSync();
  await updateRecord(phone.store, 'treatments', id, { title: '' });
  await phone.runSync();
  const [rejectedRow] = await listUnsyncedRows(phone.store.db);

  await discardRejectedRow(phone.store, rejectedRow!);
  await phone.runSync();

  expect(await getRecord(phone.store, 'treatments', id)).toMatchObject({ title: 'Valid' });
});

it('syncs more rows than fit in one batch or one page', async () => {
  await saveRecord(phone.store, 'trackers', id, buildTracker());
  for (let index = 0; index < 2_100; index++) {
    await saveRecord(phone.store, 'entries', createId(), buildEntry(id));
  }

  await syncDevices(phone, tablet);

  expect(await tablet.listRecords('entries')).toHaveLength(2_100);
});

it('syncs more text than fits in one request body', async () => {
  const treatment = buildTreatment({ notes: '頭'.repeat(20_000) });
  for (let index = 0; index < 100; index++) {
    await saveRecord(phone.store, 'treatments', createId(), treatment);
  }

  await phone.runSync();

  expect(await listUnsyncedRows(phone.store.db)).toEqual([]);
});

it('announces a push to another device over the WebSocket', async () => {
  const { token } = await authenticateClient(tablet.client, email);
  const onChange = jest.fn();
  const waitForMessage = () => new Promise((resolve) => onChange.mockImplementationOnce(resolve));
  const unsubscribe = tablet.api.subscribeToChanges(token, onChange);
  await waitForMessage();
  await saveRecord(phone.store, 'treatments', id, buildTreatment());

  await Promise.all([waitForMessage(), phone.runSync()]);

  unsubscribe();
  expect(onChange).toHaveBeenCalledTimes(2);
});
