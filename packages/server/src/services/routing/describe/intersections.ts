// An intersection is a junction of a road that the path follows, on its centerline
// or on its sidewalk. A junction that is merely nearby, as under a bridge, is not one.

import { getNearestPoint, getPlaneDistanceM } from '@shoreline/shared';
import type { RoadJunction } from '../graph/edgeGroups';
import { getArmEdge, getEdgeWay } from '../graph/edges';
import { NO_INDEX } from '../graph/streetData';
import type { StreetGraph } from '../graph/streetGraph';
import type { WalkingNetwork } from '../walkingNetwork';
import { type WalkedPath, type WalkedSegment } from './walkedPath';

const MAX_JUNCTION_DISTANCE_M = 22;
/** A shorter segment is a curb ramp or part of a corner, and does not follow its road. */
const MIN_SIDEWALK_SEGMENT_M = 4;

export interface Intersection {
  offsetM: number;
  walkedStreetName: string | null;
  crossStreetNames: string[];
}

interface Approach {
  distanceM: number;
  offsetM: number;
  walkedStreetName: string | null;
}

/** Returns the road edge that a segment is on or beside, or NO_INDEX. */
function getFollowedRoadEdge(
  graph: StreetGraph,
  { segment, edge }: WalkedSegment,
  lengthM: number
): number {
  if (edge.way.road) return getArmEdge(edge.arm);
  const roadEdge = graph.roadEdgeBySegment[segment];
  // A sidewalk beside an unnamed slip lane would report its own street as a cross street.
  const followsNamedRoad =
    roadEdge !== NO_INDEX &&
    lengthM >= MIN_SIDEWALK_SEGMENT_M &&
    getEdgeWay(graph, roadEdge).name !== null;
  return followsNamedRoad ? roadEdge : NO_INDEX;
}

function findNearestApproaches(
  { graph, blockByEdge, junctions, junctionsByBlock }: WalkingNetwork,
  { segments, points }: WalkedPath
): Map<RoadJunction, Approach> {
  const approachByJunction = new Map<RoadJunction, Approach>();
  let block = NO_INDEX;
  let junctionIndexes: number[] = [];
  for (let index = 0; index < segments.length; index += 1) {
    const start = points[index];
    const end = points[index + 1];
    const lengthM = end.offsetM - start.offsetM;
    const roadEdge = getFollowedRoadEdge(graph, segments[index], lengthM);
    if (roadEdge === NO_INDEX) continue;
    if (blockByEdge[roadEdge] !== block) {
      block = blockByEdge[roadEdge];
      junctionIndexes = junctionsByBlock.get(block) ?? [];
    }
    const reachM = lengthM + MAX_JUNCTION_DISTANCE_M;
    for (const junctionIndex of junctionIndexes) {
      const junction = junctions[junctionIndex];
      if (getPlaneDistanceM(start, junction) > reachM) continue;
      const nearest = getNearestPoint(start, end, junction);
      const distanceM = getPlaneDistanceM(nearest, junction);
      const maxDistanceM =
        approachByJunction.get(junction)?.distanceM ?? MAX_JUNCTION_DISTANCE_M;
      if (distanceM >= maxDistanceM) continue;
      approachByJunction.set(junction, {
        distanceM,
        offsetM: start.offsetM + getPlaneDistanceM(start, nearest),
        walkedStreetName: getEdgeWay(graph, roadEdge).name,
      });
    }
  }
  return approachByJunction;
}

/** Returns the junctions with a named cross street, in walking order. */
export function findIntersections(
  network: WalkingNetwork,
  path: WalkedPath
): Intersection[] {
  const intersections: Intersection[] = [];
  findNearestApproaches(network, path).forEach(
    ({ offsetM, walkedStreetName }, { streetNames }) => {
      const crossStreetNames = streetNames.filter(
        name => name !== walkedStreetName
      );
      if (crossStreetNames.length > 0) {
        intersections.push({ offsetM, walkedStreetName, crossStreetNames });
      }
    }
  );
  return intersections.sort((first, second) => first.offsetM - second.offsetM);
}
