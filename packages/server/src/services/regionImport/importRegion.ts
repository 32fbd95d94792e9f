import { randomUUID } from 'node:crypto';
import type { Database, DatabaseConnection } from '../../db/database';
import {
  resolveSource,
  withDownloadDirectory,
  type ResolvedSource,
} from '../regions/resolveSource';
import type {
  BoundingBox,
  FeedSource,
  ImportContext,
  ImportSummary,
  ReportProgress,
} from '../regions/types';
import {
  importFeedSources,
  importOsmSource,
  mergeSummaries,
} from './importSources';
import { runImportTransaction } from './importTransaction';
import { findStoredRegion } from './storedRegions';

export interface ImportRegionOptions {
  name: string;
  /** A path or an HTTP(S) URL. Without it, the region keeps its streets and places. */
  osmSource?: string;
  /** When empty, `osmSource` is required and the region keeps its feeds. */
  feeds: FeedSource[];
  clipBounds?: BoundingBox;
  nowMs: number;
  onProgress?: ReportProgress;
  signal?: AbortSignal;
}

/**
 * A region keeps the letter case of its first import, because stop ids contain its
 * name. The row lock that this takes serializes concurrent imports of one region.
 */
async function upsertRegion(db: Database, name: string, nowMs: number) {
  const existingRegion = await findStoredRegion(db, name);
  const version = {
    import_version: randomUUID(),
    imported_at: new Date(nowMs),
  };
  return db
    .insertInto('regions')
    .values({
      name: existingRegion?.name ?? name,
      ...version,
      min_lat: 0,
      min_lon: 0,
      max_lat: 0,
      max_lon: 0,
    })
    .onConflict(conflict => conflict.column('name').doUpdateSet(version))
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

/** Creates or replaces a region in one transaction. After any failure, the previous data is unchanged. */
export function importRegion(
  { pool }: DatabaseConnection,
  options: ImportRegionOptions
): Promise<ImportSummary> {
  const {
    name,
    osmSource,
    nowMs,
    signal,
    onProgress: reportProgress = () => {},
  } = options;
  return withDownloadDirectory(async downloadDirectory => {
    const sourceOptions = { downloadDirectory, reportProgress, signal };
    const osmFile =
      osmSource && (await resolveSource(osmSource, sourceOptions));
    const feedFiles: (ResolvedSource & FeedSource)[] = [];
    for (const feed of options.feeds) {
      const file = await resolveSource(feed.gtfsSource, sourceOptions);
      feedFiles.push({ ...feed, ...file });
    }

    return runImportTransaction(pool, signal, async transaction => {
      const region = await upsertRegion(transaction.db, name, nowMs);
      const context: ImportContext = {
        ...transaction,
        regionId: region.id,
        regionName: region.name,
        clipBounds: options.clipBounds ?? null,
        reportProgress,
      };
      const summaries = [];
      if (osmFile)
        summaries.push(await importOsmSource(context, osmFile, signal));
      if (feedFiles.length > 0) {
        summaries.push(await importFeedSources(context, feedFiles, nowMs));
      }
      return mergeSummaries(summaries);
    });
  });
}
