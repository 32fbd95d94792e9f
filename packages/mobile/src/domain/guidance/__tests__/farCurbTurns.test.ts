import { describe, expect, it } from 'vitest';
import { Replay } from './Replay';
import { createRoute, type LegSpec } from './routeFixtures';

describe('a turn after a crossing', () => {
  function createTurnRoute(lengthM: number, landmark: LegSpec['landmark']) {
    return createRoute([
      {
        bearingDeg: 0,
        lengthM,
        features: [{ type: 'crossing', atM: 60, lengthM: 7 }],
      },
      { bearingDeg: 90, lengthM: 100, landmark },
    ]);
  }

  it('is described before the curb, also when another turn precedes it', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 70, features: [{ type: 'crossing', atM: 60 }] },
      { bearingDeg: 90, lengthM: 9 },
      { bearingDeg: 0, lengthM: 100 },
    ]);

    const replay = new Replay(route).walkTo([0, 50]);

    expect(replay.getTranscript().join(' ')).toContain('Then turn left.');
  });

  it('does not delay the next hazard while its cue waits for a fix', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 104,
        features: [{ type: 'crossing', atM: 100, lengthM: 4 }],
      },
      { bearingDeg: 20, lengthM: 100, features: [{ type: 'stairs', atM: 26 }] },
    ]);
    const replay = new Replay(route)
      .walkTo([0, 104], [0.5, 105.5])
      .clearEffects();
    replay.accuracyM = null;

    replay.waitSeconds(10);

    expect(replay.getTranscript()).toEqual([
      expect.stringContaining('stairs: going down'),
    ]);
  });

  it('has a conditional cue when its landmark also fits the near curb', () => {
    const replay = new Replay(createTurnRoute(72, 'corner')).walkTo(
      [0, 72],
      [10, 72]
    );

    expect(replay.getTranscript().at(-1)).toBe(
      'Once across, at the corner, turn right.'
    );
  });

  it('is stated, with no vibration, when it is confirmed only after it was made', () => {
    const replay = new Replay(createTurnRoute(67, 'far_curb'))
      .walkTo([0, 62])
      .clearEffects();
    replay.accuracyM = null;
    replay.walkTo([0, 67], [8, 67]);
    replay.accuracyM = 5;

    replay.walkTo([20, 67]);

    expect(replay.getTranscript()).toEqual(['The route turned right.']);
    expect(replay.getEffects('vibrate')).toEqual([]);
  });
});

describe('a stop at a far curb that the fixes cannot confirm', () => {
  function createFarCurbRoute(control: 'signal' | 'marked', lengthM: number) {
    return createRoute([
      {
        bearingDeg: 0,
        lengthM: 60 + lengthM,
        features: [{ type: 'crossing', atM: 60, lengthM, control }],
      },
      { bearingDeg: 90, lengthM: 100, landmark: 'far_curb' },
    ]);
  }

  it.each([
    ['signal', 9],
    ['marked', 7],
    ['marked', 4],
  ] as const)(
    'has one conditional cue, with no vibration, after a %s crossing of %i m',
    (control, lengthM) => {
      const replay = new Replay(createFarCurbRoute(control, lengthM))
        .walkTo([0, 60])
        .waitSeconds(8)
        .clearEffects();

      replay.walkTo([0, 60 + lengthM]).waitSeconds(60);

      expect(replay.getTranscript()).toEqual([
        'If across Mill Lane, turn right.',
      ]);
      expect(replay.getEffects('vibrate')).toEqual([]);
    }
  );

  it('is not followed by the crossing again on a return from the missed turn', () => {
    const replay = new Replay(createFarCurbRoute('marked', 7))
      .walkTo([0, 60])
      .waitSeconds(8)
      .walkTo([0, 67])
      .waitSeconds(20)
      .walkTo([0, 89])
      .clearEffects();

    replay.walkTo([0, 72]);

    expect(replay.getTranscript()[0]).toMatch(
      /^Back on route\. At the corner, head east/
    );
  });

  it('is not inferred from a long wait at a signal', () => {
    const replay = new Replay(createFarCurbRoute('signal', 4))
      .walkTo([0, 60])
      .clearEffects();

    replay.waitSeconds(90);

    expect(replay.getTranscript()).toEqual([]);
  });
});
