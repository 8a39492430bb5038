import { screen } from '@testing-library/react-native';

import { deleteAccount } from '@/api/generated/sdk.gen';
import { mockFailureOnce, mockResponse } from '@test/mockApi';
import { createPatientDevice, pressControl, renderApp, type TestDevice } from '@test/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createPatientDevice();
  mockResponse(deleteAccount, undefined);
});

async function openConfirmationStep() {
  await renderApp(device, '/settings/delete-account');
  await pressControl('Continue to delete');
}

async function confirmDeletion() {
  await openConfirmationStep();
  await pressControl(/^I understand/, 'checkbox');
  await pressControl('Delete my account');
  await pressControl('Yes, delete everything');
}

it('disables deletion until the user has acknowledged it', async () => {
  await openConfirmationStep();

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('erases the phone once the server has deleted the account', async () => {
  await confirmDeletion();

  await screen.findByText('Your account has been deleted');
  expect(device.services.databaseFiles.files.size).toBe(0);
});

it('keeps the phone’s data when the request fails', async () => {
  mockFailureOnce(deleteAccount, 'network');

  await confirmDeletion();

  await screen.findByText(/^We could not reach Linnet/);
  expect(device.services.databaseFiles.files.size).toBe(1);
});

it('completes when an earlier attempt had already deleted the account', async () => {
  mockFailureOnce(deleteAccount, 'account_deleted');

  await confirmDeletion();

  expect(await screen.findByText('Your account has been deleted')).toBeVisible();
});

it('erases a phone whose sync reports that the account was deleted', async () => {
  device.services.syncApi.errorCode = 'account_deleted';

  await renderApp(device);

  await screen.findByText('Your account has been deleted');
  expect(device.services.databaseFiles.files.size).toBe(0);
});
