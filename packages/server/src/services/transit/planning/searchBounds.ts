// Combines the lower bounds of a query into the least cost of a label.

import { min } from 'd3-array';
import { getCall, NO_CALL } from '../network/callTable';
import { getMaxCostSec } from './journeyRules';
import {
  computeLowerBounds,
  createLowerBounds,
  type LowerBounds,
} from './lowerBounds';
import { DIRECTION_BY_TIME_TYPE } from './searchDirection';
import { getPatternRuns, type SearchSpace } from './searchSpace';
import type { GetWalk, JourneyQuery } from './types';

/** A wait this short leaves no time for a detour. */
const NEGLIGIBLE_WAIT_SEC = 60;

export interface SearchBounds {
  cost: LowerBounds;
  /** With `minElapsedSec`, it limits the detours that a long wait leaves time for. */
  penalty: LowerBounds;
  /** The least duration of a journey with no waiting. */
  minTravelSec: number;
  /** No journey ends sooner. */
  minElapsedSec: number;
}

/** Returns the least cost of a journey that continues from `index` of the bounds named `key`. */
export function getMinCostSec(
  { cost, penalty, minElapsedSec }: SearchBounds,
  key: keyof LowerBounds,
  index: number,
  elapsedSec: number,
  penaltySec: number
): number {
  return (
    penaltySec +
    Math.max(elapsedSec + cost[key][index], minElapsedSec + penalty[key][index])
  );
}

export function createZeroBounds(space: SearchSpace): SearchBounds {
  const zeros = createLowerBounds(space, 0);
  return { cost: zeros, penalty: zeros, minTravelSec: 0, minElapsedSec: 0 };
}

/** Returns the first elapsed time from `fromSec` at which a run and its final walk reach the target. */
export function findNextArrivalSec(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk,
  fromSec: number
): number {
  const { sign, exit, targetStops, orientWalks } =
    DIRECTION_BY_TIME_TYPE[query.time.type];
  const { firstCallByStop, nextCallByCall, patternByCall } = space.callTable;
  let nextSec = getMaxCostSec(query);
  for (const stop of space[targetStops]) {
    const walk = orientWalks(getWalk)(stop, null);
    if (!walk) continue;
    for (
      let index = firstCallByStop[stop.index];
      index !== NO_CALL;
      index = nextCallByCall[index]
    ) {
      const call = getCall(space.callTable, index);
      for (const run of getPatternRuns(space, patternByCall[index]).runs) {
        const elapsedSec =
          sign * (exit.getTimeSec(run, call) - query.time.epochSec) +
          walk.requiredSec;
        if (elapsedSec >= fromSec) nextSec = Math.min(nextSec, elapsedSec);
      }
    }
    if (nextSec < fromSec + NEGLIGIBLE_WAIT_SEC) return fromSec;
  }
  return nextSec;
}

export function computeSearchBounds(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk
): SearchBounds {
  const cost = computeLowerBounds(query, space, getWalk, {
    time: 1,
    penalty: 1,
  });
  // A walking route already excludes long waits.
  if (query.walkingRoute) return { ...createZeroBounds(space), cost };
  const penalty = computeLowerBounds(query, space, getWalk, {
    time: 0,
    penalty: 1,
  });
  const time = computeLowerBounds(query, space, getWalk, {
    time: 1,
    penalty: 0,
  });
  const { sourceStops, orientWalks } = DIRECTION_BY_TIME_TYPE[query.time.type];
  const minTravelSec =
    min(space[sourceStops], stop => {
      const walk = orientWalks(getWalk)(null, stop);
      return walk && walk.requiredSec + time.entryCostsSec[stop.index];
    }) ?? 0;
  return { cost, penalty, minTravelSec, minElapsedSec: 0 };
}
