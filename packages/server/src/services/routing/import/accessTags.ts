// Whether, and when, a pedestrian can use a node or a way.

import { listTagValues } from '../../osm/tagValues';
import type { OsmTags } from '../../osm/types';
import type { AccessSchedule } from '../graph/streetData';
import { isOneOf, isTagSet } from './commonTags';

const ALLOWED_ACCESS_VALUES = ['yes', 'designated', 'official', 'permissive'];
const RESTRICTED_ACCESS_VALUES = [
  'customers',
  'destination',
  'delivery',
  'discouraged',
];
const DENIED_ACCESS_VALUES = [
  'no',
  'private',
  'permit',
  'residents',
  'employees',
  'military',
  'emergency',
  'agricultural',
  'forestry',
  'use_sidepath',
];

/** Any value but "no" means water, ice, undergrowth, a ladder or a climb. */
const DANGER_KEYS = new Set([
  'ford',
  'tidal',
  'ice_road',
  'overgrown',
  'via_ferrata_scale',
  'ladder',
  'rungs',
  'safety_rope',
  'assisted_trail',
  'scramble',
  'climbing',
  'climbing:grade:uiaa',
]);
const DANGER_VALUES_BY_KEY = new Map(
  Object.entries({
    highway: ['ford', 'ladder'],
    stile: ['ladder'],
    sport: ['climbing', 'via_ferrata'],
    surface: [
      'stepping_stones',
      'mud',
      'rock',
      'bare_rock',
      'scree',
      'ice',
      'snow',
    ],
    wetland: ['tidalflat'],
    obstacle: ['vegetation', 'fallen_tree', 'precipice', 'hole', 'unevenness'],
    trail_visibility: ['bad', 'horrible', 'no'],
    hazard: [
      'avalanche',
      'cliff',
      'falling_rocks',
      'landslide',
      'minefield',
      'quicksand',
      'rockfall',
      'shooting_range',
      'tide',
      'unexploded_ordnance',
    ],
  })
);

const MAY_BE_CLOSED_RULE = { isOpen: false, condition: '24/7 unknown' };

export function parseFootAccess(
  tags: OsmTags
): 'allowed' | 'restricted' | 'denied' {
  const access = tags.foot ?? tags.access;
  if (isOneOf(access, DENIED_ACCESS_VALUES)) return 'denied';
  return isOneOf(access, RESTRICTED_ACCESS_VALUES) ? 'restricted' : 'allowed';
}

export function hasFootPermission(tags: OsmTags): boolean {
  return isOneOf(tags.foot, ALLOWED_ACCESS_VALUES);
}

/** Returns true for terrain that no route uses, whatever its access tags allow. */
export function isDangerousTerrain(tags: OsmTags): boolean {
  for (const key in tags) {
    if (DANGER_KEYS.has(key) && isTagSet(tags[key])) return true;
    const values = DANGER_VALUES_BY_KEY.get(key);
    if (
      values &&
      listTagValues(tags, [key]).some(value => values.includes(value))
    )
      return true;
  }
  return (
    isTagSet(tags.sac_scale) &&
    !isOneOf(tags.sac_scale, ['strolling', 'hiking'])
  );
}

/** Parses "no @ (Mo-Fr 20:00-06:00; Su); yes @ Dec 24". A semicolon in parentheses belongs to the condition. */
function parseConditionalTag(text = '') {
  return [...text.matchAll(/(\w+)\s*@\s*(\([^@]*\)[^;@]*|[^;]+)/g)]
    .map(([, value, condition]) => ({
      value,
      condition: condition.trim().replace(/^\((.*)\)$/, '$1'),
    }))
    .filter(({ condition }) => !isVehicleCondition(condition));
}

/** Example: "weight>7.5". */
function isVehicleCondition(condition: string): boolean {
  return /[<>=]/.test(condition);
}

function parseLimitedHours(tags: OsmTags): string | undefined {
  return tags.opening_hours === '24/7' ? undefined : tags.opening_hours;
}

function createSchedule(schedule: Omit<AccessSchedule, 'key'>): AccessSchedule {
  return { ...schedule, key: JSON.stringify(schedule) };
}

/** Returns undefined when access does not depend on time. `isOpenByDefault` is the access from the unconditional tags. */
export function parseSchedule(
  tags: OsmTags,
  isOpenByDefault: boolean
): AccessSchedule | undefined {
  // A tag for pedestrians overrides a general one, conditional or not.
  const generalText = tags.foot ? undefined : tags['access:conditional'];
  const footText = tags['foot:conditional'];
  const lockText = tags['locked:conditional'];
  const openingHours = parseLimitedHours(tags);
  const isSeasonal = isTagSet(tags.seasonal);
  if (!generalText && !footText && !lockText && !openingHours && !isSeasonal)
    return undefined;

  const accessRules = [generalText, footText].flatMap(parseConditionalTag);
  const rules = [
    ...accessRules.map(({ value, condition }) => ({
      isOpen: !isOneOf(value, DENIED_ACCESS_VALUES),
      condition,
    })),
    ...parseConditionalTag(lockText).map(({ value, condition }) => ({
      isOpen: value === 'no' && parseFootAccess(tags) !== 'denied',
      condition,
    })),
    ...(isSeasonal ? [MAY_BE_CLOSED_RULE] : []),
  ];
  if (!isOpenByDefault && !rules.some(({ isOpen }) => isOpen)) return undefined;
  // "yes @ 08:00-18:00" with no other access tag implies "no" at other times.
  const hasOnlyPermissions =
    !(tags.foot ?? tags.access) &&
    accessRules.length > 0 &&
    accessRules.every(({ value }) => isOneOf(value, ALLOWED_ACCESS_VALUES));
  return createSchedule({
    isOpenByDefault: isOpenByDefault && !hasOnlyPermissions,
    rules,
    openingHours,
  });
}

/** Returns the schedule of the paths in a park or cemetery. Outside its hours their state is unknown, since it may have no gates. */
export function parseAreaSchedule(tags: OsmTags): AccessSchedule | undefined {
  const openingHours = parseLimitedHours(tags);
  if (!openingHours || !(tags.leisure ?? tags.landuse)) return undefined;
  return createSchedule({
    isOpenByDefault: true,
    rules: [MAY_BE_CLOSED_RULE, { isOpen: true, condition: openingHours }],
    openingHours: undefined,
  });
}
