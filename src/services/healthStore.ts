import type { WearableMetric } from '@/api/generated/types.gen';
import type { CalendarDate } from '@/dates/calendar';

export type HealthStoreAvailability = 'available' | 'updateRequired' | 'unsupported';

export interface DailyValue {
  date: CalendarDate;
  value: number;
}

/** Read-only access to the phone's health data. */
export interface HealthStore {
  kind: 'appleHealth' | 'healthConnect';
  getAvailability(): Promise<HealthStoreAvailability>;
  /** Shows the system's permission sheet. */
  requestAccess(): Promise<void>;
  /** iOS hides a refusal: there every metric is listed, and a refused one has no values. */
  listPermittedMetrics(): Promise<WearableMetric[]>;
  /** Returns the days from startDate to today that have data. Sleep counts on the day it ends. */
  readDailyValues(metric: WearableMetric, startDate: CalendarDate): Promise<DailyValue[]>;
  /** Opens the app in which permissions are changed, or its store page if it needs an update. */
  openSettings(): Promise<void>;
}
