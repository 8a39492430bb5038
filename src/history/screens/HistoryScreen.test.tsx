import { screen } from '@testing-library/react-native';

import { getToday, toCalendarDate } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import {
  createPatientDevice,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';
import { getPastNoon, saveEntry, saveTracker } from '@test/trackers';

let device: TestDevice;
let trackerId: string;

beforeEach(async () => {
  device = await createPatientDevice();
  trackerId = await saveTracker(device.store);
});

/** The keys of valueByAge are numbers of days before today. */
async function renderHistory(valueByAge: Record<number, number> = {}) {
  for (const [age, value] of Object.entries(valueByAge)) {
    await saveEntry(device.store, trackerId, { recordedAt: getPastNoon(Number(age)), value });
  }
  await renderApp(device, `/trackers/${trackerId}`);
}

it('averages only the logged days in the range', async () => {
  await renderHistory({ 1: 4, 29: 7, 30: 0 });

  expect(await screen.findByText('5.5')).toBeVisible();
});

it('lists the entries of a custom range', async () => {
  await renderHistory({ 400: 8 });
  await pressControl('Custom', 'tab');

  await pickDate(/^From/, toCalendarDate(getPastNoon(400)));

  expect(await screen.findByText('8 out of 10')).toBeVisible();
});

it.each([
  ['1950-01-01', /up to 20 years/],
  ['2999-01-01', /cannot be before/],
])('explains why a range cannot start on %s', async (startDate, message) => {
  await renderHistory();
  await pressControl('Custom', 'tab');

  await pickDate(/^From/, startDate);

  expect(await screen.findByText(message)).toBeVisible();
});

it('opens only the entries of a harder period', async () => {
  await renderHistory({ 1: 8, 2: 8, 3: 8, 4: 2, 5: 2, 6: 2 });

  await pressControl(/Harder days/);

  expect(await screen.findAllByText('2 out of 10')).toHaveLength(3);
  expect(screen.queryByText('8 out of 10')).toBeNull();
});

it('names the carer who added an entry', async () => {
  const carer = { id: createId(), displayName: 'Alex' };
  device.services.syncApi.people.carers.push(carer);
  await saveEntry({ ...device.store, accountId: carer.id }, trackerId);

  await renderHistory();

  expect(await screen.findByText(/Added by Alex/)).toBeVisible();
});

it('overlays sleep in hours', async () => {
  const sample = {
    source: 'fitbit',
    metric: 'sleepMinutes',
    date: getToday(),
    value: 450,
  } as const;
  await saveRecord(device.store, 'wearableSamples', createId(), sample);
  await renderHistory();

  await pressControl('Sleep', 'checkbox');

  expect(await screen.findByText(/Average: 7.5 hours a night/)).toBeVisible();
});

it('offers Connections if the overlay has no data', async () => {
  await renderHistory();

  await pressControl('Steps', 'checkbox');

  expect(await screen.findByRole('button', { name: 'Open Connections' })).toBeVisible();
});
