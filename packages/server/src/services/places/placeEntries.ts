import {
  createLocationPlace,
  decodePolyline,
  formatDegrees,
  getDistanceM,
  normalizeSearchText,
  SYNONYMS_BY_CATEGORY,
  toCoordinates,
  type Coordinates,
  type Place,
  type PlaceResult,
} from '@shoreline/shared';
import type { AddressRow, PlaceRow } from '../../db/tables/places';
import type { DestinationSite } from '../routing/types';
import { packPoints, unpackPoints } from './packedPoints';
import { listShortNames } from './search/shortNames';
import { findNearestPoint } from '../regions/spatialIndex';
import type { PlaceEntry } from './types';

const ROADSIDE_STOP_SITE: DestinationSite = {
  type: 'outdoor',
  streetNames: [],
  outlinePolylines: [],
};

/** The brand alone would suggest a staffed branch. */
const UNSTAFFED_KINDS = ['parcel locker', 'payment terminal', 'post box'];

/** Returns the OSM element at the end of a place id in the form `way/123`. */
function getProviderPlaceId(placeId: string): string {
  return placeId.split(':').slice(-2).join('/');
}

export function createEntry(place: Place): PlaceEntry {
  const { id, providerPlaceId, name, category, lat, lon, address } = place;
  return {
    id,
    providerPlaceId,
    name,
    category,
    lat,
    lon,
    address,
    names: [name],
    kinds: SYNONYMS_BY_CATEGORY[category],
    locality: '',
    isNamed: true,
    isNotable: false,
    entrances: [],
    site: isRoadsideStop(place) ? ROADSIDE_STOP_SITE : undefined,
  };
}

/** Without a `label`, the entry is named by its coordinates. */
export function createLocationEntry(
  point: Coordinates,
  label = ''
): PlaceEntry {
  const name = label || formatDegrees(point).join(', ');
  return createEntry(createLocationPlace(point, { name, address: '' }));
}

/** Adds the kind to a box or machine that has only its operator's name: "USPS post box". */
function getDescriptiveName({ name, keywords }: PlaceRow): string {
  const [kind, ...otherKeywords] = keywords;
  return UNSTAFFED_KINDS.includes(kind) && otherKeywords.includes(name)
    ? `${name} ${kind}`
    : name;
}

/** Omits the details that no search reads, because the entry stays in memory. */
export function createIndexEntry(row: PlaceRow): PlaceEntry {
  const { id, name, category, lat, lon, address } = row;
  return {
    id,
    providerPlaceId: getProviderPlaceId(id),
    name: getDescriptiveName(row),
    category,
    lat,
    lon,
    address,
    names: [name].concat(row.alternative_names, listShortNames(row)),
    kinds: SYNONYMS_BY_CATEGORY[category].concat(row.keywords),
    locality: normalizeSearchText(row.locality),
    isNamed: row.is_named,
    isNotable: row.is_notable,
    entrances: row.entrances,
    openingHours: row.opening_hours || undefined,
    streetPoints: packPoints(decodePolyline(row.street_polyline)),
  };
}

export function createPlaceEntry(row: PlaceRow): PlaceEntry {
  return {
    ...createIndexEntry(row),
    phone: row.phone || undefined,
    website: row.website || undefined,
    site: {
      type: row.site_type,
      // An outdoor place can have the address of the building beside it.
      streetNames:
        row.street && row.site_type === 'building' ? [row.street] : [],
      outlinePolylines: row.outline_polylines,
    },
  };
}

export function createAddressEntry(row: AddressRow): PlaceEntry {
  const { id, name, lat, lon, locality, entrances } = row;
  const providerPlaceId = getProviderPlaceId(id);
  return {
    ...createEntry({
      id,
      providerPlaceId,
      name,
      category: 'address',
      lat,
      lon,
      address: locality,
    }),
    locality: normalizeSearchText(locality),
    entrances,
    site: { type: 'building', streetNames: [row.street], outlinePolylines: [] },
  };
}

/** For a street, returns its point nearest to `origin`. */
export function getPosition(
  entry: PlaceEntry,
  origin: Coordinates
): Coordinates {
  const streetPoint =
    entry.streetPoints &&
    findNearestPoint(unpackPoints(entry.streetPoints), origin);
  return streetPoint ?? toCoordinates(entry);
}

export function toPlaceResult(
  entry: PlaceEntry,
  origin: Coordinates
): PlaceResult {
  const { id, providerPlaceId, name, category, address } = entry;
  const { lat, lon } = getPosition(entry, origin);
  const distanceM = Math.round(getDistanceM(origin, { lat, lon }));
  return { id, providerPlaceId, name, category, address, lat, lon, distanceM };
}

export function isRoadsideStop({ category }: Place): boolean {
  return category === 'bus_stop' || category === 'tram_stop';
}
