import type { PullResponse } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import { getRecord, saveRecord } from '@/db/records';
import { useSession } from '@/session/sessionStore';
import { buildEntry, buildTracker } from '@test/factories/trackers';
import { createCarerDevice, createPatientDevice, type TestDevice } from '@test/renderApp';

import { syncAccount } from './syncAccount';

const trackerId = createId();

function runSync({ services, store }: TestDevice) {
  const { database } = useSession.getState().account!;
  return syncAccount({
    api: services.syncApi,
    database,
    accountId: store.accountId,
    onChange() {},
    onProgress() {},
  });
}

async function syncTracker(device: TestDevice) {
  await saveRecord(device.store, 'trackers', trackerId, buildTracker());
  await runSync(device);
  return device;
}

/** Empties the server and adds overrides to each later pull. */
function resetServer({ services: { syncApi } }: TestDevice, overrides: Partial<PullResponse>) {
  const pullRows = syncApi.pullRows.bind(syncApi);
  syncApi.log.length = 0;
  syncApi.pullRows = async (patientId, since) => ({
    ...(await pullRows(patientId, since)),
    ...overrides,
  });
}

it('drops a patient’s rows when the grant ends', async () => {
  const device = await syncTracker(await createCarerDevice({ areas: ['mood'], permission: 'add' }));
  device.services.syncApi.people.patients = [];

  await runSync(device);

  expect(await getRecord(device.store, 'trackers', trackerId)).toBeNull();
});

it('keeps a carer’s unsent entry as rejected when the grant ends', async () => {
  const device = await syncTracker(await createCarerDevice({ areas: ['mood'], permission: 'add' }));
  const entryId = createId();
  await saveRecord(device.store, 'entries', entryId, buildEntry(trackerId));
  device.services.syncApi.people.patients = [];

  await runSync(device);

  expect(await getRecord(device.store, 'entries', entryId)).toMatchObject({
    rejectionCode: 'forbidden',
  });
});

it('drops rows that a changed grant no longer delivers', async () => {
  const device = await syncTracker(await createCarerDevice({ areas: ['mood'], permission: 'add' }));
  resetServer(device, { grantVersion: 2 });

  await runSync(device);

  expect(await getRecord(device.store, 'trackers', trackerId)).toBeNull();
});

it('pushes synced rows again after a server restore', async () => {
  const device = await syncTracker(await createPatientDevice());
  resetServer(device, { epoch: 'restored' });

  await runSync(device);

  expect(device.services.syncApi.log.map(({ row }) => row.id)).toContain(trackerId);
});
