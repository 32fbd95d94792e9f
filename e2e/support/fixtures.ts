import { createRequire } from 'node:module';
import {
  test as base,
  expect,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import { preview } from 'vite';
import {
  createViteConfig,
  getServerOptions,
} from '../../dev/preview/viteConfig';
import type * as TestApiProcess from '../../packages/mobile/test/testApiProcess';
import { loadPreview, type AppDriver } from './appDriver';
import { PHONE_VIEWPORT } from './displayModes';
import { launchApp, START_TIME_MS, type AppLaunchOptions } from './launchApp';

// packages/mobile is CommonJS, and Node cannot detect the named exports of its TypeScript files.
const { startTestApiProcess }: typeof TestApiProcess = createRequire(
  import.meta.url
)('../../packages/mobile/test/testApiProcess.ts');

/** Chromium logs each refused request: a client error, or the 503 of `failRequests`. */
const EXPECTED_RESPONSE_PATTERN = /^Failed to load resource: .* (4\d\d|503)\b/;

interface TestFixtures {
  launchApp: (options?: AppLaunchOptions) => Promise<AppDriver>;
}

interface WorkerFixtures {
  previewUrl: string;
  workerPage: Page;
}

/** Collects the page's errors. The returned function stops collecting and returns them. */
function collectErrors(page: Page): () => string[] {
  const errors: string[] = [];
  const addPageError = (error: Error) =>
    errors.push(error.stack ?? error.message);
  const addConsoleError = (message: ConsoleMessage) => {
    if (
      message.type() === 'error' &&
      !EXPECTED_RESPONSE_PATTERN.test(message.text())
    )
      errors.push(message.text());
  };
  page.on('pageerror', addPageError).on('console', addConsoleError);
  return () => {
    page.off('pageerror', addPageError).off('console', addConsoleError);
    return errors;
  };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  // A test sets the API's clock, so each worker has its own API and database.
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const api = await startTestApiProcess(START_TIME_MS);
      const server = await preview({
        ...createViteConfig(),
        build: { outDir: process.env.PREVIEW_BUILD_DIRECTORY },
        preview: getServerOptions({ port: 0, apiUrl: api.url }),
      });
      await use(String(server.resolvedUrls?.local[0]));
      await server.close();
      await api.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  // Loading and compiling the bundle takes longer than most tests, so a worker's tests share one page.
  workerPage: [
    async ({ browser, previewUrl }, use, { project }) => {
      const page = await browser.newPage({
        ...project.use.contextOptions,
        baseURL: previewUrl,
      });
      await loadPreview(page);
      await use(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  async page({ workerPage, viewport }, use) {
    await workerPage.setViewportSize(viewport ?? PHONE_VIEWPORT);
    await workerPage.emulateMedia({ colorScheme: 'light' });
    await use(workerPage);
    await workerPage.unrouteAll({ behavior: 'wait' });
  },

  async launchApp({ page }, use) {
    const stopCollectingErrors = collectErrors(page);

    await use(options => launchApp(page, options));

    const crashReports = await page.evaluate(() =>
      window.simulator.platform.log.getTexts('error')
    );
    expect(
      [...stopCollectingErrors(), ...crashReports],
      'console errors and crash reports'
    ).toEqual([]);
  },
});

export { expect };
