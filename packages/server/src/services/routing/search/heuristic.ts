// Lower bounds on the cost that remains to a target. Straight-line distance ignores
// crossings and turns, so it is combined with the ALT bound (Goldberg and Harrelson, 2005):
// cost(arc, target) >= cost(arc, anchor) - cost(target, anchor), for anchors around the region.

import { getArmEdge, listRange } from '../graph/edges';
import { getPlanarDistanceM, offsetPoint } from '../graph/planarGeometry';
import { NO_INDEX } from '../graph/streetData';
import { getArcCostM, getTransitionCostM } from './arcCosts';
import { listNodeArcs, type Arcs } from './arcs';
import { BASE_WEIGHTS, type CostWeights } from './costModel';
import type { PathFinder, Terminal } from './PathFinder';

const ANCHOR_COUNT = 12;
/** A search uses only the anchors that bound it best at its source. */
const ACTIVE_ANCHOR_COUNT = 3;
const MAX_STORED_COST_M = 0xffff;

/** For each anchor, the cost under BASE_WEIGHTS from the end of each arc to that anchor. */
export type AnchorCosts = Uint16Array[];

function findOutermostNode(
  arcs: Arcs,
  nodes: Uint32Array,
  bearingDeg: number
): number {
  const { x, y } = offsetPoint({ x: 0, y: 0 }, 1, bearingDeg);
  const getReachM = (node: number) =>
    arcs.xByNode[node] * x + arcs.yByNode[node] * y;
  return nodes.reduce((outermost, node) =>
    getReachM(node) > getReachM(outermost) ? node : outermost
  );
}

export function computeAnchorCosts(
  arcs: Arcs,
  pathFinder: PathFinder,
  componentByEdge: Int32Array
): AnchorCosts {
  const connectedNodes = arcs.endNodeByArc.filter(
    (_node, arc) => componentByEdge[getArmEdge(arcs.armByArc[arc])] !== NO_INDEX
  );
  return listRange(0, ANCHOR_COUNT).map(index => {
    const bearingDeg = (360 * index) / ANCHOR_COUNT;
    const anchor = findOutermostNode(arcs, connectedNodes, bearingDeg);
    const outwardCostsM = pathFinder.computeCostsFrom(anchor);
    const costMByArc = new Uint16Array(arcs.arcCount);
    // Costs are symmetric, so the walk to the anchor is the walk from it in reverse.
    arcs.reverseArcByArc.forEach((reverseArc, arc) => {
      const costM =
        outwardCostsM[reverseArc] - getArcCostM(arcs, BASE_WEIGHTS, reverseArc);
      if (costM < Infinity)
        costMByArc[arc] = Math.min(costM, MAX_STORED_COST_M);
    });
    return costMByArc;
  });
}

/** Returns each arc that leads onto a target's arc, with the cost from its end to the destination. */
function listApproaches(arcs: Arcs, targets: Terminal[]) {
  return targets.flatMap(target => {
    const entryNode = arcs.endNodeByArc[arcs.reverseArcByArc[target.arc]];
    const finalCostM =
      target.fraction * getArcCostM(arcs, BASE_WEIGHTS, target.arc) +
      target.costM;
    return listNodeArcs(arcs, entryNode)
      .map(nodeArc => {
        const arc = arcs.reverseArcByArc[nodeArc];
        const costM = getTransitionCostM(arcs, BASE_WEIGHTS, arc, target.arc);
        return { arc, remainingCostM: costM + finalCostM };
      })
      .filter(({ remainingCostM }) => Number.isFinite(remainingCostM));
  });
}

interface HeuristicOptions {
  sources: Terminal[];
  targets: Terminal[];
  weights: CostWeights;
  /** Above 1, the search is faster and its path can cost up to this multiple of the optimum. */
  inflationFactor: number;
}

/** Returns a function that estimates the cost from the end of an arc to the nearest target. */
export function createHeuristic(
  arcs: Arcs,
  anchorCosts: AnchorCosts,
  { sources, targets, weights, inflationFactor }: HeuristicOptions
): (arc: number) => number {
  const approaches = listApproaches(arcs, targets);
  const connectorCostM = Math.min(...targets.map(({ costM }) => costM));
  const anchors = anchorCosts
    .map(costMByArc => {
      const offsetM =
        connectorCostM +
        Math.max(
          ...approaches.map(
            ({ arc, remainingCostM }) => costMByArc[arc] - remainingCostM
          )
        );
      return {
        costMByArc,
        offsetM,
        boundM: costMByArc[sources[0].arc] - offsetM,
      };
    })
    .sort((first, second) => second.boundM - first.boundM)
    .slice(0, ACTIVE_ANCHOR_COUNT);
  const anchorScale = Math.min(1, ...Object.values(weights));
  const { x: centerX, y: centerY } = targets[0].point;
  const radiusM = Math.max(
    ...targets.map(({ point }) => getPlanarDistanceM(targets[0].point, point))
  );

  return arc => {
    const node = arcs.endNodeByArc[arc];
    const deltaX = arcs.xByNode[node] - centerX;
    const deltaY = arcs.yByNode[node] - centerY;
    let boundM = Math.max(
      0,
      Math.sqrt(deltaX * deltaX + deltaY * deltaY) - radiusM
    );
    for (const { costMByArc, offsetM } of anchors) {
      boundM = Math.max(boundM, (costMByArc[arc] - offsetM) * anchorScale);
    }
    return boundM * inflationFactor + connectorCostM;
  };
}
