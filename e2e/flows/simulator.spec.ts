import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the session and the position survive a reload', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await app.fillField('Latitude, longitude', ' 41.001 , -45.002');
  await app.pressButton('Move');

  await app.restartApp();

  await expect(page.getByRole('tab', { name: 'Navigate' })).toBeVisible();
  expect(
    await app.runInPage(({ platform }) => platform.location.getPosition())
  ).toEqual({ lat: 41.001, lon: -45.002 });
});

test('Reinstall signs the user out and keeps the purchase in the store', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp({ subscriptionStatus: 'none' });
  await app.openScreen('Subscription');
  await app.pressButton('Start free trial');

  await page.getByRole('button', { name: 'Reinstall' }).click();

  await page.waitForFunction(
    () => window.simulator?.runtime.store.getState().session.user === null
  );
  await expect(page.getByRole('tablist')).toHaveCount(0);
  expect(
    await app.runInPage(({ platform }) => platform.billing.restore())
  ).toHaveLength(1);
});

test('the text size control enlarges the text of the app', async ({
  launchApp,
  page,
}) => {
  await launchApp();

  await page.getByLabel('Text size').selectOption('200%');

  await expect(page.getByRole('tablist').getByText('Saved')).toHaveCSS(
    'font-size',
    '23px'
  );
});

test('"Play speech aloud" passes an utterance to the browser', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await page.getByLabel('Play speech aloud').check();

  const playedText = await app.runInPage(
    ({ platform }) =>
      new Promise<string>(resolve => {
        speechSynthesis.speak = ({ text }) => resolve(text);
        void platform.speechOutput.speak('Turn left.', 1);
      })
  );

  expect(playedText).toBe('Turn left.');
});
