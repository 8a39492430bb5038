import { expect, type Page } from '@playwright/test';

import { fillField, findText, openTab, pressButton } from './actions';

export async function selectAreas(page: Page, areaNames: string[]) {
  for (const name of areaNames) await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function inviteCarer(page: Page, email: string, areaNames: string[]) {
  await openTab(page, 'Sharing');
  await pressButton(page, 'Invite a carer');
  await fillField(page, 'Their e-mail address', email);
  await selectAreas(page, areaNames);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, send the invitation');
  await expect(findText(page, 'Invitation sent')).toBeVisible();
}

/** Creates a link with the default dates and lifetime. Returns the URL that Copy link gives. */
export async function createSummaryLink(page: Page, areaNames: string[]) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openTab(page, 'Sharing');
  await pressButton(page, 'Make a summary');
  await selectAreas(page, areaNames);
  await pressButton(page, 'Create link');
  await pressButton(page, 'Copy link');
  await expect(findText(page, 'Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}
