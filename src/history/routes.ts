import type { Href } from 'expo-router';

import type { CalendarDate } from '@/dates/calendar';
import type { Store } from '@/db/store';
import { listEntries } from '@/trackers/repository';
import type { DateRange } from '@/trackers/types';

export function getEntriesHref(trackerId: string, { startDate, endDate }: DateRange): Href {
  return `/trackers/${trackerId}/entries?startDate=${startDate}&endDate=${endDate}`;
}

/** The day's only entry, or the list of its entries. */
export async function getDayHref(
  store: Store,
  trackerId: string,
  date: CalendarDate,
): Promise<Href> {
  const range = { startDate: date, endDate: date };
  const [first, second] = await listEntries(store, trackerId, range, 2);
  return first && !second ? `/entries/${first.id}` : getEntriesHref(trackerId, range);
}
