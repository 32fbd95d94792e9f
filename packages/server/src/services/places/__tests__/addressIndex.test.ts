import { offsetCoordinates } from '@shoreline/shared';
import { expect, it, onTestFinished } from 'vitest';
import { importOsmMap } from '../../../../test/osmFixtures';
import {
  createAddressTags,
  createStreetMap,
} from '../../../../test/placeFixtures';
import { createTestDatabase } from '../../../../test/testDatabase';
import { listAddressesNear } from '../placeQueries';

const BEARINGS_DEG = [0, 90, 180, 270];

it.each([
  { lat: 52.125, lon: 5.125 },
  { lat: -33.8675, lon: 151.207 },
  { lat: 0, lon: 0 },
])('finds the addresses on every side of $lat, $lon', async center => {
  const database = await createTestDatabase();
  onTestFinished(database.close);
  const { db } = database;
  const map = createStreetMap();
  map.addNode([10, 10], createAddressTags('1', 'Main Street'));
  await importOsmMap(database, map);
  const template = await db
    .selectFrom('addresses')
    .selectAll()
    .executeTakeFirstOrThrow();
  const rows = BEARINGS_DEG.map(bearingDeg => ({
    ...template,
    ...offsetCoordinates(center, 79, bearingDeg),
    id: `address:way:${bearingDeg}`,
  }));
  await db.insertInto('addresses').values(rows).execute();

  const addresses = await listAddressesNear(db, template.region_id, center, 80);

  expect(addresses).toHaveLength(BEARINGS_DEG.length);
});
