// Precomputed costs to and from a few nodes, for the ALT lower bound (Goldberg and
// Harrelson, 2005). ALT calls these nodes landmarks; here a landmark is what a cane finds.

import { getPlaneDistanceM, type PlanePoint } from '@shoreline/shared';
import { getArmEdge } from '../graph/edges';
import { NO_INDEX } from '../graph/streetData';
import { getArcCostM, type Arcs } from './arcs';
import { BASE_WEIGHTS } from './costModel';
import type { PathFinder } from './PathFinder';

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

/** Returns the potentials from the cost of walking to `anchor` and from the cost of walking away from it. */
export function computePotentials(
  arcs: Arcs,
  pathFinder: PathFinder,
  anchor: number
): Potential[] {
  const outwardCostsM = pathFinder.computeCostsFrom(anchor);
  const inward = new Uint16Array(arcs.arcCount);
  const outward = new Uint16Array(arcs.arcCount);
  outwardCostsM.forEach((costM, arc) => {
    if (costM === Infinity) return;
    outward[arc] = Math.max(0, MAX_STORED_COST_M - costM);
    // Costs are symmetric, so the walk to the anchor is the walk from it in reverse.
    inward[arcs.reverseArcByArc[arc]] = Math.min(
      costM - getArcCostM(arcs, BASE_WEIGHTS, arc),
      MAX_STORED_COST_M
    );
  });
  return [inward, outward];
}
