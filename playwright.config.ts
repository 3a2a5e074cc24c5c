import { defineConfig } from '@playwright/test';
import { browserPath } from './scripts/lib/browser';

/** The tests drive the built server and web app: run `npm run build` first. */
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not the organisation's zone, so that a screen which uses the device's own is caught.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: browserPath() },
  },
});
