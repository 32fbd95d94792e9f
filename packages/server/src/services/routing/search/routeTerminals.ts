// Chooses where on the network a route can start and end.

import { projectCoordinates } from '@shoreline/shared';
import { ApiError } from '../../../ApiError';
import type { WalkingRouteQuery } from '../types';
import type { WalkingNetwork } from '../walkingNetwork';
import type { Terminal } from './pathFinder';
import { findTargets, type RouteTarget } from './routeTargets';
import { MAX_SNAP_DISTANCE_M, snapPoint } from './snapping';
import { moveToStreetSide } from './streetSide';

function snapOrigin(
  network: WalkingNetwork,
  { origin, originSide }: WalkingRouteQuery
): Terminal[] {
  const fix = projectCoordinates(network.graph.projection, origin);
  const point = originSide
    ? moveToStreetSide(network.graph, fix, originSide)
    : fix;
  return snapPoint(network, point, { knownStreetName: originSide?.streetName });
}

function findSources(
  network: WalkingNetwork,
  query: WalkingRouteQuery
): Terminal[] {
  if (!query.originDoors?.length) return snapOrigin(network, query);
  return query.originDoors.flatMap(door =>
    snapOrigin(network, { ...query, origin: door }).map(source => ({
      door,
      ...source,
      costM: source.costM + door.costM,
    }))
  );
}

/** Returns no targets when none is connected to a source. Throws `outside_coverage` when the origin has no terminal. */
export function findTerminals(
  network: WalkingNetwork,
  query: WalkingRouteQuery
): { sources: Terminal[]; targets: RouteTarget[] } {
  const sources = findSources(network, query);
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
    targets: findTargets(network, query, target =>
      sourceComponents.includes(getComponent(target))
    ),
  };
}
