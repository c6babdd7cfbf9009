import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'flows', testDir: './e2e', testIgnore: '**/gallery/**' },
    {
      name: 'gallery',
      testDir: './e2e/gallery',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
