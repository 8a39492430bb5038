import { expect, test } from '@playwright/test';

import { createPatient, findText, openTab, pressButton, signIn } from './support/actions';
import { API_URL } from './support/addresses';
import { addTreatment, createConflict, openTreatments } from './support/treatments';

test('a record saved without the server survives a restart', async ({ page }) => {
  await createPatient(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await addTreatment(page);

  await page.reload();

  await openTreatments(page);
  await expect(page.getByRole('button', { name: 'Biopsy' })).toContainText('Not synced');
});

test('a record saved offline reaches a second phone after reconnecting', async ({
  page,
  browser,
}) => {
  const secondPhone = await browser.newPage();
  await signIn(secondPhone, await createPatient(page));
  await openTreatments(secondPhone);
  await page.context().setOffline(true);
  await expect(findText(page, 'Offline, not synced')).toBeVisible();
  await addTreatment(page);

  await page.context().setOffline(false);

  await expect(findText(secondPhone, 'Biopsy')).toBeVisible();
  await secondPhone.close();
});

test('the earlier of two conflicting edits can be kept', async ({ page, browser }) => {
  const secondPhone = await browser.newPage();
  await createConflict(page, secondPhone);

  await openTab(page, 'Home');
  await pressButton(page, 'Review');
  await pressButton(page, 'Keep the other version');

  await pressButton(secondPhone, /^Biopsy/);
  await expect(findText(secondPhone, 'Earlier edit')).toBeVisible();
  await secondPhone.close();
});
