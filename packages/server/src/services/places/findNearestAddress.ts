import { getDistanceM, getNameKey, type Coordinates } from '@shoreline/shared';
import type { Database } from '../../db/database';
import { listAddressesNear } from './placeQueries';

const MAX_ADDRESS_DISTANCE_M = 80;
const MAX_OTHER_STREET_DISTANCE_M = 50;

/** Prefers an address on `streetName`, the street that the user is on. */
export async function findNearestAddress(
  db: Database,
  regionId: number,
  position: Coordinates,
  streetName: string | null
): Promise<string | undefined> {
  const rows = await listAddressesNear(
    db,
    regionId,
    position,
    MAX_ADDRESS_DISTANCE_M
  );
  if (streetName === null) return rows.at(0)?.name;
  const streetKey = getNameKey(streetName);
  const row =
    rows.find(({ street }) => getNameKey(street) === streetKey) ??
    rows.find(
      address => getDistanceM(position, address) <= MAX_OTHER_STREET_DISTANCE_M
    );
  return row?.name;
}
