import { describe, expect, it } from 'vitest';
import type { RerouteFailure } from '../types';
import { Replay } from './Replay';
import {
  createRoute,
  getCoordinates,
  ONE_TURN_ROUTE,
  STRAIGHT_ROUTE,
} from './routeFixtures';

const NEW_ROUTE = createRoute(
  [{ name: 'Quay Road', bearingDeg: 0, lengthM: 80, roadSide: 'left' }],
  [40, 50]
);

/** Returns a walk that is 50 m along STRAIGHT_ROUTE. */
function startWalk(): Replay {
  return new Replay(STRAIGHT_ROUTE).walkTo([0, 50]).clearEffects();
}

function leaveRoute(): Replay {
  return startWalk().standAt([40, 50], 11);
}

function getLastRequestedAtMs(replay: Replay): number {
  return replay.state.lastReroute?.requestedAtMs ?? NaN;
}

function resolveReroute(replay: Replay, route = NEW_ROUTE): Replay {
  return replay.sendInput({
    type: 'rerouteSucceeded',
    requestedAtMs: getLastRequestedAtMs(replay),
    route,
  });
}

function rejectReroute(
  replay: Replay,
  failure: RerouteFailure = 'offline'
): Replay {
  return replay.sendInput({
    type: 'rerouteFailed',
    requestedAtMs: getLastRequestedAtMs(replay),
    failure,
  });
}

describe('off-route rule', () => {
  it.each([
    { offsetM: 26, durationSec: 10, expectedCount: 1 },
    { offsetM: 40, durationSec: 10, expectedCount: 1 },
    { offsetM: 40, durationSec: 9, expectedCount: 0 },
    { offsetM: 24, durationSec: 120, expectedCount: 0 },
  ])(
    'after $durationSec s at $offsetM m, the re-route count is $expectedCount',
    ({ offsetM, durationSec, expectedCount }) => {
      const replay = startWalk()
        .standAt([offsetM, 50], 1)
        .waitSeconds(durationSec);

      expect(replay.getEffects('requestReroute')).toHaveLength(expectedCount);
    }
  );

  it('applies the same 10 s to a walker who drifts to 26 m and stops', () => {
    const replay = startWalk().walkTo([26, 50]).waitSeconds(10);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('applies the same 10 s when the GPS error has been severe', () => {
    const replay = startWalk()
      .walkTo([18, 70], [18, 170])
      .standAt([26, 170], 1);

    replay.waitSeconds(10);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('attributes 1 m beyond the limit to a steady GPS bias while progress continues', () => {
    const replay = startWalk().walkTo([18, 70], [24, 150]);

    replay.walkTo([26, 160], [26, 180]);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });

  it('re-routes at 3 m beyond the limit despite a steady GPS bias', () => {
    const replay = startWalk().walkTo([18, 70], [24, 150]);

    replay.walkTo([28, 160], [28, 175]);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('does not re-route during a gap that follows a jump', () => {
    const replay = startWalk().standAt([50, 50], 2);

    replay.accuracyM = null;

    expect(replay.waitSeconds(14).getEffects('requestReroute')).toEqual([]);
  });

  it('does not re-route when drift crosses the limit twice for 5 s', () => {
    const replay = startWalk().walkTo([15, 90], [23, 170]);

    replay.walkTo([26, 176], [24, 182], [26, 188], [23, 194]);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });

  it('restarts the 10 s after a return to the route', () => {
    const replay = startWalk()
      .standAt([40, 50], 9)
      .standAt([0, 50], 1)
      .standAt([40, 50], 9);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });

  it('re-routes during a gap in the fixes when the walker was moving away', () => {
    const replay = startWalk().walkTo([30, 50]);

    replay.accuracyM = null;
    replay.walkTo([42, 50]);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('re-routes a walker who leaves to 26 m and then stands at 24 m', () => {
    const replay = startWalk().walkTo([26, 50], [24, 50]).waitSeconds(12);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('does not re-route a walker who turns back at 26 m and stands at 20 m', () => {
    const replay = startWalk().walkTo([26, 50], [20, 50]).waitSeconds(30);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });

  it('does not restart the 10 s for a 2 s jump back to the route', () => {
    const replay = startWalk().walkTo([30, 50]);

    replay.standAt([0, 50], 2).standAt([32, 50], 4);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('does not re-route after a jump to 26 m that decays to 22 m', () => {
    const replay = startWalk().standAt([26, 50], 3).standAt([22, 50], 60);

    expect(replay.getEffects('requestReroute')).toEqual([]);
  });

  it('requests at most one re-route every 15 s', () => {
    const replay = rejectReroute(leaveRoute()).waitSeconds(20);

    const [first, second] = replay.getEffects('requestReroute');
    expect(second.requestedAtMs - first.requestedAtMs).toBe(15_000);
  });

  it('gives no turn prompt while the walker is beyond 25 m', () => {
    const route = createRoute([
      { bearingDeg: 0, lengthM: 90 },
      { bearingDeg: 270, lengthM: 50 },
    ]);
    const replay = new Replay(route).walkTo([0, 54], [24, 54]).clearEffects();

    replay.walkTo([27, 54], [27, 62]);

    expect(replay.getTranscript()).toEqual([]);
  });
});

describe('re-route response', () => {
  it('announces the new route and orients the walker', () => {
    const replay = resolveReroute(leaveRoute());

    expect(replay.getTranscript()).toEqual([
      'Off route. Re-routing.',
      'New route. Head north along Quay Road. The road should be on your left. In 80 meters, arrive at Riverside Chemist.',
    ]);
  });

  it('does not cue a turn that the walker passed during the request', () => {
    const route = createRoute(
      [
        { name: 'Union Way', bearingDeg: 0, lengthM: 4 },
        { name: 'Quay Road', bearingDeg: 90, lengthM: 100 },
      ],
      [37, 46]
    );

    const replay = resolveReroute(leaveRoute().clearEffects(), route);

    expect(replay.waitSeconds(5).getTranscript()).toEqual([
      'New route. Head east along Quay Road. In 95 meters, arrive at Riverside Chemist.',
    ]);
  });

  it('counts the distance on both routes at arrival', () => {
    const replay = resolveReroute(leaveRoute()).walkTo([40, 130]);

    expect(
      replay.getEffects('reportArrival')[0].totals.walkedDistanceM
    ).toBeCloseTo(130, -1);
  });

  it('is discarded after the walker has rejoined the route', () => {
    const replay = resolveReroute(leaveRoute().walkTo([0, 50]));

    expect(replay.state.route).toBe(STRAIGHT_ROUTE);
  });

  it('is discarded after a pause', () => {
    const replay = resolveReroute(
      leaveRoute().sendInput({ type: 'paused' }).sendInput({ type: 'resumed' })
    );

    expect(replay.state.route).toBe(STRAIGHT_ROUTE);
  });

  it('is discarded when a later request is pending', () => {
    const replay = leaveRoute();
    const requestedAtMs = getLastRequestedAtMs(replay);
    rejectReroute(replay).waitSeconds(15);

    replay.sendInput({
      type: 'rerouteSucceeded',
      requestedAtMs,
      route: NEW_ROUTE,
    });

    expect(replay.state.route).toBe(STRAIGHT_ROUTE);
  });

  it('causes no further re-route when the new route starts 40 m away', () => {
    const distantRoute = {
      ...createRoute([{ bearingDeg: 0, lengthM: 250 }], [0, 50]),
      origin: getCoordinates([40, 50]),
    };

    const replay = resolveReroute(leaveRoute(), distantRoute).waitSeconds(120);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('causes no further re-route on an unmapped path 30 m beside the new route', () => {
    const replay = new Replay(
      { ...STRAIGHT_ROUTE, origin: getCoordinates([30, 0]) },
      { position: [30, 0] }
    );

    expect(replay.walkTo([30, 100]).getEffects('requestReroute')).toEqual([]);
  });

  it('has the 25 m limit once the walker has reached a route that started farther away', () => {
    const replay = new Replay(
      { ...STRAIGHT_ROUTE, origin: getCoordinates([30, 0]) },
      { position: [30, 0] }
    );

    replay.walkTo([0, 0], [26, 0]).waitSeconds(10);

    expect(replay.getEffects('requestReroute')).toHaveLength(1);
  });

  it('leads back to the last route when there is no connection', () => {
    const replay = rejectReroute(leaveRoute()).walkTo([0, 50]);

    expect(replay.getTranscript()).toEqual([
      'Off route. Re-routing.',
      'No connection, keep following last route. The route is about 40 meters away, to the west.',
      'There may be a road in between.',
      'The route is about 20 meters away, to the west.',
      'Back on route. Head north along Alder Street. In 250 meters, arrive at Riverside Chemist.',
    ]);
  });

  it('cues a turn once when the walker rejoins the route at it', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 60]);
    rejectReroute(replay.standAt([40, 80], 12)).clearEffects();

    expect(replay.standAt([0, 99], 15).getTranscript()).toEqual([
      'Back on route. Head north along Alder Street. At the corner of 5th Avenue, turn left.',
    ]);
  });

  it('does not announce a failed retry', () => {
    const replay = rejectReroute(leaveRoute(), 'unavailable').clearEffects();

    rejectReroute(replay.waitSeconds(15), 'unavailable');

    expect(replay.getTranscript()).toEqual([]);
  });
});

describe('side of the street', () => {
  function getRequestedSide(replay: Replay) {
    const [{ originSide }] = replay.getEffects('requestReroute');
    return (
      originSide && {
        ...originSide,
        bearingToRoadDeg: Math.round(originSide.bearingToRoadDeg),
      }
    );
  }

  it('is kept on a re-route', () => {
    expect(getRequestedSide(leaveRoute())).toEqual({
      streetName: 'Alder Street',
      bearingToRoadDeg: 90,
    });
  });

  it('is reversed when the user reports the other side', () => {
    const replay = startWalk().sendInput({ type: 'otherSideReported' });

    expect(getRequestedSide(replay)).toEqual({
      streetName: 'Alder Street',
      bearingToRoadDeg: 270,
    });
  });

  it('stays as reported for the next re-route when the request fails', () => {
    const replay = rejectReroute(
      startWalk().sendInput({ type: 'otherSideReported' })
    ).clearEffects();

    replay.standAt([40, 50], 16);

    expect(getRequestedSide(replay)?.bearingToRoadDeg).toBe(270);
  });

  it('is not reversed on a path', () => {
    const replay = new Replay(
      createRoute([{ wayType: 'path', bearingDeg: 0, lengthM: 90 }])
    ).clearEffects();

    replay.sendInput({ type: 'otherSideReported' });

    expect(replay.getTranscript()).toEqual([
      'The route does not assume a side of the street here.',
    ]);
  });
});
