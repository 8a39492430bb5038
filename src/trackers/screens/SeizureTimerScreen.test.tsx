import { act, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';

import { updateProfile } from '@/profile/useProfile';
import {
  createCarerDevice,
  createPatientDevice,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';
import { listAllEntries, saveTracker, SEIZURE_TRACKER } from '@test/trackers';

import { startTimer } from '../seizures/timer';

const SEIZURE_PLAN = 'Give my rescue medication.';

async function renderTimer(device: TestDevice, elapsedMinutes: number) {
  const trackerId = await saveTracker(device.store, SEIZURE_TRACKER);
  const startedAt = subMinutes(Date.now(), elapsedMinutes).getTime();
  await startTimer(device.store, { trackerId, startedAt });
  await renderApp(device, '/seizure-timer');
  await screen.findByText('Stop and save');
}

describe('for a patient', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createPatientDevice({ seizurePlan: SEIZURE_PLAN, country: 'GB' });
    await renderTimer(device, 4);
  });

  it('shows the seizure plan and the emergency call on reaching 5 minutes', async () => {
    expect(screen.queryByText(SEIZURE_PLAN)).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByText(SEIZURE_PLAN)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Call 999' })).toBeVisible();
  });

  it('shows the emergency call sooner on request', async () => {
    await pressControl('I need help now');

    expect(await screen.findByRole('button', { name: 'Call 999' })).toBeVisible();
  });

  it('saves the entry before asking for details', async () => {
    await pressControl('Stop and save');

    await screen.findByText('Add details');
    expect(await listAllEntries(device.store)).toHaveLength(1);
  });

  it('saves nothing if it was not a seizure', async () => {
    await pressControl('It was not a seizure');
    await pressControl('Stop without saving');

    await screen.findByText(/^Hello/);
    expect(await listAllEntries(device.store)).toEqual([]);
  });
});

it('does not show a carer’s own seizure plan as the patient’s', async () => {
  const device = await createCarerDevice({ areas: ['seizures'], permission: 'add' });
  await updateProfile(device.store, { seizurePlan: SEIZURE_PLAN });

  await renderTimer(device, 6);

  expect(await screen.findByText(/not on your phone/)).toBeVisible();
  expect(screen.queryByText(SEIZURE_PLAN)).toBeNull();
});
