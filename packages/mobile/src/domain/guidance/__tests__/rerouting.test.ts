import { describe, expect, it } from 'vitest';
import { canReportOtherSide } from '../streetSide';
import { getWalkTotals } from '../upcoming';
import { leaveRoute, Replay } from './Replay';
import {
  createRoute,
  getCoordinates,
  ONE_TURN_ROUTE,
  STRAIGHT_ROUTE,
  type Position,
} from './routeFixtures';

function createRouteFrom(start: Position) {
  return createRoute(
    [{ name: 'Alder Street', bearingDeg: 0, lengthM: 200, roadSide: 'left' }],
    start
  );
}

function listRequestedSides(replay: Replay) {
  return replay
    .getEffects('requestReroute')
    .map(
      ({ originSide }) => originSide && Math.round(originSide.bearingToRoadDeg)
    );
}

describe('the off-route rule', () => {
  it.each([
    { eastM: 24, durationSec: 60, expectedCount: 0 },
    { eastM: 26, durationSec: 10, expectedCount: 0 },
    { eastM: 26, durationSec: 11, expectedCount: 1 },
  ])(
    'requests $expectedCount re-routes after $durationSec fixes at $eastM m',
    ({ eastM, durationSec, expectedCount }) => {
      const replay = leaveRoute().standAt([eastM, 50], durationSec);

      expect(replay.getEffects('requestReroute')).toHaveLength(expectedCount);
    }
  );

  it.each([
    [5, 'Off route. Re-routing.'],
    [20, 'Maybe off route. Re-routing.'],
  ])('at 28 m with accuracyM %i is worded "%s"', (accuracyM, expected) => {
    const replay = leaveRoute();
    replay.accuracyM = accuracyM;

    expect(replay.standAt([28, 50], 11).getTranscript()).toEqual([expected]);
  });

  it('restarts the 10 s after a fix within 25 m', () => {
    const replay = leaveRoute([24, 50])
      .standAt([26, 50], 8)
      .standAt([24, 50], 1)
      .standAt([26, 50], 8);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });

  it('requests at most one re-route every 15 s', () => {
    const replay = leaveRoute()
      .standAt([40, 50], 11)
      .answerReroute('offline')
      .waitSeconds(20);

    const [first, second] = replay.getEffects('requestReroute');
    expect(second.requestedAtMs - first.requestedAtMs).toBe(15_000);
  });

  it('does not apply to the distance between a new route and its origin', () => {
    const replay = leaveRoute([-40, 50]).answerReroute(
      createRouteFrom([-80, 50])
    );

    replay.clearEffects().waitSeconds(60);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });
});

describe('a re-route response', () => {
  it('orients the walker on the new route', () => {
    const replay = leaveRoute([40, 50])
      .clearEffects()
      .answerReroute(createRouteFrom([40, 50]));

    expect(replay.getTranscript()[0]).toMatch(
      /^New route\. Head north along Alder Street\./
    );
  });

  it('adds the distance on the previous route to the totals', () => {
    const replay = leaveRoute([40, 50])
      .answerReroute(createRouteFrom([40, 50]))
      .walkTo([40, 250]);

    expect(getWalkTotals(replay.state).walkedDistanceM).toBeCloseTo(250, -1);
  });

  it('is discarded after a return to the route', () => {
    const replay = leaveRoute([40, 50], [0, 50]).answerReroute(
      createRouteFrom([40, 50])
    );

    expect(replay.state.route).toBe(STRAIGHT_ROUTE);
  });

  it('is discarded after a pause', () => {
    const replay = leaveRoute([40, 50])
      .sendInput({ type: 'paused' })
      .sendInput({ type: 'resumed' });

    expect(replay.answerReroute(createRouteFrom([40, 50])).state.route).toBe(
      STRAIGHT_ROUTE
    );
  });

  it('ends the walk when the router finds the walker at the destination', () => {
    const replay = leaveRoute([40, 50]).answerReroute('already_at_destination');

    expect(replay.state.status).toBe('arrived');
  });
});

describe('without a connection', () => {
  it('leads back along the walked track, and names the road on it', () => {
    const replay = leaveRoute([40, 50], [40, 90]).clearEffects();

    replay.answerReroute('offline').walkTo([40, 50], [0, 50]);

    expect(replay.getTranscript()).toMatchInlineSnapshot(`
      [
        "No connection, keep following last route. Go back the way you came: about 30 meters, to the south.",
        "You may have to cross Alder Street again.",
        "Go back the way you came: about 10 meters, to the south. You may have to cross Alder Street again.",
        "Go back the way you came: about 35 meters, to the west. You may have to cross Alder Street again.",
        "Go back the way you came: about 15 meters, to the west. You may have to cross Alder Street again.",
        "Back on route. Head north along Alder Street. In 250 meters, arrive at Riverside Chemist.",
        "The road should be on your right.",
      ]
    `);
  });

  it('gives no direction when the track was not observed', () => {
    const replay = leaveRoute().standAt([40, 50], 11).clearEffects();

    replay.answerReroute('offline');

    expect(replay.getTranscript()).toMatchInlineSnapshot(`
      [
        "No connection, keep following last route. The route is about 40 meters away, near Alder Street.",
        "I don’t know a way there, and roads may lie between.",
      ]
    `);
  });

  it('announces a crossing of the route conditionally, once the fixes are within 25 m again', () => {
    const route = createRoute([
      {
        bearingDeg: 0,
        lengthM: 300,
        features: [{ type: 'crossing', atM: 95 }],
      },
    ]);
    const replay = new Replay(route)
      .walkTo([0, 50], [40, 50])
      .answerReroute('offline');

    replay.walkTo([20, 50], [20, 63]);

    expect(replay.getTranscript()).toContainEqual(
      expect.stringMatching(/^If you are on the route: .*cross Mill Lane/)
    );
  });

  it('does not announce a failed retry', () => {
    const replay = leaveRoute([40, 50])
      .answerReroute('offline')
      .waitSeconds(15);

    expect(
      replay.clearEffects().answerReroute('offline').getTranscript()
    ).toEqual([]);
  });
});

it('re-routes, and gives no direction, from a start that is beside neither the route nor its connector', () => {
  const replay = new Replay(STRAIGHT_ROUTE, { position: [20, 0] }).waitSeconds(
    11
  );

  expect(replay.getTranscript().join(' ')).toMatch(
    /^The route is about 20 meters away, near Alder Street\..*Re-routing\.$/
  );
});

it('gives no direction to a route whose distance the accuracy of the fix explains', () => {
  const replay = leaveRoute();
  replay.accuracyM = 19;
  replay.standAt([-28, 50], 11).clearEffects();

  replay.answerReroute(createRouteFrom([0, 50]));

  expect(replay.getTranscript()[0]).toMatch(/^New route\. Head north/);
});

it('does not restate the way to the start to a walker who stands still', () => {
  const route = { ...STRAIGHT_ROUTE, origin: getCoordinates([-17, 0]) };
  const replay = new Replay(route, { position: [-17, 0] }).clearEffects();

  replay.moveTo([-20, 3], 120);

  expect(replay.getTranscript()).toEqual([]);
});

it('warns of a crossing before the fixes have reached the route', () => {
  const route = createRoute([
    { bearingDeg: 0, lengthM: 200, features: [{ type: 'crossing', atM: 15 }] },
  ]);

  const replay = new Replay(route, { position: [20, 0] }).walkTo([12, 5]);

  expect(replay.getTranscript().join(' ')).toMatch(
    /If you are on the route: .*cross Mill Lane/
  );
});

describe('the side of the street', () => {
  it('is sent when the walker has continued along the same street', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 140]);

    expect(listRequestedSides(replay)).toEqual([90]);
  });

  it('is not sent when the track has crossed the street', () => {
    expect(listRequestedSides(leaveRoute([40, 50]))).toEqual([null]);
  });

  it('is questioned, with no direction to walk, when the walker continues on the opposite sidewalk', () => {
    expect(leaveRoute([20, 50], [20, 120]).getTranscript())
      .toMatchInlineSnapshot(`
        [
          "You may have left the route.",
          "If so, finish any crossing, then go back about 15 meters, maybe across Alder Street.",
          "Alder Street should be on your right. If it is on your left, choose “I’m on the other side”.",
        ]
      `);
  });

  it('is not sent after a walk on the opposite sidewalk', () => {
    const replay = leaveRoute([20, 50], [20, 100], [22, 120], [27, 170]);

    expect(listRequestedSides(replay)).toEqual([null]);
  });

  it('can be corrected far from the start', () => {
    expect(canReportOtherSide(leaveRoute([0, 200]).state)).toBe(true);
  });

  it('is not reversed on a path', () => {
    const replay = new Replay(
      createRoute([{ bearingDeg: 0, lengthM: 100 }])
    ).clearEffects();

    replay.sendInput({ type: 'otherSideReported' });

    expect(replay.getTranscript()).toEqual([
      'The route does not assume a side of the street here.',
    ]);
  });
});

describe('"I’m on the other side", with sidewalks 22 m apart,', () => {
  const ROUTE_BACK_ACROSS = createRoute(
    [
      {
        name: 'Alder Street',
        nameRelation: 'across',
        bearingDeg: 270,
        lengthM: 22,
        features: [
          {
            type: 'crossing',
            atM: 2,
            lengthM: 18,
            streetNames: ['Alder Street'],
          },
        ],
      },
      {
        name: 'Alder Street',
        landmark: 'far_curb',
        bearingDeg: 0,
        lengthM: 300,
      },
    ],
    [22, 0]
  );

  function reportOtherSide(): Replay {
    return new Replay(STRAIGHT_ROUTE)
      .sendInput({ type: 'otherSideReported' })
      .clearEffects();
  }

  it('gives the first instruction from the reported side, although the fixes are on the far side of its crossing', () => {
    const replay = reportOtherSide()
      .answerReroute(ROUTE_BACK_ACROSS)
      .waitSeconds(60);

    expect(replay.getTranscript()).toMatchInlineSnapshot(`
      [
        "New route. Head west to cross Alder Street. Near here, cross Alder Street: audible signal.",
        "Once across, turn right onto Alder Street.",
      ]
    `);
  });

  it.each([ROUTE_BACK_ACROSS, 'offline'])(
    'is reverted by a second report (response %#)',
    response => {
      const replay = reportOtherSide().answerReroute(response);

      replay.sendInput({ type: 'otherSideReported' });

      expect(listRequestedSides(replay)).toEqual([90]);
    }
  );
});
