import { startWalk, startWalkAndOpenHome } from '../steps/guidance';
import { openRoutesTo } from '../steps/navigate';
import { startRide } from '../steps/transit';
import type { AppDriver } from '../support/appDriver';
import { applyDisplayMode, LARGE_TEXT_MODE } from '../support/displayModes';
import { expect, test } from '../support/fixtures';

const MAIN_ACTIONS = [
  { screen: 'Home', name: 'Where to?', openScreen: startWalkAndOpenHome },
  { screen: 'Guidance', name: 'Repeat', openScreen: startWalk },
  {
    screen: 'Guidance',
    name: 'Resume',
    async openScreen(app: AppDriver) {
      await startWalk(app);
      await app.pressButton('Pause');
    },
  },
  { screen: 'Ride Tracking', name: 'Repeat', openScreen: startRide },
];

for (const { screen, name, openScreen } of MAIN_ACTIONS) {
  test(`${screen} shows "${name}" without scrolling at large text`, async ({
    launchApp,
    page,
  }) => {
    const app = await launchApp();
    await openScreen(app);

    await applyDisplayMode(app, LARGE_TEXT_MODE);

    await expect(page.getByRole('button', { name })).toBeInViewport({
      ratio: 1,
    });
  });
}

test('Route Options shows three routes without scrolling', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();

  await openRoutesTo(app, 'Market Drugs');

  await expect(page.getByRole('radio').nth(2)).toBeInViewport({ ratio: 1 });
});

test('Route Options keeps its heading in view when the cards scroll', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await page.setViewportSize({ width: 360, height: 640 });
  await openRoutesTo(app, 'Market Drugs');

  await app.pressControl('radio', /^Route 3/);

  await expect(
    page.getByRole('heading', { name: 'Market Drugs' })
  ).toBeInViewport({ ratio: 1 });
});

test('Route Options has Start after the heading and address for a screen reader', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await app.enableScreenReader();

  await openRoutesTo(app, 'Market Drugs');

  expect(await page.locator('body').ariaSnapshot()).toMatch(
    /heading "Market Drugs".*\n.*\n.*button "Start"/
  );
});
