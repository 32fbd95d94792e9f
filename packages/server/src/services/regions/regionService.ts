import type { Coordinates } from '@shoreline/shared';
import { least } from 'd3-array';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import {
  containsCoordinates,
  getAreaDeg2,
  getBoundsAround,
  getDistanceToBoundsM,
} from './boundingBox';
import { createRegionCache, type RegionCacheOptions } from './regionCache';
import { selectByStreets } from './selectByStreets';
import type { Region } from './types';

/** A process starts to load a new import at most this long after its commit. */
const REGION_LIST_TTL_MS = 1000;
/** A point outside every region is still covered this close to a stop. */
const STOP_COVERAGE_RADIUS_M = 2000;

async function loadRegions(db: Database): Promise<Region[]> {
  const rows = await db
    .selectFrom('regions')
    .selectAll()
    .select(
      sql<
        string[]
      >`ARRAY(SELECT name FROM transit_feeds WHERE region_id = regions.id)`.as(
        'feed_names'
      )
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
      hasFeeds: row.feed_names.length > 0,
      feedNames: row.feed_names,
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

/** Returns the nearest of the `regions` that have a stop around `point`. */
async function selectByStops(
  db: Database,
  regions: Region[],
  point: Coordinates
): Promise<Region | undefined> {
  const bounds = getBoundsAround([point], STOP_COVERAGE_RADIUS_M);
  const rows = await db
    .selectFrom('transit_stops')
    .innerJoin('transit_feeds', 'transit_feeds.id', 'feed_id')
    .select('region_id')
    .distinct()
    .where(({ between }) => between('lat', bounds.minLat, bounds.maxLat))
    .where(({ between }) => between('lon', bounds.minLon, bounds.maxLon))
    .execute();
  return least(
    regions.filter(({ id }) => rows.some(row => row.region_id === id)),
    region => getDistanceToBoundsM(region.bounds, point)
  );
}

interface RegionServiceDependencies extends RegionCacheOptions {
  db: Database;
}

export function createRegionService({
  db,
  ...cacheOptions
}: RegionServiceDependencies) {
  const { reconcileRegions, ...cache } = createRegionCache(cacheOptions);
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

  async function findRegion(...points: Coordinates[]) {
    return selectRegion(await listRegions(), points);
  }

  /** Returns the region that serves all `points`, or throws `outside_coverage`. */
  async function requireRegion(...points: Coordinates[]): Promise<Region> {
    const region = await findRegion(...points);
    if (!region) {
      throw new ApiError(
        'outside_coverage',
        'No imported region contains the requested lat and lon'
      );
    }
    return region;
  }

  /** A feed usually reaches beyond its region's streets, so stops count as coverage too. */
  async function findTransitRegion(point: Coordinates) {
    const regions = (await listRegions()).filter(({ hasFeeds }) => hasFeeds);
    return (
      (await selectRegion(regions, [point])) ??
      selectByStops(db, regions, point)
    );
  }

  /** Like findTransitRegion, but also returns a region without feeds, and throws `outside_coverage` elsewhere. */
  async function requireTransitRegion(point: Coordinates): Promise<Region> {
    return (await findTransitRegion(point)) ?? requireRegion(point);
  }

  /** `qualifiedId` is a stop or trip id, which starts with `FEED:`. */
  async function findFeedRegion(qualifiedId: string) {
    return (await listRegions()).find(({ feedNames }) =>
      feedNames.some(name => qualifiedId.startsWith(`${name}:`))
    );
  }

  return {
    ...cache,
    listRegions,
    watchImports,
    findRegion,
    requireRegion,
    findTransitRegion,
    requireTransitRegion,
    findFeedRegion,
  };
}

export type RegionService = ReturnType<typeof createRegionService>;
