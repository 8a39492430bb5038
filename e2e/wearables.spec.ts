import { expect, type Page, test } from '@playwright/test';

import type { SyncRow } from '@/api/generated/types.gen';

import { createPatient, fillField, findText, pressButton } from './support/actions';
import { openHistory } from './support/trackers';
import { connectFitbit, connectHealthStore, openConnections } from './support/wearables';

const SAMPLE_COUNT = 3 * 90;

test.beforeEach(async ({ page }) => {
  await createPatient(page, ['Mood']);
  await pressButton(page, 'Log Mood');
  await fillField(page, 'From 0 to 10', '6');
  await pressButton(page, 'Save');
  await openConnections(page);
});

/** Leaves Connections, and returns the overlay's caption, which holds the daily average. */
async function readStepsOverlay(page: Page) {
  await pressButton(page, 'Back');
  await openHistory(page, 'Mood');
  await page.getByRole('checkbox', { name: 'Steps' }).check();
  const caption = await findText(page, /^Steps use the scale on the right/).innerText();
  await pressButton(page, 'Back');
  return caption;
}

/** Collects the id and time of each version of a sample that the page pushes. */
function recordPushedSampleVersions(page: Page) {
  const versions = new Set<string>();
  page.on('request', (request) => {
    if (!request.url().endsWith('/sync/push')) return;
    for (const row of request.postDataJSON().rows as SyncRow[]) {
      if (row.table === 'wearableSamples') versions.add(`${row.id}/${row.updatedAt}`);
    }
  });
  return versions;
}

test('acceptance 9: health-store steps overlay History, and a second sync adds no duplicates', async ({
  page,
}) => {
  const pushedVersions = recordPushedSampleVersions(page);
  await connectHealthStore(page);
  const firstCaption = await readStepsOverlay(page);
  expect(firstCaption).toMatch(/Average: \d,\d{3}/);
  await expect.poll(() => pushedVersions.size).toBe(SAMPLE_COUNT);

  await openConnections(page);
  const nextPull = page.waitForResponse('**/sync/pull*');
  await pressButton(page, 'Sync now with Health Connect');
  await nextPull;

  expect(await readStepsOverlay(page)).toBe(firstCaption);
  expect(pushedVersions.size).toBe(SAMPLE_COUNT);
});

test('steps that the worker imports from Fitbit overlay History', async ({ page }) => {
  await connectFitbit(page);

  expect(await readStepsOverlay(page)).toMatch(/Average: \d,\d{3}/);
});

test('a revoked Fitbit connection stays off after a restart', async ({ page }) => {
  await connectFitbit(page);
  await pressButton(page, 'Revoke Fitbit');
  await pressButton(page, 'Revoke');
  await expect(page.getByRole('button', { name: 'Delete readings from Fitbit' })).toBeVisible();

  await page.goto('/connections');

  await expect(page.getByRole('switch', { name: 'Fitbit' })).not.toBeChecked();
});
