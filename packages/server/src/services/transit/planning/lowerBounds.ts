// The least cost that remains from each stop to the target of a search, with no waiting.
// It lets the search skip the parts of a network that cannot lead to a good journey.

import { WALKING_SPEED_MPS } from '@shoreline/shared';
import { MAX_LINK_COUNT } from '../inSeatTransfers';
import { getPatternIndex, NO_CALL } from '../network/callTable';
import {
  getMaxCostSec,
  MAX_RIDE_COUNT,
  TRANSFER_MARGIN_SEC,
  TRANSFER_PENALTY_SEC,
  UNGUIDED_PENALTY_SEC,
} from './journeyRules';
import {
  DIRECTION_BY_TIME_TYPE,
  type SearchDirection,
} from './searchDirection';
import { mayHaveRuns, type SearchSpace } from './searchSpace';
import type { GetWalk, JourneyQuery } from './types';

export interface LowerBounds {
  /** By `Stop.index`, for a passenger who is about to enter a run. */
  entryCostsSec: Int32Array;
  /** By `Stop.index`, for a passenger who has exited one. */
  exitCostsSec: Int32Array;
  /** By index in the call table, for a passenger who enters a run there. */
  rideCostsSec: Int32Array;
}

/** The parts of the cost that bounds include. */
interface CostParts {
  time: 0 | 1;
  penalty: 0 | 1;
}

interface Relaxation extends LowerBounds {
  space: SearchSpace;
  direction: SearchDirection;
  parts: CostParts;
  maxCostSec: number;
  /** 1 for a stop whose entry cost has decreased in this round. */
  isEntryMarkedByStop: Uint8Array;
  /** The same for its exit cost. */
  isExitMarkedByStop: Uint8Array;
}

/** `endCostSec` is for a passenger who stays on board at the pattern's end, for `linkCount` more trips. */
function relaxPattern(
  relaxation: Relaxation,
  patternIndex: number,
  endCostSec: number,
  linkCount: number
): void {
  const { entryCostsSec, exitCostsSec, rideCostsSec, space } = relaxation;
  const {
    patterns,
    firstCallByPattern,
    isLinkedByPattern,
    stopByCall,
    minOffsetSecByCall,
  } = space.callTable;
  if (!mayHaveRuns(space, patternIndex)) return;
  const { sign, sourceLink } = relaxation.direction;
  const firstCall = firstCallByPattern[patternIndex];
  const lastCall = firstCallByPattern[patternIndex + 1] - 1;
  let call = sign > 0 ? lastCall : firstCall;
  let offsetSec = minOffsetSecByCall[call];
  let costSec = endCostSec;
  for (; call >= firstCall && call <= lastCall; call -= sign) {
    const stopIndex = stopByCall[call];
    costSec +=
      relaxation.parts.time * Math.abs(offsetSec - minOffsetSecByCall[call]);
    offsetSec = minOffsetSecByCall[call];
    rideCostsSec[call] = Math.min(rideCostsSec[call], costSec);
    if (costSec < entryCostsSec[stopIndex]) {
      entryCostsSec[stopIndex] = costSec;
      relaxation.isEntryMarkedByStop[stopIndex] = 1;
    }
    costSec = Math.min(costSec, exitCostsSec[stopIndex]);
  }
  if (linkCount === MAX_LINK_COUNT || !isLinkedByPattern[patternIndex]) return;
  for (const pattern of patterns[patternIndex].linkedPatterns[sourceLink]) {
    const linkedIndex = getPatternIndex(space.callTable, pattern);
    relaxPattern(relaxation, linkedIndex, costSec, linkCount + 1);
  }
}

/** Relaxes each pattern that calls at a stop with a marked exit. */
function relaxRides(relaxation: Relaxation): void {
  const { space, isExitMarkedByStop, maxCostSec } = relaxation;
  const { patterns, firstCallByStop, nextCallByCall, patternByCall } =
    space.callTable;
  const isRelaxedByPattern = new Uint8Array(patterns.length);
  for (let stopIndex = 0; stopIndex < isExitMarkedByStop.length; stopIndex++) {
    if (!isExitMarkedByStop[stopIndex]) continue;
    for (
      let call = firstCallByStop[stopIndex];
      call !== NO_CALL;
      call = nextCallByCall[call]
    ) {
      const patternIndex = patternByCall[call];
      if (isRelaxedByPattern[patternIndex]) continue;
      isRelaxedByPattern[patternIndex] = 1;
      relaxPattern(relaxation, patternIndex, maxCostSec, 0);
    }
  }
  isExitMarkedByStop.fill(0);
}

function relaxTransfers(relaxation: Relaxation, speedMps: number): void {
  const {
    space,
    parts,
    entryCostsSec,
    exitCostsSec,
    isEntryMarkedByStop,
    isExitMarkedByStop,
  } = relaxation;
  const {
    firstEdgeByStop,
    stopIndexByEdge,
    distanceMByEdge,
    isUnguidedByEdge,
  } = space.neighbors;
  const costSecPerM = (parts.time + parts.penalty) / speedMps;
  const transferCostSec =
    parts.penalty * TRANSFER_PENALTY_SEC + parts.time * TRANSFER_MARGIN_SEC;
  for (let stopIndex = 0; stopIndex < isEntryMarkedByStop.length; stopIndex++) {
    if (!isEntryMarkedByStop[stopIndex]) continue;
    const costSec = entryCostsSec[stopIndex] + transferCostSec;
    if (costSec >= relaxation.maxCostSec) continue;
    const endEdge = firstEdgeByStop[stopIndex + 1];
    for (let edge = firstEdgeByStop[stopIndex]; edge < endEdge; edge++) {
      const walkCostSec =
        Math.floor(distanceMByEdge[edge] * costSecPerM) +
        isUnguidedByEdge[edge] * parts.penalty * UNGUIDED_PENALTY_SEC;
      const neighborIndex = stopIndexByEdge[edge];
      if (costSec + walkCostSec >= exitCostsSec[neighborIndex]) continue;
      exitCostsSec[neighborIndex] = costSec + walkCostSec;
      isExitMarkedByStop[neighborIndex] = 1;
    }
  }
  isEntryMarkedByStop.fill(0);
}

/** Works back from the target, one ride in each round, with the final walks at their estimates. */
export function computeLowerBounds(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk,
  parts: CostParts
): LowerBounds {
  const direction = DIRECTION_BY_TIME_TYPE[query.time.type];
  // The search excludes this cost, so no higher one needs to be computed.
  const maxCostSec = getMaxCostSec(query);
  const stopCount = space.stops.length;
  const callCount = space.callTable.stopByCall.length;
  const relaxation = {
    space,
    direction,
    parts,
    maxCostSec,
    isEntryMarkedByStop: new Uint8Array(stopCount),
    isExitMarkedByStop: new Uint8Array(stopCount),
    entryCostsSec: new Int32Array(stopCount).fill(maxCostSec),
    exitCostsSec: new Int32Array(stopCount).fill(maxCostSec),
    rideCostsSec: new Int32Array(callCount).fill(maxCostSec),
  };
  const getOrientedWalk = direction.orientWalks(getWalk);
  for (const stop of space[direction.targetStops]) {
    const walk = getOrientedWalk(stop, null);
    if (!walk) continue;
    relaxation.exitCostsSec[stop.index] = Math.min(
      maxCostSec,
      parts.time * walk.requiredSec + parts.penalty * walk.penaltySec
    );
    relaxation.isExitMarkedByStop[stop.index] = 1;
  }
  for (let rideCount = 0; rideCount < MAX_RIDE_COUNT; rideCount++) {
    relaxTransfers(
      relaxation,
      WALKING_SPEED_MPS[query.preferences.walkingPace]
    );
    relaxRides(relaxation);
  }
  return relaxation;
}
