import { listTagValues } from '../../osm/tagValues';
import type { OsmTags } from '../../osm/types';
import { parseFootAccess } from '../../routing/import/accessTags';

/** OSM's own limit on a tag value, which a hand-edited file can exceed. */
const MAX_NAME_LENGTH = 255;

/** Any run of whitespace or NUL other than a single space. */
const IRREGULAR_SPACE_PATTERN = /[\s\0]{2,}|[^\S ]|\0/g;

/** `name`, `alt_name` and the like, each with an optional language suffix such as `:en` or `:zh-Hans`. */
const NAME_KEY_PATTERN =
  /^(?:(?:alt|short|official|loc|int|old|nat|reg)_)?name(?::[a-z]{2,3}(?:[-_]\w+)?)?$/;

/** Facilities that people search for and that are often mapped without a name. */
const GENERIC_NAME_BY_KIND = new Map([
  ['atm', 'ATM'],
  ['dog_park', 'Dog park'],
  ['drinking_water', 'Drinking water'],
  ['pharmacy', 'Pharmacy'],
  ['police', 'Police station'],
  ['post_box', 'Mailbox'],
  ['post_office', 'Post office'],
  ['taxi', 'Taxi stand'],
  ['toilets', 'Toilets'],
]);

export function cleanName(name: string): string {
  return name
    .replace(IRREGULAR_SPACE_PATTERN, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .trim();
}

export function getMappedName(tags: OsmTags): string | null {
  const name = tags.name ?? tags['name:en'] ?? tags.brand ?? tags.official_name;
  return cleanName(name?.replace(/\s*;\s*/g, ' / ') ?? '') || null;
}

export function getGenericName(tags: OsmTags): string | null {
  const name = GENERIC_NAME_BY_KIND.get(tags.amenity ?? tags.leisure ?? '');
  if (!name || parseFootAccess(tags) === 'denied') return null;
  return tags.amenity === 'atm'
    ? cleanName(`${tags.operator ?? ''} ${name}`)
    : name;
}

/** Returns every mapped name, in all languages. */
export function listNames(tags: OsmTags): string[] {
  const nameKeys = Object.keys(tags).filter(key => NAME_KEY_PATTERN.test(key));
  return listTagValues(tags, nameKeys).map(cleanName);
}

/** Returns the distinct `names` other than `primaryName`. */
export function listAlternativeNames(
  primaryName: string,
  names: string[]
): string[] {
  return [...new Set(names)].filter(name => name !== primaryName);
}
