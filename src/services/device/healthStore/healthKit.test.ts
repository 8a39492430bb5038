import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { toLocalDateTime } from '@/dates/calendar';

import { healthKit } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

// In summer time, so that local midnight falls on the previous UTC date.
const START_DATE = '2027-06-10';

function mockStatistics(date: string, statistics: object) {
  jest
    .mocked(queryStatisticsCollectionForQuantity)
    .mockResolvedValue([{ startDate: toLocalDateTime(date), sources: [], ...statistics }]);
}

it('is unsupported on a device without health data', async () => {
  jest.mocked(isHealthDataAvailableAsync).mockResolvedValue(false);

  expect(await healthKit.getAvailability()).toBe('unsupported');
});

it('requests read access only', async () => {
  await healthKit.requestAccess();

  expect(requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierStepCount',
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKQuantityTypeIdentifierRestingHeartRate',
    ],
  });
});

it('reads steps as daily sums anchored at local midnight', async () => {
  mockStatistics(START_DATE, { sumQuantity: { quantity: 4200, unit: 'count' } });

  const values = await healthKit.readDailyValues('steps', START_DATE);

  expect(values).toEqual([{ date: START_DATE, value: 4200 }]);
  expect(queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    new Date('2027-06-09T23:00Z'),
    { day: 1 },
    expect.objectContaining({ unit: 'count' }),
  );
});

it('reads resting heart rate as daily averages', async () => {
  mockStatistics(START_DATE, { averageQuantity: { quantity: 62, unit: 'count/min' } });

  const values = await healthKit.readDailyValues('restingHr', START_DATE);

  expect(values).toEqual([{ date: START_DATE, value: 62 }]);
});

it('omits a day without a quantity', async () => {
  mockStatistics(START_DATE, {});

  expect(await healthKit.readDailyValues('steps', START_DATE)).toEqual([]);
});

it('omits the incomplete day before startDate', async () => {
  mockStatistics('2027-06-09', { sumQuantity: { quantity: 12, unit: 'count' } });

  expect(await healthKit.readDailyValues('steps', START_DATE)).toEqual([]);
});

it.each([
  ['inBed', []],
  ['awake', []],
  ['asleepUnspecified', [60]],
  ['asleepCore', [60]],
  ['asleepDeep', [60]],
  ['asleepREM', [60]],
] as const)('reads an hour of %s as %j minutes of sleep', async (category, expected) => {
  const sample = {
    value: CategoryValueSleepAnalysis[category],
    startDate: toLocalDateTime(START_DATE, '01:00'),
    endDate: toLocalDateTime(START_DATE, '02:00'),
  };
  (queryCategorySamples as jest.Mock).mockResolvedValue([sample]);

  const values = await healthKit.readDailyValues('sleepMinutes', START_DATE);

  expect(values.map(({ value }) => value)).toEqual(expected);
});

it('reads all sleep samples from the day before startDate', async () => {
  jest.mocked(queryCategorySamples).mockResolvedValue([]);

  await healthKit.readDailyValues('sleepMinutes', START_DATE);

  expect(jest.mocked(queryCategorySamples).mock.lastCall?.[1]).toMatchObject({
    limit: 0,
    filter: { date: { startDate: toLocalDateTime('2027-06-09') } },
  });
});
