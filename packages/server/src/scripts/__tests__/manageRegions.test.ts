import { afterAll, beforeAll, expect, it } from 'vitest';
import { spawnEntry } from '../../../test/childProcess';
import { importFeeds, toEpochSec } from '../../../test/gtfsFixtures';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../test/testDatabase';
import { requireStoredRegion } from '../../services/regionImport/storedRegions';
import { listFeedSummaries } from '../../services/transit/feedSummaries';
import { describeRegion } from '../describeRegion';

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
  await importFeeds(database, [{}], { name: 'released' });
  await database.pool.query(
    'UPDATE regions SET sources = NULL, imported_at = NULL'
  );
  await importFeeds(database, [{}], { name: 'current' });
});
afterAll(() => database.close());

it.each([
  [
    'current',
    /Feed current: .*feed-0\.zip\n +last service date 2030-12-31 \(in 358 days\)$/,
  ],
  [
    'released',
    /Feed released: no stored source.*--name "released" --gtfs PATH_OR_URL$/s,
  ],
])('lists the %s region', async (name, expectedPattern) => {
  const { db } = database;
  const feeds = await listFeedSummaries(db, toEpochSec('12:00') * 1000);

  expect(describeRegion(await requireStoredRegion(db, name), feeds)).toMatch(
    expectedPattern
  );
});

it('continues a refresh after a missing file, and exits with code 1', async () => {
  const { exitCode, output } = await spawnEntry(
    'packages/server/src/scripts/manageRegions.ts',
    { DATABASE_URL: database.databaseUrl },
    ['refresh']
  ).waitForExit();

  expect(output).toMatch(
    /feed current: failed.*File not found.*"released" has no stored source/s
  );
  expect(exitCode).toBe(1);
});
