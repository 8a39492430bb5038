import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

export const SEEDED_PATIENT = 'patient@example.com';
export const SEEDED_CARER = 'carer@example.com';

/** Screens lower in the stack stay in the DOM, so text is matched only where it is visible. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Opens the picker behind the button called name. value is YYYY-MM-DD or HH:mm. */
export async function pickDate(page: Page, name: string | RegExp, value: string) {
  await pressButton(page, name);
  await page.getByLabel(/^Choose a (date|time)$/).fill(value);
  await pressButton(page, 'Done');
}

export async function signIn(page: Page, email: string) {
  // A code is single-use, so parallel tests of one seeded account can consume each other's.
  await expect(async () => {
    await page.goto('/');
    await pressButton(page, 'Sign in with e-mail');
    await fillField(page, 'E-mail address', email);
    await pressButton(page, 'Send code');
    const response = page.waitForResponse('**/auth/verify');
    await fillField(page, '6-digit code', '000000');
    expect((await response).ok()).toBe(true);
  }).toPass();
  await expect(page.getByRole('heading', { name: /^(Hello, |Who is Linnet for)/ })).toBeVisible();
}

/** Signs in with a new address and completes onboarding as the patient Sam. Returns the address. */
export async function createPatient(page: Page, trackers: string[] = []) {
  const email = `${randomUUID()}@example.com`;
  await signIn(page, email);
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', 'Sam');
  for (const stepNumber of [3, 4, 5]) {
    await pressButton(page, 'Continue');
    await expect(findText(page, `Step ${stepNumber} of 5`)).toBeVisible();
  }
  for (const name of trackers) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Start using Linnet');
  await expect(findText(page, 'Hello, Sam')).toBeVisible();
  return email;
}
