// Adds adjacency, lengths and a spatial index to the stored StreetData.

import {
  getPlaneBearingDeg,
  type Obstacle,
  type PlanePoint,
  type Side,
} from '@shoreline/shared';
import Flatbush from 'flatbush';
import { indexBoundaries, type IndexedBoundaries } from './boundaries';
import {
  getArmEdge,
  getArmWay,
  getEdgeWay,
  getOppositeArm,
  getPoint,
  getSegmentLengthM,
  isForwardArm,
  listEdgeSegments,
} from './edges';
import { NO_INDEX, type StreetData, type WayAttributes } from './streetData';
import { isCycleway, isRailway, isStreet } from './wayKinds';

const CROSSROADS_ARM_COUNT = 4;

export interface StreetGraph extends StreetData {
  edgeCount: number;
  edgeByPoint: Uint32Array;
  /** Distance from the start of the point's edge. */
  edgeOffsetMByPoint: Float32Array;
  /** Direction in which the arm leaves its node. */
  bearingDegByArm: Float32Array;
  /** Every arm, grouped by node and clockwise within a node. */
  sortedArms: Uint32Array;
  firstArmIndexByNode: Uint32Array;
  spatialIndex: Flatbush;
  segmentBySpatialItem: Uint32Array;
  obstacles: IndexedBoundaries<Obstacle> | undefined;
  /** 1 where a railway or a cycleway meets the node. */
  hasRailOrCyclewayByNode: Uint8Array;
  /** 1 for each key of `guideEdgeBySquareSegment`. */
  isInSquareBySegment: Uint8Array;
}

function getArmPointIndex(data: StreetData, arm: number): number {
  const edge = getArmEdge(arm);
  return isForwardArm(arm)
    ? data.firstPointByEdge[edge]
    : data.firstPointByEdge[edge + 1] - 1;
}

function buildAdjacency(data: StreetData) {
  const { nodeByArm, nodeCount } = data;
  const bearingDegByArm = new Float32Array(nodeByArm.length).map(
    (_zero, arm) => {
      const pointIndex = getArmPointIndex(data, arm);
      return getPlaneBearingDeg(
        getPoint(data, pointIndex),
        getPoint(data, pointIndex + (isForwardArm(arm) ? 1 : -1))
      );
    }
  );
  const firstArmIndexByNode = new Uint32Array(nodeCount + 1);
  for (const node of nodeByArm) firstArmIndexByNode[node + 1] += 1;
  for (let node = 0; node < nodeCount; node += 1)
    firstArmIndexByNode[node + 1] += firstArmIndexByNode[node];
  // A counting sort by node, with an insertion sort by bearing within each node.
  const sortedArms = new Uint32Array(nodeByArm.length);
  const endIndexByNode = firstArmIndexByNode.slice();
  nodeByArm.forEach((node, arm) => {
    let index = endIndexByNode[node]++;
    while (
      index > firstArmIndexByNode[node] &&
      bearingDegByArm[sortedArms[index - 1]] > bearingDegByArm[arm]
    ) {
      sortedArms[index] = sortedArms[index - 1];
      index -= 1;
    }
    sortedArms[index] = arm;
  });
  return { bearingDegByArm, sortedArms, firstArmIndexByNode };
}

function indexSegments(data: StreetData) {
  const { xByPoint, yByPoint } = data;
  const edgeCount = data.wayByEdge.length;
  const segmentCount = xByPoint.length - edgeCount;
  const edgeByPoint = new Uint32Array(xByPoint.length);
  const edgeOffsetMByPoint = new Float32Array(xByPoint.length);
  const spatialIndex = new Flatbush(segmentCount);
  const segmentBySpatialItem = new Uint32Array(segmentCount);
  for (let edge = 0; edge < edgeCount; edge += 1) {
    for (const segment of listEdgeSegments(data, edge)) {
      edgeByPoint.fill(edge, segment, segment + 2);
      edgeOffsetMByPoint[segment + 1] =
        edgeOffsetMByPoint[segment] + getSegmentLengthM(data, segment);
      const item = spatialIndex.add(
        Math.min(xByPoint[segment], xByPoint[segment + 1]),
        Math.min(yByPoint[segment], yByPoint[segment + 1]),
        Math.max(xByPoint[segment], xByPoint[segment + 1]),
        Math.max(yByPoint[segment], yByPoint[segment + 1])
      );
      segmentBySpatialItem[item] = segment;
    }
  }
  spatialIndex.finish();
  return {
    edgeCount,
    edgeByPoint,
    edgeOffsetMByPoint,
    spatialIndex,
    segmentBySpatialItem,
  };
}

/** Lets the description of a route skip the nodes and segments that cannot have a hazard. */
function createHazardFlags(data: StreetData) {
  const hasRailOrCyclewayByNode = new Uint8Array(data.nodeCount);
  data.nodeByArm.forEach((node, arm) => {
    const way = getArmWay(data, arm);
    if (isRailway(way) || isCycleway(way)) {
      hasRailOrCyclewayByNode[node] = 1;
    }
  });
  const isInSquareBySegment = new Uint8Array(data.xByPoint.length);
  for (const segment of data.guideEdgeBySquareSegment.keys()) {
    isInSquareBySegment[segment] = 1;
  }
  return { hasRailOrCyclewayByNode, isInSquareBySegment };
}

/** The graph shares the arrays and maps of `data`. */
export function createStreetGraph(data: StreetData): StreetGraph {
  return {
    ...data,
    ...buildAdjacency(data),
    ...indexSegments(data),
    ...createHazardFlags(data),
    obstacles: data.obstacles && indexBoundaries(data.obstacles),
  };
}

export function countNodeArms(graph: StreetGraph, node: number): number {
  return graph.firstArmIndexByNode[node + 1] - graph.firstArmIndexByNode[node];
}

/** Returns the arms of `node` in clockwise order. */
export function listNodeArms(graph: StreetGraph, node: number): number[] {
  const arms: number[] = [];
  const endIndex = graph.firstArmIndexByNode[node + 1];
  for (
    let index = graph.firstArmIndexByNode[node];
    index < endIndex;
    index += 1
  ) {
    arms.push(graph.sortedArms[index]);
  }
  return arms;
}

/** Returns the other arms of a node on each side of a walker who arrives along `backArm` and leaves by `forwardArm`. */
export function listArmsBySide(
  graph: StreetGraph,
  backArm: number,
  forwardArm: number
): Record<Side, number[]> {
  const arms = listNodeArms(graph, graph.nodeByArm[forwardArm]);
  const forwardIndex = arms.indexOf(forwardArm);
  const armsBySide: Record<Side, number[]> = { left: [], right: [] };
  let sideArms = armsBySide.right;
  for (let offset = 1; offset < arms.length; offset += 1) {
    const arm = arms[(forwardIndex + offset) % arms.length];
    if (arm === backArm) sideArms = armsBySide.left;
    else sideArms.push(arm);
  }
  return armsBySide;
}

/** Returns an arm of a matching way that leaves the node on both sides of the walker, who therefore crosses it. */
export function findThroughArm(
  graph: StreetGraph,
  backArm: number,
  forwardArm: number,
  isMatchingWay: (way: WayAttributes) => boolean
): number | undefined {
  const node = graph.nodeByArm[forwardArm];
  if (countNodeArms(graph, node) < CROSSROADS_ARM_COUNT) return undefined;
  const { left, right } = listArmsBySide(graph, backArm, forwardArm);
  return left.some(arm => isMatchingWay(getArmWay(graph, arm)))
    ? right.find(arm => isMatchingWay(getArmWay(graph, arm)))
    : undefined;
}

export function listRoadArms(graph: StreetGraph, node: number): number[] {
  return listNodeArms(graph, node).filter(arm => getArmWay(graph, arm).road);
}

/**
 * Returns true for a path that is drawn on a walkable road's centerline, as the outline of a square often is.
 * It is on neither side of the road, so a route along it could change sides without a crossing.
 */
export function isOnRoadCenterline(graph: StreetGraph, arm: number): boolean {
  if (getArmWay(graph, arm).road) return false;
  const { bearingDegByArm, firstArmIndexByNode, nodeByArm, sortedArms } = graph;
  const endIndex = firstArmIndexByNode[nodeByArm[arm] + 1];
  for (
    let index = firstArmIndexByNode[nodeByArm[arm]];
    index < endIndex;
    index++
  ) {
    const otherArm = sortedArms[index];
    const isSameLine =
      bearingDegByArm[otherArm] === bearingDegByArm[arm] &&
      nodeByArm[getOppositeArm(otherArm)] === nodeByArm[getOppositeArm(arm)];
    if (!isSameLine) continue;
    const { road, isWalkable } = getArmWay(graph, otherArm);
    if (road && isWalkable) return true;
  }
  return false;
}

export function getNodePoint(graph: StreetGraph, node: number): PlanePoint {
  const arm = graph.sortedArms[graph.firstArmIndexByNode[node]];
  return getPoint(graph, getArmPointIndex(graph, arm));
}

export function getEdgeLengthM(graph: StreetGraph, edge: number): number {
  return graph.edgeOffsetMByPoint[graph.firstPointByEdge[edge + 1] - 1];
}

export function getSegmentWay(
  graph: StreetGraph,
  segment: number
): WayAttributes {
  return getEdgeWay(graph, graph.edgeByPoint[segment]);
}

/** A sidewalk takes the name of its road. Another path does so only when it has no name of its own. */
export function getSegmentStreetName(
  graph: StreetGraph,
  segment: number
): string | null {
  const { kind, name } = getSegmentWay(graph, segment);
  const roadEdge = graph.roadEdgeBySegment[segment];
  const roadName =
    roadEdge === NO_INDEX ? null : getEdgeWay(graph, roadEdge).name;
  return kind === 'sidewalk' ? (roadName ?? name) : (name ?? roadName);
}

/** Returns the distinct names of the roads and pedestrian streets that meet at `node`. */
export function listStreetNames(graph: StreetGraph, node: number): string[] {
  const names: string[] = [];
  for (const arm of listNodeArms(graph, node)) {
    const way = getArmWay(graph, arm);
    const { name } = way;
    if (isStreet(way) && name !== null && !names.includes(name)) {
      names.push(name);
    }
  }
  return names;
}
