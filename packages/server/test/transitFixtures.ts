// The real services on a test database, for tests that import a feed each.

import type { DeparturesQuery } from '@shoreline/shared';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import type { Database } from '../src/db/database';
import { createRegionService } from '../src/services/regions/regionService';
import { createRoutingService } from '../src/services/routing/routingService';
import { createTransitService } from '../src/services/transit/transitService';
import {
  encodeFeedMessage,
  startFeedServer,
  type TestEntity,
} from './feedServer';
import { importFeeds, toEpochSec, type FeedFiles } from './gtfsFixtures';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export const TEST_AUTH_HEADER = 'X-Api-Key: key:with:colons';

/** Returns services with empty caches, and a clock that changes only when `clock.nowSec` is set. */
export function createTransitFixture(
  db: Database,
  nowSec = toEpochSec('07:50')
) {
  const clock = { nowSec, getNowMs: () => clock.nowSec * 1000 };
  const logger = pino({ enabled: false });
  const regions = createRegionService({ db });
  const routing = createRoutingService({ db, regions });
  const transit = createTransitService({ db, clock, logger, regions, routing });

  /** Returns the departures from a stop of the region "test". */
  async function listDepartures(
    stopId: string,
    query: Partial<DeparturesQuery> = {}
  ) {
    const response = await transit.findDepartures(`test:${stopId}`, {
      limit: 2,
      ...query,
    });
    return response.departures;
  }

  return { clock, regions, routing, transit, listDepartures };
}

/** Registers hooks that give a test file one database, with no regions at the start of each test. */
export function registerTransitDatabase() {
  let database: TestDatabase;
  beforeAll(async () => {
    database = await createTestDatabase();
  });
  beforeEach(async () => {
    await database.db.deleteFrom('regions').execute();
  });
  afterAll(() => database.close());

  async function loadFeed(overrides: FeedFiles = {}) {
    const summary = await importFeeds(database, [overrides]);
    return { ...createTransitFixture(database.db), summary };
  }

  /** Serves `entities` at all three realtime URLs of the feed until the test ends. */
  async function loadRealtimeFeed(
    entities: TestEntity[],
    overrides: FeedFiles = {}
  ) {
    const feedServer = await startFeedServer();
    onTestFinished(feedServer.close);
    for (const kind of [
      'trip-updates',
      'vehicle-positions',
      'alerts',
    ] as const) {
      feedServer.setResponse(kind, encodeFeedMessage(entities));
    }
    await importFeeds(database, [overrides], {
      realtimeConfig: {
        ...feedServer.realtimeConfig,
        authHeader: TEST_AUTH_HEADER,
      },
    });
    return { ...createTransitFixture(database.db), feedServer };
  }

  return { getDatabase: () => database, loadFeed, loadRealtimeFeed };
}
