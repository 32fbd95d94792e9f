// Reverse geocodes a position to the nearest street or park and its cross streets.

import {
  projectCoordinates,
  type Coordinates,
  type PlanePoint,
} from '@shoreline/shared';
import { least } from 'd3-array';
import {
  getArmEdge,
  getArmWay,
  getOppositeArm,
  getSegmentAreaName,
  getStartArm,
} from './graph/edges';
import {
  findNearbyPositions,
  getEdgeOffsetM,
  type SegmentPosition,
} from './graph/spatialQueries';
import {
  getEdgeLengthM,
  getSegmentStreetName,
  getSegmentWay,
  listNodeArms,
  listStreetNames,
  type StreetGraph,
} from './graph/streetGraph';
import type { StreetLocation } from './types';

/** Most positions are decided within the smaller radius, which has far fewer segments. */
const NEAR_RADIUS_M = 40;
const SEARCH_RADIUS_M = 150;
const MAX_CROSS_STREET_DISTANCE_M = 600;
const BRIDGE_PENALTY_M = 15;

type CrossStreet = StreetLocation['crossStreets'][number];

/** Follows the street from `firstArm`, whose far node is `firstDistanceM` away. */
function findCrossStreet(
  graph: StreetGraph,
  firstArm: number,
  firstDistanceM: number
): CrossStreet | null {
  const streetName = getArmWay(graph, firstArm).name;
  const visitedEdges = new Set<number>();
  let arm = firstArm;
  let distanceM = firstDistanceM;
  while (distanceM <= MAX_CROSS_STREET_DISTANCE_M) {
    visitedEdges.add(getArmEdge(arm));
    const node = graph.nodeByArm[getOppositeArm(arm)];
    const name = listStreetNames(graph, node).find(
      other => other !== streetName
    );
    if (name) return { name, distanceM: Math.round(Math.max(0, distanceM)) };
    const nextArm = listNodeArms(graph, node).find(
      candidate =>
        getArmWay(graph, candidate).name === streetName &&
        !visitedEdges.has(getArmEdge(candidate))
    );
    if (nextArm === undefined) return null;
    arm = nextArm;
    distanceM += getEdgeLengthM(graph, getArmEdge(arm));
  }
  return null;
}

function findCrossStreets(
  graph: StreetGraph,
  position: SegmentPosition
): CrossStreet[] {
  const edge = graph.edgeByPoint[position.segment];
  const offsetM = getEdgeOffsetM(graph, position);
  const forwardArm = getStartArm(edge);
  return [
    findCrossStreet(graph, forwardArm, getEdgeLengthM(graph, edge) - offsetM),
    findCrossStreet(graph, getOppositeArm(forwardArm), offsetM),
  ]
    .filter(street => street !== null)
    .sort((first, second) => first.distanceM - second.distanceM)
    .filter(
      ({ name }, index, streets) => index === 0 || name !== streets[0].name
    );
}

function getLocationName(graph: StreetGraph, segment: number): string | null {
  return getSegmentWay(graph, segment).isWalkable
    ? (getSegmentStreetName(graph, segment) ??
        getSegmentAreaName(graph, segment))
    : null;
}

function getScoreM(
  graph: StreetGraph,
  { segment, distanceM }: SegmentPosition
): number {
  const isBridge = getSegmentWay(graph, segment).level === 'bridge';
  return distanceM + (isBridge ? BRIDGE_PENALTY_M : 0);
}

/** Returns the nearest position outside tunnels on a segment for which `isMatch` is true. */
function findBestPosition(
  graph: StreetGraph,
  point: PlanePoint,
  isMatch: (segment: number) => boolean,
  radiusM = NEAR_RADIUS_M
): SegmentPosition | undefined {
  const positions = findNearbyPositions(graph, point, radiusM).filter(
    ({ segment }) =>
      getSegmentWay(graph, segment).level !== 'tunnel' && isMatch(segment)
  );
  const position = least(positions, candidate => getScoreM(graph, candidate));
  const isFinal =
    radiusM === SEARCH_RADIUS_M ||
    (position && getScoreM(graph, position) <= radiusM);
  return isFinal
    ? position
    : findBestPosition(graph, point, isMatch, SEARCH_RADIUS_M);
}

export function describeStreetLocation(
  graph: StreetGraph,
  coordinates: Coordinates
): StreetLocation {
  const point = projectCoordinates(graph.projection, coordinates);
  const nearestNamed = findBestPosition(graph, point, segment =>
    Boolean(getLocationName(graph, segment))
  );
  if (!nearestNamed) return { streetName: null, crossStreets: [] };

  const streetName = getLocationName(graph, nearestNamed.segment);
  const centerline = findBestPosition(graph, point, segment => {
    const { kind, name } = getSegmentWay(graph, segment);
    return name === streetName && kind !== 'sidewalk';
  });
  return {
    streetName,
    crossStreets: centerline ? findCrossStreets(graph, centerline) : [],
  };
}
