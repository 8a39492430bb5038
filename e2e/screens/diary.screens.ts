import { test } from '@playwright/test';

import {
  createPatient,
  fillField,
  findText,
  openTab,
  pickDate,
  pressButton,
  SEEDED_PATIENT,
  signIn,
} from '../support/actions';
import { addAppointment, getDateInDays, waitForAudio } from '../support/appointments';
import { captureScreen } from '../support/captureScreen';

test('diary lists and search', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await openTab(page, 'Diary');
  await captureScreen(page, 'diary-appointments');
  await openTab(page, 'Treatments');
  await captureScreen(page, 'diary-treatments');
  await pressButton(page, /Craniotomy/);
  await captureScreen(page, 'treatment');
  await pressButton(page, 'Back');
  await openTab(page, 'Questions');
  await captureScreen(page, 'diary-questions');
  await pressButton(page, /Can I lower the steroids/);
  await captureScreen(page, 'question');
  await pressButton(page, 'Back');
  await page.getByLabel('Search notes, questions and files').fill('scan');
  await captureScreen(page, 'diary-search');
  await page.getByLabel('Search notes, questions and files').fill('xylophone');
  await captureScreen(page, 'diary-search-empty');
});

test('preparing an appointment', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await openTab(page, 'Diary');
  await pressButton(page, /MRI results/);
  await captureScreen(page, 'appointment');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'appointment-reorder');
  await pressButton(page, 'Done');
  await pressButton(page, 'Print or share questions');
  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Print');
  const popup = await popupPromise;
  await popup.screenshot({ path: 'screenshots/printed-questions.png' });
  await popup.close();
  await pressButton(page, 'Get ideas');
  await page.getByRole('checkbox', { name: 'Who do I call' }).click();
  await captureScreen(page, 'starter-questions');
  await pressButton(page, 'Back');
  await pressButton(page, 'New question');
  await captureScreen(page, 'question-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add');
  await fillField(page, 'What is it for?', 'Radiotherapy');
  await pickDate(page, /^Date/, '2027-02-01');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  for (const name of ['Tue', 'Wed', 'Thu', 'Fri'])
    await page.getByRole('checkbox', { name }).click();
  await pickDate(page, /^Until/, '2027-03-12');
  await captureScreen(page, 'appointment-editor');
});

test('appointment mode', async ({ page }) => {
  await createPatient(page);
  await openTab(page, 'Diary');
  await openTab(page, 'Questions');
  await captureScreen(page, 'diary-questions-empty');
  await openTab(page, 'Appointments');
  await addAppointment(page, 'MRI results');
  await captureScreen(page, 'appointment-empty');
  await pressButton(page, 'Get ideas');
  await page.getByRole('radio', { name: 'Scan results' }).click();
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await pressButton(page, 'Add 3 questions');
  await page.context().setOffline(true);
  await pressButton(page, 'Start appointment');
  await captureScreen(page, 'visit');
  await pressButton(page, 'Start recording');
  await waitForAudio(page);
  await pressButton(page, /^Write the answer to: What has changed/);
  await page.keyboard.insertText('No change. There is less swelling than last time.');
  await findText(page, '1 of 3 answered').waitFor();
  await captureScreen(page, 'visit-recording');
  await pressButton(page, 'Finish appointment');
  await findText(page, '2 questions for next time').waitFor();
  await captureScreen(page, 'carry-forward-empty');
  await pressButton(page, 'Add a follow-up appointment');
  await fillField(page, 'What is it for?', 'Oncology review');
  await pickDate(page, /^Date/, getDateInDays(60));
  await pressButton(page, 'Save');
  await captureScreen(page, 'carry-forward');
  await pressButton(page, 'Decide later');
  await captureScreen(page, 'appointment-done');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'delete-confirmation');
});
