import { expect, test } from '@playwright/test';

import { createPatient, fillField, findText, openTab, pressButton } from './support/actions';
import { chooseOption, openTrialSearch, searchTrials } from './support/trials';

const TITLE = 'A new tablet with radiotherapy for newly diagnosed glioblastoma (example)';

test.beforeEach(async ({ page }) => {
  await createPatient(page);
  await openTrialSearch(page);
  await searchTrials(page, 'GBM');
  await fillField(page, 'Year of birth', '1968');
  await pressButton(page, 'Save');
});

test('a saved trial becomes one question that links back to it', async ({ page }) => {
  await findText(page, TITLE).click();
  await pressButton(page, 'Save to ask my team');
  await expect(findText(page, 'Saved. See your question')).toBeVisible();
  await page.goto('/diary');
  await openTab(page, 'Questions');

  await findText(page, `Ask my team about “${TITLE}”`).click();
  await pressButton(page, /EXAMPLE-01/);

  await expect(page.getByRole('heading', { name: TITLE, exact: true })).toBeVisible();
  await expect(findText(page, 'How it compares with you')).toBeVisible();
});

test('a result shows the distance from the chosen town', async ({ page }) => {
  await pressButton(page, 'Anywhere');
  await page.getByRole('searchbox', { name: 'Town or city' }).fill('leeds');
  await pressButton(page, /^Leeds England/);
  await chooseOption(page, '25 miles');
  await pressButton(page, 'Done');

  await expect(findText(page, '25 miles from Leeds')).toBeVisible();
  await expect(page.getByRole('button').filter({ hasText: TITLE })).toContainText(
    'Leeds · about 2 miles',
  );
});

test('a detail that differs from a requirement is labelled', async ({ page }) => {
  await findText(page, TITLE).click();
  await pressButton(page, 'Add or change details');
  await chooseOption(page, 'Methylated');
  await pressButton(page, 'Done');

  await expect(findText(page, 'May not match')).toBeVisible();
  await expect(findText(page, '“Unmethylated MGMT promoter”')).toBeVisible();
});

test('saved trials stay listed offline', async ({ page, context }) => {
  await pressButton(page, `Save ${TITLE}`);

  await context.setOffline(true);
  await searchTrials(page, 'vaccine');

  await expect(page.getByRole('heading', { name: 'Needs internet' })).toBeVisible();
  await expect(findText(page, TITLE)).toBeVisible();
});
