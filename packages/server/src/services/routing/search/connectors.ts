// A connector is the straight line between an end of a route and the walking network.
// It has no instructions, so it must cross no traffic.

import {
  findIntersectionFraction,
  getOppositeSide,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  getSideOfLine,
  type PlanePoint,
  type Side,
} from '@shoreline/shared';
import { getOppositeArm, getPoint, getStartArm } from '../graph/edges';
import {
  findNearbyPositions,
  type SegmentPosition,
} from '../graph/spatialQueries';
import type { WayAttributes } from '../graph/streetData';
import {
  getNodePoint,
  getSegmentWay,
  type StreetGraph,
} from '../graph/streetGraph';
import { isStreet } from '../graph/wayKinds';
import { createJunction, getSector, getSectorAtBearing } from './sectors';

/** A connector may touch a road within this distance of either end. */
export const CONNECTOR_END_TOLERANCE_M = 0.3;
/** Tram tracks within this distance of a street's centerline run in that street. */
const MAX_STREET_TRACK_DISTANCE_M = 5;
/** A point farther from a bridge than its half-width plus a location error is not on its deck. */
export const MAX_DECK_DISTANCE_M = 15;
const MAX_ROAD_HALF_WIDTH_M = 15;
/** A parking lane and a cycle lane, which a road's estimated width omits. */
const ROAD_MARGIN_M = 4;

export function getSideOfSegment(
  graph: StreetGraph,
  segment: number,
  point: PlanePoint
) {
  const start = getPoint(graph, segment);
  return getSideOfLine(start, getPoint(graph, segment + 1), point);
}

function isTrafficOrRiver({ kind, name }: WayAttributes): boolean {
  return (
    kind === 'road' ||
    kind === 'rail' ||
    kind === 'tram' ||
    kind === 'river' ||
    (kind === 'service_road' && name !== null)
  );
}

/** Returns those of `positions` that a connector must not cross, nearest first. */
export function selectUncrossable(
  graph: StreetGraph,
  positions: SegmentPosition[]
): SegmentPosition[] {
  return positions
    .filter(({ segment }) => isTrafficOrRiver(getSegmentWay(graph, segment)))
    .sort((first, second) => first.distanceM - second.distanceM);
}

function crossesTrafficOrRiver(
  graph: StreetGraph,
  point: PlanePoint,
  position: SegmentPosition,
  uncrossable: SegmentPosition[]
): boolean {
  const targetWay = getSegmentWay(graph, position.segment);
  const lengthM = position.distanceM;
  for (const { segment, distanceM } of uncrossable) {
    if (distanceM > lengthM) break;
    const fraction = findIntersectionFraction(
      [point, position.point],
      [getPoint(graph, segment), getPoint(graph, segment + 1)]
    );
    const offsetM = (fraction ?? 0) * lengthM;
    if (offsetM <= CONNECTOR_END_TOLERANCE_M) continue;
    const way = getSegmentWay(graph, segment);
    const isOnLevel =
      way.level === targetWay.level ||
      (way.level === 'ground' && lengthM > MAX_DECK_DISTANCE_M);
    const endToleranceM =
      way.kind === 'tram' && isStreet(targetWay)
        ? MAX_STREET_TRACK_DISTANCE_M
        : CONNECTOR_END_TOLERANCE_M;
    if (isOnLevel && offsetM < lengthM - endToleranceM) return true;
  }
  return false;
}

/** Returns the side that a road's centerline is on for a walker at `point` who follows the order of its nodes. */
export function getRoadSide(
  graph: StreetGraph,
  segment: number,
  point: PlanePoint
): Side | null {
  return getSegmentWay(graph, segment).road
    ? getOppositeSide(getSideOfSegment(graph, segment, point))
    : null;
}

/** A connector that ends at a node crosses a road when its edge leaves from another corner of that node. */
function isOnOtherCorner(
  graph: StreetGraph,
  point: PlanePoint,
  position: SegmentPosition
): boolean {
  if (position.distanceM <= CONNECTOR_END_TOLERANCE_M) return false;
  const startArm = getStartArm(graph.edgeByPoint[position.segment]);
  const roadSide = getRoadSide(graph, position.segment, point);
  return [startArm, getOppositeArm(startArm)].some(arm => {
    const node = graph.nodeByArm[arm];
    const gapM = getPlaneDistanceM(getNodePoint(graph, node), position.point);
    if (gapM > CONNECTOR_END_TOLERANCE_M) return false;
    const junction = createJunction(graph, node);
    const armRoadSide =
      arm === startArm ? roadSide : roadSide && getOppositeSide(roadSide);
    const bearingDeg = getPlaneBearingDeg(position.point, point);
    return (
      getSector(junction, arm, armRoadSide) !==
      getSectorAtBearing(junction, bearingDeg)
    );
  });
}

/**
 * Returns the distance from `point` to a barrier or a gate with a schedule at an end of the edge of
 * `position`, or Infinity. A `position` at the barrier is on neither side of it, so it does not count.
 */
export function getBarrierDistanceM(
  graph: StreetGraph,
  point: PlanePoint,
  position: SegmentPosition
): number {
  const startArm = getStartArm(graph.edgeByPoint[position.segment]);
  let distanceM = Infinity;
  for (const arm of [startArm, getOppositeArm(startArm)]) {
    const node = graph.nodeByArm[arm];
    const attributes = graph.attributesByNode.get(node);
    if (!attributes?.barrier && !attributes?.schedule) continue;
    const nodePoint = getNodePoint(graph, node);
    const gapM = getPlaneDistanceM(nodePoint, position.point);
    if (gapM <= CONNECTOR_END_TOLERANCE_M) continue;
    distanceM = Math.min(distanceM, getPlaneDistanceM(point, nodePoint));
  }
  return distanceM;
}

/** `uncrossable` must be measured from `point`. */
export function isConnectorBlocked(
  graph: StreetGraph,
  point: PlanePoint,
  position: SegmentPosition,
  uncrossable = selectUncrossable(
    graph,
    findNearbyPositions(graph, point, position.distanceM)
  )
): boolean {
  return (
    crossesTrafficOrRiver(graph, point, position, uncrossable) ||
    isOnOtherCorner(graph, point, position)
  );
}

/**
 * Returns true when `goal` is in a roadway, and a walk to it from `start` leads toward the centerline.
 * A `goal` that is not a mapped object can also be in a parking lane or on a track.
 */
export function entersRoadway(
  graph: StreetGraph,
  start: Pick<SegmentPosition, 'segment' | 'point'>,
  goal: PlanePoint,
  isMappedObject: boolean
): boolean {
  // A route along a centerline stands for a walk beside that road.
  const isOnCenterline = getSegmentWay(graph, start.segment).road !== undefined;
  const marginM = isMappedObject ? 0 : ROAD_MARGIN_M;
  return findNearbyPositions(graph, goal, MAX_ROAD_HALF_WIDTH_M).some(
    ({ segment, point, distanceM }) => {
      const way = getSegmentWay(graph, segment);
      if (!isTrafficOrRiver(way) || way.level === 'tunnel') return false;
      const clearanceM = distanceM - (way.road?.widthM ?? 0) / 2;
      if (isOnCenterline && clearanceM < 0) return true;
      const approachM = getPlaneDistanceM(start.point, point) - distanceM;
      return clearanceM < marginM && approachM > CONNECTOR_END_TOLERANCE_M;
    }
  );
}
