import { expect, type Page } from '@playwright/test';

import { fillField, findText, openTab, pressButton, signIn } from './actions';

/** Signs in with email and completes onboarding as the carer Alex. */
export async function createCarer(page: Page, email: string) {
  await signIn(page, email);
  await page.getByRole('radio', { name: 'Someone I care for' }).click();
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', 'Alex');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start using Linnet');
  await expect(findText(page, 'Hello, Alex')).toBeVisible();
}

export async function toggleAreas(page: Page, areaNames: string[]) {
  for (const name of areaNames) await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function inviteCarer(page: Page, email: string, areaNames: string[]) {
  await openTab(page, 'Sharing');
  await pressButton(page, 'Invite a carer');
  await fillField(page, 'Their e-mail address', email);
  await toggleAreas(page, areaNames);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, send the invitation');
  await expect(findText(page, 'Invitation sent')).toBeVisible();
}

/** Creates a link with the default lifetime of 7 days. Returns the URL that Copy link gives. */
export async function createSummaryLink(page: Page, areaNames: string[], rangeName: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openTab(page, 'Sharing');
  await pressButton(page, 'Make a summary');
  await toggleAreas(page, areaNames);
  await openTab(page, rangeName);
  await pressButton(page, 'Create link');
  await pressButton(page, 'Copy link');
  await expect(findText(page, 'Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}
