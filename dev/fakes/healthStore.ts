import type { WearableMetric } from '@/api/generated/types.gen';
import { zWearableMetric } from '@/api/generated/zod.gen';
import { addCalendarDays, getToday, toLocalDateTime } from '@/dates/calendar';
import type { DailyValue, HealthStore, HealthStoreAvailability } from '@/services/healthStore';

const EXAMPLE_DAY_COUNT = 120;

export interface FakeHealthStoreState {
  kind: HealthStore['kind'];
  availability: HealthStoreAvailability;
  permittedMetrics: WearableMetric[];
  values: Partial<Record<WearableMetric, DailyValue[]>>;
}

/** Assign to the state's fields to change what later calls return. */
export function createFakeHealthStore(
  state: Partial<FakeHealthStoreState> = {},
): HealthStore & FakeHealthStoreState {
  const healthStore: HealthStore & FakeHealthStoreState = {
    kind: 'healthConnect',
    availability: 'available',
    permittedMetrics: zWearableMetric.options,
    values: {
      steps: buildExampleValues(4_800, 2_600),
      sleepMinutes: buildExampleValues(425, 55),
      restingHr: buildExampleValues(66, 4),
    },
    ...state,
    getAvailability: async () => healthStore.availability,
    requestAccess: async () => {},
    listPermittedMetrics: async () => healthStore.permittedMetrics,
    readDailyValues: async (metric, startDate) =>
      healthStore.values[metric]?.filter(({ date }) => date >= startDate) ?? [],
    openSettings: async () => {},
  };
  return healthStore;
}

/** A date always has the same value. */
function buildExampleValues(mean: number, amplitude: number): DailyValue[] {
  return Array.from({ length: EXAMPLE_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(getToday(), -index);
    const value = mean + amplitude * Math.sin(toLocalDateTime(date).getDate());
    return { date, value: Math.round(value) };
  });
}
