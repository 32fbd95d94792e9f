import { getOppositeArm } from '../graph/edges';
import type { Arcs } from './arcs';
import { getTurnFraction, type CostWeights } from './costModel';

/** Crossing a road to walk back along it is harder to follow than its two turns. */
const REVERSAL_TURN_COUNT = 3;

export function getArcCostM(
  arcs: Arcs,
  weights: CostWeights,
  arc: number
): number {
  return (
    arcs.lengthMByArc[arc] +
    arcs.wayCostMByArc[arc] * weights.way +
    arcs.bendCostMByArc[arc] * weights.turn +
    arcs.stairsCostMByArc[arc] * weights.stairs
  );
}

function countTurns(arcs: Arcs, arc: number, nextArc: number): number {
  const turnCount = getTurnFraction(
    arcs.endBearingDegByArc[arc],
    arcs.startBearingDegByArc[nextArc]
  );
  const roadSide = arcs.roadSideByArc[arc];
  const nextRoadSide = arcs.roadSideByArc[nextArc];
  if (!roadSide || !nextRoadSide) return turnCount;
  // Changing sides takes one turn at a corner, and two on a straight road.
  if (roadSide !== nextRoadSide) return 2 - turnCount;
  const isReversal =
    arcs.armByArc[nextArc] === getOppositeArm(arcs.armByArc[arc]);
  return isReversal ? REVERSAL_TURN_COUNT : turnCount;
}

/** Returns the cost of passing through the node between `arc` and `nextArc`. */
export function getTransitionCostM(
  arcs: Arcs,
  weights: CostWeights,
  arc: number,
  nextArc: number
): number {
  const node = arcs.endNodeByArc[arc];
  const sectorDifferenceM = Math.abs(
    arcs.startSectorCostMByArc[nextArc] - arcs.endSectorCostMByArc[arc]
  );
  const crossingCostM = Math.min(
    sectorDifferenceM,
    arcs.circuitCostMByNode[node] - sectorDifferenceM
  );
  const turnCostM = Math.min(
    arcs.turnCostMByArc[arc],
    arcs.turnCostMByArc[nextArc]
  );
  return (
    arcs.costMByNode[node] +
    crossingCostM * weights.crossing +
    countTurns(arcs, arc, nextArc) * turnCostM * weights.turn
  );
}
