import {
  isStairway,
  type RideLeg,
  type Route,
  type StationPath,
  type StopCall,
} from '@shoreline/shared';

/** The time to leave includes a boarding margin, part of which a late start may use. */
const LATE_START_TOLERANCE_MS = 60_000;

export function listRideLegs({ legs = [] }: Route): RideLeg[] {
  return legs.filter(leg => leg.type === 'ride');
}

export function listStationPaths(route: Route): StationPath[] {
  return listRideLegs(route)
    .flatMap(leg => [leg.accessPath, leg.exitPath])
    .filter(path => path !== undefined);
}

/** Adds the mapped stairs of stations to `stairsCount`, which covers only the walk legs. */
export function countRouteStairs(route: Route): number {
  const steps = listStationPaths(route).flatMap(path => path.steps);
  return route.stairsCount + steps.filter(isStairway).length;
}

/** Returns the served calls of `leg`, from boarding to alighting. */
export function listRiddenCalls({
  trip,
  fromStopSequence,
  toStopSequence,
}: RideLeg): StopCall[] {
  return trip.calls.filter(
    ({ stopSequence, isSkipped }) =>
      !isSkipped &&
      stopSequence >= fromStopSequence &&
      stopSequence <= toStopSequence
  );
}

/** Returns the latest start that catches the first ride, or null for a walking route. */
export function getLeaveAtMs(route: Route): number | null {
  const [firstRide] = listRideLegs(route);
  if (!firstRide) return null;
  const [boardingCall] = listRiddenCalls(firstRide);
  const { accessDurationSec = 0 } = firstRide;
  return (
    Date.parse(boardingCall.expectedDepartureAt) - accessDurationSec * 1000
  );
}

export function isRideMissed(route: Route, wallTimeMs: number): boolean {
  const leaveAtMs = getLeaveAtMs(route);
  return leaveAtMs !== null && wallTimeMs > leaveAtMs + LATE_START_TOLERANCE_MS;
}
