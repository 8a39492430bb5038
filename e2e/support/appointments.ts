import { expect, type Page } from '@playwright/test';
import { addDays, lightFormat } from 'date-fns';

import { fillField, findText, openTab, pickDate, pressButton } from './actions';

export function getDateInDays(dayOffset: number) {
  return lightFormat(addDays(Date.now(), dayOffset), 'yyyy-MM-dd');
}

/** Adds an appointment for today from the Diary, and opens it. */
export async function addAppointment(page: Page, title: string) {
  await openTab(page, 'Diary');
  await pressButton(page, 'Add');
  await fillField(page, 'What is it for?', title);
  // The browser's time zone can differ from that of the test process.
  await pickDate(page, /^Date/, await page.evaluate(() => new Date().toLocaleDateString('sv')));
  await fillField(page, 'Where', 'Neuro-oncology clinic');
  await fillField(page, 'Who with', 'Oncologist');
  await pressButton(page, 'Save');
  await pressButton(page, new RegExp(title));
}

/** Waits until the running recording is long enough to be kept. */
export async function waitForAudio(page: Page) {
  await expect(findText(page, 'Recording')).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
}
