import { expect, test } from '@playwright/test';

import {
  createPatient,
  fillField,
  findText,
  openTab,
  pickDate,
  pressButton,
  signIn,
} from './support/actions';

test('acceptance 1: every Diary tab of a new account shows the empty state', async ({ page }) => {
  await createPatient(page);
  await openTab(page, 'Diary');

  for (const tab of ['Treatments', 'Appointments', 'Medications', 'Questions']) {
    await openTab(page, tab);

    await expect(findText(page, 'Nothing recorded yet')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Add an? / })).toBeVisible();
  }
});

test('a calendar date survives saving in Los Angeles and Auckland', async ({ page, browser }) => {
  const email = await createPatient(page);
  await openTab(page, 'Diary');
  await openTab(page, 'Treatments');
  await pressButton(page, 'Add');
  await fillField(page, 'Name', 'Biopsy');
  await pickDate(page, /^Start date/, '2027-06-10');
  await pressButton(page, 'Save');

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const otherPhone = await browser.newPage({ timezoneId });
    await signIn(otherPhone, email);
    await openTab(otherPhone, 'Diary');
    await openTab(otherPhone, 'Treatments');
    await pressButton(otherPhone, /Biopsy.*10 Jun 2027/);
    await pressButton(otherPhone, 'Edit');
    await pressButton(otherPhone, 'Start date: 10 Jun 2027');
    await pressButton(otherPhone, 'Done');
    await fillField(otherPhone, 'Name', `Biopsy ${timezoneId}`);
    await pressButton(otherPhone, 'Save');

    await expect(page.getByRole('button', { name: timezoneId })).toContainText('10 Jun 2027');
    await otherPhone.close();
  }
});
