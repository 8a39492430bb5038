import { desc, eq } from 'drizzle-orm';

import { appointments } from '@/db/schema/appointments';
import { medications } from '@/db/schema/medications';
import { questions } from '@/db/schema/questions';
import { treatments } from '@/db/schema/treatments';
import type { Store } from '@/db/store';

const MAX_RECORD_COUNT = 50;

const SOURCES = {
  treatment: { table: treatments, title: treatments.title, date: treatments.startDate },
  appointment: { table: appointments, title: appointments.title, date: appointments.startsAt },
  medication: { table: medications, title: medications.name, date: medications.createdAt },
  question: { table: questions, title: questions.text, date: questions.createdAt },
};

export type DiaryRecordType = keyof typeof SOURCES;

export const DIARY_RECORD_TYPES = Object.keys(SOURCES) as DiaryRecordType[];

export function listRecentRecords(
  { db, ownerId }: Store,
  type: DiaryRecordType,
): Promise<{ id: string; title: string; date: string | number }[]> {
  const { table, title, date } = SOURCES[type];
  return db
    .select({ id: table.id, title, date })
    .from(table)
    .where(eq(table.ownerId, ownerId))
    .orderBy(desc(date))
    .limit(MAX_RECORD_COUNT);
}
