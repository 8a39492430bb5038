import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildCondition } from '@test/factories/conditions';
import { createCarerDevice, createPatientDevice, pressControl, renderApp } from '@test/renderApp';

afterEach(() => act(() => onlineManager.setOnline(true)));

it('names three conditions and counts the rest', async () => {
  const device = await createPatientDevice();
  for (const label of ['Asthma', 'Eczema', 'Gout', 'Migraine', 'Tinnitus']) {
    await saveRecord(device.store, 'conditions', createId(), buildCondition({ label }));
  }

  await renderApp(device, '/guidance');

  expect(await screen.findByText('Gout')).toBeVisible();
  expect(screen.getByText('2 more')).toBeVisible();
});

it('marks trials and benefits as needing internet while offline', async () => {
  await renderApp(await createPatientDevice(), '/guidance');

  act(() => onlineManager.setOnline(false));

  expect(await screen.findAllByText('Needs internet')).toHaveLength(2);
});

it('hides conditions from a carer without that area', async () => {
  await renderApp(await createCarerDevice({ areas: ['mood'], permission: 'read' }), '/guidance');

  expect(await screen.findByText('Clinical trials')).toBeVisible();
  expect(screen.queryByText('Conditions')).toBeNull();
});

it('links to a carer’s own saved trials while a patient is selected', async () => {
  const device = await createCarerDevice({ areas: ['mood'], permission: 'read' });
  const ownStore = { ...device.store, ownerId: device.store.accountId };
  const savedTrial = { trialId: 'EXAMPLE-01', title: 'A new tablet', savedAt: Date.now() };
  await saveRecord(ownStore, 'savedTrials', createId(), savedTrial);
  await renderApp(device, '/guidance');

  await pressControl(/1 saved trial/);

  expect(await screen.findByText('A new tablet')).toBeVisible();
});
