import { screen } from '@testing-library/react-native';

import { buildCycle } from '@test/factories/medications';
import { loadDoses, saveMedication, setClock } from '@test/medications';
import {
  createPatientDevice,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

let device: TestDevice;

beforeEach(async () => {
  setClock('2027-04-01T12:00');
  device = await createPatientDevice();
});

async function openHome(dateTime: string) {
  setClock(dateTime);
  await renderApp(device);
  await screen.findByText('Today’s medications');
}

describe('a dose at 08:00', () => {
  beforeEach(() => saveMedication(device.store, [{ schedule: ['08:00'] }]));

  it('is recorded with one tap', async () => {
    await openHome('2027-04-02T08:04');

    await pressControl(/^I took it/);

    expect(await screen.findByText('08:00 · Taken at 08:04')).toBeVisible();
  });

  it('is due again after Undo', async () => {
    await openHome('2027-04-02T08:04');
    await pressControl(/^I took it/);
    jest.setSystemTime(new Date('2027-04-02T08:05'));

    await pressControl(/^Undo/);

    expect(await screen.findByText('No longer recorded')).toBeVisible();
    expect(await screen.findByText('0 of 1 taken')).toBeVisible();
  });

  it('stays recorded after a double tap', async () => {
    await openHome('2027-04-02T08:04');
    await pressControl(/^I took it/);

    await pressControl(/^Undo/);

    await expect(screen.findByText('No longer recorded', {}, { timeout: 1_000 })).rejects.toThrow();
    expect(screen.getByText('1 of 1 taken')).toBeVisible();
  });

  it('can be skipped', async () => {
    await openHome('2027-04-02T08:04');
    await pressControl(/^Levetiracetam/);

    await pressControl('Mark as skipped');

    expect(await screen.findByText('08:00 · Skipped')).toBeVisible();
  });

  it('is recorded together with the others at that time only', async () => {
    await saveMedication(device.store, [{ schedule: ['08:00', '09:00'] }], { name: 'Omeprazole' });
    await openHome('2027-04-02T08:04');

    await pressControl('I took all the 08:00 doses');

    expect(await screen.findByText('2 of 3 taken')).toBeVisible();
  });

  it('is missed after two hours, with no button that invites taking it', async () => {
    await openHome('2027-04-02T10:00');

    expect(screen.getByText('08:00 · Missed or not recorded')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^I took/ })).toBeNull();
  });

  it('can be corrected after it is missed', async () => {
    await openHome('2027-04-02T15:00');
    await pressControl(/^Levetiracetam/);
    await pickDate(/^Time/, '08:20');

    await pressControl('I already took it');

    expect(await screen.findByText('08:00 · Taken at 08:20')).toBeVisible();
  });

  it('refuses a corrected time in the future', async () => {
    await openHome('2027-04-02T15:00');
    await pressControl(/^Levetiracetam/);
    await pickDate(/^Time/, '20:20');

    await pressControl('I already took it');

    expect(await screen.findByText(/^That time has not come yet/)).toBeVisible();
  });

  it('is not missed if the medication was entered later', async () => {
    await openHome('2027-04-01T12:05');

    expect(screen.getByText('08:00 · Before this was added')).toBeVisible();
  });

  it('is shown for the day chosen in the day strip', async () => {
    await openHome('2027-04-03T06:00');
    await pressControl('Other days');

    await pressControl(/^Friday 2 April/, 'tab');

    expect(await screen.findByText('08:00 · Missed or not recorded')).toBeVisible();
  });
});

it('records a dose taken after midnight against the evening on which it was due', async () => {
  await saveMedication(device.store, [{ schedule: ['23:30'] }]);
  await openHome('2027-04-02T00:15');

  await pressControl(/^I took it/);

  await screen.findByText('Recorded as taken');
  expect(await loadDoses(device.store, '2027-04-01', '2027-04-02')).toMatchObject([
    { log: { status: 'taken' } },
    { log: null },
  ]);
});

it('shows when an as-needed dose was last taken', async () => {
  await saveMedication(device.store, [{ schedule: [] }], { name: 'Midazolam', asNeeded: true });
  await openHome('2027-04-02T14:10');
  await pressControl(/^Record a dose of Midazolam/);

  await pressControl('I took it');

  expect(await screen.findByText('Last taken today at 14:10')).toBeVisible();
});

describe('an unconfirmed cycle from 10 May', () => {
  beforeEach(() =>
    saveMedication(device.store, [
      buildCycle(1, '2027-04-12', true),
      buildCycle(2, '2027-05-10', false),
      buildCycle(3, '2027-06-07', false),
    ]),
  );

  it('is asked about three days before', async () => {
    await openHome('2027-05-07T09:00');

    expect(screen.getByText('Has your team confirmed cycle 2?')).toBeVisible();
  });

  it('prompts no dose', async () => {
    await openHome('2027-05-10T22:00');

    expect(screen.getByText('22:00 · Cycle not confirmed yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^I took/ })).toBeNull();
  });

  it('prompts its dose once confirmed', async () => {
    await openHome('2027-05-10T22:00');

    await pressControl('Yes, confirmed');

    expect(await screen.findByRole('button', { name: /^I took it/ })).toBeVisible();
  });

  it('asks whether it started once that day has passed', async () => {
    await openHome('2027-05-12T09:00');

    expect(screen.getByText('Did cycle 2 start as planned?')).toBeVisible();
  });

  it('moves with the cycles after it', async () => {
    await openHome('2027-05-09T09:00');
    await pressControl('Move cycle 2');
    await pickDate(/^New start date/, '2027-05-17');

    await pressControl('Save the new dates');

    await screen.findByText('The new dates are saved');
    const dates = (await loadDoses(device.store)).map(({ date }) => date);
    expect(dates.filter((_, index) => index % 5 === 0)).toEqual([
      '2027-04-12',
      '2027-05-17',
      '2027-06-14',
    ]);
  });

  it('cannot be moved into the cycle before it', async () => {
    await openHome('2027-05-09T09:00');
    await pressControl('Move cycle 2');

    await pickDate(/^New start date/, '2027-04-16');

    expect(screen.getByRole('button', { name: 'Save the new dates' })).toBeDisabled();
  });
});
