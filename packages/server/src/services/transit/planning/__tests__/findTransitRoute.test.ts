import {
  decodePolyline,
  getDistanceM,
  routePreferencesSchema,
  routeSchema,
  type Route,
  type RoutePreferences,
} from '@shoreline/shared';
import { assert, beforeEach, describe, expect, it } from 'vitest';
import type { TestEntity } from '../../../../../test/feedServer';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
  toEpochSec,
  toTimestamp,
  type FeedFiles,
} from '../../../../../test/gtfsFixtures';
import {
  createOsmMap,
  getMapCoordinates,
  importOsmMap,
  type Offset,
} from '../../../../../test/osmFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { STATION_FEED_FILES } from '../../__tests__/stationFeed';
import { TRIP_RELATIONSHIP, TripUpdate } from '../../realtime/messages';

const { getDatabase, loadRealtimeFeed } = registerTransitDatabase();

/** A path along the stops, and a branch whose end is 120 m from A but 2 km from it on foot. */
function createPathMap() {
  const map = createOsmMap();
  const eastingsM = Array.from(
    { length: 37 },
    (_value, index) => index * 100 - 300
  );
  map.addWay(
    eastingsM.map(eastM => [eastM, 0]),
    { highway: 'footway' }
  );
  map.addWay(
    [
      [1000, 0],
      [1000, 120],
      [0, 120],
    ],
    { highway: 'footway' }
  );
  return map;
}

beforeEach(async () => {
  await importOsmMap(getDatabase(), createPathMap());
});

interface Scenario {
  files?: FeedFiles;
  entities?: TestEntity[];
  from?: Offset;
  to?: Offset;
  departTime?: string;
  preferences?: Partial<RoutePreferences>;
}

async function planScenario({
  files,
  entities = [],
  from = [-100, 0],
  to = [3100, 0],
  departTime = '07:50',
  preferences = {},
}: Scenario) {
  const { transit, routing } = await loadRealtimeFeed(entities, files);
  const query = {
    origin: getMapCoordinates(from),
    destination: {
      ...getMapCoordinates(to),
      placeId: null,
      name: null,
      entrances: [],
    },
    preferences: routePreferencesSchema.parse(preferences),
  };
  const [walkingRoute] = await routing.findWalkingRoutes(query);
  const route = await transit.findTransitRoute({
    ...query,
    walkingRoute,
    departAt: toTimestamp(departTime),
  });
  return routeSchema.nullable().parse(route);
}

/** Returns "walk" or "TRIP_ID FROM_STOP_ID-TO_STOP_ID" for each leg. */
function summarizeLegs(route: Route | null): string[] | undefined {
  return route?.legs?.map(leg => {
    if (leg.type === 'walk') return 'walk';
    const stopIds = leg.trip.calls
      .filter(call =>
        [leg.fromStopSequence, leg.toStopSequence].includes(call.stopSequence)
      )
      .map(call => call.stopId.split(':')[1]);
    return `${leg.trip.tripId.split(':')[1]} ${stopIds.join('-')}`;
  });
}

async function planLegs(scenario: Scenario) {
  return summarizeLegs(await planScenario(scenario));
}

describe('a direct journey', () => {
  it('is a walk, a ride and a walk', async () => {
    expect(await planLegs({})).toEqual(['walk', 'first A-D', 'walk']);
  });

  it('has top-level fields that cover all legs', async () => {
    const route = await planScenario({});
    const finalLeg = route?.legs?.at(-1);
    assert(route && finalLeg?.type === 'walk');
    const points = decodePolyline(route.polyline);

    expect(route).toMatchObject({
      hasTransit: true,
      distanceM: 200,
      durationSec: 25 * 60 + finalLeg.route.durationSec,
    });
    expect(
      route.steps.map(step => [step.index, Math.round(step.offsetM)])
    ).toEqual([
      [0, 0],
      [1, 100],
      [2, 3100],
      [3, 3200],
    ]);
    expect(getDistanceM(points[0], points[points.length - 1])).toBeCloseTo(
      3200,
      0
    );
  });

  it('omits walks of negligible length', async () => {
    expect(await planLegs({ from: [-10, 0], to: [3005, 0] })).toEqual([
      'first A-D',
    ]);
  });

  it.each([
    ['07:58:00', 'first A-D'],
    ['07:58:01', 'second A-D'],
  ])(
    'leaves 2 minutes for boarding: at the stop at %s takes %s',
    async (departTime, ride) => {
      expect(await planLegs({ from: [0, 0], departTime })).toContain(ride);
    }
  );

  it('boards at the stop that is nearest on foot, not in a straight line', async () => {
    expect(await planLegs({ from: [100, 120], departTime: '08:10' })).toContain(
      'second B-D'
    );
  });

  it('does not alight where drop_off_type forbids it', async () => {
    const files = createTripFiles({
      first: {
        calls: 'A 08:00, C 08:10, D 08:11',
        fieldsBySequence: { 2: { drop_off_type: 1 } },
      },
    });

    expect(await planLegs({ files, to: [2400, 0] })).toContain('first A-D');
  });
});

describe('the comparison with walking', () => {
  it('offers nothing for a short walk', async () => {
    expect(await planScenario({ from: [300, 0], to: [700, 0] })).toBeNull();
  });

  it('offers nothing that takes much longer than walking', async () => {
    expect(
      await planScenario({ to: [1000, 0], departTime: '07:20' })
    ).toBeNull();
  });

  it('offers a slightly slower journey that saves much walking', async () => {
    expect(await planLegs({ to: [1000, 0], departTime: '07:45' })).toEqual([
      'walk',
      'first A-B',
    ]);
  });
});

describe('transfers', () => {
  const connectionFiles = createTripFiles({
    feeder: 'A 08:00, B 08:05',
    after4Min: 'B 08:09, D 08:14',
    after5Min: 'B 08:10, D 08:15',
    after15Min: 'B 08:20, D 08:25',
  });

  function addTransferRule(rule: string): FeedFiles {
    return {
      ...connectionFiles,
      'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time\n${rule}`,
    };
  }

  it('take 5 minutes at one stop', async () => {
    expect(await planLegs({ files: connectionFiles })).toEqual([
      'walk',
      'feeder A-B',
      'after5Min B-D',
      'walk',
    ]);
  });

  it('respect a longer min_transfer_time', async () => {
    expect(await planLegs({ files: addTransferRule('B,B,2,600') })).toContain(
      'after15Min B-D'
    );
  });

  it('are not made where transfers.txt forbids them', async () => {
    expect(await planScenario({ files: addTransferRule('B,B,3,') })).toBeNull();
  });

  it('add a walk leg and its time between two stops', async () => {
    const files = {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        createStopRow('B2', [1200, 0]),
      ]),
      ...createTripFiles({
        feeder: 'A 08:00, B 08:05',
        after6Min: 'B2 08:11, D 08:16',
        after9Min: 'B2 08:14, D 08:19',
      }),
    };

    expect(await planLegs({ files })).toEqual([
      'walk',
      'feeder A-B',
      'walk',
      'after9Min B2-D',
      'walk',
    ]);
  });

  it('are not made without guidance between stops on opposite sides of a way', async () => {
    const files = {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        createStopRow('north', [1500, 6]),
        createStopRow('south', [1500, -6]),
      ]),
      ...createTripFiles({
        feeder: 'A 08:00, north 08:05',
        connection: 'south 08:15, D 08:20',
      }),
    };

    expect(await planScenario({ files })).toBeNull();
  });

  it('are avoided when a direct ride is only slightly slower', async () => {
    const files = createTripFiles({
      feeder: 'A 08:00, B 08:05',
      connection: 'B 08:10, D 08:15',
      direct: 'A 08:01, D 08:20',
    });

    expect(await planLegs({ files })).toEqual(['walk', 'direct A-D', 'walk']);
  });

  it('are limited to one', async () => {
    const files = createTripFiles({
      first: 'A 08:00, B 08:01',
      second: 'B 08:07, C 08:08',
      third: 'C 08:14, D 08:15',
    });

    expect(await planScenario({ files })).toBeNull();
  });
});

describe('realtime data', () => {
  const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

  it('excludes a cancelled trip', async () => {
    const trip = {
      tripId: 'first',
      scheduleRelationship: TRIP_RELATIONSHIP.CANCELED,
    };

    expect(await planLegs({ entities: [{ tripUpdate: { trip } }] })).toContain(
      'second A-D'
    );
  });

  it.each([1, 4])('excludes a trip that skips call %i', async stopSequence => {
    const tripUpdate = {
      trip: { tripId: 'first' },
      stopTimeUpdate: [{ stopSequence, scheduleRelationship: SKIPPED }],
    };

    expect(await planLegs({ entities: [{ tripUpdate }] })).toContain(
      'second A-D'
    );
  });

  it('includes a trip that its delay makes reachable', async () => {
    const entities = [
      { tripUpdate: { trip: { tripId: 'first' }, delay: 600 } },
    ];

    expect(await planLegs({ entities, departTime: '08:02' })).toContain(
      'first A-D'
    );
  });

  it('includes an added trip', async () => {
    const tripUpdate = {
      trip: {
        tripId: 'extra',
        routeId: 'bus',
        scheduleRelationship: TRIP_RELATIONSHIP.ADDED,
      },
      stopTimeUpdate: [
        { stopId: 'A', departure: { time: toEpochSec('07:56') } },
        { stopId: 'D', arrival: { time: toEpochSec('08:06') } },
      ],
    };

    expect(await planLegs({ entities: [{ tripUpdate }] })).toContain(
      'extra A-D'
    );
  });
});

describe('stations', () => {
  const files = STATION_FEED_FILES;

  it('are entered by the door that leads to the platform, not the nearest door', async () => {
    const route = await planScenario({ files, from: [200, 0] });

    expect(route?.legs?.slice(0, 2)).toMatchObject([
      { route: { distanceM: 260, arrival: { isEntranceMapped: true } } },
      { entranceName: 'West door' },
    ]);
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
});
