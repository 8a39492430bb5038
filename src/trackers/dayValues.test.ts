import type { TrackerType } from '@/api/generated/types.gen';
import type { Store } from '@/db/store';
import { createStore } from '@test/createStore';
import { saveEntry } from '@test/trackers';

import { listDayValues } from './dayValues';

const TRACKER_ID = 'tracker';
let store: Store;

beforeEach(async () => {
  store = await createStore();
});

function saveValue(localTime: string, value: number) {
  return saveEntry(store, TRACKER_ID, { recordedAt: new Date(localTime).getTime(), value });
}

function listValues(type: TrackerType, startDate: string, endDate = startDate) {
  return listDayValues(store, { id: TRACKER_ID, type }, { startDate, endDate });
}

it.each([
  ['scale', [2, 5], 3.5],
  ['number', [37, 38], 37.5],
  ['count', [2, 5], 7],
  ['boolean', [1, 0], 1],
] as const)('combines the %s values %j into %d', async (type, values, expected) => {
  for (const value of values) await saveValue('2027-01-05T10:00', value);

  expect(await listValues(type, '2027-01-05')).toMatchObject([{ value: expected }]);
});

it('returns each choice of a day', async () => {
  const recordedAt = new Date('2027-01-05T10:00').getTime();
  for (const choice of ['Good', 'Poor', 'Poor']) {
    await saveEntry(store, TRACKER_ID, { recordedAt, value: null, choice });
  }

  expect(await listValues('choice', '2027-01-05')).toMatchObject([
    { choice: 'Good' },
    { choice: 'Poor' },
  ]);
});

it('omits an unlogged day but keeps a logged 0', async () => {
  await saveValue('2027-01-05T10:00', 0);
  await saveValue('2027-01-07T10:00', 4);

  expect(await listValues('count', '2027-01-05', '2027-01-07')).toMatchObject([
    { dayIndex: 0, value: 0 },
    { dayIndex: 2, value: 4 },
  ]);
});

it.each([
  ['2027-03-28', '2027-03-29'],
  ['2027-10-31', '2027-11-01'],
])('splits days at local midnight after the clocks change on %s', async (date, nextDate) => {
  await saveValue(`${date}T23:59`, 1);
  await saveValue(`${nextDate}T00:00`, 2);

  expect(await listValues('count', date, nextDate)).toMatchObject([{ value: 1 }, { value: 2 }]);
});

it('covers both ends of a 19-year range', async () => {
  await saveValue('2008-01-01T00:00', 1);
  await saveValue('2026-12-31T23:59', 2);

  expect(await listValues('count', '2008-01-01', '2026-12-31')).toHaveLength(2);
});

it('ignores the entries of another patient', async () => {
  await saveValue('2027-01-05T10:00', 1);
  store = { ...store, ownerId: 'other' };

  expect(await listValues('count', '2027-01-05')).toEqual([]);
});
