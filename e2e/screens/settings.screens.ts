import { test } from '@playwright/test';

import { createPatient, findText, pressButton, SEEDED_PATIENT, signIn } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { completeDeletion, exportDocument, openSetting } from '../support/settings';
import { addTreatment } from '../support/treatments';

test('settings', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /See or change your profile/);
  await captureScreen(page, 'settings-profile');
  await pressButton(page, 'Close');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await pressButton(page, 'Back');
  await pressButton(page, 'About Linnet');
  await captureScreen(page, 'settings-about');
});

test('export', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await openSetting(page, 'Export your data');
  const documentPage = await exportDocument(page);
  await documentPage.pdf({ path: 'screenshots/export.pdf', preferCSSPageSize: true });
  await documentPage.close();
  await captureScreen(page, 'export');

  await page.context().setOffline(true);
  await pressButton(page, 'Make a full copy');
  await findText(page, 'Save it anyway').waitFor();
  await captureScreen(page, 'export-missing-files');

  await page.context().setOffline(false);
  await page.route('**/attachments/*/content*', () => {});
  await pressButton(page, 'Make a full copy');
  await findText(page, /^Adding file/).waitFor();
  await captureScreen(page, 'export-progress');
});

test('sign-out and deletion', async ({ page }) => {
  await createPatient(page);
  await page.context().setOffline(true);
  await addTreatment(page);
  await openSetting(page, 'Sign out');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sign-out-unsynced');
  await page.context().setOffline(false);
  await findText(page, 'Everything is saved').waitFor();
  await captureScreen(page, 'sign-out');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'deletion-export');
  await pressButton(page, 'Continue to delete');
  await captureScreen(page, 'deletion-confirmation');
  await pressButton(page, 'Back');
  await completeDeletion(page);
  await captureScreen(page, 'deletion-done');
});

test('app lock', async ({ page }) => {
  await createPatient(page, ['Seizures']);
  await pressButton(page, 'Settings');
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await findText(page, /^Locks a minute/).waitFor();
  await page.goto('/');
  await findText(page, 'Use an e-mail code instead').waitFor();
  await captureScreen(page, 'lock');

  page.once('dialog', (prompt) => prompt.accept());
  await pressButton(page, 'Unlock');
  await pressButton(page, /Seizures/);
  await pressButton(page, 'Start the timer');
  await page.getByRole('timer').waitFor();
  await page.goto('/');
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'lock-seizure-timer');
});
