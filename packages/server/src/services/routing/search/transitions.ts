// A transition passes through a node, from an arc that ends there to an arc that leaves it.

import { getArmWay, getOppositeArm } from '../graph/edges';
import { findThroughArm, type StreetGraph } from '../graph/streetGraph';
import { isCycleway } from '../graph/wayKinds';
import type { Arcs } from './arcs';
import {
  CROSSING_TURN_COST_M,
  CYCLEWAY_CROSSING_COST_M,
  getTurnFraction,
  type CostWeights,
} from './costModel';

/** A change of side with a reversal of direction costs more than its two turns. */
const REVERSAL_TURN_COUNT = 3;

/** The costs from `arc` to `nextArc` are at index `baseIndexByArc[arc] + nextArc`. */
export interface Transitions {
  baseIndexByArc: Int32Array;
  crossingCostsM: Uint16Array;
  turnCostsM: Float32Array;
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

function computeTurnCostM(arcs: Arcs, arc: number, nextArc: number): number {
  return (
    countTurns(arcs, arc, nextArc) *
    Math.min(arcs.turnCostMByArc[arc], arcs.turnCostMByArc[nextArc])
  );
}

/** Returns the cost of the lower-cost direction around the node. */
function computeCrossingCostM(
  arcs: Arcs,
  arc: number,
  nextArc: number
): number {
  const circuitCostM = arcs.circuitCostMByNode[arcs.endNodeByArc[arc]];
  const sectorDifferenceM = Math.abs(
    arcs.startSectorCostMByArc[nextArc] - arcs.endSectorCostMByArc[arc]
  );
  const costM = Math.min(sectorDifferenceM, circuitCostM - sectorDifferenceM);
  // computeTurnCostM already has any turn at the first curb.
  return Math.max(0, costM - CROSSING_TURN_COST_M);
}

function computeCyclewayCostM(
  graph: StreetGraph,
  { armByArc }: Arcs,
  arc: number,
  nextArc: number
): number {
  const backArm = getOppositeArm(armByArc[arc]);
  const crossedArm = findThroughArm(
    graph,
    backArm,
    armByArc[nextArc],
    isCycleway
  );
  return crossedArm === undefined ? 0 : CYCLEWAY_CROSSING_COST_M;
}

export function createTransitions(graph: StreetGraph, arcs: Arcs): Transitions {
  const cyclewayNodes = new Set(
    graph.nodeByArm.filter((_node, arm) => isCycleway(getArmWay(graph, arm)))
  );
  const { endNodeByArc, firstArcByNode } = arcs;
  const transitionCount = endNodeByArc.reduce(
    (count, node) => count + firstArcByNode[node + 1] - firstArcByNode[node],
    0
  );
  const baseIndexByArc = new Int32Array(arcs.arcCount);
  const crossingCostsM = new Uint16Array(transitionCount);
  const turnCostsM = new Float32Array(transitionCount);
  let index = 0;
  endNodeByArc.forEach((node, arc) => {
    baseIndexByArc[arc] = index - firstArcByNode[node];
    const endArc = firstArcByNode[node + 1];
    const hasCycleway = cyclewayNodes.has(node);
    for (let nextArc = firstArcByNode[node]; nextArc < endArc; nextArc += 1) {
      crossingCostsM[index] =
        computeCrossingCostM(arcs, arc, nextArc) +
        (hasCycleway ? computeCyclewayCostM(graph, arcs, arc, nextArc) : 0);
      turnCostsM[index] = computeTurnCostM(arcs, arc, nextArc);
      index += 1;
    }
  });
  return { baseIndexByArc, crossingCostsM, turnCostsM };
}

/** Returns the cost of the turn and the crossings between two arcs, without the cost of their node. */
export function getTransitionCostM(
  { baseIndexByArc, crossingCostsM, turnCostsM }: Transitions,
  weights: CostWeights,
  arc: number,
  nextArc: number
): number {
  const index = baseIndexByArc[arc] + nextArc;
  return (
    crossingCostsM[index] * weights.crossing + turnCostsM[index] * weights.turn
  );
}
