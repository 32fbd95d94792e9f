// Tags that have the same meaning on nodes and ways.

import type { CrossingControl } from '@shoreline/shared';
import type { OsmTags } from '../../osm/types';
import type { CrossingAttributes } from '../graph/streetData';

const DENIED_ACCESS_VALUES = [
  'no',
  'private',
  'permit',
  'military',
  'emergency',
  'agricultural',
  'forestry',
  'use_sidepath',
];
const RESTRICTED_ACCESS_VALUES = ['customers', 'destination', 'delivery'];
const SIGNAL_CROSSING_TYPES = [
  'traffic_signals',
  'pedestrian_signals',
  'pelican',
  'puffin',
  'toucan',
  'pegasus',
  'hawk',
];
const CROSSING_SIGNALS_VALUES = [
  'yes',
  'traffic_signals',
  'dedicated',
  'shared',
];

export function isOneOf(
  value: string | undefined,
  values: readonly string[]
): boolean {
  return value !== undefined && values.includes(value);
}

/** Returns true for any value but "no", as in `bridge=viaduct`. */
export function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function parseBooleanTag(value: string | undefined): boolean | null {
  return isOneOf(value, ['yes', 'no']) ? value === 'yes' : null;
}

export function parseName(tags: OsmTags): string | null {
  return tags.name?.trim() || null;
}

export function parseFootAccess(
  tags: OsmTags
): 'allowed' | 'restricted' | 'denied' {
  const access = tags.foot ?? tags.access;
  if (isOneOf(access, DENIED_ACCESS_VALUES)) return 'denied';
  return isOneOf(access, RESTRICTED_ACCESS_VALUES) ? 'restricted' : 'allowed';
}

export function hasFootPermission(tags: OsmTags): boolean {
  return isOneOf(tags.foot, ['yes', 'designated', 'permissive']);
}

function parseHasSignal(tags: OsmTags): boolean | null {
  const signals = tags['crossing:signals'];
  if (signals === 'no' || tags.crossing === 'uncontrolled') return false;
  if (isOneOf(signals, CROSSING_SIGNALS_VALUES)) return true;
  if (tags.crossing === 'unmarked') return false;
  const hasSignal =
    isOneOf(tags.crossing, SIGNAL_CROSSING_TYPES) ||
    isOneOf(tags.crossing_ref, SIGNAL_CROSSING_TYPES) ||
    tags.traffic_signals === 'pedestrian_crossing';
  return hasSignal || null;
}

function parseControl(tags: OsmTags): CrossingControl {
  if (parseHasSignal(tags)) {
    // The value "locate" is a locator tone only, which does not indicate the walk phase.
    if (isOneOf(tags['traffic_signals:sound'], ['yes', 'walk'])) {
      return 'audible_signal';
    }
    return tags['traffic_signals:vibration'] === 'yes'
      ? 'vibrating_signal'
      : 'signal';
  }
  const markings = tags['crossing:markings'];
  if (markings) return markings === 'no' ? 'unmarked' : 'marked';
  if (isOneOf(tags.crossing, ['unmarked', 'informal'])) return 'unmarked';
  const isMarked =
    isOneOf(tags.crossing, ['marked', 'zebra', 'uncontrolled']) ||
    tags.crossing_ref === 'zebra';
  return isMarked ? 'marked' : 'unknown';
}

export function parseCrossingTags(tags: OsmTags): CrossingAttributes {
  return {
    control: parseControl(tags),
    isUnsignalized: parseHasSignal(tags) === false,
    isSilent: isOneOf(tags['traffic_signals:sound'], ['no', 'locate']),
    hasTactilePaving: parseBooleanTag(tags.tactile_paving),
    hasIsland:
      tags.crossing === 'island' || parseBooleanTag(tags['crossing:island']),
  };
}

export function hasSignalTags(tags: OsmTags): boolean {
  return tags.highway === 'traffic_signals' || parseHasSignal(tags) === true;
}
