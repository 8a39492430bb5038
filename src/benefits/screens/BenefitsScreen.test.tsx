import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import type { ProfileContent } from '@/api/generated/types.gen';
import { questions } from '@/db/schema/questions';
import { EMPLOYEE_ANSWERS, saveBenefitAnswers } from '@test/factories/benefits';
import { createPatientDevice, fillField, pickDate, pressControl, renderApp } from '@test/renderApp';

import { getCurrentAnswers } from '../repository';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const ANSWERS_BEFORE_AGE = { subject: 'self', country: 'IE' };

afterEach(() => act(() => onlineManager.setOnline(true)));

async function openBenefits(answers: Record<string, string>, profile?: Partial<ProfileContent>) {
  const device = await createPatientDevice(profile);
  await saveBenefitAnswers(device.store, answers);
  await renderApp(device, '/benefits');
  return device;
}

async function chooseAnswer(name: string | RegExp, buttonName = 'Continue') {
  await pressControl(name, 'radio');
  await pressControl(buttonName);
}

describe('questionnaire', () => {
  it('preselects the carer option for a carer’s profile', async () => {
    await openBenefits({}, { role: 'carer' });

    expect(await screen.findByRole('radio', { name: /Me, as a carer/ })).toBeChecked();
  });

  it('preselects the profile’s country', async () => {
    await openBenefits({ subject: 'self' }, { country: 'IE' });

    expect(await screen.findByRole('radio', { name: 'Ireland' })).toBeChecked();
  });

  it('prefills the age from the profile’s birth year', async () => {
    await openBenefits(ANSWERS_BEFORE_AGE, { birthYear: new Date().getFullYear() - 44 });

    expect(await screen.findByLabelText('Age')).toHaveDisplayValue('44');
  });

  it('skips the region in a country without regions', async () => {
    await openBenefits({ subject: 'self' });

    await chooseAnswer('Ireland');

    expect(await screen.findByText('How old are you?')).toBeVisible();
  });

  it('shows the saved answer after Back', async () => {
    await openBenefits(ANSWERS_BEFORE_AGE);
    await screen.findByText('How old are you?');

    await pressControl('Back');

    expect(await screen.findByRole('radio', { name: 'Ireland' })).toBeChecked();
  });

  it.each(['121', '-1', '4,5', 'forty'])('refuses the age %s', async (age) => {
    await openBenefits(ANSWERS_BEFORE_AGE);

    await fillField('Age', age);
    await pressControl('Continue');

    expect(await screen.findByText(/^Please enter an age in whole years/)).toBeVisible();
  });

  it('does not ask about a child’s work', async () => {
    await openBenefits({ subject: 'child', country: 'IE' });

    await fillField('Age', ' 0 ');
    await pressControl('Continue');

    expect(await screen.findByText(/^Does your child need more help/)).toBeVisible();
  });

  it('shows results with a reason after the last answer', async () => {
    await openBenefits({
      ...ANSWERS_BEFORE_AGE,
      age: '58',
      workStatus: 'retired',
      careNeeds: 'some',
    });

    await chooseAnswer('Under €25,000', 'Show results');

    expect(await screen.findAllByText('Why: You need help with daily tasks.')).toHaveLength(2);
  });

  it('asks nothing more in a country that is not covered', async () => {
    await openBenefits({ subject: 'self' });

    await chooseAnswer('Another country');

    expect(await screen.findByText('Not covered yet')).toBeVisible();
  });
});

describe('results', () => {
  it('opens the official guidance in the browser', async () => {
    jest.mocked(openBrowserAsync).mockReturnValue(new Promise(() => {}));
    await openBenefits(EMPLOYEE_ANSWERS);

    await pressControl('Official guidance: Income top-up', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/income');
  });

  it('changes one answer', async () => {
    await openBenefits(EMPLOYEE_ANSWERS);

    await pressControl(/^Change your answers/);
    await pressControl(/^Work/);
    await chooseAnswer('Retired', 'Save');
    await pressControl('Show results');

    expect(await screen.findByText('England · Age 58 · Retired')).toBeVisible();
  });

  it('adds a benefit to Questions', async () => {
    const { store } = await openBenefits(EMPLOYEE_ANSWERS);

    await pressControl(/^Income top-up/);
    await screen.findByRole('button', { name: 'Add to my questions', busy: false });
    await pressControl('Add to my questions');
    await screen.findByText('Added to Questions in your diary');

    expect(await store.db.select({ text: questions.text }).from(questions)).toEqual([
      { text: 'Income top-up: could I get this, and who can help me apply?' },
    ]);
  });

  it('needs internet', async () => {
    await openBenefits(EMPLOYEE_ANSWERS);

    act(() => onlineManager.setOnline(false));

    expect(await screen.findByText('Needs internet')).toBeVisible();
  });

  it('retries a failed check with the saved answers', async () => {
    const device = await createPatientDevice();
    await saveBenefitAnswers(device.store, EMPLOYEE_ANSWERS);
    jest.spyOn(device.services.benefitRules, 'checkBenefits').mockRejectedValueOnce(new Error());
    await renderApp(device, '/benefits');

    await pressControl('Retry');

    expect(await screen.findByText('2 you may be able to claim')).toBeVisible();
  });
});

describe('follow-ups', () => {
  it('removes a benefit that an answer rules out', async () => {
    await openBenefits(EMPLOYEE_ANSWERS);

    await pressControl(/^Narrow down your list/);
    await chooseAnswer('Yes');
    await pressControl('Show results');

    expect(await screen.findByText('1 you may be able to claim')).toBeVisible();
  });

  it('leaves the condition open when its question is skipped', async () => {
    await openBenefits(EMPLOYEE_ANSWERS);

    await pressControl(/^Narrow down your list/);
    await pressControl('Skip');
    await pressControl('Show results');

    expect(await screen.findByText('Your savings')).toBeVisible();
  });

  it('refuses a date of birth that contradicts the age', async () => {
    await openBenefits({ ...EMPLOYEE_ANSWERS, age: '66' });

    await pressControl(/^Narrow down your list/);
    await pickDate(/^Date of birth/, '1990-07-01');
    await pressControl('Continue');

    expect(await screen.findByText(/^That date does not fit the age you gave, 66/)).toBeVisible();
  });

  it('lists the fast-track rules after the opt-in', async () => {
    await openBenefits(EMPLOYEE_ANSWERS);

    await pressControl(/^Faster claims/);
    await chooseAnswer('Yes', 'Save');

    expect(await screen.findByText('Fast-track claim')).toBeVisible();
  });

  it('lets the opt-in be withdrawn', async () => {
    const { store } = await openBenefits({ ...EMPLOYEE_ANSWERS, fastTrack: 'yes' });

    await pressControl(/^Change your answers/);
    await pressControl(/^Has a doctor mentioned/);
    await pressControl('Remove my answer');
    await screen.findByRole('button', { name: 'Show results' });

    expect((await getCurrentAnswers(store))?.followUps).toEqual({});
  });
});
