import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/lib/chromium';

// E2E_APP_URL points the tests at a running `npm run dev` instead of starting one.
const runningAppUrl = process.env.E2E_APP_URL;
const baseURL = runningAppUrl ?? `http://localhost:${process.env.E2E_APP_PORT ?? 8181}`;
const screenshotProject = { testDir: 'e2e/screenshots' };

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'light', ...screenshotProject, use: { colorScheme: 'light' } },
    { name: 'dark', ...screenshotProject, use: { colorScheme: 'dark' } },
    { name: 'narrow', ...screenshotProject, use: { viewport: { width: 360, height: 640 } } },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: 'tsx dev/scripts/preview.ts',
        wait: { stdout: /Preview ready/ },
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
});
