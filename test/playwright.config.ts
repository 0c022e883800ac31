import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../dev/previewBuild';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  // A second try is reported as flaky. Software WebGL can starve a page on a small CI machine.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});
