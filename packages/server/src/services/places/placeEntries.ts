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
import { listShortNames } from './search/shortNames';
import { findNearestPoint } from '../regions/spatialIndex';
import type { PlaceEntry } from './types';

/** Returns the OSM element at the end of a place id in the form `way/123`. */
function getProviderPlaceId(placeId: string): string {
  return placeId.split(':').slice(-2).join('/');
}

export function createEntry(place: Place): PlaceEntry {
  return {
    names: [place.name],
    kinds: SYNONYMS_BY_CATEGORY[place.category],
    locality: '',
    isNamed: true,
    isNotable: false,
    entrances: [],
    site: isRoadsideStop(place)
      ? { type: 'outdoor', streetNames: [], outlinePolylines: [] }
      : undefined,
    streetPoints: [],
    ...place,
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

/** The category `service` states no kind, so a brand of one or two words gets the first keyword: "USPS post box". */
function getDescriptiveName({ name, category, keywords }: PlaceRow): string {
  const isShortBrand = keywords.indexOf(name) > 0 && name.split(' ').length < 3;
  return category === 'service' && isShortBrand
    ? `${name} ${keywords[0]}`
    : name;
}

export function createPlaceEntry(row: PlaceRow): PlaceEntry {
  const { id, name, category, lat, lon, address } = row;
  return {
    id,
    providerPlaceId: getProviderPlaceId(id),
    name: getDescriptiveName(row),
    category,
    lat,
    lon,
    address,
    names: [name, ...row.alternative_names, ...listShortNames(row)],
    kinds: [...SYNONYMS_BY_CATEGORY[category], ...row.keywords],
    locality: normalizeSearchText(row.locality),
    isNamed: row.is_named,
    isNotable: row.is_notable,
    entrances: row.entrances,
    openingHours: row.opening_hours || undefined,
    phone: row.phone || undefined,
    website: row.website || undefined,
    site: {
      type: row.site_type,
      // An outdoor place can have the address of the building beside it.
      streetNames:
        row.street && row.site_type === 'building' ? [row.street] : [],
      outlinePolylines: row.outline_polylines,
    },
    streetPoints: decodePolyline(row.street_polyline),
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
  return findNearestPoint(entry.streetPoints, origin) ?? toCoordinates(entry);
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
