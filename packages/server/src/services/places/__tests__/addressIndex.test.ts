import { offsetCoordinates } from '@shoreline/shared';
import { range } from 'd3-array';
import { expect, it, onTestFinished } from 'vitest';
import { importOsmMap } from '../../../../test/osmFixtures';
import {
  createAddressTags,
  createStreetMap,
} from '../../../../test/placeFixtures';
import { createTestDatabase } from '../../../../test/testDatabase';
import { listAddressesNear } from '../placeQueries';

const CENTER = { lat: 52.125, lon: 5.125 };
/** Enough to split an index page. */
const CENTER_ROW_COUNT = 400;
const BEARINGS_DEG = [0, 90, 180, 270];

async function createAddressTable() {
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
  return { db, template };
}

it('indexes addresses that are 1e-6 degrees from the center of an index page', async () => {
  const { db, template } = await createAddressTable();
  const offsetsDeg = [
    1 / 64,
    -1 / 64,
    ...range(CENTER_ROW_COUNT).fill(0),
    1e-6,
    -1e-6,
  ];
  const rows = offsetsDeg.map((offsetDeg, index) => ({
    ...template,
    id: `address:way:${index}`,
    lat: CENTER.lat + offsetDeg,
    lon: CENTER.lon + offsetDeg,
  }));

  await db.insertInto('addresses').values(rows).execute();

  expect(
    await listAddressesNear(db, template.region_id, CENTER, 1)
  ).toHaveLength(CENTER_ROW_COUNT + 2);
});

it.each([
  { lat: 52.125, lon: 5.125 },
  { lat: -33.8675, lon: 151.207 },
  { lat: 0, lon: 0 },
])('finds the addresses on every side of $lat, $lon', async center => {
  const { db, template } = await createAddressTable();
  const rows = BEARINGS_DEG.map(bearingDeg => ({
    ...template,
    ...offsetCoordinates(center, 79, bearingDeg),
    id: `address:way:${bearingDeg}`,
  }));
  await db.insertInto('addresses').values(rows).execute();

  const addresses = await listAddressesNear(db, template.region_id, center, 80);

  expect(addresses).toHaveLength(BEARINGS_DEG.length);
});
