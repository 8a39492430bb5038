import { screen, waitFor } from '@testing-library/react-native';

import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { pressControl, renderApp } from '@test/renderApp';

let fixture: TreatmentFixture;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
  await fixture.addRemoteFile({ title: 'Letter' });
  await fixture.addRemoteFile({ title: 'Advice', kind: 'voice', durationSec: 20 });
  await renderApp(fixture, '/files');
  await screen.findByText('Advice');
});

it('filters by kind', async () => {
  await pressControl('PDFs', 'tab');

  await waitFor(() => expect(screen.queryByText('Advice')).not.toBeOnTheScreen());
  expect(await screen.findByText('Letter')).toBeVisible();
});

it('names the kind that has no files', async () => {
  await pressControl('Photos', 'tab');

  expect(await screen.findByText('No photos yet')).toBeVisible();
});

it('leads to a file’s record', async () => {
  await pressControl(/^Letter/);

  expect(await screen.findByRole('heading', { name: 'Craniotomy' })).toBeVisible();
});

it('plays a voice note without leaving the list', async () => {
  await pressControl('Play Advice');

  expect(await screen.findByText('0:00 of 0:20')).toBeVisible();
});

it('downloads no voice note or PDF until it is opened', () => {
  expect(fixture.services.attachmentApi.downloadContent).not.toHaveBeenCalled();
});
