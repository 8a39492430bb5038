import { expect, type Page } from '@playwright/test';

import { fillField, findText, pickDate, pressButton } from './actions';

/** Opens the editor from the first-day suggestions on Home. */
export async function startMedication(page: Page, name: string, kind: string) {
  await pressButton(page, /^Add a medication/);
  await fillField(page, 'Name', name);
  await page.getByRole('radio', { name: kind }).click();
}

export async function addDailyMedication(page: Page, name: string, dose: string, times: string[]) {
  await startMedication(page, name, 'Every day');
  await fillField(page, 'Dose', dose);
  for (const time of times) await pickDate(page, 'Add a time', time);
  await pressButton(page, 'Save');
  await expect(findText(page, 'Today’s medications')).toBeVisible();
}

/** Sets the browser's clock to yesterday, because the server rejects rows from the future. */
export async function setClockTime(page: Page, hour: number, minute: number) {
  const time = await page.evaluate(([hour, minute]) => new Date().setHours(hour - 24, minute), [
    hour,
    minute,
  ] as const);
  await page.clock.setSystemTime(time);
}

/** Returns the distinct times of day of the dose reminders that the preview has scheduled. */
export function listReminderTimes(page: Page) {
  return page.evaluate(() => {
    const reminders: { fireAt: number }[] = JSON.parse(
      localStorage.getItem('scheduledNotifications') ?? '[]',
    );
    return [...new Set(reminders.map(({ fireAt }) => new Date(fireAt).toTimeString().slice(0, 5)))];
  });
}
