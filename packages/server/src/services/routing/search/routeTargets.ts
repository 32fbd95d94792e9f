// Chooses where a route ends, by the type of its destination's site.

import {
  getPlaneDistanceM,
  projectCoordinates,
  unprojectPoint,
  type ArrivalSite,
  type Coordinates,
  type PlanePoint,
} from '@shoreline/shared';
import type { RouteDestination, WalkingRouteQuery } from '../types';
import type { WalkingNetwork } from '../walkingNetwork';
import { snapBoundary, snapParkEntrances } from './areaTargets';
import { entersRoadway } from './connectors';
import {
  decodeOutline,
  findFacadePoint,
  isInsideOutline,
  type Outline,
} from './outlines';
import type { Terminal } from './pathFinder';
import { snapGoal } from './snapping';
import {
  findOtherStreetName,
  snapCorners,
  snapFrontage,
  snapStreetSides,
} from './streetTargets';

const MAX_ENTRANCE_COUNT = 12;
const MAX_DOOR_DISTANCE_M = 1;

type TargetEntrance = RouteDestination['entrances'][number] & {
  /** The street that the entrance is on, unless it is that of the address. */
  otherStreetName?: string;
};

export interface RouteTarget extends Terminal {
  /** The entrance, the facade or the destination point. Null when no direction is given from the route's end. */
  goal: Coordinates | null;
  entrance: TargetEntrance | null;
  site?: ArrivalSite;
}

interface TargetQuery {
  network: WalkingNetwork;
  destination: RouteDestination;
  origin: PlanePoint;
  center: PlanePoint;
  outline: Outline;
}

function createTarget(
  { arc, segment, fraction, point, costM }: Terminal,
  { goal = null, entrance = null, site }: Partial<RouteTarget>
): RouteTarget {
  return { arc, segment, fraction, point, costM, goal, entrance, site };
}

function createSiteTargets(
  terminals: Terminal[],
  site: ArrivalSite
): RouteTarget[] {
  return terminals.map(terminal => createTarget(terminal, { site }));
}

function snapEntrance(
  network: WalkingNetwork,
  entrance: TargetEntrance
): RouteTarget[] {
  const door = projectCoordinates(network.graph.projection, entrance);
  const terminals = snapGoal(network, door);
  // When a path ends at the entrance, the route includes the whole path.
  const doorTerminals = terminals.filter(
    ({ point }) => getPlaneDistanceM(point, door) <= MAX_DOOR_DISTANCE_M
  );
  return (doorTerminals.length > 0 ? doorTerminals : terminals).map(terminal =>
    createTarget(
      { ...terminal, costM: terminal.costM + (entrance.costM ?? 0) },
      { goal: entrance, entrance }
    )
  );
}

/** Prefers a main entrance, and then one on the street of the address. */
function findDoorTargets({ network, destination }: TargetQuery): RouteTarget[] {
  const { entrances, site } = destination;
  const streetName = site?.streetNames.at(0);
  const mainEntrances = entrances.filter(({ isMain }) => isMain);
  const targets = (mainEntrances.length > 0 ? mainEntrances : entrances)
    .slice(0, MAX_ENTRANCE_COUNT)
    .flatMap(entrance =>
      snapEntrance(network, {
        ...entrance,
        otherStreetName:
          streetName &&
          findOtherStreetName(network.graph, entrance, streetName),
      })
    );
  const frontTargets = targets.filter(
    ({ entrance }) => !entrance?.otherStreetName
  );
  return frontTargets.length > 0 ? frontTargets : targets;
}

function createPointTarget(
  { network: { graph }, destination, center, outline }: TargetQuery,
  terminal: Terminal
): RouteTarget {
  const type = destination.site?.type;
  if (type === 'approximate_address') {
    return createTarget(terminal, { goal: destination, site: { type } });
  }
  if (
    type !== 'building' &&
    entersRoadway(graph, terminal, center, type !== 'coordinates')
  ) {
    return createTarget(terminal, { site: { type: 'roadside' } });
  }
  if (type === 'outdoor' || type === 'coordinates') {
    return createTarget(terminal, {
      goal: destination,
      site: { type: 'outdoor' },
    });
  }
  const facade = findFacadePoint(outline, terminal.point, center);
  return createTarget(terminal, {
    goal: unprojectPoint(graph.projection, facade),
  });
}

function findFrontageTargets(query: TargetQuery): RouteTarget[] {
  return (query.destination.site?.streetNames ?? [])
    .flatMap(streetName => snapFrontage(query.network, query, streetName))
    .flatMap(terminal =>
      isInsideOutline(query.outline, terminal.point)
        ? createSiteTargets([terminal], { type: 'grounds' })
        : createPointTarget(query, terminal)
    );
}

function findNearestTargets(query: TargetQuery): RouteTarget[] {
  return snapGoal(query.network, query.center).map(terminal =>
    createPointTarget(query, terminal)
  );
}

/** Yields the sets of targets for a destination, in order of preference. */
function* generateTargetSets(query: TargetQuery): Iterable<RouteTarget[]> {
  const { network, destination, origin, center, outline } = query;
  const { site } = destination;
  switch (site?.type) {
    case 'park':
      yield createSiteTargets(snapParkEntrances(network, outline, origin), {
        type: 'park_entrance',
      });
      yield findDoorTargets(query);
      yield createSiteTargets(snapBoundary(network, outline, origin), {
        type: 'park',
      });
      break;
    case 'water':
      yield createSiteTargets(
        snapBoundary(network, outline, origin).filter(
          ({ point }) => !isInsideOutline(outline, point)
        ),
        { type: 'water' }
      );
      break;
    case 'intersection':
      yield snapCorners(network, center, site.streetNames).flatMap(
        ({ direction, ...terminal }) =>
          createSiteTargets([terminal], {
            type: 'corner',
            direction,
            streetNames: site.streetNames,
          })
      );
      break;
    case 'street':
      yield createSiteTargets(snapStreetSides(network, center), {
        type: 'street',
      });
      return;
    case 'neighborhood':
      break;
    default:
      yield findDoorTargets(query);
      yield findFrontageTargets(query);
      yield findNearestTargets(query);
      return;
  }
  yield createSiteTargets(snapGoal(network, center), { type: site.type });
}

/** Returns the most preferred targets for which `isReachable` is true. */
export function findTargets(
  network: WalkingNetwork,
  { origin, destination }: WalkingRouteQuery,
  isReachable: (target: Terminal) => boolean
): RouteTarget[] {
  const { projection } = network.graph;
  const targetSets = generateTargetSets({
    network,
    destination,
    origin: projectCoordinates(projection, origin),
    center: projectCoordinates(projection, destination),
    outline: decodeOutline(
      projection,
      destination.site?.outlinePolylines ?? []
    ),
  });
  for (const targets of targetSets) {
    const reachableTargets = targets.filter(isReachable);
    if (reachableTargets.length > 0) return reachableTargets;
  }
  return [];
}
