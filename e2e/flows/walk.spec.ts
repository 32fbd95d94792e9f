import { leaveRoute, startWalk } from '../steps/guidance';
import { choosePlace, searchFor } from '../steps/navigate';
import { expect, test } from '../support/fixtures';

test('guides from a search, through a re-route, to the arrival', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await searchFor(app, 'pharmacy');
  await choosePlace(app, 'Market Drugs');
  await page.getByRole('radio').nth(1).click();
  await app.pressButton(/^Start/);

  await app.followJourney(20);
  await leaveRoute(app);
  await app.followJourney();
  await app.finishSpeech();

  expect((await app.getOutput('speech')).join('\n')).toMatch(
    /Head \w+ along Alder Street.*Off route\. Re-routing\.\nNew route\..*You have arrived at Market Drugs\./s
  );
  await app.pressButton('Save place');
  await app.pressButton('Done');
  await app.openTab('Saved');
  await app.expectText('Market Drugs');
});

test('resumes a walk after a restart', async ({ launchApp }) => {
  const app = await launchApp();
  await startWalk(app);
  await app.followJourney(30);

  await app.restartApp();
  await app.pressButton(/^Resume/);
  await app.followJourney();

  await app.expectText('You have arrived at Market Drugs');
});
