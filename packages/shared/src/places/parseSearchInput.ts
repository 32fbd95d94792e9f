// Separates a pasted location, and the words "open now", from the text to search for.

import { MAX_SEARCH_INPUT_LENGTH, placeSchema } from '../schemas/places';
import { coordinatesSchema, type Coordinates } from '../schemas/primitives';
import { parseCoordinates } from './parseCoordinates';
import { parseMapLink } from './parseMapLink';

export interface SharedLocation extends Coordinates {
  /** The sender's label. Empty when there is none. */
  name: string;
  /** True when the link marks no point, so that this is only the center of its map. */
  isMapCenter: boolean;
}

export type LocationError = 'shortLink' | 'noCoordinates' | 'outOfRange';

export interface SearchInput {
  /** The text to search for. Empty when the input marks a point. */
  query: string;
  location: SharedLocation | null;
  error: LocationError | null;
}

const LINK_PATTERN =
  /(?:https?:\/\/|\bgeo:|\b(?:www\.|maps\.(?:apple|google|app)\b|google\.[a-z.]+\/maps|goo\.gl\/|(?:openstreetmap|osm)\.org))\S*/gi;
const SHORT_LINK_PATTERN =
  /^(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|apple\.co|(?:osm|openstreetmap)\.org\/go|bit\.ly|tinyurl\.com|t\.co)\//i;
const OPEN_NOW_PATTERN =
  /\s*\b(?:(?:that|which) (?:is|are) |that['’]?s )?open\s+(?:right )?now\b/i;

function createLocationInput(
  location: SharedLocation,
  query = ''
): SearchInput {
  return coordinatesSchema.safeParse(location).success
    ? { query, location, error: null }
    : { query, location: null, error: 'outOfRange' };
}

function parseLink(linkText: string, otherText: string): SearchInput {
  const url = linkText
    .replace(/^(https?:\/\/)?(www\.)?/i, '')
    .replace(linkText.includes('(') ? /[.,!>"]{1,3}$/ : /[.,!>")]{1,3}$/, '');
  if (SHORT_LINK_PATTERN.test(url))
    return { query: otherText, location: null, error: 'shortLink' };

  const link = parseMapLink(url);
  const name = placeSchema.shape.name.safeParse(link?.name).data ?? '';
  if (link?.marker)
    return createLocationInput({ ...link.marker, name, isMapCenter: false });
  if (link?.center)
    return createLocationInput(
      { ...link.center, name: '', isMapCenter: true },
      name
    );
  return { query: name || otherText, location: null, error: 'noCoordinates' };
}

/** Reads only `text`: no link is fetched. */
export function parseSearchInput(text: string): SearchInput {
  const query = text.slice(0, MAX_SEARCH_INPUT_LENGTH).trim();
  const point = parseCoordinates(query);
  if (point)
    return createLocationInput({ ...point, name: '', isMapCenter: false });
  // Apps pass geo: URIs with unescaped spaces.
  if (/^geo:/i.test(query)) return parseLink(query, '');

  const otherText = query.replace(LINK_PATTERN, '').trim();
  const inputs = (query.match(LINK_PATTERN) ?? []).map(link =>
    parseLink(link, otherText)
  );
  return (
    inputs.find(({ location }) => location) ??
    inputs[0] ?? { query, location: null, error: null }
  );
}

export function hasOpenNow(query: string): boolean {
  return OPEN_NOW_PATTERN.test(query);
}

export function removeOpenNow(query: string): string {
  return query.replace(OPEN_NOW_PATTERN, '').trim();
}

export function addOpenNow(query: string): string {
  return `${removeOpenNow(query)} open now`;
}
