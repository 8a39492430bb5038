import { expect, test } from '@playwright/test';

import { createPatient, fillField, findText, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { chooseOption, openTrialSearch, searchTrials } from '../support/trials';

test('trials', async ({ page, context }) => {
  const firstResult = page.getByRole('button', { name: /Confirm eligibility/ }).first();
  await createPatient(page);
  await openTrialSearch(page);
  await searchTrials(page, 'Glioblastoma');
  await expect(firstResult).toBeVisible();
  await captureScreen(page, 'trials-first-search');
  await fillField(page, 'Year of birth', '1968');
  await pressButton(page, 'Save');

  await pressButton(page, 'Anywhere');
  await page.getByRole('searchbox', { name: 'Town or city' }).fill('lee');
  await expect(findText(page, 'Leeds')).toBeVisible();
  await captureScreen(page, 'trials-towns');
  await pressButton(page, /^Leeds England/);
  await chooseOption(page, '250 miles');
  await captureScreen(page, 'trials-location');
  await pressButton(page, 'Done');

  await pressButton(page, 'Your details');
  await chooseOption(page, 'Newly diagnosed');
  await chooseOption(page, /^Up and about/);
  await captureScreen(page, 'trials-details');
  await pressButton(page, 'Done');
  await captureScreen(page, 'trials-results');
  await pressButton(page, 'Sort and filter');
  await captureScreen(page, 'trials-filters');
  await pressButton(page, 'Done');

  await firstResult.click();
  await expect(findText(page, 'About this trial')).toBeVisible();
  await captureScreen(page, 'trial');
  await pressButton(page, 'Full eligibility text');
  await captureScreen(page, 'trial-criteria');
  await pressButton(page, 'Back');
  await pressButton(page, /^\d+ sites?/);
  await captureScreen(page, 'trial-sites');
  await pressButton(page, 'Back');
  await pressButton(page, 'Save to ask my team');
  await findText(page, /Last updated/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trial-saved');
  await pressButton(page, 'Back');

  await searchTrials(page, 'glioblastoma homeopathy');
  await expect(findText(page, 'No trials match this search')).toBeVisible();
  await captureScreen(page, 'trials-no-results');
  await context.setOffline(true);
  await searchTrials(page, 'vaccine');
  await expect(findText(page, 'Saved trials')).toBeVisible();
  await captureScreen(page, 'trials-offline');
});
