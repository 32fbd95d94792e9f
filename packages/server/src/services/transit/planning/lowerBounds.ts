// The least cost that remains from each stop to the target of a search, with no waiting.
// It lets the search skip the parts of a network that cannot lead to a good journey.

import { MAX_LINK_COUNT } from '../inSeatTransfers';
import { DETOUR_FACTOR } from './estimateWalk';
import {
  getMinCostSecPerM,
  getWalkingCostSec,
  MAX_EXTRA_COST_SEC,
  MAX_RIDE_COUNT,
  MIN_TRANSFER_COST_SEC,
  UNGUIDED_PENALTY_SEC,
} from './journeyRules';
import { DIRECTION_BY_TIME_TYPE } from './searchDirection';
import type { PatternRuns, SearchSpace } from './searchSpace';
import type { GetWalk, JourneyQuery } from './types';

export interface LowerBounds {
  /** By `Stop.index`, for a passenger who is about to enter a run. */
  entryCostsSec: Float64Array;
  /** By `Stop.index`, for a passenger who has exited one. */
  exitCostsSec: Float64Array;
  /** By call of the search space, for a passenger who enters a run there. */
  rideCostsSec: Float32Array;
}

export function createLowerBounds(
  { stops, callCount }: SearchSpace,
  costSec: number
): LowerBounds {
  return {
    entryCostsSec: new Float64Array(stops.length).fill(costSec),
    exitCostsSec: new Float64Array(stops.length).fill(costSec),
    rideCostsSec: new Float32Array(callCount).fill(costSec),
  };
}

/** Takes the cost for a passenger who stays on board at the pattern's end, and returns that at its start. */
function relaxPattern(
  { entryCostsSec, exitCostsSec, rideCostsSec }: LowerBounds,
  { stopIndexes, minOffsetsSec, firstCallIndex }: PatternRuns,
  sign: number,
  endCostSec: number
): number {
  const endIndex = sign > 0 ? stopIndexes.length - 1 : 0;
  let costSec = endCostSec;
  for (let step = 0; step < stopIndexes.length; step++) {
    const callIndex = endIndex - sign * step;
    const stopIndex = stopIndexes[callIndex];
    if (step > 0) {
      costSec +=
        sign * (minOffsetsSec[callIndex + sign] - minOffsetsSec[callIndex]);
    }
    const rideIndex = firstCallIndex + callIndex;
    if (costSec < rideCostsSec[rideIndex]) rideCostsSec[rideIndex] = costSec;
    if (costSec < entryCostsSec[stopIndex]) entryCostsSec[stopIndex] = costSec;
    if (exitCostsSec[stopIndex] < costSec) costSec = exitCostsSec[stopIndex];
  }
  return costSec;
}

/** Skips each stop whose entry cost is not below that of `relaxedCostsSec`, which it updates. */
function relaxTransfers(
  { entryCostsSec, exitCostsSec }: LowerBounds,
  { neighbors }: SearchSpace,
  costSecPerM: number,
  relaxedCostsSec: Float64Array
): void {
  const {
    firstEdgeByStop,
    stopIndexByEdge,
    distanceMByEdge,
    isUnguidedByEdge,
  } = neighbors;
  for (let stopIndex = 0; stopIndex < entryCostsSec.length; stopIndex++) {
    if (entryCostsSec[stopIndex] >= relaxedCostsSec[stopIndex]) continue;
    relaxedCostsSec[stopIndex] = entryCostsSec[stopIndex];
    const costSec = entryCostsSec[stopIndex] + MIN_TRANSFER_COST_SEC;
    const endEdge = firstEdgeByStop[stopIndex + 1];
    for (let edge = firstEdgeByStop[stopIndex]; edge < endEdge; edge++) {
      const neighborIndex = stopIndexByEdge[edge];
      exitCostsSec[neighborIndex] = Math.min(
        exitCostsSec[neighborIndex],
        costSec +
          distanceMByEdge[edge] * costSecPerM +
          isUnguidedByEdge[edge] * UNGUIDED_PENALTY_SEC
      );
    }
  }
}

/** Works back from the target, one ride in each round. */
export function computeLowerBounds(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk
): LowerBounds {
  const { sign, sourceLink, targetStops, orientWalks } =
    DIRECTION_BY_TIME_TYPE[query.time.type];
  const bounds = createLowerBounds(space, Infinity);

  function relaxLinkedPatterns(
    patternRuns: PatternRuns | undefined,
    endCostSec: number,
    linkCount: number
  ): void {
    if (!patternRuns || linkCount > MAX_LINK_COUNT) return;
    const costSec = relaxPattern(bounds, patternRuns, sign, endCostSec);
    for (const pattern of patternRuns.pattern.linkedPatterns[sourceLink]) {
      relaxLinkedPatterns(
        space.runsByPattern.get(pattern),
        costSec,
        linkCount + 1
      );
    }
  }

  for (const stop of space[targetStops]) {
    const walk = orientWalks(getWalk)(stop, null);
    if (!walk) continue;
    // Routing can make an estimate shorter, down to the straight line.
    const divisor = walk.status === 'estimate' ? DETOUR_FACTOR : 1;
    bounds.exitCostsSec[stop.index] =
      (walk.requiredSec + walk.penaltySec) / divisor;
  }
  const costSecPerM = getMinCostSecPerM(query.preferences);
  // No journey within the search's cost limit transfers to a stop with a higher cost.
  const maxEntryCostSec =
    getWalkingCostSec(query) + MAX_EXTRA_COST_SEC - MIN_TRANSFER_COST_SEC;
  const relaxedCostsSec = new Float64Array(space.stops.length).fill(
    maxEntryCostSec
  );
  for (let rideCount = 0; rideCount < MAX_RIDE_COUNT; rideCount++) {
    relaxTransfers(bounds, space, costSecPerM, relaxedCostsSec);
    for (const patternRuns of space.runsByPattern.values()) {
      relaxLinkedPatterns(patternRuns, Infinity, 0);
    }
  }
  return bounds;
}
