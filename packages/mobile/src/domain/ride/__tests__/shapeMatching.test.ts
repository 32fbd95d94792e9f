import { createTripShape } from '@shoreline/shared';
import { expect, it } from 'vitest';
import { matchToShape } from '../position/shapeMatching';
import { toCoordinates, type Point } from './tripFixtures';

const POINTS: Point[] = [
  [0, 0],
  [500, 0],
  [500, 20],
  [0, 20],
];
/** 500 m east, and back on the other side of the street. */
const SHAPE = createTripShape(POINTS.map(toCoordinates), [], false);

function matchPoint(point: Point, minOffsetM = 0) {
  return matchToShape(
    SHAPE,
    toCoordinates(point),
    { offsetM: minOffsetM, minOffsetM, maxOffsetM: Infinity },
    { errorM: 20, toleranceM: 80 }
  );
}

it('bounds a position by both passes that are within its error', () => {
  const match = matchPoint([300, 19]);

  expect(match?.minOffsetM).toBeLessThan(301);
  expect(match?.maxOffsetM).toBeGreaterThan(720);
});

it('excludes a pass that is behind the expected range', () => {
  expect(matchPoint([300, 0], 600)?.offsetM).toBeCloseTo(720, 0);
});

it('matches a long segment far from the start of the line', () => {
  const points = [
    { lat: 60, lon: 25 },
    { lat: 61, lon: 25 },
    { lat: 61, lon: 25.2 },
  ];
  const shape = createTripShape(
    points,
    [{ stopSequence: 1, pointIndex: 2 }],
    false
  );

  const match = matchToShape(
    shape,
    { lat: 61, lon: 25.19 },
    { offsetM: 0, minOffsetM: 0, maxOffsetM: Infinity },
    { errorM: 20, toleranceM: 80 }
  );

  expect(match?.offsetM).toBeCloseTo(shape.calls[0].offsetM - 541, -1);
});
