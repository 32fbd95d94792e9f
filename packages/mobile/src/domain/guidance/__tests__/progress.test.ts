import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { INITIAL_ERROR_ESTIMATE } from '../position/errorEstimate';
import { getRouteGeometry } from '../routeGeometry';
import { Replay } from './Replay';
import {
  createRoute,
  getCoordinates,
  ONE_TURN_ROUTE,
  STRAIGHT_ROUTE,
  type LegSpec,
  type Position,
} from './routeFixtures';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

/** Routes that alternate between north and a turn of 45 to 110 degrees to either side. */
const routeArbitrary = fc
  .array(
    fc.record({
      lengthM: fc.integer({ min: 20, max: 70 }),
      angleDeg: fc.integer({ min: 45, max: 110 }),
      isLeft: fc.boolean(),
    }),
    { minLength: 2, maxLength: 5 }
  )
  .map(legs =>
    createRoute(
      legs.map(({ lengthM, angleDeg, isLeft }, index): LegSpec => ({
        lengthM,
        bearingDeg: (index % 2) * (isLeft ? 360 - angleDeg : angleDeg),
      }))
    )
  );
const errorArbitrary = fc.tuple(
  fc.integer({ min: -8, max: 8 }),
  fc.integer({ min: -8, max: 8 })
);

/** Walks of a whole route with a constant GPS error, and a wait at the end. */
const walkArbitrary = fc
  .tuple(routeArbitrary, errorArbitrary)
  .map(([route, [errorEastM, errorNorthM]]) => {
    const [position, ...targets] = route.steps
      .map(getRouteGeometry(route).toPlanePoint)
      .map(({ eastM, northM }): Position => [
        eastM + errorEastM,
        northM + errorNorthM,
      ]);
    return new Replay(route, { position }).walkTo(...targets).waitSeconds(30);
  });

describe('any walk with a GPS error of up to 8 m per axis', () => {
  it('arrives exactly once', () => {
    fc.assert(
      fc.property(walkArbitrary, replay => {
        expect(replay.getEffects('reportArrival')).toHaveLength(1);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('vibrates once for each turn, in order and to the correct side', () => {
    fc.assert(
      fc.property(walkArbitrary, replay => {
        const maneuvers = replay.state.route.steps
          .slice(1, -1)
          .map(step => step.maneuver);
        const patterns = replay
          .getEffects('vibrate')
          .map(effect => effect.pattern);
        expect(patterns).toEqual([...maneuvers, 'arrival']);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('step advance', () => {
  it.each([
    { northM: 91, expectedIndex: 0 },
    { northM: 93, expectedIndex: 1 },
  ])(
    'is at step $expectedIndex after $northM m of a 100 m step',
    ({ northM, expectedIndex }) => {
      expect(
        new Replay(ONE_TURN_ROUTE).walkTo([0, northM]).state.stepIndex
      ).toBe(expectedIndex);
    }
  );

  it('passes a step point that no fix came within 8 m of', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo(
      [12, 40],
      [12, 112],
      [-20, 112]
    );

    expect(replay.state.stepIndex).toBe(1);
  });

  it('never skips to the return leg of a route that doubles back', () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 20 }), widthM => {
        const route = createRoute([
          { bearingDeg: 0, lengthM: 100 },
          { bearingDeg: 90, lengthM: widthM },
          { bearingDeg: 180, lengthM: 100 },
        ]);

        const { state } = new Replay(route).walkTo([widthM, 30], [widthM, 80]);

        expect(state.stepIndex).toBe(0);
        expect(state.progressM).toBeCloseTo(80, -1);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('progress', () => {
  it('ignores a jump to the next turn', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 40]).clearEffects();

    replay.standAt([0, 100], 4).standAt([0, 44], 1);

    expect(replay.getTranscript()).toEqual([]);
  });

  it('ignores a 15 m jump for longer than it takes to walk 15 m at 2.5 m/s', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 100]).waitSeconds(30);

    expect(replay.standAt([0, 115], 8).state.progressM).toBeCloseTo(100, -1);
  });

  it('gives the 10 m prompt during a jump away from the route', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 87]).clearEffects();

    expect(replay.standAt([60, 87], 9).getTranscript()).toEqual([
      'Turn left in 10 meters.',
    ]);
  });

  it('cues a turn that an accepted jump had skipped, once the position returns', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 85]);
    replay.standAt([-25, 100], 12).standAt([0, 92], 10).clearEffects();

    expect(replay.walkTo([0, 100]).getTranscript()).toEqual([
      'At the corner of 5th Avenue, turn left.',
    ]);
  });

  it('gives no cue during a jump away from the route 6 m before a turn', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 94]).clearEffects();

    expect(replay.standAt([60, 94], 9).getTranscript()).toEqual([]);
  });

  it('does not cue a skipped turn that is still behind when the position returns', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 90]).waitSeconds(5);

    replay.standAt([-35, 100], 12).standAt([-9, 100], 12);

    expect(replay.getEffects('vibrate')).toEqual([]);
  });

  it('does not restart on the return leg after a jump toward it', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 100 },
      { bearingDeg: 90, lengthM: 15 },
      { bearingDeg: 180, lengthM: 100 },
    ]);

    const replay = new Replay(route).walkTo([0, 80]).standAt([15, 80], 10);

    expect(replay.state.progressM).toBeCloseTo(80, -1);
  });

  it('accepts a displaced position that persists', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 40]).clearEffects();

    replay.standAt([0, 100], 9);

    expect(replay.getTranscript()).toEqual([
      'At the corner of 5th Avenue, turn left.',
    ]);
  });

  it('compensates for the age of a delayed fix', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 100]);
    replay.position = [0, 101];
    const fix = replay.createFix({
      speedMps: 1,
      timestampMs: replay.nowMs + 1000,
    });

    replay.nowMs += 7000;
    replay.sendInput({ type: 'fixReceived', fix });

    expect(Math.abs(replay.state.progressM - 107)).toBeLessThan(2);
  });

  it.each([0, 0.5, 2])(
    'stays within 4 m after the speed changes to %d m/s',
    speedMps => {
      const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 150]);

      const errorsM = Array.from({ length: 40 }, (_, elapsedSec) => {
        const northM = 150 + speedMps * (elapsedSec + 1);
        return Math.abs(
          replay.standAt([0, northM], 1).state.progressM - northM
        );
      });

      expect(Math.max(...errorsM)).toBeLessThan(4);
    }
  );

  describe.each([250, 500, 1000])('with a fix every %d ms', intervalMs => {
    it.each([0.3, 0.5, 0.9, 1.3, 1.7, 2])(
      'is within 5 m after 2 minutes at %d m/s, 6 m beside the route',
      speedMps => {
        const replay = new Replay(STRAIGHT_ROUTE, { position: [6, 0] });

        while (replay.nowMs < 120_000) {
          replay.nowMs += intervalMs;
          replay.position = [6, (speedMps * replay.nowMs) / 1000];
          const fix = replay.createFix({ speedMps });
          replay.sendInput({ type: 'fixReceived', fix });
        }

        expect(replay.state.progressM).toBeCloseTo(120 * speedMps, -1);
      }
    );
  });

  it('does not count the walk to a distant start as GPS error', () => {
    const route = { ...STRAIGHT_ROUTE, origin: getCoordinates([60, 0]) };

    const replay = new Replay(route, { position: [60, 0] }).walkTo([9, 0]);

    expect(replay.state.track.error).toEqual(INITIAL_ERROR_ESTIMATE);
  });

  it('ignores a fix that is older than the previous one', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 100]);
    const expectedState = replay.state;

    replay.sendInput({
      type: 'fixReceived',
      fix: replay.createFix({ timestampMs: replay.nowMs - 5000 }),
    });

    expect(replay.state).toEqual(expectedState);
  });

  it('continues identically from a state that was stored as JSON', () => {
    const [expected, restored] = [0, 1].map(() =>
      new Replay(ONE_TURN_ROUTE).walkTo([0, 80])
    );
    restored.state = JSON.parse(JSON.stringify(restored.state));

    for (const replay of [expected, restored]) {
      replay.walkTo([0, 100], [-60, 100]);
    }

    expect(restored.getTimeline()).toEqual(expected.getTimeline());
  });

  it('detects the wrong way from the start of the route', () => {
    const replay = new Replay(STRAIGHT_ROUTE, { headingDeg: 180 })
      .clearEffects()
      .walkTo([0, -24]);

    expect(replay.getTranscript()).toEqual([
      "You seem to be walking the wrong way. The route continues at 6 o'clock.",
    ]);
  });
});

describe('the first fix', () => {
  it('does not skip stairs to a leg that doubles back beside the start', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 18, features: [{ type: 'stairs', atM: 5 }] },
      { bearingDeg: 90, lengthM: 4 },
      { bearingDeg: 180, lengthM: 100 },
    ]);

    const [text] = new Replay(route, { position: [4, 0] }).getTranscript();

    expect(text).toContain('Stairs in 5 meters');
  });

  it('warns of the stairs at a turn that is 8 m behind it, without repeating the turn', () => {
    const route = createRoute([
      { name: 'Alder Street', bearingDeg: 0, lengthM: 4 },
      {
        name: 'Quay Road',
        bearingDeg: 270,
        lengthM: 100,
        features: [{ type: 'stairs', atM: 5 }],
      },
    ]);

    const replay = new Replay(route, { position: [-8, 4] }).waitSeconds(5);

    expect(replay.getTranscript()).toEqual([
      'Head west along Quay Road. Stairs: going down, 12 steps. In 100 meters, arrive at Riverside Chemist.',
    ]);
  });

  it('does not skip a turn that is 3 m behind it', () => {
    const route = createRoute([
      { name: 'Alder Street', bearingDeg: 0, lengthM: 10 },
      { name: 'Quay Road', bearingDeg: 270, lengthM: 100 },
    ]);

    expect(new Replay(route, { position: [-3, 10] }).getTranscript()).toEqual([
      'Head north along Alder Street. In 10 meters, turn left onto Quay Road.',
    ]);
  });
});
