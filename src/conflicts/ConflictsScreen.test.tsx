import { screen } from '@testing-library/react-native';

import { createId } from '@/db/ids';
import { deleteRecord, getRecord, saveRecord } from '@/db/records';
import { buildTreatment } from '@test/factories/diary';
import { createPatientDevice, pressControl, renderApp, type TestDevice } from '@test/renderApp';

const recordId = createId();
let device: TestDevice;

beforeEach(async () => {
  device = await createPatientDevice();
  await saveRecord(device.store, 'treatments', recordId, buildTreatment({ notes: 'Winner' }));
  await saveRecord(device.store, 'conflictCopies', createId(), {
    recordTable: 'treatments',
    recordId,
    recordUpdatedAt: Date.now(),
    recordContent: buildTreatment({ notes: 'Loser' }),
  });
});

it('shows both versions', async () => {
  await renderApp(device);

  await pressControl('Review');

  expect(await screen.findByText('Winner')).toBeVisible();
  expect(screen.getByText('Loser')).toBeVisible();
});

it.each([
  ['Keep the version in use now', 'Winner'],
  ['Keep the other version', 'Loser'],
])('applies "%s"', async (buttonName, notes) => {
  await renderApp(device, '/conflicts');

  await pressControl(buttonName);

  await screen.findByText('Nothing to review');
  expect(await getRecord(device.store, 'treatments', recordId)).toMatchObject({ notes });
});

it('restores a deleted record from the other version', async () => {
  await deleteRecord(device.store, 'treatments', recordId);
  await renderApp(device, '/conflicts');

  await pressControl('Keep the other version');

  await screen.findByText('Nothing to review');
  expect(await getRecord(device.store, 'treatments', recordId)).toMatchObject({ notes: 'Loser' });
});

it('gives the reason for a rejected change', async () => {
  device.services.syncApi.pushRows = async () => ({
    rejections: [{ rowIndex: 1, code: 'invalid_row', message: '' }],
    conflictCopies: [],
  });

  await renderApp(device, '/conflicts');

  expect(await screen.findByText(/Something in it was not accepted/)).toBeVisible();
});
