import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildAppointment } from '@test/factories/diary';
import { buildCycle, buildMedication } from '@test/factories/medications';
import { buildTracker } from '@test/factories/trackers';
import { saveMedication, setClock } from '@test/medications';
import { createCarerDevice, createPatientDevice, pressControl, renderApp } from '@test/renderApp';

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

it('suggests first steps until they are hidden', async () => {
  await renderApp(await createPatientDevice());

  await pressControl('Hide these suggestions');

  expect(await screen.findByText('Nothing due today')).toBeVisible();
});

describe('for a carer', () => {
  async function openHome(grant: Parameters<typeof createCarerDevice>[0]) {
    setClock('2027-06-01T08:00');
    const device = await createCarerDevice(grant);
    await saveMedication(device.store, [{}]);
    await saveMedication(device.store, [buildCycle(1, '2027-06-02', false)]);
    await saveMedication(device.store, [{ schedule: [] }], { asNeeded: true });
    await saveRecord(device.store, 'trackers', createId(), buildTracker());
    await renderApp(device);
  }

  it('does not say that nothing is due before the first pull', async () => {
    const device = await createCarerDevice({ areas: ['medications'], permission: 'read' });
    device.services.syncApi.errorCode = 'network';

    await renderApp(device);

    await screen.findByText(/Their diary is on its way/);
    expect(screen.queryByText('Nothing due today')).toBeNull();
  });

  it('shows doses without a control that changes them', async () => {
    await openHome({ areas: ['medications'], permission: 'add' });

    await screen.findByText('0 of 2 taken');

    expect(screen.queryAllByRole('button', { name: /^(I took|Record|Yes|Move|Add)/ })).toEqual([]);
  });

  it('shows only where to find Mood with a read-only grant for it', async () => {
    await openHome({ areas: ['mood'], permission: 'read' });

    await screen.findByRole('button', { name: 'Mood' });

    expect(screen.queryByText(/medications|Next appointment|^Log how/)).toBeNull();
  });

  it('offers to log Mood with a grant to add it', async () => {
    await openHome({ areas: ['mood'], permission: 'add' });

    expect(await screen.findByRole('button', { name: 'Log Mood' })).toBeVisible();
  });
});
