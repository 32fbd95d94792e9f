import type { AppDriver } from './appDriver';

export interface DisplayMode {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The same phone with Display Zoom. */
export const LARGE_TEXT_MODE: DisplayMode = {
  name: 'large',
  colorScheme: 'light',
  viewport: { width: 320, height: 693 },
  fontScale: 2,
};

export const DISPLAY_MODES: DisplayMode[] = [
  {
    name: 'light',
    colorScheme: 'light',
    viewport: PHONE_VIEWPORT,
    fontScale: 1,
  },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  LARGE_TEXT_MODE,
];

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
