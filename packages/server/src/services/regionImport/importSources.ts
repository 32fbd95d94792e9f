// The steps of an import's transaction. Each one records the source that it read.

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { RegionSources, StoredFeedSource } from '../../db/tables/regions';
import { readOsmFile } from '../osm/readOsmFile';
import type { OsmCollector } from '../osm/types';
import { createPlaceImporter } from '../places/import/placeImporter';
import { describeSource, type ResolvedSource } from '../regions/resolveSource';
import {
  RegionImportError,
  type BoundingBox,
  type FeedSource,
  type ImportContext,
  type ImportSummary,
} from '../regions/types';
import { createStreetImporter } from '../routing/import/streetImporter';
import { importTransitFeeds } from '../transit/import/importTransitFeeds';
import { createMappedStopImporter } from '../transit/import/mappedStopImporter';

export function mergeSummaries(summaries: ImportSummary[]): ImportSummary {
  return {
    countByLabel: Object.fromEntries(
      summaries.flatMap(summary => Object.entries(summary.countByLabel))
    ),
    warnings: summaries.flatMap(summary => summary.warnings),
  };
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

async function storeSources(
  { db, regionId }: ImportContext,
  sources: RegionSources
) {
  await db
    .updateTable('regions')
    .where('id', '=', regionId)
    .set({
      sources: sql`coalesce(sources, '{}') || ${JSON.stringify(sources)}`,
    })
    .execute();
}

/** A function of its own, so that the street elements are freed before the places are built. */
async function readFileAndImportStreets(
  context: ImportContext,
  { source, filePath }: ResolvedSource,
  otherCollectors: OsmCollector[],
  signal?: AbortSignal
) {
  const streetImporter = createStreetImporter();
  const geometry = await readOsmFile(filePath, {
    collectors: [streetImporter, ...otherCollectors],
    clipBounds: context.clipBounds ?? undefined,
    signal,
    onProgress: fraction =>
      context.reportProgress('Reading OSM data', fraction),
  }).catch((cause: Error) => {
    const formats =
      cause instanceof RegionImportError
        ? ''
        : ' as .osm.pbf or UTF-8 .osm XML';
    throw new RegionImportError(
      `Cannot read ${describeSource(source)}${formats}: ${cause.message}`,
      { cause }
    );
  });
  const streetSummary = await streetImporter.importStreets(context, geometry);
  return { geometry, streetSummary };
}

/** Replaces the region's streets and places. */
export async function importOsmSource(
  context: ImportContext,
  file: ResolvedSource,
  signal?: AbortSignal
): Promise<ImportSummary> {
  const { source, fingerprint } = file;
  const clipBounds = context.clipBounds ?? undefined;
  const placeImporter = createPlaceImporter();
  const stopImporter = createMappedStopImporter();
  const { geometry, streetSummary } = await readFileAndImportStreets(
    context,
    file,
    [placeImporter, stopImporter],
    signal
  );
  await buildBoundsUpdate(context, streetSummary.bounds)
    .set({ has_streets: true, streets_version: randomUUID() })
    .execute();
  const placeSummary = await placeImporter.importPlaces(context, geometry);
  await stopImporter.importStops(context);
  await storeSources(context, { osm: { source, clipBounds, fingerprint } });
  return mergeSummaries([streetSummary, placeSummary]);
}

/** Replaces the region's feeds with `feeds`. A StoredFeedSource among them stays as it is. */
export async function importFeedSources(
  context: ImportContext,
  feeds: ((ResolvedSource & FeedSource) | StoredFeedSource)[],
  nowMs: number
): Promise<ImportSummary> {
  const feedFiles = feeds.map(({ source, fingerprint, ...feed }) =>
    'feedName' in feed ? { keepFeedName: feed.feedName } : feed
  );
  const summary = await importTransitFeeds(context, feedFiles, nowMs);
  await buildBoundsUpdate(context, summary.bounds)
    .where('has_streets', '=', false)
    .execute();
  await storeSources(context, {
    feeds: feeds.map((feed, index) =>
      'feedName' in feed
        ? feed
        : {
            feedName: summary.feedNames[index],
            source: feed.source,
            clipBounds: context.clipBounds ?? undefined,
            fingerprint: feed.fingerprint,
          }
    ),
  });
  return summary;
}
