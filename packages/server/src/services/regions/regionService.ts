import type { Coordinates } from '@shoreline/shared';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import { containsCoordinates, getAreaDeg2 } from './boundingBox';
import type { Region } from './types';

/** A process serves a new import at most this long after its commit. */
const REGION_LIST_TTL_MS = 1000;

async function loadRegions(db: Database): Promise<Region[]> {
  const rows = await db
    .selectFrom('regions')
    .selectAll()
    .select(
      sql<boolean>`id IN (SELECT region_id FROM transit_feeds)`.as('has_feeds')
    )
    .orderBy('id', 'desc')
    .execute();
  return rows
    .map(row => ({
      id: row.id,
      name: row.name,
      importVersion: row.import_version,
      hasStreets: row.has_streets,
      hasFeeds: row.has_feeds,
      bounds: {
        minLat: row.min_lat,
        minLon: row.min_lon,
        maxLat: row.max_lat,
        maxLon: row.max_lon,
      },
    }))
    .sort(
      (first, second) =>
        Number(second.hasStreets) - Number(first.hasStreets) ||
        getAreaDeg2(first.bounds) - getAreaDeg2(second.bounds)
    );
}

export function createRegionService({ db }: { db: Database }) {
  const cache = new LRUCache<'regions', Region[]>({
    max: 1,
    ttl: REGION_LIST_TTL_MS,
    fetchMethod: () => loadRegions(db),
  });

  /** Returns every region in order of preference: those with streets first, then the smallest, then the newest. */
  function listRegions(): Promise<Region[]> {
    return cache.forceFetch('regions');
  }

  /** Returns the preferred region that contains all `points`, or throws `outside_coverage`. */
  async function requireRegion(...points: Coordinates[]): Promise<Region> {
    const regions = await listRegions();
    const region = regions.find(({ bounds }) =>
      points.every(point => containsCoordinates(bounds, point))
    );
    if (!region) {
      throw new ApiError(
        'outside_coverage',
        'No imported region contains the requested lat and lon'
      );
    }
    return region;
  }

  return { listRegions, requireRegion };
}

export type RegionService = ReturnType<typeof createRegionService>;
