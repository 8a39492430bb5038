import { expect, type Page, test } from '@playwright/test';

import type { FitbitStatus } from '@/api/generated/types.gen';
import type { FakeHealthStoreState } from '@dev/fakes/healthStore';

import { createPatient, findText, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { connectFitbit, connectHealthStore, openConnections } from '../support/wearables';

test.beforeEach(({ page }) => createPatient(page));

async function restartWithHealthStore(page: Page, state: Partial<FakeHealthStoreState>) {
  await page.evaluate((json) => localStorage.setItem('healthStore', json), JSON.stringify(state));
  await page.goto('/connections');
}

async function mockFitbitStatus(page: Page, status: FitbitStatus) {
  await page.route('**/fitbit/connection', (route) => route.fulfill({ json: status }));
}

test('connecting and revoking', async ({ page }) => {
  await openConnections(page);
  await captureScreen(page, 'connections-off');

  await connectHealthStore(page);
  await connectFitbit(page, ['sleep']);
  await expect(findText(page, /bpm$/)).toHaveCount(2);
  await captureScreen(page, 'connections-connected');

  await pressButton(page, 'Revoke Health Connect');
  await captureScreen(page, 'connections-revoke');

  await pressButton(page, 'Revoke');
  await page.context().setOffline(true);
  await expect(findText(page, 'Needs internet')).toBeVisible();
  await captureScreen(page, 'connections-offline');
});

test('denied and expired', async ({ page }) => {
  await mockFitbitStatus(page, {
    isAvailable: true,
    connection: { importState: 'expired', metrics: ['steps'], lastImportedAt: null },
  });
  await restartWithHealthStore(page, { permittedMetrics: [] });
  await page.getByRole('switch', { name: 'Health Connect' }).click();
  await expect(findText(page, 'Linnet does not have permission')).toBeVisible();
  await captureScreen(page, 'connections-denied');
});

test('empty import on iOS', async ({ page }) => {
  await restartWithHealthStore(page, { kind: 'appleHealth', values: {} });
  await page.getByRole('switch', { name: 'Apple Health' }).click();
  await expect(findText(page, 'No readings found')).toBeVisible();
  await captureScreen(page, 'connections-empty');
});

test('unavailable', async ({ page }) => {
  await mockFitbitStatus(page, { isAvailable: false, connection: null });
  await restartWithHealthStore(page, { availability: 'updateRequired' });
  await expect(findText(page, 'Not available')).toHaveCount(2);
  await captureScreen(page, 'connections-unavailable');
});
