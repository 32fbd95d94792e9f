import type { CrossingFeature } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { Replay } from './Replay';
import { createRoute, STRAIGHT_ROUTE } from './routeFixtures';

describe('arrival', () => {
  it('does not follow an 11 s jump to the destination', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 250]);

    replay.standAt([0, 300], 11).standAt([0, 250], 10);

    expect(replay.getEffects('reportArrival')).toEqual([]);
  });

  it('follows a stop within 8 m of the destination', () => {
    expect(
      new Replay(STRAIGHT_ROUTE).walkTo([0, 293]).waitSeconds(8).state.status
    ).toBe('arrived');
  });

  it('is worded as an estimate after a stop within the GPS error of the destination', () => {
    const replay = new Replay(STRAIGHT_ROUTE)
      .walkTo([10, 30], [10, 280])
      .clearEffects();

    expect(replay.waitSeconds(30).getTranscript()).toEqual([
      'You are near Riverside Chemist. GPS is not exact here, so it may be a little farther on. It should be on your right.',
    ]);
  });

  it('does not follow a wait at the last crossing', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 72, features: [{ type: 'crossing', atM: 60 }] },
    ]);

    expect(new Replay(route).walkTo([6, 60]).waitSeconds(90).state.status).toBe(
      'guiding'
    );
  });

  it('follows a stop 20 m short on the last leg, although every fix was on the route', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 280]);

    expect(replay.waitSeconds(30).state.status).toBe('arrived');
  });

  it('does not follow a stop 20 m short when a turn remains', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 290 },
      { bearingDeg: 90, lengthM: 10 },
    ]);

    const replay = new Replay(route).walkTo([0, 280]);

    expect(replay.waitSeconds(300).state.status).toBe('guiding');
  });

  it('does not follow a 20 s stop 30 m short', () => {
    const replay = new Replay(STRAIGHT_ROUTE, { position: [12, 0] });

    expect(replay.walkTo([12, 270]).waitSeconds(20).state.status).toBe(
      'guiding'
    );
  });

  it('does not take a pace of 0.4 m/s for a stop', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 270]);

    for (let northM = 270; northM < 295; northM += 0.4) {
      replay.nowMs += 1000;
      replay.position = [0, northM];
      const fix = replay.createFix({ speedMps: 0.4 });
      replay.sendInput({ type: 'fixReceived', fix });
    }

    expect(replay.state.status).toBe('guiding');
  });

  it('does not follow a wait at the start of a 24 m route', () => {
    const replay = new Replay(createRoute([{ bearingDeg: 0, lengthM: 24 }]));

    expect(replay.waitSeconds(60).state.status).toBe('guiding');
  });

  it('does not follow a wait between the last turn and its crossing', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 200 },
      {
        bearingDeg: 90,
        lengthM: 24,
        features: [{ type: 'crossing', atM: 4, control: 'marked' }],
      },
    ]);

    const replay = new Replay(route).walkTo([0, 200], [3, 200]);

    expect(replay.waitSeconds(60).state.status).toBe('guiding');
  });

  it('does not follow a jump away from the route just before its end', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 291]);

    expect(replay.standAt([40, 291], 12).state.status).toBe('rerouting');
  });

  it('names each road that may still be ahead', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 224,
        features: [
          { type: 'crossing', atM: 200, control: 'marked' },
          {
            type: 'crossing',
            atM: 214,
            control: 'marked',
            streetNames: ['Quay Road'],
          },
        ],
      },
    ]);
    const replay = new Replay(route, { position: [8, 0] }).walkTo([8, 200]);

    expect(replay.waitSeconds(40).getTranscript().pop()).toContain(
      'If you have not fully crossed Mill Lane and Quay Road yet'
    );
  });

  it('warns of stairs that may still be ahead', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 207, features: [{ type: 'stairs', atM: 200 }] },
    ]);
    const replay = new Replay(route).walkTo([0, 200]).clearEffects();

    expect(replay.waitSeconds(10).getTranscript()).toEqual([
      'You are near Riverside Chemist. If you have not taken the stairs yet, they are still ahead. Otherwise, the entrance is on your right, about 6 meters away.',
    ]);
  });

  it('describes no door at a transit stop', () => {
    const replay = new Replay(STRAIGHT_ROUTE, { isFinalLeg: false })
      .walkTo([0, 290])
      .clearEffects();

    expect(replay.walkTo([0, 300]).getTranscript()).toEqual([
      'You have arrived at Riverside Chemist.',
    ]);
  });
});

describe('arrival without fixes', () => {
  function waitWithoutFixes(replay: Replay, durationSec: number): Replay {
    replay.accuracyM = null;
    replay.waitSeconds(durationSec);
    replay.accuracyM = 5;
    return replay;
  }

  it('follows a loss of GPS 6 m from the destination', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 294]);

    expect(waitWithoutFixes(replay, 15).state.status).toBe('arrived');
  });

  it('does not follow from dead reckoning before GPS counts as lost', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 290]);

    expect(waitWithoutFixes(replay, 14).state.status).toBe('guiding');
  });

  it('is worded as an estimate when GPS is lost while walking 14 m from the destination', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 286]).clearEffects();

    expect(waitWithoutFixes(replay, 15).getTranscript()).toEqual([
      'You are near Riverside Chemist. GPS signal is lost, so it may be a little ahead of you or behind you. It should be on your right.',
    ]);
  });

  it('does not follow a loss of GPS 30 m from the destination', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 270]);

    expect(waitWithoutFixes(replay, 60).state.status).toBe('guiding');
  });

  it('does not follow a loss of GPS when a turn remains', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 290 },
      { bearingDeg: 90, lengthM: 10 },
    ]);
    const replay = new Replay(route).walkTo([0, 286]);

    expect(waitWithoutFixes(replay, 60).state.status).toBe('guiding');
  });

  it('does not follow a loss of GPS at a curb 6 m from the destination', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 206,
        features: [{ type: 'crossing', atM: 200, lengthM: 6 }],
      },
    ]);
    const replay = new Replay(route).walkTo([0, 200]);

    expect(waitWithoutFixes(replay, 60).state.status).toBe('guiding');
  });

  it('follows the first fix after a gap when dead reckoning explains it', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 286]);

    waitWithoutFixes(replay, 13).standAt([0, 300], 1);

    expect(replay.state.status).toBe('arrived');
  });

  it('does not follow the first fix after a gap that began at a near curb', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 220,
        features: [{ type: 'crossing', atM: 200 }],
      },
    ]);
    const replay = new Replay(route).walkTo([0, 200]);

    waitWithoutFixes(replay, 14).standAt([0, 220], 2);

    expect(replay.state.status).toBe('guiding');
  });

  it('does not follow a loss of GPS 4 m past an elevator', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 220,
        features: [{ type: 'elevator', atM: 200 }],
      },
    ]);
    const replay = new Replay(route).walkTo([0, 204]);

    expect(waitWithoutFixes(replay, 60).state.status).toBe('guiding');
  });

  it('does not follow the first fix after a gap when it implies twice the walking speed', () => {
    const replay = new Replay(STRAIGHT_ROUTE).walkTo([0, 240]);

    waitWithoutFixes(replay, 30).standAt([0, 302], 1);

    expect(replay.state.status).toBe('guiding');
  });
});

describe('arrival at the far curb of a 12 m crossing', () => {
  /** Returns a walk that is at the near curb, with a GPS error of `errorEastM` across the route. */
  function walkToCurb(
    crossing: Partial<CrossingFeature>,
    errorEastM: number
  ): Replay {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 212,
        features: [{ ...crossing, type: 'crossing', atM: 200, lengthM: 12 }],
      },
    ]);
    return new Replay(route, { position: [errorEastM, 0] })
      .walkTo([errorEastM, 200])
      .clearEffects();
  }

  it('is not announced in the road', () => {
    expect(walkToCurb({}, 0).walkTo([0, 211]).getTranscript()).toEqual([]);
  });

  it('is not announced in the road at 0.4 m/s', () => {
    const replay = walkToCurb({}, 0);

    for (let northM = 200; northM < 211.5; northM += 0.4) {
      replay.standAt([0, northM], 1);
    }

    expect(replay.getTranscript()).toEqual([]);
  });

  it('is announced without a warning once precise fixes stop at the far curb', () => {
    const replay = walkToCurb({}, 0).walkTo([0, 212]).waitSeconds(20);

    expect(replay.getTranscript()).toEqual([
      'You have arrived at Riverside Chemist. The entrance is on your right, about 6 meters away.',
    ]);
  });

  it('is announced to a walker who continues past the far curb', () => {
    expect(walkToCurb({}, 0).walkTo([0, 216]).state.status).toBe('arrived');
  });

  it('warns of the crossing when its near curb is within the GPS error', () => {
    const replay = walkToCurb({}, 7).walkTo([7, 209]).waitSeconds(20);

    expect(replay.getTranscript()).toEqual([
      'You are near Riverside Chemist. If you have not fully crossed Mill Lane yet, a crossing is still ahead. Otherwise, the entrance is on your right, about 6 meters away.',
    ]);
  });

  it('calls an unnamed railway "the tracks" in the warning', () => {
    const replay = walkToCurb({ crossedWayType: 'rail', streetNames: [] }, 7);

    replay.walkTo([7, 209]).waitSeconds(20);

    expect(replay.getTranscript()[0]).toContain(
      'If you have not fully crossed the tracks yet'
    );
  });

  it('does not follow a 5-minute wait at the near curb after 200 m of precise fixes', () => {
    const replay = walkToCurb({ control: 'unmarked' }, 0);

    expect(replay.waitSeconds(300).state.status).toBe('guiding');
  });

  it.each([
    { control: 'unmarked', durationSec: 20, expectedStatus: 'guiding' },
    { control: 'unmarked', durationSec: 35, expectedStatus: 'arrived' },
    { control: 'signal', durationSec: 140, expectedStatus: 'guiding' },
    { control: 'signal', durationSec: 160, expectedStatus: 'arrived' },
  ] as const)(
    'is $expectedStatus after $durationSec s of imprecise fixes at the near curb, when the control is $control',
    ({ control, durationSec, expectedStatus }) => {
      const replay = walkToCurb({ control }, 7).waitSeconds(durationSec);

      expect(replay.state.status).toBe(expectedStatus);
    }
  );

  it('does not follow a 90 s wait at a signal when the fixes are 4 m past its curb', () => {
    const replay = walkToCurb({ control: 'signal' }, 7).walkTo([7, 204]);

    expect(replay.waitSeconds(90).state.status).toBe('guiding');
  });
});
