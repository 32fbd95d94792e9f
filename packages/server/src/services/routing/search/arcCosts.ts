import { getOppositeArm } from '../graph/edges';
import type { Arcs } from './arcs';
import { getTurnCostM, TURN_COST_M, type CostWeights } from './costModel';

/** The direction of a shorter edge, such as a curb ramp, says little about the turn that a walker makes. */
const MIN_FULL_TURN_LENGTH_M = 5;
const SHORT_EDGE_TURN_RATIO = 0.4;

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

function getManeuverCostM(arcs: Arcs, arc: number, nextArc: number): number {
  const roadSide = arcs.roadSideByArc[arc];
  const nextRoadSide = arcs.roadSideByArc[nextArc];
  const changesSide = roadSide && nextRoadSide && roadSide !== nextRoadSide;
  const turnCostM = getTurnCostM(
    arcs.endBearingDegByArc[arc],
    arcs.startBearingDegByArc[nextArc]
  );
  // Changing sides takes one turn at a corner, and two on a straight road.
  if (changesSide)
    return arcs.armByArc[nextArc] === getOppositeArm(arcs.armByArc[arc])
      ? 2 * TURN_COST_M
      : 2 * TURN_COST_M - turnCostM;
  const shorterLengthM = Math.min(
    arcs.lengthMByArc[arc],
    arcs.lengthMByArc[nextArc]
  );
  return shorterLengthM < MIN_FULL_TURN_LENGTH_M
    ? turnCostM * SHORT_EDGE_TURN_RATIO
    : turnCostM;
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
  return (
    arcs.costMByNode[node] +
    crossingCostM * weights.crossing +
    getManeuverCostM(arcs, arc, nextArc) * weights.turn
  );
}
