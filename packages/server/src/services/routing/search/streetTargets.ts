// Where a route to an address or to an intersection can end.

import {
  getCompassDirection,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  listStems,
  normalizeBearingDeg,
  offsetPoint,
  projectCoordinates,
  type CompassDirection,
  type Coordinates,
  type PlanePoint,
} from '@shoreline/shared';
import { group, least, range, sort, subset } from 'd3-array';
import { getArmWay, getOppositeArm, getStartArm } from '../graph/edges';
import {
  findNearbyPositions,
  type SegmentPosition,
} from '../graph/spatialQueries';
import type { WayAttributes } from '../graph/streetData';
import {
  getNodePoint,
  getSegmentStreetName,
  getSegmentWay,
  listNodeArms,
  listStreetNames,
  type StreetGraph,
} from '../graph/streetGraph';
import { isServiceRoad, isStreet } from '../graph/wayKinds';
import type { WalkingNetwork } from '../walkingNetwork';
import { getSideOfSegment, isConnectorBlocked } from './connectors';
import { findObstacle } from './obstacles';
import { findFacadePoint, isInsideOutline, type Outline } from './outlines';
import type { Terminal } from './pathFinder';
import { snapGoal } from './snapping';

/** Most buildings are this near their street, and the smaller search is much faster. */
const FIRST_SEARCH_RADIUS_M = 40;
const MAX_SEARCH_RADIUS_M = 150;
/** A building that is farther than this from the street of its address does not face it. */
const MAX_SETBACK_M = 60;
/** A door at a corner is on both streets, although one centerline can be this much nearer. */
const CORNER_TOLERANCE_M = 10;
/** From the curb to the middle of a typical sidewalk. */
const SIDEWALK_OFFSET_M = 3;
/** From the centerline of a two-lane street. */
const TYPICAL_SIDEWALK_DISTANCE_M = 6.5;
/** Arms at a wider angle are one street that passes the junction, and form no corner. */
const MAX_CORNER_ANGLE_DEG = 160;
const MAX_JUNCTION_DISTANCE_M = 1;
const INTERSECTION_RADIUS_M = 30;

type Corner = Terminal & { direction: CompassDirection };

interface Site {
  center: PlanePoint;
  outline: Outline;
}

function getSidewalkOffsetM({ road }: WayAttributes): number {
  return road ? road.widthM / 2 + SIDEWALK_OFFSET_M : 0;
}

function findStreetPosition(
  graph: StreetGraph,
  point: PlanePoint,
  streetName: string,
  radiusM: number
) {
  const addressStems = listStems(streetName);
  // An address can shorten the name, as in "Land Boulevard" for "Edwin Land Boulevard".
  function isSameStreet(name: string): boolean {
    const stems = listStems(name);
    return addressStems.every(stem => stems.includes(stem));
  }
  const positionsByName = group(
    findNearbyPositions(graph, point, radiusM).filter(
      ({ segment }) => getSegmentWay(graph, segment).level !== 'tunnel'
    ),
    ({ segment }) => getSegmentWay(graph, segment).name
  );
  return least(
    [...positionsByName].flatMap(([name, positions]) =>
      name !== null && isSameStreet(name) ? positions : []
    ),
    ({ distanceM }) => distanceM
  );
}

/** Returns the street nearest to `door` when `streetName` is clearly farther away. */
export function findOtherStreetName(
  graph: StreetGraph,
  door: Coordinates,
  streetName: string
): string | undefined {
  const point = projectCoordinates(graph.projection, door);
  const nearest = least(
    findNearbyPositions(graph, point, FIRST_SEARCH_RADIUS_M).filter(
      ({ segment }) => {
        const way = getSegmentWay(graph, segment);
        return (
          way.name !== null &&
          way.level === 'ground' &&
          (isStreet(way) || isServiceRoad(way))
        );
      }
    ),
    ({ distanceM }) => distanceM
  );
  if (!nearest || findObstacle(graph, point, nearest)) return undefined;
  const maxDistanceM = nearest.distanceM + CORNER_TOLERANCE_M;
  // A street that is not found at all can be `nearest` in another spelling.
  const isElsewhere =
    !findStreetPosition(graph, point, streetName, maxDistanceM) &&
    findStreetPosition(graph, point, streetName, MAX_SEARCH_RADIUS_M);
  return (
    (isElsewhere && getSegmentWay(graph, nearest.segment).name) || undefined
  );
}

/** Where a street passes through the grounds, a walker on its far sidewalk is in them too, and need not cross. */
function snapOppositeSidewalk(
  network: WalkingNetwork,
  { center, outline }: Site,
  street: SegmentPosition
): Terminal[] {
  const { graph } = network;
  const centerSide = getSideOfSegment(graph, street.segment, center);
  const sidewalk = least(
    findNearbyPositions(graph, street.point, MAX_SETBACK_M).filter(
      ({ segment, point }) =>
        getSegmentWay(graph, segment).kind === 'sidewalk' &&
        getSegmentStreetName(graph, segment) ===
          getSegmentStreetName(graph, street.segment) &&
        getSideOfSegment(graph, street.segment, point) !== centerSide &&
        isInsideOutline(outline, point)
    ),
    ({ distanceM }) => distanceM
  );
  return sidewalk
    ? snapGoal(network, sidewalk.point).filter(
        ({ segment }) => segment === sidewalk.segment
      )
    : [];
}

/** Returns terminals in front of a building on `streetName`, or none when the building does not face that street. */
export function snapFrontage(
  network: WalkingNetwork,
  site: Site,
  streetName: string
): Terminal[] {
  const { center, outline } = site;
  const { graph } = network;
  const street =
    findStreetPosition(graph, center, streetName, FIRST_SEARCH_RADIUS_M) ??
    findStreetPosition(graph, center, streetName, MAX_SEARCH_RADIUS_M);
  if (!street) return [];
  const facade = findFacadePoint(outline, street.point, center);
  const facesStreet =
    isInsideOutline(outline, street.point) ||
    getPlaneDistanceM(street.point, facade) <= MAX_SETBACK_M;
  if (!facesStreet) return [];

  const way = getSegmentWay(graph, street.segment);
  const sidewalkPoint = offsetPoint(
    street.point,
    Math.min(street.distanceM, getSidewalkOffsetM(way)),
    getPlaneBearingDeg(street.point, center)
  );
  const terminals = snapGoal(network, sidewalkPoint).filter(
    ({ segment, point }) => {
      if (isInsideOutline(outline, point)) return true;
      const goal = findFacadePoint(outline, point, center);
      const distanceM = getPlaneDistanceM(goal, point);
      return !isConnectorBlocked(graph, goal, { segment, point, distanceM });
    }
  );
  const streetTerminals = terminals.filter(
    ({ segment }) => getSegmentStreetName(graph, segment) === way.name
  );
  // With more candidates, the search would end at a corner to save the turn.
  const nearest = least(
    streetTerminals.length > 0 ? streetTerminals : terminals,
    ({ costM }) => costM
  );
  const frontTerminals = terminals.filter(
    ({ segment }) => segment === nearest?.segment
  );
  return isInsideOutline(outline, street.point)
    ? [...frontTerminals, ...snapOppositeSidewalk(network, site, street)]
    : frontTerminals;
}

/** Returns terminals all around a point on a street's centerline, so that a route ends on the side that it reaches first. */
export function snapStreetSides(
  network: WalkingNetwork,
  center: PlanePoint
): Terminal[] {
  return range(0, 360, 45).flatMap(bearingDeg =>
    snapGoal(
      network,
      offsetPoint(center, TYPICAL_SIDEWALK_DISTANCE_M, bearingDeg)
    )
  );
}

function snapNodeCorners(network: WalkingNetwork, node: number): Corner[] {
  const { graph } = network;
  const center = getNodePoint(graph, node);
  const arms = listNodeArms(graph, node).filter(arm => {
    const way = getArmWay(graph, arm);
    return isStreet(way) || (way.isWalkable && way.name !== null);
  });
  return arms.flatMap((arm, index) => {
    const nextArm = arms[(index + 1) % arms.length];
    const angleDeg = normalizeBearingDeg(
      graph.bearingDegByArm[nextArm] - graph.bearingDegByArm[arm]
    );
    if (angleDeg === 0 || angleDeg > MAX_CORNER_ANGLE_DEG) return [];
    const bearingDeg = graph.bearingDegByArm[arm] + angleDeg / 2;
    const distanceM = Math.hypot(
      getSidewalkOffsetM(getArmWay(graph, arm)),
      getSidewalkOffsetM(getArmWay(graph, nextArm))
    );
    return snapGoal(network, offsetPoint(center, distanceM, bearingDeg)).map(
      terminal => ({ ...terminal, direction: getCompassDirection(bearingDeg) })
    );
  });
}

/** Two streets can share several nodes. Returns terminals at the corners of the nearest to `center` that has any. */
export function snapCorners(
  network: WalkingNetwork,
  center: PlanePoint,
  streetNames: string[]
): Corner[] {
  const { graph } = network;
  const getDistanceM = (node: number) =>
    getPlaneDistanceM(getNodePoint(graph, node), center);
  const nodes = findNearbyPositions(graph, center, INTERSECTION_RADIUS_M)
    .map(({ segment }) => getStartArm(graph.edgeByPoint[segment]))
    .flatMap(arm => [arm, getOppositeArm(arm)])
    .map(arm => graph.nodeByArm[arm])
    .filter(node => getDistanceM(node) <= INTERSECTION_RADIUS_M);
  for (const node of sort(new Set(nodes), getDistanceM)) {
    const isShared =
      getDistanceM(node) <= MAX_JUNCTION_DISTANCE_M ||
      subset(streetNames, listStreetNames(graph, node));
    const corners = isShared ? snapNodeCorners(network, node) : [];
    if (corners.length > 0) return corners;
  }
  return [];
}
