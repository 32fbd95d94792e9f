import type { Coordinates } from '@shoreline/shared';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import { containsCoordinates, getAreaDeg2 } from './boundingBox';
import { createRegionCache, type RegionCacheOptions } from './regionCache';
import { selectByStreets } from './selectByStreets';
import type { Region } from './types';

/** A process starts to load a new import at most this long after its commit. */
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
      streetsVersion: row.streets_version,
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

interface RegionServiceDependencies extends RegionCacheOptions {
  db: Database;
}

export function createRegionService({
  db,
  ...cacheOptions
}: RegionServiceDependencies) {
  const { cachePart, reconcileRegions } = createRegionCache(cacheOptions);
  const listCache = new LRUCache<'regions', Region[]>({
    max: 1,
    ttl: REGION_LIST_TTL_MS,
    async fetchMethod() {
      const regions = await loadRegions(db);
      reconcileRegions(regions);
      return regions;
    },
  });

  /** Returns every region in order of preference: those with streets first, then the smallest, then the newest. */
  function listRegions(): Promise<Region[]> {
    return listCache.forceFetch('regions');
  }

  /** Reads the list on a timer, so that an idle process also loads each new import. */
  function watchImports() {
    return setInterval(() => {
      // Requests and the health check report a failing database.
      listCache.fetch('regions', { forceRefresh: true }).catch(() => {});
    }, REGION_LIST_TTL_MS);
  }

  /** Returns the one of `regions` that serves all `points`. Where bounds overlap, the streets decide. */
  async function selectRegion(
    regions: Region[],
    points: Coordinates[]
  ): Promise<Region | undefined> {
    const candidates = regions.filter(({ bounds }) =>
      points.every(point => containsCoordinates(bounds, point))
    );
    const streetRegions = candidates.filter(({ hasStreets }) => hasStreets);
    return streetRegions.length > 1
      ? selectByStreets(db, streetRegions, points)
      : candidates.at(0);
  }

  /** Returns the region that serves all `points`, or throws `outside_coverage`. */
  async function requireRegion(...points: Coordinates[]): Promise<Region> {
    const region = await selectRegion(await listRegions(), points);
    if (!region) {
      throw new ApiError(
        'outside_coverage',
        'No imported region contains the requested lat and lon'
      );
    }
    return region;
  }

  return { cachePart, listRegions, watchImports, selectRegion, requireRegion };
}

export type RegionService = ReturnType<typeof createRegionService>;
