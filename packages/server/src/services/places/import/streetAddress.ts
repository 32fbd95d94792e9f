import type { OsmRelation } from '../../osm/types';
import { getObjectId, type MappedObject } from './mappedObject';
import { cleanName } from './placeNames';

export interface StreetAddress {
  street: string;
  houseNumber: string;
  text: string;
}

/** English- and French-speaking countries write the house number first. Most others write it last. */
const NUMBER_FIRST_STREET_PATTERN =
  /\b(?:street|road|avenue|lane|drive|rue|chemin)\b/i;
const MIN_NUMBER_FIRST_FRACTION = 0.15;

/** `streetRelations` are associatedStreet relations, which name the street of members without `addr:street`. */
export function createAddressReader(
  addressObjects: Iterable<MappedObject>,
  streetRelations: OsmRelation[]
) {
  const streetByMemberId = new Map(
    streetRelations.flatMap(({ members, tags }) =>
      members.map(member => [getObjectId(member), tags.name] as const)
    )
  );
  const getStreet = (object: MappedObject) =>
    object.tags['addr:street'] ??
    object.tags['addr:place'] ??
    streetByMemberId.get(getObjectId(object)) ??
    '';

  let streetCount = 0;
  let numberFirstCount = 0;
  for (const object of addressObjects) {
    const street = getStreet(object);
    if (street) streetCount++;
    if (NUMBER_FIRST_STREET_PATTERN.test(street)) numberFirstCount++;
  }
  const isNumberFirst =
    numberFirstCount >= MIN_NUMBER_FIRST_FRACTION * streetCount;

  function readAddress(object: MappedObject): StreetAddress | null {
    const street = cleanName(getStreet(object));
    const houseNumber = cleanName(
      object.tags['addr:housenumber']?.replace(/\s*[,;]\s*/g, ', ') ?? ''
    );
    if (!street || !houseNumber) return null;
    const text = isNumberFirst
      ? `${houseNumber} ${street}`
      : `${street} ${houseNumber}`;
    return { street, houseNumber, text: cleanName(text) };
  }

  return { getStreet, readAddress };
}
