import { screen } from '@testing-library/react-native';

import { createPatientDevice, pressControl, renderApp } from '@test/renderApp';

async function renderWithSyncError(errorCode: string) {
  const device = await createPatientDevice();
  device.services.syncApi.errorCode = errorCode;
  await renderApp(device);
}

it('counts the waiting changes while the server is unreachable', async () => {
  await renderWithSyncError('network');

  expect(await screen.findByText(/1 change is saved on this phone/)).toBeVisible();
});

it('offers sign-in with the same address after a 401', async () => {
  await renderWithSyncError('unauthenticated');

  await pressControl('Sign in');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('sam@example.com');
});
