import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { createPatient, fillField, findText, pressButton, signIn } from './support/actions';
import { findSuggestions, openConditions } from './support/conditions';

async function openNewCondition(page: Page) {
  await createPatient(page);
  await openConditions(page);
  await pressButton(page, 'Add a condition');
}

test('acceptance 10: a condition picked from the search is saved with its code', async ({
  page,
}) => {
  await openNewCondition(page);

  await page.getByRole('textbox', { name: 'Condition' }).pressSequentially('epilepsy');
  await pressButton(page, /^Epilepsy G40\.909/);
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Epilepsy G40.909', exact: true })).toBeVisible();
});

test('missing accents and a curly apostrophe find the condition', async ({ page }) => {
  await openNewCondition(page);

  await fillField(page, 'Condition', 'meniere');
  await expect(findSuggestions(page).first()).toContainText('Ménière’s disease');

  await fillField(page, 'Condition', 'Crohn’s');
  await expect(findSuggestions(page).first()).toContainText('Crohn’s disease');
});

test('a condition typed offline syncs after reconnecting', async ({ page, context }) => {
  await openNewCondition(page);
  await context.setOffline(true);

  await fillField(page, 'Condition', 'Bad knee');
  await expect(findText(page, 'Needs internet')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Bad knee Not synced' })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByRole('button', { name: 'Bad knee', exact: true })).toBeVisible();
});

test('an abbreviation typed in onboarding becomes a coded diagnosis', async ({ page }) => {
  await signIn(page, `${randomUUID()}@example.com`);
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', 'Sam');
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Where do you live?')).toBeVisible();
  await pressButton(page, 'Continue');

  await fillField(page, 'Diagnosis', 'GBM');
  await findSuggestions(page).first().click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start using Linnet');
  await openConditions(page);

  await expect(findText(page, 'Glioblastoma')).toBeVisible();
  await expect(findText(page, 'C71.9')).toBeVisible();
});
