import type { Place } from '../schemas/places';
import { coordinatesSchema, type Coordinates } from '../schemas/primitives';
import { parseCoordinates } from './parseCoordinates';

const LOCATION_ID_PREFIX = 'point:';
/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;
const MAP_LINK_ZOOM_LEVEL = 19;

/** Returns the latitude and the longitude as text. */
export function formatDegrees({ lat, lon }: Coordinates): string[] {
  return [lat, lon].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

export function formatMapLink(point: Coordinates): string {
  const [lat, lon] = formatDegrees(point);
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${MAP_LINK_ZOOM_LEVEL}/${lat}/${lon}`;
}

/** Returns a place for a position that is not in the place index. */
export function createLocationPlace(
  { lat, lon }: Coordinates,
  { name, address }: Pick<Place, 'name' | 'address'>
): Place {
  return {
    id: LOCATION_ID_PREFIX + formatDegrees({ lat, lon }).join(','),
    providerPlaceId: '',
    category: 'address',
    name,
    address,
    lat,
    lon,
  };
}

/** Returns null for the id of any other kind of place. */
export function parseLocationId(placeId: string): Coordinates | null {
  if (!placeId.startsWith(LOCATION_ID_PREFIX)) return null;
  const point = parseCoordinates(placeId.slice(LOCATION_ID_PREFIX.length));
  return coordinatesSchema.safeParse(point).data ?? null;
}
