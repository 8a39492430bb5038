import { expect, test } from '@playwright/test';

import { fillField, findText, pressButton } from '../support/actions';
import {
  answerMainQuestions,
  changeAnswer,
  chooseAnswer,
  startBenefitsCheck,
} from '../support/benefits';
import { captureScreen } from '../support/captureScreen';

test.beforeEach(async ({ page }) => {
  await startBenefitsCheck(page);
});

test('benefits questionnaire', async ({ page }) => {
  await expect(findText(page, 'Who is this check for?')).toBeVisible();
  await captureScreen(page, 'benefits-subject');
  await chooseAnswer(page, /^Me, as a carer/);
  await chooseAnswer(page, 'Canada');
  await page.getByRole('combobox').selectOption('Ontario');
  await captureScreen(page, 'benefits-region');
  await pressButton(page, 'Continue');
  await fillField(page, 'Age', '400');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'benefits-age');
  await fillField(page, 'Age', '40');
  await pressButton(page, 'Continue');
  await expect(findText(page, 'What is your work situation?')).toBeVisible();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'benefits-work');
  await chooseAnswer(page, 'Retired');
  await chooseAnswer(page, /^No extra help/);
  await chooseAnswer(page, /^Over/, 'Show results');
  await pressButton(page, /benefit for adults/);
  await pressButton(page, /^Your insured hours/);
  await chooseAnswer(page, 'No', 'Save');
  await captureScreen(page, 'benefit-unlisted');
  await pressButton(page, 'Show results');
  await pressButton(page, /^Narrow down your list/);
  await chooseAnswer(page, '18 or over');
  await expect(findText(page, 'That is everything')).toBeVisible();
  await captureScreen(page, 'benefits-follow-ups-done');
  await pressButton(page, 'Show results');
  await expect(findText(page, 'Nothing matched your answers')).toBeVisible();
  await captureScreen(page, 'benefits-empty');
});

test('benefits results', async ({ page }) => {
  await answerMainQuestions(page);
  await captureScreen(page, 'benefits-results');
  await findText(page, /^This is guidance, not advice/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'benefits-results-end');
  await pressButton(page, /^Universal Credit Living costs/);
  await captureScreen(page, 'benefit');
});

test('benefits follow-ups', async ({ page }) => {
  await answerMainQuestions(page, 66);
  await pressButton(page, /^Narrow down your list/);
  await captureScreen(page, 'benefits-follow-up');
  await chooseAnswer(page, 'Longer, or from now on');
  await captureScreen(page, 'benefits-date-of-birth');
  await pressButton(page, 'Close');
  await pressButton(page, /^Faster claims/);
  await captureScreen(page, 'benefits-fast-track');
  await pressButton(page, 'Close');
  await pressButton(page, /^Change your answers/);
  await captureScreen(page, 'benefits-answers');
});

test('benefits unavailable', async ({ page, context }) => {
  await answerMainQuestions(page);
  await changeAnswer(page, /^Country/, 'Another country');
  await expect(findText(page, 'Not covered yet')).toBeVisible();
  await captureScreen(page, 'benefits-not-covered');
  await context.setOffline(true);
  await captureScreen(page, 'benefits-offline');
});
