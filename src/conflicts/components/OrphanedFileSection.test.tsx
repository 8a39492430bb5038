import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { listAttachments } from '@/attachments/repository';
import { createId } from '@/db/ids';
import { deleteRecord, saveRecord } from '@/db/records';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { buildTreatment } from '@test/factories/diary';
import { pressControl, renderApp } from '@test/renderApp';

const biopsyId = createId();
let fixture: TreatmentFixture;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
  await fixture.addRemoteFile({ title: 'Letter' });
  await deleteRecord(fixture.store, 'treatments', fixture.parent.parentId);
  await saveRecord(fixture.store, 'treatments', biopsyId, buildTreatment({ title: 'Biopsy' }));
});

async function moveFile() {
  await renderApp(fixture, '/conflicts');
  await pressControl('Move to another record');
  await pressControl(/^Biopsy/);
}

it('leads from Home to a deleted record’s surviving file', async () => {
  await renderApp(fixture);

  await pressControl('Review');

  expect(await screen.findByRole('button', { name: 'Options for Letter' })).toBeVisible();
});

it('moves the file to another record', async () => {
  await moveFile();

  await screen.findByText('File moved');
  expect(await listAttachments(fixture.store, biopsyId)).toMatchObject([{ title: 'Letter' }]);
  expect(await fixture.listAttachments()).toEqual([]);
});

it('keeps the file if it cannot be moved', async () => {
  const error = new ApiError('network', 'Network Error');
  fixture.services.attachmentApi.downloadContent.mockRejectedValue(error);

  await moveFile();

  await screen.findByText('The file was not moved');
  expect(await fixture.listAttachments()).toHaveLength(1);
});
