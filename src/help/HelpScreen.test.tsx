import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { saveMedication } from '@test/medications';
import {
  createCarerDevice,
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
} from '@test/renderApp';

it.each([
  ['GB', '999'],
  ['US', '911'],
  ['FR', '112'],
])('calls the emergency number of %s', async (country, phoneNumber) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(await createPatientDevice({ country }), '/help');

  await pressControl(`Call ${phoneNumber}`);

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(`tel:${phoneNumber}`));
});

it('says that nobody monitors the app', async () => {
  await renderApp(await createPatientDevice(), '/help');

  expect(await screen.findByText(/^Nobody monitors this app/)).toBeVisible();
});

it('lists current medications only', async () => {
  const device = await createPatientDevice();
  await saveMedication(device.store, [{}]);
  await saveMedication(device.store, [{ endDate: '2020-02-01' }], { name: 'Finished' });
  await saveMedication(device.store, [{}], { name: 'Stopped', active: false });

  await renderApp(device, '/help');

  expect(await screen.findByText(/500 mg$/)).toHaveTextContent('Levetiracetam 500 mg');
});

it('refuses a care team number that cannot be dialled', async () => {
  await renderApp(await createPatientDevice(), '/help/edit');
  await fillField('Phone number', 'ask at reception');

  await pressControl('Save');

  expect(await screen.findByText(/^That does not look like a phone number/)).toBeVisible();
});

it('does not show a carer’s own details as the patient’s', async () => {
  await renderApp(await createCarerDevice({ areas: ['mood'], permission: 'read' }), '/help');

  await screen.findByText(/^Sam’s care team, seizure plan and allergies are not on this phone/);
  expect(screen.queryByText('My allergies')).toBeNull();
});
