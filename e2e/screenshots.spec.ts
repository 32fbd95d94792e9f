import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import type { AppDriver } from './support/appDriver';
import {
  applyDisplayMode,
  DISPLAY_MODES,
  type DisplayMode,
} from './support/displayModes';
import { expect, test } from './support/fixtures';
import { loadScenes, openScene } from './support/scenes';

const OUTPUT_DIRECTORY_URL = new URL('../screenshots/', import.meta.url);

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await expect(page.locator('[data-map-loading="true"]')).toHaveCount(0);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY_URL)),
    animations: 'disabled',
    // The browser focuses a dialog's first button, which a phone does not outline.
    style: '[role="button"] { outline: none !important; }',
  });
}

/** Makes the viewport tall enough that nothing scrolls. */
async function fitViewportToContent(
  app: AppDriver,
  { viewport }: DisplayMode
): Promise<void> {
  const overflowHeight = await app.page.evaluate(() => {
    const overflowHeights = [
      ...document.querySelectorAll('div:not([aria-hidden="true"] *)'),
    ]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
  await app.page.setViewportSize({
    ...viewport,
    height: viewport.height + overflowHeight,
  });
  await app.waitUntilIdle();
}

for (const scene of await loadScenes()) {
  test(scene.name, async ({ launchApp, page }) => {
    const app = await openScene(scene, options =>
      launchApp({ map: 'streets', ...options })
    );

    for (const mode of DISPLAY_MODES) {
      await applyDisplayMode(app, mode);
      await saveScreenshot(page, `${scene.name}.${mode.name}`);
      if (mode.fontScale > 1) {
        await fitViewportToContent(app, mode);
        await saveScreenshot(page, `${scene.name}.${mode.name}-full`);
      }
    }
  });
}
