import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import { strFromU8 } from 'fflate';

import {
  createPatient,
  fillField,
  findText,
  openTab,
  pressButton,
  SEEDED_PATIENT,
  signIn,
} from './support/actions';
import { API_URL } from './support/addresses';
import { completeDeletion, exportArchive, exportDocument, openSetting } from './support/settings';
import { createCarer, inviteCarer } from './support/sharing';
import { addTreatment, openTreatments } from './support/treatments';

test('acceptance 12: after export and deletion, signing in again starts an empty app', async ({
  page,
}) => {
  const email = await createPatient(page, ['Mood']);
  await addTreatment(page);
  await openSetting(page, 'Delete account');

  const files = await exportArchive(page);
  expect(strFromU8(files['records/treatments.json']!)).toContain('Biopsy');
  await expect((await exportDocument(page)).getByText('Biopsy')).toBeVisible();
  await completeDeletion(page);

  await signIn(page, email);
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', 'Sam');
  for (const stepNumber of [3, 4, 5]) {
    await pressButton(page, 'Continue');
    await expect(findText(page, `Step ${stepNumber} of 5`)).toBeVisible();
  }
  await pressButton(page, 'Start using Linnet');
  await openTab(page, 'Diary');
  for (const tab of ['Treatments', 'Appointments', 'Medications', 'Questions']) {
    await openTab(page, tab);
    await expect(findText(page, 'Nothing recorded yet')).toBeVisible();
  }
});

test('deletion erases the account’s other phone', async ({ page, browser }) => {
  const secondPhone = await browser.newPage();
  await signIn(secondPhone, await createPatient(page));

  await openSetting(page, 'Delete account');
  await completeDeletion(page);

  await expect(findText(secondPhone, 'Your account has been deleted')).toBeVisible();
  expect(await secondPhone.evaluate(() => Object.keys(localStorage).join())).not.toMatch(
    /credentials|database/,
  );
});

test('deletion removes the diary from a carer’s phone', async ({ page, browser }) => {
  const carerPhone = await browser.newPage();
  const carerEmail = `${randomUUID()}@example.com`;
  await createPatient(page);
  await addTreatment(page);
  await inviteCarer(page, carerEmail, ['Treatments']);
  await createCarer(carerPhone, carerEmail);
  await openTreatments(carerPhone);
  await expect(findText(carerPhone, 'Biopsy')).toBeVisible();

  await openSetting(page, 'Delete account');
  await completeDeletion(page);

  await expect(findText(carerPhone, 'Nothing recorded yet')).toBeVisible();
});

test('signing out revokes the session', async ({ page, request }) => {
  await createPatient(page);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('credentials')!));
  await openSetting(page, 'Sign out');

  await pressButton(page, 'Sign out');

  await expect(findText(page, 'Sign in with e-mail')).toBeVisible();
  const headers = { Authorization: `Bearer ${token}` };
  expect((await request.get(`${API_URL}/auth/session`, { headers })).status()).toBe(401);
});

test('the archive of a new phone has every file from the server', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await openSetting(page, 'Export your data');

  const files = await exportArchive(page);

  const rows = JSON.parse(strFromU8(files['records/attachments.json']!));
  expect(rows.length).toBeGreaterThan(0);
  for (const { path, content } of rows) expect(files[path]).toHaveLength(content.sizeBytes);
});

test('the document shows markup and non-Latin text as typed', async ({ page }) => {
  const name = '<b>Zoë</b> &amp; 李明 مريم Олена';
  await createPatient(page);
  await openSetting(page, 'Sam');
  await fillField(page, 'Your name', name);
  await pressButton(page, 'Save');
  await pressButton(page, /^Export your data/);

  const documentPage = await exportDocument(page);

  await expect(documentPage.getByRole('heading', { level: 1 })).toHaveText(name);
});
