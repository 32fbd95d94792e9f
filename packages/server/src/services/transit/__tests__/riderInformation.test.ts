import { listRidePoints } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  formatCsv,
} from '../../../../test/gtfsFixtures';
import {
  getMapCoordinates,
  TEST_MAP_ORIGIN,
  type Offset,
} from '../../../../test/osmFixtures';
import { registerTransitDatabase } from '../../../../test/transitFixtures';
import { toTransitLine } from '../network/lines';

const FIRST_RUN_ID = 'test:20300107:first';

const { loadFeed } = registerTransitDatabase();

it('gives tts_stop_name to a stop, its calls and a headsign that names it', async () => {
  const names = {
    name: 'St Anne St @ 5th Av',
    spokenName: 'Saint Anne Street at Fifth Avenue',
  };
  const { transit } = await loadFeed({
    'stops.txt': formatCsv([
      createStopRow('A', [1000, 0]),
      createStopRow('B', [0, 0], {
        stop_name: names.name,
        tts_stop_name: names.spokenName,
      }),
    ]),
    ...createTripFiles({ first: 'A 08:00, B 08:05' }),
  });

  expect(await transit.findStops(TEST_MAP_ORIGIN, 100)).toMatchObject({
    stops: [names],
  });
  expect(await transit.getTrip(FIRST_RUN_ID)).toMatchObject({
    spokenHeadsign: names.spokenName,
    calls: [{ spokenName: undefined }, names],
  });
});

it.each([
  ['E', 'Green Line E', 'Green Line E'],
  ['Red', 'Red Line', 'Red Line'],
  ['SLW', 'Silver Line Way', undefined],
  ['A', 'Terminal A', undefined],
])(
  'gives the route "%s", "%s" the fullLineName %s',
  (shortName, longName, expectedName) => {
    const route = { id: 'route', agencyId: '', routeType: 0, color: null };

    expect(toTransitLine({ ...route, shortName, longName }).fullLineName).toBe(
      expectedName
    );
  }
);

it('marks the call after a stop without a position', async () => {
  const { transit } = await loadFeed({
    'stops.txt': formatCsv([
      createStopRow('A', [0, 0]),
      createStopRow('B', [500, 0], { stop_lat: '' }),
      createStopRow('C', [1000, 0]),
    ]),
    ...createTripFiles({ first: 'A 08:00, B 08:05, C 08:10' }),
  });

  expect((await transit.getTrip(FIRST_RUN_ID)).calls).toMatchObject([
    { stopId: 'test:A', followsOmittedCall: undefined },
    { stopId: 'test:C', followsOmittedCall: true },
  ]);
});

it('lists a stop without service in the next 7 days last', async () => {
  const { transit } = await loadFeed({
    'calendar_dates.txt': 'service_id,date,exception_type\nevent,20300120,1',
    ...createTripFiles({
      shuttle: { calls: 'A 08:00, B 08:05', fields: { service_id: 'event' } },
      regular: 'B 08:00, C 08:05',
    }),
  });

  const { stops } = await transit.findStops(TEST_MAP_ORIGIN, 1500);

  expect(stops).toMatchObject([
    { name: 'Stop B', isOutOfService: false },
    { name: 'Stop A', isOutOfService: true },
  ]);
});

describe('pickup and drop-off types', () => {
  function createFiles(fields: Record<string, string | number>) {
    return createTripFiles({
      first: {
        calls: 'A 08:00, B 08:05, C 08:10',
        fieldsBySequence: { 2: fields },
      },
    });
  }

  it('mark a request stop', async () => {
    const { transit } = await loadFeed(
      createFiles({ pickup_type: 3, drop_off_type: 3 })
    );

    const { calls } = await transit.getTrip(FIRST_RUN_ID);

    expect(calls.slice(0, 2)).toMatchObject([
      { pickupType: 'regular', dropOffType: 'regular' },
      { pickupType: 'request', dropOffType: 'request' },
    ]);
  });

  it("give a booked departure its rule and the agency's phone number", async () => {
    const { listDepartures } = await loadFeed({
      ...createFiles({ pickup_type: 2, pickup_booking_rule_id: 'rule' }),
      'agency.txt':
        'agency_name,agency_timezone,agency_phone\nTest,UTC,555-0100',
      'booking_rules.txt': 'booking_rule_id,prior_notice_duration_min\nrule,60',
    });

    expect((await listDepartures('B'))[0]).toMatchObject({
      pickupType: 'phone',
      booking: { phone: '555-0100', noticeMinutes: 60 },
    });
  });
});

describe("a trip's shape", () => {
  const tripFiles = createTripFiles({
    first: {
      calls: 'A 08:00, B 08:05, C 08:10',
      fields: { shape_id: 'detour' },
    },
  });

  it('follows shapes.txt', async () => {
    const offsets: Offset[] = [
      [0, 0],
      [500, 500],
      [1000, 0],
      [2000, 0],
    ];
    const rows = offsets.map(getMapCoordinates).map(({ lat, lon }, index) => ({
      shape_id: 'detour',
      shape_pt_lat: lat,
      shape_pt_lon: lon,
      shape_pt_sequence: index,
    }));
    const { transit } = await loadFeed({
      ...tripFiles,
      'shapes.txt': formatCsv(rows.toReversed()),
    });

    const trip = await transit.getTrip(FIRST_RUN_ID);

    expect(trip.shape?.isApproximate).toBe(false);
    expect(
      listRidePoints({ trip, fromStopSequence: 1, toStopSequence: 2 })
    ).toHaveLength(3);
  });

  it('is marked as approximate without shapes.txt', async () => {
    const { transit } = await loadFeed(tripFiles);

    expect((await transit.getTrip(FIRST_RUN_ID)).shape).toMatchObject({
      isApproximate: true,
      calls: [{ offsetM: 0 }, { offsetM: 1000 }, { offsetM: 2000 }],
    });
  });
});
