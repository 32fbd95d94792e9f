import { describe, expect, it } from 'vitest';
import {
  ALDER_STREET,
  CENTERLINE_CROSSROADS,
  createMap,
  CROSSING,
  findMapRoutes,
  FOOTWAY,
  listCrossings,
  listInstructions,
  listNotes,
  MILL_LANE,
  SIDEWALK_CROSSROADS,
} from './routeFixtures';

const SIGNAL = { highway: 'crossing', crossing: 'traffic_signals' };

describe('mapped crossings', () => {
  it.each([
    [{ ...SIGNAL, 'traffic_signals:sound': 'yes' }, 'audible_signal'],
    [{ ...SIGNAL, 'traffic_signals:vibration': 'yes' }, 'vibrating_signal'],
    [{ ...SIGNAL, 'traffic_signals:sound': 'locate' }, 'signal'],
    [{ crossing: 'marked', 'crossing:signals': 'yes' }, 'signal'],
    [{ crossing: 'marked', 'crossing:signals': 'ped_sign' }, 'marked'],
    [{ crossing: 'uncontrolled', 'crossing:signals': 'yes' }, 'marked'],
    [{ crossing: 'uncontrolled' }, 'marked'],
    [{ crossing: 'uncontrolled', 'crossing:markings': 'no' }, 'unmarked'],
    [{ highway: 'crossing', 'traffic_signals:sound': 'yes' }, 'unknown'],
    [{ highway: 'traffic_signals' }, 'unknown'],
  ])('reads %o as %s', async (tags, expectedControl) => {
    const map = createMap({ ...SIDEWALK_CROSSROADS, '8,0': tags });

    const [route] = await findMapRoutes(map, '8,-80 8,80');

    expect(listCrossings(route)).toMatchObject([{ control: expectedControl }]);
  });

  it('does not report the signal of a neighboring crossing', async () => {
    const map = createMap({ ...SIDEWALK_CROSSROADS, '0,8': SIGNAL });

    const [route] = await findMapRoutes(map, '8,-80 8,80');

    expect(listNotes(route)).toEqual(['Crossing: Mill Lane.']);
  });

  it('takes the control from the crossing way when its node has no tags', async () => {
    const map = createMap({
      ...SIDEWALK_CROSSROADS,
      '8,-8 8,0 8,8': {
        ...CROSSING,
        crossing: 'traffic_signals',
        tactile_paving: 'yes',
      },
    });

    const [route] = await findMapRoutes(map, '8,-80 8,80');

    expect(listNotes(route)).toEqual([
      'Crossing: Mill Lane, traffic signal, tactile paving.',
    ]);
  });

  it('reports no signal when the node contradicts the way', async () => {
    const map = createMap({
      ...SIDEWALK_CROSSROADS,
      '8,-8 8,0 8,8': { ...CROSSING, crossing: 'traffic_signals' },
      '8,0': { crossing: 'uncontrolled' },
    });

    const [route] = await findMapRoutes(map, '8,-80 8,80');

    expect(listCrossings(route)).toMatchObject([{ control: 'marked' }]);
  });

  it('reports no sound when the node contradicts the way', async () => {
    const map = createMap({
      ...SIDEWALK_CROSSROADS,
      '8,0': { ...SIGNAL, 'traffic_signals:sound': 'no' },
      '8,-8 8,0 8,8': {
        ...CROSSING,
        crossing: 'traffic_signals',
        'traffic_signals:sound': 'yes',
      },
    });

    const [route] = await findMapRoutes(map, '8,-80 8,80');

    expect(listCrossings(route)).toMatchObject([{ control: 'signal' }]);
  });

  it('spans a crossing from the near curb to the far curb', async () => {
    const [route] = await findMapRoutes(
      createMap(SIDEWALK_CROSSROADS),
      '8,-80 8,80'
    );

    const [{ offsetM, lengthM }] = listCrossings(route);

    expect([Math.round(offsetM), Math.round(lengthM)]).toEqual([72, 16]);
  });

  it('numbers the stages of a divided road', async () => {
    const carriageway = { ...MILL_LANE, oneway: 'yes' };
    const map = createMap({
      '-99,0 0,0 99,0': carriageway,
      '99,14 0,14 -99,14': carriageway,
      '0,-60 0,0 0,14 0,60': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,-60 0,60');

    expect(listNotes(route)).toEqual([
      'Crossing: Mill Lane, stage 1 of 2, one-way traffic from your left.',
      'Crossing: Mill Lane, stage 2 of 2, one-way traffic from your right.',
    ]);
  });

  it('starts the second stage midway between the carriageways when no island is mapped', async () => {
    const carriageway = { ...MILL_LANE, oneway: 'yes' };
    const map = createMap({
      '-99,0 0,0 99,0': carriageway,
      '99,14 0,14 -99,14': carriageway,
      '0,-60 0,-5': FOOTWAY,
      '0,-5 0,0 0,14 0,19': CROSSING,
      '0,19 0,60': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,-60 0,60');

    const curbOffsetsM = listCrossings(route).map(({ offsetM, lengthM }) =>
      [offsetM, offsetM + lengthM].map(Math.round)
    );
    expect(curbOffsetsM).toEqual([
      [55, 67],
      [67, 79],
    ]);
  });

  it('reports parallel tracks as one railway crossing', async () => {
    const map = createMap({
      '-99,0 0,0 99,0': { railway: 'rail' },
      '-99,5 0,5 99,5': { railway: 'rail' },
      '0,-60 0,0 0,5 0,60': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,-60 0,60');

    expect(listNotes(route)).toEqual(['Railway crossing.']);
  });

  it('reports tram tracks in a road with that road', async () => {
    const map = createMap({
      '-99,0 0,0 99,0': MILL_LANE,
      '-99,1 0,1 99,1': { railway: 'tram' },
      '0,-60 0,0 0,1 0,60': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,-60 0,60');

    expect(listNotes(route)).toEqual(['Crossing: Mill Lane, tram tracks.']);
  });

  it.each([
    [{}, []],
    [{ highway: 'crossing' }, ['Crossing: driveway or service road.']],
  ])(
    'reports a driveway whose node has %o as %j',
    async (tags, expectedNotes) => {
      const map = createMap({
        '-30,0 0,0 30,0': { highway: 'service' },
        '0,-60 0,0 0,60': FOOTWAY,
        '0,0': tags,
      });

      const [route] = await findMapRoutes(map, '0,-60 0,60');

      expect(listNotes(route)).toEqual(expectedNotes);
    }
  );
});

describe('crossings inferred from centerlines', () => {
  const T_JUNCTION = {
    '0,-100 0,0 0,100': ALDER_STREET,
    '0,0 100,0': MILL_LANE,
  };

  it("crosses a side street that is on the walker's side", async () => {
    const [route] = await findMapRoutes(createMap(T_JUNCTION), '5,-80 5,80');

    expect(listNotes(route)).toEqual(['Crossing: Mill Lane.']);
  });

  it('reports a side street on the other side as an intersection', async () => {
    const [route] = await findMapRoutes(createMap(T_JUNCTION), '-5,-80 -5,80');

    expect(listNotes(route)).toEqual([
      'Intersection: Mill Lane and Alder Street.',
    ]);
  });

  it('reports no crossing for a turn within one sector', async () => {
    const [route] = await findMapRoutes(
      createMap(CENTERLINE_CROSSROADS),
      '5,-80 80,-5'
    );

    expect(route.crossingCount).toBe(0);
  });

  it('crosses the street ahead before it turns onto the far side', async () => {
    const [route] = await findMapRoutes(
      createMap(CENTERLINE_CROSSROADS),
      '5,-80 80,5'
    );

    expect(route.steps.slice(0, 2)).toMatchObject([
      { features: [{ note: 'Crossing: Mill Lane.' }] },
      { maneuver: 'right', landmark: 'far_curb', roadSide: 'right' },
    ]);
  });

  it('separates and orders two carriageways that meet at the junction node', async () => {
    const map = createMap({
      '0,-100 0,0 0,100': ALDER_STREET,
      '0,0 300,-30': { ...MILL_LANE, oneway: 'yes', lanes: '2' },
      '300,30 0,0': { ...MILL_LANE, oneway: 'yes', lanes: '4' },
    });

    const [route] = await findMapRoutes(map, '5,-80 5,80');

    const [first, second] = listCrossings(route);
    expect(first).toMatchObject({ stageNumber: 1, trafficSide: 'left' });
    expect(first.offsetM + first.lengthM).toBeCloseTo(second.offsetM, 0);
  });

  it('crosses a slip lane once instead of the followed street twice', async () => {
    const map = createMap({
      '0,-100 0,0 0,100': { ...ALDER_STREET, highway: 'tertiary' },
      '0,0 100,0': { highway: 'primary_link' },
      '0,0': { highway: 'traffic_signals' },
    });

    const [route] = await findMapRoutes(map, '5,-80 5,80');

    expect(listCrossings(route)).toMatchObject([{ isSlipLane: true }]);
  });

  it('reports a turn before crossing the followed street', async () => {
    const [route] = await findMapRoutes(
      createMap(CENTERLINE_CROSSROADS),
      '-5,-80 80,-5'
    );

    expect(listInstructions(route)[1]).toBe(
      'Turn right to cross Alder Street, and continue along Mill Lane. The road will be on your left.'
    );
  });

  it('changes sides at a mapped crossing for a destination across the street', async () => {
    const map = createMap({ '0,-300 0,0 0,300': ALDER_STREET, '0,0': SIGNAL });

    const [route] = await findMapRoutes(map, '-5,-80 5,80');

    expect(route.steps[1]).toMatchObject({
      instruction:
        'Cross Alder Street on your right, and follow the other side in the same direction as before. The road will be on your left.',
      features: [{ control: 'signal' }],
    });
  });

  it('gives one step for a change of side at a slight bend', async () => {
    const map = createMap({
      '0,-100 0,0 -50,87': ALDER_STREET,
      '0,0': SIGNAL,
    });

    const [route] = await findMapRoutes(map, '5,-60 -35,49');

    expect(route.steps.slice(1, -1)).toMatchObject([{ crossingSide: 'left' }]);
  });

  it('gives one step for crossing into a path that forks off the other side', async () => {
    const map = createMap({
      '0,-100 0,0 0,100': ALDER_STREET,
      '0,0 -60,80': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '5,-60 -60,80');

    expect(route.steps.slice(1, -1)).toMatchObject([
      { maneuver: 'slight_left', crossedStreetName: 'Alder Street' },
    ]);
  });

  it('keeps roadSide when it crosses and reverses direction', async () => {
    const map = createMap({ '0,-900 0,0 0,300': ALDER_STREET, '0,0': SIGNAL });

    const [route] = await findMapRoutes(map, '-5,-50 5,-50');

    expect(listInstructions(route)[1]).toBe(
      'Cross Alder Street on your right, and walk back along the other side. The road will be on your right.'
    );
  });

  it('describes a roundabout by the arms that it crosses on the outside', async () => {
    const map = createMap({
      '0,-20 14,-14 20,0 14,14 0,20 -14,14 -20,0 -14,-14 0,-20': {
        highway: 'residential',
        junction: 'roundabout',
      },
      '0,-100 0,-20': ALDER_STREET,
      '0,20 0,100': ALDER_STREET,
      '20,0 100,0': MILL_LANE,
    });

    const [route] = await findMapRoutes(map, '5,-80 5,80');

    expect(listCrossings(route)).toMatchObject([
      { streetNames: ['Mill Lane'] },
    ]);
  });

  it('does not report a junction under a bridge', async () => {
    const map = createMap({
      ...CENTERLINE_CROSSROADS,
      '0,-100 -70,-71': FOOTWAY,
      '-70,-71 70,69': { ...FOOTWAY, bridge: 'yes' },
      '70,69 90,89': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '-70,-71 90,89');

    expect(listNotes(route)).toEqual(['Bridge: about 200 meters long.']);
  });
});
