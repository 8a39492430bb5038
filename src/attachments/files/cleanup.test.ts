import { deleteRecord } from '@/db/records';
import { attachments } from '@/db/schema/attachments';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { createCarerDevice } from '@test/renderApp';

import { MAX_DOWNLOAD_CACHE_BYTES, MAX_PDF_BYTES } from '../limits';
import type { Attachment } from '../repository';
import { deleteUnusedFiles } from './cleanup';
import { getFilePath, readAttachment } from './localFiles';

const OVERFLOWING_FILE_COUNT = MAX_DOWNLOAD_CACHE_BYTES / MAX_PDF_BYTES + 1;

let fixture: TreatmentFixture;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const runCleanup = (isSynced = true) => deleteUnusedFiles(fixture.context, async () => isSynced);
const countFiles = () => fixture.services.fileStorage.files.size;

async function openFile(attachment: Attachment) {
  jest.advanceTimersByTime(1_000);
  await readAttachment(fixture.context, attachment);
}

async function overfillCache() {
  const downloads = [];
  for (let index = 0; index < OVERFLOWING_FILE_COUNT; index++) {
    const attachment = await fixture.addRemoteFile({ sizeBytes: MAX_PDF_BYTES });
    await openFile(attachment);
    downloads.push(attachment);
  }
  await fixture.markRowsSynced();
  return downloads;
}

it('evicts the least recently opened download', async () => {
  const downloads = await overfillCache();
  await openFile(downloads[0]!);

  await runCleanup();

  const { files } = fixture.services.fileStorage;
  const evicted = downloads.filter((row) => !files.has(getFilePath(fixture.context, row)));
  expect(evicted).toEqual([downloads[1]]);
});

it('never evicts a file that is waiting to upload', async () => {
  await fixture.importPdf();
  await fixture.store.db.update(attachments).set({ sizeBytes: 2 * MAX_DOWNLOAD_CACHE_BYTES });
  await fixture.markRowsSynced();

  await runCleanup();

  expect(countFiles()).toBe(1);
});

it('never evicts a download that a restored server lacks', async () => {
  await overfillCache();
  await fixture.store.db.update(attachments).set({ uploadState: 'pending' });

  await runCleanup();

  expect(countFiles()).toBe(OVERFLOWING_FILE_COUNT);
});

it('deletes the file of a deleted attachment', async () => {
  await fixture.importPdf();
  const [attachment] = await fixture.listAttachments();
  await deleteRecord(fixture.store, 'attachments', attachment!.id);

  await runCleanup();

  expect(countFiles()).toBe(0);
});

it('keeps a carer’s original while a changed grant has dropped its row', async () => {
  const device = await createCarerDevice({ areas: ['treatments'], permission: 'add' });
  fixture = await createTreatmentFixture(device);
  await fixture.importPdf();
  await fixture.store.db.delete(attachments);

  await runCleanup(false);

  expect(countFiles()).toBe(1);
});
