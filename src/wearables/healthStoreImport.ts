import { millisecondsInMinute } from 'date-fns/constants';

import type { WearableMetric } from '@/api/generated/types.gen';
import { zWearableSampleContent } from '@/api/generated/zod.gen';
import { addCalendarDays, getToday } from '@/dates/calendar';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import type { Store } from '@/db/store';
import type { DailyValue, HealthStore } from '@/services/healthStore';

import { saveHealthStoreValues } from './repository';

const IMPORT_DAY_COUNT = 90;
const MIN_IMPORT_INTERVAL_MS = 15 * millisecondsInMinute;

export interface HealthStoreConnection {
  status: 'off' | 'connected' | 'denied' | 'revoked';
  lastImport?: { time: number; metrics: WearableMetric[]; isEmpty: boolean };
}

interface MetricSeries {
  metric: WearableMetric;
  values: DailyValue[];
}

/** It does not sync, because each phone has its own health store and permissions. */
export const HEALTH_STORE_CONNECTION: LocalSetting<HealthStoreConnection> = {
  key: 'healthStoreConnection',
  defaultValue: { status: 'off' },
};

/** After an empty import the next is due at once, since the user may have just allowed access. */
export function isImportDue({ status, lastImport }: HealthStoreConnection): boolean {
  if (status !== 'connected') return false;
  if (!lastImport || lastImport.isEmpty) return true;
  return Math.abs(Date.now() - lastImport.time) >= MIN_IMPORT_INTERVAL_MS;
}

/** Returns one series for each permitted metric, without values that the server would reject. */
export async function readHealthStore(healthStore: HealthStore): Promise<MetricSeries[]> {
  const startDate = addCalendarDays(getToday(), 1 - IMPORT_DAY_COUNT);
  const series: MetricSeries[] = [];
  for (const metric of await healthStore.listPermittedMetrics()) {
    const values = (await healthStore.readDailyValues(metric, startDate))
      .map(({ date, value }) => ({ date, value: Math.round(value) }))
      .filter(({ value }) => zWearableSampleContent.shape.value.safeParse(value).success);
    series.push({ metric, values });
  }
  return series;
}

export async function saveImport(store: Store, series: MetricSeries[]): Promise<void> {
  // The user may have revoked the connection while the health store was being read.
  const { status } = await readSetting(store.db, HEALTH_STORE_CONNECTION);
  if (status !== 'connected') return;
  if (series.length === 0) return saveConnection(store, { status: 'denied' });

  for (const { metric, values } of series) await saveHealthStoreValues(store, metric, values);
  const lastImport = {
    time: Date.now(),
    metrics: series.map(({ metric }) => metric),
    isEmpty: series.every(({ values }) => values.length === 0),
  };
  await saveConnection(store, { status, lastImport });
}

export function saveConnection({ db }: Store, connection: HealthStoreConnection): Promise<void> {
  return writeSetting(db, HEALTH_STORE_CONNECTION, connection);
}
