import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Database, DatabaseConnection } from '../../db/database';
import { readOsmFile } from '../osm/readOsmFile';
import { createPlaceImporter } from '../places/import/placeImporter';
import { describeSource, resolveSource } from '../regions/resolveSource';
import {
  RegionImportError,
  type BoundingBox,
  type FeedSource,
  type ImportContext,
  type ImportSummary,
  type ReportProgress,
} from '../regions/types';
import { createStreetImporter } from '../routing/import/streetImporter';
import { importTransitFeeds } from '../transit/import/importTransitFeeds';
import { runImportTransaction } from './importTransaction';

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

interface OsmFile {
  source: string;
  filePath: string;
}

interface SourceFiles {
  osmFile: OsmFile | null;
  feedFiles: (FeedSource & { filePath: string })[];
}

async function resolveSourceFiles(
  { osmSource, feeds }: ImportRegionOptions,
  getFilePath: (source: string) => Promise<string>
): Promise<SourceFiles> {
  const osmFile = osmSource
    ? { source: osmSource, filePath: await getFilePath(osmSource) }
    : null;
  const feedFiles = [];
  for (const feed of feeds) {
    feedFiles.push({ ...feed, filePath: await getFilePath(feed.gtfsSource) });
  }
  return { osmFile, feedFiles };
}

/**
 * A region keeps the letter case of its first import, because stop ids contain its
 * name. The row lock that this takes serializes concurrent imports of one region.
 */
async function upsertRegion(db: Database, name: string) {
  const regions = await db.selectFrom('regions').select('name').execute();
  const existingRegion = regions.find(
    region => region.name.toLowerCase() === name.toLowerCase()
  );
  const version = { import_version: randomUUID() };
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

function buildBoundsUpdate(
  { db, regionId }: ImportContext,
  bounds: BoundingBox
) {
  return db.updateTable('regions').where('id', '=', regionId).set({
    min_lat: bounds.minLat,
    min_lon: bounds.minLon,
    max_lat: bounds.maxLat,
    max_lon: bounds.maxLon,
  });
}

async function importOsmFile(
  context: ImportContext,
  { source, filePath }: OsmFile,
  { clipBounds, signal }: ImportRegionOptions
): Promise<ImportSummary[]> {
  const streetImporter = createStreetImporter();
  const placeImporter = createPlaceImporter();
  const geometry = await readOsmFile(filePath, {
    collectors: [streetImporter, placeImporter],
    clipBounds,
    signal,
    onProgress: fraction =>
      context.reportProgress('Reading OSM data', fraction),
  }).catch((cause: Error) => {
    throw new RegionImportError(
      `Cannot read ${describeSource(source)} as .osm.pbf or UTF-8 .osm XML: ${cause.message}`,
      { cause }
    );
  });
  const streetSummary = await streetImporter.importStreets(context, geometry);
  await buildBoundsUpdate(context, streetSummary.bounds)
    .set({ has_streets: true, streets_version: randomUUID() })
    .execute();
  return [streetSummary, await placeImporter.importPlaces(context, geometry)];
}

async function importSourceFiles(
  context: ImportContext,
  { osmFile, feedFiles }: SourceFiles,
  options: ImportRegionOptions
): Promise<ImportSummary> {
  const summaries = osmFile
    ? await importOsmFile(context, osmFile, options)
    : [];
  if (feedFiles.length > 0) {
    const summary = await importTransitFeeds(context, feedFiles, options.nowMs);
    await buildBoundsUpdate(context, summary.bounds)
      .where('has_streets', '=', false)
      .execute();
    summaries.push(summary);
  }
  return {
    countByLabel: Object.fromEntries(
      summaries.flatMap(summary => Object.entries(summary.countByLabel))
    ),
    warnings: summaries.flatMap(summary => summary.warnings),
  };
}

/** Creates or replaces a region in one transaction. After any failure, the previous data is unchanged. */
export async function importRegion(
  { pool }: DatabaseConnection,
  options: ImportRegionOptions
): Promise<ImportSummary> {
  const { name, signal, onProgress: reportProgress = () => {} } = options;
  const downloadDirectory = await mkdtemp(
    path.join(tmpdir(), 'shoreline-import-')
  );
  try {
    const sourceFiles = await resolveSourceFiles(options, source =>
      resolveSource(source, { downloadDirectory, reportProgress, signal })
    );
    return await runImportTransaction(pool, signal, async transaction => {
      const region = await upsertRegion(transaction.db, name);
      const context: ImportContext = {
        ...transaction,
        regionId: region.id,
        regionName: region.name,
        clipBounds: options.clipBounds ?? null,
        reportProgress,
      };
      return importSourceFiles(context, sourceFiles, options);
    });
  } finally {
    await rm(downloadDirectory, { recursive: true });
  }
}
