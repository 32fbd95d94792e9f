import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { getMapCoordinates, importOsmMap } from '../../../../test/osmFixtures';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../../test/testDatabase';
import { createRegionService } from '../../regions/regionService';
import { createRoutingService } from '../routingService';
import { createMap, createQuery, FOOTWAY, listNotes } from './routeFixtures';

/** SIDEWALK_CROSSROADS with a signal on Mill Lane, as format version 1 stored it. Never regenerate it. */
const VERSION_1_FILE_URL = new URL('crossroads.v1.bin', import.meta.url);

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});

beforeEach(async () => {
  await importOsmMap(database, createMap({ '8,-100 8,100': FOOTWAY }));
});

afterAll(() => database.close());

async function listStoredRouteNotes(): Promise<string[]> {
  const { db } = database;
  const routing = createRoutingService({
    db,
    regions: createRegionService({ db }),
  });
  const [route] = await routing.findWalkingRoutes(
    createQuery(getMapCoordinates([8, -80]), getMapCoordinates([8, 80]))
  );
  return listNotes(route);
}

describe('the stored street graph', () => {
  it('opens format version 1', async () => {
    const data = await readFile(VERSION_1_FILE_URL);
    await database.db
      .updateTable('street_graphs')
      .set({ format_version: 1, data })
      .execute();

    expect(await listStoredRouteNotes()).toEqual([
      'Crossing: Mill Lane, traffic signal.',
    ]);
  });

  it('rejects a format from a later release', async () => {
    await database.db
      .updateTable('street_graphs')
      .set({ format_version: 99 })
      .execute();

    await expect(listStoredRouteNotes()).rejects.toThrow('format_version 99');
  });

  it('is replaced by a new import', async () => {
    await importOsmMap(
      database,
      createMap({ '8,-100 8,100': { highway: 'steps' } })
    );

    expect(await listStoredRouteNotes()).toEqual(['Stairs.']);
  });

  it('is not built from a map with no walkable way', async () => {
    const map = createMap({ '0,0 0,100': { highway: 'motorway' } });

    await expect(importOsmMap(database, map)).rejects.toThrow(
      'no walkable ways'
    );
  });
});
