import { sideSchema, type Side } from '@shoreline/shared';
import type { OsmTags } from '../../osm/types';
import type {
  RoadAttributes,
  RoadClass,
  SidewalkState,
} from '../graph/streetData';
import { isOneOf, isTagSet, parsePositiveInteger } from './commonTags';

const METERS_PER_FOOT = 0.3048;
const LANE_WIDTH_M = 3.5;
const MAX_LANE_COUNT = 8;

const ROAD_CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ['motorway', 'arterial'],
  ['trunk', 'arterial'],
  ['primary', 'arterial'],
  ['secondary', 'arterial'],
  ['tertiary', 'collector'],
  ['busway', 'local'],
  ['bus_guideway', 'local'],
  ['residential', 'local'],
  ['unclassified', 'local'],
  ['road', 'local'],
  ['living_street', 'shared'],
]);

export function parseRoadClass(tags: OsmTags): RoadClass | undefined {
  return ROAD_CLASS_BY_HIGHWAY.get(tags.highway?.replace(/_link$/, ''));
}

/** A slip lane carries the number of the road that it joins, which would misname it. */
export function parseRoadNumber(tags: OsmTags): string | null {
  const isMainCarriageway = ROAD_CLASS_BY_HIGHWAY.has(tags.highway);
  return (isMainCarriageway && tags.ref?.split(';')[0]) || null;
}

export function parseSidewalk(tags: OsmTags, side: Side): SidewalkState {
  const value =
    tags[`sidewalk:${side}`] ?? tags['sidewalk:both'] ?? tags.sidewalk;
  if (value === 'separate') return 'separate';
  if (isOneOf(value, ['yes', 'both', side])) return 'present';
  return isOneOf(value, ['no', 'none', 'left', 'right']) ? 'absent' : 'unknown';
}

export function isBusway(tags: OsmTags): boolean {
  const carAccess = tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  return (
    isOneOf(tags.highway, ['busway', 'bus_guideway']) ||
    isOneOf(tags.service, ['bus', 'busway']) ||
    (isOneOf(carAccess, ['no', 'private']) &&
      isOneOf(tags.bus ?? tags.psv, ['yes', 'designated']))
  );
}

/** Reads meters ("7.5", "7.5 m") and whole feet ("24 ft", "24'6\""). */
function parseWidthM(value = ''): number | undefined {
  const match = /^(\d+(?:\.\d+)?) ?(m|ft|'.*)?$/.exec(value);
  if (!match) return undefined;
  const [, count, unit = 'm'] = match;
  return Number(count) * (unit === 'm' ? 1 : METERS_PER_FOOT) || undefined;
}

function hasOppositeLane(tags: OsmTags, key: string): boolean {
  return ['', ':left', ':right'].some(suffix =>
    tags[key + suffix]?.startsWith('opposite')
  );
}

/** Returns undefined unless every motor vehicle travels in one direction at all times. */
function parseTrafficDirection(
  tags: OsmTags,
  isRoundabout: boolean
): RoadAttributes['trafficDirection'] {
  const hasException =
    tags['oneway:conditional'] ||
    ['bus', 'psv', 'taxi'].some(mode => tags[`oneway:${mode}`] === 'no') ||
    hasOppositeLane(tags, 'busway');
  if (hasException) return undefined;
  const { oneway = isRoundabout ? 'yes' : 'no' } = tags;
  if (isOneOf(oneway, ['yes', 'true', '1'])) return 'forward';
  return isOneOf(oneway, ['-1', 'reverse']) ? 'backward' : undefined;
}

function hasContraflowBicycles(tags: OsmTags): boolean {
  return (
    tags['oneway:bicycle'] === 'no' ||
    hasOppositeLane(tags, 'cycleway') ||
    sideSchema.options.some(side =>
      isOneOf(tags[`cycleway:${side}:oneway`], ['no', '-1'])
    )
  );
}

/** On a one-way road, `cycleway=track` does not state the side. */
function parseCycleTrackSides(tags: OsmTags, isOneWay: boolean): Side[] {
  const sharedValue =
    tags['cycleway:both'] ?? (isOneWay ? undefined : tags.cycleway);
  return sideSchema.options.filter(side =>
    isOneOf(tags[`cycleway:${side}`] ?? sharedValue, [
      'track',
      'opposite_track',
    ])
  );
}

export function parseRoad(tags: OsmTags): RoadAttributes | undefined {
  const roadClass = parseRoadClass(tags);
  if (!roadClass) return undefined;
  const isRoundabout = isOneOf(tags.junction, ['roundabout', 'circular']);
  const isOneWay = isRoundabout || isTagSet(tags.oneway);
  const laneCount = parsePositiveInteger(tags.lanes) ?? undefined;
  return {
    roadClass,
    widthM: Math.min(laneCount ?? 2, MAX_LANE_COUNT) * LANE_WIDTH_M,
    isOneWay,
    isRoundabout,
    sidewalks: {
      left: parseSidewalk(tags, 'left'),
      right: parseSidewalk(tags, 'right'),
    },
    laneCount,
    mappedWidthM: parseWidthM(tags['width:carriageway'] ?? tags.width),
    trafficDirection: parseTrafficDirection(tags, isRoundabout),
    hasContraflowBicycles: hasContraflowBicycles(tags),
    isSlipLane: tags.highway?.endsWith('_link') && tags.oneway !== 'no',
    cycleTrackSides: parseCycleTrackSides(tags, isOneWay),
  };
}
