// Node documents the v8 serialization format as backward-compatible and safe to store.

import { deserialize, serialize } from 'node:v8';
import { ApiError } from '../../../ApiError';
import type { Database } from '../../../db/database';
import { RegionImportError, type Region } from '../../regions/types';
import type { StreetData } from './streetData';
import { createStreetGraph, type StreetGraph } from './streetGraph';

/** Increment it when StreetData changes, and convert the older versions in `loadStreetGraph`. */
const FORMAT_VERSION = 1;
/** The driver reads a bytea as one hex string, and V8 limits a string to 512 MB. */
const MAX_DATA_BYTES = 250_000_000;

export async function saveStreetData(
  db: Database,
  regionId: number,
  streetData: StreetData
): Promise<void> {
  const data = serialize(streetData);
  if (data.length > MAX_DATA_BYTES) {
    throw new RegionImportError(
      `The street graph takes ${data.length} bytes and the limit is ${MAX_DATA_BYTES}. Import a smaller area with --bbox.`
    );
  }
  await db
    .deleteFrom('street_graphs')
    .where('region_id', '=', regionId)
    .execute();
  await db
    .insertInto('street_graphs')
    .values({ region_id: regionId, format_version: FORMAT_VERSION, data })
    .execute();
}

export async function loadStreetGraph(
  db: Database,
  region: Region
): Promise<StreetGraph> {
  const row = await db
    .selectFrom('street_graphs')
    .select(['format_version', 'data'])
    .where('region_id', '=', region.id)
    .executeTakeFirst();
  if (!row) {
    throw new ApiError(
      'outside_coverage',
      `Region "${region.name}" has no street data`
    );
  }
  if (row.format_version > FORMAT_VERSION) {
    throw new Error(
      `Region "${region.name}" has street format_version ${row.format_version}; this release reads up to ${FORMAT_VERSION}`
    );
  }
  return createStreetGraph(deserialize(row.data) as StreetData);
}
