import { screen } from '@testing-library/react-native';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildAppointment } from '@test/factories/diary';
import {
  createCarerDevice,
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
} from '@test/renderApp';

it.each([
  ['Treatments', 'Add a treatment'],
  ['Appointments', 'Add an appointment'],
  ['Medications', 'Add a medication'],
  ['Questions', 'Add a question'],
])('offers to add a record in the empty %s tab', async (tab, buttonName) => {
  await renderApp(await createPatientDevice(), '/diary');

  await pressControl(tab, 'tab');

  expect(await screen.findByRole('button', { name: buttonName })).toBeVisible();
});

it('lists a record as soon as it is saved', async () => {
  await renderApp(await createPatientDevice(), '/diary');
  await pressControl('Questions', 'tab');
  await pressControl('Add');
  await fillField('Your question', 'Can I swim?');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Can I swim/ })).toBeVisible();
});

it('marks a record that has not synced', async () => {
  const device = await createPatientDevice();
  device.services.syncApi.errorCode = 'network';
  await saveRecord(device.store, 'appointments', createId(), buildAppointment());

  await renderApp(device, '/diary');

  expect(await screen.findByText('Not synced')).toBeVisible();
});

it('shows a carer only the granted tabs', async () => {
  await renderApp(await createCarerDevice({ areas: ['questions'], permission: 'add' }), '/diary');

  expect(await screen.findByRole('tab', { name: 'Questions' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Medications' })).toBeNull();
});

it('groups past appointments by month', async () => {
  const device = await createPatientDevice();
  const startsAt = new Date(2020, 11, 29).getTime();
  await saveRecord(device.store, 'appointments', createId(), buildAppointment({ startsAt }));

  await renderApp(device, '/diary');

  expect(await screen.findByRole('heading', { name: 'December 2020' })).toBeVisible();
});

it('opens a search result while offline', async () => {
  const device = await createPatientDevice();
  device.services.syncApi.errorCode = 'network';
  await saveRecord(device.store, 'appointments', createId(), buildAppointment({ notes: 'Café' }));
  await renderApp(device, '/diary');
  await fillField('Search notes, questions and files', 'cafe');

  await pressControl(/Café/);

  expect(await screen.findByRole('button', { name: 'Start appointment' })).toBeVisible();
});

it('says so when a search finds nothing', async () => {
  await renderApp(await createPatientDevice(), '/diary');

  await fillField('Search notes, questions and files', 'scan');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});
