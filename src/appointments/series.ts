import { getISODay } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';

import type { AppointmentContent } from '@/api/generated/types.gen';
import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toClockTime,
  toLocalDateTime,
} from '@/dates/calendar';
import { createId } from '@/db/ids';
import { saveRecord, updateRecord } from '@/db/records';
import { appointments } from '@/db/schema/appointments';
import type { Store } from '@/db/store';

import type { Appointment } from './repository';

export const MAX_SERIES_LENGTH = 100;

const SHARED_FIELDS = ['title', 'location', 'clinician'] as const;

export interface RepeatRule {
  /** ISO weekdays: 1 is Monday. */
  weekdays: number[];
  endDate: CalendarDate | null;
}

/**
 * Returns firstStartsAt, then its wall-clock time on each later day that rule selects.
 * It stops at one more than MAX_SERIES_LENGTH.
 */
export function listSeriesTimes(
  firstStartsAt: number,
  { weekdays, endDate }: RepeatRule,
): number[] {
  const times = [firstStartsAt];
  if (weekdays.length === 0 || endDate === null) return times;

  let date = addCalendarDays(toCalendarDate(firstStartsAt), 1);
  while (date <= endDate && times.length <= MAX_SERIES_LENGTH) {
    const startsAt = toLocalDateTime(date, toClockTime(firstStartsAt));
    if (weekdays.includes(getISODay(startsAt))) times.push(startsAt.getTime());
    date = addCalendarDays(date, 1);
  }
  return times;
}

/** Adds the repeats of the saved appointment firstId. Each is a record of its own. */
export async function createSeries(
  store: Store,
  firstId: string,
  content: AppointmentContent,
  rule: RepeatRule,
): Promise<void> {
  await updateRecord(store, 'appointments', firstId, { seriesId: firstId });
  for (const startsAt of listSeriesTimes(content.startsAt, rule).slice(1)) {
    const status = startsAt > Date.now() ? 'upcoming' : content.status;
    const repeat = { ...content, startsAt, status, seriesId: firstId };
    await saveRecord(store, 'appointments', createId(), repeat);
  }
}

/** The appointments after this one in its series, except those that are done or cancelled. */
export async function listLaterInSeries(
  { db, ownerId }: Store,
  { seriesId, startsAt }: AppointmentContent,
): Promise<Appointment[]> {
  if (!seriesId) return [];
  return db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.ownerId, ownerId),
        eq(appointments.seriesId, seriesId),
        gt(appointments.startsAt, startsAt),
        eq(appointments.status, 'upcoming'),
      ),
    )
    .orderBy(appointments.startsAt);
}

/** Copies what an edit of editedId changed in the time of day or SHARED_FIELDS to later repeats. */
export async function applyEditToSeries(
  store: Store,
  editedId: string,
  baseContent: AppointmentContent,
  content: AppointmentContent,
): Promise<void> {
  const editedFields = SHARED_FIELDS.filter((field) => content[field] !== baseContent[field]);
  const edits = Object.fromEntries(editedFields.map((field) => [field, content[field]]));
  const time = toClockTime(content.startsAt);
  const isTimeEdited = time !== toClockTime(baseContent.startsAt);

  for (const { id, startsAt } of await listLaterInSeries(store, baseContent)) {
    if (id === editedId) continue;
    await updateRecord(store, 'appointments', id, {
      ...edits,
      startsAt: isTimeEdited ? toLocalDateTime(toCalendarDate(startsAt), time).getTime() : startsAt,
    });
  }
}
