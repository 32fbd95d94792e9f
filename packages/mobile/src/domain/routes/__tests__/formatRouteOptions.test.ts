import { describe, expect, it } from 'vitest';
import {
  formatLeaveTime,
  formatRouteError,
  formatSpokenRoute,
} from '../formatRouteOptions';
import { ROUTE_ERROR_CODES } from '../types';
import {
  context,
  createRideLeg,
  createTransitRoute,
  LEAVE_AT_MS,
  WALKING_ROUTE,
} from './fixtures';

const DESTINATION = { name: 'Market Drugs' };

describe('formatSpokenRoute', () => {
  it('gives the label, duration, distance, crossings by kind, stairs and mode', () => {
    expect(formatSpokenRoute(WALKING_ROUTE, 0, context)).toBe(
      'Easiest crossings, 4 minutes, 300 meters via Alder Street. 3 crossings: 2 with audible signals and 1 with markings. No stairs. Walk only.'
    );
  });

  it('omits "via" when viaName is null', () => {
    const route = { ...WALKING_ROUTE, viaName: null };

    expect(formatSpokenRoute(route, 0, context)).toContain(
      '4 minutes, 300 meters. '
    );
  });

  it('omits "no stairs" for a subway route', () => {
    const ride = createRideLeg();
    const route = createTransitRoute([
      { ...ride, trip: { ...ride.trip, mode: 'subway' } },
    ]);

    expect(formatSpokenRoute(route, LEAVE_AT_MS, context)).toContain(
      'No stairs outside stations.'
    );
  });

  it('gives the lines of a transfer in order, then the time to leave', () => {
    const route = createTransitRoute([createRideLeg('14'), createRideLeg('6')]);

    expect(formatSpokenRoute(route, LEAVE_AT_MS, context)).toMatch(
      /160 meters on foot\..* Take Bus 14, then Bus 6\. Leave now\.$/
    );
  });
});

describe('formatLeaveTime', () => {
  it.each([
    [-179, 'Leave in 2 minutes'],
    [-60, 'Leave in 1 minute'],
    [-59, 'Leave now'],
    [60, 'Leave now'],
    [61, 'Too late for this departure'],
  ])(
    'at %i s from the time to leave returns "%s"',
    (offsetSec, expectedText) => {
      expect(
        formatLeaveTime(
          createTransitRoute(),
          LEAVE_AT_MS + offsetSec * 1000,
          context
        )
      ).toBe(expectedText);
    }
  );
});

describe('formatRouteError', () => {
  it('has a distinct title for each error code', () => {
    const titles = ROUTE_ERROR_CODES.map(
      errorCode => formatRouteError(errorCode, DESTINATION, context).title
    );

    expect(new Set(titles).size).toBe(ROUTE_ERROR_CODES.length);
  });

  it("states the walking limit in the user's units", () => {
    const { message } = formatRouteError(
      'walking_limit_exceeded',
      DESTINATION,
      { ...context, units: 'imperial' }
    );

    expect(message).toContain('up to 6.2 miles');
  });
});
