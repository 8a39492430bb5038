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

describe('the diagnosis', () => {
  beforeEach(async () => {
    await answerName();
    await continueToStep('Your diagnosis');
    await fillField('Diagnosis', 'mening');
  });

  async function saveProfile() {
    await continueToStep('What would you like to track?');
    await finishOnboarding();
    return getProfile(device.store);
  }

  it('suggests tumour types first', async () => {
    const [firstLabel] = await screen.findAllByText(/^Mening(ioma|itis)$/);

    expect(firstLabel).toHaveTextContent('Meningioma');
  });

  it('takes its code and tumour type from the chosen match', async () => {
    await pressControl(/^Meningioma/);

    expect(await saveProfile()).toMatchObject({
      diagnosisText: 'Meningioma',
      diagnosisCode: 'D32.9',
      tumourType: 'Meningioma',
    });
  });

  it('loses its code and tumour type when typed over', async () => {
    await pressControl(/^Meningioma/);

    await fillField('Diagnosis', 'Waiting for the biopsy');

    expect(await saveProfile()).toMatchObject({
      diagnosisText: 'Waiting for the biopsy',
      diagnosisCode: null,
      tumourType: null,
    });
  });
});
