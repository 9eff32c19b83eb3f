import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  reporter: 'list',
  forbidOnly: true,
  // One Chromium that decodes video in software already occupies two cores.
  workers: 1,
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/capture-states.ts' },
  ],
});
