import { and, desc, eq, getTableColumns, gte, lt, ne, type SQL } from 'drizzle-orm';

import { type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { updateRecord } from '@/db/records';
import { appointments } from '@/db/schema/appointments';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';
import { type LinkCounts, selectLinkCounts } from '@/questions/linkCounts';
import { listAppointmentQuestions, matchUpcomingAppointments } from '@/questions/queries';
import { saveFieldEdit } from '@/records/saveFieldEdit';

export type Appointment = StoredRecord<'appointments'>;
export type ListedAppointment = Appointment & LinkCounts;

/** Those from today onwards that are not done, soonest first, then the rest, latest first. */
export async function listAppointments(
  store: Store,
  today: CalendarDate,
  limit: number,
): Promise<(ListedAppointment & { isComingUp: boolean })[]> {
  const { startsAt, status } = appointments;
  const startOfToday = toLocalDateTime(today).getTime();
  const isFromToday = gte(startsAt, startOfToday);
  const comingUp = await selectAppointments(store, and(isFromToday, ne(status, 'done')))
    .orderBy(startsAt)
    .limit(limit);
  const justDone = await selectAppointments(store, and(isFromToday, eq(status, 'done')))
    .orderBy(desc(startsAt))
    .limit(limit - comingUp.length);
  const past = await selectAppointments(store, lt(startsAt, startOfToday))
    .orderBy(desc(startsAt))
    .limit(limit - comingUp.length - justDone.length);
  return [...comingUp, ...justDone, ...past].map((appointment, index) => ({
    ...appointment,
    isComingUp: index < comingUp.length,
  }));
}

export async function getNextAppointment(
  store: Store,
  today: CalendarDate,
): Promise<ListedAppointment | null> {
  const [appointment] = await selectAppointments(store, matchUpcomingAppointments(store, today))
    .orderBy(appointments.startsAt)
    .limit(1);
  return appointment ?? null;
}

export async function finishAppointment(
  store: Store,
  id: string,
): Promise<{ hasUnansweredQuestions: boolean }> {
  await updateRecord(store, 'appointments', id, { status: 'done' });
  const items = await listAppointmentQuestions(store, id);
  return { hasUnansweredQuestions: items.some(({ question }) => !question.answered) };
}

export function saveNotes(
  store: Store,
  id: string,
  baseNotes: string | null,
  notes: string | null,
): Promise<void> {
  return saveFieldEdit(store, 'appointments', id, { notes: baseNotes }, { notes });
}

function selectAppointments({ db, ownerId }: Store, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(appointments),
      ...selectLinkCounts(appointments, 'appointmentId'),
    })
    .from(appointments)
    .where(and(eq(appointments.ownerId, ownerId), condition));
}
