import { expect, test } from '@playwright/test';

import { findText, openTab, pressButton, signIn } from './support/actions';
import {
  answerMainQuestions,
  changeAnswer,
  chooseAnswer,
  openBenefits,
  startBenefitsCheck,
} from './support/benefits';

test('acceptance 11: each benefit has a reason, and another country has another list', async ({
  page,
}) => {
  await startBenefitsCheck(page);
  await answerMainQuestions(page);

  const cards = page.getByRole('listitem');
  await expect(cards.first()).toContainText('Personal Independence Payment');
  await expect(cards.first()).toContainText('Why: You need help with daily tasks');
  for (const card of await cards.all()) {
    await expect(card).toContainText(/Why: You.+Confirm with the benefits office/);
  }

  await changeAnswer(page, /^Country/, 'Ireland');
  await chooseAnswer(page, 'Under €25,000', 'Show results');

  await expect(findText(page, 'Illness Benefit')).toBeVisible();
  await expect(findText(page, 'Personal Independence Payment')).toHaveCount(0);
});

test('answering an open condition can rule its benefit out', async ({ page }) => {
  await startBenefitsCheck(page);
  await answerMainQuestions(page);

  await pressButton(page, /^Universal Credit Living costs/);
  await pressButton(page, /^Your savings/);
  await chooseAnswer(page, 'More than £16,000', 'Save');

  await expect(findText(page, 'No longer on your list')).toBeVisible();
});

test('a benefit added to Questions appears in the diary', async ({ page }) => {
  await startBenefitsCheck(page);
  await answerMainQuestions(page);

  await pressButton(page, /^Blue Badge/);
  await pressButton(page, 'Add to my questions');
  await expect(findText(page, 'Added to Questions in your diary')).toBeVisible();
  await page.goto('/diary');
  await openTab(page, 'Questions');

  await expect(findText(page, /^Blue Badge: could I get this/)).toBeVisible();
});

test('a half-finished questionnaire continues on another phone', async ({ page, browser }) => {
  const email = await startBenefitsCheck(page);
  await chooseAnswer(page, /^My child/);
  await chooseAnswer(page, 'Australia');
  await expect(findText(page, 'How old is your child?')).toBeVisible();

  const otherPage = await browser.newPage();
  await signIn(otherPage, email);
  await openBenefits(otherPage);

  await expect(findText(otherPage, 'How old is your child?')).toBeVisible();
  await otherPage.close();
});

test('the check needs internet, and resumes when it returns', async ({ page, context }) => {
  await startBenefitsCheck(page);
  await chooseAnswer(page, /I have a brain tumour/);

  await context.setOffline(true);
  await expect(findText(page, 'Needs internet')).toBeVisible();
  await context.setOffline(false);

  await expect(findText(page, 'Where do you live?')).toBeVisible();
});
