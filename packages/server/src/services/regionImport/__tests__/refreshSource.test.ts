import { createHash } from 'node:crypto';
import { startLoopbackServer } from '@shoreline/dev/api/loopbackServer';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  createAgencyFile,
  createTripFiles,
  toEpochSec,
  toTimestamp,
  zipFeed,
} from '../../../../test/gtfsFixtures';
import { createStreetMap } from '../../../../test/placeFixtures';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../../test/testDatabase';
import { createTransitFixture } from '../../../../test/transitFixtures';
import { importRegion } from '../importRegion';
import { listRegionSources, refreshSource } from '../refreshSource';
import { removeRegion, requireStoredRegion } from '../storedRegions';

const nowMs = toEpochSec('00:00') * 1000;

let database: TestDatabase;
let server: Awaited<ReturnType<typeof startLoopbackServer>>;
let contentByPath: Record<string, string | Uint8Array>;
let downloadedPaths: string[];

function createFeed(agencyName: string, departureTime: string) {
  return zipFeed({
    ...createAgencyFile(agencyName, 'UTC'),
    ...createTripFiles({ only: `A ${departureTime}, B 10:00` }),
  });
}

/** Returns, for the streets and each feed, whether it was imported. */
async function refreshRegion(): Promise<boolean[]> {
  const region = await requireStoredRegion(database.db, 'test');
  const summaries = [];
  for (const source of listRegionSources(region)) {
    summaries.push(await refreshSource(database, region.id, source, { nowMs }));
  }
  return summaries.map(Boolean);
}

async function listDepartureTimes(): Promise<string[]> {
  const { sources } = await requireStoredRegion(database.db, 'test');
  const { transit } = createTransitFixture(database.db);
  const responses = await Promise.all(
    (sources?.feeds ?? []).map(({ feedName }) =>
      transit.findDepartures(`${feedName}:A`, { limit: 1 })
    )
  );
  return responses.map(({ departures }) => departures[0].scheduledAt);
}

beforeAll(async () => {
  database = await createTestDatabase();
  // Only the feeds have an ETag.
  server = await startLoopbackServer(({ url = '', headers }, response) => {
    const etag = createHash('sha256').update(contentByPath[url]).digest('hex');
    if (headers['if-none-match'] === etag) return response.writeHead(304).end();
    downloadedPaths.push(url);
    if (url.endsWith('.zip')) response.setHeader('ETag', etag);
    return response.end(contentByPath[url]);
  });
});
afterAll(() => Promise.all([server.close(), database.close()]));
beforeEach(async () => {
  contentByPath = {
    '/map.osm': createStreetMap().toXml(),
    '/bus.zip': createFeed('Bus', '08:00'),
    '/rail.zip': createFeed('Rail', '08:10'),
  };
  downloadedPaths = [];
  await importRegion(database, {
    name: 'test',
    osmSource: `${server.url}/map.osm`,
    feeds: ['bus', 'rail'].map(name => ({
      gtfsSource: `${server.url}/${name}.zip`,
    })),
    nowMs,
  });
  downloadedPaths = [];
});

it('skips unchanged sources, and downloads only those without an ETag', async () => {
  expect(await refreshRegion()).toEqual([false, false, false]);
  expect(downloadedPaths).toEqual(['/map.osm']);
});

it('imports a changed feed once, and keeps the other feed', async () => {
  contentByPath['/rail.zip'] = createFeed('Rail', '08:20');

  expect(await refreshRegion()).toEqual([false, false, true]);
  expect(await refreshRegion()).toEqual([false, false, false]);
  expect(await listDepartureTimes()).toEqual([
    toTimestamp('08:00'),
    toTimestamp('08:20'),
  ]);
});

it('imports an unchanged source that another release imported', async () => {
  await sql`
    UPDATE regions SET sources = jsonb_set(sources, '{osm,fingerprint,releaseVersion}', '"0.1.0"')
  `.execute(database.db);

  expect(await refreshRegion()).toEqual([true, false, false]);
});

it('does not restore a region that is removed during the refresh', async () => {
  const region = await requireStoredRegion(database.db, 'test');
  await removeRegion(database.db, 'TEST');

  const [source] = listRegionSources(region);
  const result = refreshSource(database, region.id, source, {
    nowMs,
    isForced: true,
  });

  await expect(result).rejects.toThrow('during the refresh');
  await expect(requireStoredRegion(database.db, 'test')).rejects.toThrow(
    'Imported regions: none'
  );
});
