import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { applyDisplayMode, DISPLAY_MODES } from './support/displayModes';
import { expect, test } from './support/fixtures';
import { loadScenes, openScene } from './support/scenes';

async function findViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page in order to support iframes, which the preview does not have.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
  );
}

for (const scene of await loadScenes()) {
  test(`${scene.name} has no axe violations`, async ({ launchApp, page }) => {
    const app = await openScene(scene, launchApp);

    for (const mode of DISPLAY_MODES) {
      await applyDisplayMode(app, mode);
      expect(await findViolations(page), `${mode.name} mode`).toEqual([]);
    }
  });
}
