// Node documents the v8 serialization format as backward-compatible and safe to store.

import { deserialize, serialize } from 'node:v8';
import type { Database } from '../../../db/database';
import { ApiError } from '../../../ApiError';
import { RegionImportError, type Region } from '../../regions/types';
import type { StreetData, WayAttributes } from './streetData';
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

/** V8 interns property names. */
function internString<Text extends string>(text: Text): Text {
  return Object.keys({ [text]: null })[0] as Text;
}

/** Deserialized strings are separate copies, which `===` compares by character. Interned strings compare by address. */
function internWayStrings(way: WayAttributes): void {
  way.kind = internString(way.kind);
  way.level = internString(way.level);
  way.name &&= internString(way.name);
  if (way.road) way.road.roadClass = internString(way.road.roadClass);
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
  const data = deserialize(row.data) as StreetData;
  data.ways.forEach(internWayStrings);
  return createStreetGraph(data);
}
