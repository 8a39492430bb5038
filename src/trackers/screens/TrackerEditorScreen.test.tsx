import { fireEvent, screen } from '@testing-library/react-native';

import {
  createCarerDevice,
  createPatientDevice,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';
import { saveTracker } from '@test/trackers';

import { listTrackers } from '../repository';

let device: TestDevice;

async function submitTracker() {
  await pressControl('Save');
  await screen.findByText('Saved');
  const [tracker] = await listTrackers(device.store);
  return tracker;
}

describe('a new tracker', () => {
  beforeEach(async () => {
    device = await createPatientDevice();
    await renderApp(device, '/trackers/new');
    await fillField('Name', 'Appetite');
  });

  it('is saved with its reminder', async () => {
    await pickDate(/^Daily reminder/, '19:30');

    expect(await submitTracker()).toMatchObject({ name: 'Appetite', reminderTime: '19:30' });
  });

  it('drops the fields of a type that was chosen earlier', async () => {
    await pressControl('Number with unit', 'radio');
    await fillField('Unit', 'kg');
    await pressControl('Yes or no', 'radio');

    expect(await submitTracker()).toMatchObject({ type: 'boolean', unit: null, lowLabel: null });
  });

  describe('with a choice list', () => {
    beforeEach(async () => {
      await pressControl('Choice list', 'radio');
      await fillField('Choice 1', 'Good');
    });

    it('omits blank choices', async () => {
      await pressControl('Add a choice');
      await fillField('Choice 3', ' Poor ');

      expect(await submitTracker()).toMatchObject({ choices: ['Good', 'Poor'] });
    });

    it.each([
      ['', 'Please give at least two choices.'],
      ['good ', 'This choice is already in the list.'],
    ])('refuses "%s" as the second choice', async (choice, message) => {
      await fillField('Choice 2', choice);

      await pressControl('Save');

      expect(await screen.findByText(message)).toBeVisible();
    });
  });
});

it('states the limit on choices', async () => {
  device = await createPatientDevice();
  const choices = Array.from({ length: 30 }, (_, index) => `Option ${index}`);
  const trackerId = await saveTracker(device.store, { type: 'choice', choices });
  await renderApp(device, `/trackers/${trackerId}/edit`);
  await pressControl('Add a choice');
  await fillField('Choice 31', 'Extra');

  await pressControl('Save');

  expect(await screen.findByText('You can have up to 30.')).toBeVisible();
});

it('archives a tracker', async () => {
  device = await createPatientDevice();
  await renderApp(device, `/trackers/${await saveTracker(device.store)}/edit`);

  fireEvent(await screen.findByLabelText('Archive this tracker'), 'valueChange', true);

  expect(await submitTracker()).toMatchObject({ archived: true });
});

it('is closed to a carer who can add entries', async () => {
  device = await createCarerDevice({ areas: ['mood'], permission: 'add' });

  await renderApp(device, `/trackers/${await saveTracker(device.store)}/edit`);

  expect(await screen.findByText('You can look, but not change this')).toBeVisible();
});
