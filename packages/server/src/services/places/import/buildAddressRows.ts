import { getDistanceM } from '@shoreline/shared';
import { group, groups, range, sort } from 'd3-array';
import { LRUCache } from 'lru-cache';
import type { AddressRow } from '../../../db/tables/places';
import { listCoveredNumbers, normalizeAddressText } from '../houseNumbers';
import {
  getObjectId,
  type MappedObject,
  type ObjectList,
} from './mappedObject';
import type { PlaceLookups } from './placeLookups';

/** Farther apart than this, equal addresses belong to different streets of one name. */
const DUPLICATE_RADIUS_M = 250;

/** Most streets have the same house numbers. */
const parsedHouseNumbers = new LRUCache({
  max: 20_000,
  memoMethod(houseNumber: string) {
    const numbers = listCoveredNumbers(houseNumber);
    return { key: normalizeAddressText(houseNumber), numbers };
  },
});

/** A building or an address point locates an address better than a business that repeats it. */
function getPriority({ tags }: MappedObject): number {
  if (tags.building) return 0;
  return tags.name ? 2 : 1;
}

function removeDuplicates(sameAddressObjects: MappedObject[]): MappedObject[] {
  if (sameAddressObjects.length === 1) return sameAddressObjects;
  const distinctObjects: MappedObject[] = [];
  const sortedObjects = sameAddressObjects.toSorted(
    (first, second) => getPriority(first) - getPriority(second)
  );
  for (const object of sortedObjects) {
    const isDuplicate = distinctObjects.some(
      other => getDistanceM(other, object) <= DUPLICATE_RADIUS_M
    );
    if (!isDuplicate) distinctObjects.push(object);
  }
  return distinctObjects;
}

function toAddressRow(
  object: MappedObject,
  lookups: PlaceLookups
): AddressRow | null {
  const address = lookups.readAddress(object);
  const { numbers } = parsedHouseNumbers.memo(address?.houseNumber ?? '');
  if (!address || numbers.length === 0) return null;
  return {
    id: `address:${getObjectId(object)}`,
    name: address.text,
    street: address.street,
    house_number: address.houseNumber,
    min_number: Math.min(...numbers),
    max_number: Math.max(...numbers),
    locality: lookups.findLocality(object),
    lat: object.lat,
    lon: object.lon,
    entrances: lookups.listAddressEntrances(object),
  };
}

/** Yields the objects of one street name at a time, since a city can have a million. Sorted names fill the index fastest. */
function* groupByStreet(objects: ObjectList, { getStreet }: PlaceLookups) {
  const spellings = groups(range(objects.length), index =>
    getStreet(objects.get(index))
  ).filter(([street]) => street);
  const spellingsByName = group(
    sort(spellings, ([street]) => street),
    ([street]) => normalizeAddressText(street)
  );
  for (const sameNameSpellings of spellingsByName.values()) {
    yield sameNameSpellings
      .flatMap(([, indexes]) => indexes)
      .sort((first, second) => first - second)
      .map(objects.get);
  }
}

export function* buildAddressRows(
  objects: ObjectList,
  lookups: PlaceLookups
): Iterable<AddressRow> {
  for (const streetObjects of groupByStreet(objects, lookups)) {
    const objectsByNumber = group(
      streetObjects,
      ({ tags }) => parsedHouseNumbers.memo(tags['addr:housenumber'] ?? '').key
    );
    for (const sameAddressObjects of objectsByNumber.values()) {
      for (const object of removeDuplicates(sameAddressObjects)) {
        const row = toAddressRow(object, lookups);
        if (row) yield row;
      }
    }
  }
}
