import type { Side } from '@shoreline/shared';
import type { OsmTags } from '../../osm/types';
import type {
  RoadClass,
  SidewalkState,
  WayAttributes,
  WayKind,
} from '../graph/streetData';
import {
  hasFootPermission,
  isOneOf,
  isTagSet,
  parseCrossingTags,
  parseFootAccess,
  parseName,
} from './commonTags';

const LANE_WIDTH_M = 3.5;
const MAX_LANE_COUNT = 8;

const ROAD_CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ['motorway', 'arterial'],
  ['trunk', 'arterial'],
  ['primary', 'arterial'],
  ['secondary', 'arterial'],
  ['tertiary', 'collector'],
  ['busway', 'local'],
  ['residential', 'local'],
  ['unclassified', 'local'],
  ['road', 'local'],
  ['living_street', 'shared'],
]);

const PATH_KIND_BY_HIGHWAY = new Map<string | undefined, WayKind>([
  ['footway', 'footway'],
  ['corridor', 'footway'],
  ['platform', 'footway'],
  ['pedestrian', 'pedestrian_street'],
  ['path', 'trail'],
  ['track', 'trail'],
  ['bridleway', 'trail'],
  ['cycleway', 'cycleway'],
]);

function parseRoadClass(tags: OsmTags): RoadClass | undefined {
  return ROAD_CLASS_BY_HIGHWAY.get(tags.highway?.replace(/_link$/, ''));
}

/** A slip lane carries the number of the road that it joins, which would misname it. */
function parseRoadNumber(tags: OsmTags): string | null {
  const isMainCarriageway = ROAD_CLASS_BY_HIGHWAY.has(tags.highway);
  return (isMainCarriageway && tags.ref?.split(';')[0]) || null;
}

function parsePathKind(tags: OsmTags): WayKind | undefined {
  const kind = PATH_KIND_BY_HIGHWAY.get(tags.highway);
  if (!kind) return undefined;
  const subtype = tags.footway ?? tags.path ?? tags.cycleway;
  if (subtype === 'crossing') return 'crossing';
  if (subtype === 'traffic_island') return 'island';
  if (tags.area === 'yes') return 'square';
  if (subtype === 'sidewalk') return 'sidewalk';
  return kind === 'cycleway' && hasFootPermission(tags)
    ? 'shared_cycleway'
    : kind;
}

function parseKind(tags: OsmTags): WayKind | undefined {
  if (parseRoadClass(tags)) return tags.area === 'yes' ? 'square' : 'road';
  if (tags.highway === 'steps') return 'stairs';
  if (tags.highway === 'elevator') return 'elevator';
  if (tags.highway === 'service') {
    return isOneOf(tags.service, ['parking_aisle', 'drive-through'])
      ? 'parking_aisle'
      : 'service_road';
  }
  if (tags.highway) return parsePathKind(tags);
  if (isOneOf(tags.railway, ['tram', 'light_rail'])) return 'tram';
  if (isOneOf(tags.railway, ['rail', 'narrow_gauge', 'subway'])) return 'rail';
  return isOneOf(tags.waterway, ['river', 'canal']) ? 'river' : undefined;
}

function parseLevel(tags: OsmTags): WayAttributes['level'] {
  const isTunnel = isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  if (isTunnel || tags.location === 'underground') return 'tunnel';
  if (isTagSet(tags.indoor) || tags.highway === 'corridor') return 'indoor';
  if (isTagSet(tags.bridge)) return 'bridge';
  return Number(tags.level) < 0 ? 'tunnel' : 'ground';
}

function parseSidewalk(tags: OsmTags, side: Side): SidewalkState {
  const value =
    tags[`sidewalk:${side}`] ?? tags['sidewalk:both'] ?? tags.sidewalk;
  if (value === 'separate') return 'separate';
  if (isOneOf(value, ['yes', 'both', side])) return 'present';
  return isOneOf(value, ['no', 'none', 'left', 'right']) ? 'absent' : 'unknown';
}

function parsePositiveInteger(value: string | undefined): number | null {
  const count = Number(value);
  return Number.isSafeInteger(count) && count > 0 ? count : null;
}

function parseRoad(tags: OsmTags): WayAttributes['road'] {
  const roadClass = parseRoadClass(tags);
  if (!roadClass) return undefined;
  const isRoundabout = isOneOf(tags.junction, ['roundabout', 'circular']);
  const laneCount = parsePositiveInteger(tags.lanes) ?? 2;
  return {
    roadClass,
    widthM: Math.min(laneCount, MAX_LANE_COUNT) * LANE_WIDTH_M,
    isOneWay: isRoundabout || isTagSet(tags.oneway),
    isRoundabout,
    sidewalks: {
      left: parseSidewalk(tags, 'left'),
      right: parseSidewalk(tags, 'right'),
    },
  };
}

function parseIncline(value = ''): 'up' | 'down' | null {
  const slope = Number.parseFloat(value);
  if (value === 'up' || slope > 0) return 'up';
  return value === 'down' || slope < 0 ? 'down' : null;
}

function parseStairs(tags: OsmTags): WayAttributes['stairs'] {
  const handrailValues = ['', ':left', ':right', ':center', ':both']
    .map(suffix => tags[`handrail${suffix}`])
    .filter(value => value !== undefined);
  return {
    incline: parseIncline(tags.incline),
    stepCount: parsePositiveInteger(tags.step_count),
    hasHandrail:
      handrailValues.length > 0 ? handrailValues.some(isTagSet) : null,
    isEscalator: isTagSet(tags.conveying),
  };
}

function parseFootDirection(tags: OsmTags): WayAttributes['footDirection'] {
  if (tags.conveying === 'forward' || tags['oneway:foot'] === 'yes') {
    return 'forward';
  }
  return tags.conveying === 'backward' || tags['oneway:foot'] === '-1'
    ? 'backward'
    : null;
}

function isWalkable(tags: OsmTags, kind: WayKind): boolean {
  if (!tags.highway || tags.highway.startsWith('motorway')) return false;
  if (parseFootAccess(tags) === 'denied') return false;
  if (tags.sac_scale && !isOneOf(tags.sac_scale, ['strolling', 'hiking'])) {
    return false;
  }
  const isForVehiclesOnly =
    tags.motorroad === 'yes' ||
    tags.highway === 'busway' ||
    (kind === 'road' &&
      parseLevel(tags) === 'tunnel' &&
      parseRoadClass(tags) === 'arterial');
  return (
    !isForVehiclesOnly ||
    hasFootPermission(tags) ||
    parseSidewalk(tags, 'left') === 'present' ||
    parseSidewalk(tags, 'right') === 'present'
  );
}

/**
 * Returns null for a way that does not affect routing. Roads, railways and rivers
 * that cannot be walked are retained for crossing detection.
 */
export function parseWayTags(tags: OsmTags): WayAttributes | null {
  const kind = parseKind(tags);
  if (!kind) return null;
  return {
    kind,
    name: parseName(tags) ?? parseRoadNumber(tags),
    level: parseLevel(tags),
    isWalkable: isWalkable(tags, kind),
    isRestricted: parseFootAccess(tags) === 'restricted',
    footDirection: parseFootDirection(tags),
    road: kind === 'road' ? parseRoad(tags) : undefined,
    stairs: kind === 'stairs' ? parseStairs(tags) : undefined,
    crossing: kind === 'crossing' ? parseCrossingTags(tags) : undefined,
  };
}
