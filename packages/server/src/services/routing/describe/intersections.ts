// An intersection is a junction of a road that the path follows, on its centerline
// or on its sidewalk. A junction that is merely nearby, as under a bridge, is not one.

import { getArmEdge, getEdgeWay } from '../graph/edges';
import { getNearestPoint, getPlanarDistanceM } from '../graph/planarGeometry';
import { NO_INDEX } from '../graph/streetData';
import { getNodePoint, listStreetNames } from '../graph/streetGraph';
import type { WalkingNetwork } from '../walkingNetwork';
import type { WalkedPath } from './walkedPath';

const MAX_JUNCTION_DISTANCE_M = 22;
/** A shorter segment is a curb ramp or part of a corner, and does not follow its road. */
const MIN_SIDEWALK_SEGMENT_M = 4;

export interface Intersection {
  offsetM: number;
  walkedStreetName: string | null;
  crossStreetNames: string[];
}

interface Approach extends Omit<Intersection, 'crossStreetNames'> {
  distanceM: number;
}

function findNearestApproaches(
  { graph, blockByEdge, junctionsByBlock }: WalkingNetwork,
  { segments, points }: WalkedPath
): Map<number, Approach> {
  const approachByNode = new Map<number, Approach>();
  segments.forEach(({ segment, edge, startOffsetM, endOffsetM }, index) => {
    if (!edge.way.road && endOffsetM - startOffsetM < MIN_SIDEWALK_SEGMENT_M)
      return;
    const roadEdge = edge.way.road
      ? getArmEdge(edge.arm)
      : graph.roadEdgeBySegment[segment];
    if (roadEdge === NO_INDEX) return;
    const walkedStreetName = getEdgeWay(graph, roadEdge).name;
    // A sidewalk beside an unnamed slip lane would report its own street as a cross street.
    if (walkedStreetName === null && !edge.way.road) return;
    for (const node of junctionsByBlock.get(blockByEdge[roadEdge]) ?? []) {
      const nodePoint = getNodePoint(graph, node);
      const nearest = getNearestPoint(
        points[index],
        points[index + 1],
        nodePoint
      );
      const distanceM = getPlanarDistanceM(nearest, nodePoint);
      const maxDistanceM =
        approachByNode.get(node)?.distanceM ?? MAX_JUNCTION_DISTANCE_M;
      if (distanceM >= maxDistanceM) continue;
      approachByNode.set(node, {
        distanceM,
        offsetM: startOffsetM + getPlanarDistanceM(points[index], nearest),
        walkedStreetName,
      });
    }
  });
  return approachByNode;
}

/** Returns the junctions with a named cross street, in walking order. */
export function findIntersections(
  network: WalkingNetwork,
  path: WalkedPath
): Intersection[] {
  return [...findNearestApproaches(network, path)]
    .map(([node, { offsetM, walkedStreetName }]) => ({
      offsetM,
      walkedStreetName,
      crossStreetNames: listStreetNames(network.graph, node).filter(
        name => name !== walkedStreetName
      ),
    }))
    .filter(({ crossStreetNames }) => crossStreetNames.length > 0)
    .sort((first, second) => first.offsetM - second.offsetM);
}
