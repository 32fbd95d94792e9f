import { decodePolyline, getDistanceM } from '@shoreline/shared';
import { assert, describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
  toEpochSec,
  toTimestamp,
} from '../../../../../test/gtfsFixtures';
import { importOsmMap } from '../../../../../test/osmFixtures';
import { createClosure } from '../../realtime/__tests__/tripUpdateFixtures';
import { TRIP_RELATIONSHIP, TripUpdate } from '../../realtime/messages';
import {
  createPathMap,
  registerJourneyScenarios,
  summarizeLegs,
} from './journeyScenarios';

const { getDatabase, requestRoutes, planScenario, planLegs } =
  registerJourneyScenarios();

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

  it('states the time that the walk to the stop and boarding need', async () => {
    const route = await planScenario({});
    const [walkLeg, rideLeg] = route?.legs ?? [];
    assert(walkLeg.type === 'walk');

    expect(rideLeg).toMatchObject({
      accessDurationSec: walkLeg.route.durationSec + 120,
    });
  });

  it('omits walks of negligible length', async () => {
    expect(await planLegs({ from: [-10, 0], to: [3005, 0] })).toEqual([
      'first A-D',
    ]);
  });

  it('keeps a short last walk to a place', async () => {
    const legs = await planLegs({
      to: [3010, 0],
      site: { type: 'building', streetNames: [], outlinePolylines: [] },
    });

    expect(legs).toEqual(['walk', 'first A-D', 'walk']);
  });

  it('boards at a stop that shares its nearest point of a way with the origin', async () => {
    expect(await planLegs({ from: [0, -25] })).toEqual(['first A-D', 'walk']);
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

  it.each([
    [10, 'first A-D'],
    [11, 'second A-D'],
  ])(
    'with %i minutes of booking notice for the first trip takes %s',
    async (noticeMinutes, ride) => {
      const files = {
        'booking_rules.txt': `booking_rule_id,prior_notice_duration_min\nrule,${noticeMinutes}`,
        ...createTripFiles({
          first: {
            calls: 'A 08:00, D 08:05',
            fieldsBySequence: {
              1: { pickup_type: 2, pickup_booking_rule_id: 'rule' },
            },
          },
          second: 'A 08:10, D 08:15',
        }),
      };

      expect(await planLegs({ files })).toContain(ride);
    }
  );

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

describe('the ranking', () => {
  it('rides one more stop to avoid crossing a main road with no signal', async () => {
    const map = createPathMap();
    map.addWay(
      [-500, 0, 500].map(northM => [2300, northM]),
      { highway: 'primary' }
    );
    const files = {
      'stops.txt': formatCsv([
        ...DEFAULT_STOP_ROWS,
        createStopRow('east', [2700, 0]),
      ]),
      ...createTripFiles({ first: 'A 08:00, C 08:05, east 08:10' }),
    };
    expect(await planLegs({ files, to: [2400, 0] })).toContain('first A-C');

    await importOsmMap(getDatabase(), map);

    expect(await planLegs({ files, to: [2400, 0] })).toContain('first A-east');
  });

  it('offers the next departure when no other journey has an advantage', async () => {
    const files = createTripFiles({
      first: 'A 08:00, D 08:15',
      second: 'A 08:10, D 08:25',
    });

    const routes = await requestRoutes({ files });

    expect(routes.map(route => summarizeLegs(route)?.[1])).toEqual([
      'first A-D',
      'second A-D',
      undefined,
    ]);
  });
});

describe('arriveBy', () => {
  it.each([
    ['08:46:27', 'second A-D', '08:26:33'],
    ['08:46:26', 'first A-D', '07:56:33'],
  ])('%s takes %s, leaving at %s', async (arriveTime, ride, departTime) => {
    const route = await planScenario({ arriveTime });

    expect(summarizeLegs(route)).toContain(ride);
    expect(route?.departAt).toBe(toTimestamp(departTime));
  });

  it('excludes a trip whose delay makes it late', async () => {
    const entities = [
      { tripUpdate: { trip: { tripId: 'second' }, delay: 600 } },
    ];

    expect(await planLegs({ entities, arriveTime: '08:50' })).toContain(
      'first A-D'
    );
  });

  it('fails when every route would have to start in the past', async () => {
    await expect(requestRoutes({ arriveTime: '08:10' })).rejects.toMatchObject({
      code: 'arrival_too_soon',
    });
  });
});

describe('beyond the streets', () => {
  const files = {
    'stops.txt': formatCsv([
      ...DEFAULT_STOP_ROWS,
      createStopRow('far', [9000, 0]),
    ]),
    ...createTripFiles({
      out: 'A 08:00, far 08:20',
      back: 'far 08:30, A 08:50',
    }),
  };

  it('states the distance that remains after the last stop', async () => {
    expect(await planScenario({ files, to: [9100, 0] })).toMatchObject({
      legs: [{ type: 'walk' }, { unguidedEndM: 100 }],
    });
  });

  it('states the distance to the first stop', async () => {
    const route = await planScenario({ files, from: [9100, 0], to: [0, 0] });

    expect(route?.legs).toMatchObject([{ unguidedAccessM: 100 }]);
  });

  it('fails with arrival_too_soon when the only journey has to start in the past', async () => {
    await expect(
      requestRoutes({
        files,
        from: [900, 0],
        to: [9000, 0],
        arriveTime: '08:25',
      })
    ).rejects.toMatchObject({ code: 'arrival_too_soon' });
  });

  it('waits hours for a last ride when the one before it cannot be reached', async () => {
    const sparseFiles = {
      ...files,
      ...createTripFiles({
        feeder: 'A 08:00, B 08:05',
        missed: 'B 08:08, far 08:20',
        next: 'B 10:08, far 10:20',
      }),
    };

    expect(await planLegs({ files: sparseFiles, to: [9000, 0] })).toContain(
      'next B-far'
    );
  });

  it('takes a last trip that recovers from its delay', async () => {
    const tripUpdate = {
      trip: { tripId: 'out' },
      stopTimeUpdate: [
        { stopSequence: 1, departure: { delay: 600 } },
        { stopSequence: 2, arrival: { delay: 60 } },
      ],
    };

    expect(
      await planLegs({ files, entities: [{ tripUpdate }], to: [9000, 0] })
    ).toContain('out A-far');
  });

  it('fails with no_journey after the last trip', async () => {
    await expect(
      requestRoutes({ files, to: [9000, 0], departTime: '09:00' })
    ).rejects.toMatchObject({ code: 'no_journey' });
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

  it('alights before a stop that an alert closes', async () => {
    const entities = [createClosure([{ stopId: 'D' }])];

    expect(await planLegs({ entities, to: [2900, 0] })).toContain('first A-C');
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
