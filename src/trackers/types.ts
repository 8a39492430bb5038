import type { CalendarDate } from '@/dates/calendar';
import type { StoredRecord } from '@/db/tables';
import type { LinkCounts } from '@/questions/linkCounts';

export type Tracker = StoredRecord<'trackers'>;
export type Entry = StoredRecord<'entries'>;
export type ListedEntry = Entry & LinkCounts;

/** Includes both dates. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}
