import type { CalendarDate } from '@/dates/calendar';
import type { Store } from '@/db/store';

import { getRangeEndingOn } from './dateRanges';
import { type DayValue, listDayValues } from './dayValues';
import { getLatestEntry, listTrackers } from './repository';
import type { Entry, Tracker } from './types';

export const TREND_DAY_COUNT = 14;

export interface TrackerOverview extends Tracker {
  latestEntry: Entry | null;
  trend: DayValue[];
}

export async function listTrackerOverviews(
  store: Store,
  today: CalendarDate,
): Promise<TrackerOverview[]> {
  const range = getRangeEndingOn(today, TREND_DAY_COUNT);
  const trackers = await listTrackers(store);
  return Promise.all(
    trackers.map(async (tracker) => ({
      ...tracker,
      latestEntry: await getLatestEntry(store, tracker.id),
      trend: await listDayValues(store, tracker, range),
    })),
  );
}
