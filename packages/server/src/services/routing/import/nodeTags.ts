import { parseDoorType } from '../../osm/tagValues';
import type { OsmTags } from '../../osm/types';
import type { NodeAttributes } from '../graph/streetData';
import {
  hasFootPermission,
  isOneOf,
  isTagSet,
  parseCrossingTags,
  parseFootAccess,
} from './commonTags';

const SOLID_BARRIERS = ['wall', 'fence', 'hedge', 'retaining_wall', 'ditch'];
const DIFFICULT_BARRIERS = ['stile', 'turnstile', 'full-height_turnstile'];
/** Access tags on these apply to vehicles. A pedestrian passes beside them. */
const VEHICLE_BARRIERS = ['bollard', 'block', 'lift_gate', 'kerb'];

function parseBarrier(tags: OsmTags): NodeAttributes['barrier'] {
  if (!tags.barrier && !tags.entrance && tags.highway !== 'elevator') {
    return undefined;
  }
  if (isOneOf(tags.barrier, VEHICLE_BARRIERS) && !tags.foot) return undefined;
  const isClosedByDefault =
    isOneOf(tags.barrier, SOLID_BARRIERS) ||
    tags.locked === 'yes' ||
    tags.entrance === 'emergency';
  if (
    parseFootAccess(tags) === 'denied' ||
    (isClosedByDefault && !hasFootPermission(tags))
  ) {
    return 'impassable';
  }
  return isOneOf(tags.barrier, DIFFICULT_BARRIERS) ? 'difficult' : undefined;
}

function isCrossingNode(tags: OsmTags): boolean {
  if (tags.crossing) return tags.crossing !== 'no';
  return (
    tags.highway === 'crossing' ||
    tags.traffic_signals === 'pedestrian_crossing'
  );
}

/** Returns null for a node that does not affect routing. */
export function parseNodeTags(tags: OsmTags): NodeAttributes | null {
  const attributes: NodeAttributes = {};
  const barrier = parseBarrier(tags);
  if (barrier) attributes.barrier = barrier;
  if (isCrossingNode(tags)) attributes.crossing = parseCrossingTags(tags);
  if (tags.crossing === 'no') attributes.isCrossingProhibited = true;
  if (tags.highway === 'elevator') attributes.isElevator = true;
  if (
    isTagSet(tags.entrance) ||
    isTagSet(tags.door) ||
    tags.railway === 'subway_entrance'
  ) {
    attributes.entrance = { doorType: parseDoorType(tags) };
  }
  return Object.keys(attributes).length > 0 ? attributes : null;
}
