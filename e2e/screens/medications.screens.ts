import { type Page, test } from '@playwright/test';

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
import { captureScreen } from '../support/captureScreen';
import { startMedication } from '../support/medications';

async function openMedicationList(page: Page) {
  await signIn(page, SEEDED_PATIENT);
  await openTab(page, 'Diary');
  await openTab(page, 'Medications');
}

test('medication details', async ({ page }) => {
  await openMedicationList(page);
  await captureScreen(page, 'medication-list');
  await pressButton(page, /^Temozolomide/);
  await captureScreen(page, 'medication-cycles');
  await pressButton(page, 'Back');
  await pressButton(page, /^Ondansetron/);
  await captureScreen(page, 'medication-as-needed');
  await pressButton(page, /^Record a dose/);
  await captureScreen(page, 'dose-as-needed');
});

test('medication changes', async ({ page }) => {
  await openMedicationList(page);
  await pressButton(page, /^Levetiracetam/);
  await findText(page, 'See all doses').waitFor();
  await captureScreen(page, 'medication');
  await pressButton(page, 'See all doses');
  await captureScreen(page, 'dose-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Stop this medication');
  await captureScreen(page, 'medication-stop');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await fillField(page, 'Dose', '750 mg');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await captureScreen(page, 'medication-dose-change');
});

test('medication editor for cycles', async ({ page }) => {
  await createPatient(page);
  await pressButton(page, /^Add a medication/);
  await captureScreen(page, 'medication-editor');
  await fillField(page, 'Name', 'Temozolomide');
  await page.getByRole('radio', { name: 'In cycles' }).click();
  await fillField(page, 'Dose', '280 mg');
  await pickDate(page, 'Add a time', '22:00');
  await fillField(page, 'Days you take it', '5');
  await fillField(page, 'Days in a whole cycle', '28');
  await fillField(page, 'Cycles in total', '3');
  await captureScreen(page, 'medication-editor-cycles');
  await pressButton(page, 'New dose in a later cycle');
  await fillField(page, 'From cycle', '2');
  await fillField(page, 'New dose', '360 mg');
  await findText(page, /^15 doses/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'medication-editor-preview');
});

test('medication editor for steps and weekdays', async ({ page }) => {
  await createPatient(page);
  await startMedication(page, 'Dexamethasone', 'In steps');
  await fillField(page, 'Dose in step 1', '4 mg');
  await pickDate(page, 'Add a time', '08:00');
  await fillField(page, 'Days in step 1', '5');
  await pressButton(page, 'Add a step');
  await fillField(page, 'Dose in step 2', '2 mg');
  await captureScreen(page, 'medication-editor-steps');
  await pressButton(page, 'Change how you take it');
  await page.getByRole('radio', { name: 'On certain days' }).click();
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'medication-editor-errors');
});
