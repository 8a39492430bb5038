import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildAppointment } from '@test/factories/diary';
import { buildMedication } from '@test/factories/medications';
import { createPatientDevice, renderApp } from '@test/renderApp';

it('lists each of today’s doses', async () => {
  const device = await createPatientDevice();
  await saveRecord(device.store, 'medications', createId(), buildMedication());

  await renderApp(device);

  expect(await screen.findAllByText('Levetiracetam 500 mg')).toHaveLength(2);
});

it('skips a cancelled appointment when choosing the next', async () => {
  const device = await createPatientDevice();
  const later = buildAppointment({
    title: 'Blood test',
    startsAt: addDays(Date.now(), 5).getTime(),
  });
  await saveRecord(
    device.store,
    'appointments',
    createId(),
    buildAppointment({ status: 'cancelled' }),
  );
  await saveRecord(device.store, 'appointments', createId(), later);

  await renderApp(device);

  expect(await screen.findByText('Blood test')).toBeVisible();
});
