// One place is often mapped twice, as a node and as its building or grounds.

import {
  getDistanceM,
  GROUP_BY_CATEGORY,
  normalizeSearchText,
  type PlaceCategory,
} from '@shoreline/shared';
import { group } from 'd3-array';
import type { PlaceRow } from '../../../db/tables/places';
import { containsPoint, getAreaM2, type MappedObject } from './mappedObject';
import { listAlternativeNames } from './placeNames';

interface MappedPlace {
  object: MappedObject;
  row: PlaceRow;
}

const DEFAULT_DUPLICATE_RADIUS_M = 50;
const DUPLICATE_RADIUS_M_BY_CATEGORY: Partial<Record<PlaceCategory, number>> = {
  // The stops on opposite sides of a road are different destinations.
  bus_stop: 5,
  building: 150,
  hospital: 250,
  neighborhood: 2000,
  park: 250,
  school: 150,
  subway_station: 300,
  train_station: 300,
};

function isSameKind(first: PlaceCategory, second: PlaceCategory): boolean {
  if (first === second) return true;
  const categories = [first, second];
  if (
    categories.some(category =>
      ['bus_stop', 'tram_stop', 'neighborhood', 'atm'].includes(category)
    )
  ) {
    return false;
  }
  const firstGroup = GROUP_BY_CATEGORY[first];
  return (
    categories.includes('building') ||
    (firstGroup !== 'transit' && firstGroup === GROUP_BY_CATEGORY[second])
  );
}

function isSamePlace(first: MappedPlace, second: MappedPlace): boolean {
  if (!isSameKind(first.row.category, second.row.category)) return false;
  const radiusM =
    DUPLICATE_RADIUS_M_BY_CATEGORY[first.row.category] ??
    DEFAULT_DUPLICATE_RADIUS_M;
  return (
    getDistanceM(first.object, second.object) <= radiusM ||
    containsPoint(first.object, second.object) ||
    containsPoint(second.object, first.object)
  );
}

/** Puts the place whose id and category are kept first: any but a plain building, then the largest. */
function compareByPriority(first: MappedPlace, second: MappedPlace): number {
  return (
    Number(first.row.category === 'building') -
      Number(second.row.category === 'building') ||
    getAreaM2(second.object.rings) - getAreaM2(first.object.rings)
  );
}

function mergeRows(row: PlaceRow, duplicate: PlaceRow): PlaceRow {
  return {
    ...row,
    address: row.address || duplicate.address,
    street: row.street || duplicate.street,
    opening_hours: row.opening_hours || duplicate.opening_hours,
    phone: row.phone || duplicate.phone,
    website: row.website || duplicate.website,
    alternative_names: listAlternativeNames(row.name, [
      ...row.alternative_names,
      ...duplicate.alternative_names,
    ]),
    keywords: [...new Set([...row.keywords, ...duplicate.keywords])],
    is_notable: row.is_notable || duplicate.is_notable,
    entrances: row.entrances.length > 0 ? row.entrances : duplicate.entrances,
  };
}

function mergeSameNamePlaces(places: MappedPlace[]): PlaceRow[] {
  const distinctPlaces: MappedPlace[] = [];
  for (const place of places.toSorted(compareByPriority)) {
    const original = distinctPlaces.find(other => isSamePlace(other, place));
    if (original) original.row = mergeRows(original.row, place.row);
    else distinctPlaces.push({ ...place });
  }
  return distinctPlaces.map(({ row }) => row);
}

export function mergeDuplicatePlaces(places: MappedPlace[]): PlaceRow[] {
  const placesByName = group(places, ({ row }) =>
    normalizeSearchText(row.name).replace(/^the /, '')
  );
  return [...placesByName.values()].flatMap(mergeSameNamePlaces);
}
