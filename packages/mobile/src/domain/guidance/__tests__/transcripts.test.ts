import { describe, expect, it } from 'vitest';
import { Replay } from './Replay';
import { createRoute, getCoordinates, ONE_TURN_ROUTE } from './routeFixtures';

const FEATURE_ROUTE = createRoute([
  {
    name: 'Alder Street',
    bearingDeg: 0,
    lengthM: 400,
    features: [
      { type: 'intersection', atM: 60 },
      { type: 'crossing', atM: 250 },
      { type: 'stairs', atM: 330 },
    ],
  },
  {
    name: 'Quay Road',
    bearingDeg: 90,
    lengthM: 100,
    roadSide: 'left',
    features: [{ type: 'elevator', atM: 50 }],
  },
]);

describe('speech transcript', () => {
  it('gives a preview, a 10 m prompt and a cue for a turn', () => {
    const replay = new Replay(ONE_TURN_ROUTE, { headingDeg: 300 }).walkTo(
      [0, 100],
      [-60, 100]
    );

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: Head north along Alder Street, at 2 o'clock. The road should be on your right. If not, choose “I’m on the other side”. In 100 meters, turn left onto 5th Avenue.",
        "67 m: In 30 meters, turn left onto 5th Avenue.",
        "88 m: Turn left in 10 meters.",
        "97 m: At the corner of 5th Avenue, turn left.",
        "127 m: In 30 meters, arrive at Riverside Chemist.",
        "156 m: You have arrived at Riverside Chemist. The entrance is on your right, about 6 meters away.",
      ]
    `);
  });

  it('speaks imperial distances', () => {
    const replay = new Replay(ONE_TURN_ROUTE, { units: 'imperial' }).walkTo(
      [0, 100],
      [-60, 100]
    );

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: Head north along Alder Street. The road should be on your right. If not, choose “I’m on the other side”. In 330 feet, turn left onto 5th Avenue.",
        "67 m: In 100 feet, turn left onto 5th Avenue.",
        "88 m: Turn left in 35 feet.",
        "97 m: At the corner of 5th Avenue, turn left.",
        "127 m: In 100 feet, arrive at Riverside Chemist.",
        "156 m: You have arrived at Riverside Chemist. The entrance is on your right, about 20 feet away.",
      ]
    `);
  });

  it('announces only turns and hazards at brief verbosity', () => {
    const replay = new Replay(FEATURE_ROUTE, { verbosity: 'brief' }).walkTo(
      [0, 400],
      [100, 400]
    );

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: Head north along Alder Street. Crossing in 250 meters: Mill Lane, audible signal.",
        "217 m: Crossing in 30 meters: Mill Lane, audible signal.",
        "238 m: Crossing in 10 meters.",
        "297 m: Stairs in 30 meters: going down, 12 steps.",
        "318 m: Stairs in 10 meters.",
        "367 m: In 30 meters, turn right onto Quay Road.",
        "388 m: Turn right in 10 meters.",
        "397 m: At the corner, turn right onto Quay Road.",
        "417 m: Elevator in 30 meters.",
        "438 m: Elevator in 10 meters.",
        "467 m: In 30 meters, arrive at Riverside Chemist.",
        "496 m: You have arrived at Riverside Chemist. The entrance is on your right, about 6 meters away.",
      ]
    `);
  });

  it('adds intersections and reassurance at normal verbosity', () => {
    const replay = new Replay(FEATURE_ROUTE).walkTo([0, 260]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: Head north along Alder Street. Crossing in 250 meters: Mill Lane, audible signal.",
        "38 m: Intersection in 20 meters: Union Way.",
        "138 m: Continue along Alder Street for 110 meters.",
        "217 m: Crossing in 30 meters: Mill Lane, audible signal.",
        "238 m: Crossing in 10 meters.",
      ]
    `);
  });

  it('adds tactile paving, handrails and the side of the road at detailed verbosity', () => {
    const replay = new Replay(FEATURE_ROUTE, { verbosity: 'detailed' })
      .walkTo([0, 200])
      .clearEffects();

    replay.walkTo([0, 400]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "217 m: Crossing in 30 meters: Mill Lane, audible signal, tactile paving.",
        "238 m: Crossing in 10 meters.",
        "297 m: Stairs in 30 meters: going down, 12 steps, handrail.",
        "318 m: Stairs in 10 meters.",
        "367 m: In 30 meters, turn right onto Quay Road.",
        "388 m: Turn right in 10 meters.",
        "397 m: At the corner, turn right onto Quay Road. The road will be on your left.",
      ]
    `);
  });

  it('chains two turns that are 8 m apart', () => {
    const route = createRoute([
      { name: 'Alder Street', bearingDeg: 0, lengthM: 60 },
      { name: 'Quay Road', bearingDeg: 270, lengthM: 8 },
      { name: 'Union Way', bearingDeg: 0, lengthM: 60 },
    ]);

    const replay = new Replay(route).walkTo([0, 60], [-8, 60], [-8, 120]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: Head north along Alder Street. In 60 meters, turn left onto Quay Road. Then turn right.",
        "27 m: In 30 meters, turn left onto Quay Road. Then turn right.",
        "48 m: Turn left in 10 meters.",
        "58 m: At the corner, turn left onto Quay Road. Then turn right.",
        "65 m: At the corner, turn right onto Union Way.",
        "95 m: In 30 meters, arrive at Riverside Chemist.",
        "124 m: You have arrived at Riverside Chemist. The entrance is on your right, about 6 meters away.",
      ]
    `);
  });

  it('describes a corner with two crossings in order, and each crossing once', () => {
    const route = createRoute([
      {
        name: 'Alder Street',
        bearingDeg: 0,
        lengthM: 76,
        features: [{ type: 'crossing', atM: 60, lengthM: 14 }],
      },
      {
        name: 'Alder Street',
        nameRelation: 'across',
        wayType: 'crossing',
        landmark: 'far_curb',
        bearingDeg: 90,
        lengthM: 18,
        features: [
          {
            type: 'crossing',
            atM: 2,
            lengthM: 14,
            streetNames: ['Alder Street'],
            control: 'marked',
          },
        ],
      },
      {
        name: 'Alder Street',
        landmark: 'far_curb',
        bearingDeg: 0,
        lengthM: 60,
      },
    ]);

    const replay = new Replay(route).walkTo([0, 76], [18, 76], [18, 136]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: Head north along Alder Street. Crossing in 60 meters: Mill Lane, audible signal. Then, once across, turn right to cross Alder Street. Crossing: marked.",
        "27 m: Crossing in 30 meters: Mill Lane, audible signal. Then, once across, turn right to cross Alder Street. Crossing: marked.",
        "48 m: Crossing in 10 meters. Then, once across, turn right to cross Alder Street.",
        "75 m: At the far curb, turn right to cross Alder Street. Then, once across, turn left.",
        "91 m: At the far curb, turn left onto Alder Street.",
        "121 m: In 30 meters, arrive at Riverside Chemist.",
        "150 m: You have arrived at Riverside Chemist. The entrance is on your right, about 6 meters away.",
      ]
    `);
  });

  it('gives no distance to the second stage of a crossing at the first curb', () => {
    const route = createRoute([
      {
        name: 'Alder Street',
        bearingDeg: 0,
        lengthM: 150,
        features: [
          {
            type: 'crossing',
            atM: 60,
            lengthM: 8,
            stageNumber: 1,
            stageCount: 2,
          },
          {
            type: 'crossing',
            atM: 71,
            lengthM: 8,
            stageNumber: 2,
            stageCount: 2,
          },
        ],
      },
    ]);

    const replay = new Replay(route).walkTo([0, 150]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: Head north along Alder Street. Crossing in 60 meters: Mill Lane, audible signal, stage 1 of 2. Then crossing stage 2 of 2.",
        "27 m: Crossing in 30 meters: Mill Lane, audible signal, stage 1 of 2. Then crossing stage 2 of 2.",
        "48 m: Crossing in 10 meters.",
        "117 m: In 30 meters, arrive at Riverside Chemist.",
        "146 m: You have arrived at Riverside Chemist. The entrance is on your right, about 6 meters away.",
      ]
    `);
  });

  it('previews a turn at the far curb before the crossing', () => {
    const route = createRoute([
      { name: 'Alder Street', bearingDeg: 0, lengthM: 60 },
      {
        name: 'Quay Road',
        bearingDeg: 90,
        lengthM: 34,
        features: [{ type: 'crossing', atM: 8, lengthM: 25 }],
      },
      { name: 'Mill Lane', landmark: 'far_curb', bearingDeg: 0, lengthM: 60 },
    ]);

    const replay = new Replay(route).clearEffects().walkTo([0, 60], [34, 60]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "27 m: In 30 meters, turn right onto Quay Road. Then a crossing: Mill Lane, audible signal.",
        "48 m: Turn right in 10 meters.",
        "58 m: At the corner, turn right onto Quay Road. Then the crossing.",
        "65 m: Once across, turn left.",
        "92 m: At the far curb, turn left onto Mill Lane.",
      ]
    `);
  });

  it('cues a change to the other side of the street like a turn', () => {
    const route = createRoute([
      { name: 'Mill Lane', bearingDeg: 0, lengthM: 60 },
      {
        name: 'Mill Lane',
        maneuver: 'straight',
        crossingSide: 'left',
        landmark: 'crossing',
        bearingDeg: 270,
        lengthM: 80,
        features: [{ type: 'crossing', atM: 1 }],
      },
    ]);

    const replay = new Replay(route).clearEffects().walkTo([0, 60]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "27 m: In 30 meters, cross Mill Lane on your left, and follow the other side in the same direction as before. Crossing: audible signal.",
        "48 m: Cross Mill Lane on your left in 10 meters.",
        "58 m: At the crossing, cross Mill Lane on your left, and follow the other side in the same direction as before.",
      ]
    `);
  });

  it('guides to the start from off the mapped path', () => {
    const route = { ...ONE_TURN_ROUTE, origin: getCoordinates([60, 0]) };

    const replay = new Replay(route, { position: [60, 0] }).walkTo(
      [0, 0],
      [0, 20]
    );

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "0 m: The route starts about 60 meters away, to the west.",
        "0 m: There may be a road in between.",
        "20 m: The route starts about 40 meters away, to the west.",
        "40 m: The route starts about 20 meters away, to the west.",
        "52 m: The route starts near here. Head north along Alder Street. The road should be on your right. If not, choose “I’m on the other side”. In 100 meters, turn left onto 5th Avenue.",
      ]
    `);
  });

  it('reports the wrong way and confirms the correction', () => {
    const replay = new Replay(ONE_TURN_ROUTE).walkTo([0, 50]).clearEffects();

    replay.walkTo([0, 25], [0, 100]);

    expect(replay.getTimeline()).toMatchInlineSnapshot(`
      [
        "66 m: You seem to be walking the wrong way. The route continues to the north.",
        "81 m: Back on route. Head north along Alder Street. The road should be on your right. If not, choose “I’m on the other side”. In 70 meters, turn left onto 5th Avenue.",
        "117 m: In 30 meters, turn left onto 5th Avenue.",
        "138 m: Turn left in 10 meters.",
        "147 m: At the corner of 5th Avenue, turn left.",
      ]
    `);
  });
});
