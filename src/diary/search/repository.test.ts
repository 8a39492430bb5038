import { createId } from '@/db/ids';
import { deleteRecord, saveRecord, updateRecord } from '@/db/records';
import { searchTerms } from '@/db/schema/search';
import type { Store } from '@/db/store';
import { completeDraft } from '@/records/drafts';
import { deleteSyncedRows } from '@/sync/repository';
import { insertRecords } from '@test/benchmarks/measurement';
import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import { buildAttachment } from '@test/factories/attachments';
import { buildAppointment, buildQuestion, buildTreatment } from '@test/factories/diary';

import { searchRecords } from './repository';

let store: Store;

beforeEach(async () => {
  store = await createStore();
});

const addNotes = (notes: string) => createRecord(store, 'treatments', buildTreatment({ notes }));
const searchIds = async (query: string) =>
  (await searchRecords(store, query, 10)).map(({ id }) => id);

it.each([
  ['meniere', 'Ménière’s disease'],
  ['MÉNIÈRE', 'meniere'],
  ["crohn's", 'Crohn’s disease'],
  ['  results   blood ', 'Blood test results'],
  ['dexa', 'Dexamethasone'],
  ['scans', 'Book a scan'],
  ['xray', 'Chest X-ray'],
  ['0,5 mg', 'Down to 0.5mg'],
  ['МРТ', 'результаты мрт'],
  ['wound\u0000', 'The wound\u0000is healing'],
])('finds %j in %j', async (query, notes) => {
  const id = await addNotes(notes);

  expect(await searchIds(query)).toEqual([id]);
});

it.each(['blood scan', 'lood', '%', '_', '"', "' OR 1=1 --", ' '])(
  'does not find %j in "Blood test"',
  async (query) => {
    await addNotes('Blood test');

    expect(await searchIds(query)).toEqual([]);
  },
);

it('finds a question by its answer', async () => {
  const id = await createRecord(store, 'questions', buildQuestion({ answer: 'Tell the DVLA' }));

  expect(await searchIds('dvla')).toEqual([id]);
});

it('returns a file with the title of its record', async () => {
  await createRecord(store, 'attachments', buildAttachment(await addNotes('Notes')));

  expect(await searchRecords(store, 'letter', 10)).toMatchObject([
    { attachment: { kind: 'pdf' }, parentTitle: 'Craniotomy' },
  ]);
});

describe('a file attached to a draft', () => {
  const draft = { tableName: 'treatments', key: 'new', recordId: createId() } as const;
  const attachmentId = createId();

  beforeEach(() =>
    saveRecord(store, 'attachments', attachmentId, buildAttachment(draft.recordId), 'draft'),
  );

  it('is not found before the record is saved', async () => {
    expect(await searchIds('letter')).toEqual([]);
  });

  it('is found after the record is saved', async () => {
    await completeDraft(store, draft);

    expect(await searchIds('letter')).toEqual([attachmentId]);
  });
});

it('replaces the terms of an edited record', async () => {
  const id = await addNotes('Headache');

  await updateRecord(store, 'treatments', id, { notes: 'Nausea' });

  expect([await searchIds('headache'), await searchIds('nausea')]).toEqual([[], [id]]);
});

it('does not find a deleted record', async () => {
  await deleteRecord(store, 'treatments', await addNotes('Headache'));

  expect(await searchIds('headache')).toEqual([]);
});

it('does not find the records of another patient on the same phone', async () => {
  await createRecord({ ...store, ownerId: createId() }, 'treatments', buildTreatment());

  expect(await searchIds('craniotomy')).toEqual([]);
});

it('deletes the terms of rows that are dropped when a grant is revoked', async () => {
  await insertRecords(store, 'treatments', [buildTreatment()]);

  await deleteSyncedRows(store.db, store.ownerId);

  expect(await store.db.$count(searchTerms)).toBe(0);
});

it.each([20, 500])('returns the latest of %i matches first', async (matchCount) => {
  const contents = Array.from({ length: matchCount }, (_, startsAt) =>
    buildAppointment({ startsAt }),
  );
  const ids = await insertRecords(store, 'appointments', contents);

  expect(await searchIds('mri')).toEqual(ids.slice(-10).reverse());
});
