import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { findText, openTab, pressButton } from './actions';

export async function openSetting(page: Page, name: string) {
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, new RegExp(`^${name}`));
}

/** Returns the archive's files by path. */
export async function exportArchive(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Make a full copy');
  return unzipSync(await readFile(await (await download).path()));
}

/** Returns the tab in which the preview shows the document. */
export async function exportDocument(page: Page) {
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Make a PDF');
  const documentPage = await popup;
  await documentPage.waitForURL(/^blob:/);
  return documentPage;
}

/** Starts from the first step of Delete account. */
export async function completeDeletion(page: Page) {
  await pressButton(page, 'Continue to delete');
  await page.getByRole('checkbox', { name: /^I understand/ }).click();
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete everything');
  await expect(findText(page, 'Your account has been deleted')).toBeVisible();
}
