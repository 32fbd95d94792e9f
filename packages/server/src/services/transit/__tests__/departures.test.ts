import { describe, expect, it } from 'vitest';
import {
  createAgencyFile,
  createTripFiles,
  toTimestamp,
  type FeedFiles,
} from '../../../../test/gtfsFixtures';
import { registerTransitDatabase } from '../../../../test/transitFixtures';
import { STATION_FEED_FILES } from './stationFeed';

const { loadFeed } = registerTransitDatabase();

async function listTimesAtA(files: FeedFiles, from: string, limit = 1) {
  const { listDepartures } = await loadFeed(files);
  const departures = await listDepartures('A', { from, limit });
  return departures.map(departure => departure.scheduledAt);
}

describe('service days', () => {
  it('includes a departure at exactly the from time', async () => {
    expect(await listTimesAtA({}, toTimestamp('08:30'))).toEqual([
      toTimestamp('08:30'),
    ]);
  });

  it("shows Monday's first departure on Friday night for a weekday service", async () => {
    const files = createTripFiles({
      first: { calls: 'A 06:00, B 06:05', fields: { service_id: 'weekdays' } },
    });

    expect(
      await listTimesAtA(files, toTimestamp('23:00', '2030-01-11'))
    ).toEqual([toTimestamp('06:00', '2030-01-14')]);
  });

  it('skips a date that calendar_dates.txt removes', async () => {
    const files = {
      'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20300107,2',
    };

    expect(await listTimesAtA(files, toTimestamp('07:00'))).toEqual([
      toTimestamp('08:00', '2030-01-08'),
    ]);
  });

  it('serves a feed that has calendar_dates.txt only', async () => {
    const files = {
      'calendar.txt': null,
      'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20300109,1',
    };

    expect(await listTimesAtA(files, toTimestamp('07:00'), 10)).toEqual([
      toTimestamp('08:00', '2030-01-09'),
      toTimestamp('08:30', '2030-01-09'),
    ]);
  });

  it("finds Friday's 25:10 departure on Saturday", async () => {
    const files = createTripFiles({
      night: { calls: 'A 25:10, B 25:15', fields: { service_id: 'weekdays' } },
    });

    expect(
      await listTimesAtA(files, toTimestamp('01:00', '2030-01-12'))
    ).toEqual([toTimestamp('01:10', '2030-01-12')]);
  });

  it.each([
    ['America/New_York', '08:00', '2030-01-07T08:00:00-05:00'],
    ['Pacific/Auckland', '00:30', '2030-01-07T00:30:00+13:00'],
    ['America/New_York', '08:00', '2030-03-10T08:00:00-04:00'],
    ['America/New_York', '00:30', '2030-03-09T23:30:00-05:00'],
    ['America/New_York', '08:00', '2030-11-03T08:00:00-05:00'],
    ['America/New_York', '00:30', '2030-11-03T01:30:00-04:00'],
  ])(
    'counts from noon minus 12 hours in %s, so %s is %s',
    async (timeZone, time, expectedAt) => {
      const files = {
        ...createAgencyFile('Test', timeZone),
        ...createTripFiles({ first: `A ${time}, B 09:00` }),
      };
      const from = new Date(
        Date.parse(expectedAt) - 3 * 3_600_000
      ).toISOString();

      expect(await listTimesAtA(files, from)).toEqual([
        new Date(expectedAt).toISOString(),
      ]);
    }
  );

  it('reports an expired timetable with no departures', async () => {
    const { transit } = await loadFeed();

    expect(
      await transit.findDepartures('test:A', {
        limit: 10,
        from: toTimestamp('07:00', '2031-01-01'),
      })
    ).toMatchObject({
      departures: [],
      alerts: [],
      isTimetableExpired: true,
    });
  });
});

describe('frequencies', () => {
  const files = {
    ...createTripFiles({ first: 'B 00:00, A 00:05, C 00:10' }),
    'frequencies.txt':
      'trip_id,start_time,end_time,headway_secs\nfirst,09:00:00,09:20:00,600',
  };

  it('generate a departure for each headway before end_time', async () => {
    expect(await listTimesAtA(files, toTimestamp('00:00'), 3)).toEqual([
      toTimestamp('09:05'),
      toTimestamp('09:15'),
      toTimestamp('09:05', '2030-01-08'),
    ]);
  });

  it('give each run a tripId that resolves to its own times', async () => {
    const { transit, listDepartures } = await loadFeed(files);
    const [, departure] = await listDepartures('A');

    const trip = await transit.getTrip(departure.tripId);

    expect(trip.calls[0].expectedDepartureAt).toBe(toTimestamp('09:10'));
  });
});

describe('calls', () => {
  it("omits a trip's final call", async () => {
    const { listDepartures } = await loadFeed();

    expect(await listDepartures('D')).toEqual([]);
  });

  it.each([
    [1, 0],
    [2, 2],
    [3, 2],
  ])(
    'with pickup_type %i give %i departures',
    async (pickupType, departureCount) => {
      const { listDepartures } = await loadFeed(
        createTripFiles({
          first: {
            calls: 'A 08:00, B 08:05',
            fieldsBySequence: { 1: { pickup_type: pickupType } },
          },
        })
      );

      expect(await listDepartures('A')).toHaveLength(departureCount);
    }
  );

  it('lists each visit of a loop with its own stopSequence', async () => {
    const { listDepartures } = await loadFeed(
      createTripFiles({ loop: 'A 08:00, B 08:05, C 08:10, B 08:15, A 08:20' })
    );

    expect(await listDepartures('B')).toMatchObject([
      { tripId: 'test:20300107:loop', stopSequence: 2 },
      { tripId: 'test:20300107:loop', stopSequence: 4 },
    ]);
  });

  it("merges a station's platforms", async () => {
    const { listDepartures } = await loadFeed(STATION_FEED_FILES);

    expect(await listDepartures('central')).toMatchObject([
      { stopId: 'test:P1', platform: '1' },
      { stopId: 'test:P2', platform: '2' },
    ]);
  });

  it('orders a faster trip before one that started earlier', async () => {
    const { listDepartures } = await loadFeed(
      createTripFiles({
        slow: 'A 07:00, B 08:20, C 08:30',
        fast: 'A 08:00, B 08:10, C 08:15',
      })
    );

    expect(await listDepartures('B')).toMatchObject([
      { tripId: 'test:20300107:fast' },
      { tripId: 'test:20300107:slow' },
    ]);
  });
});

describe('headsigns', () => {
  it('prefer stop_headsign to trip_headsign', async () => {
    const { listDepartures } = await loadFeed(
      createTripFiles({
        first: {
          calls: 'A 08:00, B 08:05, C 08:10',
          fields: { trip_headsign: 'Airport' },
          fieldsBySequence: { 1: { stop_headsign: 'Airport via Harbor' } },
        },
      })
    );

    const [[atA], [atB]] = await Promise.all([
      listDepartures('A'),
      listDepartures('B'),
    ]);

    expect([atA.headsign, atB.headsign]).toEqual([
      'Airport via Harbor',
      'Airport',
    ]);
  });

  it('omit a "via" that nothing follows', async () => {
    const fieldsBySequence = { 1: { stop_headsign: 'Airport via' } };
    const { listDepartures } = await loadFeed(
      createTripFiles({
        first: { calls: 'A 08:00, B 08:05', fieldsBySequence },
      })
    );

    expect((await listDepartures('A'))[0].headsign).toBe('Airport');
  });

  it("default to the route's long name on a loop", async () => {
    const { listDepartures } = await loadFeed(
      createTripFiles({ loop: 'A 08:00, B 08:05, A 08:10' })
    );

    const [departure] = await listDepartures('A');

    expect(departure.headsign).toBe('Crosstown');
  });
});

it.each([
  ['14', ['14']],
  [' the Number 14 bus', ['14']],
  ['1', []],
  ['14 a', ['14A']],
  ['RED', ['Red Line']],
  ['green line', ['B', 'C']],
  ['tram', ['B', 'C']],
  ['train', ['Red Line', 'B', 'C']],
])('filters by line "%s" to %j', async (line, expectedLines) => {
  const routeRows = [
    'a,14,Crosstown,3',
    'b,14A,,3',
    'c,,Red Line,1',
    'd,B,Green Line B,0',
    'e,C,Green Line C,0',
  ];
  const trips = routeRows.map(([routeId], index) => [
    routeId,
    { calls: `A 08:0${index}, B 09:00`, fields: { route_id: routeId } },
  ]);
  const { listDepartures } = await loadFeed({
    'routes.txt': [
      'route_id,route_short_name,route_long_name,route_type',
      ...routeRows,
    ].join('\n'),
    ...createTripFiles(Object.fromEntries(trips)),
  });

  const departures = await listDepartures('A', { line, limit: 10 });

  expect([...new Set(departures.map(departure => departure.line))]).toEqual(
    expectedLines
  );
});
