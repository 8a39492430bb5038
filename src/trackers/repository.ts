import { and, desc, eq, getTableColumns, gte, lt, type SQL } from 'drizzle-orm';

import type { BuiltInKind } from '@/api/generated/types.gen';
import { addCalendarDays, toLocalDateTime } from '@/dates/calendar';
import { getRecord } from '@/db/records';
import { entries } from '@/db/schema/entries';
import { carers } from '@/db/schema/people';
import { trackers } from '@/db/schema/trackers';
import type { Store } from '@/db/store';
import { selectLinkCounts } from '@/questions/linkCounts';

import type { DateRange, Entry, ListedEntry, Tracker } from './types';

// Seizures and Mood keep their positions however many trackers are added.
const KIND_ORDER: BuiltInKind[] = ['seizure', 'mood', 'symptom', 'none'];

/** Includes archived trackers. */
export async function listTrackers({ db, ownerId }: Store): Promise<Tracker[]> {
  const rows = await db
    .select()
    .from(trackers)
    .where(eq(trackers.ownerId, ownerId))
    .orderBy(trackers.createdAt, trackers.name);
  return KIND_ORDER.flatMap((kind) => rows.filter((tracker) => tracker.builtIn === kind));
}

export async function getLatestEntry(store: Store, trackerId: string): Promise<Entry | null> {
  const [entry] = await store.db
    .select()
    .from(entries)
    .where(matchTrackerEntries(store, trackerId))
    .orderBy(desc(entries.recordedAt))
    .limit(1);
  return entry ?? null;
}

/** Latest first. */
export function listEntries(
  store: Store,
  trackerId: string,
  { startDate, endDate }: DateRange,
  limit: number,
): Promise<ListedEntry[]> {
  return store.db
    .select({ ...getTableColumns(entries), ...selectLinkCounts(entries) })
    .from(entries)
    .where(
      and(
        matchTrackerEntries(store, trackerId),
        gte(entries.recordedAt, toLocalDateTime(startDate).getTime()),
        lt(entries.recordedAt, toLocalDateTime(addCalendarDays(endDate, 1)).getTime()),
      ),
    )
    .orderBy(desc(entries.recordedAt))
    .limit(limit);
}

export async function getEntryWithTracker(
  store: Store,
  entryId: string,
): Promise<{ entry: Entry; tracker: Tracker } | null> {
  const entry = await getRecord(store, 'entries', entryId);
  const tracker = entry && (await getRecord(store, 'trackers', entry.trackerId));
  return entry && tracker && { entry, tracker };
}

export function listCarers({ db }: Store): Promise<(typeof carers.$inferSelect)[]> {
  return db.select().from(carers);
}

export function matchTrackerEntries({ ownerId }: Store, trackerId: string): SQL | undefined {
  return and(eq(entries.ownerId, ownerId), eq(entries.trackerId, trackerId));
}
