import type { Coordinates, Place, SavedPlace } from '@shoreline/shared';

/** About 1 m. */
export const COORDINATE_DECIMAL_COUNT = 5;

/** Returns a place for a position that is not in the place index. */
export function createLocationPlace(
  { lat, lon }: Coordinates,
  { name, address }: Pick<Place, 'name' | 'address'>
): Place {
  const position = [lat, lon]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(',');
  return {
    id: `point:${position}`,
    providerPlaceId: '',
    category: 'address',
    name,
    address,
    lat,
    lon,
  };
}

/** Returns the place of a record, named by its label. */
export function toDestination({ place, label }: SavedPlace): Place {
  return { ...place, name: label };
}
