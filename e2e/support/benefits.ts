import { expect, type Page } from '@playwright/test';

import { createPatient, fillField, findText, openTab, pressButton } from './actions';

export async function openBenefits(page: Page) {
  await openTab(page, 'Guidance');
  await pressButton(page, /^Benefits check/);
}

/** Creates a patient and opens the first step. Returns the account's address. */
export async function startBenefitsCheck(page: Page) {
  const email = await createPatient(page);
  await openBenefits(page);
  return email;
}

export async function chooseAnswer(page: Page, name: string | RegExp, buttonName = 'Continue') {
  await page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, buttonName);
}

/** Answers for an employee in England who is off sick, needs some help and has a low income. */
export async function answerMainQuestions(page: Page, age = 58) {
  await chooseAnswer(page, /I have a brain tumour/);
  await chooseAnswer(page, 'United Kingdom');
  await chooseAnswer(page, 'England');
  await fillField(page, 'Age', String(age));
  await pressButton(page, 'Continue');
  await chooseAnswer(page, 'Employed, but off sick');
  await chooseAnswer(page, /^Some help/);
  await chooseAnswer(page, 'Under £20,000', 'Show results');
  await expect(findText(page, /you may be able to claim$/)).toBeVisible();
}

export async function changeAnswer(page: Page, rowName: RegExp, optionName: string | RegExp) {
  await pressButton(page, /^Change your answers/);
  await pressButton(page, rowName);
  await chooseAnswer(page, optionName, 'Save');
}
