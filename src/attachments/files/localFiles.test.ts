import { deleteAccountFiles } from '@/session/accountFiles';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { PDF_BYTES } from '@test/factories/attachments';

import { createOutgoingCopy, readAttachment } from './localFiles';

let fixture: TreatmentFixture;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
});

it('downloads a file once, however often it is read', async () => {
  const attachment = await fixture.addRemoteFile();
  const readFile = () => readAttachment(fixture.context, attachment);
  await Promise.all([readFile(), readFile()]);

  expect(await readFile()).toEqual(PDF_BYTES);
  expect(fixture.services.attachmentApi.downloadContent).toHaveBeenCalledTimes(1);
});

it('does not cache a damaged download', async () => {
  const attachment = await fixture.addRemoteFile();
  fixture.services.attachmentApi.downloadContent.mockResolvedValueOnce(PDF_BYTES.slice(1));

  const read = readAttachment(fixture.context, attachment);

  await expect(read).rejects.toMatchObject({ code: 'checksum_mismatch' });
  expect(await readAttachment(fixture.context, attachment)).toEqual(PDF_BYTES);
});

it('deletes originals, downloads and the shared copy with the account', async () => {
  await fixture.importPdf();
  await createOutgoingCopy(fixture.context, await fixture.addRemoteFile());

  await deleteAccountFiles(fixture.services, fixture.store.accountId);

  const { files, cache } = fixture.services.fileStorage;
  expect([...files.keys(), ...cache.keys()]).toEqual([]);
});
