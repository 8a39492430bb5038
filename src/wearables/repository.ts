import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { WearableMetric, WearableSource } from '@/api/generated/types.gen';
import { selectValues } from '@/db/bulk';
import { deriveId } from '@/db/ids';
import { deleteRecords, saveRecords } from '@/db/records';
import { wearableSamples } from '@/db/schema/wearableSamples';
import type { Store } from '@/db/store';
import type { DailyValue } from '@/services/healthStore';

const DAILY_VALUE_COLUMNS = { date: wearableSamples.date, value: wearableSamples.value };

/** Keeps one row for each day, and writes only those whose value has changed. */
export async function saveHealthStoreValues(
  store: Store,
  metric: WearableMetric,
  values: DailyValue[],
): Promise<void> {
  const source = 'healthstore';
  const dates = selectValues(values.map(({ date }) => date));
  const storedValues = await store.db
    .select(DAILY_VALUE_COLUMNS)
    .from(wearableSamples)
    .where(and(matchSeries(store, source, metric), inArray(wearableSamples.date, dates)));
  const storedValueByDate = new Map(storedValues.map(({ date, value }) => [date, value]));

  const changedRecords = values
    .filter(({ date, value }) => storedValueByDate.get(date) !== value)
    .map(({ date, value }) => ({
      id: deriveId(store.ownerId, 'wearable', source, metric, date),
      content: { source, metric, date, value } as const,
    }));
  await saveRecords(store, 'wearableSamples', changedRecords);
}

export async function getLatestValue(
  store: Store,
  source: WearableSource,
  metric: WearableMetric,
): Promise<DailyValue | null> {
  const [latest] = await store.db
    .select(DAILY_VALUE_COLUMNS)
    .from(wearableSamples)
    .where(matchSeries(store, source, metric))
    .orderBy(desc(wearableSamples.date))
    .limit(1);
  return latest ?? null;
}

export async function hasSamples(store: Store, source: WearableSource): Promise<boolean> {
  const samples = await selectSamples(store, source).limit(1);
  return samples.length > 0;
}

export async function deleteSamples(store: Store, source: WearableSource): Promise<void> {
  await deleteRecords(store, 'wearableSamples', await selectSamples(store, source));
}

function selectSamples(store: Store, source: WearableSource) {
  return store.db.select().from(wearableSamples).where(matchSource(store, source));
}

function matchSource({ ownerId }: Store, source: WearableSource): SQL | undefined {
  return and(eq(wearableSamples.ownerId, ownerId), eq(wearableSamples.source, source));
}

function matchSeries(
  store: Store,
  source: WearableSource,
  metric: WearableMetric,
): SQL | undefined {
  return and(matchSource(store, source), eq(wearableSamples.metric, metric));
}
