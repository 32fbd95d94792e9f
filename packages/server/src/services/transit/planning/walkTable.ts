import { containsCoordinates } from '../../regions/boundingBox';
import type { Stop, TransitNetwork } from '../network/types';
import { estimateWalk, toUnguidedWalk } from './estimateWalk';
import { createWalk } from './journeyRules';
import type { EndCoverage, GetWalk, LiveQuery, Walk, WalkPath } from './types';

/** Holds the walks of one query. A walk on streets is an estimate until `finishWalk` replaces it. */
export function createWalkTable(
  query: LiveQuery,
  { regionBounds, stops }: TransitNetwork,
  { hasStreetsAtOrigin, hasStreetsAtEnd }: EndCoverage
) {
  const stopCount = stops.length;
  const walkByKey = new Map<number, Walk | null>();

  // A route can end at a door or an outline when no way reaches the destination's center.
  let isEndRoutable =
    hasStreetsAtEnd || containsCoordinates(regionBounds, query.destination);

  function getKey(fromStop: Stop | null, toStop: Stop | null): number {
    const fromIndex = fromStop?.index ?? stopCount;
    return fromIndex * (stopCount + 1) + (toStop?.index ?? stopCount);
  }

  function setWalk(
    fromStop: Stop | null,
    toStop: Stop | null,
    path: WalkPath | null
  ): Walk | null {
    const walk =
      path && path.durationSec < Infinity
        ? createWalk(path, query.preferences)
        : null;
    walkByKey.set(getKey(fromStop, toStop), walk);
    return walk;
  }

  const getWalk: GetWalk = (fromStop, toStop) => {
    const walk = walkByKey.get(getKey(fromStop, toStop));
    if (walk !== undefined) return walk;
    const path = estimateWalk(fromStop, toStop, query);
    const isRoutable =
      (fromStop
        ? containsCoordinates(regionBounds, fromStop)
        : hasStreetsAtOrigin) &&
      (toStop ? containsCoordinates(regionBounds, toStop) : isEndRoutable);
    const isBeyondStreets = path.status === 'estimate' && !isRoutable;
    return setWalk(
      fromStop,
      toStop,
      isBeyondStreets ? toUnguidedWalk(path) : path
    );
  };

  const getFinishedWalk: GetWalk = (fromStop, toStop) => {
    const walk = getWalk(fromStop, toStop);
    return walk?.status === 'estimate' ? null : walk;
  };

  function finishWalk(
    { fromStop, toStop }: WalkPath,
    path: WalkPath | null
  ): void {
    setWalk(fromStop, toStop, path);
    if (toStop || hasStreetsAtEnd || path?.status === 'routed') return;
    // No way reaches the destination, and finding that again for each stop is slow.
    isEndRoutable = false;
    for (const [key, walk] of walkByKey) {
      if (walk?.status === 'estimate' && !walk.toStop) walkByKey.delete(key);
    }
  }

  return { getWalk, getFinishedWalk, finishWalk };
}

export type WalkTable = ReturnType<typeof createWalkTable>;
