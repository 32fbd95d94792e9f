import type { OsmTags } from './types';

/** Returns the values of all `keys`. OSM separates the values of one key with semicolons. */
export function listTagValues(tags: OsmTags, keys: string[]): string[] {
  return keys
    .flatMap(key => tags[key]?.split(';') ?? [])
    .map(value => value.trim())
    .filter(Boolean);
}
