import type { WearableSource } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { createStore } from '@test/createStore';
import { buildTreatment } from '@test/factories/diary';

import { getHistory, listWearableValues } from './repository';

const RANGE = { startDate: '2027-02-01', endDate: '2027-02-28' };
let store: Store;

beforeEach(async () => {
  store = await createStore();
});

function saveSteps(source: WearableSource, date: string, value: number) {
  return saveRecord(store, 'wearableSamples', `${source}/${date}`, {
    source,
    metric: 'steps',
    date,
    value,
  });
}

it('returns the health store’s steps, never the sum of both sources', async () => {
  await saveSteps('healthstore', '2027-02-03', 4000);
  await saveSteps('healthstore', '2027-02-03', 4200);
  await saveSteps('fitbit', '2027-02-03', 4100);

  expect(await listWearableValues(store, 'steps', RANGE)).toEqual([
    { date: '2027-02-03', value: 4200 },
  ]);
});

it('uses Fitbit only on days that the health store lacks', async () => {
  await saveSteps('healthstore', '2027-02-03', 1000);
  await saveSteps('fitbit', '2027-02-03', 2000);
  await saveSteps('fitbit', '2027-02-04', 3000);

  expect(await listWearableValues(store, 'steps', RANGE)).toMatchObject([
    { value: 1000 },
    { value: 3000 },
  ]);
});

it.each([
  ['chemotherapy', '2027-01-01', null, 1],
  ['radiotherapy', '2027-01-01', '2027-02-01', 1],
  ['radiotherapy', '2027-01-01', '2027-01-31', 0],
  ['radiotherapy', '2027-03-01', null, 0],
  ['surgery', '2027-01-01', null, 0],
  ['surgery', '2027-02-28', null, 1],
] as const)(
  'finds %s from %s to %s in February %d times',
  async (kind, startDate, endDate, count) => {
    await saveRecord(store, 'treatments', createId(), buildTreatment({ kind, startDate, endDate }));

    const { treatments } = await getHistory(store, { id: 'tracker', type: 'scale' }, RANGE);

    expect(treatments).toHaveLength(count);
  },
);
