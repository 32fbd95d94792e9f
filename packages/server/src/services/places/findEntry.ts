import type { Database } from '../../db/database';
import { parseApproximateId } from './approximateAddress';
import { listIntersections, INTERSECTION_ID_SEPARATOR } from './intersections';
import { createAddressEntry, createPlaceEntry } from './placeEntries';
import { findAddressRow, findPlaceRow } from './placeQueries';
import type { PlaceEntry } from './types';

/** Resolves the id of a place, street, intersection or address in any region. */
export async function findEntry(
  db: Database,
  placeId: string,
  preferredRegionId: number
): Promise<PlaceEntry | null> {
  const approximateEntry = parseApproximateId(placeId);
  if (approximateEntry) return approximateEntry;
  const streetIds = placeId.split(INTERSECTION_ID_SEPARATOR);
  if (streetIds.length === 2) {
    const [first, second] = await Promise.all(
      streetIds.map(id => findEntry(db, id, preferredRegionId))
    );
    if (!first || !second) return null;
    return listIntersections(first, [second]).at(0) ?? null;
  }
  if (placeId.startsWith('address:')) {
    const row = await findAddressRow(db, placeId);
    return row ? createAddressEntry(row) : null;
  }
  const row = await findPlaceRow(db, placeId, preferredRegionId);
  return row ? createPlaceEntry(row) : null;
}
