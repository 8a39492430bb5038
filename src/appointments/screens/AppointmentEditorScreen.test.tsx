import { fireEvent, screen } from '@testing-library/react-native';

import { getToday } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { createRecord } from '@test/createRecord';
import { buildAppointment, getInstantInDays } from '@test/factories/diary';
import {
  createPatientDevice,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

import { listAppointments } from '../repository';

let device: TestDevice;

beforeEach(async () => {
  device = await createPatientDevice();
});

const listStoredAppointments = () => listAppointments(device.store, getToday(), 200);

async function enableSwitch(label: string) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', true);
}

async function saveAppointment() {
  await pressControl('Save');
  await screen.findByText('Saved');
}

it('fills a field from a suggestion', async () => {
  await createRecord(device.store, 'appointments', buildAppointment({ clinician: 'Oncologist' }));
  await renderApp(device, '/appointments/new');

  await pressControl('Oncologist');

  expect(screen.getByLabelText('Who with')).toHaveDisplayValue('Oncologist');
});

it('lists a question that is added before the appointment is saved', async () => {
  await renderApp(device, '/appointments/new');
  await pressControl('Add a question');
  await screen.findByText('The appointment you are adding');
  await fillField('Your question', 'Can I swim?');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Can I swim/ })).toBeVisible();
});

describe('a repeating appointment that starts on Monday 1 February', () => {
  beforeEach(async () => {
    await renderApp(device, '/appointments/new');
    await fillField('What is it for?', 'Radiotherapy');
    await pickDate(/^Date/, '2027-02-01');
    await enableSwitch('Repeat');
  });

  it('saves a visit for each selected weekday', async () => {
    for (const weekday of ['Tue', 'Wed', 'Thu', 'Fri']) await pressControl(weekday, 'checkbox');
    await pickDate(/^Until/, '2027-03-12');

    await saveAppointment();

    expect(await listStoredAppointments()).toHaveLength(30);
  });

  it('requires a weekday', async () => {
    await pressControl('Mon', 'checkbox');

    await pressControl('Save');

    expect(await screen.findByText('Please choose at least one day.')).toBeVisible();
  });

  it('requires an end date', async () => {
    await pressControl('Save');

    expect(await screen.findByText('Please choose the date of the last visit.')).toBeVisible();
  });

  it.each([
    ['2027-02-07', /no second visit/],
    ['2072-03-12', /up to 100 visits/],
  ])('refuses the end date %s', async (endDate, message) => {
    await pickDate(/^Until/, endDate);

    await pressControl('Save');

    expect(await screen.findByText(message)).toBeVisible();
  });
});

describe('the second of four visits in a series', () => {
  beforeEach(async () => {
    const seriesId = createId();
    const ids = [];
    for (const dayOffset of [1, 2, 3, 4]) {
      const content = buildAppointment({ seriesId, startsAt: getInstantInDays(dayOffset) });
      ids.push(await createRecord(device.store, 'appointments', content));
    }
    await renderApp(device, `/appointments/${ids[1]}/edit`);
    await screen.findByText('Change the 2 later visits too');
  });

  const listLocations = async () =>
    (await listStoredAppointments()).map(({ location }) => location);

  it('is edited alone by default', async () => {
    await fillField('Where', 'Room 2');

    await saveAppointment();

    expect(await listLocations()).toEqual([null, 'Room 2', null, null]);
  });

  it('is edited with the later visits on request', async () => {
    await fillField('Where', 'Room 2');
    await enableSwitch('Change the 2 later visits too');

    await saveAppointment();

    expect(await listLocations()).toEqual([null, 'Room 2', 'Room 2', 'Room 2']);
  });

  it.each([
    ['Delete only this one', 3],
    ['Delete this and 2 later ones', 1],
  ])('offers "%s"', async (choice, remainingCount) => {
    await pressControl('Delete');

    await pressControl(choice);

    await screen.findByText('Deleted');
    expect(await listStoredAppointments()).toHaveLength(remainingCount);
  });
});
