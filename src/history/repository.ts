import { and, between, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';

import type { WearableMetric } from '@/api/generated/types.gen';
import type { CalendarDate } from '@/dates/calendar';
import { treatments } from '@/db/schema/treatments';
import { wearableSamples } from '@/db/schema/wearableSamples';
import type { Store } from '@/db/store';
import { type DayValue, listDayValues } from '@/trackers/dayValues';
import { listEntries } from '@/trackers/repository';
import type { DateRange, Entry, Tracker } from '@/trackers/types';

export interface TreatmentSpan {
  id: string;
  title: string;
  startDate: CalendarDate;
  /** Null while the treatment continues. */
  endDate: CalendarDate | null;
}

export interface History {
  range: DateRange;
  days: DayValue[];
  /** The latest within range. */
  latestEntry: Entry | undefined;
  treatments: TreatmentSpan[];
}

export async function getHistory(
  store: Store,
  tracker: Pick<Tracker, 'id' | 'type'>,
  range: DateRange,
): Promise<History> {
  const [latestEntry] = await listEntries(store, tracker.id, range, 1);
  return {
    range,
    latestEntry,
    days: await listDayValues(store, tracker, range),
    treatments: await listTreatmentSpans(store, range),
  };
}

/** One value for each date, earliest first: the health store's if it has one, otherwise Fitbit's. */
export function listWearableValues(
  { db, ownerId }: Store,
  metric: WearableMetric,
  range: DateRange,
): Promise<{ date: CalendarDate; value: number }[]> {
  const { date, source, value } = wearableSamples;
  const healthStoreValue = sql`max(${value}) FILTER (WHERE ${eq(source, 'healthstore')})`;
  return db
    .select({ date, value: sql<number>`coalesce(${healthStoreValue}, max(${value}))` })
    .from(wearableSamples)
    .where(
      and(
        eq(wearableSamples.ownerId, ownerId),
        eq(wearableSamples.metric, metric),
        between(date, range.startDate, range.endDate),
      ),
    )
    .groupBy(date)
    .orderBy(date);
}

/** Treatments that overlap range. Surgery without an end date lasts one day. */
function listTreatmentSpans({ db, ownerId }: Store, range: DateRange): Promise<TreatmentSpan[]> {
  const { id, kind, title, startDate } = treatments;
  const surgeryDate = sql`CASE WHEN ${eq(kind, 'surgery')} THEN ${startDate} END`;
  const endDate = sql<CalendarDate | null>`coalesce(${treatments.endDate}, ${surgeryDate})`;
  return db
    .select({ id, title, startDate, endDate })
    .from(treatments)
    .where(
      and(
        eq(treatments.ownerId, ownerId),
        lte(startDate, range.endDate),
        or(isNull(endDate), gte(endDate, range.startDate)),
      ),
    )
    .orderBy(startDate);
}
