import { describe, expect, it } from 'vitest';
import { Replay } from './Replay';
import { createRoute, type LegSpec } from './routeFixtures';

describe('a turn after a crossing', () => {
  it('is described before the curb, also when another turn precedes it', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 70, features: [{ type: 'crossing', atM: 60 }] },
      { bearingDeg: 90, lengthM: 9 },
      { bearingDeg: 0, lengthM: 100 },
    ]);

    const replay = new Replay(route).walkTo([0, 50]);

    expect(replay.getTranscript().join(' ')).toContain('Then left.');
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
});

describe('the reminder of a crossing', () => {
  it.each<[string, number, Partial<LegSpec>]>([
    ['From the island, right.', 2, {}],
    [
      'Once across, bear right to cross again.',
      1,
      { maneuver: 'slight_right', features: [{ type: 'crossing', atM: 2 }] },
    ],
    [
      'Once across, turn right to the stairs: going down.',
      1,
      { features: [{ type: 'stairs', atM: 2 }] },
    ],
  ])('ends with "%s"', (expected, stageCount, nextLeg) => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 110,
        features: [{ type: 'crossing', atM: 100, stageCount }],
      },
      { bearingDeg: 90, lengthM: 100, ...nextLeg },
    ]);

    const replay = new Replay(route).walkTo([0, 100]);

    expect(replay.getTranscript().at(-1)).toBe(
      `Mill Lane crossing ahead. ${expected}`
    );
  });
});

describe('a turn at a far curb', () => {
  function createFarCurbRoute(
    control: 'signal' | 'marked',
    lengthM: number,
    nextFeatures: LegSpec['features'] = []
  ) {
    return createRoute([
      {
        bearingDeg: 0,
        lengthM: 60 + lengthM,
        features: [{ type: 'crossing', atM: 60, lengthM, control }],
      },
      {
        bearingDeg: 90,
        lengthM: 100,
        landmark: 'far_curb',
        features: nextFeatures,
      },
    ]);
  }

  it.each([
    ['signal', 9],
    ['marked', 4],
  ] as const)(
    'is in the last warning, and has no cue, when a stop after a %s crossing of %i m is unconfirmed',
    (control, lengthM) => {
      const replay = new Replay(createFarCurbRoute(control, lengthM))
        .walkTo([0, 60])
        .waitSeconds(8);

      replay.walkTo([0, 60 + lengthM]).waitSeconds(60);

      expect(replay.getTranscript().at(-1)).toBe(
        'Mill Lane crossing ahead. Once across, right.'
      );
    }
  );

  it.each([
    { minProgressM: 58, progressM: 61, maxProgressM: 65 },
    { minProgressM: 63, progressM: 72, maxProgressM: 75 },
  ])(
    'is in Repeat, after a conditional crossing, while the likely interval includes the far curb: %j',
    estimate => {
      const replay = new Replay(createFarCurbRoute('marked', 4))
        .waitSeconds(1)
        .clearEffects();
      replay.state = { ...replay.state, ...estimate };

      replay.sendInput({ type: 'repeatRequested' });

      expect(replay.getTranscript()).toEqual([
        'Unless you already have, cross Mill Lane: marked. Once across, turn right along the sidewalk.',
      ]);
    }
  );

  it('is cued once the crossing is confirmed', () => {
    const replay = new Replay(createFarCurbRoute('signal', 16))
      .walkTo([0, 60])
      .waitSeconds(8)
      .clearEffects();

    replay.walkTo([0, 78]);

    expect(replay.getTranscript()).toEqual(['At the far curb, turn right.']);
  });

  it('has no cue when it is confirmed only after it was made', () => {
    const replay = new Replay(createFarCurbRoute('signal', 7))
      .walkTo([0, 62])
      .clearEffects();
    replay.accuracyM = null;
    replay.walkTo([0, 67], [8, 67]);
    replay.accuracyM = 5;

    expect(replay.walkTo([20, 67]).getTranscript()).toEqual([]);
  });

  it('is cued without "far curb" when another crossing follows', () => {
    const route = createFarCurbRoute('signal', 20, [
      { type: 'crossing', atM: 9 },
    ]);
    const replay = new Replay(route)
      .walkTo([0, 60])
      .waitSeconds(8)
      .clearEffects();

    replay.walkTo([0, 80], [2, 80]);

    expect(replay.getTranscript()[0]).toBe('At the corner, turn right.');
  });

  it('is not followed by the crossing again on a return from missing it', () => {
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

  it('becomes a direction on a return from missing it while the crossing is unconfirmed', () => {
    const replay = new Replay(createFarCurbRoute('marked', 5))
      .walkTo([0, 60])
      .waitSeconds(20)
      .walkTo([0, 65])
      .waitSeconds(20)
      .walkTo([0, 87])
      .clearEffects();

    replay.walkTo([0, 70]);

    expect(replay.getTranscript().join(' ')).toBe(
      'Back on route. Unless you already have, head north to cross Mill Lane: marked. Once across, at the corner, head east along the sidewalk.'
    );
  });

  it.each(['signal', 'marked'] as const)(
    'has no cue during a wait at a %s crossing whose fixes drift to the far curb',
    control => {
      const replay = new Replay(createFarCurbRoute(control, 7))
        .walkTo([0, 60])
        .clearEffects();

      replay.waitSeconds(10).moveTo([0, 67], 10).waitSeconds(70);

      expect(replay.getTranscript()).toEqual([]);
    }
  );
});
