import type { QuestionContent } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import { saveRecord, updateRecord } from '@/db/records';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';
import { saveFieldEdit } from '@/records/saveFieldEdit';

import { listAppointmentQuestions } from './queries';

export type Question = StoredRecord<'questions'>;

type NewQuestion = Pick<QuestionContent, 'text'> & Partial<QuestionContent>;

/** By default a question is unanswered, unlinked and last in its list. */
export function buildQuestionContent(question: NewQuestion): QuestionContent {
  return {
    answered: false,
    answer: null,
    appointmentId: null,
    parentType: null,
    parentId: null,
    trialId: null,
    sortOrder: Date.now(),
    ...question,
  };
}

/** Replaces any question that already has id. text has at most 1,000 characters. */
export function addQuestion(store: Store, question: NewQuestion, id = createId()): Promise<void> {
  return saveRecord(store, 'questions', id, buildQuestionContent(question));
}

export function toggleAnswered(store: Store, { id, answered }: Question): Promise<void> {
  return updateRecord(store, 'questions', id, { answered: !answered });
}

/** Starting an answer also marks the question as answered. */
export function saveAnswer(
  store: Store,
  id: string,
  baseAnswer: string | null,
  answer: string | null,
): Promise<void> {
  const fields = baseAnswer === null && answer !== null ? { answer, answered: true } : { answer };
  return saveFieldEdit(store, 'questions', id, { answer: baseAnswer }, fields);
}

/** Swaps a question with its neighbour in the list of appointmentId. */
export async function moveQuestion(
  store: Store,
  appointmentId: string,
  questionId: string,
  offset: -1 | 1,
): Promise<void> {
  const items = await listAppointmentQuestions(store, appointmentId);
  const questions = items.map((item) => item.question);
  const sortOrders = questions.map((question) => question.sortOrder);
  const oldIndex = questions.findIndex((question) => question.id === questionId);
  if (oldIndex === -1 || !questions[oldIndex + offset]) return;
  questions.splice(oldIndex + offset, 0, ...questions.splice(oldIndex, 1));

  // Reusing the values writes only two rows, unless equal values have to be separated.
  let sortOrder = -Infinity;
  for (const [index, question] of questions.entries()) {
    sortOrder = Math.max(sortOrders[index]!, sortOrder + 1);
    if (sortOrder !== question.sortOrder) {
      await updateRecord(store, 'questions', question.id, { sortOrder });
    }
  }
}

/** Moves the unanswered questions of one appointment to another. */
export async function carryQuestionsForward(
  store: Store,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const { question } of await listAppointmentQuestions(store, sourceId)) {
    if (!question.answered) await assignQuestion(store, question, targetId);
  }
}

/** Moves a question to targetId. If it has no origin, its previous appointment becomes that. */
export function assignQuestion(
  store: Store,
  { id, appointmentId, parentId, trialId }: Question,
  targetId: string,
): Promise<void> {
  const gainsOrigin = appointmentId !== null && parentId === null && trialId === null;
  return updateRecord(store, 'questions', id, {
    appointmentId: targetId,
    ...(gainsOrigin && { parentType: 'appointment', parentId: appointmentId }),
  });
}
