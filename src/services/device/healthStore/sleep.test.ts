import { parseISO } from 'date-fns';

import { setTimeZone } from '@test/timeZone';

import { readSleepMinutes } from './sleep';

function calculateSleep(...intervals: [start: string, end: string][]) {
  return readSleepMinutes('2027-03-02', async () =>
    intervals.map(([start, end]) => ({
      startTime: parseISO(`2027-03-${start}`).getTime(),
      endTime: parseISO(`2027-03-${end}`).getTime(),
    })),
  );
}

it('counts a night on the day that it ends', async () => {
  const values = await calculateSleep(['01T23:00', '02T07:00']);

  expect(values).toEqual([{ date: '2027-03-02', value: 480 }]);
});

it('counts overlapping and nested intervals once, in any order', async () => {
  const values = await calculateSleep(
    ['02T02:00', '02T07:00'],
    ['02T00:00', '02T01:00'],
    ['01T23:00', '02T04:00'],
  );

  expect(values).toEqual([{ date: '2027-03-02', value: 480 }]);
});

it('keeps sleep before a waking at midnight in the same night', async () => {
  const values = await calculateSleep(['01T22:00', '01T23:30'], ['02T01:00', '02T07:00']);

  expect(values).toEqual([{ date: '2027-03-02', value: 450 }]);
});

it('adds an afternoon nap to its own day, not to the next night', async () => {
  const values = await calculateSleep(
    ['02T01:00', '02T07:00'],
    ['02T14:00', '02T15:00'],
    ['02T23:00', '03T07:00'],
  );

  expect(values).toEqual([
    { date: '2027-03-02', value: 420 },
    { date: '2027-03-03', value: 480 },
  ]);
});

it('omits the incompletely read night that ends before startDate', async () => {
  expect(await calculateSleep(['01T00:00', '01T07:00'])).toEqual([]);
});

it('counts elapsed time on the night that the clocks go forward', async () => {
  const values = await calculateSleep(['27T23:00', '28T07:00']);

  expect(values).toEqual([{ date: '2027-03-28', value: 420 }]);
});

it('uses the local date, not the UTC date', async () => {
  setTimeZone('Australia/Sydney');

  const values = await calculateSleep(['04T12:00Z', '04T20:00Z']);

  expect(values).toEqual([{ date: '2027-03-05', value: 480 }]);
});
