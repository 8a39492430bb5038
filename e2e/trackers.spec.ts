import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';
import { addMinutes } from 'date-fns';

import {
  createPatient,
  fillField,
  findText,
  openTab,
  pressButton,
  SEEDED_CARER,
  SEEDED_PATIENT,
  signIn,
} from './support/actions';
import { chooseOption, findChart, openHistory } from './support/trackers';

async function logMood(page: Page, value: string) {
  await pressButton(page, 'Log Mood');
  await fillField(page, 'From 0 to 10', value);
  await pressButton(page, 'Save');
}

async function tapLatestPoint(page: Page) {
  const { width, height } = (await findChart(page).boundingBox())!;
  await findChart(page).click({ position: { x: width - 10, y: height / 2 } });
}

test('acceptance 3: a scale value of 11 is blocked with a 0–10 message', async ({ page }) => {
  await createPatient(page, ['Mood']);

  await logMood(page, '11');

  await expect(page.getByRole('alert')).toContainText('0–10');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await openTab(page, 'Trackers');
  await expect(findText(page, 'Nothing logged yet')).toBeVisible();
});

test('acceptance 4: a seizure logged offline syncs within 30 s of reconnecting', async ({
  page,
}) => {
  await createPatient(page, ['Seizures']);
  await page.context().setOffline(true);
  await pressButton(page, 'Log Seizures');
  await fillField(page, 'Seconds', '90');
  await chooseOption(page, 'Witnessed');
  await pressButton(page, 'Save');
  await openHistory(page, 'Seizures');
  await pressButton(page, /^1 min 30 s.*Witnessed/);
  await expect(findText(page, 'Added by you')).toBeVisible();
  await expect(findText(page, 'Not synced')).toBeVisible();

  await page.context().setOffline(false);

  await expect(findText(page, 'Synced')).toBeVisible({ timeout: 30_000 });
});

test('a mood entry takes three taps from Home', async ({ page }) => {
  await createPatient(page, ['Mood']);

  await pressButton(page, 'Log Mood');
  await page.getByRole('slider').click();
  await pressButton(page, 'Save');

  await openHistory(page, 'Mood');
  await expect(page.getByRole('button', { name: /^5 out of 10/ })).toBeVisible();
});

test('the seizure timer starts in two taps from Home', async ({ page }) => {
  await createPatient(page, ['Seizures']);

  await pressButton(page, 'Log Seizures');
  await pressButton(page, 'Start the timer');

  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)\d\d$/);
});

test('the seizure timer keeps counting across a restart', async ({ page }) => {
  await createPatient(page, ['Seizures']);
  await pressButton(page, 'Log Seizures');
  await pressButton(page, 'Start the timer');
  await expect(page.getByRole('timer')).toBeVisible();

  await page.clock.setSystemTime(addMinutes(Date.now(), 3));
  await page.goto('/');

  await pressButton(page, 'Timer running');
  await pressButton(page, 'Stop and save');
  await expect(findText(page, /^[34] min/)).toBeVisible();
});

test('a PDF attached while logging stays with the entry', async ({ page }) => {
  await createPatient(page, ['Mood']);
  await pressButton(page, 'Log Mood');
  await fillField(page, 'From 0 to 10', '7');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a PDF');
  const pdf = { name: 'letter.pdf', mimeType: 'application/pdf', buffer: await page.pdf() };
  await (await fileChooser).setFiles(pdf);
  await expect(findText(page, '1 of 10')).toBeVisible();

  await pressButton(page, 'Save');

  await openHistory(page, 'Mood');
  await pressButton(page, /^7 out of 10.*1 file/);
  await expect(findText(page, /^letter/)).toBeVisible();
});

test('the patient sees which carer added an entry', async ({ page, browser }) => {
  const note = randomUUID();
  const carerPhone = await browser.newPage();
  await signIn(carerPhone, SEEDED_CARER);
  await pressButton(carerPhone, 'Log Fatigue');
  await fillField(carerPhone, 'From 0 to 10', '6');
  await fillField(carerPhone, 'Note', note);

  await pressButton(carerPhone, 'Save');

  await signIn(page, SEEDED_PATIENT);
  await openHistory(page, 'Fatigue');
  await expect(page.getByRole('button', { name: note })).toContainText('Added by Alex');
  await carerPhone.close();
});

test('tapping a point opens its entry', async ({ page }) => {
  await createPatient(page, ['Mood']);
  await logMood(page, '7');
  await openHistory(page, 'Mood');

  await tapLatestPoint(page);

  await expect(page.getByRole('heading', { name: 'Entry' })).toBeVisible();
});

test('tapping a point with several entries lists them', async ({ page }) => {
  await createPatient(page, ['Mood']);
  // Both entries must fall on one day, even if the test runs at midnight.
  await page.clock.setFixedTime(Date.now());
  await logMood(page, '7');
  await logMood(page, '3');
  await openHistory(page, 'Mood');

  await tapLatestPoint(page);

  await expect(findChart(page)).toBeHidden();
  await expect(page.getByRole('button', { name: /out of 10/ })).toHaveCount(2);
});
