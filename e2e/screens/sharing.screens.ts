import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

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
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { createSummaryLink, toggleAreas } from '../support/sharing';

test('carer invitation', async ({ page, context }) => {
  await createPatient(page);
  await openTab(page, 'Sharing');
  await findText(page, 'No carers yet').waitFor();
  await captureScreen(page, 'sharing-empty');
  await pressButton(page, 'Invite a carer');
  await fillField(page, 'Their e-mail address', 'family.member@example.com');
  await toggleAreas(page, ['Appointments', 'Seizures', 'Mood']);
  await captureScreen(page, 'carer-invitation');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'carer-confirmation');
  await pressButton(page, 'Yes, send the invitation');
  await pressButton(page, /family.member/);
  await findText(page, 'Invitation sent').waitFor({ state: 'hidden' });
  await captureScreen(page, 'carer-invited');
  await pressButton(page, 'Change what is shared');
  await context.setOffline(true);
  await captureScreen(page, 'carer-editor-offline');
  await pressButton(page, 'Close');
  await pressButton(page, 'Stop sharing');
  await page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click();
  await captureScreen(page, 'carer-revocation-failed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sharing-offline');
});

test('summary link', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await openTab(page, 'Sharing');
  await pressButton(page, 'Make a summary');
  await toggleAreas(page, ['Medications', 'Seizures', 'Questions']);
  await captureScreen(page, 'summary-editor');
  await fillField(page, 'Who is it for?', 'Epilepsy nurse');
  await pressButton(page, 'Create link');
  await findText(page, 'Copy link').waitFor();
  await captureScreen(page, 'summary-link');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sharing');
});

test('shared diary', async ({ page }) => {
  await signIn(page, SEEDED_CARER);
  await findText(page, 'MRI results').waitFor();
  await captureScreen(page, 'patient-picker');
  await page.getByRole('radio', { name: 'My own diary' }).click();
  await findText(page, 'You are looking at your own diary').waitFor();
  await captureScreen(page, 'patient-picker-own-diary');
  await page.getByRole('radio', { name: 'Sam’s diary' }).click();
  await openTab(page, 'Sharing');
  await captureScreen(page, 'sharing-carer');
  await pressButton(page, /Sam’s diary/);
  await captureScreen(page, 'shared-diary');
});

test('summary page', async ({ page }) => {
  await signIn(page, SEEDED_PATIENT);
  await page.goto(await createSummaryLink(page, ['Everything'], '90 days'));
  await captureWebPage(page, 'summary-page');
  await page.pdf({ path: 'screenshots/summary-page.pdf', preferCSSPageSize: true });
  await page.goto(`${API_URL}/s/unknown`);
  await captureWebPage(page, 'summary-page-unavailable');
});

async function captureWebPage(page: Page, name: string) {
  for (const [device, width] of Object.entries({ phone: 390, desktop: 1200 })) {
    await page.setViewportSize({ width, height: 844 });
    await page.screenshot({ path: `screenshots/${name}-${device}.png`, fullPage: true });
    expect.soft((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
}
