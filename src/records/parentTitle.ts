import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias, QueryBuilder, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { appointments } from '@/db/schema/appointments';
import { entries } from '@/db/schema/entries';
import { medications } from '@/db/schema/medications';
import { questions } from '@/db/schema/questions';
import { trackers } from '@/db/schema/trackers';
import { treatments } from '@/db/schema/treatments';

type ParentTable = SQLiteTable & Record<'ownerId' | 'id', SQLiteColumn>;

const parentQuestions = alias(questions, 'parentQuestions');

/** A column for a select from child. It is null if the parent is deleted, unsaved or not shared. */
export function selectParentTitle(
  child: Record<'ownerId' | 'parentId', SQLiteColumn>,
): SQL<string | null> {
  const selectTitle = (parent: ParentTable, title: SQLiteColumn) =>
    new QueryBuilder()
      .select({ title })
      .from(parent)
      .where(and(eq(parent.ownerId, child.ownerId), eq(parent.id, child.parentId)));
  const trackerName = selectTitle(entries, trackers.name).innerJoin(
    trackers,
    and(eq(trackers.ownerId, entries.ownerId), eq(trackers.id, entries.trackerId)),
  );
  return sql`coalesce(
    ${selectTitle(appointments, appointments.title)},
    ${selectTitle(treatments, treatments.title)},
    ${selectTitle(medications, medications.name)},
    ${selectTitle(parentQuestions, parentQuestions.text)},
    ${trackerName})`;
}
