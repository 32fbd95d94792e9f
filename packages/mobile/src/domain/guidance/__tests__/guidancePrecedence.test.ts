import { expect, it } from 'vitest';
import { hasGuidancePrecedence } from '../guidancePrecedence';
import { createRoute } from './routeFixtures';

/** A crossing from 100 m to 110 m, a turn at 200 m and the destination at 300 m. */
const route = createRoute([
  { bearingDeg: 0, lengthM: 200, features: [{ type: 'crossing', atM: 100 }] },
  { bearingDeg: 90, lengthM: 100 },
]);

it.each([65, 105, 115, 180, 205, 290])(
  'is true near a waypoint, at %i m',
  progressM => {
    expect(hasGuidancePrecedence({ status: 'guiding', route, progressM })).toBe(
      true
    );
  }
);

it.each([50, 125, 155, 215])(
  'is false between waypoints, at %i m',
  progressM => {
    expect(hasGuidancePrecedence({ status: 'guiding', route, progressM })).toBe(
      false
    );
  }
);

it.each(['joining', 'offRoute', 'rerouting'] as const)(
  'is true while the status is %s',
  status => {
    expect(hasGuidancePrecedence({ status, route, progressM: 50 })).toBe(true);
  }
);

it('is false while guidance is paused', () => {
  expect(
    hasGuidancePrecedence({ status: 'paused', route, progressM: 200 })
  ).toBe(false);
});
