import { screen, waitFor } from '@testing-library/react-native';

import { createTreatmentFixture } from '@test/attachments';
import { PDF_BYTES } from '@test/factories/attachments';
import { createCarerDevice, pressControl, renderApp } from '@test/renderApp';

const PATH = '/settings/export';

it('opens the share sheet with a complete archive', async () => {
  const fixture = await createTreatmentFixture();
  await renderApp(fixture, PATH);

  await pressControl('Make a full copy');

  await screen.findByText('Your full copy is ready');
  expect(fixture.services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/Linnet diary \d{4}-\d\d-\d\d\.zip$/),
    'application/zip',
  );
});

it('names a missing file before it shares the archive', async () => {
  const fixture = await createTreatmentFixture();
  await fixture.addRemoteFile({ title: 'Scan report', uploadState: 'pending' });
  await renderApp(fixture, PATH);

  await pressControl('Make a full copy');

  await screen.findByText('Scan report');
  expect(fixture.services.shareSheet.shareFile).not.toHaveBeenCalled();
});

it('shares an incomplete archive on request', async () => {
  const fixture = await createTreatmentFixture();
  await fixture.addRemoteFile({ uploadState: 'pending' });
  await renderApp(fixture, PATH);
  await pressControl('Make a full copy');

  await pressControl('Save it anyway');

  await waitFor(() => expect(fixture.services.shareSheet.shareFile).toHaveBeenCalled());
});

it('says that other phones’ changes may be missing when it cannot sync', async () => {
  const fixture = await createTreatmentFixture();
  fixture.services.syncApi.errorCode = 'network';
  await renderApp(fixture, PATH);

  await pressControl('Make a PDF');

  expect(await screen.findByText(/^We could not sync first/)).toBeVisible();
});

it('explains a failure on a full phone', async () => {
  const fixture = await createTreatmentFixture();
  fixture.services.fileStorage.isFull = true;
  await renderApp(fixture, PATH);

  await pressControl('Make a full copy');

  expect(await screen.findByText('We could not make your copy')).toBeVisible();
});

it('deletes the partial archive after Cancel', async () => {
  const fixture = await createTreatmentFixture();
  const { attachmentApi, fileStorage } = fixture.services;
  await fixture.addRemoteFile();
  let finishDownload = () => {};
  attachmentApi.downloadContent.mockReturnValue(
    new Promise((resolve) => (finishDownload = () => resolve(PDF_BYTES))),
  );
  await renderApp(fixture, PATH);
  await pressControl('Make a full copy');
  await screen.findByText('Adding file 1 of 1');

  await pressControl('Cancel');
  finishDownload();

  await waitFor(() => expect(fileStorage.cache.size).toBe(0));
});

it('leaves the selected patient’s records out of a carer’s PDF', async () => {
  const device = await createCarerDevice({ areas: ['treatments'], permission: 'read' });
  await renderApp(await createTreatmentFixture(device), PATH);

  await pressControl('Make a PDF');

  await screen.findByText('Your PDF is ready');
  expect(device.services.printer.sharePdf.mock.calls[0]![0]).not.toContain('Craniotomy');
});
