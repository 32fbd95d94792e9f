// Reads geo: URIs and the links of Apple Maps, Google Maps and OpenStreetMap from their text alone.

import type { Coordinates } from '../schemas/primitives';
import { parseCoordinates } from './parseCoordinates';

export interface MapLink {
  /** The point that the link marks. */
  marker: Coordinates | null;
  /** The center of the link's map, which can be far from the place that it names. */
  center: Coordinates | null;
  /** The name or address in the link. Empty when it has none. */
  name: string;
}

type UrlParameters = Map<string, string>;

const DESTINATION_KEYS = ['destination', 'daddr', 'to'];
const SEARCH_KEYS = ['name', 'q', 'query', 'address'];
const CENTER_KEYS = ['ll', 'center', 'sll', 'viewpoint'];
const NUMBER_PAIR_PATTERN =
  /^(-?\d+(?:\.\d+)?) ?, ?(-?\d+(?:\.\d+)?)(?:[,;]|$)/;

function decodeText(text: string): string {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' ')).trim();
  } catch {
    return '';
  }
}

/** React Native's URL class accepts only some schemes, and throws on a malformed escape. */
function parseParameters(url: string): UrlParameters {
  return new Map(
    [...url.matchAll(/[?&#](?:amp;)?(\w+)=([^&#]*)/g)].map(([, key, value]) => [
      key.toLowerCase(),
      decodeText(value),
    ])
  );
}

function listValues(parameters: UrlParameters, keys: string[]): string[] {
  return keys.flatMap(key => parameters.get(key) || []);
}

/** Accepts "1.5,2.5", "loc:1.5,2.5", "Label@1.5,2.5" and "1.5,2.5(Label)". */
function parsePoint(value = ''): Coordinates | null {
  const text = value.replace(/^(loc:|.*@)|\(.*/g, '').trim();
  const match = NUMBER_PAIR_PATTERN.exec(text);
  return match
    ? { lat: Number(match[1]), lon: Number(match[2]) }
    : parseCoordinates(text);
}

function findPoint(values: string[]): Coordinates | null {
  return values.map(value => parsePoint(value)).find(Boolean) ?? null;
}

/** Each of `values` is a point, a name, or a point with a label. */
function parseTarget(values: string[]): Omit<MapLink, 'center'> {
  const names = values.map(value =>
    parsePoint(value) ? /\((.*)\)/.exec(value)?.[1] : value
  );
  return { marker: findPoint(values), name: names.find(Boolean) ?? '' };
}

/** With Android's `q` parameter, the URI's own point is only where to search, and 0,0 means none. */
function parseGeoUri(url: string, parameters: UrlParameters): MapLink {
  const point = parsePoint(decodeText(url.replace(/^geo:\/*|\?.*/gi, '')));
  const center = point?.lat === 0 && point.lon === 0 ? null : point;
  const query = parameters.get('q');
  return query
    ? { ...parseTarget([query]), center }
    : { marker: center, center, name: '' };
}

function parseOpenStreetMapLink(parameters: UrlParameters): MapLink {
  const routeEnds = parameters.get('route')?.split(';');
  if (routeEnds)
    return { marker: parsePoint(routeEnds[1]), center: null, name: '' };
  const { marker, name } = parseTarget(listValues(parameters, SEARCH_KEYS));
  const parsePair = (keys: string[]) =>
    parsePoint(listValues(parameters, keys).join());
  return {
    marker: parsePair(['mlat', 'mlon']) ?? marker,
    center:
      parsePoint(parameters.get('map')?.split('/').slice(1).join()) ??
      parsePair(['lat', 'lon']),
    name,
  };
}

/** The path is /dir/ORIGIN/…/DESTINATION/@CENTER. `data` has the longitude and latitude of each stop that Google resolved. */
function parseGoogleDirections(url: string, stopsPath: string): MapLink {
  const stops = stopsPath.split('/').map(decodeText);
  const { marker, name } = parseTarget(
    stops.slice(1).filter(Boolean).slice(-1)
  );
  const namedStops = stops.filter(stop => stop && !parsePoint(stop));
  const points = [...url.matchAll(/!1d([-\d.]+)!2d([-\d.]+)/g)].map(
    ([, lon, lat]) => parsePoint(`${lat},${lon}`)
  );
  const lastPoint = points.length === namedStops.length ? points.pop() : null;
  return { marker: name ? (lastPoint ?? null) : marker, center: null, name };
}

function parseGoogleLink(url: string, parameters: UrlParameters): MapLink {
  const stopsPath = /\/dir\/(.*?)(?:\/@|\/data=|\?|$)/.exec(url)?.[1];
  if (stopsPath) return parseGoogleDirections(url, stopsPath);
  const { marker, name } = parseTarget([
    ...listValues(parameters, SEARCH_KEYS),
    decodeText(/\/(?:place|search)\/(?!data=)([^/?@]+)/.exec(url)?.[1] ?? ''),
  ]);
  // Any earlier point in `data` is a place that the sender viewed before.
  const dataPoint = [...url.matchAll(/!3d([-\d.]+)!4d([-\d.]+)/g)].pop();
  return {
    marker: parsePoint(dataPoint?.slice(1).join()) ?? marker,
    center:
      parsePoint(/\/@([^/?]+)/.exec(url)?.[1]) ??
      findPoint(listValues(parameters, CENTER_KEYS)),
    name,
  };
}

function parseAppleLink(parameters: UrlParameters): MapLink {
  return {
    ...parseTarget(
      listValues(parameters, ['coordinate', 'll', ...SEARCH_KEYS])
    ),
    center: findPoint(listValues(parameters, CENTER_KEYS)),
  };
}

/** `url` has no "https://" or "www." prefix. Returns null for a link to any other site. */
export function parseMapLink(url: string): MapLink | null {
  const parameters = parseParameters(url);
  if (/^geo:/i.test(url)) return parseGeoUri(url, parameters);
  const site = /^(?:maps\.)?(apple|google|openstreetmap|osm)\./.exec(
    url.toLowerCase()
  )?.[1];
  if (!site) return null;
  const destinations = listValues(parameters, DESTINATION_KEYS);
  if (destinations.length > 0)
    return { ...parseTarget(destinations), center: null };
  if (site === 'google') return parseGoogleLink(url, parameters);
  return site === 'apple'
    ? parseAppleLink(parameters)
    : parseOpenStreetMapLink(parameters);
}
