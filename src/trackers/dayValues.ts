import { addDays, eachDayOfInterval, startOfDay } from 'date-fns';
import { and, count, gte, lt, type SQL, sql } from 'drizzle-orm';

import type { TrackerType } from '@/api/generated/types.gen';
import { toLocalDateTime } from '@/dates/calendar';
import { entries } from '@/db/schema/entries';
import type { Store } from '@/db/store';

import { matchTrackerEntries } from './repository';
import type { DateRange, Tracker } from './types';

/** The entries of one local day. A choice tracker has one DayValue for each choice made that day. */
export interface DayValue {
  /** The number of days after the start of the range. */
  dayIndex: number;
  value: number;
  choice: string | null;
}

const VALUE_AGGREGATES: Record<TrackerType, SQL<number>> = {
  scale: sql`avg(${entries.value})`,
  number: sql`avg(${entries.value})`,
  count: sql`sum(${entries.value})`,
  boolean: sql`max(${entries.value})`,
  choice: count(),
};

/** Earliest first. A day without entries is absent. */
export function listDayValues(
  store: Store,
  tracker: Pick<Tracker, 'id' | 'type'>,
  range: DateRange,
): Promise<DayValue[]> {
  const dayIndex = sql<number>`day.key`;
  // CROSS JOIN fixes the join order in SQLite, so each day is one range scan of the index.
  return store.db
    .select({ dayIndex, value: VALUE_AGGREGATES[tracker.type], choice: entries.choice })
    .from(sql`json_each(${JSON.stringify(listDayBounds(range))}) AS day`)
    .crossJoin(entries)
    .where(
      and(
        matchTrackerEntries(store, tracker.id),
        gte(entries.recordedAt, sql`day.value ->> 0`),
        lt(entries.recordedAt, sql`day.value ->> 1`),
      ),
    )
    .groupBy(dayIndex, entries.choice)
    .orderBy(dayIndex);
}

/** Local midnights in epoch milliseconds. A day on which the clocks change is not 24 hours long. */
function listDayBounds({ startDate, endDate }: DateRange): [start: number, end: number][] {
  const interval = { start: toLocalDateTime(startDate), end: toLocalDateTime(endDate) };
  return eachDayOfInterval(interval).map((day) => [
    day.getTime(),
    startOfDay(addDays(day, 1)).getTime(),
  ]);
}
