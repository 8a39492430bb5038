import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export function findChart(page: Page) {
  return page.getByRole('img', { name: /^Chart of/ });
}

export async function openHistory(page: Page, trackerName: string) {
  await openTab(page, 'Trackers');
  await pressButton(page, new RegExp(`^${trackerName}`));
  await expect(findChart(page)).toBeVisible();
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}
