// Accessors for the typed arrays of StreetData.

import {
  getPlaneBearingDeg,
  getPlaneDistanceM,
  interpolatePoint,
  type PlanePoint,
  type Side,
} from '@shoreline/shared';
import { range } from 'd3-array';
import {
  NO_INDEX,
  SIDEWALK_STATES,
  type SidewalkState,
  type StreetData,
  type WayAttributes,
} from './streetData';

export function getArmEdge(arm: number): number {
  return arm >> 1;
}

export function getStartArm(edge: number): number {
  return edge * 2;
}

export function getOppositeArm(arm: number): number {
  return arm ^ 1;
}

/** Returns true when leaving a node by `arm` follows the order of the way's nodes. */
export function isForwardArm(arm: number): boolean {
  return arm % 2 === 0;
}

export function listEdgeNodes(data: StreetData, edge: number): number[] {
  const startArm = getStartArm(edge);
  return [data.nodeByArm[startArm], data.nodeByArm[getOppositeArm(startArm)]];
}

export function getEdgeWay(data: StreetData, edge: number): WayAttributes {
  return data.ways[data.wayByEdge[edge]];
}

export function getArmWay(data: StreetData, arm: number): WayAttributes {
  return getEdgeWay(data, getArmEdge(arm));
}

export function getSidewalkState(
  data: StreetData,
  edge: number,
  side: Side
): SidewalkState {
  return SIDEWALK_STATES[data.sidewalkByEdge[side][edge]];
}

export function getPoint(data: StreetData, pointIndex: number): PlanePoint {
  return {
    eastM: data.xByPoint[pointIndex],
    northM: data.yByPoint[pointIndex],
  };
}

/** Returns the points of an arm's edge, starting at the arm's node. */
export function listArmPoints(data: StreetData, arm: number): PlanePoint[] {
  const edge = getArmEdge(arm);
  const points: PlanePoint[] = [];
  const endIndex = data.firstPointByEdge[edge + 1];
  for (let index = data.firstPointByEdge[edge]; index < endIndex; index += 1)
    points.push(getPoint(data, index));
  return isForwardArm(arm) ? points : points.reverse();
}

export function listEdgeSegments(data: StreetData, edge: number): number[] {
  return range(
    data.firstPointByEdge[edge],
    data.firstPointByEdge[edge + 1] - 1
  );
}

/** Returns the segment by which `arm` leaves its node. */
export function getArmSegment(data: StreetData, arm: number): number {
  const edge = getArmEdge(arm);
  return isForwardArm(arm)
    ? data.firstPointByEdge[edge]
    : data.firstPointByEdge[edge + 1] - 2;
}

export function getSegmentLengthM(data: StreetData, segment: number): number {
  return getPlaneDistanceM(
    getPoint(data, segment),
    getPoint(data, segment + 1)
  );
}

export function getSegmentBearingDeg(
  data: StreetData,
  segment: number
): number {
  return getPlaneBearingDeg(
    getPoint(data, segment),
    getPoint(data, segment + 1)
  );
}

export function getSegmentMidpoint(
  data: StreetData,
  segment: number
): PlanePoint {
  return interpolatePoint(
    getPoint(data, segment),
    getPoint(data, segment + 1),
    0.5
  );
}

export function getLongestSegment(data: StreetData, edge: number): number {
  return listEdgeSegments(data, edge).reduce((longest, segment) =>
    getSegmentLengthM(data, segment) > getSegmentLengthM(data, longest)
      ? segment
      : longest
  );
}

export function getSegmentAreaName(
  data: StreetData,
  segment: number
): string | null {
  const areaIndex = data.areaBySegment[segment];
  return areaIndex === NO_INDEX ? null : data.areas[areaIndex].name;
}
