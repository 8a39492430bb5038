import { and, desc, eq, gte, or } from 'drizzle-orm';

import { getToday, toLocalDateTime } from '@/dates/calendar';
import { appointments } from '@/db/schema/appointments';
import { questions } from '@/db/schema/questions';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

export type Question = StoredRecord<'questions'>;

const MAX_APPOINTMENT_CHOICES = 60;

/** Unanswered ones first, each group newest first. */
export function listQuestions({ db, ownerId }: Store, limit: number): Promise<Question[]> {
  return db
    .select()
    .from(questions)
    .where(eq(questions.ownerId, ownerId))
    .orderBy(questions.answered, desc(questions.createdAt))
    .limit(limit);
}

/** The appointments at which a question can be asked: future ones, and selectedId. */
export function listAppointmentChoices(
  { db, ownerId }: Store,
  selectedId: string | null,
): Promise<StoredRecord<'appointments'>[]> {
  const isFuture = and(
    gte(appointments.startsAt, toLocalDateTime(getToday()).getTime()),
    eq(appointments.status, 'upcoming'),
  );
  return db
    .select()
    .from(appointments)
    .where(
      and(eq(appointments.ownerId, ownerId), or(isFuture, eq(appointments.id, selectedId ?? ''))),
    )
    .orderBy(appointments.startsAt)
    .limit(MAX_APPOINTMENT_CHOICES);
}
