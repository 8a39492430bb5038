import { screen } from '@testing-library/react-native';

import { createRecord } from '@test/createRecord';
import { buildTreatment } from '@test/factories/diary';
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
});

async function resumeDraftAfterRestart() {
  await screen.unmountAsync();
  await renderApp(device, '/diary');
  await pressControl('Continue');
}

it('restores a note and a voice note after the app is terminated before Save', async () => {
  await renderApp(device, '/appointments/new');
  await fillField('Notes', 'Ask about driving');
  await pressControl('Record a voice note');
  await screen.findByText('Recording');
  device.services.recorder.captureAudio(20);
  await pressControl('Stop and save');
  await screen.findByText('Voice note saved');

  await resumeDraftAfterRestart();

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Ask about driving');
  expect(await screen.findByRole('button', { name: /^Play Voice note/ })).toBeVisible();
});

it('restores an edit of an existing record', async () => {
  const id = await createRecord(device.store, 'treatments', buildTreatment());
  await renderApp(device, `/treatments/${id}/edit`);
  await fillField('Notes', 'Healing well');

  await resumeDraftAfterRestart();

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Healing well');
});

it('restores a question that was started from a record', async () => {
  const id = await createRecord(device.store, 'treatments', buildTreatment());
  await renderApp(device, `/treatments/${id}`);
  await pressControl('Add a question');
  await fillField('Your question', 'When can I wash');

  await resumeDraftAfterRestart();

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('When can I wash');
});
