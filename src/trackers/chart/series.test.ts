import { buildTracker } from '@test/factories/trackers';

import { buildTrackerSeries } from './series';

it.each([
  ['scale', [3, 4], ['10', '5', '0']],
  ['count', [1], ['2', '1', '0']],
  ['count', [3, 7300], ['8,000', '4,000', '0']],
  ['number', [36.6, 37.8], ['38', '37', '36']],
  ['number', [72], ['73', '72', '71']],
  ['number', [-3, 4], ['4', '0', '-4']],
] as const)('labels the axis of the %s values %j', (type, values, labels) => {
  const days = values.map((value, dayIndex) => ({ dayIndex, value, choice: null }));

  expect(buildTrackerSeries(buildTracker({ type }), days).axis.labels).toEqual(labels);
});

it('keeps a row for a logged choice that was removed from the tracker', () => {
  const tracker = buildTracker({ type: 'choice', choices: ['Good', 'Poor'] });

  const { axis } = buildTrackerSeries(tracker, [{ dayIndex: 0, value: 1, choice: 'Fair' }]);

  expect(axis.labels).toEqual(['Good', 'Poor', 'Fair']);
});
