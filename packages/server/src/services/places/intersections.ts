import type { PlaceEntry } from './types';

/** An intersection's place id is the ids of its two streets, joined by this. */
export const INTERSECTION_ID_SEPARATOR = '+';

const MAX_STREET_NAME_LENGTH = 140;

/** Returns null when the streets share no node. */
export function createIntersectionEntry(
  first: PlaceEntry,
  second: PlaceEntry
): PlaceEntry | null {
  const firstPointKeys = new Set(
    first.streetPoints.map(({ lat, lon }) => `${lat},${lon}`)
  );
  const sharedPoints = second.streetPoints.filter(({ lat, lon }) =>
    firstPointKeys.has(`${lat},${lon}`)
  );
  if (first.id === second.id || sharedPoints.length === 0) return null;
  return {
    ...first,
    id: first.id + INTERSECTION_ID_SEPARATOR + second.id,
    name: [first, second]
      .map(({ name }) => name.slice(0, MAX_STREET_NAME_LENGTH))
      .join(' & '),
    streetPoints: sharedPoints,
  };
}
