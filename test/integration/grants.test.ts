import { createGrant, leavePatient, revokeGrant, updateGrant } from '@/api/generated/sdk.gen';
import type { Area, Permission } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildTreatment } from '@test/factories/diary';
import { buildMedication } from '@test/factories/medications';
import { buildEntry, buildTracker } from '@test/factories/trackers';

import { generateEmail, SimulatedDevice } from './SimulatedDevice';

const trackerId = createId();
let patient: SimulatedDevice;
let carer: SimulatedDevice;
let grantId: string;

beforeEach(async () => {
  patient = await SimulatedDevice.signIn(generateEmail());
  await saveRecord(patient.store, 'treatments', createId(), buildTreatment());
  await saveRecord(patient.store, 'medications', createId(), buildMedication());
  await saveRecord(patient.store, 'trackers', trackerId, buildTracker({ builtIn: 'mood' }));
  await patient.runSync();

  const carerEmail = generateEmail();
  const response = await createGrant({
    client: patient.client,
    body: { carerEmail, areas: ['mood', 'medications'], permission: 'add' },
  });
  grantId = response.data.id;
  carer = await SimulatedDevice.signIn(carerEmail);
  await carer.runSync();
});

function changeGrant(areas: Area[], permission: Permission = 'add') {
  return updateGrant({ client: patient.client, path: { grantId }, body: { areas, permission } });
}

function addCarerEntry() {
  const store = { ...carer.store, ownerId: patient.store.ownerId };
  return saveRecord(store, 'entries', createId(), buildEntry(trackerId));
}

async function countCarerRows() {
  return {
    treatments: (await carer.listRecords('treatments')).length,
    medications: (await carer.listRecords('medications')).length,
    trackers: (await carer.listRecords('trackers')).length,
  };
}

it('delivers only the granted areas', async () => {
  expect(await countCarerRows()).toEqual({ treatments: 0, medications: 1, trackers: 1 });
});

it('removes rows from the carer’s device when the grant narrows', async () => {
  await changeGrant(['mood']);

  await carer.runSync();

  expect(await countCarerRows()).toEqual({ treatments: 0, medications: 0, trackers: 1 });
});

it('delivers older rows when the grant widens', async () => {
  await changeGrant(['mood', 'medications', 'treatments']);

  await carer.runSync();

  expect(await countCarerRows()).toEqual({ treatments: 1, medications: 1, trackers: 1 });
});

it('removes every row when the grant is revoked', async () => {
  await revokeGrant({ client: patient.client, path: { grantId } });

  await carer.runSync();

  expect(await countCarerRows()).toEqual({ treatments: 0, medications: 0, trackers: 0 });
});

it('removes every row when the carer leaves', async () => {
  await leavePatient({ client: carer.client, path: { patientId: patient.store.ownerId } });

  await carer.runSync();

  expect(await countCarerRows()).toEqual({ treatments: 0, medications: 0, trackers: 0 });
});

it('delivers a carer’s unsent entry, with its author, across a change of areas', async () => {
  await addCarerEntry();
  await changeGrant(['mood']);

  await carer.runSync();
  await patient.runSync();

  expect(await patient.listRecords('entries')).toMatchObject([{ authorId: carer.store.accountId }]);
});

it('keeps a carer’s unsent entry as rejected when the grant becomes read-only', async () => {
  await addCarerEntry();
  await changeGrant(['mood'], 'read');

  await carer.runSync();

  expect(await carer.listRecords('entries')).toMatchObject([{ rejectionCode: 'forbidden' }]);
});
