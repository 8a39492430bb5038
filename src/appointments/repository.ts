import { and, desc, eq, gte, lt } from 'drizzle-orm';

import { type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { appointments } from '@/db/schema/appointments';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

export type Appointment = StoredRecord<'appointments'>;

/** Those from today onwards, soonest first, then earlier ones, latest first. */
export async function listAppointments(
  { db, ownerId }: Store,
  today: CalendarDate,
  limit: number,
): Promise<Appointment[]> {
  const startOfToday = toLocalDateTime(today).getTime();
  const isOwned = eq(appointments.ownerId, ownerId);
  const future = await db
    .select()
    .from(appointments)
    .where(and(isOwned, gte(appointments.startsAt, startOfToday)))
    .orderBy(appointments.startsAt)
    .limit(limit);
  const past = await db
    .select()
    .from(appointments)
    .where(and(isOwned, lt(appointments.startsAt, startOfToday)))
    .orderBy(desc(appointments.startsAt))
    .limit(limit - future.length);
  return [...future, ...past];
}

/** An appointment stays next for its whole day, because clinics run late. */
export async function getNextAppointment(
  { db, ownerId }: Store,
  today: CalendarDate,
): Promise<Appointment | null> {
  const [appointment] = await db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.ownerId, ownerId),
        gte(appointments.startsAt, toLocalDateTime(today).getTime()),
        eq(appointments.status, 'upcoming'),
      ),
    )
    .orderBy(appointments.startsAt)
    .limit(1);
  return appointment ?? null;
}
