import { openURL } from 'expo-linking';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { healthConnect } from './healthConnect';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect');
jest.useFakeTimers({ now: new Date('2027-06-30T12:00Z') });

const START_DATE = '2027-04-02';
const mockAggregate = aggregateGroupByPeriod as jest.Mock;

function buildInterval(startTime: string, endTime: string) {
  return { startTime: `2027-06-10T${startTime}:00Z`, endTime: `2027-06-10T${endTime}:00Z` };
}

it.each([
  ['SDK_AVAILABLE', 'available'],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'updateRequired'],
  ['SDK_UNAVAILABLE', 'unsupported'],
] as const)('reports %s as %s', async (status, expected) => {
  jest.mocked(getSdkStatus).mockResolvedValue(SdkAvailabilityStatus[status]);

  expect(await healthConnect.getAvailability()).toBe(expected);
});

it('opens the store page when an update is required', async () => {
  const status = SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
  jest.mocked(getSdkStatus).mockResolvedValue(status);

  await healthConnect.openSettings();

  expect(openURL).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
});

it('requests read access only', async () => {
  await healthConnect.requestAccess();

  expect(requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'RestingHeartRate' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
});

it('lists only the granted metrics', async () => {
  jest
    .mocked(getGrantedPermissions)
    .mockResolvedValue([{ accessType: 'read', recordType: 'SleepSession' }]);

  expect(await healthConnect.listPermittedMetrics()).toEqual(['sleepMinutes']);
});

it.each([
  ['steps', { COUNT_TOTAL: 64 }],
  ['restingHr', { BPM_AVG: 64 }],
] as const)('reads %s by local day', async (metric, result) => {
  mockAggregate.mockResolvedValue([{ startTime: '2027-06-10T00:00', result }]);

  const values = await healthConnect.readDailyValues(metric, START_DATE);

  expect(values).toEqual([{ date: '2027-06-10', value: 64 }]);
});

it('treats 0 as a day without data', async () => {
  mockAggregate.mockResolvedValue([{ startTime: '2027-06-10T00:00', result: { COUNT_TOTAL: 0 } }]);

  expect(await healthConnect.readDailyValues('steps', START_DATE)).toEqual([]);
});

it('reads recent days when the history permission is missing', async () => {
  mockAggregate.mockRejectedValueOnce({ code: 'PERMISSION_ERROR' }).mockResolvedValue([]);

  await healthConnect.readDailyValues('steps', START_DATE);

  const startTimes = mockAggregate.mock.calls.map(([request]) => request.timeRangeFilter.startTime);
  expect(startTimes).toEqual(['2027-04-01T23:00:00.000Z', '2027-06-01T23:00:00.000Z']);
});

it('rethrows any other read error', async () => {
  mockAggregate.mockRejectedValueOnce({ code: 'IO_EXCEPTION' });

  await expect(healthConnect.readDailyValues('steps', START_DATE)).rejects.toEqual({
    code: 'IO_EXCEPTION',
  });
});

it.each([
  ['no stages', [], 360],
  [
    'only an unknown stage',
    [{ ...buildInterval('00:00', '06:00'), stage: SleepStageType.UNKNOWN }],
    360,
  ],
  [
    'an awake stage',
    [
      { ...buildInterval('00:00', '01:00'), stage: SleepStageType.AWAKE },
      { ...buildInterval('01:00', '06:00'), stage: SleepStageType.DEEP },
    ],
    300,
  ],
])('counts the time asleep in a session with %s', async (_, stages, expected) => {
  const session = { ...buildInterval('00:00', '06:00'), stages };
  jest.mocked(readRecords<'SleepSession'>).mockResolvedValue({ records: [session] });

  const values = await healthConnect.readDailyValues('sleepMinutes', START_DATE);

  expect(values).toEqual([{ date: '2027-06-10', value: expected }]);
});

it('reads every page of sleep sessions', async () => {
  jest
    .mocked(readRecords<'SleepSession'>)
    .mockImplementation(async (_, { pageToken }) =>
      pageToken === 'second'
        ? { records: [buildInterval('13:00', '14:00')] }
        : { records: [buildInterval('00:00', '06:00')], pageToken: 'second' },
    );

  const values = await healthConnect.readDailyValues('sleepMinutes', START_DATE);

  expect(values).toEqual([{ date: '2027-06-10', value: 420 }]);
});
