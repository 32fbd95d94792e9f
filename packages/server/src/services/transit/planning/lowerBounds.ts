// The least cost that remains from each stop to the target of a search, with no waiting.
// It lets the search skip the parts of a network that cannot lead to a good journey.

import { MAX_LINK_COUNT } from '../inSeatTransfers';
import type { Pattern, Stop } from '../network/types';
import { DETOUR_FACTOR } from './estimateWalk';
import {
  getMinCostSecPerM,
  MAX_RIDE_COUNT,
  MIN_TRANSFER_COST_SEC,
} from './journeyRules';
import { DIRECTION_BY_TIME_TYPE } from './searchDirection';
import type { SearchSpace } from './searchSpace';
import type { GetWalk, JourneyQuery } from './types';

/** Both arrays are by `Stop.index`. */
export interface LowerBounds {
  /** For a passenger who is about to enter a run. */
  entryCostsSec: Float64Array;
  /** For a passenger who has exited one. */
  exitCostsSec: Float64Array;
}

export function createLowerBounds(
  { stopCount }: SearchSpace,
  costSec: number
): LowerBounds {
  return {
    entryCostsSec: new Float64Array(stopCount).fill(costSec),
    exitCostsSec: new Float64Array(stopCount).fill(costSec),
  };
}

/** Works back from the target, one ride in each round. */
export function computeLowerBounds(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk
): LowerBounds {
  const { sign, sourceLink, targetStops, orientWalks } =
    DIRECTION_BY_TIME_TYPE[query.time.type];
  const { entryCostsSec, exitCostsSec } = createLowerBounds(space, Infinity);
  const costSecPerM = getMinCostSecPerM(query.preferences);
  const entryStops = new Set<Stop>();
  const exitStops = new Set<Stop>();

  function relaxExit(stop: Stop, costSec: number): void {
    if (costSec >= exitCostsSec[stop.index]) return;
    exitCostsSec[stop.index] = costSec;
    exitStops.add(stop);
  }

  /** `endCostSec` is the cost for a passenger who stays on board beyond the pattern's end. */
  function relaxPattern(
    { calls, linkedPatterns }: Pattern,
    endCostSec: number,
    linkCount: number
  ): void {
    const endIndex = sign > 0 ? calls.length - 1 : 0;
    let costSec = endCostSec;
    let previousOffsetSec = calls[endIndex].minOffsetSec;
    for (let step = 0; step < calls.length; step++) {
      const { stop, minOffsetSec } = calls[endIndex - sign * step];
      costSec += Math.abs(minOffsetSec - previousOffsetSec);
      previousOffsetSec = minOffsetSec;
      if (costSec < entryCostsSec[stop.index]) {
        entryCostsSec[stop.index] = costSec;
        entryStops.add(stop);
      }
      costSec = Math.min(costSec, exitCostsSec[stop.index]);
    }
    if (linkCount === MAX_LINK_COUNT) return;
    for (const pattern of linkedPatterns[sourceLink]) {
      relaxPattern(pattern, costSec, linkCount + 1);
    }
  }

  function relaxTransfers(): void {
    for (const { index, neighbors } of entryStops) {
      const costSec = entryCostsSec[index] + MIN_TRANSFER_COST_SEC;
      for (const { stop, distanceM } of neighbors) {
        relaxExit(stop, costSec + distanceM * costSecPerM);
      }
    }
  }

  for (const stop of space[targetStops]) {
    const walk = orientWalks(getWalk)(stop, null);
    if (!walk) continue;
    // Routing can make an estimate shorter, down to the straight line.
    const divisor = walk.status === 'estimate' ? DETOUR_FACTOR : 1;
    relaxExit(stop, (walk.requiredSec + walk.penaltySec) / divisor);
  }
  for (let rideCount = 0; rideCount < MAX_RIDE_COUNT; rideCount++) {
    relaxTransfers();
    entryStops.clear();
    for (const pattern of space.listServingPatterns(exitStops)) {
      relaxPattern(pattern, Infinity, 0);
    }
    exitStops.clear();
  }
  return { entryCostsSec, exitCostsSec };
}
