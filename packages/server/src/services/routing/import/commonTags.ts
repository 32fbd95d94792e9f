// Tags that have the same meaning on nodes and ways.

import type { CrossingControl, Curb } from '@shoreline/shared';
import type { OsmTags } from '../../osm/types';
import type { CrossingAttributes } from '../graph/streetData';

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

/** Values of `traffic_signals` for lights that do not control a junction in a regular cycle. */
const SPECIAL_SIGNAL_TYPES = [
  'pedestrian_crossing',
  'cyclist_crossing',
  'crossing',
  'crossing_only',
  'crossing_on_demand',
  'hawk',
  'blinker',
  'blink_mode',
  'emergency',
  'ramp_meter',
  'bridge',
  'level_crossing',
  'tram_priority',
  'bus_priority',
];
const CURB_HEIGHT_BY_KERB = new Map<string | undefined, Curb['height']>([
  ['flush', 'flush'],
  ['no', 'flush'],
  ['none', 'flush'],
  ['lowered', 'lowered'],
  ['sloped', 'lowered'],
  ['raised', 'raised'],
  ['regular', 'raised'],
  ['rolled', 'raised'],
]);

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

export function parsePositiveInteger(value: string | undefined): number | null {
  const count = Number(value);
  return Number.isSafeInteger(count) && count > 0 ? count : null;
}

export function parseName(tags: OsmTags): string | null {
  return tags.name?.trim() || null;
}

export function parseCurbHeight(tags: OsmTags): Curb['height'] {
  const sideValue =
    tags['kerb:left'] === tags['kerb:right'] ? tags['kerb:left'] : undefined;
  return Number.parseFloat(tags['kerb:height'] ?? '') === 0
    ? 'flush'
    : CURB_HEIGHT_BY_KERB.get(tags.kerb ?? tags['kerb:both'] ?? sideValue);
}

/** Returns null for "partial" and "incorrect", on which a walker cannot rely. */
export function parseTactilePaving(tags: OsmTags): boolean | null {
  return (
    tags.tactile_paving === 'contrasted' || parseBooleanTag(tags.tactile_paving)
  );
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
    hasTactilePaving: parseTactilePaving(tags),
    hasPushButton: parseBooleanTag(tags.button_operated) ?? undefined,
    curbHeight: parseCurbHeight(tags),
    hasIsland:
      tags.crossing === 'island' || parseBooleanTag(tags['crossing:island']),
  };
}

export function hasSignalTags(tags: OsmTags): boolean {
  return tags.highway === 'traffic_signals' || parseHasSignal(tags) === true;
}

/** A signal that is also a crossing can stand near a junction without controlling it. */
export function isJunctionSignal(tags: OsmTags): boolean {
  return (
    tags.highway === 'traffic_signals' &&
    !isTagSet(tags.crossing) &&
    !isOneOf(tags.traffic_signals, SPECIAL_SIGNAL_TYPES)
  );
}
