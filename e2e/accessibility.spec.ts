import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import {
  applyDisplayMode,
  LARGE_TEXT_MODE,
  type DisplayMode,
} from './support/displayModes';
import { expect, test } from './support/fixtures';
import { loadScenes, openScene } from './support/scenes';

/** Defined in the page by the script at AXE_PATH. */
declare const axe: typeof Axe;

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** A scene opens in light mode at normal size, so this one mode covers the other palette and the other layout. */
const DARK_LARGE_MODE: DisplayMode = {
  ...LARGE_TEXT_MODE,
  colorScheme: 'dark',
};

async function injectAxe(page: Page): Promise<void> {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.addScriptTag({ path: AXE_PATH });
}

function findViolations(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { violations } = await axe.run({
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
    );
  });
}

for (const scene of await loadScenes()) {
  test(`${scene.name} is accessible`, async ({ launchApp, page }) => {
    const app = await openScene(scene, launchApp);
    await injectAxe(page);

    // axe treats a full-screen positioned view as a modal, and then skips its own heading rule.
    await expect(page.getByRole('heading', { level: 1 })).not.toHaveCount(0);
    expect(await findViolations(page), 'light, normal text').toEqual([]);

    await applyDisplayMode(app, DARK_LARGE_MODE);
    await app.expectText(scene.expectedText);
    expect(await findViolations(page), 'dark, large text').toEqual([]);
  });
}
