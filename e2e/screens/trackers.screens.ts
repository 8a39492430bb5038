import { expect, test } from '@playwright/test';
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
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { chooseOption, openHistory } from '../support/trackers';

test('tracker list', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await page.getByRole('button', { name: 'Log Weight' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'quick-log');
  await openTab(page, 'Trackers');
  await expect(findText(page, 'Archived')).toBeVisible();
  await captureScreen(page, 'trackers');
  await findText(page, 'Restore').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trackers-end');
});

test('tracker list of a carer', async ({ page }) => {
  await signIn(page, SEEDED_CARER);
  await openTab(page, 'Trackers');
  await expect(page.getByRole('button', { name: /^Mood/ })).toBeVisible();
  await captureScreen(page, 'trackers-carer');
});

test('tracker editor', async ({ page }) => {
  await createPatient(page);
  await openTab(page, 'Trackers');
  await captureScreen(page, 'trackers-empty');
  await pressButton(page, 'Create tracker');
  await fillField(page, 'Name', 'Appetite');
  await captureScreen(page, 'tracker-editor');
  await chooseOption(page, 'Choice list');
  await fillField(page, 'Choice 1', 'Good');
  await pressButton(page, 'Add a choice');
  await pressButton(page, 'Save');
  await captureScreen(page, 'tracker-editor-choices');
  await fillField(page, 'Choice 2', 'Poor');
  await pressButton(page, 'Save');
  await openHistory(page, 'Appetite');
  await page.getByRole('checkbox', { name: 'Steps' }).click();
  await captureScreen(page, 'history-empty');
  await pressButton(page, /^Edit tracker/);
  await captureScreen(page, 'tracker-editor-existing');
});

test('entry editor', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  for (const [name, type] of Object.entries({
    Seizures: 'seizure',
    Weight: 'number',
    Naps: 'count',
    'Daily walk': 'boolean',
    Appetite: 'choice',
  })) {
    await pressButton(page, `Log ${name}`);
    await captureScreen(page, `entry-editor-${type}`);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'Log Mood');
  await fillField(page, 'From 0 to 10', '7');
  await captureScreen(page, 'entry-editor-scale');
  await fillField(page, 'From 0 to 10', '11');
  await chooseOption(page, 'Earlier');
  await pressButton(page, 'Save');
  await captureScreen(page, 'entry-editor-error');
});

test('seizure timer', async ({ page }) => {
  await createPatient(page, ['Seizures']);
  await pressButton(page, 'Log Seizures');
  await pressButton(page, 'Start the timer');
  await captureScreen(page, 'seizure-timer');
  await page.clock.setSystemTime(addMinutes(Date.now(), 5));
  await expect(findText(page, 'Seizure plan')).toBeVisible();
  await captureScreen(page, 'seizure-timer-prolonged');
  await page.clock.setSystemTime(addMinutes(Date.now(), 130));
  await expect(findText(page, /over 2 hours/)).toBeVisible();
  await captureScreen(page, 'seizure-timer-over-limit');
  await pressButton(page, 'Back');
  await captureScreen(page, 'seizure-timer-banner');
  await pressButton(page, 'Timer running');
  await pressButton(page, 'Stop and save');
  await captureScreen(page, 'entry-timed-seizure');
});
