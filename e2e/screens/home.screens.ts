import { type Page, test } from '@playwright/test';
import { addDays, lightFormat } from 'date-fns';

import {
  createPatient,
  pickDate,
  pressButton,
  SEEDED_CARER,
  SEEDED_PATIENT,
  signIn,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { addDailyMedication, setClockTime } from '../support/medications';

function setNotificationPermission(page: Page, value: string) {
  return page.addInitScript(
    (value) => localStorage.setItem('notificationPermission', value),
    value,
  );
}

test('home of a patient', async ({ page }) => {
  await page.clock.setSystemTime(await page.evaluate(() => new Date().setHours(9, 41)));
  await signIn(page, SEEDED_PATIENT);
  await page.getByRole('button', { name: 'Move cycle 3' }).waitFor();
  await page.getByRole('button', { name: /^Ondansetron/ }).waitFor();
  await captureScreen(page, 'home');
  await pressButton(page, 'Move cycle 3');
  await pickDate(page, /^New start date/, lightFormat(addDays(Date.now(), 10), 'yyyy-MM-dd'));
  await captureScreen(page, 'cycle-move');
  await pressButton(page, 'Close');
  await pressButton(page, 'Other days');
  await pressButton(page, 'Previous week');
  await captureScreen(page, 'doses-by-day');
});

test('home of a carer before the first pull', async ({ page }) => {
  // The account's own rows are pulled first.
  let accountId: string | null = null;
  await page.route('**/sync/pull?*', (route) => {
    const patientId = new URL(route.request().url()).searchParams.get('patientId');
    accountId ??= patientId;
    return patientId === accountId ? route.continue() : route.abort();
  });
  await signIn(page, SEEDED_CARER);
  await page.getByText('Their diary is on its way').waitFor();
  await captureScreen(page, 'home-carer-first-pull');
});

test('home of a carer', async ({ page }) => {
  await signIn(page, SEEDED_CARER);
  await page.getByRole('button', { name: /^Dexamethasone/ }).waitFor();
  await captureScreen(page, 'home-carer');
  await pressButton(page, 'Get help');
  await captureScreen(page, 'help-carer');
});

test('home on the first day', async ({ page }) => {
  await setNotificationPermission(page, 'denied');
  await setClockTime(page, 7, 30);
  await createPatient(page, ['Symptoms', 'Seizures', 'Mood']);
  await captureScreen(page, 'home-first-day');
  await addDailyMedication(page, 'Dexamethasone', '0.5 mg', ['08:00', '10:00', '13:00', '18:00']);
  await pressButton(page, /^I took it/);
  await page.context().setOffline(true);
  await page.clock.fastForward('05:20:00');
  await captureScreen(page, 'home-offline');
  await pressButton(page, /Missed or not recorded/);
  await captureScreen(page, 'dose-missed');
});

test('get help', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await pressButton(page, 'Get help');
  await captureScreen(page, 'help');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'help-editor');
});

test('reminders and empty help', async ({ page }) => {
  await setNotificationPermission(page, 'android');
  await createPatient(page);
  await pressButton(page, 'Get help');
  await captureScreen(page, 'help-empty');
  await pressButton(page, 'Back');
  await addDailyMedication(page, 'Levetiracetam', '500 mg', ['08:00']);
  await page.goto('/reminders');
  await page.getByRole('button', { name: 'Allow', exact: true }).waitFor();
  await captureScreen(page, 'reminders');
});
