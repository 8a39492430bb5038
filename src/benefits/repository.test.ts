import type { Store } from '@/db/store';
import { createStore } from '@test/createStore';
import { EMPLOYEE_ANSWERS, saveBenefitAnswers } from '@test/factories/benefits';

import { getCurrentAnswers, removeFollowUpAnswer } from './repository';

let store: Store;

beforeEach(async () => {
  store = await createStore();
  await saveBenefitAnswers(store, { ...EMPLOYEE_ANSWERS, savings: 'no' });
});

afterEach(() => jest.restoreAllMocks());

it('starts another subject with no answers', async () => {
  await saveBenefitAnswers(store, { subject: 'carer' });

  expect(await getCurrentAnswers(store)).toMatchObject({ isCarer: true, age: null });
});

it('keeps a subject’s answers while another subject is checked', async () => {
  await saveBenefitAnswers(store, { subject: 'child', age: '9' });

  await saveBenefitAnswers(store, { subject: 'self' });

  expect(await getCurrentAnswers(store)).toMatchObject({ age: 58, followUps: { savings: 'no' } });
});

it('switches subject when the clock is behind the last answer', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(0);

  await saveBenefitAnswers(store, { subject: 'carer' });

  expect(await getCurrentAnswers(store)).toMatchObject({ isCarer: true });
});

it('clears only the country-specific answers when the country changes', async () => {
  await saveBenefitAnswers(store, { country: 'IE' });

  expect(await getCurrentAnswers(store)).toEqual(
    expect.objectContaining({ age: 58, region: null, incomeBand: null, followUps: {} }),
  );
});

it('clears nothing when the same country is confirmed', async () => {
  await saveBenefitAnswers(store, { country: 'GB' });

  expect(await getCurrentAnswers(store)).toMatchObject({ region: 'england', incomeBand: 'low' });
});

it('removes one follow-up answer', async () => {
  await saveBenefitAnswers(store, { fastTrack: 'yes' });

  await removeFollowUpAnswer(store, 'fastTrack');

  expect((await getCurrentAnswers(store))?.followUps).toEqual({ savings: 'no' });
});
