import { and, desc, eq, gte, type SQL, sql } from 'drizzle-orm';

import { type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { appointments } from '@/db/schema/appointments';
import { questions } from '@/db/schema/questions';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';
import { selectParentTitle } from '@/records/parentTitle';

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
  return db
    .select({
      id: questions.id,
      question: questions,
      appointment: { id, title, startsAt, status },
      parentTitle: selectParentTitle(questions),
      fileCount: selectLinkCounts(questions).fileCount,
    })
    .from(questions)
    .leftJoin(
      appointments,
      and(eq(appointments.ownerId, ownerId), eq(appointments.id, questions.appointmentId)),
    )
    .where(and(eq(questions.ownerId, ownerId), condition));
}
