import { and, desc, eq, gte, type SQL, sql } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { appointments } from '@/db/schema/appointments';
import { entries } from '@/db/schema/entries';
import { medications } from '@/db/schema/medications';
import { questions } from '@/db/schema/questions';
import { trackers } from '@/db/schema/trackers';
import { treatments } from '@/db/schema/treatments';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

import { selectLinkCounts } from './linkCounts';

export type AppointmentSummary = Pick<
  StoredRecord<'appointments'>,
  'id' | 'title' | 'startsAt' | 'status'
>;

/** A question with the records that it links to. One that is deleted or not shared is null. */
export interface LinkedQuestion {
  id: string;
  question: StoredRecord<'questions'>;
  appointment: AppointmentSummary | null;
  parentTitle: string | null;
  fileCount: number;
}

export type QuestionGroup = 'planned' | 'unplanned' | 'answered';

const MAX_APPOINTMENT_CHOICES = 150;

const parentAppointments = alias(appointments, 'parentAppointments');
const parentQuestions = alias(questions, 'parentQuestions');

export async function getLinkedQuestion(store: Store, id: string): Promise<LinkedQuestion | null> {
  const [item] = await selectQuestions(store, eq(questions.id, id));
  return item ?? null;
}

/** The questions to ask at an appointment, in the user's order. */
export function listAppointmentQuestions(
  store: Store,
  appointmentId: string,
): Promise<LinkedQuestion[]> {
  return selectQuestions(store, eq(questions.appointmentId, appointmentId)).orderBy(
    questions.sortOrder,
    questions.id,
  );
}

/** The questions that arose from a record, except those to ask at that same record. */
export function listChildQuestions(store: Store, parentId: string): Promise<LinkedQuestion[]> {
  return selectQuestions(
    store,
    and(eq(questions.parentId, parentId), sql`${questions.appointmentId} IS NOT ${parentId}`),
  ).orderBy(questions.createdAt);
}

/** Unanswered questions whose appointment is absent, deleted, cancelled or over. Newest first. */
export function listUnplannedQuestions(
  store: Store,
  today: CalendarDate,
  limit: number,
): Promise<LinkedQuestion[]> {
  return selectQuestions(
    store,
    and(eq(questions.answered, false), sql`${matchUpcomingAppointments(store, today)} IS NOT TRUE`),
  )
    .orderBy(desc(questions.createdAt))
    .limit(limit);
}

/** Planned questions by appointment, then unplanned ones, then answered ones. */
export async function listQuestions(
  store: Store,
  today: CalendarDate,
  limit: number,
): Promise<(LinkedQuestion & { group: QuestionGroup })[]> {
  const planned = await selectQuestions(
    store,
    and(sql`NOT ${questions.answered}`, matchUpcomingAppointments(store, today)),
  )
    .orderBy(appointments.startsAt, appointments.id, questions.sortOrder, questions.id)
    .limit(limit);
  const unplanned = await listUnplannedQuestions(store, today, limit - planned.length);
  const answered = await selectQuestions(store, eq(questions.answered, true))
    .orderBy(desc(questions.createdAt))
    .limit(limit - planned.length - unplanned.length);
  return [
    ...planned.map((item) => ({ ...item, group: 'planned' as const })),
    ...unplanned.map((item) => ({ ...item, group: 'unplanned' as const })),
    ...answered.map((item) => ({ ...item, group: 'answered' as const })),
  ];
}

/** The appointments at which a question can still be asked, soonest first. */
export function listUpcomingAppointments(
  store: Store,
  today: CalendarDate,
): Promise<StoredRecord<'appointments'>[]> {
  return store.db
    .select()
    .from(appointments)
    .where(matchUpcomingAppointments(store, today))
    .orderBy(appointments.startsAt)
    .limit(MAX_APPOINTMENT_CHOICES);
}

/** An appointment stays upcoming for its whole day, because clinics run late. */
export function matchUpcomingAppointments(
  { ownerId }: Store,
  today: CalendarDate,
): SQL | undefined {
  return and(
    eq(appointments.ownerId, ownerId),
    gte(appointments.startsAt, toLocalDateTime(today).getTime()),
    eq(appointments.status, 'upcoming'),
  );
}

function selectQuestions({ db, ownerId }: Store, condition: SQL | undefined) {
  const { id, title, startsAt, status } = appointments;
  const matchId = (table: Record<'ownerId' | 'id', SQLiteColumn>, reference: SQLiteColumn) =>
    and(eq(table.ownerId, ownerId), eq(table.id, reference));
  return db
    .select({
      id: questions.id,
      question: questions,
      appointment: { id, title, startsAt, status },
      parentTitle: sql<string | null>`coalesce(${treatments.title}, ${parentAppointments.title},
        ${medications.name}, ${parentQuestions.text}, ${trackers.name})`,
      fileCount: selectLinkCounts(questions).fileCount,
    })
    .from(questions)
    .leftJoin(appointments, matchId(appointments, questions.appointmentId))
    .leftJoin(treatments, matchId(treatments, questions.parentId))
    .leftJoin(parentAppointments, matchId(parentAppointments, questions.parentId))
    .leftJoin(medications, matchId(medications, questions.parentId))
    .leftJoin(parentQuestions, matchId(parentQuestions, questions.parentId))
    .leftJoin(entries, matchId(entries, questions.parentId))
    .leftJoin(trackers, matchId(trackers, entries.trackerId))
    .where(and(eq(questions.ownerId, ownerId), condition));
}
