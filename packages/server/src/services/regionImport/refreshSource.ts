import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Database, DatabaseConnection } from '../../db/database';
import type { StoredFeedSource, StoredSource } from '../../db/tables/regions';
import { resolveSource, withDownloadDirectory } from '../regions/resolveSource';
import { RegionImportError, type ImportSummary } from '../regions/types';
import type { ImportRegionOptions } from './importRegion';
import { importFeedSources, importOsmSource } from './importSources';
import { runImportTransaction } from './importTransaction';
import type { StoredRegion } from './storedRegions';

export type RegionSource = StoredSource | StoredFeedSource;

interface RefreshOptions extends Pick<
  ImportRegionOptions,
  'nowMs' | 'onProgress' | 'signal'
> {
  /** Imports an unchanged source too. */
  isForced?: boolean;
}

export function listRegionSources({ sources }: StoredRegion): RegionSource[] {
  const { osm, feeds = [] } = sources ?? {};
  return osm ? [osm, ...feeds] : feeds;
}

/** Takes the row lock of an import, and returns the region as it is now. */
async function lockRegion(
  db: Database,
  regionId: number,
  source: RegionSource,
  nowMs: number
): Promise<StoredRegion> {
  const region = await db
    .updateTable('regions')
    .set({ import_version: randomUUID(), imported_at: new Date(nowMs) })
    .where('id', '=', regionId)
    .returningAll()
    .executeTakeFirst();
  const hasSource =
    region &&
    listRegionSources(region).some(other => isDeepStrictEqual(other, source));
  if (hasSource) return region;
  throw new RegionImportError(
    'Another command imported or removed this source during the refresh'
  );
}

/**
 * Imports one stored source again, in a transaction of its own, so that a failing
 * source does not block the others. Returns null when it is unchanged.
 */
export function refreshSource(
  { pool }: DatabaseConnection,
  regionId: number,
  stored: RegionSource,
  {
    nowMs,
    isForced,
    signal,
    onProgress: reportProgress = () => {},
  }: RefreshOptions
): Promise<ImportSummary | null> {
  return withDownloadDirectory(async downloadDirectory => {
    const file = await resolveSource(
      stored.source,
      { downloadDirectory, reportProgress, signal },
      isForced ? undefined : stored.fingerprint
    );
    if (!file) return null;

    return runImportTransaction(pool, signal, async transaction => {
      const region = await lockRegion(transaction.db, regionId, stored, nowMs);
      const context = {
        ...transaction,
        regionId,
        regionName: region.name,
        clipBounds: stored.clipBounds ?? null,
        reportProgress,
      };
      if (!('feedName' in stored))
        return importOsmSource(context, file, signal);
      const feeds = (region.sources?.feeds ?? []).map(feed =>
        feed.feedName === stored.feedName
          ? { ...file, gtfsSource: file.source }
          : feed
      );
      return importFeedSources(context, feeds, nowMs);
    });
  });
}
