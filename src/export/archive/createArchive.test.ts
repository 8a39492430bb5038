import { strFromU8, unzipSync } from 'fflate';

import { zTreatmentContent } from '@/api/generated/zod.gen';
import { createId } from '@/db/ids';
import { TABLE_NAMES } from '@/db/tables';
import { saveDraft } from '@/records/drafts';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { insertRecords } from '@test/benchmarks/measurement';
import { buildPdfBytes, PDF_BYTES } from '@test/factories/attachments';
import { buildEntry } from '@test/factories/trackers';
import { createCarerDevice } from '@test/renderApp';

import { createArchive } from './createArchive';

let fixture: TreatmentFixture;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
});

async function exportArchive() {
  const { uri } = await createArchive(fixture.context, {
    fileName: 'Diary.zip',
    email: 'sam@example.com',
    isSynced: true,
    signal: new AbortController().signal,
    onProgress() {},
  });
  const files = unzipSync(await fixture.services.fileStorage.readTemporaryFile(uri));
  const attachmentPaths = Object.keys(files).filter((path) => path.startsWith('files/'));
  return {
    files,
    attachmentPaths,
    fileNames: attachmentPaths.map((path) => path.replace(/^files\/[\d-]+ /, '')),
    readJson: (path: string) => JSON.parse(strFromU8(files[path]!)),
  };
}

it('has a JSON array for every synced table', async () => {
  const { readJson } = await exportArchive();

  for (const table of TABLE_NAMES) expect(readJson(`records/${table}.json`)).toBeInstanceOf(Array);
});

it('states its format version', async () => {
  const { readJson } = await exportArchive();

  expect(readJson('manifest.json')).toMatchObject({ format: 'linnet-archive', version: 1 });
});

it('includes an unsynced row, with content that matches the API schema', async () => {
  const [row] = (await exportArchive()).readJson('records/treatments.json');

  expect(row.syncState).toBe('local');
  expect(zTreatmentContent.strict().parse(row.content).title).toBe('Craniotomy');
});

it('includes each row once when a table spans several pages', async () => {
  const contents = Array.from({ length: 2_001 }, () => buildEntry('tracker'));
  const ids = await insertRecords(fixture.store, 'entries', contents);

  const rows: { id: string }[] = (await exportArchive()).readJson('records/entries.json');

  expect(rows.map(({ id }) => id)).toEqual(ids.sort());
});

it('includes the text of a draft as typed', async () => {
  const formValues = { title: '"李明" <b>مريم</b> 🧠' };
  await saveDraft(fixture.store, {
    tableName: 'treatments',
    key: 'new',
    recordId: createId(),
    formValues,
    baseContent: null,
  });

  const { readJson } = await exportArchive();

  expect(readJson('records/drafts.json')).toMatchObject([{ formValues }]);
});

it('keeps two different files that are both named letter.pdf', async () => {
  await fixture.importPdf('letter.pdf', buildPdfBytes(100));
  await fixture.importPdf('letter.pdf', buildPdfBytes(2_500_000));

  const { files, attachmentPaths } = await exportArchive();

  expect(attachmentPaths.map((path) => files[path]!.length).sort()).toEqual([100, 2_500_000]);
});

it('numbers names that differ only in case', async () => {
  await fixture.addRemoteFile({ title: 'Letter' });
  await fixture.addRemoteFile({ title: 'LETTER' });

  const { fileNames } = await exportArchive();

  expect(fileNames.map((name) => name.toLowerCase())).toEqual(['letter.pdf', 'letter (2).pdf']);
});

it.each([
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['C:\\scan?*', 'C. scan.pdf'],
  ['...', 'file.pdf'],
  ['検査結果', '検査結果.pdf'],
])('names the file titled %s "%s"', async (title, expected) => {
  await fixture.addRemoteFile({ title });

  expect((await exportArchive()).fileNames).toEqual([expected]);
});

it('downloads a file that is not on this phone', async () => {
  await fixture.addRemoteFile();

  const { files, readJson } = await exportArchive();

  expect(files[readJson('records/attachments.json')[0].path]).toEqual(PDF_BYTES);
});

it('lists a file that cannot be fetched in the manifest', async () => {
  const { id } = await fixture.addRemoteFile({ title: 'Scan report' });
  fixture.services.attachmentApi.files.clear();

  const { readJson } = await exportArchive();

  expect(readJson('manifest.json').missingFiles).toMatchObject([
    { attachmentId: id, title: 'Scan report' },
  ]);
});

it('leaves a patient’s rows out of their carer’s archive', async () => {
  fixture = await createTreatmentFixture(
    await createCarerDevice({ areas: ['treatments'], permission: 'read' }),
  );

  expect((await exportArchive()).readJson('records/treatments.json')).toEqual([]);
});
