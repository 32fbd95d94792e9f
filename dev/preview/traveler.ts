// Moves the simulated user along the journey in progress.

import {
  getBearingAtOffsetDeg,
  getRouteGeometry,
} from '@shoreline/mobile/src/domain/guidance/routeGeometry';
import type { GuidanceState } from '@shoreline/mobile/src/domain/guidance/types';
import type { AppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import { selectGuidance } from '@shoreline/mobile/src/store/guidance/slice';
import { selectCurrentLeg } from '@shoreline/mobile/src/store/journey/slice';
import {
  decodePolyline,
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
  type Coordinates,
  type RideLeg,
} from '@shoreline/shared';
import type { FakePlatform } from '../fakes/createFakePlatform';

const DEVIATION_DISTANCE_M = 50;

function getRemainingPoints({
  route,
  progressM,
}: GuidanceState): Coordinates[] {
  const { offsetsM } = getRouteGeometry(route);
  const points = decodePolyline(route.polyline);
  const nextIndex = offsetsM.findIndex(offsetM => offsetM > progressM);
  if (nextIndex <= 0) return points.slice(nextIndex);

  const nextPoint = points[nextIndex];
  const progressPoint = offsetCoordinates(
    nextPoint,
    offsetsM[nextIndex] - progressM,
    getBearingDeg(nextPoint, points[nextIndex - 1])
  );
  return [progressPoint, ...points.slice(nextIndex)];
}

/** Travels in a straight line from each stop to the next, at the trip's expected times. */
function moveWithVehicle(
  { trip, fromStopSequence, toStopSequence }: RideLeg,
  { clock, location }: FakePlatform
): void {
  const nowMs = clock.getNowMs();
  const calls = trip.calls.filter(
    call =>
      call.stopSequence >= fromStopSequence &&
      call.stopSequence <= toStopSequence
  );
  const departedCallCount = calls
    .slice(0, -1)
    .filter(call => Date.parse(call.expectedDepartureAt) <= nowMs).length;
  const nextCall = calls[departedCallCount];
  const remainingSec = Math.max(
    1,
    (Date.parse(nextCall.expectedArrivalAt) - nowMs) / 1000
  );
  location.followPath(
    [nextCall],
    getDistanceM(location.getPosition(), nextCall) / remainingSec
  );
}

export function createTraveler({ store }: AppRuntime, platform: FakePlatform) {
  const { clock, location } = platform;
  let isFollowing = false;
  let followedPolyline: string | null = null;

  function stopAt(position: Coordinates): void {
    isFollowing = false;
    location.moveTo(position);
  }

  function followCurrentLeg(): void {
    const leg = selectCurrentLeg(store.getState());
    const guidance = selectGuidance(store.getState());
    if (!leg) {
      stopAt(location.getPosition());
    } else if (leg.type === 'ride') {
      moveWithVehicle(leg, platform);
    } else if (guidance && guidance.route.polyline !== followedPolyline) {
      followedPolyline = guidance.route.polyline;
      location.followPath(getRemainingPoints(guidance));
    }
  }

  clock.onTick(() => isFollowing && followCurrentLeg());

  return {
    stopAt,
    /** Follows each leg and each re-route as the clock advances. */
    followJourney(): void {
      if (isFollowing) return;
      isFollowing = true;
      followedPolyline = null;
      followCurrentLeg();
    },
    /** Walks DEVIATION_DISTANCE_M to the left of the route. */
    leaveRoute(): void {
      const guidance = selectGuidance(store.getState());
      if (!guidance) return;
      isFollowing = false;
      const bearingDeg =
        getBearingAtOffsetDeg(
          getRouteGeometry(guidance.route),
          guidance.progressM
        ) - 90;
      location.followPath([
        offsetCoordinates(
          location.getPosition(),
          DEVIATION_DISTANCE_M,
          bearingDeg
        ),
      ]);
    },
  };
}
