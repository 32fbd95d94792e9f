import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './support/findChromium';
import { PHONE_VIEWPORT } from './support/displayModes';

// Workers inherit the value. Playwright empties `outputDir`, so concurrent runs each need their own.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: ['flows/**/*.spec.ts', 'accessibility.spec.ts'],
  globalSetup: './support/buildPreview.ts',
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A worker, its browser and its API process wait for each other, so they share a core. The maximum limits database connections.
  workers: Math.min(availableParallelism(), 6),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    contextOptions: { timezoneId: 'UTC', reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, software compositing is faster than GPU emulation.
      args: ['--disable-gpu'],
    },
    screenshot: 'only-on-failure',
  },
});
