import { screen } from '@testing-library/react-native';

import { trackers } from '@/db/schema/trackers';
import { getProfile } from '@/profile/useProfile';
import {
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

let device: TestDevice;

beforeEach(async () => {
  device = await createPatientDevice({ displayName: null, country: null });
  await renderApp(device);
});

async function continueToStep(title: string) {
  await pressControl('Continue');
  await screen.findByText(title);
}

async function answerName() {
  await continueToStep('What should we call you?');
  await fillField('Your name', ' Zoë ');
  await continueToStep('Where do you live?');
}

async function finishOnboarding() {
  await pressControl('Start using Linnet');
  await screen.findByText('Hello, Zoë');
}

it('requires a name', async () => {
  await continueToStep('What should we call you?');

  await pressControl('Continue');

  expect(await screen.findByText('Please fill this in.')).toBeVisible();
});

it('completes a carer’s profile with the phone’s country and no diagnosis step', async () => {
  await pressControl(/Someone I care for/, 'radio');
  await answerName();

  await finishOnboarding();

  expect(await getProfile(device.store)).toMatchObject({ role: 'carer', country: 'GB' });
});

it('creates only the trackers that were chosen', async () => {
  await answerName();
  await continueToStep('Your diagnosis');
  await continueToStep('What would you like to track?');
  await pressControl(/Mood/, 'checkbox');

  await finishOnboarding();

  expect(await device.store.db.select().from(trackers)).toMatchObject([{ name: 'Mood' }]);
});
