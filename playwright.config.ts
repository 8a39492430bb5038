import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'apiUrl', value: API_URL }] }],
    },
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  webServer: [
    {
      command: `poetry -C server run python -m dev serve --namespace e2e --port ${API_PORT}`,
      cwd: __dirname,
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 300_000,
    },
    {
      command: `npm run build:preview && serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      cwd: __dirname,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
