import { expect, type Page, test } from '@playwright/test';

import {
  createPatient,
  fillField,
  findText,
  openTab,
  pressButton,
  signIn,
} from './support/actions';
import {
  buildPdf,
  buildRotatedPhoto,
  chooseFiles,
  openNewAppointment,
  readSharedFile,
} from './support/attachments';

const MEGABYTE = 1_048_576;
const LETTER = buildPdf('Clinic letter.pdf');

let email: string;

test.beforeEach(async ({ page }) => {
  email = await createPatient(page);
});

async function recordAudio(page: Page, durationSec: number) {
  await pressButton(page, 'Record a voice note');
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(-2));
  await expect.poll(readSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(durationSec);
}

async function addVoiceNoteAndLetter(page: Page, durationSec: number) {
  await recordAudio(page, durationSec);
  await pressButton(page, 'Stop and save');
  await expect(findText(page, '1 of 10')).toBeVisible();
  await chooseFiles(page, 'Add a PDF', [LETTER]);
  await expect(findText(page, '2 of 10')).toBeVisible();
}

async function expectVoiceNoteToPlay(page: Page, positionSec: number) {
  await pressButton(page, /^Play Voice note/);
  const seekBar = page.getByRole('slider');
  const readPosition = async () => Number(await seekBar.getAttribute('aria-valuenow'));
  await expect.poll(readPosition).toBeGreaterThanOrEqual(positionSec);
}

async function expectLetterToOpen(page: Page) {
  const popup = page.waitForEvent('popup');
  await pressButton(page, /^Clinic letter/);
  const viewer = await popup;
  await viewer.waitForURL(/^blob:/);
  const content = await page.evaluate(async (url) => (await fetch(url)).text(), viewer.url());
  expect(content).toBe(LETTER.buffer.toString());
}

test('acceptance 5: a 20 s voice note plays and a PDF opens after a restart', async ({ page }) => {
  await openNewAppointment(page);
  await addVoiceNoteAndLetter(page, 20);

  await page.reload();

  await expectVoiceNoteToPlay(page, 19);
  await expectLetterToOpen(page);
});

test('acceptance 6: an eleventh attachment is refused with a toast', async ({ page }) => {
  await openNewAppointment(page);
  await chooseFiles(page, 'Add a PDF', Array(10).fill(LETTER));
  await expect(findText(page, '10 files added')).toBeVisible();

  await pressButton(page, 'Add a PDF');

  await expect(findText(page, /^A record can hold 10 attachments/)).toBeVisible();
  await expect(findText(page, '10 of 10')).toBeVisible();
});

test('files added offline reach a second phone', async ({ page, browser }) => {
  await openNewAppointment(page);
  await page.context().setOffline(true);
  await addVoiceNoteAndLetter(page, 3);

  await page.context().setOffline(false);

  await expect(findText(page, /^(Not synced|Upload)/)).toHaveCount(0);
  const secondPhone = await browser.newPage();
  await signIn(secondPhone, email);
  await openTab(secondPhone, 'Diary');
  await pressButton(secondPhone, /MRI results/);
  await expectVoiceNoteToPlay(secondPhone, 2);
  await expectLetterToOpen(secondPhone);
  await secondPhone.close();
});

test('a note and a running recording return as a draft after termination', async ({ page }) => {
  await page.goto('/treatments/new');
  await fillField(page, 'Notes', 'Ask about the scar');
  await recordAudio(page, 4);

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Ask about the scar');
  await expectVoiceNoteToPlay(page, 2);
});

test('a large, rotated photo is stored upright, within 2 MB, without EXIF', async ({ page }) => {
  const photo = await buildRotatedPhoto(page);
  expect(photo.buffer.length).toBeGreaterThan(6 * MEGABYTE);
  await openNewAppointment(page);

  await pressButton(page, 'Add a photo');
  await chooseFiles(page, 'Choose from your photos', [photo]);

  await pressButton(page, /^Photo, /);
  const storedFile = await readSharedFile(page, /^Share Photo/);
  const image = await page.evaluate(async (base64) => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const [red, green] = context.getImageData(0, 0, 1, 1).data;
    return { width: bitmap.width, height: bitmap.height, isTopRed: red! > 2 * green! };
  }, storedFile.toString('base64'));
  expect(image).toEqual({ width: 1920, height: 2560, isTopRed: true });
  expect(storedFile.length).toBeLessThanOrEqual(2 * MEGABYTE);
  expect(storedFile.includes('Exif\0\0')).toBe(false);
});
