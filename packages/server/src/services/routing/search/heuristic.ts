// Lower bounds on the cost that remains to a target. Straight-line distance ignores
// crossings and turns, so it is combined with the anchors' potentials, which include them.

import { getPlaneDistanceM, type PlanePoint } from '@shoreline/shared';
import type { WalkingNetwork } from '../walkingNetwork';
import type { Potential } from './anchors';
import { getArcCostM, listNodeArcs, type Arcs } from './arcs';
import { BASE_WEIGHTS, type CostWeights } from './costModel';
import type { Terminal } from './pathFinder';
import { getTransitionCostM } from './transitions';

/** A request uses only the potentials that bound it best at its source. */
const ACTIVE_POTENTIAL_COUNT = 8;

/** The part of the heuristic that all searches of one request share. */
export interface Goal {
  /** A circle that contains every target. */
  center: PlanePoint;
  radiusM: number;
  connectorCostM: number;
  /** `potential[arc] - offsetM` bounds the cost from `arc` to every target. */
  bounds: { potential: Potential; offsetM: number }[];
}

interface Approach {
  arc: number;
  remainingCostM: number;
}

/** Returns each arc that leads onto a target's arc, with the cost from its end to the destination. */
function listApproaches(
  { arcs, transitions }: WalkingNetwork,
  targets: Terminal[]
): Approach[] {
  const approaches: Approach[] = [];
  for (const target of targets) {
    const entryNode = arcs.endNodeByArc[arcs.reverseArcByArc[target.arc]];
    const finalCostM =
      arcs.costMByNode[entryNode] +
      target.fraction * getArcCostM(arcs, BASE_WEIGHTS, target.arc) +
      target.costM;
    for (const nodeArc of listNodeArcs(arcs, entryNode)) {
      const arc = arcs.reverseArcByArc[nodeArc];
      const remainingCostM =
        getTransitionCostM(transitions, BASE_WEIGHTS, arc, target.arc) +
        finalCostM;
      if (Number.isFinite(remainingCostM)) {
        approaches.push({ arc, remainingCostM });
      }
    }
  }
  return approaches;
}

export function createGoal(
  network: WalkingNetwork,
  source: Terminal,
  targets: Terminal[]
): Goal {
  const approaches = listApproaches(network, targets);
  const connectorCostM = Math.min(...targets.map(({ costM }) => costM));
  const bounds = network.potentials
    .map(potential => {
      let offsetM = -Infinity;
      for (const { arc, remainingCostM } of approaches) {
        offsetM = Math.max(
          offsetM,
          potential[arc] - remainingCostM + connectorCostM
        );
      }
      return { potential, offsetM, boundM: potential[source.arc] - offsetM };
    })
    .sort((first, second) => second.boundM - first.boundM)
    .slice(0, ACTIVE_POTENTIAL_COUNT);
  const center = targets[0].point;
  const radiusM = Math.max(
    ...targets.map(({ point }) => getPlaneDistanceM(center, point))
  );
  return { center, radiusM, connectorCostM, bounds };
}

/** Potentials are computed under BASE_WEIGHTS, so lower weights scale them down. */
export function getPotentialScale({
  way,
  crossing,
  turn,
  stairs,
}: CostWeights): number {
  return Math.min(1, way, crossing, turn, stairs);
}

/** Returns a lower bound on the cost from the end of `arc` to a target, without the connector. */
export function estimateCostM(
  arcs: Arcs,
  { center, radiusM, bounds }: Goal,
  potentialScale: number,
  arc: number
): number {
  const node = arcs.endNodeByArc[arc];
  const deltaEastM = arcs.xByNode[node] - center.eastM;
  const deltaNorthM = arcs.yByNode[node] - center.northM;
  const distanceM = Math.max(
    0,
    Math.sqrt(deltaEastM * deltaEastM + deltaNorthM * deltaNorthM) - radiusM
  );
  let baseCostM = distanceM;
  for (let index = 0; index < bounds.length; index += 1) {
    const boundM = bounds[index].potential[arc] - bounds[index].offsetM;
    if (boundM > baseCostM) baseCostM = boundM;
  }
  // Distance has a weight of 1 in every profile, so only the excess is scaled.
  return distanceM + (baseCostM - distanceM) * potentialScale;
}
