import { describe, expect, it } from 'vitest';
import { isStepReached } from '../position/stepAdvance';
import { isFacingStep } from '../upcoming';
import { Replay } from './Replay';
import {
  createRoute,
  getCoordinates,
  ONE_TURN_ROUTE,
  STRAIGHT_ROUTE,
} from './routeFixtures';

const CUE = 'At the corner of 5th Avenue, turn left.';
/** Its return leg is 10 m beside its first. */
const HAIRPIN_ROUTE = createRoute([
  { bearingDeg: 0, lengthM: 80 },
  { bearingDeg: 90, lengthM: 10 },
  { bearingDeg: 180, lengthM: 80 },
]);

it.each([
  [null, false],
  [340, false],
  [280, true],
])(
  'isFacingStep at the heading %s, for a turn from north to west, is %s',
  (headingDeg, expected) => {
    const position = { route: ONE_TURN_ROUTE, progressM: 100 };

    expect(isFacingStep(position, ONE_TURN_ROUTE.steps[1], headingDeg)).toBe(
      expected
    );
  }
);

describe('step advance', () => {
  it.each([
    [91, false],
    [92, true],
  ])('at %i m, before a turn at 100 m, is %s', (progressM, expected) => {
    expect(isStepReached(ONE_TURN_ROUTE.steps[1], progressM)).toBe(expected);
  });

  it('vibrates once for each turn', () => {
    const replay = new Replay(HAIRPIN_ROUTE).walkTo([0, 80], [10, 80], [10, 0]);

    expect(replay.getEffects('vibrate').map(({ pattern }) => pattern)).toEqual([
      'right',
      'right',
      'arrival',
    ]);
  });
});

describe('the position estimate', () => {
  it.each([0.45, 0.9, 1.2, 1.8])(
    'is within 4 m of the fix plus 2 s of lag at %f m/s',
    speedMps => {
      const { state } = new Replay(STRAIGHT_ROUTE).moveTo(
        [0, 180],
        180 / speedMps
      );

      expect(Math.abs(state.progressM - 180 - 2 * speedMps)).toBeLessThan(4);
    }
  );

  it('follows a walk after 90 s at 8 m/s along the route', () => {
    const route = createRoute([{ bearingDeg: 0, lengthM: 1500 }]);

    const replay = new Replay(route).moveTo([0, 720], 90).walkTo([0, 820]);

    expect(Math.abs(replay.state.progressM - 820)).toBeLessThan(15);
  });

  it('has a narrower interval after a turn', () => {
    const replay = new Replay(ONE_TURN_ROUTE);
    const getWidthM = ({ state }: Replay) =>
      state.maxProgressM - state.minProgressM;

    const widthBeforeM = getWidthM(replay.walkTo([0, 80]));

    expect(getWidthM(replay.walkTo([0, 100], [-8, 100]))).toBeLessThan(
      widthBeforeM
    );
  });

  it('stays on the first leg when the fixes drift onto the return leg', () => {
    const replay = new Replay(HAIRPIN_ROUTE).walkTo([0, 10], [9, 50]);

    expect(replay.state.progressM).toBeCloseTo(50, -1);
  });

  it('compensates for the age of a delayed fix', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 50]);
    const fix = replay.createFix({
      ...getCoordinates([0, 51]),
      timestampMs: 51_000,
    });
    replay.nowMs = 57_000;

    replay.sendInput({ type: 'fixReceived', fix });

    expect(replay.state.progressM).toBeGreaterThan(55);
  });

  it('ignores a fix that is older than the previous one', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 50]);
    const { track } = replay.state;

    replay.sendInput({
      type: 'fixReceived',
      fix: replay.createFix({ timestampMs: 45_000 }),
    });

    expect(replay.state.track).toBe(track);
  });
});

describe('a jump of the fixes', () => {
  it('is ignored for 8 s, although 15 m could be walked in that time', () => {
    const replay = new Replay(STRAIGHT_ROUTE)
      .waitSeconds(10)
      .standAt([0, 15], 8);

    expect(replay.state.progressM).toBeLessThan(2);
  });

  it('is accepted when it persists', () => {
    const replay = new Replay(ONE_TURN_ROUTE).standAt([0, 100], 12);

    expect(replay.getTranscript()).toContain(CUE);
  });

  it('does not prevent the prompts of a turn that it skipped, once the position returns', () => {
    const replay = new Replay(ONE_TURN_ROUTE)
      .walkTo([0, 60])
      .standAt([-20, 100], 12)
      .standAt([0, 60], 12);

    replay.clearEffects().walkTo([0, 100]);

    expect(replay.getTranscript()).toContain(CUE);
  });

  it('does not prevent a warning while it is over 25 m from the route', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 200,
        features: [{ type: 'crossing', atM: 100 }],
      },
    ]);
    const replay = new Replay(route).walkTo([0, 83]).clearEffects();

    replay.standAt([50, 83], 8);

    expect(replay.getTranscript()).toEqual(['Mill Lane crossing ahead.']);
  });
});
