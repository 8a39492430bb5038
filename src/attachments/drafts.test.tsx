import { screen, waitFor } from '@testing-library/react-native';

import {
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createPatientDevice();
  await renderApp(device, '/treatments/new');
  await pressControl('Record a voice note');
  await screen.findByText('Recording');
  device.services.recorder.captureAudio(20);
  await screen.findByText('0:20');
});

const findVoiceNote = () => screen.findByRole('button', { name: /^Play Voice note/ });

async function stopRecording() {
  await pressControl('Stop and save');
  await findVoiceNote();
}

async function restartApp() {
  await screen.unmountAsync();
  await renderApp(device, '/treatments/new');
}

it('restores a note and its audio after termination', async () => {
  await fillField('Notes', 'Ask about the scar');
  await stopRecording();

  await restartApp();

  expect(await screen.findByDisplayValue('Ask about the scar')).toBeVisible();
  expect(await findVoiceNote()).toBeVisible();
});

it('restores audio that was still being recorded, with nothing typed', async () => {
  await restartApp();

  expect(await findVoiceNote()).toBeVisible();
});

it('sends a draft’s attachment only once the record is saved', async () => {
  const { attachmentApi, syncApi } = device.services;
  await stopRecording();
  await fillField('Name', 'Biopsy');
  expect(syncApi.log.map(({ row }) => row.table)).not.toContain('attachments');

  await pressControl('Save');

  await waitFor(() => expect(attachmentApi.files.size).toBe(1));
});

it('sends a voice note that was still being recorded at Save', async () => {
  await fillField('Name', 'Biopsy');
  await pressControl('Save');
  await screen.findByText('Saved');

  await pressControl('Stop and save');

  await waitFor(() => expect(device.services.attachmentApi.files.size).toBe(1));
});

it('deletes the files of a discarded draft', async () => {
  await stopRecording();
  await pressControl('Close');

  await pressControl(/^Discard/);

  await waitFor(() => expect(device.services.fileStorage.files.size).toBe(0));
});
