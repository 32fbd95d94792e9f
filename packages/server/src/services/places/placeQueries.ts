import type { Coordinates } from '@shoreline/shared';
import { range } from 'd3-array';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type {
  AddressRangeRow,
  AddressRow,
  PlaceRow,
} from '../../db/tables/places';
import { getBoundsAround } from '../regions/boundingBox';
import { selectWithinRadius } from '../regions/spatialIndex';

/** Enough for several streets of one name, and for houses with several letters. */
const NEIGHBOR_COUNT = 12;
/** The bands of latitude in the index `addresses_by_position`. */
const BANDS_PER_DEGREE = 1000;

export function selectPlaceRows(db: Database, regionId: number) {
  return db.selectFrom('places').where('region_id', '=', regionId);
}

export async function listLocalities(
  db: Database,
  regionId: number
): Promise<string[]> {
  const rows = await db
    .selectFrom('localities')
    .select('name')
    .where('region_id', '=', regionId)
    .execute();
  return rows.map(({ name }) => name);
}

export async function listAddressStreets(
  db: Database,
  regionId: number
): Promise<string[]> {
  const rows = await db
    .selectFrom('addresses')
    .select('street')
    .where('region_id', '=', regionId)
    .union(
      db
        .selectFrom('address_ranges')
        .select('street')
        .where('region_id', '=', regionId)
    )
    .execute();
  return rows.map(({ street }) => street);
}

/** Returns the addresses on `streets` whose range of numbers contains `number`. */
export function listAddressesByNumber(
  db: Database,
  regionId: number,
  streets: string[],
  number: number
): Promise<AddressRow[]> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('region_id', '=', regionId)
    .where('street', '=', sql<string>`ANY(${streets})`)
    .where('min_number', '<=', number)
    .where('max_number', '>=', number)
    .execute();
}

/** Returns the addresses on `streets` with the parity of `number` that are nearest below and above it. */
export function listNeighborAddresses(
  db: Database,
  regionId: number,
  streets: string[],
  number: number
): Promise<AddressRow[]> {
  const addresses = db
    .selectFrom('addresses')
    .selectAll()
    .where('region_id', '=', regionId)
    .where('street', '=', sql<string>`ANY(${streets})`)
    .where(sql`min_number % 2`, '=', number % 2)
    .limit(NEIGHBOR_COUNT);
  const lower = addresses
    .where('max_number', '<', number)
    .orderBy('max_number', 'desc');
  const upper = addresses
    .where('min_number', '>', number)
    .orderBy('min_number');
  return db
    .selectFrom(lower.as('lower'))
    .selectAll()
    .unionAll(db.selectFrom(upper.as('upper')).selectAll())
    .execute();
}

/** Returns the mapped ranges on `streets` that include `number`. */
export function listAddressRanges(
  db: Database,
  regionId: number,
  streets: string[],
  number: number
): Promise<AddressRangeRow[]> {
  return db
    .selectFrom('address_ranges')
    .selectAll()
    .where('region_id', '=', regionId)
    .where('street', '=', sql<string>`ANY(${streets})`)
    .where('min_number', '<=', number)
    .where('max_number', '>=', number)
    .where(sql`(${number} - min_number) % number_step`, '=', 0)
    .execute();
}

/** Returns the addresses within `radiusM` of `center`, nearest first. */
export async function listAddressesNear(
  db: Database,
  regionId: number,
  center: Coordinates,
  radiusM: number
) {
  const { minLon, minLat, maxLon, maxLat } = getBoundsAround([center], radiusM);
  const bands = range(
    Math.floor(minLat * BANDS_PER_DEGREE),
    maxLat * BANDS_PER_DEGREE
  );
  const rows = await db
    .selectFrom('addresses')
    .select(['name', 'street', 'lat', 'lon'])
    .where('region_id', '=', regionId)
    .where(
      sql<boolean>`floor(lat * ${sql.lit(BANDS_PER_DEGREE)}) = ANY(${bands})`
    )
    .where('lon', '>=', minLon)
    .where('lon', '<=', maxLon)
    .execute();
  return selectWithinRadius(rows, center, radiusM);
}

/** Regions can overlap, so one id can have a row in each. The row of `preferredRegionId` is returned first. */
export function findPlaceRow(
  db: Database,
  placeId: string,
  preferredRegionId: number
): Promise<PlaceRow | undefined> {
  return (
    db
      .selectFrom('places')
      .selectAll()
      .where('id', '=', placeId)
      .orderBy(sql`region_id = ${preferredRegionId}`, 'desc')
      // A row from an import by release 1.1 has no details.
      .orderBy(sql`opening_hours || phone || website = ''`)
      .executeTakeFirst()
  );
}

export function findAddressRow(
  db: Database,
  placeId: string
): Promise<AddressRow | undefined> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('id', '=', placeId)
    .executeTakeFirst();
}
