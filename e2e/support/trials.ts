import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function openTrialSearch(page: Page) {
  await openTab(page, 'Guidance');
  await pressButton(page, /^Clinical trials/);
}

export async function searchTrials(page: Page, keyword: string) {
  await page.getByRole('searchbox', { name: 'Tumour type or treatment' }).fill(keyword);
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}
