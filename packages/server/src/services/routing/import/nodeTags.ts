import type { BarrierType, Curb } from '@shoreline/shared';
import { parseDoorType } from '../../osm/tagValues';
import type { OsmTags } from '../../osm/types';
import type { NodeAttributes } from '../graph/streetData';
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
  parseCurbHeight,
  parseTactilePaving,
} from './commonTags';

const SOLID_BARRIERS = [
  'wall',
  'city_wall',
  'retaining_wall',
  'fence',
  'guard_rail',
  'cable_barrier',
  'hedge',
  'ditch',
];
const DIFFICULT_BARRIERS = [
  'stile',
  'horse_stile',
  'turnstile',
  'full-height_turnstile',
  'debris',
  'log',
];
/** Access tags on these apply to vehicles. A pedestrian passes beside them. */
const VEHICLE_BARRIERS = ['bollard', 'block', 'lift_gate', 'kerb'];
/** These put nothing in a pedestrian's way, or are reported as a curb or an entrance. */
const UNREPORTED_BARRIERS = [
  'no',
  'kerb',
  'entrance',
  'door',
  'height_restrictor',
  'toll_booth',
];
const BARRIER_TYPE_BY_VALUE = new Map<string, BarrierType>([
  ['gate', 'gate'],
  ['wicket_gate', 'gate'],
  ['swing_gate', 'gate'],
  ['sliding_gate', 'gate'],
  ['hampshire_gate', 'gate'],
  ['bump_gate', 'gate'],
  ['lych_gate', 'gate'],
  ['kissing_gate', 'kissing_gate'],
  ['lift_gate', 'lift_gate'],
  ['sliding_beam', 'lift_gate'],
  ['cycle_barrier', 'cycle_barrier'],
  ['motorcycle_barrier', 'cycle_barrier'],
  ['chain', 'chain'],
  ['stile', 'stile'],
  ['horse_stile', 'stile'],
  ['turnstile', 'turnstile'],
  ['full-height_turnstile', 'turnstile'],
  ['cattle_grid', 'cattle_grid'],
  ['bollard', 'bollard'],
  ['block', 'block'],
  ['jersey_barrier', 'block'],
]);

function parseNodeAccess(
  tags: OsmTags
): Pick<NodeAttributes, 'barrier' | 'schedule'> {
  if (isDangerousTerrain(tags)) return { barrier: 'impassable' };
  const controlsAccess = isOneOf(tags.barrier, VEHICLE_BARRIERS)
    ? tags.foot || tags['foot:conditional']
    : tags.barrier || tags.entrance || tags.highway === 'elevator';
  if (!controlsAccess) return {};
  const isShut =
    isOneOf(tags.barrier, SOLID_BARRIERS) ||
    tags.locked === 'yes' ||
    tags.entrance === 'emergency';
  const isOpen =
    parseFootAccess(tags) !== 'denied' && (!isShut || hasFootPermission(tags));
  const schedule = parseSchedule(tags, isOpen);
  if (!isOpen && !schedule) return { barrier: 'impassable' };
  const isDifficult = isOneOf(tags.barrier, DIFFICULT_BARRIERS);
  return { barrier: isDifficult ? 'difficult' : undefined, schedule };
}

function isCrossingNode(tags: OsmTags): boolean {
  if (tags.crossing) return tags.crossing !== 'no';
  return (
    tags.highway === 'crossing' ||
    tags.button_operated === 'yes' ||
    tags.traffic_signals === 'pedestrian_crossing'
  );
}

/** Tactile paving at the end of a crossing is often mapped on a node with no other tag. */
function parseCurb(tags: OsmTags): Curb | undefined {
  const height = parseCurbHeight(tags);
  const hasTactilePaving = parseTactilePaving(tags);
  const isPavedCurb =
    hasTactilePaving !== null && !tags.highway && !tags.public_transport;
  return height || isPavedCurb
    ? { height, hasTactilePaving: hasTactilePaving ?? undefined }
    : undefined;
}

/** Returns null for a node that does not affect routing. */
export function parseNodeTags(tags: OsmTags): NodeAttributes | null {
  const attributes: NodeAttributes = {};
  const { barrier, schedule } = parseNodeAccess(tags);
  const curb = parseCurb(tags);
  if (barrier) attributes.barrier = barrier;
  if (schedule) attributes.schedule = schedule;
  if (curb) attributes.curb = curb;
  if (tags.barrier && !isOneOf(tags.barrier, UNREPORTED_BARRIERS)) {
    attributes.barrierType = BARRIER_TYPE_BY_VALUE.get(tags.barrier) ?? 'other';
  }
  if (isCrossingNode(tags)) attributes.crossing = parseCrossingTags(tags);
  if (tags.crossing === 'no') attributes.isCrossingProhibited = true;
  if (tags.highway === 'elevator') attributes.isElevator = true;
  if (
    tags.noexit === 'yes' ||
    isOneOf(tags.highway, ['turning_circle', 'turning_loop'])
  ) {
    attributes.isDeadEnd = true;
  }
  if (
    isTagSet(tags.entrance) ||
    isTagSet(tags.door) ||
    tags.railway === 'subway_entrance'
  ) {
    attributes.entrance = { doorType: parseDoorType(tags) };
  }
  return Object.keys(attributes).length > 0 ? attributes : null;
}
