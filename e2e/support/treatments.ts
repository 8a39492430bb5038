import { expect, type Page } from '@playwright/test';

import { createPatient, fillField, findText, openTab, pressButton, signIn } from './actions';

export async function openTreatments(page: Page) {
  await openTab(page, 'Diary');
  await openTab(page, 'Treatments');
}

export async function addTreatment(page: Page) {
  await openTreatments(page);
  await pressButton(page, 'Add');
  await fillField(page, 'Name', 'Biopsy');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Biopsy')).toBeVisible();
}

async function editNotes(page: Page, notes: string) {
  await pressButton(page, /^Biopsy/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Notes', notes);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

/** Edits one treatment on page while it is offline, then on secondPhone, whose edit wins. */
export async function createConflict(page: Page, secondPhone: Page) {
  await signIn(secondPhone, await createPatient(page));
  await addTreatment(page);
  await openTreatments(secondPhone);
  await expect(findText(secondPhone, 'Biopsy')).toBeVisible();
  await page.context().setOffline(true);
  await editNotes(page, 'Earlier edit');
  await editNotes(secondPhone, 'Later edit');
  await page.context().setOffline(false);
}
