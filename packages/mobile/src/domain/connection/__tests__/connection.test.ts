import type { RideLeg, StationPath, Trip } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  createRoute,
  getCoordinates,
} from '../../guidance/__tests__/routeFixtures';
import {
  createStraightRun,
  createTrip,
  START_MS,
} from '../../ride/__tests__/tripFixtures';
import { mergeTrip } from '../../ride/rideTrip';
import { createRideState } from '../../ride/transitions';
import { context } from '../../routes/__tests__/fixtures';
import {
  canAnnounceStatus,
  getConnectionStatus,
  hasStatusChanged,
  type Connection,
  type UpcomingRideLeg,
} from '../connection';
import { formatConnection } from '../formatConnection';

/** 200 m north in 200 s, with a crossing at 100 m. */
const ROUTE = {
  ...createRoute([
    { bearingDeg: 0, lengthM: 200, features: [{ type: 'crossing', atM: 100 }] },
  ]),
  durationSec: 200,
};
/** It leaves at 220 s, and arrives at 500 s. */
const LEG = {
  type: 'ride',
  trip: createTrip(createStraightRun()),
  fromStopSequence: 20,
  toStopSequence: 50,
} as const;
const LATE_TRIP = createTrip(createStraightRun(), { delaySec: 360 });
const TEN_MINUTE_PATH: StationPath = {
  type: 'enter',
  station: { name: 'Alder' },
  platformId: 'Alder',
  steps: [],
  durationSec: 600,
};

type Overrides = Partial<Omit<Connection, 'guidance'>> & {
  guidance?: Partial<Connection['guidance']>;
  timeSec?: number;
  polledTrip?: Trip;
};

/** `polledTrip` is the response to a poll at 0 s. */
function pollLeg(leg: RideLeg, polledTrip = leg.trip): UpcomingRideLeg {
  const time = { nowMs: START_MS, wallTimeMs: START_MS };
  const ride = createRideState({ leg, walkOrigin: null }, time);
  const trip = mergeTrip(ride.trip, polledTrip, time);
  return { ...leg, ride: { ...ride, trip } };
}

function createConnection({
  guidance,
  timeSec = 0,
  polledTrip,
  ...overrides
}: Overrides): Connection {
  const nowMs = START_MS + timeSec * 1000;
  return {
    nowMs,
    wallTimeMs: nowMs,
    guidance: {
      status: 'guiding',
      route: ROUTE,
      progressM: 0,
      rerouteFailure: null,
      ...guidance,
    },
    fix: null,
    legs: [pollLeg(LEG, polledTrip)],
    ...overrides,
  };
}

describe('formatConnection', () => {
  const finalWalk = { type: 'walk', route: ROUTE } as const;
  /** It leaves at 620 s, and arrives at 700 s. */
  const laterLeg = {
    ...LEG,
    trip: { ...LEG.trip, line: '6' },
    fromStopSequence: 60,
    toStopSequence: 70,
  };

  it.each<[string, Overrides, string]>([
    [
      'the end of the exit path and the final walk',
      {
        legs: [pollLeg({ ...LEG, exitPath: TEN_MINUTE_PATH }), finalWalk],
      },
      'Then take Bus 14 to Central, scheduled for 8:03 AM. The route ends at about 8:21 AM.',
    ],
    [
      'a walk that ends after the departure',
      { timeSec: 30 },
      'You may miss Bus 14 to Central, scheduled for 8:03 AM.',
    ],
    [
      'a delay that leaves time for a late walk',
      { timeSec: 30, polledTrip: LATE_TRIP },
      'Then take Bus 14 to Central, expected at 8:09 AM. The route ends at about 8:14 AM.',
    ],
    [
      'an outdated delay as last known',
      { timeSec: 500, polledTrip: LATE_TRIP },
      'You may miss Bus 14 to Central, last known to be due at 8:09 AM.',
    ],
    [
      'a delay that breaks the next connection',
      { legs: [pollLeg(LEG, LATE_TRIP), pollLeg(laterLeg)] },
      'Then take Bus 14 to Central, expected at 8:09 AM. After it, you may miss Bus 6 to Central.',
    ],
    [
      'the end after a delay of a later ride',
      { legs: [pollLeg(LEG), pollLeg(laterLeg, LATE_TRIP)] },
      'Then take Bus 14 to Central, scheduled for 8:03 AM. The route ends at about 8:17 AM.',
    ],
    [
      'a cancellation of a later ride instead of the end',
      {
        legs: [
          pollLeg(LEG),
          pollLeg(laterLeg, { ...LEG.trip, isCancelled: true }),
        ],
      },
      'Then take Bus 14 to Central, scheduled for 8:03 AM. A later ride is affected: The 8:10 AM Bus 6 is cancelled.',
    ],
    [
      'a cancellation of a later ride after a likely miss',
      {
        timeSec: 30,
        legs: [
          pollLeg(LEG),
          pollLeg(laterLeg, { ...LEG.trip, isCancelled: true }),
        ],
      },
      'You may miss Bus 14 to Central, scheduled for 8:03 AM. A later ride is affected: The 8:10 AM Bus 6 is cancelled.',
    ],
    [
      'a cancellation',
      { polledTrip: { ...LEG.trip, isCancelled: true } },
      'The 8:03 AM Bus 14 is cancelled. At the stop, I’ll look for the next one.',
    ],
  ])('states %s', (_name, overrides, expectedText) => {
    expect(formatConnection(createConnection(overrides), context)).toBe(
      expectedText
    );
  });
});

describe('getConnectionStatus', () => {
  it.each<[string, Overrides, string]>([
    [
      'the access path',
      { legs: [pollLeg({ ...LEG, accessPath: TEN_MINUTE_PATH })] },
      'atRisk',
    ],
    [
      'the way back to the route',
      {
        guidance: { status: 'offRoute', progressM: 150 },
        fix: getCoordinates([200, 150]),
      },
      'atRisk',
    ],
    [
      'the progress made during a pause',
      {
        guidance: { status: 'paused' },
        fix: getCoordinates([0, 150]),
        timeSec: 150,
      },
      'reachable',
    ],
  ])('includes %s', (_name, overrides, expectedType) => {
    expect(getConnectionStatus(createConnection(overrides)).type).toBe(
      expectedType
    );
  });
});

describe('canAnnounceStatus', () => {
  it.each([
    [60, true],
    [95, false],
  ])('during a pause at %i m, returns %s', (northM, expectedResult) => {
    const connection = createConnection({
      guidance: { status: 'paused' },
      fix: getCoordinates([0, northM]),
    });

    expect(canAnnounceStatus(connection)).toBe(expectedResult);
  });

  it.each([
    [null, false],
    ['offline', true],
  ] as const)(
    'off the route with rerouteFailure %s, returns %s',
    (rerouteFailure, expectedResult) => {
      const connection = createConnection({
        guidance: { status: 'offRoute', rerouteFailure },
        fix: getCoordinates([60, 0]),
      });

      expect(canAnnounceStatus(connection)).toBe(expectedResult);
    }
  );
});

describe('hasStatusChanged', () => {
  it.each([
    [0, false],
    [360_000, true],
  ])(
    'after a warning and a delay of %i ms, returns %s for a reachable ride',
    (departureMs, expectedResult) => {
      expect(
        hasStatusChanged(
          { type: 'atRisk', departureMs: 0 },
          { type: 'reachable', departureMs }
        )
      ).toBe(expectedResult);
    }
  );

  it('returns true after the cancellation of a later ride', () => {
    const connection = createConnection({
      legs: [pollLeg(LEG), pollLeg(LEG, { ...LEG.trip, isCancelled: true })],
    });

    expect(hasStatusChanged(null, getConnectionStatus(connection))).toBe(true);
  });
});
