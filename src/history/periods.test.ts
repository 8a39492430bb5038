import type { TrackerContent } from '@/api/generated/types.gen';
import { buildTracker } from '@test/factories/trackers';
import { SEIZURE_TRACKER } from '@test/trackers';

import { findPeriods } from './periods';

/** values has one element for each day. Null is an unlogged day. */
function describePeriods(values: (number | null)[], tracker: Partial<TrackerContent> = {}) {
  const days = values.flatMap((value, dayIndex) =>
    value === null ? [] : { dayIndex, value, choice: null },
  );
  return findPeriods(buildTracker(tracker), days).map(
    ({ kind, startDayIndex, endDayIndex }) => `${kind} ${startDayIndex}-${endDayIndex}`,
  );
}

it('marks runs of 3 days above and below the mean', () => {
  expect(describePeriods([2, 2, 2, 5, 8, 8, 8])).toEqual(['harder 0-2', 'better 4-6']);
});

it('swaps the kinds if lower is better', () => {
  expect(describePeriods([2, 2, 2, 8, 8, 8], { higherIsBetter: false })).toEqual([
    'better 0-2',
    'harder 3-5',
  ]);
});

it('marks nothing if neither direction is better', () => {
  expect(describePeriods([2, 2, 2, 8, 8, 8], { higherIsBetter: null })).toEqual([]);
});

it('marks nothing with fewer than 6 logged days', () => {
  expect(describePeriods([2, 2, 2, 8, 8])).toEqual([]);
});

it('ends a run at an ordinary day', () => {
  expect(describePeriods([2, 2, 5, 2, 8, 8, 5, 8])).toEqual([]);
});

it('continues a run over one unlogged day, but not over two', () => {
  expect(describePeriods([2, null, 2, 2, 8, null, null, 8, 8])).toEqual(['harder 0-3']);
});

it.each([
  ['scale', [5, 5, 5, 6, 6, 6]],
  ['number', [70.1, 70.1, 70.1, 70.4, 70.4, 70.4]],
  ['number', [0, 0, 0, 0, 0, 0]],
] as const)('marks nothing in the steady %s series %j', (type, values) => {
  expect(describePeriods([...values], { type })).toEqual([]);
});

it('marks only the less common answer of a boolean tracker', () => {
  expect(describePeriods([1, 1, 1, 1, 0, 0, 0], { type: 'boolean' })).toEqual(['harder 4-6']);
});

it('marks 3 seizures close together, and never the days without any', () => {
  expect(describePeriods([1, null, 2, null, null, null, null, 1], SEIZURE_TRACKER)).toEqual([
    'harder 0-2',
  ]);
});
