import {
  encodePolyline,
  toCoordinates,
  toPhoneUrl,
  toWebsiteUrl,
} from '@shoreline/shared';
import type { PlaceRow } from '../../../db/tables/places';
import { listTagValues } from '../../osm/tagValues';
import type { OsmTags } from '../../osm/types';
import { normalizeAddressText } from '../houseNumbers';
import { classifyPlace, classifySite } from './classifyPlace';
import { getObjectId, type MappedObject } from './mappedObject';
import { mergeDuplicatePlaces } from './mergeDuplicatePlaces';
import { listKeywords } from './placeKeywords';
import type { PlaceLookups } from './placeLookups';
import {
  cleanName,
  getGenericName,
  getMappedName,
  listAlternativeNames,
  listNames,
} from './placeNames';
import type { StreetAddress } from './streetAddress';

/** Returns the address of the building around `place`, unless it has several or one on another street. */
function findBuildingAddress(
  place: MappedObject,
  { findBuilding, readAddress }: PlaceLookups
): StreetAddress | null {
  const objects = findBuilding(place)?.addresses ?? [];
  const outline = objects.find(({ tags }) => tags.building);
  const addresses = (outline ? [outline] : objects).flatMap(
    object => readAddress(object) ?? []
  );
  const distinctTexts = new Set(
    addresses.map(({ text }) => normalizeAddressText(text))
  );
  if (distinctTexts.size !== 1) return null;
  const [address] = addresses;
  const street = place.tags['addr:street'] ?? address.street;
  return address.street === street ? address : null;
}

function getAddress(
  object: MappedObject,
  lookups: PlaceLookups
): Pick<StreetAddress, 'street' | 'text'> {
  const street = cleanName(object.tags['addr:street'] ?? '');
  return (
    lookups.readAddress(object) ??
    findBuildingAddress(object, lookups) ?? { street, text: street }
  );
}

/** Of several phone numbers or websites, takes the first that can be opened. */
function readDetails(
  tags: OsmTags
): Pick<PlaceRow, 'opening_hours' | 'phone' | 'website'> {
  const phones = listTagValues(tags, [
    'phone',
    'contact:phone',
    'contact:mobile',
  ]).flatMap(value => value.split(/, */));
  const websites = listTagValues(tags, ['website', 'contact:website']);
  return {
    opening_hours: tags.opening_hours?.replaceAll('\0', '').trim() ?? '',
    phone: phones.find(toPhoneUrl) ?? '',
    website: websites.map(toWebsiteUrl).find(Boolean) ?? '',
  };
}

function toPlaceRow(
  object: MappedObject,
  lookups: PlaceLookups
): PlaceRow | null {
  const { tags } = object;
  const mappedName = getMappedName(tags);
  const name = mappedName ?? getGenericName(tags);
  const category = classifyPlace(tags);
  if (!name || !category) return null;
  const { street, text } = getAddress(object, lookups);
  const isIndoor = lookups.findBuilding(object) !== undefined;
  return {
    id: getObjectId(object),
    name,
    category,
    ...toCoordinates(object),
    address: category === 'neighborhood' ? '' : text,
    street,
    locality: lookups.findLocality(object),
    alternative_names: listAlternativeNames(name, listNames(tags)),
    keywords: listKeywords(tags),
    is_named: mappedName !== null,
    is_notable: Boolean(tags.wikidata ?? tags.wikipedia),
    entrances: lookups.listPlaceEntrances(object),
    ...readDetails(tags),
    street_polyline: '',
    site_type: classifySite(tags, category, isIndoor),
    outline_polylines: object.rings.map(ring =>
      encodePolyline(ring.map(([lon, lat]) => ({ lat, lon })))
    ),
  };
}

/** Distances and clock directions then refer to the door and not to the middle of the building. */
function moveToMainEntrance(row: PlaceRow): PlaceRow {
  const mainEntrances = row.entrances.filter(({ isMain }) => isMain);
  return mainEntrances.length === 1
    ? { ...row, ...toCoordinates(mainEntrances[0]) }
    : row;
}

export function buildPlaceRows(
  objects: MappedObject[],
  lookups: PlaceLookups
): PlaceRow[] {
  const places = objects.flatMap(object => {
    const row = toPlaceRow(object, lookups);
    return row ? { object, row } : [];
  });
  return mergeDuplicatePlaces(places).map(moveToMainEntrance);
}
