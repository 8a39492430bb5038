import { screen } from '@testing-library/react-native';

import { createCarerDevice, createPatientDevice, pressControl, renderApp } from '@test/renderApp';
import { getPastNoon, saveEntry, saveTracker, SEIZURE_TRACKER } from '@test/trackers';

import { listTrackers } from '../repository';

it('shows the value of the latest entry', async () => {
  const device = await createPatientDevice();
  const trackerId = await saveTracker(device.store);
  await saveEntry(device.store, trackerId, { recordedAt: getPastNoon(1), value: 7 });
  await saveEntry(device.store, trackerId, { recordedAt: getPastNoon(2), value: 3 });

  await renderApp(device, '/trackers');

  expect(await screen.findByRole('button', { name: /Yesterday/ })).toHaveTextContent(/7out of 10/);
});

it.each([
  ['Seizures', 'seizure'],
  ['Headache', 'symptom'],
])('switches on %s with one tap', async (name, builtIn) => {
  const device = await createPatientDevice();
  await renderApp(device, '/trackers');

  await pressControl(name);

  await screen.findByRole('button', { name: `Log ${name}` });
  expect(await listTrackers(device.store)).toMatchObject([{ name, builtIn }]);
});

it('restores an archived tracker', async () => {
  const device = await createPatientDevice();
  await saveTracker(device.store, { archived: true });
  await renderApp(device, '/trackers');

  await pressControl('Restore Mood');

  expect(await screen.findByRole('button', { name: 'Log Mood' })).toBeVisible();
});

describe('for a carer who can only read Mood', () => {
  beforeEach(async () => {
    const device = await createCarerDevice({ areas: ['mood'], permission: 'read' });
    await saveTracker(device.store);
    await saveTracker(device.store, SEIZURE_TRACKER);
    await renderApp(device, '/trackers');
    await screen.findByText('Mood');
  });

  it('hides trackers of other areas', () => {
    expect(screen.queryByText('Seizures')).toBeNull();
  });

  it('offers no way to log or create', () => {
    expect(screen.queryByRole('button', { name: /^(Log|Create)/ })).toBeNull();
  });
});
