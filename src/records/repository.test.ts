import { createId } from '@/db/ids';
import { deleteRecord, getRecord, saveRecord, updateRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { listConflictCopies } from '@/sync/repository';
import { createStore } from '@test/createStore';
import { buildAttachment } from '@test/factories/attachments';
import { buildTreatment } from '@test/factories/diary';

import { deleteRecordWithAttachments, saveEdit } from './repository';

const id = createId();
const baseContent = buildTreatment();
let store: Store;

beforeEach(async () => {
  store = await createStore();
  await saveRecord(store, 'treatments', id, baseContent);
});

const saveNotes = (notes: string) =>
  saveEdit(store, 'treatments', id, baseContent, { ...baseContent, notes });

it('keeps a change to another field made while the editor was open', async () => {
  await updateRecord(store, 'treatments', id, { title: 'Biopsy' });

  await saveNotes('Edited');

  expect(await getRecord(store, 'treatments', id)).toMatchObject({
    title: 'Biopsy',
    notes: 'Edited',
  });
});

it('copies a change to the same field made while the editor was open', async () => {
  await updateRecord(store, 'treatments', id, { notes: 'Concurrent' });

  await saveNotes('Edited');

  expect(await listConflictCopies(store)).toMatchObject([
    { recordContent: { notes: 'Concurrent' } },
  ]);
});

it('restores a record that was deleted while the editor was open', async () => {
  await deleteRecord(store, 'treatments', id);

  await saveNotes('Edited');

  expect(await getRecord(store, 'treatments', id)).toMatchObject({ notes: 'Edited' });
});

it('deletes a record’s attachments with it', async () => {
  const attachmentId = createId();
  await saveRecord(store, 'attachments', attachmentId, buildAttachment(id));

  await deleteRecordWithAttachments(store, 'treatments', id);

  expect(await getRecord(store, 'attachments', attachmentId)).toBeNull();
});
