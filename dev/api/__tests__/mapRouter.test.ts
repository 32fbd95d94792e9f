import { importRegion } from '@shoreline/server/src/services/regionImport/importRegion';
import { getBoundsAround } from '@shoreline/server/src/services/regions/boundingBox';
import {
  createMap,
  FOOTWAY,
} from '@shoreline/server/src/services/routing/__tests__/routeFixtures';
import {
  importOsmMap,
  TEST_MAP_ORIGIN,
  withTemporaryFile,
} from '@shoreline/server/test/osmFixtures';
import {
  createTestDatabase,
  type TestDatabase,
} from '@shoreline/server/test/testDatabase';
import { createTransitFixture } from '@shoreline/server/test/transitFixtures';
import express from 'express';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createMapRouter } from '../mapRouter';

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
  await importOsmMap(
    database,
    createMap({
      '0,0 0,80': { highway: 'primary', name: 'Quay Road' },
      '900,0 900,80': FOOTWAY,
      '9,9 40,9 40,40 9,9': { leisure: 'park' },
    })
  );
});

afterAll(() => database.close());

function requestMap(query: object) {
  return supertest(
    express().use(
      createMapRouter(database.db, createTransitFixture(database.db))
    )
  )
    .get('/dev/map')
    .query(query);
}

describe('GET /dev/map', () => {
  it('returns the streets and parks within the bounds', async () => {
    const { body } = await requestMap(getBoundsAround([TEST_MAP_ORIGIN], 100));

    expect(body).toMatchObject({
      lines: [{ type: 'major', name: 'Quay Road' }],
      parks: [expect.any(Array)],
    });
  });

  it('returns the buildings of a source file that still exists', async () => {
    const map = createMap({
      '0,0 0,80': FOOTWAY,
      '9,9 40,9 40,40 9,9': { building: 'yes' },
    });

    const { body } = await withTemporaryFile(map.toXml(), async osmSource => {
      await importRegion(database, {
        name: 'other',
        osmSource,
        feeds: [],
        nowMs: 0,
      });
      return requestMap(getBoundsAround([TEST_MAP_ORIGIN], 100));
    });

    expect(body.buildings).toHaveLength(1);
  });

  it('rejects incomplete bounds', async () => {
    await requestMap({ minLat: 45 }).expect(400);
  });
});
