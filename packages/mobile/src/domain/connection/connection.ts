// Compares the walk to a stop with the departure from it.

import {
  projectOntoPath,
  type Coordinates,
  type Leg,
  type RideLeg,
} from '@shoreline/shared';
import { getRouteGeometry } from '../guidance/routeGeometry';
import type { GuidanceState } from '../guidance/types';
import { getWaypoints } from '../guidance/waypoints';
import { getDepartureTime } from '../ride/selectors';
import type { Disruption, WaitingRide } from '../ride/types';
import {
  DEPARTURE_WINDOW_MS,
  findServiceChange,
  hasVehicleDeparted,
} from '../ride/waiting';
import type { EventTime } from '../transition';

/** GPS error, plus the distance walked during the warning. */
const FEATURE_CLEARANCE_M = 20;

/** A leg that has not started. `ride` has the last known state of its trip. */
export type UpcomingRideLeg = RideLeg & { ride: WaitingRide };

/** A walk in progress and the legs that follow it. */
export interface Connection extends EventTime {
  guidance: Pick<
    GuidanceState,
    'status' | 'route' | 'progressM' | 'rerouteFailure'
  >;
  /** Null without a current fix. */
  fix: Coordinates | null;
  legs: [UpcomingRideLeg, ...(UpcomingRideLeg | Exclude<Leg, RideLeg>)[]];
}

export interface ConnectionStatus {
  type: Disruption | 'reachable' | 'atRisk';
  departureMs: number;
  /** The first later ride that cannot be taken. */
  disruptedTripId?: string;
}

/** Guidance keeps its last progress while it is paused or off the route, so the fix replaces it. */
function locateWalker({ guidance, fix }: Connection) {
  const geometry = getRouteGeometry(guidance.route);
  return fix && guidance.status !== 'guiding'
    ? projectOntoPath(geometry, geometry.toPlanePoint(fix))
    : { offsetM: guidance.progressM, distanceM: 0 };
}

/** Returns the duration of the way back to the route, the rest of it, and the way to the platform. */
function getRemainingSec(connection: Connection): number {
  const { route } = connection.guidance;
  const { lengthM } = getRouteGeometry(route);
  const { offsetM, distanceM } = locateWalker(connection);
  const walkShare = (distanceM + lengthM - offsetM) / (lengthM || 1);
  const accessSec = connection.legs[0].accessPath?.durationSec ?? 0;
  return walkShare * route.durationSec + accessSec;
}

function findDisruption(ride: WaitingRide): Disruption | null {
  return (
    findServiceChange(ride) ?? (hasVehicleDeparted(ride) ? 'missed' : null)
  );
}

/** Returns the first ride after the next one that cannot be taken. */
export function findLaterDisruption({ legs }: Connection) {
  for (const leg of legs.slice(1)) {
    if (leg.type !== 'ride') continue;
    const disruption = findDisruption(leg.ride);
    if (disruption) return { ride: leg.ride, disruption };
  }
  return null;
}

export function getConnectionStatus(connection: Connection): ConnectionStatus {
  const { legs, wallTimeMs } = connection;
  const { ride } = legs[0];
  const departureMs = getDepartureTime(ride, connection).timeMs;
  const disruption = findDisruption(ride);
  const isLate = wallTimeMs + 1000 * getRemainingSec(connection) > departureMs;
  return {
    type: disruption ?? (isLate ? 'atRisk' : 'reachable'),
    departureMs,
    disruptedTripId: findLaterDisruption(connection)?.ride.trip.tripId,
  };
}

/** A walker's pace varies, so only a later departure withdraws a warning. */
export function hasStatusChanged(
  announced: ConnectionStatus | null,
  { type, departureMs, disruptedTripId }: ConnectionStatus
): boolean {
  if (disruptedTripId !== announced?.disruptedTripId) return true;
  return announced?.type === 'atRisk' && type === 'reachable'
    ? departureMs - announced.departureMs >= DEPARTURE_WINDOW_MS
    : type !== (announced?.type ?? 'reachable');
}

/** A warning could make the user hurry, so it waits near a crossing or stairs, and for a re-route. */
export function canAnnounceStatus(connection: Connection): boolean {
  const { status, route, rerouteFailure } = connection.guidance;
  const { offsetM, distanceM } = locateWalker(connection);
  if (distanceM > FEATURE_CLEARANCE_M)
    return status === 'paused' || rerouteFailure !== null;
  return !getWaypoints(route).some(
    waypoint =>
      waypoint.feature &&
      offsetM >= waypoint.offsetM - FEATURE_CLEARANCE_M &&
      offsetM <= waypoint.endOffsetM + FEATURE_CLEARANCE_M
  );
}
