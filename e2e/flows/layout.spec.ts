import { startWalk, startWalkAndOpenHome } from '../steps/guidance';
import { openRoutesTo } from '../steps/navigate';
import { startRide } from '../steps/transit';
import { applyDisplayMode, LARGE_TEXT_MODE } from '../support/displayModes';
import { expect, test } from '../support/fixtures';

const MAIN_ACTIONS = [
  { screen: 'Home', name: 'Where to?', openScreen: startWalkAndOpenHome },
  { screen: 'Guidance', name: 'Repeat', openScreen: startWalk },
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
