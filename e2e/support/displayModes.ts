import type { AppDriver } from './appDriver';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The same phone with Display Zoom. */
export const LARGE_TEXT_MODE = {
  name: 'large',
  colorScheme: 'light',
  viewport: { width: 320, height: 693 },
  fontScale: 2,
} as const;

export const DISPLAY_MODES = [
  {
    name: 'light',
    colorScheme: 'light',
    viewport: PHONE_VIEWPORT,
    fontScale: 1,
  },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  LARGE_TEXT_MODE,
] as const;

export type DisplayMode = (typeof DISPLAY_MODES)[number];

export async function applyDisplayMode(
  app: AppDriver,
  { colorScheme, viewport, fontScale }: DisplayMode
): Promise<void> {
  await app.page.emulateMedia({ colorScheme });
  await app.page.setViewportSize(viewport);
  await app.runInPage(async (simulator, scale) => {
    simulator.setFontScale(scale);
    await document.fonts.ready;
  }, fontScale);
  // Views that measure themselves render a second time.
  await app.waitUntilIdle();
}
