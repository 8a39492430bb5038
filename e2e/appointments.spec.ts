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
import { addAppointment, getDateInDays, waitForAudio } from './support/appointments';

const TYPED_QUESTION = 'Can I lower the steroids?';
const STARTER_QUESTION = 'What has changed since my last scan?';

test('a new user prepares, records and follows up an appointment', async ({ page, browser }) => {
  test.slow();
  const email = await createPatient(page);

  await test.step('prepare', async () => {
    await addAppointment(page, 'MRI results');
    await pressButton(page, 'New question');
    await fillField(page, 'Your question', TYPED_QUESTION);
    await pressButton(page, 'Save');
    await pressButton(page, 'Get ideas');
    await page.getByRole('radio', { name: 'Scan results' }).click();
    await page.getByRole('checkbox', { name: STARTER_QUESTION }).click();
    await pressButton(page, 'Add 1 question');
    await pressButton(page, 'New question');
    await pressButton(page, 'Say it instead');
    await waitForAudio(page);
    await pressButton(page, 'Save');
    await expect(page.getByRole('button', { name: /Spoken question.*1 file/ })).toBeVisible();
    await pressButton(page, 'Reorder');
    await pressButton(page, `Move up: ${STARTER_QUESTION}`);
    await expect(page.getByRole('button', { name: `Move up: ${STARTER_QUESTION}` })).toBeDisabled();
    await pressButton(page, 'Done');
  });

  await test.step('print', async () => {
    await pressButton(page, 'Print or share questions');
    const popupPromise = page.waitForEvent('popup');
    await pressButton(page, 'Print');
    const popup = await popupPromise;
    await expect(popup.getByRole('listitem')).toContainText([
      STARTER_QUESTION,
      TYPED_QUESTION,
      'Spoken question',
    ]);
    await popup.close();
  });

  await test.step('record while offline', async () => {
    await page.context().setOffline(true);
    await pressButton(page, 'Start appointment');
    await expect(findText(page, 'Ask before you record')).toBeVisible();
    await pressButton(page, 'Start recording');
    await waitForAudio(page);
    await pressButton(page, `Write the answer to: ${STARTER_QUESTION}`);
    await page.keyboard.type('Less œdema than in May');
    await page.getByRole('checkbox', { name: 'Spoken question' }).click();
    await expect(findText(page, '2 of 3 answered')).toBeVisible();
    await pressButton(page, 'Finish appointment');
  });

  await test.step('follow up', async () => {
    await expect(findText(page, '1 question for next time')).toBeVisible();
    await pressButton(page, 'Add a follow-up appointment');
    await fillField(page, 'What is it for?', 'Review');
    await pickDate(page, /^Date/, getDateInDays(60));
    await pressButton(page, 'Save');
    await pressButton(page, 'Move 1 question');
    await expect(page.getByRole('button', { name: /^Play MRI results/ })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, /Review.*1 question/);
    await expect(page.getByRole('button', { name: TYPED_QUESTION })).toContainText(
      'From MRI results',
    );
  });

  await test.step('find the answer on another phone', async () => {
    await page.context().setOffline(false);
    const otherPhone = await browser.newPage();
    await signIn(otherPhone, email);
    await openTab(otherPhone, 'Diary');
    await otherPhone.getByLabel('Search notes, questions and files').fill('OEDEMA');
    await expect(otherPhone.getByRole('button', { name: STARTER_QUESTION })).toContainText(
      'Less œdema than in May',
    );
    await otherPhone.close();
  });
});

test('a voice note takes two taps from the screen of a record', async ({ page }) => {
  await createPatient(page);
  await addAppointment(page, 'MRI results');

  await pressButton(page, 'Record a voice note');
  await waitForAudio(page);
  await pressButton(page, 'Stop and save');

  await expect(page.getByRole('button', { name: /^Play Voice note/ })).toBeVisible();
});

test('a note and a voice note return as a draft after a restart', async ({ page }) => {
  await createPatient(page);
  await openTab(page, 'Diary');
  await pressButton(page, 'Add');
  await fillField(page, 'Notes', 'Ask about driving');
  await pressButton(page, 'Record a voice note');
  await waitForAudio(page);
  await pressButton(page, 'Stop and save');
  await expect(findText(page, 'Voice note saved')).toBeVisible();

  await page.goto('/diary');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('textbox', { name: 'Notes', exact: true })).toHaveValue(
    'Ask about driving',
  );
  await expect(page.getByRole('button', { name: /^Play Voice note/ })).toBeVisible();
});

test('one form adds 100 visits, which the Diary renders as it scrolls', async ({ page }) => {
  await createPatient(page);
  await openTab(page, 'Diary');
  await pressButton(page, 'Add');
  await fillField(page, 'What is it for?', 'Physiotherapy');
  await pickDate(page, /^Date/, '2099-02-02');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  for (const name of ['Tue', 'Wed', 'Thu', 'Fri'])
    await page.getByRole('checkbox', { name }).click();
  await pickDate(page, /^Until/, '2099-06-19');
  await expect(findText(page, '100 visits')).toBeVisible();

  await pressButton(page, 'Save');

  const rows = page.getByRole('button', { name: 'Physiotherapy' });
  await rows.first().waitFor();
  // A browser gives rows under the editor no height, so FlashList has pooled a cell for each.
  await page.reload();
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(rows.filter({ hasText: /^19\s*Jun/ })).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => rows.count()).toBeLessThan(30);
});
