import { getDistanceM } from '@shoreline/shared';
import { group } from 'd3-array';
import type { AddressRow } from '../../../db/tables/places';
import { listCoveredNumbers, normalizeAddressText } from '../houseNumbers';
import type { MappedObject } from './mappedObject';
import type { PlaceLookups } from './placeLookups';

/** Farther apart than this, equal addresses belong to different streets of one name. */
const DUPLICATE_RADIUS_M = 250;

/** A building or an address point locates an address better than a business that repeats it. */
function getPriority({ tags }: MappedObject): number {
  if (tags.building) return 0;
  return tags.name ? 2 : 1;
}

function removeDuplicates(sameAddressObjects: MappedObject[]): MappedObject[] {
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
  const numbers = listCoveredNumbers(address?.houseNumber ?? '');
  if (!address || numbers.length === 0) return null;
  return {
    id: `address:${object.id}`,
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

/** Yields the rows one at a time, since a city can have a million. */
export function* buildAddressRows(
  objects: MappedObject[],
  lookups: PlaceLookups
): Iterable<AddressRow> {
  const objectsByAddress = group(objects, object =>
    normalizeAddressText(lookups.readAddress(object)?.text ?? '')
  );
  objectsByAddress.delete('');
  for (const sameAddressObjects of objectsByAddress.values()) {
    for (const object of removeDuplicates(sameAddressObjects)) {
      const row = toAddressRow(object, lookups);
      if (row) yield row;
    }
  }
}
