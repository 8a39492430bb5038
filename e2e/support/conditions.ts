import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function openConditions(page: Page) {
  await openTab(page, 'Guidance');
  await pressButton(page, /^Conditions/);
  await expect(page.getByRole('heading', { name: 'Other conditions' })).toBeVisible();
}

/** A suggestion's name is its label, then its code, then any official title. */
export function findSuggestions(page: Page) {
  return page.getByRole('button', { name: / [A-Z]\d\d\b/ });
}
