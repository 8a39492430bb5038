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
import { doubleTextSize } from './support/captureScreen';
import {
  addDailyMedication,
  listReminderTimes,
  setClockTime,
  startMedication,
} from './support/medications';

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

test('a dose recorded offline shows as taken on a second phone', async ({ page, browser }) => {
  const secondPhone = await browser.newPage();
  for (const phone of [page, secondPhone]) await setClockTime(phone, 8, 4);
  await signIn(secondPhone, await createPatient(page));
  await page.context().setOffline(true);
  await addDailyMedication(page, 'Levetiracetam', '500 mg', ['08:00']);
  await pressButton(page, /^I took it/);

  await page.context().setOffline(false);

  await expect(findText(secondPhone, /^08:00 · Taken at 08:/)).toBeVisible();
  await secondPhone.close();
});

test('reminders follow a moved time, and end when another phone stops the medication', async ({
  page,
  browser,
}) => {
  const secondPhone = await browser.newPage();
  await signIn(secondPhone, await createPatient(page));
  await addDailyMedication(page, 'Levetiracetam', '500 mg', ['08:00']);
  for (const phone of [page, secondPhone]) {
    await pressButton(phone, /^Levetiracetam/);
    await pressButton(phone, 'About this medication');
  }

  await pressButton(page, 'Edit');
  await pickDate(page, /^Time 1/, '21:00');
  await page.getByRole('radio', { name: 'Today' }).click();
  await pressButton(page, 'Save');
  await expect.poll(() => listReminderTimes(page)).toEqual(['21:00']);

  await expect(findText(secondPhone, '21:00')).toBeVisible();
  await pressButton(secondPhone, 'Stop this medication');
  await pressButton(secondPhone, 'Stop from now');
  await expect.poll(() => listReminderTimes(page)).toEqual([]);
  await secondPhone.close();
});

test('a cycle prompts its dose only after it is confirmed', async ({ page }) => {
  await setClockTime(page, 8, 4);
  await createPatient(page);
  await startMedication(page, 'Temozolomide', 'In cycles');
  await fillField(page, 'Dose', '280 mg');
  await pickDate(page, 'Add a time', '08:00');
  await fillField(page, 'Days you take it', '5');
  await fillField(page, 'Days in a whole cycle', '28');
  await fillField(page, 'Cycles in total', '6');
  await pressButton(page, 'Save');
  await expect(findText(page, '08:00 · Cycle not confirmed yet')).toBeVisible();

  await pressButton(page, 'Yes, confirmed');

  await expect(page.getByRole('button', { name: /^I took it/ })).toBeVisible();
});

test('a dose’s name, amount and status fit 320 points with 200% text', async ({ page }) => {
  await setClockTime(page, 7, 30);
  await createPatient(page);
  await addDailyMedication(page, 'Dexamethasone', '0.5 mg', ['08:00']);
  await page.clock.fastForward('03:00:00');

  await page.setViewportSize({ width: 320, height: 1_400 });
  await doubleTextSize(page);

  for (const text of ['Dexamethasone 0.5 mg', '08:00 · Missed or not recorded']) {
    const label = findText(page, text);
    await expect(label).toBeInViewport({ ratio: 1 });
    const overflow = await label.evaluate((element) => ({
      width: element.scrollWidth - element.clientWidth,
      height: element.scrollHeight - element.clientHeight,
    }));
    expect(overflow).toEqual({ width: 0, height: 0 });
  }
});

test('Get help saves and shows the care team’s number offline', async ({ page }) => {
  await createPatient(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Get help');
  await pressButton(page, 'Add my details');
  await fillField(page, 'Phone number', '0113 496 0123');

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Call 0113 496 0123' })).toBeVisible();
});
