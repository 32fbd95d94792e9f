import { FRESH_INSTALL, submitCredentials } from '../steps/auth';
import { expect, test } from '../support/fixtures';

const IOS_STEP_COUNT = 6;

test('goes from a fresh install to Home, on a trial that survives a restart', async ({
  launchApp,
}) => {
  const app = await launchApp(FRESH_INSTALL);
  await submitCredentials(app, 'Create account');
  await app.fillField('Confirmation code', await app.getMailedCode());
  await app.pressButton('Confirm');

  await app.pressButton('I understand');
  for (let stepNumber = 2; stepNumber <= IOS_STEP_COUNT; stepNumber += 1) {
    await app.expectText(`Step ${stepNumber} of ${IOS_STEP_COUNT}`);
    await app.pressButton('Continue');
  }
  await app.pressButton('Start free trial');
  await app.advanceSeconds(5);

  await expect
    .poll(async () => (await app.getOutput('speech')).join('\n'))
    .toMatch(/You are near .*Alder Street/);
  await app.restartApp();
  await app.openTab('Settings');
  await app.pressButton(/^Subscription/);
  await app.expectText('Your free trial is on');
});
