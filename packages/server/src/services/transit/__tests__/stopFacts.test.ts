import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  formatCsv,
} from '../../../../test/gtfsFixtures';
import {
  createOsmMap,
  getMapCoordinates,
  importOsmMap,
  type Offset,
} from '../../../../test/osmFixtures';
import { registerTransitDatabase } from '../../../../test/transitFixtures';

const { getDatabase, loadFeed } = registerTransitDatabase();

function createShapeRow(offset: Offset, index: number) {
  const { lat, lon } = getMapCoordinates(offset);
  return {
    shape_id: 'east',
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index,
  };
}

/** A bus runs east along northing 0. C is on the side without doors, and D on the centerline. */
const FILES = {
  'stops.txt': formatCsv([
    createStopRow('A', [0, -6], { stop_code: '101' }),
    createStopRow('opposite', [0, 6]),
    createStopRow('B', [1000, -6]),
    createStopRow('C', [2000, 6]),
    createStopRow('D', [3000, 0]),
  ]),
  'shapes.txt': formatCsv([
    createShapeRow([0, 0], 0),
    createShapeRow([3000, 0], 1),
  ]),
  ...createTripFiles({
    east: {
      calls: 'A 08:00, B 08:05, C 08:10, D 08:15',
      fields: { shape_id: 'east' },
    },
    west: 'D 08:00, opposite 08:15',
  }),
};

async function loadFacts(offset: Offset) {
  const { transit } = await loadFeed(FILES);
  const { stops } = await transit.findStops(getMapCoordinates(offset), 100);
  return stops[0].facts;
}

async function importMappedStop(offset: Offset, tags: Record<string, string>) {
  const map = createOsmMap();
  map.addWay(
    [
      [-300, 0],
      [300, 0],
    ],
    { highway: 'residential' }
  );
  map.addNode(offset, { highway: 'bus_stop', shelter: 'yes', ...tags });
  await importOsmMap(getDatabase(), map);
}

describe('the facts of a stop', () => {
  it('include the code, the direction of travel and the side', async () => {
    expect(await loadFacts([0, -6])).toEqual({
      code: '101',
      travelBearingDeg: 90,
      curbSide: 'right',
    });
  });

  it.each<[string, Offset]>([
    ['on the minority side', [2000, 6]],
    ['on the centerline', [3000, 0]],
  ])('omit the side of a stop %s', async (_name, offset) => {
    expect(await loadFacts(offset)).toEqual({ travelBearingDeg: 90 });
  });

  it('include only the tagged equipment of the OpenStreetMap stop', async () => {
    await importMappedStop([2, -7], { bench: 'no' });

    const facts = await loadFacts([0, -6]);

    expect(facts).toMatchObject({ hasShelter: true, hasBench: false });
    expect(facts).not.toHaveProperty('hasTactilePaving');
  });

  it('omit an OpenStreetMap stop that lies between two stops', async () => {
    await importMappedStop([0, -1], {});

    expect(await loadFacts([0, -6])).not.toHaveProperty('hasShelter');
  });

  it('include an OpenStreetMap stop whose ref is the code', async () => {
    await importMappedStop([30, 1], { ref: '101' });

    expect(await loadFacts([0, -6])).toMatchObject({ hasShelter: true });
  });
});
