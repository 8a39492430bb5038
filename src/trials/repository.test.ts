import { createId } from '@/db/ids';
import { getRecord, saveRecord, updateRecord } from '@/db/records';
import { questions } from '@/db/schema/questions';
import type { Store } from '@/db/store';
import { createStore } from '@test/createStore';
import { buildAttachment } from '@test/factories/attachments';

import { getQuestionId, listSavedTrials, removeSavedTrial, saveTrial } from './repository';

const TRIAL = { trialId: 'NCT00000001', title: 'A tablet' };

let store: Store;
let questionId: string;

beforeEach(async () => {
  store = await createStore();
  questionId = getQuestionId(store.accountId, TRIAL.trialId);
  await saveTrial(store, TRIAL);
});

async function removeTrial() {
  const [savedTrial] = await listSavedTrials(store);
  await removeSavedTrial(store, savedTrial!);
}

it('keeps one question when a trial is saved twice', async () => {
  await saveTrial(store, TRIAL);

  expect(await store.db.select().from(questions)).toMatchObject([
    { text: 'Ask my team about “A tablet”', trialId: 'NCT00000001' },
  ]);
});

it('deletes an unedited question with its trial', async () => {
  await removeTrial();

  expect(await listSavedTrials(store)).toEqual([]);
  expect(await getRecord(store, 'questions', questionId)).toBeNull();
});

it.each([
  { text: 'Is it for me?' },
  { answer: 'Not yet' },
  { answered: true },
  { appointmentId: 'id' },
])('keeps a question that was changed to %p', async (changes) => {
  await updateRecord(store, 'questions', questionId, changes);

  await removeTrial();

  expect(await getRecord(store, 'questions', questionId)).toMatchObject(changes);
});

it('keeps a question that has an attachment', async () => {
  const attachment = buildAttachment(questionId, { parentType: 'question' });
  await saveRecord(store, 'attachments', createId(), attachment);

  await removeTrial();

  expect(await getRecord(store, 'questions', questionId)).not.toBeNull();
});

it('keeps the answer when a removed trial is saved again', async () => {
  await updateRecord(store, 'questions', questionId, { answer: 'Not yet' });
  await removeTrial();

  await saveTrial(store, TRIAL);

  expect(await getRecord(store, 'questions', questionId)).toMatchObject({ answer: 'Not yet' });
});

it('saves to the account while a shared patient is selected', async () => {
  await saveTrial({ ...store, ownerId: createId() }, { trialId: 'NCT00000002', title: 'Other' });

  const rows = await store.db.select().from(questions);
  expect(rows.map((row) => row.ownerId)).toEqual([store.accountId, store.accountId]);
});
