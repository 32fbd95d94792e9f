import { rideUntil, startRide, startTransitJourney } from '../steps/transit';
import { expect, test } from '../support/fixtures';

// The simulator panel needs a wide window.
test.use({ viewport: { width: 1280, height: 900 } });

test('rides from a departure to Done with the panel’s Ride control', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await startRide(app);

  await app.pressButton('Ride');
  await app.advanceSeconds(600);

  await app.expectText('You have arrived');
  expect(await app.getOutput('notification')).toEqual([
    expect.stringContaining('is arriving'),
    expect.stringContaining('2 stops to go'),
    expect.stringContaining('Your stop is next'),
    expect.stringContaining('Approaching Union Bridge'),
    expect.stringContaining('This is your stop'),
  ]);
  await app.pressButton('Done');
  await app.expectText('Where to?');
});

test('shows each leg of a door-to-door journey with no taps', async ({
  launchApp,
}) => {
  const app = await launchApp();
  await startTransitJourney(app);

  await rideUntil(app, 2);
  await app.expectText('Get ready for Quay Road');
  await rideUntil(app, 'arrived');
  await app.expectText('Where am I');
  await app.followJourney();

  await app.expectText('Save place');
});
