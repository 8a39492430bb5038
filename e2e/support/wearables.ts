import { expect, type Page } from '@playwright/test';

import { findText, openTab, pressButton } from './actions';

export async function openConnections(page: Page) {
  await openTab(page, 'Trackers');
  await pressButton(page, /^Connections/);
}

export async function connectHealthStore(page: Page) {
  await page.getByRole('switch', { name: 'Health Connect' }).click();
  await expect(findText(page, /^Last synced today/)).toBeVisible();
}

export async function connectFitbit(page: Page, refusedScopes: string[] = []) {
  const pendingPopup = page.waitForEvent('popup');
  await page.getByRole('switch', { name: 'Fitbit' }).click();
  const popup = await pendingPopup;
  for (const name of refusedScopes) await popup.getByRole('checkbox', { name }).uncheck();
  await pressButton(popup, 'Allow');
  await expect(page.getByRole('button', { name: 'Sync now with Fitbit' })).toBeEnabled();
}
