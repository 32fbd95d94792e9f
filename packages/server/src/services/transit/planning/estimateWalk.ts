import { getDistanceM, WALKING_SPEED_MPS } from '@shoreline/shared';
import {
  MAX_TRANSFER_DISTANCE_M,
  SAME_POSITION_DISTANCE_M,
} from '../network/connections';
import { getStation, getStopPlaceId } from '../network/stops';
import type { Stop } from '../network/types';
import {
  findDoorPath,
  findTransferPath,
  type IndoorPath,
} from '../stationTimes';
import type { LiveQuery, WalkPath } from './types';

/** The typical ratio of a routed walk to the straight line. */
const DETOUR_FACTOR = 1.3;
/** A walk up to this long needs no guidance, unless it crosses a street. */
export const NEGLIGIBLE_DISTANCE_M = 15;

type WalkEnds = Pick<WalkPath, 'fromStop' | 'toStop' | 'exit' | 'entrance'>;

function createPath(
  { fromStop, toStop, exit, entrance }: WalkEnds,
  indoorPaths: (IndoorPath | null)[]
): WalkPath {
  let durationSec = 0;
  let outagePenaltySec = 0;
  for (const path of indoorPaths) {
    durationSec += path?.durationSec ?? 0;
    outagePenaltySec += path?.label?.outagePenaltySec ?? 0;
  }
  return {
    fromStop,
    toStop,
    exit,
    entrance,
    status: 'routed',
    distanceM: 0,
    durationSec,
    outagePenaltySec,
  };
}

/** Returns the part of a walk that is inside the stations at its two ends. */
export function createIndoorWalk(ends: WalkEnds, query: LiveQuery): WalkPath {
  const { fromStop, toStop, exit, entrance } = ends;
  return createPath(ends, [
    fromStop && findDoorPath(fromStop, 'exitIds', exit, query),
    toStop && findDoorPath(toStop, 'entranceIds', entrance, query),
  ]);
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
  { originPlaceId, destination }: LiveQuery
): boolean {
  if (!fromStop) return isStopOfPlace(toStop, originPlaceId);
  return !toStop && isStopOfPlace(fromStop, destination.placeId);
}

/** Returns a straight-line estimate, or the finished walk when it uses no street. */
export function estimateWalk(
  fromStop: Stop | null,
  toStop: Stop | null,
  query: LiveQuery
): WalkPath {
  const { origin, destination, preferences } = query;
  const ends = { fromStop, toStop };
  if (fromStop === toStop) return createPath(ends, []);
  const transferPath =
    fromStop && toStop && findTransferPath(fromStop, toStop, query);
  if (transferPath) return createPath(ends, [transferPath]);
  const walk = createIndoorWalk(ends, query);
  if (hasSameEnds(ends, query)) return walk;
  walk.status = 'estimate';
  walk.distanceM =
    getDistanceM(fromStop ?? origin, toStop ?? destination) * DETOUR_FACTOR;
  walk.durationSec +=
    walk.distanceM / WALKING_SPEED_MPS[preferences.walkingPace];
  return walk;
}

/** Finishes `estimate` where no streets are mapped. Returns null when it is too far to walk without guidance. */
export function toUnguidedWalk(estimate: WalkPath): WalkPath | null {
  const distanceM = estimate.distanceM / DETOUR_FACTOR;
  if (distanceM > MAX_TRANSFER_DISTANCE_M) return null;
  const status = isSamePosition(estimate, distanceM) ? 'routed' : 'unguided';
  return { ...estimate, status, distanceM };
}
