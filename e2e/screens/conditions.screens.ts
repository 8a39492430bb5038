import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  fillField,
  findText,
  openTab,
  pressButton,
  SEEDED_CARER,
  SEEDED_PATIENT,
  signIn,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { findSuggestions, openConditions } from '../support/conditions';

test('conditions', async ({ page, context }) => {
  await signIn(page, SEEDED_PATIENT);
  await openTab(page, 'Guidance');
  await captureScreen(page, 'guidance');
  await openConditions(page);
  await captureScreen(page, 'conditions');
  await pressButton(page, /^Epilepsy/);
  await captureScreen(page, 'condition');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'condition-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add a condition');
  await captureScreen(page, 'condition-new');
  await fillField(page, 'Condition', 'fits');
  await expect(findSuggestions(page).first()).toBeVisible();
  await captureScreen(page, 'condition-search');
  await fillField(page, 'Condition', 'Collywobbles');
  await expect(findText(page, /^We found nothing/)).toBeVisible();
  await captureScreen(page, 'condition-search-empty');
  await context.setOffline(true);
  await fillField(page, 'Condition', 'Hay fever');
  await expect(findText(page, 'Needs internet')).toBeVisible();
  await captureScreen(page, 'condition-search-offline');
});

test('diagnosis and empty list', async ({ page, context }) => {
  await signIn(page, `${randomUUID()}@example.com`);
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', 'Sam');
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Where do you live?')).toBeVisible();
  await pressButton(page, 'Continue');
  await fillField(page, 'Diagnosis', 'astro');
  await expect(findSuggestions(page).first()).toBeVisible();
  await captureScreen(page, 'diagnosis-search');
  await findSuggestions(page).last().click();
  await captureScreen(page, 'diagnosis-chosen');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Start using Linnet');
  await openConditions(page);
  await captureScreen(page, 'conditions-empty');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await captureScreen(page, 'guidance-offline');
});

test('carer', async ({ page }) => {
  await signIn(page, SEEDED_CARER);
  await openTab(page, 'Guidance');
  await captureScreen(page, 'guidance-carer');
});
