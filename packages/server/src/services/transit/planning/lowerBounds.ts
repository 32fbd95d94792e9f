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
  /** 1 for a pattern with a stop whose exit cost has decreased in this round. */
  isMarkedByPattern: Uint8Array;
  /** 1 for a stop whose entry cost has decreased in this round. */
  isMarkedByStop: Uint8Array;
}

export function createLowerBounds(
  { stops, callTable }: SearchSpace,
  costSec: number
): LowerBounds {
  return {
    entryCostsSec: new Int32Array(stops.length).fill(costSec),
    exitCostsSec: new Int32Array(stops.length).fill(costSec),
    rideCostsSec: new Int32Array(callTable.stopByCall.length).fill(costSec),
  };
}

function relaxExit(
  { exitCostsSec, space, isMarkedByPattern }: Relaxation,
  stopIndex: number,
  costSec: number
): void {
  if (costSec >= exitCostsSec[stopIndex]) return;
  exitCostsSec[stopIndex] = costSec;
  const { firstCallByStop, nextCallByCall, patternByCall } = space.callTable;
  for (
    let call = firstCallByStop[stopIndex];
    call !== NO_CALL;
    call = nextCallByCall[call]
  ) {
    isMarkedByPattern[patternByCall[call]] = 1;
  }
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
      relaxation.isMarkedByStop[stopIndex] = 1;
    }
    costSec = Math.min(costSec, exitCostsSec[stopIndex]);
  }
  if (linkCount === MAX_LINK_COUNT || !isLinkedByPattern[patternIndex]) return;
  for (const pattern of patterns[patternIndex].linkedPatterns[sourceLink]) {
    const linkedIndex = getPatternIndex(space.callTable, pattern);
    relaxPattern(relaxation, linkedIndex, costSec, linkCount + 1);
  }
}

function relaxTransfers(relaxation: Relaxation, speedMps: number): void {
  const { space, parts, entryCostsSec, isMarkedByStop } = relaxation;
  const {
    firstEdgeByStop,
    stopIndexByEdge,
    distanceMByEdge,
    isUnguidedByEdge,
  } = space.neighbors;
  const costSecPerM = (parts.time + parts.penalty) / speedMps;
  const transferCostSec =
    parts.penalty * TRANSFER_PENALTY_SEC + parts.time * TRANSFER_MARGIN_SEC;
  for (let stopIndex = 0; stopIndex < isMarkedByStop.length; stopIndex++) {
    if (!isMarkedByStop[stopIndex]) continue;
    const costSec = entryCostsSec[stopIndex] + transferCostSec;
    if (costSec >= relaxation.maxCostSec) continue;
    const endEdge = firstEdgeByStop[stopIndex + 1];
    for (let edge = firstEdgeByStop[stopIndex]; edge < endEdge; edge++) {
      const walkCostSec =
        Math.floor(distanceMByEdge[edge] * costSecPerM) +
        isUnguidedByEdge[edge] * parts.penalty * UNGUIDED_PENALTY_SEC;
      relaxExit(relaxation, stopIndexByEdge[edge], costSec + walkCostSec);
    }
  }
  isMarkedByStop.fill(0);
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
  const relaxation = {
    space,
    direction,
    parts,
    maxCostSec,
    isMarkedByPattern: new Uint8Array(space.callTable.patterns.length),
    isMarkedByStop: new Uint8Array(space.stops.length),
    ...createLowerBounds(space, maxCostSec),
  };
  const getOrientedWalk = direction.orientWalks(getWalk);
  for (const stop of space[direction.targetStops]) {
    const walk = getOrientedWalk(stop, null);
    if (!walk) continue;
    relaxExit(
      relaxation,
      stop.index,
      parts.time * walk.requiredSec + parts.penalty * walk.penaltySec
    );
  }
  for (let rideCount = 0; rideCount < MAX_RIDE_COUNT; rideCount++) {
    relaxTransfers(
      relaxation,
      WALKING_SPEED_MPS[query.preferences.walkingPace]
    );
    relaxation.isMarkedByPattern.forEach((isMarked, patternIndex) => {
      if (isMarked) relaxPattern(relaxation, patternIndex, maxCostSec, 0);
    });
    relaxation.isMarkedByPattern.fill(0);
  }
  return relaxation;
}
