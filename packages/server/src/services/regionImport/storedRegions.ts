// The regions as the operator's commands see them.

import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { RegionImportError } from '../regions/types';

export type StoredRegion = Selectable<Tables['regions']>;

export function listStoredRegions(db: Database): Promise<StoredRegion[]> {
  return db.selectFrom('regions').selectAll().orderBy('name').execute();
}

/** Ignores letter case. */
export async function findStoredRegion(db: Database, name: string) {
  const regions = await listStoredRegions(db);
  return regions.find(
    region => region.name.toLowerCase() === name.toLowerCase()
  );
}

export async function requireStoredRegion(db: Database, name: string) {
  const region = await findStoredRegion(db, name);
  if (region) return region;
  const names = (await listStoredRegions(db)).map(other => other.name);
  throw new RegionImportError(
    `No region is named "${name}". Imported regions: ${names.join(', ') || 'none'}`
  );
}

/** Deletes the region's streets, places and feeds. Users' saved places and recent destinations stay. */
export async function removeRegion(db: Database, name: string): Promise<void> {
  const { id } = await requireStoredRegion(db, name);
  await db.deleteFrom('regions').where('id', '=', id).execute();
}
