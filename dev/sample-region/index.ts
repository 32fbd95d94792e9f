// Sedgemouth, a fictional town for development and tests.

import type { Clock } from '@shoreline/server/src/clock';
import type { DatabaseConnection } from '@shoreline/server/src/db/database';
import { importRegion } from '@shoreline/server/src/services/regionImport/importRegion';
import type { ImportSummary } from '@shoreline/server/src/services/regions/types';
import { Router } from 'express';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatOsmXml } from './osm/osmXml';
import { createTownMap } from './osm/townMap';
import { createGtfsZip } from './transit/gtfsZip';
import { encodeFeed, FEED_NAMES, type FeedName } from './transit/realtimeFeeds';

export const SAMPLE_REGION_NAME = 'sample';

function getFeedPath(feedName: FeedName): string {
  return `/dev/sample-feed/${feedName}`;
}

/** Creates or replaces the region "sample". `apiUrl` must serve `createSampleFeedRouter`. */
export async function importSampleRegion(
  connection: DatabaseConnection,
  { apiUrl, nowMs }: { apiUrl: string; nowMs: number }
): Promise<ImportSummary> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'shoreline-sample-')
  );
  const osmSource = path.join(outputDirectory, 'sample.osm');
  const feed = {
    gtfsSource: path.join(outputDirectory, 'sample.zip'),
    tripUpdatesUrl: new URL(getFeedPath('trip-updates'), apiUrl).href,
    vehiclePositionsUrl: new URL(getFeedPath('vehicle-positions'), apiUrl).href,
    alertsUrl: new URL(getFeedPath('alerts'), apiUrl).href,
    // Each poll then waits for its refresh. A background one would race the simulated clock.
    refreshIntervalSec: 1,
  };
  try {
    await writeFile(osmSource, formatOsmXml(createTownMap()));
    await writeFile(feed.gtfsSource, createGtfsZip());
    const summary = await importRegion(connection, {
      name: SAMPLE_REGION_NAME,
      osmSource,
      feeds: [feed],
      nowMs,
    });
    // The files are temporary, so `region:refresh` must not look for them.
    await connection.db
      .updateTable('regions')
      .set({ sources: '{}' })
      .where('name', '=', 'sample')
      .execute();
    return summary;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

export function createSampleFeedRouter(clock: Clock): Router {
  const router = Router();
  for (const feedName of FEED_NAMES) {
    router.get(getFeedPath(feedName), (_request, response) => {
      response
        .type('application/x-protobuf')
        .send(encodeFeed(feedName, clock.getNowMs()));
    });
  }
  return router;
}
