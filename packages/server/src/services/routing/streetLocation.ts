// Reverse geocodes a position to the nearest street or park and its cross streets.

import { projectCoordinates, type Coordinates } from '@shoreline/shared';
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

export function describeStreetLocation(
  graph: StreetGraph,
  coordinates: Coordinates
): StreetLocation {
  const point = projectCoordinates(graph.projection, coordinates);
  const getScoreM = ({ segment, distanceM }: SegmentPosition) =>
    distanceM +
    (getSegmentWay(graph, segment).level === 'bridge' ? BRIDGE_PENALTY_M : 0);
  const positions = findNearbyPositions(graph, point, SEARCH_RADIUS_M)
    .filter(({ segment }) => getSegmentWay(graph, segment).level !== 'tunnel')
    .sort((first, second) => getScoreM(first) - getScoreM(second));
  const nearestNamed = positions.find(({ segment }) =>
    getLocationName(graph, segment)
  );
  if (!nearestNamed) return { streetName: null, crossStreets: [] };

  const streetName = getLocationName(graph, nearestNamed.segment);
  const centerline = positions.find(({ segment }) => {
    const { kind, name } = getSegmentWay(graph, segment);
    return name === streetName && kind !== 'sidewalk';
  });
  return {
    streetName,
    crossStreets: centerline ? findCrossStreets(graph, centerline) : [],
  };
}
