import { defineConfig } from '@playwright/test';
import { findChromium } from '@knotyard/dev/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: process.env.E2E_RESULTS ?? 'results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
