import { describe, expect, it } from 'vitest';
import { hasArrived } from '../arrival';
import { createExactEstimate } from '../position/estimate';
import { Replay } from './Replay';
import { createRoute, ONE_TURN_ROUTE } from './routeFixtures';

const PLAIN_ROUTE = createRoute([
  { name: 'Alder Street', bearingDeg: 0, lengthM: 100 },
]);
/** It ends at the far curb of a crossing from 88 m. */
const FAR_CURB_ROUTE = createRoute([
  {
    name: 'Alder Street',
    bearingDeg: 0,
    lengthM: 100,
    features: [{ type: 'crossing', atM: 88, lengthM: 12 }],
  },
]);
const OFFER = 'If you are at Riverside Chemist, choose “I’m here”.';
const CROSSING_WARNING =
  'If you have not fully crossed Mill Lane yet, a crossing is still ahead.';

describe('arrival', () => {
  it('is reported once to a walker who continues past the end', () => {
    const replay = new Replay(PLAIN_ROUTE).walkTo([0, 130]);

    expect(replay.getEffects('reportArrival')).toHaveLength(1);
  });

  it('is worded as an estimate after a stop 13 m before the end', () => {
    const replay = new Replay(PLAIN_ROUTE).walkTo([0, 87]).clearEffects();

    replay.waitSeconds(10);

    expect(replay.getTranscript().join(' ')).toContain(
      'You are near Riverside Chemist. GPS is not exact here'
    );
  });

  it('is offered once, and not decided, during a stop 20 m before the end', () => {
    const replay = new Replay(PLAIN_ROUTE).walkTo([0, 80]).waitSeconds(120);

    expect(replay.getTranscript().filter(text => text === OFFER)).toHaveLength(
      1
    );
    expect(replay.state.status).toBe('guiding');
  });

  it('is offered when GPS is lost near the end', () => {
    const replay = new Replay(PLAIN_ROUTE).walkTo([0, 88]);
    replay.accuracyM = null;

    replay.waitSeconds(60);

    expect(replay.getTranscript().at(-1)).toContain(OFFER);
  });

  it('is not decided by an 8 s jump to the end', () => {
    const replay = new Replay(PLAIN_ROUTE).walkTo([0, 50]).standAt([0, 100], 8);

    expect(replay.state.status).toBe('guiding');
  });

  it('has a countdown that waits for an answer to end', () => {
    const replay = new Replay(PLAIN_ROUTE).walkTo([0, 60]).clearEffects();
    replay.isAnswering = true;
    replay.walkTo([0, 82]);
    replay.isAnswering = false;

    expect(replay.walkTo([0, 83]).getTranscript()).toEqual([
      'Entrance: about 15 meters, to the north.',
    ]);
  });

  it('describes no door at a transit stop', () => {
    const replay = new Replay(PLAIN_ROUTE, { isFinalLeg: false }).walkTo([
      0, 100,
    ]);

    expect(replay.getTranscript().at(-1)).toBe(
      'You have arrived at Riverside Chemist.'
    );
  });
});

describe('arrival at a site', () => {
  const createReplay = (type: 'water' | 'approximate_address') =>
    new Replay({
      ...PLAIN_ROUTE,
      arrival: { ...PLAIN_ROUTE.arrival, side: null, site: { type } },
    });

  it('does not suggest walking on toward water', () => {
    const replay = createReplay('water').walkTo([0, 87]).waitSeconds(10);

    expect(replay.getTranscript().join(' ')).toContain(
      'GPS is not exact here. The route ends beside the water'
    );
  });

  it('calls an estimated address approximate after "I’m here"', () => {
    const replay = createReplay('approximate_address')
      .walkTo([0, 85])
      .clearEffects();

    replay.sendInput({ type: 'arrivalReported' });

    expect(replay.getTranscript().join(' ')).toMatch(
      /^You are near Riverside Chemist\. This address is approximate/
    );
  });
});

describe('a route that ends at a far curb', () => {
  it('ends after a wait, the crossing and a stop', () => {
    const replay = new Replay(FAR_CURB_ROUTE).walkTo([0, 88]).waitSeconds(30);

    expect(replay.walkTo([0, 100]).state.status).toBe('guiding');
    expect(replay.waitSeconds(20).state.status).toBe('arrived');
  });

  it('names the crossing in an arrival that leaves it unconfirmed', () => {
    const replay = new Replay(FAR_CURB_ROUTE)
      .walkTo([0, 88])
      .waitSeconds(30)
      .clearEffects();

    replay.walkTo([0, 100]).waitSeconds(20);

    expect(replay.getTranscript()[0]).toBe(
      `You are near Riverside Chemist. ${CROSSING_WARNING}`
    );
  });

  it.each([
    [1, false],
    [5, true],
  ])(
    'after an apparent stop of %i s with up to 3 m of road left, hasArrived is %s',
    (standingSec, expected) => {
      const position = {
        ...createExactEstimate(100),
        route: FAR_CURB_ROUTE,
        orientedAtOffsetM: 0,
        certainProgressM: 97,
        standingSec,
      };

      expect(hasArrived(position)).toBe(expected);
    }
  );

  it.each([
    [5, 'arrived'],
    [20, 'offRoute'],
  ])(
    'after already_at_destination for a fix 28 m off the route with accuracyM %i, has status %s',
    (accuracyM, expected) => {
      const replay = new Replay(FAR_CURB_ROUTE).walkTo([0, 70]);
      replay.accuracyM = accuracyM;

      replay
        .walkTo([28, 80])
        .waitSeconds(12)
        .answerReroute('already_at_destination');

      expect(replay.state.status).toBe(expected);
    }
  );

  it.each([0, 6, 12])(
    'continues through a 10-minute wait at the near curb, with fixes that drift %i m past it',
    driftM => {
      const replay = new Replay(FAR_CURB_ROUTE).walkTo([0, 88]).waitSeconds(10);

      replay.moveTo([0, 88 + driftM], 60).waitSeconds(600);

      expect(replay.state.status).toBe('guiding');
    }
  );

  it('offers "I’m here" before the near curb', () => {
    const replay = new Replay(FAR_CURB_ROUTE).walkTo([0, 80]);

    expect(replay.getTranscript().join(' ')).toContain(
      'Once across, arrive at Riverside Chemist, and choose “I’m here”.'
    );
  });

  it('warns of the crossing after "I’m here" at the near curb', () => {
    const replay = new Replay(FAR_CURB_ROUTE).walkTo([0, 88]).clearEffects();

    replay.sendInput({ type: 'arrivalReported' });

    expect(replay.getTranscript()).toEqual([
      `You are near Riverside Chemist. ${CROSSING_WARNING}`,
    ]);
  });
});

describe('after an arrival', () => {
  const arrive = () => new Replay(PLAIN_ROUTE).walkTo([0, 100]).clearEffects();

  it('resumes guidance with a correction when the fixes jump back onto the route and stay there', () => {
    const replay = arrive().standAt([0, 50], 10);

    expect(replay.getTranscript().join(' ')).toMatch(
      /^Correction: you may not be at Riverside Chemist yet\. Head north/
    );
  });

  it('arrives again after a correction', () => {
    const replay = arrive().standAt([0, 50], 10).walkTo([0, 100]);

    expect(replay.getEffects('reportArrival')).toHaveLength(1);
  });

  it('resumes guidance after a short jump to before the last crossing', () => {
    const replay = new Replay(FAR_CURB_ROUTE)
      .walkTo([0, 110])
      .waitSeconds(20)
      .standAt([0, 86], 10);

    expect(replay.getEffects('revokeArrival')).toHaveLength(1);
  });

  it.each<[string, (replay: Replay) => Replay]>([
    ['a walk back along the route', replay => replay.walkTo([0, 20])],
    [
      'a jump of 5 s',
      replay => replay.standAt([0, 50], 5).standAt([0, 100], 10),
    ],
    ['a jump to a point off the route', replay => replay.standAt([30, 50], 30)],
    [
      'a jump after walking on',
      replay => replay.walkTo([40, 100]).standAt([0, 50], 30),
    ],
    [
      'a jump after 3 minutes',
      replay => replay.waitSeconds(180).standAt([0, 50], 30),
    ],
    [
      'a jump after an indoor fix',
      replay =>
        replay
          .sendInput({
            type: 'fixReceived',
            fix: replay.createFix({ accuracyM: 45 }),
          })
          .standAt([0, 50], 30),
    ],
  ])('keeps status arrived after %s', (_name, move) => {
    expect(move(arrive()).state.status).toBe('arrived');
  });

  it('does not revoke "I’m here"', () => {
    const replay = new Replay(PLAIN_ROUTE)
      .walkTo([0, 85])
      .sendInput({ type: 'arrivalReported' });

    expect(replay.standAt([0, 40], 30).state.status).toBe('arrived');
  });
});

it('declines "I’m here" far from the destination', () => {
  const replay = new Replay(ONE_TURN_ROUTE).clearEffects();

  replay.sendInput({ type: 'arrivalReported' });

  expect(replay.getTranscript()).toEqual([
    expect.stringContaining('seems to be 160 meters away'),
  ]);
});

it('keeps giving the position of the entrance after "Not there yet", until "I’m here"', () => {
  const replay = new Replay(PLAIN_ROUTE).walkTo([0, 100]).clearEffects();

  replay
    .sendInput({ type: 'arrivalRejected' })
    .waitSeconds(30)
    .walkTo([0, 115]);
  replay.sendInput({ type: 'arrivalReported' });

  expect(replay.getTranscript()).toMatchInlineSnapshot(`
    [
      "Guidance resumed.",
      "Entrance: about 5 meters, to the north.",
      "If you are at Riverside Chemist, choose “I’m here”.",
      "5 meters, to the south.",
      "10 meters, to the south.",
      "You have arrived at Riverside Chemist.",
    ]
  `);
});
