import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { createPatient, fillField, findText, openTab, pressButton } from './support/actions';
import { createCarer, createSummaryLink, inviteCarer, toggleAreas } from './support/sharing';
import { openHistory } from './support/trackers';

/** otherPage shares no storage with page: it is a carer's phone or a clinician's browser. */
const test = baseTest.extend<{ otherPage: Page }>({
  async otherPage({ browser }, runTest) {
    const page = await browser.newPage();
    await runTest(page);
    await page.close();
  },
});

async function logMood(page: Page, value: string) {
  await openTab(page, 'Home');
  await pressButton(page, 'Log Mood');
  await fillField(page, 'From 0 to 10', value);
  await pressButton(page, 'Save');
}

async function addMedication(page: Page, name: string) {
  await openTab(page, 'Diary');
  await openTab(page, 'Medications');
  await pressButton(page, 'Add');
  await fillField(page, 'Name', name);
  await page.getByRole('radio', { name: 'As needed' }).click();
  await fillField(page, 'Dose', '10 mg');
  await pressButton(page, 'Save');
}

async function shareWithNewCarer(page: Page, carerPage: Page, areaNames: string[]) {
  const email = `${randomUUID()}@example.com`;
  await inviteCarer(page, email, areaNames);
  await createCarer(carerPage, email);
  await expect(findText(carerPage, 'You are looking at Sam’s diary')).toBeVisible();
}

async function openGrantEditor(page: Page) {
  await pressButton(page, /Read only/);
  await pressButton(page, 'Change what is shared');
}

async function confirmDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test.beforeEach(async ({ page }) => {
  await createPatient(page, ['Mood']);
  await logMood(page, '7');
  await addMedication(page, 'Midazolam');
});

test('acceptance 7: a read-only Mood carer sees Mood, cannot add, and sees no Medications', async ({
  page,
  otherPage: carerPage,
}) => {
  await shareWithNewCarer(page, carerPage, ['Mood']);

  const logButtons = carerPage.getByRole('button', { name: /^Log / });
  await expect(logButtons).toHaveCount(0);
  await openTab(carerPage, 'Diary');
  await expect(findText(carerPage, 'The diary is not shared with you')).toBeVisible();
  await openHistory(carerPage, 'Mood');
  await expect(carerPage.getByRole('button', { name: /^7 out of 10/ })).toBeVisible();
  await expect(logButtons).toHaveCount(0);
  await expect(carerPage.getByText('Midazolam')).toHaveCount(0);
});

test('acceptance 8: a 7-day link shows the chosen areas until it is revoked', async ({
  page,
  otherPage: clinicianPage,
}) => {
  await clinicianPage.goto(await createSummaryLink(page, ['Medications'], '7 days'));

  await expect(clinicianPage.getByRole('heading')).toHaveText(['Sam', 'Medications', 'Midazolam']);

  await pressButton(page, 'Revoke link');
  await confirmDialog(page, 'Revoke link');
  await expect(findText(page, 'Link revoked')).toBeVisible();
  const response = await clinicianPage.reload();

  expect(response?.status()).toBe(410);
  await expect(clinicianPage.getByRole('heading')).toHaveText(
    'This summary is no longer available',
  );
});

test('narrowing a grant removes data from the carer’s open screen', async ({
  page,
  otherPage: carerPage,
}) => {
  await shareWithNewCarer(page, carerPage, ['Mood', 'Medications']);
  await openTab(carerPage, 'Diary');
  await expect(carerPage.getByRole('button', { name: /^Midazolam/ })).toBeVisible();

  await openGrantEditor(page);
  await toggleAreas(page, ['Medications']);
  await pressButton(page, 'Save');

  await expect(carerPage.getByText('Midazolam')).toHaveCount(0);
});

test('widening a grant brings older records to the carer', async ({
  page,
  otherPage: carerPage,
}) => {
  await shareWithNewCarer(page, carerPage, ['Mood']);
  await openTab(carerPage, 'Diary');

  await openGrantEditor(page);
  await toggleAreas(page, ['Medications']);
  await pressButton(page, 'Save');

  await expect(carerPage.getByRole('button', { name: /^Midazolam/ })).toBeVisible();
});

test('revoking a grant closes the record that the carer has open', async ({
  page,
  otherPage: carerPage,
}) => {
  await shareWithNewCarer(page, carerPage, ['Mood']);
  await openHistory(carerPage, 'Mood');

  await pressButton(page, /Read only/);
  await pressButton(page, 'Stop sharing');
  await confirmDialog(page, 'Stop sharing');

  await expect(findText(carerPage, /no longer shared with you/)).toBeVisible();
  await expect(carerPage.getByText('Sam’s diary')).toHaveCount(0);
});

test('the patient sees who added a carer’s entry', async ({ page, otherPage: carerPage }) => {
  await shareWithNewCarer(page, carerPage, ['Mood']);
  await openGrantEditor(page);
  await page.getByRole('radio', { name: 'Can add entries' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await logMood(carerPage, '3');

  await openHistory(page, 'Mood');
  await expect(page.getByRole('button', { name: /^3 out of 10/ })).toContainText('Added by Alex');
});

test('the summary page shows markup and non-Latin text as typed', async ({
  page,
  otherPage: clinicianPage,
}) => {
  const name = '<img src=x> &amp; Κέπρα 左乙拉西坦 كيبرا';
  await addMedication(page, name);

  await clinicianPage.goto(await createSummaryLink(page, ['Medications'], '7 days'));

  await expect(clinicianPage.getByRole('heading', { name, exact: true })).toBeVisible();
});

test('the summary page makes no further request', async ({ page, otherPage: clinicianPage }) => {
  const url = await createSummaryLink(page, ['Everything'], '7 days');
  const requestedUrls: string[] = [];
  clinicianPage.on('request', (request) => requestedUrls.push(request.url()));

  await clinicianPage.goto(url, { waitUntil: 'networkidle' });

  await expect(clinicianPage.getByRole('img', { name: /^Chart of Mood/ })).toBeVisible();
  expect(requestedUrls).toEqual([url]);
});
