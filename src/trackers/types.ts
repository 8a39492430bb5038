import type { CalendarDate } from '@/dates/calendar';
import type { StoredRecord } from '@/db/tables';

export type Tracker = StoredRecord<'trackers'>;
export type Entry = StoredRecord<'entries'>;

/** Includes both dates. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}
