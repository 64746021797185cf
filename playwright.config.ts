import { defineConfig } from '@playwright/test';
import which from 'which';
import { TEST_TIME_ZONE } from './e2e/support/testTime';

const PREVIEW_PORT = 4173;

// PREVIEW_URL points the tests at a running Metro instead of the exported preview.
const previewUrl = process.env.PREVIEW_URL;

// The headless shell draws no browser window, which makes it faster where it is installed.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: ['acceptance/*.spec.ts', 'flows/*.spec.ts', 'simulation/*.spec.ts'],
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'accessibility',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `serve dev/dist --no-request-logging --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        url: `http://127.0.0.1:${PREVIEW_PORT}`,
      },
});
