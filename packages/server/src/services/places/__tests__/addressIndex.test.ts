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

it('indexes addresses that are 1e-6 degrees from the center of an index page', async () => {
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
