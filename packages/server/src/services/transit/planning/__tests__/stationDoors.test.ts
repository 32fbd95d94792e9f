import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
} from '../../../../../test/gtfsFixtures';
import { importOsmMap } from '../../../../../test/osmFixtures';
import { STATION_FEED_FILES } from '../../__tests__/stationFeed';
import { createClosure } from '../../realtime/__tests__/tripUpdateFixtures';
import { createPathMap, registerJourneyScenarios } from './journeyScenarios';

const { getDatabase, planScenario } = registerJourneyScenarios();

/** A subway station with two doors on the main path, and the door `north` on its branch. */
function createDoorFiles(pathwayMByDoorId: Record<string, number>) {
  const fields = { route_id: 'subway' };
  const door = { parent_station: 'hub', location_type: 2 };
  return {
    'stops.txt': formatCsv([
      ...DEFAULT_STOP_ROWS,
      createStopRow('hub', [0, 20], { location_type: 1 }),
      createStopRow('P', [0, 20], { parent_station: 'hub' }),
      createStopRow('south', [0, 0], { ...door, stop_name: 'south' }),
      createStopRow('east', [100, 0], { ...door, stop_name: 'east' }),
      createStopRow('north', [200, 120], { ...door, stop_name: 'north' }),
    ]),
    'pathways.txt': formatCsv(
      Object.entries(pathwayMByDoorId).map(([doorId, length]) => ({
        from_stop_id: doorId,
        to_stop_id: 'P',
        pathway_mode: 1,
        is_bidirectional: 1,
        length,
      }))
    ),
    ...createTripFiles({
      outbound: { calls: 'P 08:05, D 08:10', fields },
      inbound: { calls: 'D 08:00, P 08:05', fields },
    }),
  };
}

describe('stations', () => {
  const files = STATION_FEED_FILES;

  it('are entered by the door that leads to the platform, not the nearest door', async () => {
    const route = await planScenario({ files, from: [200, 0] });

    expect(route?.legs?.slice(0, 2)).toMatchObject([
      { route: { distanceM: 260, arrival: { isEntranceMapped: true } } },
      { entranceName: 'West door' },
    ]);
  });

  it('are not entered by a door that an alert closes', async () => {
    const route = await planScenario({
      files: createDoorFiles({ south: 20, east: 20 }),
      entities: [createClosure([{ stopId: 'south' }])],
    });

    expect(route?.legs?.[1]).toMatchObject({ entranceName: 'east' });
  });

  it('are entered by an OpenStreetMap entrance when the feed has none', async () => {
    const map = createPathMap();
    const stationId = map.addNode([0, 20], {
      railway: 'station',
      station: 'subway',
      name: 'A',
    });
    const doorId = map.addNode([100, 0], { railway: 'subway_entrance' });
    map.addRelation(
      [stationId, doorId].map(id => ({ type: 'node', id, role: '' })),
      { type: 'public_transport', public_transport: 'stop_area' }
    );
    await importOsmMap(getDatabase(), map);

    const route = await planScenario({
      files: createTripFiles({
        first: { calls: 'A 08:05, D 08:10', fields: { route_id: 'subway' } },
      }),
    });

    expect(route?.legs?.[0]).toMatchObject({ route: { distanceM: 200 } });
  });

  it.each([
    [false, 'Escalator', 110],
    [true, 'East door', 140],
  ])(
    'are left, with avoidStairs %s, by %s',
    async (avoidStairs, exitName, distanceM) => {
      const route = await planScenario({
        files,
        from: [3000, 0],
        to: [200, 0],
        preferences: { avoidStairs },
      });

      expect(route?.legs).toMatchObject([
        { exitName },
        { route: { distanceM } },
      ]);
    }
  );

  it('are left by the door with the shortest walk, not the nearest in a straight line', async () => {
    const route = await planScenario({
      files: createDoorFiles({ south: 60, north: 60 }),
      from: [3000, 0],
      to: [0, 120],
    });

    expect(route?.legs).toMatchObject([
      { exitName: 'north' },
      { route: { distanceM: 200 } },
    ]);
  });

  it.each([
    [20, 'south'],
    [400, 'east'],
  ])(
    'are entered and left, with %i m behind the nearest door, by the %s door',
    async (southM, doorName) => {
      const doorFiles = createDoorFiles({ south: southM, east: 20 });

      const outbound = await planScenario({ files: doorFiles });
      const inbound = await planScenario({
        files: doorFiles,
        from: [3000, 0],
        to: [-100, 0],
      });

      expect(outbound?.legs?.[1]).toMatchObject({ entranceName: doorName });
      expect(inbound?.legs?.[0]).toMatchObject({ exitName: doorName });
    }
  );
});
