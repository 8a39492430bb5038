import { desc, eq } from 'drizzle-orm';

import { deriveId } from '@/db/ids';
import { getRecord, saveRecord } from '@/db/records';
import { extractContent } from '@/db/rows';
import { benefitAnswers } from '@/db/schema/benefitAnswers';
import type { Store } from '@/db/store';

import { type Answers, createAnswers, getSubject, setAnswer, type Subject } from './answers';

/** An account has one row for each subject. The one answered last is current. */
export async function getCurrentAnswers({ db, ownerId }: Store): Promise<Answers | null> {
  const [record] = await db
    .select()
    .from(benefitAnswers)
    .where(eq(benefitAnswers.ownerId, ownerId))
    .orderBy(desc(benefitAnswers.answeredAt))
    .limit(1);
  return record ? extractContent<'benefitAnswers'>(record) : null;
}

/** Answering "subject" makes that subject's row current, and keeps the other rows. */
export async function saveAnswer(
  store: Store,
  { questionId, value }: { questionId: string; value: string },
): Promise<void> {
  const answers =
    questionId === 'subject'
      ? await getSubjectAnswers(store, value as Subject)
      : setAnswer(await requireCurrentAnswers(store), questionId, value);
  await saveAsCurrent(store, answers);
}

export async function removeFollowUpAnswer(store: Store, questionId: string): Promise<void> {
  const answers = await requireCurrentAnswers(store);
  delete answers.followUps[questionId];
  await saveAsCurrent(store, answers);
}

async function requireCurrentAnswers(store: Store): Promise<Answers> {
  const answers = await getCurrentAnswers(store);
  if (!answers) throw new Error(`Benefit answers not found: ownerId=${store.ownerId}`);
  return answers;
}

async function getSubjectAnswers(store: Store, subject: Subject): Promise<Answers> {
  const record = await getRecord(store, 'benefitAnswers', getRowId(store, subject));
  return record ? extractContent<'benefitAnswers'>(record) : createAnswers(subject);
}

async function saveAsCurrent(store: Store, answers: Answers): Promise<void> {
  // Later than the current row, even if that came from a phone whose clock is ahead.
  const previousTime = (await getCurrentAnswers(store))?.answeredAt ?? 0;
  const content = { ...answers, answeredAt: Math.max(Date.now(), previousTime + 1) };
  await saveRecord(store, 'benefitAnswers', getRowId(store, getSubject(answers)), content);
}

function getRowId({ ownerId }: Store, subject: Subject): string {
  return deriveId(ownerId, 'benefitAnswers', subject);
}
