import { expect, test } from '@playwright/test';

import { findText, openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { createConflict } from '../support/treatments';

test('conflict review', async ({ page, browser }) => {
  await createConflict(page, await browser.newPage());
  await openTab(page, 'Home');
  await expect(findText(page, '1 change needs a look')).toBeVisible();
  await captureScreen(page, 'home-conflict');

  await pressButton(page, 'Review');
  await captureScreen(page, 'conflict-review');

  await pressButton(page, 'Keep the other version');
  await captureScreen(page, 'conflict-review-empty');
});
