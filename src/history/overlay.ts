import { minutesInHour } from 'date-fns/constants';

import type { WearableMetric } from '@/api/generated/types.gen';
import type { Store } from '@/db/store';
import { buildBarSeries, buildLineSeries, type Series } from '@/trackers/chart/series';
import { getDayIndex } from '@/trackers/dateRanges';
import type { DateRange } from '@/trackers/types';

import { listWearableValues } from './repository';

/** Sleep is in hours. */
export async function getOverlaySeries(
  store: Store,
  metric: WearableMetric,
  range: DateRange,
): Promise<Series> {
  const samples = await listWearableValues(store, metric, range);
  const points = samples.map(({ date, value }) => ({
    dayIndex: getDayIndex(range, date),
    value: metric === 'sleepMinutes' ? value / minutesInHour : value,
  }));
  return metric === 'restingHr' ? buildLineSeries(points) : buildBarSeries(points);
}
