import { createStore } from '@test/createStore';
import { buildTreatment } from '@test/factories/diary';
import { buildMedication } from '@test/factories/medications';

import { createId, deriveId } from './ids';
import { deleteRecord, getRecord, saveRecord, updateRecord } from './records';
import type { Store } from './store';

const id = createId();
let store: Store;

beforeEach(async () => {
  jest.useFakeTimers({ now: 5_000 });
  store = await createStore();
});

it('reads back JSON, boolean and null fields as saved', async () => {
  await saveRecord(store, 'medications', id, buildMedication());

  expect(await getRecord(store, 'medications', id)).toMatchObject(buildMedication());
});

it.each(['007', '{"a": 1}', 'null', `'; DROP TABLE treatments; --`, 'Ménière 頭痛 🙂'])(
  'stores %s as text',
  async (notes) => {
    await saveRecord(store, 'treatments', id, buildTreatment({ notes }));

    expect(await getRecord(store, 'treatments', id)).toMatchObject({ notes });
  },
);

it('advances updatedAt when the clock moves backwards', async () => {
  await saveRecord(store, 'treatments', id, buildTreatment());
  jest.setSystemTime(1_000);

  await updateRecord(store, 'treatments', id, { title: 'Edited' });

  expect(await getRecord(store, 'treatments', id)).toMatchObject({ updatedAt: 5_001 });
});

it('includes the deletion in the version of a recreated record', async () => {
  await deleteRecord({ ...store, deviceId: 'other' }, 'treatments', id);

  await saveRecord(store, 'treatments', id, buildTreatment());

  const record = await getRecord(store, 'treatments', id);
  expect(record?.versions).toEqual({ other: 5_000, [store.deviceId]: 5_001 });
});

it('does not return the record of another owner', async () => {
  await saveRecord({ ...store, ownerId: createId() }, 'treatments', id, buildTreatment());

  expect(await getRecord(store, 'treatments', id)).toBeNull();
});

it('derives the same id as the server', () => {
  const ownerId = '11111111-1111-4111-8111-111111111111';

  expect(deriveId(ownerId, 'tracker', 'mood')).toBe('37199403-d64d-550f-99be-e9aa039f8f51');
});
