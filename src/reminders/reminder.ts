import { z } from 'zod';

import type { AppointmentContent, TrackerContent } from '@/api/generated/types.gen';
import type { DoseRecords } from '@/medications/doses';
import type { LocalNotification } from '@/services/notifications';

import type { ReminderPreferences } from './preferences';

/** A notification can outlive the app version that scheduled it, so its data is validated. */
export const reminderDataSchema = z.object({
  path: z.string().startsWith('/'),
  /** The doses that the "taken" action records. */
  doses: z.object({ date: z.iso.date(), ids: z.array(z.string()) }).optional(),
});

export type ReminderData = z.output<typeof reminderDataSchema>;

export interface Reminder extends LocalNotification {
  data: ReminderData;
}

export interface ReminderSources extends DoseRecords {
  appointments: (AppointmentContent & { id: string })[];
  trackers: (TrackerContent & { id: string; lastRecordedAt: number | null })[];
  preferences: ReminderPreferences;
}

/** Hermes has no Map.groupBy. */
export function groupByTime<Item>(
  items: Item[],
  getTime: (item: Item) => number,
): [fireAt: number, items: Item[]][] {
  return [...new Set(items.map(getTime))].map((time) => [
    time,
    items.filter((item) => getTime(item) === time),
  ]);
}
