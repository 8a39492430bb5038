import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import { zWearableMetric } from '@/api/generated/zod.gen';
import { type CalendarDate, toCalendarDate, toLocalDateTime } from '@/dates/calendar';

import { readSleepMinutes, type SleepInterval } from './sleep';
import type { DailyValue, HealthStore } from '../../healthStore';

const HEALTH_APP_URL = 'x-apple-health://';
const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];
const QUANTITIES = {
  steps: { type: 'HKQuantityTypeIdentifierStepCount', statistic: 'cumulativeSum', unit: 'count' },
  restingHr: {
    type: 'HKQuantityTypeIdentifierRestingHeartRate',
    statistic: 'discreteAverage',
    unit: 'count/min',
  },
} as const;

export const healthKit: HealthStore = {
  kind: 'appleHealth',
  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unsupported'),
  async requestAccess() {
    await requestAuthorization({
      toRead: [QUANTITIES.steps.type, SLEEP_TYPE, QUANTITIES.restingHr.type],
    });
  },
  listPermittedMetrics: async () => zWearableMetric.options,
  readDailyValues: (metric, startDate) =>
    metric === 'sleepMinutes'
      ? readSleepMinutes(startDate, readSleepIntervals)
      : readStatistics(metric, startDate),
  async openSettings() {
    await openURL(HEALTH_APP_URL);
  },
};

/** A statistics query merges phone and watch data. Summing samples would count steps twice. */
async function readStatistics(
  metric: keyof typeof QUANTITIES,
  startDate: CalendarDate,
): Promise<DailyValue[]> {
  const { type, statistic, unit } = QUANTITIES[metric];
  const startTime = toLocalDateTime(startDate);
  const days = await queryStatisticsCollectionForQuantity(
    type,
    [statistic],
    startTime,
    { day: 1 },
    { unit, filter: { date: { startDate: startTime, endDate: new Date() } } },
  );
  return days.flatMap((day) => {
    const quantity = day.sumQuantity ?? day.averageQuantity;
    // A sample that spans startTime adds an incomplete day before it.
    if (!quantity || !day.startDate || day.startDate < startTime) return [];
    return { date: toCalendarDate(day.startDate), value: quantity.quantity };
  });
}

async function readSleepIntervals(startTime: Date): Promise<SleepInterval[]> {
  const samples = await queryCategorySamples(SLEEP_TYPE, {
    filter: { date: { startDate: startTime, endDate: new Date() } },
    // 0 means no limit.
    limit: 0,
  });
  return samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate }) => ({
      startTime: startDate.getTime(),
      endTime: endDate.getTime(),
    }));
}
