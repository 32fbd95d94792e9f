import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: 'screenshots.spec.ts',
  use: {
    contextOptions: {
      ...baseConfig.use?.contextOptions,
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    },
  },
});
