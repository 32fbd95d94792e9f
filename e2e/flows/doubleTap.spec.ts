import { choosePlace, searchFor } from '../steps/navigate';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';

/** Taps the button `name` with an explicit event time, which the load on the machine cannot change. */
async function tapButton(app: AppDriver, name: RegExp, ...timesMs: number[]) {
  const box = await app.page.getByRole('button', { name }).boundingBox();
  if (!box) throw new Error(`No visible button has name ${name}`);
  const session = await app.page.context().newCDPSession(app.page);
  const startMs = Date.now();
  for (const timeMs of timesMs) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: box.x + box.width * 0.8,
        y: box.y + box.height / 2,
        button: 'left',
        clickCount: 1,
        timestamp: (startMs + timeMs) / 1000,
      });
    }
    await app.waitUntilIdle();
  }
}

for (const [intervalMs, expectedDialogCount] of [
  [200, 0],
  [800, 1],
]) {
  test(`two taps on Start, ${intervalMs} ms apart, press End ${expectedDialogCount} times`, async ({
    launchApp,
    page,
  }) => {
    const app = await launchApp();
    await searchFor(app, 'pharmacy');
    await choosePlace(app, 'Market Drugs');

    await tapButton(app, /^Start/, 0, intervalMs);

    await app.expectText('Repeat');
    await expect(page.getByRole('heading', { name: /^End/ })).toHaveCount(
      expectedDialogCount
    );
  });
}
