import { describe, expect, it } from 'vitest';
import {
  getCoordinates,
  type Position,
} from '../../guidance/__tests__/routeFixtures';
import { listLayoutDetails } from '../formatIntersection';
import {
  formatCrossStreetAhead,
  formatIntersectionLayout,
  formatNextIntersection,
  type StreetQuery,
} from '../intersectionAnswers';
import { createStreetMap, FORMAT } from './fixtures';

const streets = createStreetMap();

function createQuery(
  position: Position,
  headingDeg: number | null,
  accuracyM = 5
): StreetQuery {
  const fix = {
    ...getCoordinates(position),
    accuracyM,
    courseDeg: null,
    speedMps: null,
    timestampMs: 0,
  };
  return { streets, fix, headingDeg };
}

describe('formatNextIntersection', () => {
  it.each<[string, StreetQuery, string]>([
    [
      'along a street',
      createQuery([0, 136], 0),
      'Quay Road in 60 meters. Four-way with Alder Street, no lights mapped.',
    ],
    [
      'in the opposite direction',
      createQuery([0, 144], 180),
      'Mill Lane in 40 meters. Four-way with Alder Street, traffic lights.',
    ],
    [
      'at a corner that may not be crossed yet',
      createQuery([0, 104], 0),
      'Near the corner of Alder Street and Mill Lane. Four-way, traffic lights. After it: Quay Road in 90 meters.',
    ],
    [
      'within the error of the fix of a corner',
      createQuery([0, 114], 0),
      'Near the corner of Alder Street and Mill Lane.',
    ],
    [
      'on a path toward a street',
      createQuery([10, 50], 270),
      'Alder Street in 10 meters.',
    ],
    [
      'facing away from the street',
      createQuery([0, 60], 90),
      "I found no intersection in the direction you are facing. The nearest intersection is Alder Street and Mill Lane, 35 meters, 9 o'clock.",
    ],
    [
      'without a heading',
      createQuery([0, 60], null),
      'I cannot tell which way you are facing.',
    ],
    [
      'with a weak signal',
      createQuery([0, 60], 0, 45),
      'GPS signal is weak, so this is an estimate.',
    ],
  ])('answers %s', (_situation, query, expectedText) => {
    expect(formatNextIntersection(query, FORMAT)).toContain(expectedText);
  });
});

it('lists the arms clockwise from straight ahead', () => {
  expect(
    formatIntersectionLayout(createQuery([0, 140], 180), FORMAT)
  ).toContain(
    "Alder Street, 12 o'clock; Mill Lane, 3 o'clock; Alder Street, 6 o'clock; Mill Lane, 9 o'clock."
  );
});

describe('formatCrossStreetAhead', () => {
  it('gives the distance to its curb', () => {
    expect(formatCrossStreetAhead(createQuery([0, 56], 0), FORMAT)).toBe(
      'Cross street ahead: Mill Lane in 40 meters.'
    );
  });

  it('does not call the street beside the sidewalk a cross street', () => {
    expect(
      formatCrossStreetAhead(createQuery([0, 56], 270), FORMAT)
    ).toBeNull();
  });
});

it.each([
  [[0, 270], 'Side street on the left'],
  [[10, 100], 'Side street on the right'],
  [[90, 270], 'T-junction'],
  [[40, 320], 'Fork'],
  [[0, 60, 120], 'Junction'],
  [[0, 60, 120, 270], '5-way'],
])(
  'with exits at %j degrees, gives a northbound walker the shape "%s"',
  (bearingsDeg, expectedShape) => {
    const arms = [180, ...bearingsDeg].map(bearingDeg => ({
      name: 'Alder Street',
      bearingDeg,
    }));
    const intersection = { ...streets.intersections[0], arms };

    expect(
      listLayoutDetails({ intersection, entryArm: arms[0] }, FORMAT.t)[0]
    ).toBe(expectedShape);
  }
);
