import { and, desc, eq } from 'drizzle-orm';

import { deriveId } from '@/db/ids';
import { deleteRecord, getRecord, saveRecord } from '@/db/records';
import { attachments } from '@/db/schema/attachments';
import { savedTrials } from '@/db/schema/savedTrials';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';
import { t } from '@/i18n';
import { addQuestion, type Question } from '@/questions/repository';

export type SavedTrial = StoredRecord<'savedTrials'>;
export type TrialReference = Pick<SavedTrial, 'trialId' | 'title'>;

export function listSavedTrials({ db, accountId }: Store): Promise<SavedTrial[]> {
  return db
    .select()
    .from(savedTrials)
    .where(eq(savedTrials.ownerId, accountId))
    .orderBy(desc(savedTrials.savedAt));
}

export function getQuestionId(accountId: string, trialId: string): string {
  return deriveId(accountId, 'trialQuestion', trialId);
}

/** Saves a trial with one question about it. An existing question is left as it is. */
export async function saveTrial(store: Store, { trialId, title }: TrialReference): Promise<void> {
  const ownStore = toOwnStore(store);
  const content = { trialId, title, savedAt: Date.now() };
  await saveRecord(ownStore, 'savedTrials', getSavedTrialId(store.accountId, trialId), content);

  const questionId = getQuestionId(store.accountId, trialId);
  if (await getRecord(ownStore, 'questions', questionId)) return;
  // A fixed sortOrder gives equal content on every device, so sync makes no conflict copy.
  await addQuestion(ownStore, { text: formatQuestion(title), trialId, sortOrder: 0 }, questionId);
}

/** Deletes the trial's question too, unless the user has added anything to it. */
export async function removeSavedTrial(
  store: Store,
  { id, trialId, title }: SavedTrial,
): Promise<{ isQuestionKept: boolean }> {
  const ownStore = toOwnStore(store);
  await deleteRecord(ownStore, 'savedTrials', id);

  const question = await getRecord(ownStore, 'questions', getQuestionId(store.accountId, trialId));
  if (!question) return { isQuestionKept: false };
  const isQuestionKept = await hasUserContent(ownStore, question, title);
  if (!isQuestionKept) await deleteRecord(ownStore, 'questions', question.id);
  return { isQuestionKept };
}

async function hasUserContent(
  { db, ownerId }: Store,
  question: Question,
  trialTitle: string,
): Promise<boolean> {
  const attachmentCount = await db.$count(
    attachments,
    and(eq(attachments.ownerId, ownerId), eq(attachments.parentId, question.id)),
  );
  return (
    attachmentCount > 0 ||
    question.text !== formatQuestion(trialTitle) ||
    question.answered ||
    question.answer !== null ||
    question.appointmentId !== null
  );
}

function getSavedTrialId(accountId: string, trialId: string): string {
  return deriveId(accountId, 'savedTrial', trialId);
}

function formatQuestion(title: string): string {
  return t('trials:saved.question', { title });
}

/** A carer cannot write a patient's questions, so trials are always saved to the account. */
function toOwnStore(store: Store): Store {
  return { ...store, ownerId: store.accountId };
}
