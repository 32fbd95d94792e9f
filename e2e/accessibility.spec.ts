import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import {
  applyDisplayMode,
  DISPLAY_MODES,
  type DisplayMode,
} from './support/displayModes';
import { expect, test } from './support/fixtures';
import { loadScenes, openScene } from './support/scenes';

/** Defined in the page by the script at AXE_PATH. */
declare const axe: typeof Axe;

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

async function injectAxe(page: Page): Promise<void> {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.addScriptTag({ path: AXE_PATH });
}

function findViolations(page: Page, mode: DisplayMode): Promise<string[]> {
  // Dark mode differs from light mode only in color.
  const ruleIds = mode.name === 'dark' ? ['color-contrast'] : undefined;
  return page.evaluate(async runOnly => {
    const { violations } = await axe.run({
      runOnly,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
    );
  }, ruleIds);
}

for (const scene of await loadScenes()) {
  test(`${scene.name} is accessible`, async ({ launchApp, page }) => {
    const app = await openScene(scene, launchApp);
    await injectAxe(page);

    // axe treats a full-screen positioned view as a modal, and then skips its own heading rule.
    await expect(page.getByRole('heading', { level: 1 })).not.toHaveCount(0);
    for (const mode of DISPLAY_MODES) {
      await applyDisplayMode(app, mode);
      await app.expectText(scene.expectedText);
      expect(await findViolations(page, mode), `${mode.name} mode`).toEqual([]);
    }
  });
}
