// The geometry of a route, addressed by the offset from its start.

import {
  clampValue,
  findSegmentIndex,
  getPlaneBearingDeg,
  getPointAtOffset,
  unprojectPoint,
  type Coordinates,
  type MeasuredPath,
  type PlanePoint,
  type PlaneProjection,
  type Side,
} from '@shoreline/shared';
import { bisector } from 'd3-array';
import type { NodeAttributes, WayAttributes } from '../graph/streetData';
import type { StreetGraph } from '../graph/streetGraph';

interface PathPosition extends Coordinates {
  offsetM: number;
}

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

export interface WalkedPath extends MeasuredPath {
  graph: StreetGraph;
  /** The plane on which the phone measures the decoded polyline, so that both get the same offsets. */
  projection: PlaneProjection;
  /** The coordinates of `points`. */
  vertices: Coordinates[];
  /** Segment `i` runs from point `i` to point `i + 1`. */
  segments: WalkedSegment[];
  edges: WalkedEdge[];
  visits: NodeVisit[];
  /** The estimated extent of each bridge overhead. */
  overpassSpans: Span[];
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
  return clampValue(offsetM, 0, path.lengthM);
}

/** Binary search for the first item at or after an offset. */
const findOffsetIndex = bisector(
  (item: { offsetM: number }) => item.offsetM
).left;

function getClampedPoint(path: WalkedPath, offsetM: number): PlanePoint {
  return getPointAtOffset(path, clampOffsetM(path, offsetM));
}

export function roundToDecimeter(distanceM: number): number {
  return Math.round(distanceM * 10) / 10;
}

export function getPathPosition(
  path: WalkedPath,
  offsetM: number
): PathPosition {
  const point = getClampedPoint(path, offsetM);
  const { lat, lon } = unprojectPoint(path.graph.projection, point);
  return { lat, lon, offsetM: roundToDecimeter(clampOffsetM(path, offsetM)) };
}

/** Returns the bearing of the straight line between two offsets. */
export function getPathBearingDeg(
  path: WalkedPath,
  startOffsetM: number,
  endOffsetM: number
): number {
  return getPlaneBearingDeg(
    getClampedPoint(path, startOffsetM),
    getClampedPoint(path, endOffsetM)
  );
}

export function getEdgeAtOffset(path: WalkedPath, offsetM: number): WalkedEdge {
  return path.segments[findSegmentIndex(path, offsetM)].edge;
}

export function findVisitsBetween(
  { visits }: WalkedPath,
  startOffsetM: number,
  endOffsetM: number
): NodeVisit[] {
  return visits.slice(
    findOffsetIndex(visits, startOffsetM),
    findOffsetIndex(visits, endOffsetM)
  );
}

export function findVisitsNear(
  path: WalkedPath,
  offsetM: number,
  radiusM: number
): NodeVisit[] {
  return findVisitsBetween(path, offsetM - radiusM, offsetM + radiusM);
}
