import { test } from '@playwright/test';
import { lightFormat, subDays } from 'date-fns';

import { openTab, pickDate, pressButton, SEEDED_PATIENT, signIn } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { openHistory } from '../support/trackers';

test.beforeEach(({ page }) => signIn(page, SEEDED_PATIENT));

test('history ranges and overlays', async ({ page }) => {
  await openHistory(page, 'Headache');
  await page.getByRole('checkbox', { name: 'Steps' }).click();
  await captureScreen(page, 'history-30-days');
  await openTab(page, '7 days');
  await page.getByRole('checkbox', { name: 'Sleep' }).click();
  await captureScreen(page, 'history-7-days');
  await openTab(page, '90 days');
  await page.getByRole('checkbox', { name: 'Heart rate' }).click();
  await captureScreen(page, 'history-90-days');
  await page.getByRole('checkbox', { name: 'Heart rate' }).click();
  await openTab(page, 'Custom');
  await pickDate(page, /^From/, lightFormat(subDays(Date.now(), 200), 'yyyy-MM-dd'));
  await captureScreen(page, 'history-custom');
});

test('history entries', async ({ page }) => {
  await openHistory(page, 'Headache');
  await pressButton(page, /^Harder days/);
  await captureScreen(page, 'history-period');
  await pressButton(page, /Rang the nurses/);
  await captureScreen(page, 'entry');
});

test('history types', async ({ page }) => {
  for (const [name, type] of Object.entries({
    Seizures: 'seizure',
    Weight: 'number',
    Naps: 'count',
    'Daily walk': 'boolean',
    Appetite: 'choice',
  })) {
    await openHistory(page, name);
    if (type === 'count') await page.getByRole('checkbox', { name: 'Sleep' }).click();
    await captureScreen(page, `history-${type}`);
    await pressButton(page, 'Back');
  }
});
