import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { createCarerDevice, fillField, pressControl, renderApp } from '@test/renderApp';

let fixture: TreatmentFixture;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
});

describe('a record with ten attachments', () => {
  beforeEach(async () => {
    await fixture.addRemoteFiles(10);
    await renderApp(fixture, fixture.path);
  });

  it.each(['Record a voice note', 'Add a photo', 'Add a PDF'])('refuses "%s"', async (name) => {
    await pressControl(name);

    expect(await screen.findByText(/^A record can hold 10 attachments/)).toBeVisible();
  });

  it('still takes a question', async () => {
    await pressControl('Add a question');

    expect(await screen.findByRole('heading', { name: 'New question' })).toBeVisible();
  });
});

it('gives both reasons when one file is empty and another is the eleventh', async () => {
  const { createPickedFile, services } = fixture;
  const emptyFile = createPickedFile('empty.pdf', new Uint8Array());
  services.filePicker.pickPdfs.mockResolvedValue([
    emptyFile,
    createPickedFile(),
    createPickedFile(),
  ]);
  await fixture.addRemoteFiles(9);
  await renderApp(fixture, fixture.path);

  await pressControl('Add a PDF');

  expect(await screen.findByText(/is empty.*can hold 10 attachments/)).toBeVisible();
});

describe('adding photos', () => {
  beforeEach(async () => {
    await renderApp(fixture, fixture.path);
    await pressControl('Add a photo');
  });

  it('takes several from the library at once', async () => {
    const files = [fixture.createPickedFile('1.heic'), fixture.createPickedFile('2.heic')];
    fixture.services.filePicker.pickImages.mockResolvedValue(files);

    await pressControl('Choose from your photos');

    expect(await screen.findByText('2 of 10')).toBeVisible();
  });

  it('explains a denied camera', async () => {
    fixture.services.filePicker.requestCameraPermission.mockResolvedValue(false);

    await pressControl('Take a photo');

    expect(await screen.findByText('Linnet cannot use the camera')).toBeVisible();
  });
});

describe('an attachment', () => {
  beforeEach(async () => {
    await fixture.addRemoteFile({ title: 'Letter' });
    await renderApp(fixture, fixture.path);
  });

  it('can be renamed', async () => {
    await pressControl('Options for Letter');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Rename' }));
    await fillField('File name', ' Scan report ');

    await pressControl('Save name');

    await screen.findByRole('button', { name: 'Options for Scan report' });
    expect(await fixture.listAttachments()).toMatchObject([{ title: 'Scan report' }]);
  });

  it('is shared under its title', async () => {
    await pressControl('Options for Letter');

    await pressControl('Share');

    const expected = ['file:///cache/outgoing/Letter.pdf', 'application/pdf'];
    await waitFor(() =>
      expect(fixture.services.shareSheet.shareFile).toHaveBeenCalledWith(...expected),
    );
  });

  it('is deleted after confirmation', async () => {
    await pressControl('Options for Letter');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Delete file' }));

    await pressControl('Delete');

    await screen.findByText('File deleted');
    expect(await fixture.listAttachments()).toEqual([]);
  });

  it('says that its first download needs the internet', async () => {
    const error = new ApiError('network', 'Network Error');
    fixture.services.attachmentApi.downloadContent.mockRejectedValue(error);

    await pressControl(/^Letter/);

    expect(await screen.findByText(/Connect to the internet, then try again/)).toBeVisible();
  });

  it('says so if the phone has no PDF app', async () => {
    fixture.services.documentViewer.openPdf.mockResolvedValue(false);

    await pressControl(/^Letter/);

    expect(await screen.findByText(/no app that shows PDFs/)).toBeVisible();
  });
});

it('offers a read-only carer no way to add or change files', async () => {
  const device = await createCarerDevice({ areas: ['treatments'], permission: 'read' });
  fixture = await createTreatmentFixture(device);
  await fixture.addRemoteFile({ title: 'Letter' });

  await renderApp(fixture, fixture.path);

  await screen.findByText('Letter');
  expect(screen.queryByRole('button', { name: /^(Add|Record|Options)/ })).toBeNull();
});
