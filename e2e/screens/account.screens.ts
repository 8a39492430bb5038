import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { fillField, findText, pressButton, signIn } from '../support/actions';
import { captureScreen } from '../support/captureScreen';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(findText(page, 'Linnet')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Sign in with e-mail');
  await fillField(page, 'E-mail address', `sam.${Date.now()}@example.com`);
  await captureScreen(page, 'sign-in-email');

  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('onboarding', async ({ page }) => {
  await signIn(page, `${randomUUID()}@example.com`);
  await captureScreen(page, 'onboarding-role');
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', 'Sam');
  await captureScreen(page, 'onboarding-name');

  for (const step of ['country', 'diagnosis', 'trackers']) {
    await pressButton(page, 'Continue');
    await captureScreen(page, `onboarding-${step}`);
  }
});
