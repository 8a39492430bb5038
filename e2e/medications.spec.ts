import { expect, test } from '@playwright/test';

import { createPatient, fillField, openTab, pickDate, pressButton } from './support/actions';

test('acceptance 2: Home lists both of today’s doses', async ({ page }) => {
  await createPatient(page);
  await openTab(page, 'Diary');
  await openTab(page, 'Medications');
  await pressButton(page, 'Add');
  await fillField(page, 'Name', 'Levetiracetam');
  await page.getByRole('radio', { name: 'Every day' }).click();
  await fillField(page, 'Dose', '500 mg');
  await pickDate(page, 'Add a time', '08:00');
  await pickDate(page, 'Add a time', '20:00');
  await pressButton(page, 'Save');

  await openTab(page, 'Home');

  await expect(page.getByRole('button', { name: /^Levetiracetam 500 mg/ })).toContainText([
    '08:00',
    '20:00',
  ]);
});
