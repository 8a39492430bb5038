import { expect, test } from '@playwright/test';

import {
  createPatient,
  findText,
  openTab,
  pressButton,
  SEEDED_PATIENT,
  signIn,
} from '../support/actions';
import { buildPdf, chooseFiles } from '../support/attachments';
import { captureScreen } from '../support/captureScreen';
import { addTreatment } from '../support/treatments';

test('saved files', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await openTab(page, 'Diary');
  await pressButton(page, 'All files');
  await expect(findText(page, 'Letter, page 1')).toBeVisible();
  await captureScreen(page, 'files');
  await pressButton(page, 'Open Letter, page 1');
  await captureScreen(page, 'image-viewer');
  await pressButton(page, 'Next photo');
  await expect(findText(page, '2 of 2')).toBeVisible();
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'image-viewer-zoomed');
  await pressButton(page, 'Back');
  await pressButton(page, /^The nurse’s advice/);
  await pressButton(page, 'Play The nurse’s advice');
  await expect(findText(page, /of 1:35$/)).toBeVisible();
  await pressButton(page, 'Forward 15 seconds');
  await captureScreen(page, 'voice-note-playing');
});

test('adding files', async ({ page }) => {
  await createPatient(page);
  await addTreatment(page);
  await pressButton(page, /^Biopsy/);
  await pressButton(page, 'Record a voice note');
  await expect(page.getByRole('timer')).toHaveText(/0:0[6-9]/);
  await captureScreen(page, 'voice-note-recording');
  await pressButton(page, 'Back');
  await pressButton(page, 'All files');
  await captureScreen(page, 'files-empty-while-recording');
  await pressButton(page, 'Stop and save');
  await pressButton(page, /^Voice note, /);
  await expect(findText(page, '1 of 10')).toBeVisible();
  await expect(findText(page, /^(Voice note saved|Not synced|Upload)/)).toHaveCount(0);

  await page.route('**/attachments/*/content?*', (route) => route.abort());
  const emptyPdf = { ...buildPdf('Results.pdf'), buffer: Buffer.alloc(0) };
  await chooseFiles(page, 'Add a PDF', [buildPdf('Scan report.pdf'), emptyPdf]);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'attachment-refused');
  await pressButton(page, 'OK');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'attachment-upload-failed');
  await pressButton(page, 'Options for Scan report');
  await captureScreen(page, 'attachment-options');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'attachment-rename');
});

test('a file without a record', async ({ page }) => {
  await createPatient(page);
  await addTreatment(page);
  await pressButton(page, 'Add');
  await pressButton(page, 'Record a voice note');
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await pressButton(page, 'Close');
  await pressButton(page, /^Discard/);
  await openTab(page, 'Home');
  await pressButton(page, 'Stop and save');
  await pressButton(page, 'Review');
  await captureScreen(page, 'conflicts-file');
  await pressButton(page, 'Move to another record');
  await captureScreen(page, 'conflicts-move-file');
});
