import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
  toTimestamp,
  type FeedFiles,
} from '../../../../../test/gtfsFixtures';
import { registerJourneyScenarios, summarizeLegs } from './journeyScenarios';

const { loadRealtimeFeed, requestRoutes, planScenario, planLegs } =
  registerJourneyScenarios();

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

  function createOppositeStopFiles(fields = {}): FeedFiles {
    return {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        createStopRow('hub', [1500, 0], { location_type: 1 }),
        createStopRow('north', [1500, 6], fields),
        createStopRow('south', [1500, -6], fields),
      ]),
      ...createTripFiles({
        feeder: 'A 08:00, north 08:05',
        connection: 'south 08:15, D 08:20',
      }),
    };
  }

  it('are not made without guidance between stops on opposite sides of a way', async () => {
    expect(await planScenario({ files: createOppositeStopFiles() })).toBeNull();
  });

  it('are unguided between two stops of one station that no way connects', async () => {
    const files = createOppositeStopFiles({ parent_station: 'hub' });

    const route = await planScenario({ files });

    expect(route?.legs?.[2]).toMatchObject({ unguidedAccessM: 12 });
  });

  it('are the second option when a direct ride is only slightly slower', async () => {
    const files = createTripFiles({
      feeder: 'A 08:00, B 08:05',
      connection: 'B 08:10, D 08:15',
      direct: 'A 08:01, D 08:20',
    });

    const routes = await requestRoutes({ files });

    expect(
      routes
        .slice(0, 2)
        .map(route => [route.labels[0], summarizeLegs(route)?.[1]])
    ).toEqual([
      ['no_changes', 'direct A-D'],
      ['earliest_arrival', 'feeder A-B'],
    ]);
  });

  it('take the first connection with arriveBy, not the last that is in time', async () => {
    expect(
      await planLegs({ files: connectionFiles, arriveTime: '08:30' })
    ).toContain('after5Min B-D');
  });

  it('follow a later start instead of a long wait, with 10 minutes to spare', async () => {
    const files = {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        createStopRow('far', [9000, 0]),
      ]),
      ...createTripFiles({
        next: 'A 08:00, B 08:05',
        spare10Min: 'A 09:40, B 09:45',
        spare9Min: 'A 09:41, B 09:46',
        rural: 'B 10:00, far 10:20',
      }),
    };

    expect(await planLegs({ files, to: [9000, 0] })).toContain(
      'spare10Min A-B'
    );
  });

  it('count as walking in the labels when they are unguided', async () => {
    const files = {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        ...[6000, 6200, 7000, 9000].map(eastM =>
          createStopRow(`${eastM}`, [eastM, 0])
        ),
      ]),
      ...createTripFiles({
        express: 'A 08:00, 6000 08:05',
        expressOnward: '6200 08:15, 9000 08:20',
        local: 'A 08:00, 7000 08:20',
        localOnward: '7000 08:25, 9000 08:30',
      }),
    };

    const [route] = await requestRoutes({ files, to: [9000, 0] });

    expect(route.labels).toContain('least_walking');
  });

  it('are limited to three', async () => {
    const files = {
      'stops.txt': formatCsv(
        [...'ABCDEF'].map((id, index) => createStopRow(id, [index * 3000, 0]))
      ),
      ...createTripFiles({
        first: 'A 08:00, B 08:05',
        second: 'B 08:10, C 08:15',
        third: 'C 08:20, D 08:25',
        fourth: 'D 08:30, E 08:35',
        fifth: 'E 08:40, F 08:45',
      }),
    };

    expect(await planLegs({ files, to: [12_000, 0] })).toContain('fourth D-E');
    await expect(
      requestRoutes({ files, to: [15_000, 0] })
    ).rejects.toMatchObject({ code: 'no_journey' });
  });
});

describe('an in-seat transfer', () => {
  const files = {
    ...createTripFiles({
      first: 'A 08:00, B 08:05',
      onward: {
        calls: 'B 08:06, C 08:10, D 08:15',
        fields: { trip_headsign: 'East' },
      },
    }),
    'transfers.txt': 'from_trip_id,to_trip_id,transfer_type\nfirst,onward,4',
  };

  it.each([{ departTime: '07:50' }, { arriveTime: '08:30' }])(
    'is one ride for %o',
    async time => {
      expect(await planLegs({ files, ...time })).toEqual([
        'walk',
        'first A-D',
        'walk',
      ]);
    }
  );

  it('is found behind an earlier trip that does not continue', async () => {
    const tripFiles = createTripFiles({
      early: 'A 07:57, B 08:02',
      first: 'A 08:00, B 08:05',
      onward: 'B 08:06, D 08:15',
    });

    expect(await planLegs({ files: { ...files, ...tripFiles } })).toContain(
      'first A-D'
    );
  });

  it('extends the trip to toStopSequence, with the delay that carries over', async () => {
    const { transit } = await loadRealtimeFeed(
      [{ tripUpdate: { trip: { tripId: 'first' }, delay: 300 } }],
      files
    );

    const trip = await transit.getTrip('test:20300107:first', {
      toStopSequence: 4,
    });

    expect(trip.continuations).toMatchObject([
      { stopSequence: 2, headsign: 'East' },
    ]);
    expect(trip.calls.map(call => call.expectedArrivalAt)).toEqual(
      ['08:05', '08:10', '08:14', '08:19'].map(time => toTimestamp(time))
    );
    expect(trip.shape?.calls.map(call => call.offsetM)).toEqual([
      0, 1000, 2000, 3000,
    ]);
  });
});
