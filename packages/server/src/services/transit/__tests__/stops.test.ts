import { placeSchema } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
  toEpochSec,
} from '../../../../test/gtfsFixtures';
import {
  createOsmMap,
  getMapCoordinates,
  importOsmMap,
  TEST_MAP_ORIGIN,
} from '../../../../test/osmFixtures';
import { registerTransitDatabase } from '../../../../test/transitFixtures';
import { STATION_FEED_FILES } from './stationFeed';

const { getDatabase, loadFeed } = registerTransitDatabase();

const OPPOSITE_STOP_FILES = {
  'stops.txt': formatCsv([
    ...DEFAULT_STOP_ROWS,
    createStopRow('B2', [1000, 20], { stop_name: 'Stop B' }),
  ]),
  ...createTripFiles({
    eastbound: {
      calls: 'B 08:00, D 08:10',
      fields: { trip_headsign: 'Airport' },
    },
    westbound: {
      calls: 'B2 08:00, A 08:10',
      fields: { trip_headsign: 'Harbor' },
    },
  }),
};

describe('findStops', () => {
  it('gives each stop the next departure of each line and headsign', async () => {
    const { transit } = await loadFeed(
      createTripFiles({
        first: 'A 08:00, D 08:15',
        second: 'A 08:10, D 08:25',
        short: 'A 08:20, B 08:25',
      })
    );

    const { stops } = await transit.findStops(TEST_MAP_ORIGIN, 100);

    expect(stops[0].departures).toMatchObject([
      { tripId: 'test:20300107:first', headsign: 'Stop D' },
      { tripId: 'test:20300107:short', headsign: 'Stop B' },
    ]);
  });

  it('orders the departures of a stop by time across lines', async () => {
    const { transit } = await loadFeed(
      createTripFiles({
        first: 'A 08:00, D 08:15',
        second: { calls: 'A 08:05, D 08:20', fields: { route_id: 'subway' } },
        third: 'A 08:20, B 08:25',
        fourth: 'A 08:30, C 08:40',
      })
    );

    const { stops } = await transit.findStops(TEST_MAP_ORIGIN, 100);

    expect(stops[0].departures?.map(({ tripId }) => tripId)).toEqual([
      'test:20300107:first',
      'test:20300107:second',
      'test:20300107:third',
    ]);
  });

  it('lists the stops within the radius, nearest first', async () => {
    const { transit } = await loadFeed();

    const { stops } = await transit.findStops(
      getMapCoordinates([600, 0]),
      1000
    );

    expect(stops).toMatchObject([
      { gtfsId: 'test:B', distanceM: 400 },
      { gtfsId: 'test:A', distanceM: 600 },
    ]);
  });

  it('gives two stops of one name different headsigns', async () => {
    const { transit } = await loadFeed(OPPOSITE_STOP_FILES);

    const { stops } = await transit.findStops(
      getMapCoordinates([1000, 0]),
      500
    );

    expect(stops.map(stop => stop.headsigns)).toEqual([
      ['Airport'],
      ['Harbor'],
    ]);
  });

  it('lists a station once, without platforms, entrances or unserved stops', async () => {
    const { transit } = await loadFeed(STATION_FEED_FILES);

    const { stops } = await transit.findStops(TEST_MAP_ORIGIN, 500);

    expect(stops).toMatchObject([
      { gtfsId: 'test:central', mode: 'subway', lines: [{ line: 'Red Line' }] },
    ]);
  });

  it('gives a drop-off-only stop its arriving lines and no headsigns', async () => {
    const { transit } = await loadFeed();

    const { stops } = await transit.findStops(
      getMapCoordinates([3000, 0]),
      500
    );

    expect(stops).toMatchObject([{ lines: [{ line: '14' }], headsigns: [] }]);
  });

  it("finds stops beyond the region's streets", async () => {
    const map = createOsmMap();
    map.addWay(
      [
        [0, 0],
        [100, 100],
      ],
      { highway: 'footway' }
    );
    await importOsmMap(getDatabase(), map);
    const { transit } = await loadFeed();

    const { stops } = await transit.findStops(
      getMapCoordinates([3000, 0]),
      500
    );

    expect(stops).toMatchObject([{ gtfsId: 'test:D' }]);
  });

  it.each([
    ['2030-12-31', false],
    ['2031-01-01', true],
  ])(
    'on %s sets isTimetableExpired to %s',
    async (date, isTimetableExpired) => {
      const { transit, clock } = await loadFeed();
      clock.nowSec = toEpochSec('12:00', date);

      expect(await transit.findStops(TEST_MAP_ORIGIN, 500)).toMatchObject({
        isTimetableExpired,
      });
    }
  );
});

it('gives each stop a place whose address states its lines and direction', async () => {
  const { transit, regions } = await loadFeed(OPPOSITE_STOP_FILES);
  const [region] = await regions.listRegions();

  const places = placeSchema
    .array()
    .parse(await transit.listStopPlaces(region));

  expect(places).toMatchObject([
    { id: 'stop:test:A', address: '14, drop-off only' },
    { id: 'stop:test:B', address: '14 toward Airport', category: 'bus_stop' },
    { id: 'stop:test:B2', address: '14 toward Harbor' },
    { id: 'stop:test:D', address: '14, drop-off only' },
  ]);
});

describe('findStopDestination', () => {
  it("gives a station's entrances without its exit-only door", async () => {
    const { transit } = await loadFeed(STATION_FEED_FILES);

    expect(await transit.findStopDestination('test:central')).toMatchObject({
      placeId: 'stop:test:central',
      name: 'Central',
      entrances: [getMapCoordinates([-60, 0]), getMapCoordinates([60, 0])],
    });
  });

  it.each(['test:west', 'test:lobby', 'test:unknown', 'other:central', 'test'])(
    'returns null for %s',
    async gtfsId => {
      const { transit } = await loadFeed(STATION_FEED_FILES);

      expect(await transit.findStopDestination(gtfsId)).toBeNull();
    }
  );
});
