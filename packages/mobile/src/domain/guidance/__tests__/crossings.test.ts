import { describe, expect, it } from 'vitest';
import { Replay } from './Replay';
import { createRoute, type LegSpec } from './routeFixtures';

/** Mill Lane is crossed from 100 m to 114 m, and then Alder Street to the right. */
const CORNER_ROUTE = createRoute([
  {
    name: 'Alder Street',
    bearingDeg: 0,
    lengthM: 116,
    roadSide: 'right',
    features: [{ type: 'crossing', atM: 100, lengthM: 14 }],
  },
  {
    name: 'Alder Street',
    nameRelation: 'across',
    wayType: 'crossing',
    landmark: 'far_curb',
    bearingDeg: 90,
    lengthM: 18,
    features: [
      {
        type: 'crossing',
        atM: 2,
        lengthM: 14,
        streetNames: ['Alder Street'],
        control: 'marked',
      },
    ],
  },
  { name: 'Alder Street', landmark: 'far_curb', bearingDeg: 0, lengthM: 100 },
]);

function createStraightRoute(features: LegSpec['features']) {
  return createRoute([
    {
      name: 'Alder Street',
      roadSide: 'right',
      bearingDeg: 0,
      lengthM: 300,
      features,
    },
  ]);
}

describe('a corner with two crossings', () => {
  it('is described before the first curb, and has only short cues after it', () => {
    const replay = new Replay(CORNER_ROUTE).clearEffects();

    replay
      .walkTo([0, 100])
      .waitSeconds(10)
      .walkTo([0, 116], [18, 116], [18, 130]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "60 s: In 35 meters, cross Mill Lane: audible signal. Once across, turn right to cross Alder Street: marked. Once across, left.",
        "85 s: Mill Lane crossing ahead. Once across, cross right. Once across, left.",
        "123 s: At the corner, cross right.",
        "140 s: At the far curb, turn left.",
      ]
    `);
  });

  it('has no speech while the fixes drift 16 m across the road during a wait', () => {
    const replay = new Replay(CORNER_ROUTE).walkTo([0, 100]).clearEffects();

    replay.waitSeconds(10).moveTo([0, 116], 50).waitSeconds(30);

    expect(replay.getTranscript()).toEqual([]);
  });

  it('is not passed by dead reckoning', () => {
    const replay = new Replay(CORNER_ROUTE).walkTo([0, 97]);
    replay.accuracyM = null;

    replay.waitSeconds(14);

    expect(replay.state.progressM).toBe(100);
  });

  it('is described earlier at half the speech rate', () => {
    const [normal, slow] = [1, 0.5].map(speechRate =>
      new Replay(CORNER_ROUTE, { speechRate })
        .clearEffects()
        .walkTo([0, 58])
        .getTranscript()
    );

    expect(normal).toEqual([]);
    expect(slow[0]).toContain('cross Mill Lane');
  });

  it('loses its details, and no crossing, when it is reached too soon for them', () => {
    const replay = new Replay(CORNER_ROUTE, { speechRate: 0.5 }).clearEffects();

    replay.standAt([0, 88], 12);

    expect(replay.getTranscript()).toMatchInlineSnapshot(`
      [
        "Ahead, cross Mill Lane. Once across, turn right to cross Alder Street. Once across, left.",
      ]
    `);
  });

  it('has a shorter cue at half the speech rate', () => {
    const replay = new Replay(CORNER_ROUTE, { speechRate: 0.5 });

    replay.walkTo([0, 100]).waitSeconds(10).walkTo([0, 116], [3, 116]);

    expect(replay.getTranscript().at(-1)).toBe('Corner, cross right.');
  });

  it('is described again when Quiet has interrupted its description', () => {
    const replay = new Replay(CORNER_ROUTE).walkTo([0, 70]).clearEffects();
    replay.isSpeechBusy = true;
    replay.sendInput({ type: 'quietStarted' });
    Object.assign(replay, { isSpeechBusy: false, isQuiet: true });

    replay.walkTo([0, 95]);

    expect(replay.getTranscript()).toEqual([
      expect.stringMatching(/cross Mill Lane.*cross Alder Street/),
    ]);
  });
});

it('says "island", not "far curb", between the stages of a crossing', () => {
  const stage = { type: 'crossing', lengthM: 14, stageCount: 2 } as const;
  const route = createRoute([
    {
      bearingDeg: 0,
      lengthM: 76,
      features: [{ ...stage, atM: 60, stageNumber: 1 }],
    },
    {
      landmark: 'island',
      bearingDeg: 90,
      lengthM: 100,
      features: [{ ...stage, atM: 3, stageNumber: 2 }],
    },
  ]);

  const replay = new Replay(route)
    .clearEffects()
    .walkTo([0, 60])
    .waitSeconds(10)
    .walkTo([0, 76], [20, 76]);

  expect(replay.getTranscript()).toMatchInlineSnapshot(`
    [
      "In 35 meters, cross Mill Lane: audible signal, stage 1 of 2.",
      "From the island, turn right to cross Mill Lane: audible signal.",
      "Mill Lane crossing ahead. From the island, cross right.",
      "On the island, cross right.",
    ]
  `);
});

it('cues a change to the other side of the street like a turn', () => {
  const route = createRoute([
    { name: 'Mill Lane', bearingDeg: 0, lengthM: 60 },
    {
      name: 'Mill Lane',
      maneuver: 'straight',
      crossingSide: 'left',
      landmark: 'crossing',
      bearingDeg: 270,
      lengthM: 80,
      features: [{ type: 'crossing', atM: 1 }],
    },
  ]);

  const replay = new Replay(route).clearEffects().walkTo([0, 60]);

  expect(replay.getTranscript()).toMatchInlineSnapshot(`
    [
      "In 35 meters, turn left to cross Mill Lane: audible signal. On the other side, resume your direction.",
      "Left in 10 meters: Mill Lane crossing.",
      "At the crossing, turn left.",
    ]
  `);
});

it.each([
  [{ isMajorRoad: true }, 'Road crossing ahead.'],
  [{ crossedWayType: 'tram' }, 'Tram crossing ahead.'],
  [
    { crossedWayType: 'service_road', nearCurb: { height: 'flush' } },
    'Driveway crossing ahead.',
  ],
  [{ crossedWayType: 'service_road' }, 'Ahead, cross a driveway.'],
  [{}, 'Ahead, cross the road: unmarked.'],
] as const)(
  'ends the warnings of an unnamed crossing with %j in "%s"',
  (fields, expected) => {
    const route = createStraightRoute([
      {
        type: 'crossing',
        atM: 80,
        streetNames: [],
        control: 'unmarked',
        isMajorRoad: false,
        ...fields,
      },
    ]);

    const replay = new Replay(route).walkTo([0, 80]);

    expect(replay.getTranscript().at(-1)).toBe(expected);
  }
);

it.each(['normal', 'brief'] as const)(
  'warns again of a side street that the first instruction described from 50 m, at %s verbosity',
  verbosity => {
    const route = createStraightRoute([
      { type: 'crossing', atM: 50, isMajorRoad: false },
    ]);
    const replay = new Replay(route, { verbosity }).clearEffects();

    replay.walkTo([0, 50]);

    expect(replay.getTranscript()).toEqual(['Mill Lane crossing ahead.']);
  }
);

it.each([
  ['marked', 'at a junction with traffic lights'],
  ['unmarked', 'unmarked, at a junction with traffic lights'],
] as const)(
  'describes a crossing with control "%s" at a signal junction as "%s"',
  (control, expected) => {
    const route = createStraightRoute([
      { type: 'crossing', atM: 40, control, isAtSignalJunction: true },
    ]);

    expect(new Replay(route).getTranscript().join(' ')).toContain(
      `cross Mill Lane: ${expected}.`
    );
  }
);

it('describes a turn and its crossing as one, and a section that starts between them on the far side', () => {
  const route = createRoute([
    { bearingDeg: 0, lengthM: 60 },
    {
      bearingDeg: 90,
      lengthM: 100,
      features: [
        { type: 'shared_path', atM: 0, lengthM: 80 },
        { type: 'crossing', atM: 2 },
      ],
    },
  ]);

  const replay = new Replay(route).clearEffects().walkTo([0, 60], [30, 60]);

  expect(replay.getTimeline()).toMatchInlineSnapshot(`
    [
      "20 s: In 35 meters, turn right to cross Mill Lane: audible signal.",
      "45 s: Right in 10 meters: Mill Lane crossing.",
      "53 s: At the corner, cross right.",
      "74 s: Path shared with bikes.",
    ]
  `);
});

it('announces a section between two crossings after their description', () => {
  const route = createStraightRoute([
    { type: 'crossing', atM: 100 },
    { type: 'shared_path', atM: 110, lengthM: 8 },
    { type: 'crossing', atM: 118, streetNames: ['Quay Road'] },
  ]);

  const replay = new Replay(route).walkTo([0, 80]);

  expect(replay.getTranscript().at(-1)).toBe('Path shared with bikes ahead.');
});

it('warns of a crossing although inaccurate fixes have not confirmed the one before it', () => {
  const route = createStraightRoute([
    { type: 'crossing', atM: 150, lengthM: 4 },
    { type: 'crossing', atM: 180, streetNames: ['Quay Road'] },
  ]);
  const replay = new Replay(route);
  replay.accuracyM = 25;

  replay.walkTo([0, 165]);

  expect(replay.getTranscript().join(' ')).toContain('cross Quay Road');
});

it('describes a side street earlier when the fixes are inaccurate', () => {
  const route = createStraightRoute([
    { type: 'crossing', atM: 150, isMajorRoad: false },
  ]);
  const replay = new Replay(route).clearEffects();
  replay.accuracyM = 20;

  replay.walkTo([0, 110]);

  expect(replay.getTranscript().join(' ')).toContain('cross Mill Lane');
});

describe('a hazard at the start', () => {
  it('precedes the side of the street, although the first fix is past it', () => {
    const route = createStraightRoute([
      { type: 'crossing', atM: 1, lengthM: 6 },
    ]);

    const replay = new Replay(route, { position: [0, 10] });

    expect(replay.getTranscript().join(' ')).toMatch(
      /cross Mill Lane.*The road should be/
    );
  });

  it('precedes "after the stairs"', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 3, features: [{ type: 'stairs', atM: 0 }] },
      { bearingDeg: 90, lengthM: 100, landmark: 'stairs_end' },
    ]);

    const replay = new Replay(route, { position: [0, 2] }).walkTo(
      [0, 3],
      [5, 3]
    );

    expect(replay.getTranscript().join(' ')).toMatch(
      /stairs: going down.*After the stairs/
    );
  });
});
