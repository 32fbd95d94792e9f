import { getWayAtOffset, offsetPoint } from '@shoreline/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findContradictedTurns } from './routeChecks';
import {
  ALDER_STREET,
  CENTERLINE_CROSSROADS,
  createMap,
  CROSSING,
  findMapRoutes,
  FOOTWAY,
  listInstructions,
  listNotes,
  MILL_LANE,
  SIDEWALK,
  SIDEWALK_CROSSROADS,
} from './routeFixtures';

describe('step names', () => {
  it('names a sidewalk after its street and gives the side of the road', async () => {
    const [route] = await findMapRoutes(
      createMap(SIDEWALK_CROSSROADS),
      '8,-80 80,-8'
    );

    expect(listInstructions(route)).toEqual([
      'Head north along Alder Street. The road will be on your left.',
      'Turn right onto Mill Lane. The road will be on your left.',
    ]);
  });

  it('uses the corner of the cross street as the landmark of a turn', async () => {
    const [route] = await findMapRoutes(
      createMap(SIDEWALK_CROSSROADS),
      '8,-80 80,-8'
    );

    expect(route.steps[1].cornerStreetName).toBe('Mill Lane');
  });

  it('uses a corner that is far from the junction of its streets as the landmark', async () => {
    const map = createMap({
      ...CENTERLINE_CROSSROADS,
      '24,-100 24,-24 100,-24': SIDEWALK,
      '24,-24 0,0': CROSSING,
    });

    const [route] = await findMapRoutes(map, '24,-90 90,-24');

    expect(route.steps[1].cornerStreetName).toBe('Mill Lane');
  });

  it('gives the side of the road that is true before a crossing of that road', async () => {
    const map = createMap({
      '0,-50 0,15 0,200': { ...ALDER_STREET, foot: 'no' },
      '2,0 2,12': SIDEWALK,
      '2,12 0,15 -2,18': CROSSING,
      '-2,18 -2,200': SIDEWALK,
    });

    const [route] = await findMapRoutes(map, '2,0 -2,200');

    expect(route.steps.map(step => step.roadSide)).toEqual([
      'left',
      'right',
      null,
    ]);
  });

  it('names a path after its park', async () => {
    const map = createMap({
      '0,0 0,100': FOOTWAY,
      '-50,-9 50,-9 50,120 -50,120 -50,-9': {
        leisure: 'park',
        name: 'Heron Park',
      },
    });

    const [route] = await findMapRoutes(map, '0,0 0,100');

    expect(listInstructions(route)).toEqual(['Head north through Heron Park.']);
  });

  it('names a path by the street that it leads to', async () => {
    const map = createMap({
      '0,-80 0,0': FOOTWAY,
      '-99,0 0,0 99,0': MILL_LANE,
    });

    const [route] = await findMapRoutes(map, '0,-80 80,-5');

    expect(listInstructions(route)[0]).toBe(
      'Head north on the path toward Mill Lane.'
    );
  });

  it('names the last path by the destination', async () => {
    const [route] = await findMapRoutes(
      createMap({ '0,0 80,0': FOOTWAY }),
      '0,0 80,0',
      { destination: { name: 'Juniper Café' } }
    );

    expect(listInstructions(route)).toEqual([
      'Head east on the path toward Juniper Café.',
    ]);
  });

  it('follows a change of street name within one step', async () => {
    const map = createMap({
      '0,0 0,100': ALDER_STREET,
      '0,100 0,200': MILL_LANE,
    });

    const [{ steps }] = await findMapRoutes(map, '5,10 5,190');

    expect(
      [50, 150].map(offsetM => getWayAtOffset(steps[0], offsetM).name)
    ).toEqual(['Alder Street', 'Mill Lane']);
  });
});

describe('turns', () => {
  it('gives no turn for the curb ramps of a crossing that is straight ahead', async () => {
    const map = createMap({
      '-99,0 3,0 99,0': MILL_LANE,
      '0,-80 0,-6 3,-6': FOOTWAY,
      '3,-6 3,0 3,6': CROSSING,
      '3,6 0,6 0,80': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,-80 0,80');

    expect(route.turnCount).toBe(0);
  });

  it('keeps both turns of a short crossing to the other sidewalk', async () => {
    const map = createMap({
      '0,-99 0,0 0,99': { ...ALDER_STREET, foot: 'no' },
      '-2.4,-80 -2.4,0': FOOTWAY,
      '-2.4,0 0,0 2.4,0': CROSSING,
      '2.4,0 2.4,80': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '-2.4,-80 2.4,80');

    expect(listInstructions(route).slice(1)).toEqual([
      'Turn right to cross Alder Street.',
      'Turn left onto Alder Street. The road will be on your left.',
    ]);
  });

  it('gives one turn for a rounded corner', async () => {
    const map = createMap({ '0,-80 0,0 1,5 4,10 9,13 14,14 90,14': FOOTWAY });

    const [route] = await findMapRoutes(map, '0,-80 90,14');

    expect(route.steps.map(step => step.maneuver)).toEqual([
      'straight',
      'right',
      'arrive',
    ]);
  });

  it('gives a slight turn at a fork where the other branch is straighter', async () => {
    const map = createMap({ '0,-80 0,0 0,80': FOOTWAY, '0,0 -40,70': FOOTWAY });

    const [route] = await findMapRoutes(map, '0,-80 -40,70');

    expect(route.steps[1].maneuver).toBe('slight_left');
  });
});

describe('turns on random paths', () => {
  interface Leg {
    bearingDeg: number;
    lengthM: number;
  }

  /** Every leg increases eastM, so the path cannot intersect itself. */
  function createLegsArbitrary(minLengthM: number): fc.Arbitrary<Leg[]> {
    const leg = fc.record({
      bearingDeg: fc.integer({ min: 30, max: 150 }),
      lengthM: fc.integer({ min: minLengthM, max: 60 }),
    });
    const endLeg = { bearingDeg: 90, lengthM: 60 };
    return fc
      .array(leg, { minLength: 1, maxLength: 10 })
      .map(legs => [endLeg, ...legs, endLeg]);
  }

  async function findLegsRoute(legs: Leg[]) {
    const points = [{ eastM: 0, northM: 0 }];
    legs.forEach(({ lengthM, bearingDeg }, index) =>
      points.push(offsetPoint(points[index], lengthM, bearingDeg))
    );
    const offsets = points.map(({ eastM, northM }) => `${eastM},${northM}`);
    const [route] = await findMapRoutes(
      createMap({ [offsets.join(' ')]: FOOTWAY }),
      `0,0 ${offsets.at(-1)}`
    );
    return route;
  }

  it('agrees with the geometry at every left and right', async () => {
    await fc.assert(
      fc.asyncProperty(createLegsArbitrary(2), async legs => {
        expect(findContradictedTurns(await findLegsRoute(legs))).toEqual([]);
      }),
      { seed: 1, numRuns: 200 }
    );
  });

  it('has a step at every corner of 65 degrees or more between long legs', async () => {
    await fc.assert(
      fc.asyncProperty(createLegsArbitrary(15), async legs => {
        const { steps } = await findLegsRoute(legs);
        let cornerOffsetM = 0;
        for (const [index, leg] of legs.slice(0, -1).entries()) {
          cornerOffsetM += leg.lengthM;
          if (Math.abs(legs[index + 1].bearingDeg - leg.bearingDeg) < 65) {
            continue;
          }
          const gapsM = steps.map(step =>
            Math.abs(step.offsetM - cornerOffsetM)
          );
          expect(Math.min(...gapsM)).toBeLessThan(2);
        }
      }),
      { seed: 1, numRuns: 200 }
    );
  });
});

describe('features', () => {
  function createStairsMap(tags: Record<string, string>) {
    return createMap({
      '0,0 0,40': FOOTWAY,
      '0,40 0,50': { highway: 'steps', ...tags },
      '0,50 0,90': FOOTWAY,
    });
  }

  it.each([
    ['0,0 0,90', 'Stairs: going up, 12 steps, handrail.'],
    ['0,90 0,0', 'Stairs: going down, 12 steps, handrail.'],
  ])(
    'describes stairs in the direction of travel %s',
    async (endpoints, expectedNote) => {
      const map = createStairsMap({
        incline: 'up',
        step_count: '12',
        'handrail:left': 'yes',
      });

      const [route] = await findMapRoutes(map, endpoints);

      expect(listNotes(route)).toEqual([expectedNote]);
    }
  );

  it('sums the steps of two flights with a landing between them', async () => {
    const flight = { highway: 'steps', step_count: '8' };
    const map = createMap({
      '0,0 0,40': FOOTWAY,
      '0,40 0,45': flight,
      '0,45 0,47': FOOTWAY,
      '0,47 0,52': flight,
      '0,52 0,90': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,0 0,90');

    expect(listNotes(route)).toEqual(['Stairs: 16 steps.']);
  });

  it('reports an escalator', async () => {
    const [route] = await findMapRoutes(
      createStairsMap({ conveying: 'forward' }),
      '0,0 0,90'
    );

    expect(listNotes(route)).toEqual(['Escalator.']);
  });

  it('never goes against an escalator', async () => {
    await expect(
      findMapRoutes(createStairsMap({ conveying: 'forward' }), '0,90 0,0')
    ).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('reports entrances and elevators in walking order', async () => {
    const map = createMap({
      '0,0 0,30 0,60 0,90': FOOTWAY,
      '0,30': { entrance: 'yes', door: 'revolving' },
      '0,60': { highway: 'elevator' },
    });

    const [route] = await findMapRoutes(map, '0,0 0,90');

    expect(listNotes(route)).toEqual([
      'Entrance: revolving door.',
      'Elevator.',
    ]);
  });
});
