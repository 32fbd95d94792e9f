import { describe, expect, it } from 'vitest';
import { Replay } from './Replay';
import { createRoute, ONE_TURN_ROUTE } from './routeFixtures';

/** The first road spans 100 m to 114 m, and the second begins at 142 m. */
const TWO_CROSSING_ROUTE = createRoute([
  {
    name: 'Alder Street',
    bearingDeg: 0,
    lengthM: 250,
    features: [
      { type: 'crossing', atM: 100, lengthM: 14 },
      { type: 'crossing', atM: 142, streetNames: ['Quay Road'] },
    ],
  },
]);

describe('a crossing', () => {
  it('has no speech between its curbs', () => {
    const replay = new Replay(TWO_CROSSING_ROUTE)
      .walkTo([0, 95])
      .clearEffects();

    expect(replay.walkTo([0, 112]).getTranscript()).toEqual([]);
  });

  it('is announced when the first fix is just past it', () => {
    const route = createRoute([
      {
        name: 'Alder Street',
        bearingDeg: 0,
        lengthM: 200,
        features: [{ type: 'crossing', atM: 5 }],
      },
    ]);

    expect(new Replay(route, { position: [0, 18] }).getTranscript()).toEqual([
      'Head north along Alder Street. Crossing in 5 meters: Mill Lane, audible signal.',
    ]);
  });

  it('is not named again by an arrival at its far curb', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 70, features: [{ type: 'crossing', atM: 60 }] },
    ]);
    const arrivalStep = route.steps[1];
    arrivalStep.name = 'Mill Lane';
    arrivalStep.nameRelation = 'across';

    expect(new Replay(route).walkTo([0, 40]).getTranscript().pop()).toBe(
      'Crossing in 30 meters: Mill Lane, audible signal. Then, once across, arrive at Riverside Chemist.'
    );
  });

  it('has no cue for its far curb when imprecise fixes drift 10 m during a wait at its near curb', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 212,
        features: [{ type: 'crossing', atM: 200, lengthM: 12 }],
      },
      { bearingDeg: 90, lengthM: 100, landmark: 'far_curb' },
    ]);
    const replay = new Replay(route, { position: [10, 0] })
      .walkTo([10, 200])
      .clearEffects();

    for (let northM = 200; northM <= 210; northM += 0.25) {
      replay.standAt([10, northM], 1);
    }

    expect(replay.getTranscript()).toEqual([]);
  });

  it('is not passed by dead reckoning', () => {
    const replay = new Replay(TWO_CROSSING_ROUTE).walkTo([0, 98]);

    replay.accuracyM = null;

    expect(replay.waitSeconds(14).state.progressM).toBe(100);
  });

  it('has a reminder without a distance when the GPS error is large', () => {
    const replay = new Replay(TWO_CROSSING_ROUTE)
      .walkTo([9, 20], [9, 80])
      .clearEffects();

    expect(replay.walkTo([9, 87]).getTranscript()).toEqual(['Crossing ahead.']);
  });

  it('has a reminder without a distance during other speech', () => {
    const replay = new Replay(TWO_CROSSING_ROUTE)
      .walkTo([0, 80])
      .clearEffects();

    replay.isSpeechBusy = true;

    expect(replay.walkTo([0, 95]).getTranscript()).toEqual(['Crossing ahead.']);
  });

  it('is excluded from the distance to the turn after it', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 130,
        features: [{ type: 'crossing', atM: 100 }],
      },
      { bearingDeg: 90, lengthM: 60 },
    ]);
    const replay = new Replay(route).walkTo([0, 80]).clearEffects();

    expect(replay.walkTo([0, 95]).getTranscript()).toEqual([
      'Crossing in 10 meters. Then, 20 meters past the far curb, turn right.',
    ]);
  });

  it('has both of two close turns at its far curb described at its near curb', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 126,
        features: [{ type: 'crossing', atM: 100, lengthM: 26 }],
      },
      { bearingDeg: 90, lengthM: 6 },
      { bearingDeg: 0, lengthM: 60 },
    ]);
    const replay = new Replay(route).walkTo([0, 80]).clearEffects();

    expect(replay.walkTo([0, 100]).getTranscript()).toEqual([
      'Crossing in 10 meters. Then, once across, turn right. Then turn left.',
    ]);
  });

  it('in two stages has both of two close turns described at its island', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 126,
        features: [
          { type: 'crossing', atM: 100, stageNumber: 1, stageCount: 2 },
          { type: 'crossing', atM: 116, stageNumber: 2, stageCount: 2 },
        ],
      },
      { bearingDeg: 90, lengthM: 6 },
      { bearingDeg: 0, lengthM: 60 },
    ]);
    const replay = new Replay(route).walkTo([0, 110]).clearEffects();

    expect(replay.walkTo([0, 116]).waitSeconds(20).getTranscript()).toEqual([
      'Once across, turn right. Then turn left.',
    ]);
  });

  it('has its second stage described in full when the control differs', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 200,
        features: [
          { type: 'crossing', atM: 100, stageNumber: 1, stageCount: 2 },
          {
            type: 'crossing',
            atM: 114,
            stageNumber: 2,
            stageCount: 2,
            control: 'unmarked',
          },
        ],
      },
    ]);
    const replay = new Replay(route).clearEffects();

    expect(replay.walkTo([0, 80]).getTranscript()).toEqual([
      'Crossing in 30 meters: Mill Lane, audible signal, stage 1 of 2. Then a crossing: Mill Lane, unmarked, stage 2 of 2.',
    ]);
  });

  it('of 32 m has the turn after it previewed only once at its curb', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 100 },
      {
        bearingDeg: 90,
        lengthM: 55,
        features: [{ type: 'crossing', atM: 10, lengthM: 32 }],
      },
      { bearingDeg: 0, lengthM: 60 },
    ]);
    const replay = new Replay(route).walkTo([0, 100], [3, 100]).clearEffects();

    expect(replay.walkTo([10, 100]).waitSeconds(30).getTranscript()).toEqual([
      '15 meters past the far curb, turn left.',
    ]);
  });

  it('is part of a turn 9 m before it that names it', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 100 },
      {
        name: 'Mill Lane',
        nameRelation: 'across',
        bearingDeg: 90,
        lengthM: 80,
        features: [{ type: 'crossing', atM: 9 }],
      },
    ]);
    const replay = new Replay(route).clearEffects();

    expect(replay.walkTo([0, 80]).getTranscript()).toEqual([
      'In 30 meters, turn right to cross Mill Lane. Crossing: audible signal.',
    ]);
  });

  it('prevents arrival during a wait at its curb, 7 m from the destination', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 67,
        features: [{ type: 'crossing', atM: 60, lengthM: 6 }],
      },
    ]);

    const replay = new Replay(route).walkTo([0, 60]).waitSeconds(60);

    expect(replay.state.status).toBe('guiding');
  });
});

describe('a turn that was made', () => {
  it('is not cued again when the position jumps back to it', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 100], [-45, 100]);

    replay.standAt([0, 98], 10);

    expect(
      replay.getEffects('speak').filter(({ stage }) => stage === 'cue')
    ).toHaveLength(1);
  });
});
