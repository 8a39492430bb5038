import { and, eq } from 'drizzle-orm';

import { updateRecord } from '@/db/records';
import { questions } from '@/db/schema/questions';
import type { Store } from '@/db/store';

// A question added in an editor is saved at once, even if the editor's record is still a draft.

export async function hasLinkedQuestions(store: Store, recordId: string): Promise<boolean> {
  const rows = await selectIds(store, 'parentId', recordId).unionAll(
    selectIds(store, 'appointmentId', recordId),
  );
  return rows.length > 0;
}

/** Keeps the questions of a discarded new record, without their links to it. */
export async function unlinkQuestions(store: Store, recordId: string): Promise<void> {
  for (const { id } of await selectIds(store, 'parentId', recordId)) {
    await updateRecord(store, 'questions', id, { parentType: null, parentId: null });
  }
  for (const { id } of await selectIds(store, 'appointmentId', recordId)) {
    await updateRecord(store, 'questions', id, { appointmentId: null });
  }
}

function selectIds({ db, ownerId }: Store, link: 'parentId' | 'appointmentId', recordId: string) {
  return db
    .select({ id: questions.id })
    .from(questions)
    .where(and(eq(questions.ownerId, ownerId), eq(questions[link], recordId)));
}
