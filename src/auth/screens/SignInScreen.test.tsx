import { screen } from '@testing-library/react-native';

import { requestCode, verifyCode } from '@/api/generated/sdk.gen';
import { createId } from '@/db/ids';
import { buildProfile } from '@test/factories/profiles';
import { mockFailureOnce, mockResponse } from '@test/mockApi';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services';

beforeEach(async () => {
  mockResponse(requestCode, { expiresInSeconds: 600 });
  mockResponse(verifyCode, { token: 'token', profile: { ...buildProfile(), id: createId() } });
  await renderApp({ services: createTestServices() });
  await pressControl('Sign in with e-mail');
});

async function submitEmail(email = 'sam@example.com') {
  await fillField('E-mail address', email);
  await pressControl('Send code');
}

it('normalises the case and spaces of the address', async () => {
  await submitEmail(' Sam@Example.com ');

  expect(await screen.findByText(/We sent a code to sam@example.com\./)).toBeVisible();
});

it('explains a malformed address', async () => {
  await submitEmail('sam');

  expect(await screen.findByText(/does not look like an e-mail address/)).toBeVisible();
});

it('continues after Retry when the server was unreachable', async () => {
  mockFailureOnce(requestCode, 'network');
  await submitEmail();

  await pressControl('Retry');

  expect(await screen.findByText('Check your e-mail')).toBeVisible();
});

it('submits a pasted code without its spaces', async () => {
  await submitEmail();

  await fillField('6-digit code', ' 123 456\n');

  await screen.findByText('Getting your diary');
  expect(verifyCode).toHaveBeenCalledWith({ body: { email: 'sam@example.com', code: '123456' } });
});

it('explains a wrong code', async () => {
  mockFailureOnce(verifyCode, 'invalid_code');
  await submitEmail();

  await fillField('6-digit code', '123456');

  expect(await screen.findByText(/That code is not right/)).toBeVisible();
});

it('requests a new code', async () => {
  await submitEmail();

  await pressControl('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(requestCode).toHaveBeenCalledTimes(2);
});
