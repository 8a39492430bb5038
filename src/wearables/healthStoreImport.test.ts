import { millisecondsInMinute } from 'date-fns/constants';

import { getToday } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { tombstones } from '@/db/schema/tombstones';
import { wearableSamples } from '@/db/schema/wearableSamples';
import type { Store } from '@/db/store';
import { createFakeHealthStore } from '@dev/fakes/healthStore';
import { createStore } from '@test/createStore';

import { isImportDue, readHealthStore, saveConnection, saveImport } from './healthStoreImport';
import { deleteSamples, saveHealthStoreValues } from './repository';

let store: Store;

beforeEach(async () => {
  store = await createStore();
  await saveConnection(store, { status: 'connected' });
});

async function importSteps(value: number) {
  const healthStore = createFakeHealthStore({ values: { steps: [{ date: getToday(), value }] } });
  await saveImport(store, await readHealthStore(healthStore));
}

function saveFitbitSteps(value: number) {
  const content = { source: 'fitbit', metric: 'steps', date: getToday(), value } as const;
  return saveRecord(store, 'wearableSamples', createId(), content);
}

function listSamples() {
  return store.db.select().from(wearableSamples).orderBy(wearableSamples.source);
}

it('imports 90 days of each metric', async () => {
  await saveImport(store, await readHealthStore(createFakeHealthStore()));

  expect(await listSamples()).toHaveLength(3 * 90);
});

it('keeps one row for each source when a day is imported again', async () => {
  await importSteps(4000);
  await saveFitbitSteps(4100);

  await importSteps(4200);

  expect(await listSamples()).toMatchObject([
    { source: 'fitbit', value: 4100 },
    { source: 'healthstore', value: 4200 },
  ]);
});

it('does not write a day whose rounded value is unchanged', async () => {
  await importSteps(4000.2);
  await store.db.update(wearableSamples).set({ syncState: 'synced' });
  const expected = await listSamples();

  await importSteps(4000.3);

  expect(await listSamples()).toEqual(expected);
});

it('keeps stored days that the health store no longer returns', async () => {
  await importSteps(4000);

  await saveImport(store, [{ metric: 'steps', values: [] }]);

  expect(await listSamples()).toHaveLength(1);
});

it('derives the id that the server derives', async () => {
  const ownerId = '11111111-1111-4111-8111-111111111111';

  await saveHealthStoreValues({ ...store, ownerId }, 'steps', [{ date: '2027-01-07', value: 1 }]);

  expect(await listSamples()).toMatchObject([{ id: '81066ba1-b9d5-5753-b22c-e0a57032fb62' }]);
});

it.each([-5, 2_000_000, NaN])(
  'skips the value %d, which the server would reject',
  async (value) => {
    await importSteps(value);

    expect(await listSamples()).toEqual([]);
  },
);

it('discards an import that ends after a revocation', async () => {
  const series = await readHealthStore(createFakeHealthStore());
  await saveConnection(store, { status: 'revoked' });

  await saveImport(store, series);

  expect(await listSamples()).toEqual([]);
});

it('deletes the samples of one source only', async () => {
  await importSteps(4000);
  await saveFitbitSteps(4100);

  await deleteSamples(store, 'fitbit');

  expect(await listSamples()).toMatchObject([{ source: 'healthstore' }]);
});

it('imports a deleted day as a version that includes the deletion', async () => {
  await importSteps(4000);
  await deleteSamples({ ...store, deviceId: 'otherPhone' }, 'healthstore');
  const [tombstone] = await store.db.select().from(tombstones);

  await importSteps(4000);

  expect(await listSamples()).toMatchObject([{ versions: { otherPhone: tombstone!.updatedAt } }]);
});

it.each([
  { ageMinutes: 14, isEmpty: false, expected: false },
  { ageMinutes: 15, isEmpty: false, expected: true },
  { ageMinutes: -60, isEmpty: false, expected: true },
  { ageMinutes: 0, isEmpty: true, expected: true },
])('decides whether an import is due: %j', ({ ageMinutes, isEmpty, expected }) => {
  const lastImport = { time: Date.now() - ageMinutes * millisecondsInMinute, metrics: [], isEmpty };

  expect(isImportDue({ status: 'connected', lastImport })).toBe(expected);
});
