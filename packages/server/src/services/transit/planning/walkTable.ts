import { getDistanceM, WALKING_SPEED_MPS } from '@shoreline/shared';
import { containsCoordinates } from '../../regions/boundingBox';
import type { BoundingBox } from '../../regions/types';
import { getStation, getStopPlaceId } from '../network/stops';
import type { Stop } from '../network/types';
import { isIndoorTransfer } from './journeyRules';
import { NEGLIGIBLE_DISTANCE_M } from './routeWalk';
import type { GetWalk, JourneyQuery, Walk } from './types';

/** The typical ratio of a routed walk to the straight line. */
const DETOUR_FACTOR = 1.3;

/** Holds the walks of one journey search. A walk is a straight-line estimate until `setRoutedWalk` replaces it. */
export function createWalkTable(
  { origin, destination, preferences }: JourneyQuery,
  streetBounds: BoundingBox
) {
  const routedWalks = new Map<Stop | null, Map<Stop | null, Walk | null>>();
  const speedMps = WALKING_SPEED_MPS[preferences.walkingPace];

  function isDestination(stop: Stop | null): boolean {
    return (
      stop !== null && getStopPlaceId(getStation(stop)) === destination.placeId
    );
  }

  const estimateWalk: GetWalk = (fromStop, toStop) => {
    const start = fromStop ?? origin;
    const end = toStop ?? destination;
    const isEmpty = toStop ? fromStop === toStop : isDestination(fromStop);
    const straightM = isEmpty ? 0 : getDistanceM(start, end);
    const isEstimate = !isEmpty && !isIndoorTransfer(fromStop, toStop);
    const hasStreets =
      containsCoordinates(streetBounds, start) &&
      containsCoordinates(streetBounds, end);
    if (isEstimate && !hasStreets && straightM > NEGLIGIBLE_DISTANCE_M)
      return null;
    const distanceM = straightM * DETOUR_FACTOR;
    const durationSec = Math.round(distanceM / speedMps);
    return { fromStop, toStop, distanceM, durationSec, isEstimate };
  };

  const getWalk: GetWalk = (fromStop, toStop) => {
    const routedWalk = routedWalks.get(fromStop)?.get(toStop);
    return routedWalk === undefined
      ? estimateWalk(fromStop, toStop)
      : routedWalk;
  };

  const getRoutedWalk: GetWalk = (fromStop, toStop) => {
    const walk = getWalk(fromStop, toStop);
    return walk?.isEstimate ? null : walk;
  };

  function setRoutedWalk(estimate: Walk, walk: Walk | null): void {
    const walkByToStop = routedWalks.get(estimate.fromStop) ?? new Map();
    routedWalks.set(estimate.fromStop, walkByToStop.set(estimate.toStop, walk));
  }

  return { getWalk, getRoutedWalk, setRoutedWalk };
}
