import type { RideLeg, Route } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  createStopRow,
  createTripFiles,
  DEFAULT_STOP_ROWS,
  formatCsv,
} from '../../../../../test/gtfsFixtures';
import { createClosure } from '../../realtime/__tests__/tripUpdateFixtures';
import { Alert } from '../../realtime/messages';
import { registerJourneyScenarios } from './journeyScenarios';

const { planScenario, planLegs } = registerJourneyScenarios();

const PATHWAY_HEADER =
  'from_stop_id,to_stop_id,pathway_mode,is_bidirectional,length,stair_count,max_slope,signposted_as,reversed_signposted_as';
const DOOR_PATHWAYS = ['door,P1,5,1', 'door,P2,5,1'];

/** A subway from A to platform P1, and two from platform P2 to D. */
function createFiles(pathways: string[]) {
  const fields = { route_id: 'subway' };
  const child = { parent_station: 'hub' };
  return {
    'stops.txt': formatCsv([
      ...DEFAULT_STOP_ROWS,
      createStopRow('hub', [1500, 0], { location_type: 1, stop_name: 'Hub' }),
      createStopRow('P1', [1500, 10], { ...child, level_id: 'upper' }),
      createStopRow('P2', [1500, 20], { ...child, level_id: 'lower' }),
      createStopRow('door', [1500, 0], { ...child, location_type: 2 }),
      { ...child, stop_id: 'hall', location_type: 3, level_id: 'upper' },
      { ...child, stop_id: 'landing', location_type: 3 },
      { stop_id: 'front', location_type: 4, parent_station: 'P2' },
    ]),
    'levels.txt':
      'level_id,level_index,level_name\nupper,-1,Lobby\nlower,-2,Tracks',
    'pathways.txt': [PATHWAY_HEADER, ...pathways].join('\n'),
    ...createTripFiles({
      inbound: { calls: 'A 08:00, P1 08:02', fields },
      early: { calls: 'P2 08:10, D 08:12', fields },
      late: { calls: 'P2 08:16, D 08:18', fields },
    }),
  };
}

function listRides(route: Route | null): RideLeg[] {
  return route?.legs?.filter(leg => leg.type === 'ride') ?? [];
}

async function planChangeSteps(pathways: string[], avoidStairs = false) {
  const route = await planScenario({
    files: createFiles(pathways),
    preferences: { avoidStairs },
  });
  return listRides(route)[1].accessPath?.steps;
}

describe('a change inside a station', () => {
  it('has a step for each pathway', async () => {
    const steps = await planChangeSteps([
      'P1,hall,1,0,50,,-0.08,All trains',
      'hall,landing,6,0',
      'landing,front,2,0,,-20',
    ]);

    expect(steps).toEqual([
      { type: 'ramp', direction: 'down', distanceM: 50, sign: 'All trains' },
      { type: 'fare_gate' },
      {
        type: 'stairs',
        direction: 'down',
        stairCount: 20,
        endsOnPlatform: true,
      },
    ]);
  });

  it('reverses the direction and the sign of a bidirectional pathway', async () => {
    expect(await planChangeSteps(['P2,P1,2,1,,20,,West,East'])).toMatchObject([
      { direction: 'down', stairCount: 20, sign: 'East' },
    ]);
  });

  it('has no direction when stair_count contradicts the levels', async () => {
    expect(await planChangeSteps(['P1,P2,2,0,,20'])).toEqual([
      { type: 'stairs', stairCount: 20, endsOnPlatform: true },
    ]);
  });

  it('joins consecutive walkways', async () => {
    const steps = await planChangeSteps(['P1,hall,1,0,30', 'hall,P2,1,0,40']);

    expect(steps).toMatchObject([{ type: 'walkway', distanceM: 70 }]);
  });

  it('takes the elevator instead of stairs or an escalator with avoidStairs', async () => {
    const pathways = ['P1,P2,2,0', 'P1,P2,4,0', 'P1,P2,5,0'];

    expect(await planChangeSteps(pathways, true)).toMatchObject([
      { type: 'elevator', direction: 'down', levelName: 'Tracks' },
    ]);
  });

  it.each([
    [50, 'early P2-D'],
    [400, 'late P2-D'],
  ])('of %i m connects to the ride "%s"', async (lengthM, expectedRide) => {
    const files = createFiles([`P1,P2,1,0,${lengthM}`]);

    expect(await planLegs({ files })).toContain(expectedRide);
  });

  it('has no steps without pathways', async () => {
    expect(await planChangeSteps([])).toEqual([]);
  });

  it('becomes an exit and an entry when only a door connects the platforms', async () => {
    const route = await planScenario({ files: createFiles(DOOR_PATHWAYS) });

    expect(listRides(route)).toMatchObject([
      { exitPath: { type: 'leave', steps: [{ type: 'elevator' }] } },
      { accessPath: { type: 'enter', platformId: 'test:P2' } },
    ]);
  });

  it('is not planned with avoidStairs when every path has stairs', async () => {
    const route = await planScenario({
      files: createFiles(['door,P1,5,1', 'P1,P2,2,1']),
      preferences: { avoidStairs: true },
    });

    expect(route).toBeNull();
  });
});

describe('an accessibility alert', () => {
  function createOutage(stopId: string, text: string) {
    return createClosure([{ stopId }], {
      effect: Alert.Effect.ACCESSIBILITY_ISSUE,
      headerText: { translation: [{ text }] },
    });
  }

  const ELEVATOR = 'P1,P2,5,0';
  const LONG_RAMP = 'P1,P2,1,0,200,,-0.08';

  it.each([
    ['Elevator 1 is closed', [ELEVATOR, LONG_RAMP], 'ramp', undefined],
    ['Elevator 1 is closed', [ELEVATOR], 'elevator', 'Elevator 1 is closed'],
    ['Escalator 2 is closed', [ELEVATOR, LONG_RAMP], 'elevator', undefined],
  ])(
    '"%s" with the pathways %j gives the step %s',
    async (text, pathways, type, outageHeader) => {
      const route = await planScenario({
        files: createFiles(pathways),
        entities: [createOutage('P2', text)],
        preferences: { avoidStairs: true },
      });

      const [step] = listRides(route)[1].accessPath?.steps ?? [];
      expect([step.type, step.outageHeader]).toEqual([type, outageHeader]);
    }
  );

  it('moves the exit to the next station when every path has the elevator', async () => {
    const files = {
      ...createFiles(DOOR_PATHWAYS),
      ...createTripFiles({
        first: {
          calls: 'A 08:00, P1 08:02, C 08:03',
          fields: { route_id: 'subway' },
        },
      }),
    };

    const legs = await planLegs({
      files,
      entities: [createOutage('hub', 'Lift out of order')],
      preferences: { avoidStairs: true },
      to: [1600, 0],
    });

    expect(legs).toContain('first A-C');
  });
});
