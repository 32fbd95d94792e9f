// Precomputed costs to and from a few nodes, for the ALT lower bound (Goldberg and
// Harrelson, 2005). ALT calls these nodes landmarks; here a landmark is what a cane finds.

import { getPlaneDistanceM, type PlanePoint } from '@shoreline/shared';
import FlatQueue from 'flatqueue';
import { getArmEdge } from '../graph/edges';
import { NO_INDEX } from '../graph/streetData';
import { getArcCostM, listNodeArcs, type Arcs } from './arcs';
import { BASE_WEIGHTS } from './costModel';
import { getTransitionCostM, type Transitions } from './transitions';

const ANCHOR_COUNT = 16;
/** Sampling makes an anchor on an outlying way of the extract unlikely. */
const SAMPLE_SIZE = 150;
const MAX_STORED_COST_M = 0xffff;

/** A value for the end of each arc, such that `cost(a, b) >= potential[a] - potential[b]` under BASE_WEIGHTS. */
export type Potential = Uint16Array;

/** Returns nodes of the connected network that are far from one another. */
export function selectAnchors(
  arcs: Arcs,
  componentByEdge: Int32Array
): number[] {
  const connectedNodes = arcs.endNodeByArc.filter(
    (_node, arc) => componentByEdge[getArmEdge(arcs.armByArc[arc])] !== NO_INDEX
  );
  const stride = Math.ceil(connectedNodes.length / SAMPLE_SIZE);
  const sample = [
    ...new Set(connectedNodes.filter((_node, index) => index % stride === 0)),
  ];
  const getPoint = (node: number): PlanePoint => ({
    eastM: arcs.xByNode[node],
    northM: arcs.yByNode[node],
  });
  const anchors = sample.slice(0, 1);
  while (anchors.length < Math.min(ANCHOR_COUNT, sample.length)) {
    const distancesM = sample.map(node =>
      Math.min(
        ...anchors.map(anchor =>
          getPlaneDistanceM(getPoint(node), getPoint(anchor))
        )
      )
    );
    anchors.push(sample[distancesM.indexOf(Math.max(...distancesM))]);
  }
  return anchors;
}

/** Returns a Dijkstra search for the cost from a node to the end of every arc. Turning back is allowed, so that dead ends have a cost in both directions. */
function createCostSearch(
  arcs: Arcs,
  transitions: Transitions,
  arcCostsM: Float32Array
) {
  const { arcCount, costMByNode, endNodeByArc, firstArcByNode } = arcs;
  // A search follows each transition at most once.
  const queueCapacity = arcCount + transitions.turnCostsM.length;
  const queue = new FlatQueue<number>(queueCapacity, Float32Array);
  return (startNode: number): Float32Array => {
    const costsM = new Float32Array(arcCount).fill(Infinity);
    const isExpandedByArc = new Uint8Array(arcCount);
    for (const arc of listNodeArcs(arcs, startNode)) {
      costsM[arc] = arcCostsM[arc];
      queue.push(arc, costsM[arc]);
    }
    for (let arc = queue.pop(); arc !== undefined; arc = queue.pop()) {
      if (isExpandedByArc[arc]) continue;
      isExpandedByArc[arc] = 1;
      const node = endNodeByArc[arc];
      const nodeCostM = costsM[arc] + costMByNode[node];
      const endArc = firstArcByNode[node + 1];
      for (let nextArc = firstArcByNode[node]; nextArc < endArc; nextArc++) {
        const costM =
          nodeCostM +
          getTransitionCostM(transitions, BASE_WEIGHTS, arc, nextArc) +
          arcCostsM[nextArc];
        if (costM >= costsM[nextArc]) continue;
        costsM[nextArc] = costM;
        queue.push(nextArc, costM);
      }
    }
    return costsM;
  };
}

/** Returns two potentials for each anchor: from the cost of walking to it, and from the cost of walking away from it. */
export function computePotentials(
  arcs: Arcs,
  transitions: Transitions,
  anchors: number[]
): Potential[] {
  const { arcCount, reverseArcByArc } = arcs;
  const arcCostsM = arcs.lengthMByArc.map((_lengthM, arc) =>
    getArcCostM(arcs, BASE_WEIGHTS, arc)
  );
  const computeCostsFrom = createCostSearch(arcs, transitions, arcCostsM);
  return anchors.flatMap(anchor => {
    const costsM = computeCostsFrom(anchor);
    const inward = new Uint16Array(arcCount);
    const outward = new Uint16Array(arcCount);
    for (let arc = 0; arc < arcCount; arc++) {
      if (costsM[arc] === Infinity) continue;
      outward[arc] = Math.max(0, MAX_STORED_COST_M - costsM[arc]);
      // Costs are symmetric, so the walk to the anchor is the walk from it in reverse.
      inward[reverseArcByArc[arc]] = Math.min(
        costsM[arc] - arcCostsM[arc],
        MAX_STORED_COST_M
      );
    }
    return [inward, outward];
  });
}
