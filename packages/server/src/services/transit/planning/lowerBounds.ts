// The least time, penalty and ride count that remain from each node to the target of a search,
// with no waiting. They let the search skip the parts of a network that cannot lead to a good journey.

import { WALKING_SPEED_MPS } from '@shoreline/shared';
import { MAX_LINK_COUNT } from '../inSeatTransfers';
import { getPatternIndex, NO_CALL } from '../network/callTable';
import {
  getMaxCostSec,
  getMaxElapsedSec,
  getMinTransferPenaltySec,
  MAX_RIDE_COUNT,
  TRANSFER_MARGIN_SEC,
} from './journeyRules';
import {
  DIRECTION_BY_TIME_TYPE,
  type SearchDirection,
} from './searchDirection';
import type { SearchSpace } from './searchSpace';
import type { GetWalk, Journey, JourneyQuery } from './types';

const UNREACHABLE = 0xffff;

/** By node. */
export interface LowerBounds {
  timesSec: Uint16Array;
  penaltiesSec: Uint16Array;
  rideCounts: Uint8Array;
}

interface Relaxation extends LowerBounds {
  space: SearchSpace;
  direction: SearchDirection;
  maxElapsedSec: number;
  maxCostSec: number;
  rideCount: number;
  /** 1 for a node whose bounds have decreased since it was last followed. */
  isMarkedByNode: Uint8Array;
}

export function createZeroBounds({ nodeCount }: SearchSpace): LowerBounds {
  return {
    timesSec: new Uint16Array(nodeCount),
    penaltiesSec: new Uint16Array(nodeCount),
    rideCounts: new Uint8Array(nodeCount),
  };
}

function relaxNode(
  relaxation: Relaxation,
  node: number,
  timeSec: number,
  penaltySec: number
): void {
  const { timesSec, penaltiesSec } = relaxation;
  const isImprovement =
    (timeSec < timesSec[node] || penaltySec < penaltiesSec[node]) &&
    timeSec <= relaxation.maxElapsedSec &&
    timeSec + penaltySec < relaxation.maxCostSec;
  if (!isImprovement) return;
  if (timesSec[node] === UNREACHABLE) {
    relaxation.rideCounts[node] = relaxation.rideCount;
  }
  timesSec[node] = Math.min(timesSec[node], timeSec);
  penaltiesSec[node] = Math.min(penaltiesSec[node], penaltySec);
  relaxation.isMarkedByNode[node] = 1;
}

/** The initial `timeSec` and `penaltySec` are for a passenger who stays on board at the pattern's end, for `linkCount` more trips. */
function relaxPattern(
  relaxation: Relaxation,
  patternIndex: number,
  timeSec = UNREACHABLE,
  penaltySec = UNREACHABLE,
  linkCount = 0
): void {
  const { timesSec, penaltiesSec, space } = relaxation;
  const { callTable, firstExitNode, firstCallNode } = space;
  const { firstCallByPattern, stopByCall, minOffsetSecByCall } = callTable;
  const { sign, sourceLink } = relaxation.direction;
  const firstCall = firstCallByPattern[patternIndex];
  const lastCall = firstCallByPattern[patternIndex + 1] - 1;
  let call = sign > 0 ? lastCall : firstCall;
  let offsetSec = minOffsetSecByCall[call];
  for (; call >= firstCall && call <= lastCall; call -= sign) {
    const stopIndex = stopByCall[call];
    timeSec += Math.abs(offsetSec - minOffsetSecByCall[call]);
    offsetSec = minOffsetSecByCall[call];
    const node = firstCallNode + call;
    if (timeSec < timesSec[node] || penaltySec < penaltiesSec[node]) {
      relaxNode(relaxation, node, timeSec, penaltySec);
      relaxNode(relaxation, stopIndex, timeSec, penaltySec);
    }
    timeSec = Math.min(timeSec, timesSec[firstExitNode + stopIndex]);
    penaltySec = Math.min(penaltySec, penaltiesSec[firstExitNode + stopIndex]);
  }
  if (linkCount === MAX_LINK_COUNT) return;
  if (!callTable.isLinkedByPattern[patternIndex]) return;
  const { linkedPatterns } = callTable.patterns[patternIndex];
  for (const pattern of linkedPatterns[sourceLink]) {
    const linkedIndex = getPatternIndex(callTable, pattern);
    relaxPattern(relaxation, linkedIndex, timeSec, penaltySec, linkCount + 1);
  }
}

/** Relaxes each pattern that is in service and has a marked exit. */
function relaxRides(relaxation: Relaxation): void {
  const { space, isMarkedByNode } = relaxation;
  const { firstExitNode } = space;
  const { firstCallByStop, nextCallByCall, patternByCall } = space.callTable;
  const isPendingByPattern = space.mayHaveRunsByPattern.slice();
  for (let stopIndex = 0; stopIndex < firstExitNode; stopIndex++) {
    if (!isMarkedByNode[firstExitNode + stopIndex]) continue;
    isMarkedByNode[firstExitNode + stopIndex] = 0;
    for (
      let call = firstCallByStop[stopIndex];
      call !== NO_CALL;
      call = nextCallByCall[call]
    ) {
      const patternIndex = patternByCall[call];
      if (!isPendingByPattern[patternIndex]) continue;
      isPendingByPattern[patternIndex] = 0;
      relaxPattern(relaxation, patternIndex);
    }
  }
}

/** Relaxes the exits from which a passenger can walk to the entry at `stopIndex`. */
function relaxTransfers(
  relaxation: Relaxation,
  stopIndex: number,
  secPerM: number
): void {
  const { neighbors, firstExitNode } = relaxation.space;
  const {
    firstEdgeByStop,
    stopIndexByEdge,
    distanceMByEdge,
    isUnguidedByEdge,
  } = neighbors;
  const timeSec = relaxation.timesSec[stopIndex] + TRANSFER_MARGIN_SEC;
  const penaltySec = relaxation.penaltiesSec[stopIndex];
  const endEdge = firstEdgeByStop[stopIndex + 1];
  relaxation.isMarkedByNode[stopIndex] = 0;
  for (let edge = firstEdgeByStop[stopIndex]; edge < endEdge; edge++) {
    const walkSec = Math.floor(distanceMByEdge[edge] * secPerM);
    relaxNode(
      relaxation,
      firstExitNode + stopIndexByEdge[edge],
      timeSec + walkSec,
      penaltySec + getMinTransferPenaltySec(walkSec, isUnguidedByEdge[edge])
    );
  }
}

/** Works back from the target, one ride in each round, with the final walks at their estimates. */
export function computeLowerBounds(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk
): LowerBounds {
  const direction = DIRECTION_BY_TIME_TYPE[query.time.type];
  const bounds = createZeroBounds(space);
  const relaxation = {
    space,
    direction,
    maxElapsedSec: getMaxElapsedSec(query),
    maxCostSec: getMaxCostSec(query),
    rideCount: 0,
    isMarkedByNode: new Uint8Array(space.nodeCount),
    timesSec: bounds.timesSec.fill(UNREACHABLE),
    penaltiesSec: bounds.penaltiesSec.fill(UNREACHABLE),
    rideCounts: bounds.rideCounts,
  };
  relaxNode(relaxation, space.targetNode, 0, 0);
  const getOrientedWalk = direction.orientWalks(getWalk);
  for (const stop of space[direction.targetStops]) {
    const walk = getOrientedWalk(stop, null);
    const node = space.firstExitNode + stop.index;
    if (walk) relaxNode(relaxation, node, walk.requiredSec, walk.penaltySec);
  }
  const secPerM = 1 / WALKING_SPEED_MPS[query.preferences.walkingPace];
  while (relaxation.rideCount < MAX_RIDE_COUNT) {
    for (let node = 0; node < space.firstExitNode; node++) {
      if (relaxation.isMarkedByNode[node])
        relaxTransfers(relaxation, node, secPerM);
    }
    relaxation.rideCount++;
    relaxRides(relaxation);
  }
  return bounds;
}

/** Returns `bounds` for a search that exits only near the target and the lines of `journeys`. It can still ride any line. */
export function narrowBounds(
  bounds: LowerBounds,
  { neighbors, firstExitNode, targetNode }: SearchSpace,
  journeys: Journey[]
): LowerBounds {
  const timesSec = bounds.timesSec.slice();
  for (let node = firstExitNode; node < targetNode; node++) {
    if (bounds.rideCounts[node] > 0) timesSec[node] = UNREACHABLE;
  }
  const { firstEdgeByStop, stopIndexByEdge } = neighbors;
  const stopIndexes = journeys
    .flatMap(({ rides }) => rides.flatMap(ride => ride.runs))
    .flatMap(run => run.trip.pattern.calls.map(call => call.stop.index));
  for (const index of new Set(stopIndexes)) {
    const endEdge = firstEdgeByStop[index + 1];
    for (let edge = firstEdgeByStop[index]; edge < endEdge; edge++) {
      const node = firstExitNode + stopIndexByEdge[edge];
      timesSec[node] = bounds.timesSec[node];
    }
  }
  return { ...bounds, timesSec };
}
