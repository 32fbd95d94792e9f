// Moves the simulated user along the journey in progress.

import {
  getBearingAtOffsetDeg,
  getRouteGeometry,
} from '@shoreline/mobile/src/domain/guidance/routeGeometry';
import type { GuidanceState } from '@shoreline/mobile/src/domain/guidance/types';
import type { AppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import { selectGuidance } from '@shoreline/mobile/src/store/features/guidance/slice';
import { selectCurrentLeg } from '@shoreline/mobile/src/store/features/journey/slice';
import { selectRide } from '@shoreline/mobile/src/store/features/ride/slice';
import {
  selectActiveStation,
  sendStationCommand,
} from '@shoreline/mobile/src/store/workflows/journey/stationSteps';
import {
  decodePolyline,
  getBearingDeg,
  offsetCoordinates,
  projectOntoPath,
  type Coordinates,
} from '@shoreline/shared';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { createPassenger } from './passenger';

const DEVIATION_DISTANCE_M = 50;
const STATION_STEP_DURATION_MS = 15_000;
const MIN_CLEARANCE_M = 35;
/** Relative to the direction of the route, in order of preference. */
const DEVIATION_ANGLES_DEG = [-90, -120, 90, 120, 180];

function getRemainingPoints({
  route,
  progressM,
}: GuidanceState): Coordinates[] {
  const offsetsM = getRouteGeometry(route).points.map(({ offsetM }) => offsetM);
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

function findOffRoutePoint(
  { route, progressM }: GuidanceState,
  position: Coordinates
): Coordinates {
  const geometry = getRouteGeometry(route);
  const bearingDeg = getBearingAtOffsetDeg(geometry, progressM);
  const candidates = DEVIATION_ANGLES_DEG.map(angleDeg =>
    offsetCoordinates(position, DEVIATION_DISTANCE_M, bearingDeg + angleDeg)
  );
  return (
    candidates.find(
      candidate =>
        projectOntoPath(geometry, geometry.toPlanePoint(candidate)).distanceM >=
        MIN_CLEARANCE_M
    ) ?? candidates[0]
  );
}

export function createTraveler({ store }: AppRuntime, platform: FakePlatform) {
  const { clock, location } = platform;
  const passenger = createPassenger(platform);
  let isFollowing = false;
  let followedPolyline: string | null = null;
  let stepStartedAtMs = 0;

  function followStationSteps(): void {
    const nowMs = clock.getNowMs();
    if (!selectActiveStation(store.getState())) stepStartedAtMs = nowMs;
    if (nowMs - stepStartedAtMs < STATION_STEP_DURATION_MS) return;
    stepStartedAtMs = nowMs;
    store.dispatch(sendStationCommand('nextRequested'));
  }

  function stopAt(position: Coordinates): void {
    isFollowing = false;
    location.moveTo(position);
  }

  function followCurrentLeg(): void {
    followStationSteps();
    const leg = selectCurrentLeg(store.getState());
    const guidance = selectGuidance(store.getState());
    if (!leg) {
      stopAt(location.getPosition());
    } else if (leg.type === 'ride') {
      const ride = selectRide(store.getState());
      if (ride) passenger.followRide(ride);
    } else if (guidance && guidance.route.polyline !== followedPolyline) {
      followedPolyline = guidance.route.polyline;
      location.followPath(getRemainingPoints(guidance));
    }
  }

  clock.onTick(() => isFollowing && followCurrentLeg());

  return {
    stopAt,
    setRideIncident: passenger.setIncident,
    /** Follows each leg and each re-route as the clock advances. */
    followJourney(): void {
      if (isFollowing) return;
      isFollowing = true;
      stepStartedAtMs = clock.getNowMs();
      followedPolyline = null;
      passenger.resetTrip();
      followCurrentLeg();
    },
    /** Walks DEVIATION_DISTANCE_M away from the route. */
    leaveRoute(): void {
      const guidance = selectGuidance(store.getState());
      if (!guidance) return;
      isFollowing = false;
      location.followPath([
        findOffRoutePoint(guidance, location.getPosition()),
      ]);
    },
  };
}
