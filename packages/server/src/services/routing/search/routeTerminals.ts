// Chooses where on the network a route can start and end.

import {
  getPlaneDistanceM,
  projectCoordinates,
  type Coordinates,
} from '@shoreline/shared';
import { ApiError } from '../../../ApiError';
import type { Entrance } from '../../../db/tables/places';
import type { RouteDestination, WalkingRouteQuery } from '../types';
import type { WalkingNetwork } from '../walkingNetwork';
import type { Terminal } from './PathFinder';
import { MAX_SNAP_DISTANCE_M, snapPoint } from './snapping';
import { moveToStreetSide } from './streetSide';

const MAX_ENTRANCE_COUNT = 12;
const MAX_DOOR_DISTANCE_M = 1;

export interface RouteTarget extends Terminal {
  /** The entrance, or else the destination point. */
  goal: Coordinates;
  entrance: Entrance | null;
}

function snapOrigin(
  network: WalkingNetwork,
  { origin, originSide }: WalkingRouteQuery
): Terminal[] {
  const fix = projectCoordinates(network.graph.projection, origin);
  const point = originSide
    ? moveToStreetSide(network.graph, fix, originSide)
    : fix;
  return snapPoint(network, point, originSide?.streetName);
}

function snapGoal(
  network: WalkingNetwork,
  goal: Coordinates,
  entrance: Entrance | null
): RouteTarget[] {
  const goalPoint = projectCoordinates(network.graph.projection, goal);
  const terminals = snapPoint(network, goalPoint);
  // When a path ends at the entrance, the route includes the whole path.
  const doorTerminals = terminals.filter(
    ({ point }) =>
      entrance && getPlaneDistanceM(point, goalPoint) <= MAX_DOOR_DISTANCE_M
  );
  return (doorTerminals.length > 0 ? doorTerminals : terminals).map(
    ({ arc, segment, fraction, point, costM }) => ({
      arc,
      segment,
      fraction,
      point,
      costM,
      goal,
      entrance,
    })
  );
}

function snapDestination(
  network: WalkingNetwork,
  destination: RouteDestination
): RouteTarget[] {
  const mainEntrances = destination.entrances.filter(({ isMain }) => isMain);
  const targets = (
    mainEntrances.length > 0 ? mainEntrances : destination.entrances
  )
    .slice(0, MAX_ENTRANCE_COUNT)
    .flatMap(entrance => snapGoal(network, entrance, entrance));
  return targets.length > 0 ? targets : snapGoal(network, destination, null);
}

/** Returns no targets when none is connected to a source. Throws `outside_coverage` when the origin has no terminal. */
export function findTerminals(
  network: WalkingNetwork,
  query: WalkingRouteQuery
): { sources: Terminal[]; targets: RouteTarget[] } {
  const sources = snapOrigin(network, query);
  const targets = snapDestination(network, query.destination);
  if (sources.length === 0) {
    throw new ApiError(
      'outside_coverage',
      `No walkable way is within ${MAX_SNAP_DISTANCE_M} m of origin`
    );
  }
  const getComponent = ({ segment }: Terminal) =>
    network.componentByEdge[network.graph.edgeByPoint[segment]];
  const sourceComponents = sources.map(getComponent);
  return {
    sources,
    targets: targets.filter(target =>
      sourceComponents.includes(getComponent(target))
    ),
  };
}
