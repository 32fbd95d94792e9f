// An arc is one direction of travel along an edge. A road has an arc for each
// side in each direction, so every route has a defined side of the street.

import {
  getOppositeSide,
  getPlaneBearingDeg,
  type Side,
} from '@shoreline/shared';
import { range } from 'd3-array';
import {
  getArmEdge,
  getArmWay,
  getOppositeArm,
  getSidewalkState,
  isForwardArm,
  listArmPoints,
} from '../graph/edges';
import { simplifyPoints } from '../graph/simplifyPoints';
import { NO_INDEX, type WayAttributes } from '../graph/streetData';
import {
  getEdgeLengthM,
  getNodePoint,
  isOnRoadCenterline,
  type StreetGraph,
} from '../graph/streetGraph';
import {
  getNodeCostM,
  getStairsCostM,
  getTurnCostM,
  getTurnFraction,
  getWayCostPerM,
  type CostWeights,
} from './costModel';
import {
  createJunction,
  getSector,
  listArmsBetween,
  sumCrossingCostM,
} from './sectors';

/** Smaller deviations within an edge do not count as bends. */
const BEND_TOLERANCE_M = 2;
const ROAD_SIDES = [null, 'left', 'right'] as const;

function listRoadSides(way: WayAttributes): (Side | null)[] {
  if (!way.isWalkable) return [];
  return way.road ? ['left', 'right'] : [null];
}

function allocateArcs(graph: StreetGraph) {
  const { nodeCount } = graph;
  const arcCount = graph.sortedArms.reduce(
    (count, arm) => count + listRoadSides(getArmWay(graph, arm)).length,
    0
  );
  return {
    arcCount,
    /** The arcs that leave a node are consecutive. */
    firstArcByNode: new Uint32Array(nodeCount + 1),
    xByNode: new Float32Array(nodeCount),
    yByNode: new Float32Array(nodeCount),
    costMByNode: new Float32Array(nodeCount),
    /** Cost of crossing every road at the node. */
    circuitCostMByNode: new Float32Array(nodeCount),
    armByArc: new Uint32Array(arcCount),
    /** Index into ROAD_SIDES. */
    roadSideByArc: new Uint8Array(arcCount),
    /** The arc on the same edge and side in the opposite direction. */
    reverseArcByArc: new Uint32Array(arcCount),
    endNodeByArc: new Uint32Array(arcCount),
    /** A sector's id is the first arc that leaves it. */
    endSectorIdByArc: new Uint32Array(arcCount),
    startBearingDegByArc: new Uint16Array(arcCount),
    endBearingDegByArc: new Uint16Array(arcCount),
    /** Cost of crossing clockwise from sector 0 of the node to the arc's sector. */
    startSectorCostMByArc: new Float32Array(arcCount),
    endSectorCostMByArc: new Float32Array(arcCount),
    lengthMByArc: new Float32Array(arcCount),
    /** Infinity against the direction of a one-way path, and for a path on a road's centerline. */
    wayCostMByArc: new Float32Array(arcCount),
    turnCostMByArc: new Uint8Array(arcCount),
    bendCostMByArc: new Float32Array(arcCount),
    stairsCostMByArc: new Uint16Array(arcCount),
    /** 1 for a railway platform, and where access to the way or to the start node depends on time. */
    isConditionalByArc: new Uint8Array(arcCount),
  };
}

export type Arcs = ReturnType<typeof allocateArcs>;

/** Returns the walker's side that the centerline is on, or null for an arc that is not a road. */
export function getArcRoadSide(arcs: Arcs, arc: number): Side | null {
  return ROAD_SIDES[arcs.roadSideByArc[arc]];
}

export function listNodeArcs(arcs: Arcs, node: number): number[] {
  return range(arcs.firstArcByNode[node], arcs.firstArcByNode[node + 1]);
}

export function getArcCostM(
  arcs: Arcs,
  weights: CostWeights,
  arc: number
): number {
  const stairsCostM = arcs.stairsCostMByArc[arc];
  return (
    arcs.lengthMByArc[arc] +
    arcs.wayCostMByArc[arc] * weights.way +
    arcs.bendCostMByArc[arc] * weights.turn +
    (stairsCostM > 0 ? stairsCostM * weights.stairs : 0)
  );
}

export function findArc(
  graph: StreetGraph,
  arcs: Arcs,
  arm: number,
  roadSide: Side | null
): number {
  const node = graph.nodeByArm[arm];
  const endArc = arcs.firstArcByNode[node + 1];
  for (let arc = arcs.firstArcByNode[node]; arc < endArc; arc += 1) {
    if (arcs.armByArc[arc] === arm && getArcRoadSide(arcs, arc) === roadSide) {
      return arc;
    }
  }
  return NO_INDEX;
}

function writeArcShape(graph: StreetGraph, arcs: Arcs, arc: number): void {
  const arm = arcs.armByArc[arc];
  const points = simplifyPoints(listArmPoints(graph, arm), BEND_TOLERANCE_M);
  const bearingsDeg = points
    .slice(1)
    .map((point, index) => getPlaneBearingDeg(points[index], point));
  arcs.endNodeByArc[arc] = graph.nodeByArm[getOppositeArm(arm)];
  arcs.lengthMByArc[arc] = getEdgeLengthM(graph, getArmEdge(arm));
  arcs.turnCostMByArc[arc] = getTurnCostM(
    getArmWay(graph, arm),
    arcs.lengthMByArc[arc]
  );
  arcs.startBearingDegByArc[arc] = bearingsDeg[0];
  arcs.endBearingDegByArc[arc] = bearingsDeg[bearingsDeg.length - 1];
  for (let index = 1; index < bearingsDeg.length; index += 1) {
    arcs.bendCostMByArc[arc] +=
      arcs.turnCostMByArc[arc] *
      getTurnFraction(bearingsDeg[index - 1], bearingsDeg[index]);
  }
}

function writeArcCosts(graph: StreetGraph, arcs: Arcs, arc: number): void {
  const arm = arcs.armByArc[arc];
  const way = getArmWay(graph, arm);
  const isForward = isForwardArm(arm);
  const isLeftOfWay = (getArcRoadSide(arcs, arc) === 'right') === isForward;
  const sidewalkState = getSidewalkState(
    graph,
    getArmEdge(arm),
    isLeftOfWay ? 'left' : 'right'
  );
  const isWrongWay = way.footDirection === (isForward ? 'backward' : 'forward');
  arcs.wayCostMByArc[arc] =
    isWrongWay || isOnRoadCenterline(graph, arm)
      ? Infinity
      : arcs.lengthMByArc[arc] * getWayCostPerM(way, sidewalkState);
  arcs.stairsCostMByArc[arc] = getStairsCostM(way);
  const isConditional =
    way.isRailPlatform ||
    way.schedule ||
    graph.attributesByNode.get(graph.nodeByArm[arm])?.schedule;
  arcs.isConditionalByArc[arc] = isConditional ? 1 : 0;
}

function writeNode(
  graph: StreetGraph,
  arcs: Arcs,
  startSectorIdByArc: Uint32Array,
  node: number
): void {
  const junction = createJunction(graph, node);
  const { eastM, northM } = getNodePoint(graph, node);
  arcs.xByNode[node] = eastM;
  arcs.yByNode[node] = northM;
  arcs.circuitCostMByNode[node] = sumCrossingCostM(junction.roadArms);
  const ways = junction.arms.map(arm => getArmWay(graph, arm));

  arcs.costMByNode[node] = getNodeCostM(
    graph.attributesByNode.get(node) ?? {},
    ways
  );
  const idBySector: number[] = [];
  let arc = arcs.firstArcByNode[node];
  for (const arm of junction.arms) {
    for (const roadSide of listRoadSides(getArmWay(graph, arm))) {
      const sector = getSector(junction, arm, roadSide);
      idBySector[sector] ??= arc;
      startSectorIdByArc[arc] = idBySector[sector];
      arcs.armByArc[arc] = arm;
      arcs.roadSideByArc[arc] = ROAD_SIDES.indexOf(roadSide);
      arcs.startSectorCostMByArc[arc] = sumCrossingCostM(
        listArmsBetween(junction, 0, sector)
      );
      writeArcShape(graph, arcs, arc);
      writeArcCosts(graph, arcs, arc);
      arc += 1;
    }
  }
  arcs.firstArcByNode[node + 1] = arc;
}

export function createArcs(graph: StreetGraph): Arcs {
  const arcs = allocateArcs(graph);
  const startSectorIdByArc = new Uint32Array(arcs.arcCount);
  for (let node = 0; node < graph.nodeCount; node += 1) {
    writeNode(graph, arcs, startSectorIdByArc, node);
  }
  arcs.armByArc.forEach((arm, arc) => {
    const roadSide = getArcRoadSide(arcs, arc);
    const reverseArc = findArc(
      graph,
      arcs,
      getOppositeArm(arm),
      roadSide && getOppositeSide(roadSide)
    );
    arcs.reverseArcByArc[arc] = reverseArc;
    arcs.endSectorIdByArc[arc] = startSectorIdByArc[reverseArc];
    arcs.endSectorCostMByArc[arc] = arcs.startSectorCostMByArc[reverseArc];
  });
  return arcs;
}
