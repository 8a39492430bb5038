import { createHttpAttachmentApi } from '@/api/httpAttachmentApi';
import { importFiles } from '@/attachments/files/importFiles';
import { readAttachment } from '@/attachments/files/localFiles';
import { UploadQueue, useUploadStatuses } from '@/attachments/transfer/UploadQueue';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { deleteRecordWithAttachments } from '@/records/repository';
import type { Services } from '@/services/types';
import { listOrphanedAttachments } from '@/sync/orphanedAttachments';
import { buildPdfBytes } from '@test/factories/attachments';
import { buildTreatment } from '@test/factories/diary';
import { FakeFileStorage } from '@test/services/fileStorage';

import { generateEmail, SimulatedDevice } from './SimulatedDevice';

const parentId = createId();
let phone: Awaited<ReturnType<typeof signInWithFiles>>;
let tablet: typeof phone;

async function signInWithFiles(email: string) {
  const device = await SimulatedDevice.signIn(email);
  const { client, database, store } = device;
  const fileStorage = new FakeFileStorage();
  fileStorage.getFormValue = async (path) => new Blob([await fileStorage.readFile(path)]);
  const services: Partial<Services> = {
    fileStorage,
    attachmentApi: createHttpAttachmentApi(client),
  };
  const context = { ...store, database, services: services as Services, onChange() {} };
  const parent = { ownerId: store.ownerId, parentType: 'treatment', parentId } as const;
  const queue = new UploadQueue(context);
  return {
    store,
    fileStorage,
    queue,
    importPdf(sizeBytes: number) {
      const uri = fileStorage.addTemporaryFile(buildPdfBytes(sizeBytes));
      return importFiles(context, parent, 'pdf', [{ uri, name: 'letter.pdf' }]);
    },
    async readFiles() {
      const attachments = await device.listRecords('attachments');
      return Promise.all(attachments.map((attachment) => readAttachment(context, attachment)));
    },
    async syncAndUpload() {
      await device.runSync();
      await queue.retryUploads();
    },
  };
}

async function syncDevices(...devices: (typeof phone)[]) {
  for (const device of devices) await device.syncAndUpload();
}

beforeEach(async () => {
  const email = generateEmail();
  phone = await signInWithFiles(email);
  tablet = await signInWithFiles(email);
  await saveRecord(phone.store, 'treatments', parentId, buildTreatment());
  await syncDevices(phone, tablet);
});

afterEach(() => {
  phone.queue.stop();
  tablet.queue.stop();
});

it('keeps both files when two offline phones each add a tenth', async () => {
  for (let index = 0; index < 9; index++) await phone.importPdf(100);
  await syncDevices(phone, tablet);
  await phone.importPdf(200);
  await tablet.importPdf(300);

  await syncDevices(phone, tablet, phone);

  const expected = expect.arrayContaining([buildPdfBytes(200), buildPdfBytes(300)]);
  expect(await phone.readFiles()).toEqual(expected);
  expect(await tablet.readFiles()).toEqual(expected);
});

it('keeps for review a file added to a record that another phone deleted', async () => {
  await tablet.importPdf(100);
  await deleteRecordWithAttachments(phone.store, 'treatments', parentId);

  await syncDevices(phone, tablet, phone);

  expect(await listOrphanedAttachments(phone.store)).toMatchObject([{ title: 'letter' }]);
  expect(await phone.readFiles()).toEqual([buildPdfBytes(100)]);
});

describe('an upload that ends after 2,048 of 500,000 bytes', () => {
  beforeEach(async () => {
    await phone.importPdf(500_000);
    const truncatedFile = new Blob([buildPdfBytes(2_048)]);
    jest.spyOn(phone.fileStorage, 'getFormValue').mockResolvedValueOnce(truncatedFile);
    await syncDevices(phone);
  });

  it('is marked as failed', () => {
    expect(Object.values(useUploadStatuses.getState())).toMatchObject([
      { state: 'failed', error: { code: 'file_incomplete' } },
    ]);
  });

  it('arrives whole on the retry', async () => {
    await syncDevices(phone, tablet);

    expect(await tablet.readFiles()).toEqual([buildPdfBytes(500_000)]);
  });
});
