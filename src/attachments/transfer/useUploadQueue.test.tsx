import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { PDF_BYTES } from '@test/factories/attachments';
import { pressControl, renderApp } from '@test/renderApp';

let fixture: TreatmentFixture;
let api: TreatmentFixture['services']['attachmentApi'];

beforeEach(async () => {
  fixture = await createTreatmentFixture();
  api = fixture.services.attachmentApi;
  await fixture.importPdf();
});

const expectFileOnServer = () =>
  waitFor(() => expect([...api.files.values()]).toEqual([PDF_BYTES]));

function stallNextUpload() {
  api.uploadContent.mockImplementationOnce((_key, _file, { onProgress }) => {
    onProgress(0.4);
    return new Promise(() => {});
  });
}

it('shows an upload’s progress', async () => {
  stallNextUpload();

  await renderApp(fixture, fixture.path);

  expect(await screen.findByText('Uploading, 40%')).toBeVisible();
});

it('uploads after a restart what termination interrupted', async () => {
  stallNextUpload();
  await renderApp(fixture, fixture.path);
  await screen.findByText('Uploading, 40%');
  await screen.unmountAsync();

  await renderApp(fixture, '/files');

  await expectFileOnServer();
});

it('shows an incomplete upload as failed, and sends the whole file on Retry', async () => {
  const uploadContent = api.uploadContent.getMockImplementation();
  api.uploadContent.mockRejectedValue(new ApiError('file_incomplete', 'Received 2048 bytes', 422));
  await renderApp(fixture, fixture.path);
  await screen.findByText('Upload failed');
  expect(screen.getByText(/^Only part of it arrived/)).toBeVisible();
  api.uploadContent.mockImplementation(uploadContent);

  await pressControl('Retry');

  await expectFileOnServer();
});

describe('a PDF attached offline, after the cache is cleared and the app’s directory moves', () => {
  beforeEach(() => {
    fixture.services.fileStorage.cache.clear();
    fixture.services.fileStorage.rootUri = 'file:///moved';
  });

  it('opens', async () => {
    const { documentViewer, fileStorage, syncApi } = fixture.services;
    syncApi.errorCode = 'network';
    await renderApp(fixture, fixture.path);

    await pressControl(/^letter/);

    await waitFor(() => expect(documentViewer.openPdf).toHaveBeenCalled());
    expect(fileStorage.cache.get(documentViewer.openPdf.mock.lastCall![0])).toEqual(PDF_BYTES);
  });

  it('uploads', async () => {
    await renderApp(fixture, fixture.path);

    await expectFileOnServer();
  });
});
