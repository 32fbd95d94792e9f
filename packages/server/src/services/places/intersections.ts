import { group } from 'd3-array';
import { packPoints, unpackPoints } from './packedPoints';
import type { PlaceEntry } from './types';

/** An intersection's place id is the ids of its two streets, joined by this. */
export const INTERSECTION_ID_SEPARATOR = '+';

/** Keeps two joined names within the length limit of `Place.name`. */
const MAX_STREET_NAME_LENGTH = 140;

/** Returns an entry for each of `crossStreets` that shares a node with `street`. */
export function listIntersections(
  street: PlaceEntry,
  crossStreets: PlaceEntry[]
): PlaceEntry[] {
  const pointsByLat = group(
    unpackPoints(street.streetPoints),
    ({ lat }) => lat
  );
  return crossStreets
    .filter(({ id }) => id !== street.id)
    .map((crossStreet): PlaceEntry => ({
      ...street,
      id: street.id + INTERSECTION_ID_SEPARATOR + crossStreet.id,
      name: [street, crossStreet]
        .map(({ name }) => name.slice(0, MAX_STREET_NAME_LENGTH))
        .join(' & '),
      site: {
        type: 'intersection',
        streetNames: [street.name, crossStreet.name],
        outlinePolylines: [],
      },
      streetPoints: packPoints(
        unpackPoints(crossStreet.streetPoints).filter(({ lat, lon }) =>
          pointsByLat.get(lat)?.some(point => point.lon === lon)
        )
      ),
    }))
    .filter(({ streetPoints }) => streetPoints !== undefined);
}
