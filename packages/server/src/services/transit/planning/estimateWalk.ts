import { getDistanceM, WALKING_SPEED_MPS } from '@shoreline/shared';
import {
  MAX_TRANSFER_DISTANCE_M,
  SAME_POSITION_DISTANCE_M,
} from '../network/connections';
import { getStation, getStopPlaceId } from '../network/stops';
import type { Stop } from '../network/types';
import { getDoorSec, getTransferSec } from '../stationTimes';
import type { JourneyQuery, WalkPath } from './types';

/** The typical ratio of a routed walk to the straight line. */
const DETOUR_FACTOR = 1.3;
/** A walk up to this long needs no guidance, unless it crosses a street. */
export const NEGLIGIBLE_DISTANCE_M = 15;

type WalkEnds = Pick<WalkPath, 'fromStop' | 'toStop' | 'exit' | 'entrance'>;

/** Returns the time of a walk inside the stations at its two ends. */
export function getStationSec(
  { fromStop, toStop, exit, entrance }: WalkEnds,
  { preferences }: JourneyQuery
): number {
  return (
    (fromStop ? getDoorSec(fromStop, 'exitIds', exit, preferences) : 0) +
    (toStop ? getDoorSec(toStop, 'entranceIds', entrance, preferences) : 0)
  );
}

/** Returns true when no street can lie between two ends that are `straightM` apart. */
export function isSamePosition(
  { fromStop, toStop }: WalkEnds,
  straightM: number
): boolean {
  const maxDistanceM =
    fromStop && toStop ? SAME_POSITION_DISTANCE_M : NEGLIGIBLE_DISTANCE_M;
  return straightM <= maxDistanceM;
}

function isStopOfPlace(stop: Stop | null, placeId?: string | null): boolean {
  return (
    stop !== null &&
    [stop, getStation(stop)].some(part => getStopPlaceId(part) === placeId)
  );
}

function hasSameEnds(
  { fromStop, toStop }: WalkEnds,
  { originPlaceId, destination }: JourneyQuery
): boolean {
  if (!fromStop) return isStopOfPlace(toStop, originPlaceId);
  return !toStop && isStopOfPlace(fromStop, destination.placeId);
}

/** Returns a straight-line estimate, or the finished walk when it uses no street. */
export function estimateWalk(
  fromStop: Stop | null,
  toStop: Stop | null,
  query: JourneyQuery
): WalkPath {
  const { origin, destination, preferences } = query;
  const transferSec =
    fromStop === toStop
      ? 0
      : fromStop && toStop && getTransferSec(fromStop, toStop, preferences);
  const ends = { fromStop, toStop };
  const usesStreets = transferSec === null && !hasSameEnds(ends, query);
  const distanceM = usesStreets
    ? getDistanceM(fromStop ?? origin, toStop ?? destination) * DETOUR_FACTOR
    : 0;
  const streetSec = distanceM / WALKING_SPEED_MPS[preferences.walkingPace];
  return {
    fromStop,
    toStop,
    status: usesStreets ? 'estimate' : 'routed',
    distanceM,
    durationSec: transferSec ?? streetSec + getStationSec(ends, query),
  };
}

/** Finishes `estimate` where no streets are mapped. Returns null when it is too far to walk without guidance. */
export function toUnguidedWalk(estimate: WalkPath): WalkPath | null {
  const distanceM = estimate.distanceM / DETOUR_FACTOR;
  if (distanceM > MAX_TRANSFER_DISTANCE_M) return null;
  const status = isSamePosition(estimate, distanceM) ? 'routed' : 'unguided';
  return { ...estimate, status, distanceM };
}
