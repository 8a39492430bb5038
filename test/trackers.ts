import type { EntryContent, TrackerContent } from '@/api/generated/types.gen';
import { addCalendarDays, getToday, toLocalDateTime } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { entries } from '@/db/schema/entries';
import type { Store } from '@/db/store';

import { buildEntry, buildTracker } from './factories/trackers';

export const SEIZURE_TRACKER = { name: 'Seizures', type: 'count', builtIn: 'seizure' } as const;

/** Saves a Mood tracker, with overrides. Returns its id. */
export async function saveTracker(store: Store, overrides: Partial<TrackerContent> = {}) {
  const id = createId();
  await saveRecord(store, 'trackers', id, buildTracker(overrides));
  return id;
}

export async function saveEntry(
  store: Store,
  trackerId: string,
  overrides: Partial<EntryContent> = {},
) {
  const id = createId();
  await saveRecord(store, 'entries', id, buildEntry(trackerId, overrides));
  return id;
}

export function listAllEntries(store: Store) {
  return store.db.select().from(entries);
}

/** Noon, dayCount days before today, in epoch milliseconds. */
export function getPastNoon(dayCount: number) {
  return toLocalDateTime(addCalendarDays(getToday(), -dayCount), '12:00').getTime();
}
