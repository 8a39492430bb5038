import { test } from '@playwright/test';

import { openTab, pressButton, SEEDED_PATIENT, signIn } from '../support/actions';
import { captureScreen } from '../support/captureScreen';

test('diary', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await captureScreen(page, 'home');
  await openTab(page, 'Diary');
  await captureScreen(page, 'diary-appointments');
  await pressButton(page, /MRI results/);
  await captureScreen(page, 'appointment');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'appointment-editor');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'delete-confirmation');
});
