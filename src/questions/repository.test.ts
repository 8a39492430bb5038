import type { QuestionContent } from '@/api/generated/types.gen';
import { getToday } from '@/dates/calendar';
import { deleteRecord, getRecord, updateRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { listConflictCopies } from '@/sync/repository';
import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import {
  buildAppointment,
  buildQuestion,
  buildTreatment,
  getInstantInDays,
} from '@test/factories/diary';

import { getLinkedQuestion, listAppointmentQuestions, listQuestions } from './queries';
import { carryQuestionsForward, moveQuestion, saveAnswer } from './repository';

let store: Store;
let appointmentId: string;
let nextId: string;

function createQuestion(overrides: Partial<QuestionContent> = {}) {
  return createRecord(store, 'questions', buildQuestion({ appointmentId, ...overrides }));
}

async function listIds(listedAppointmentId = appointmentId) {
  return (await listAppointmentQuestions(store, listedAppointmentId)).map(({ id }) => id);
}

beforeEach(async () => {
  store = await createStore();
  appointmentId = await createRecord(store, 'appointments', buildAppointment());
  const next = buildAppointment({ title: 'Review', startsAt: getInstantInDays(7) });
  nextId = await createRecord(store, 'appointments', next);
});

describe('moveQuestion', () => {
  it.each([
    ['distinct', [1, 2, 3]],
    ['equal', [5, 5, 5]],
  ])('swaps neighbours whose sortOrder values are %s', async (_, sortOrders) => {
    for (const sortOrder of sortOrders) await createQuestion({ sortOrder });
    const [first, second, third] = await listIds();

    await moveQuestion(store, appointmentId, third!, -1);

    expect(await listIds()).toEqual([first, third, second]);
  });

  it('does not move the first question up', async () => {
    const ids = [await createQuestion({ sortOrder: 1 }), await createQuestion({ sortOrder: 2 })];

    await moveQuestion(store, appointmentId, ids[0]!, -1);

    expect(await listIds()).toEqual(ids);
  });
});

describe('carryQuestionsForward', () => {
  it('moves only unanswered questions', async () => {
    const answeredId = await createQuestion({ answered: true });
    const unansweredId = await createQuestion();

    await carryQuestionsForward(store, appointmentId, nextId);

    expect([await listIds(), await listIds(nextId)]).toEqual([[answeredId], [unansweredId]]);
  });

  it('makes the source the origin of a question that has none', async () => {
    const id = await createQuestion();

    await carryQuestionsForward(store, appointmentId, nextId);

    expect(await getLinkedQuestion(store, id)).toMatchObject({ parentTitle: 'MRI results' });
  });

  it('keeps an existing origin', async () => {
    const parentId = await createRecord(store, 'treatments', buildTreatment());
    const id = await createQuestion({ parentType: 'treatment', parentId });

    await carryQuestionsForward(store, appointmentId, nextId);

    expect(await getLinkedQuestion(store, id)).toMatchObject({ parentTitle: 'Craniotomy' });
  });
});

describe('saveAnswer', () => {
  it('marks the question as answered when its answer is started', async () => {
    const id = await createQuestion();

    await saveAnswer(store, id, null, 'No');

    expect(await getRecord(store, 'questions', id)).toMatchObject({ answer: 'No', answered: true });
  });

  it('leaves an unticked question unanswered when its answer is extended', async () => {
    const id = await createQuestion({ answer: 'Not sure' });

    await saveAnswer(store, id, 'Not sure', 'Not sure yet');

    expect(await getRecord(store, 'questions', id)).toMatchObject({ answered: false });
  });

  it('keeps an answer that arrived during typing as a conflict copy', async () => {
    const id = await createQuestion({ answer: 'From the tablet' });

    await saveAnswer(store, id, null, 'From the phone');

    expect(await listConflictCopies(store)).toMatchObject([
      { recordContent: { answer: 'From the tablet' } },
    ]);
  });
});

describe('listQuestions', () => {
  const listGroups = async () =>
    (await listQuestions(store, getToday(), 10)).map(({ id, group }) => [id, group]);

  it('orders planned questions by appointment, before unplanned and answered ones', async () => {
    const answeredId = await createQuestion({ answered: true });
    const unplannedId = await createQuestion({ appointmentId: null });
    const laterId = await createQuestion({ appointmentId: nextId });
    const soonerId = await createQuestion();

    expect(await listGroups()).toEqual([
      [soonerId, 'planned'],
      [laterId, 'planned'],
      [unplannedId, 'unplanned'],
      [answeredId, 'answered'],
    ]);
  });

  it.each([
    ['deleted', () => deleteRecord(store, 'appointments', appointmentId)],
    ['done', () => updateRecord(store, 'appointments', appointmentId, { status: 'done' })],
    ['past', () => updateRecord(store, 'appointments', appointmentId, { startsAt: 0 })],
  ])('lists a question as unplanned once its appointment is %s', async (_, changeAppointment) => {
    const id = await createQuestion();

    await changeAppointment();

    expect(await listGroups()).toEqual([[id, 'unplanned']]);
  });
});
