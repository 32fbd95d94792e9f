import type { OsmTags } from '../../osm/types';
import type { WayAttributes, WayKind } from '../graph/streetData';
import {
  hasFootPermission,
  isDangerousTerrain,
  parseFootAccess,
  parseSchedule,
} from './accessTags';
import {
  isOneOf,
  isTagSet,
  parseCrossingTags,
  parseName,
  parsePositiveInteger,
} from './commonTags';
import {
  isBusway,
  parseRoad,
  parseRoadClass,
  parseRoadNumber,
  parseSidewalk,
} from './roadTags';

/** From this grade, a trail has loose ground, boulders and steps. */
const MIN_ROUGH_MTB_SCALE = 2;
const RAIL_MODES = ['train', 'subway', 'light_rail', 'tram', 'monorail'];
const STREET_PATH_KINDS: WayKind[] = ['sidewalk', 'crossing', 'island'];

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

function isUnderground(tags: OsmTags): boolean {
  const isTunnel = isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  return isTunnel || tags.location === 'underground';
}

function parseLevel(tags: OsmTags): WayAttributes['level'] {
  if (isUnderground(tags)) return 'tunnel';
  if (isTagSet(tags.indoor) || tags.highway === 'corridor') return 'indoor';
  if (isTagSet(tags.bridge)) return 'bridge';
  return Number(tags.level) < 0 ? 'tunnel' : 'ground';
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

function parseCycling(tags: OsmTags): WayAttributes['cycling'] {
  const isPath = isOneOf(tags.highway, [
    'cycleway',
    'path',
    'footway',
    'bridleway',
  ]);
  if (tags.highway === 'pedestrian') {
    const hasCyclists = isOneOf(tags.bicycle, [
      'yes',
      'permissive',
      'designated',
    ]);
    return hasCyclists ? 'permitted' : undefined;
  }
  if (!isPath) return undefined;
  if (
    tags.highway === 'cycleway' ||
    isOneOf(tags.bicycle, ['designated', 'official'])
  ) {
    return tags.segregated === 'yes' ? 'segregated' : 'designated';
  }
  return isOneOf(tags.bicycle, ['yes', 'permissive']) ? 'permitted' : undefined;
}

function parseStructure(tags: OsmTags): WayAttributes['structure'] {
  const isCoveredBelowGround = tags.covered === 'yes' && Number(tags.layer) < 0;
  if (isUnderground(tags) || isCoveredBelowGround) return 'underpass';
  return isTagSet(tags.bridge) ? 'bridge' : undefined;
}

/** A tram stop's platform that is also the sidewalk or part of a crossing remains a through route. */
function isRailPlatform(tags: OsmTags, kind: WayKind): boolean {
  if (STREET_PATH_KINDS.includes(kind)) return false;
  const isPlatform =
    tags.public_transport === 'platform' || tags.highway === 'platform';
  return (
    isOneOf(tags.railway, ['platform', 'platform_edge']) ||
    (isPlatform && RAIL_MODES.some(mode => tags[mode] === 'yes'))
  );
}

/** A rough sidewalk is still safer than the road beside it. */
function isRoughPath(tags: OsmTags, kind: WayKind): boolean {
  if (kind === 'road' || STREET_PATH_KINDS.includes(kind)) return false;
  return (
    isOneOf(tags.smoothness, ['horrible', 'very_horrible', 'impassable']) ||
    (kind === 'trail' && tags.smoothness === 'very_bad') ||
    Number.parseInt(tags['mtb:scale'] ?? '', 10) >= MIN_ROUGH_MTB_SCALE
  );
}

/** Access tags are not considered. */
function isSuitableForWalking(tags: OsmTags, kind: WayKind): boolean {
  if (!tags.highway || tags.highway.startsWith('motorway')) return false;
  if ([tags.construction, tags.disused, tags.abandoned].includes('yes'))
    return false;
  if (isDangerousTerrain(tags) || isRoughPath(tags, kind)) return false;
  const isForVehiclesOnly =
    tags.motorroad === 'yes' ||
    isOneOf(tags.highway, ['busway', 'bus_guideway']) ||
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
  const access = parseFootAccess(tags);
  const schedule = parseSchedule(tags, access !== 'denied');
  const isEverOpen = access !== 'denied' || schedule !== undefined;
  return {
    kind,
    name: parseName(tags) ?? parseRoadNumber(tags),
    level: parseLevel(tags),
    isWalkable: isEverOpen && isSuitableForWalking(tags, kind),
    isRestricted: access === 'restricted',
    footDirection: parseFootDirection(tags),
    road: kind === 'road' ? parseRoad(tags) : undefined,
    stairs: kind === 'stairs' ? parseStairs(tags) : undefined,
    crossing: kind === 'crossing' ? parseCrossingTags(tags) : undefined,
    schedule,
    cycling: parseCycling(tags),
    structure: parseStructure(tags),
    isBusway: (kind === 'road' || kind === 'service_road') && isBusway(tags),
    isRailPlatform: isRailPlatform(tags, kind),
  };
}
