// Node documents the v8 serialization format as backward-compatible and safe to store.

import { deserialize, serialize } from 'node:v8';
import { sql } from 'kysely';
import { ApiError } from '../../../ApiError';
import type { Database } from '../../../db/database';
import { replaceStreetTiles } from '../../../db/tables/streetTiles';
import { RegionImportError, type Region } from '../../regions/types';
import type { StreetData } from './streetData';

/** Increment it when StreetData changes, and convert the older versions in `parseStreetData`. */
const FORMAT_VERSION = 3;
/** PostgreSQL limits a value to 1 GB. */
const MAX_DATA_BYTES = 1_000_000_000;
/** The driver decodes a value synchronously. */
const READ_CHUNK_BYTES = 256 * 1024;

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
  await replaceStreetTiles(db, regionId, streetData);
}

export interface StoredStreets {
  formatVersion: number;
  bytes: Uint8Array<ArrayBuffer>;
}

/** `snapshot` must be a repeatable-read transaction, because the bytes take several queries. */
export async function readStoredStreets(
  snapshot: Database,
  region: Region
): Promise<StoredStreets> {
  const query = snapshot
    .selectFrom('street_graphs')
    .where('region_id', '=', region.id);
  const row = await query
    .select(['format_version', sql<number>`length(data)`.as('byte_count')])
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
  const bytes = new Uint8Array(row.byte_count);
  for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
    const { chunk } = await query
      .select(
        sql<Buffer>`substr(data, ${offset + 1}, ${READ_CHUNK_BYTES})`.as(
          'chunk'
        )
      )
      .executeTakeFirstOrThrow();
    bytes.set(chunk, offset);
  }
  return { formatVersion: row.format_version, bytes };
}

/** Version 1 has no squares. The other facts that later versions added are optional. */
export function parseStreetData({
  bytes,
  formatVersion,
}: StoredStreets): StreetData {
  const data = deserialize(bytes) as StreetData;
  if (formatVersion === 1) data.guideEdgeBySquareSegment = new Map();
  return data;
}
