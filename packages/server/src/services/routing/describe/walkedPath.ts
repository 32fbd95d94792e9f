// Expands a path of arcs into the geometry that is walked, in the direction of travel.

import { getDistanceM, type Coordinates, type Side } from '@shoreline/shared';
import { bisector } from 'd3-array';
import {
  getArmEdge,
  getArmWay,
  getPoint,
  isForwardArm,
  listEdgeSegments,
} from '../graph/edges';
import {
  getPlanarBearingDeg,
  interpolatePoint,
  unprojectPoint,
  type Point,
} from '../graph/planarGeometry';
import type { NodeAttributes, WayAttributes } from '../graph/streetData';
import type { StreetGraph } from '../graph/streetGraph';
import { getArcRoadSide } from '../search/arcs';
import type { Path } from '../search/PathFinder';
import type { WalkingNetwork } from '../walkingNetwork';

interface PathPosition extends Coordinates {
  offsetM: number;
}

export interface PathPoint extends Point, PathPosition {}

export interface Span {
  startOffsetM: number;
  endOffsetM: number;
}

export interface WalkedEdge extends Span {
  /** The arm by which the walker enters the edge. */
  arm: number;
  way: WayAttributes;
  /** The walker's side that the centerline is on, when the edge is a road. */
  roadSide: Side | null;
}

export interface WalkedSegment extends Span {
  segment: number;
  edge: WalkedEdge;
}

/** A node that the path passes through. */
export interface NodeVisit {
  node: number;
  offsetM: number;
  incoming: WalkedEdge;
  outgoing: WalkedEdge;
  crossesRoad: boolean;
  attributes: NodeAttributes | undefined;
}

export interface WalkedPath {
  graph: StreetGraph;
  points: PathPoint[];
  /** Segment `i` runs from point `i` to point `i + 1`. */
  segments: WalkedSegment[];
  edges: WalkedEdge[];
  visits: NodeVisit[];
  lengthM: number;
}

function createPathPoint(graph: StreetGraph, point: Point): PathPoint {
  const { lat, lon } = unprojectPoint(graph.projection, point);
  return { x: point.x, y: point.y, lat, lon, offsetM: 0 };
}

function appendSegment(
  walkedPath: WalkedPath,
  edge: WalkedEdge,
  segment: number,
  end: Point
): void {
  const { graph, points, segments, lengthM: startOffsetM } = walkedPath;
  const point = createPathPoint(graph, end);
  // Offsets are measured as the phone measures the decoded polyline.
  point.offsetM = startOffsetM + getDistanceM(points[points.length - 1], point);
  if (point.offsetM === startOffsetM) return;
  points.push(point);
  segments.push({ segment, edge, startOffsetM, endOffsetM: point.offsetM });
  walkedPath.lengthM = point.offsetM;
  edge.endOffsetM = point.offsetM;
}

function appendArc(
  { graph, arcs }: WalkingNetwork,
  walkedPath: WalkedPath,
  { arcs: pathArcs, source, target }: Path,
  arcIndex: number
): void {
  const arm = arcs.armByArc[pathArcs[arcIndex]];
  const offsetM = walkedPath.lengthM;
  const edge: WalkedEdge = {
    arm,
    way: getArmWay(graph, arm),
    roadSide: getArcRoadSide(arcs, pathArcs[arcIndex]),
    startOffsetM: offsetM,
    endOffsetM: offsetM,
  };
  const incoming = walkedPath.edges.at(-1);
  if (incoming) {
    const node = graph.nodeByArm[arm];
    const crossesRoad =
      arcs.endSectorCostMByArc[pathArcs[arcIndex - 1]] !==
      arcs.startSectorCostMByArc[pathArcs[arcIndex]];
    walkedPath.visits.push({
      node,
      offsetM,
      incoming,
      outgoing: edge,
      crossesRoad,
      attributes: graph.attributesByNode.get(node),
    });
  }
  walkedPath.edges.push(edge);

  const segments = listEdgeSegments(graph, getArmEdge(arm));
  if (!isForwardArm(arm)) segments.reverse();
  if (arcIndex === 0) segments.splice(0, segments.indexOf(source.segment));
  for (const segment of segments) {
    if (arcIndex === pathArcs.length - 1 && segment === target.segment) {
      appendSegment(walkedPath, edge, segment, target.point);
      return;
    }
    const end = getPoint(graph, isForwardArm(arm) ? segment + 1 : segment);
    appendSegment(walkedPath, edge, segment, end);
  }
}

export function createWalkedPath(
  network: WalkingNetwork,
  path: Path
): WalkedPath {
  const walkedPath: WalkedPath = {
    graph: network.graph,
    points: [createPathPoint(network.graph, path.source.point)],
    segments: [],
    edges: [],
    visits: [],
    lengthM: 0,
  };
  for (const arcIndex of path.arcs.keys()) {
    appendArc(network, walkedPath, path, arcIndex);
  }
  return walkedPath;
}

export function getSpanLengthM({ startOffsetM, endOffsetM }: Span): number {
  return endOffsetM - startOffsetM;
}

export function getSpanCenterM({ startOffsetM, endOffsetM }: Span): number {
  return (startOffsetM + endOffsetM) / 2;
}

export function getOverlapM(first: Span, second: Span): number {
  return (
    Math.min(first.endOffsetM, second.endOffsetM) -
    Math.max(first.startOffsetM, second.startOffsetM)
  );
}

function clampOffsetM(path: WalkedPath, offsetM: number): number {
  return Math.min(path.lengthM, Math.max(0, offsetM));
}

/** Binary search for the first item at or after an offset. */
const findOffsetIndex = bisector(
  (item: { offsetM: number }) => item.offsetM
).left;

function getPointAtOffset(path: WalkedPath, unclampedOffsetM: number): Point {
  const offsetM = clampOffsetM(path, unclampedOffsetM);
  const endIndex = findOffsetIndex(path.points, offsetM, 1);
  const start = path.points[endIndex - 1];
  const end = path.points[endIndex];
  return interpolatePoint(
    start,
    end,
    (offsetM - start.offsetM) / (end.offsetM - start.offsetM)
  );
}

export function roundToDecimeter(distanceM: number): number {
  return Math.round(distanceM * 10) / 10;
}

export function getPathPosition(
  path: WalkedPath,
  offsetM: number
): PathPosition {
  const point = getPointAtOffset(path, offsetM);
  const { lat, lon } = unprojectPoint(path.graph.projection, point);
  return { lat, lon, offsetM: roundToDecimeter(clampOffsetM(path, offsetM)) };
}

/** Returns the bearing of the straight line between two offsets. */
export function getPathBearingDeg(
  path: WalkedPath,
  startOffsetM: number,
  endOffsetM: number
): number {
  return getPlanarBearingDeg(
    getPointAtOffset(path, startOffsetM),
    getPointAtOffset(path, endOffsetM)
  );
}

export function findVisitsNear(
  { visits }: WalkedPath,
  offsetM: number,
  radiusM: number
): NodeVisit[] {
  return visits.slice(
    findOffsetIndex(visits, offsetM - radiusM),
    findOffsetIndex(visits, offsetM + radiusM)
  );
}
