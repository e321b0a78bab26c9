import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  // The scenarios in e2e/screens serve three projects; see `captureScreen` in e2e/support.
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'accessibility', testDir: 'e2e/screens' },
    { name: 'screenshots-en', testDir: 'e2e/screens', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-fr',
      testDir: 'e2e/screens',
      use: { deviceScaleFactor: 2, locale: 'fr-FR' },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
