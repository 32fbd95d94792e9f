import { getDistanceM, getNameKey, type Coordinates } from '@shoreline/shared';
import type { Database } from '../../db/database';
import type { StreetLocation } from '../routing/types';
import { listAddressesNear } from './placeQueries';

const MAX_ADDRESS_DISTANCE_M = 80;
const MAX_OTHER_STREET_DISTANCE_M = 50;

/** Prefers an address on `streetName`, the street that the user is on. */
export async function findNearestAddress(
  db: Database,
  regionId: number,
  position: Coordinates,
  { streetName, crossStreets }: StreetLocation
): Promise<string | undefined> {
  const rows = await listAddressesNear(
    db,
    regionId,
    position,
    MAX_ADDRESS_DISTANCE_M
  );
  if (streetName === null) return rows.at(0)?.name;
  const streetKey = getNameKey(streetName);
  const sameStreetRow = rows.find(
    ({ street }) => getNameKey(street) === streetKey
  );
  // crossStreets are spoken after the address, and apply only to streetName.
  if (sameStreetRow || crossStreets.length > 0) return sameStreetRow?.name;
  return rows.find(
    address => getDistanceM(position, address) <= MAX_OTHER_STREET_DISTANCE_M
  )?.name;
}
