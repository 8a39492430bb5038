import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { revokeSession } from '@/api/generated/sdk.gen';
import { createId } from '@/db/ids';
import { saveDraft } from '@/records/drafts';
import { createTreatmentFixture } from '@test/attachments';
import { createRecord } from '@test/createRecord';
import { buildEntry } from '@test/factories/trackers';
import { mockFailureOnce, mockResponse } from '@test/mockApi';
import { createCarerDevice, createPatientDevice, pressControl, renderApp } from '@test/renderApp';

const PATH = '/settings/sign-out';

beforeEach(() => mockResponse(revokeSession, undefined));

it('signs out in one press when everything has synced', async () => {
  await renderApp(await createPatientDevice(), PATH);
  await screen.findByText('Everything is saved');

  await pressControl('Sign out');

  await screen.findByText('Sign in with e-mail');
  expect(revokeSession).toHaveBeenCalledTimes(1);
});

it('signs out offline once the loss of a change is confirmed', async () => {
  const device = await createPatientDevice();
  device.services.syncApi.errorCode = 'network';
  mockFailureOnce(revokeSession, 'network');
  await renderApp(device, PATH);

  await pressControl('Sign out anyway');
  await pressControl('Sign out and lose it');

  expect(await screen.findByText('Sign in with e-mail')).toBeVisible();
});

it('counts a carer’s unsent entry as well as their own changes', async () => {
  const device = await createCarerDevice({ areas: ['mood'], permission: 'add' });
  device.services.syncApi.errorCode = 'network';
  await createRecord(device.store, 'entries', buildEntry(createId()));

  await renderApp(device, PATH);

  expect(await screen.findByText('2 changes have not synced')).toBeVisible();
});

it('warns about a file whose row has synced and whose upload has failed', async () => {
  const fixture = await createTreatmentFixture();
  fixture.services.attachmentApi.startUpload.mockRejectedValue(new ApiError('network', 'Offline'));
  await fixture.importPdf();
  await fixture.markRowsSynced();

  await renderApp(fixture, PATH);

  expect(await screen.findByText('1 file has not uploaded')).toBeVisible();
});

it('does not warn about a file that is waiting on another phone', async () => {
  const fixture = await createTreatmentFixture();
  await fixture.addRemoteFile({ uploadState: 'pending' });

  await renderApp(fixture, PATH);

  expect(await screen.findByText('Everything is saved')).toBeVisible();
});

it('warns about a draft', async () => {
  const device = await createPatientDevice();
  await saveDraft(device.store, {
    tableName: 'treatments',
    key: 'new',
    recordId: createId(),
    formValues: { title: 'Biopsy' },
    baseContent: null,
  });

  await renderApp(device, PATH);

  expect(await screen.findByText('1 draft is not saved')).toBeVisible();
});

it('warns that nothing can be checked while the session is expired', async () => {
  const device = await createPatientDevice();
  device.services.syncApi.errorCode = 'unauthenticated';

  await renderApp(device, PATH);

  expect(await screen.findByText('We cannot check that everything is saved')).toBeVisible();
});
