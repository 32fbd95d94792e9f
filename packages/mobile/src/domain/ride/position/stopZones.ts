// The part of the line that belongs to a stop. A transition is triggered at one edge of the zone
// and verified at the other, which leaves half of the radius for measurement error.

import type { OffsetRange, RideTrip } from './types';

const STREET_STOP_RADIUS_M = 60;
/** A passenger can be a train's length from the point of a station. */
const STATION_RADIUS_M = 160;
/** Further from the point of a station, a train can be in the tunnel. */
export const PLATFORM_RADIUS_M = 100;

export function getStopRadiusM({ mode }: Pick<RideTrip, 'mode'>): number {
  return mode === 'subway' || mode === 'train' || mode === 'ferry'
    ? STATION_RADIUS_M
    : STREET_STOP_RADIUS_M;
}

/** A zone ends at the midpoint to the adjacent call at the latest. */
export function getStopZone(trip: RideTrip, callIndex: number) {
  const { offsetM } = trip.calls[callIndex];
  const radiusM = getStopRadiusM(trip);
  const previousM = trip.calls[callIndex - 1]?.offsetM ?? -Infinity;
  const nextM = trip.calls[callIndex + 1]?.offsetM ?? Infinity;
  const beforeM = Math.min(radiusM, (offsetM - previousM) / 2);
  const afterM = Math.min(radiusM, (nextM - offsetM) / 2);
  return {
    startM: offsetM - beforeM,
    innerStartM: offsetM - beforeM / 2,
    innerEndM: offsetM + afterM / 2,
    endM: offsetM + afterM,
  };
}

export function findNearestCallIndex(
  { calls }: RideTrip,
  offsetM: number
): number {
  const distancesM = calls.map(call => Math.abs(call.offsetM - offsetM));
  return distancesM.indexOf(Math.min(...distancesM));
}

/** Returns the last call whose inner zone starts at or before `offsetM`. */
export function findReachedCallIndex(trip: RideTrip, offsetM: number): number {
  const index = findNearestCallIndex(trip, offsetM);
  return offsetM >= getStopZone(trip, index).innerStartM
    ? index
    : Math.max(0, index - 1);
}

/** Returns the call whose inner zone contains `offsetM`, or null. */
export function findCurrentCallIndex(
  trip: RideTrip,
  offsetM: number
): number | null {
  const index = findReachedCallIndex(trip, offsetM);
  return offsetM <= getStopZone(trip, index).innerEndM ? index : null;
}

/** Returns true when `range` is likely past the zone of the call, and certainly past its point. */
export function hasLeftCall(
  trip: RideTrip,
  range: OffsetRange | null,
  callIndex: number
): boolean {
  return (
    range !== null &&
    range.offsetM >= getStopZone(trip, callIndex).endM &&
    range.minOffsetM >= trip.calls[callIndex].offsetM
  );
}
