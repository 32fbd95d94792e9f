import type { Obstacle } from '@shoreline/shared';
import type { OsmTags } from '../../osm/types';
import { isOneOf, isTagSet } from './commonTags';

const OBSTACLE_BY_BARRIER = new Map<string | undefined, Obstacle>([
  ['wall', 'wall'],
  ['retaining_wall', 'wall'],
  ['city_wall', 'wall'],
  ['fence', 'fence'],
  ['hedge', 'hedge'],
  ['guard_rail', 'barrier'],
  ['handrail', 'barrier'],
  ['cable_barrier', 'barrier'],
  ['jersey_barrier', 'barrier'],
  ['chain', 'barrier'],
  ['ditch', 'drop'],
  ['haha', 'drop'],
]);

function isOffGround(tags: OsmTags): boolean {
  return (
    isOneOf(tags.location, ['underground', 'overhead', 'roof', 'indoor']) ||
    isTagSet(tags.tunnel) ||
    isTagSet(tags.indoor)
  );
}

function hasWalls(tags: OsmTags): boolean {
  return (
    !isOneOf(tags.building, ['roof', 'carport', 'bridge']) &&
    tags.wall !== 'no' &&
    !(Number(tags.layer) < 0) &&
    !(
      Number.parseFloat(tags['building:min_level'] ?? tags.min_height ?? '') > 0
    )
  );
}

function isWater(tags: OsmTags): boolean {
  return (
    isOneOf(tags.natural, ['water', 'coastline', 'wetland']) ||
    isOneOf(tags.waterway, ['riverbank', 'dock', 'stream', 'drain', 'ditch']) ||
    isOneOf(tags.landuse, ['reservoir', 'basin']) ||
    isOneOf(tags.leisure, ['swimming_pool', 'paddling_pool']) ||
    tags.amenity === 'fountain'
  );
}

function parseObstacleAtAnyLevel(tags: OsmTags): Obstacle | undefined {
  if (isTagSet(tags.building)) return hasWalls(tags) ? 'building' : undefined;
  if (isWater(tags)) return 'water';
  return tags.natural === 'cliff'
    ? 'drop'
    : OBSTACLE_BY_BARRIER.get(tags.barrier);
}

/** Returns what a walker who crosses the line or outline meets. */
export function parseObstacle(tags: OsmTags): Obstacle | undefined {
  const obstacle = parseObstacleAtAnyLevel(tags);
  return obstacle && !isOffGround(tags) ? obstacle : undefined;
}

/** Returns a change of surface that a cane can follow. */
export function parseSurfaceEdge(tags: OsmTags): 'curb' | 'grass' | undefined {
  if (tags.barrier) return tags.barrier === 'kerb' ? 'curb' : undefined;
  return isOneOf(tags.landuse, ['grass', 'village_green'])
    ? 'grass'
    : undefined;
}
