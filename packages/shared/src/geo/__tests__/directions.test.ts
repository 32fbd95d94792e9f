import { describe, expect, it } from 'vitest';
import { getClockHour, getCompassDirection } from '../directions';

describe('getClockHour', () => {
  it.each([
    { bearingDeg: 90, headingDeg: 90, expectedHour: 12 },
    { bearingDeg: 150, headingDeg: 90, expectedHour: 2 },
    { bearingDeg: 0, headingDeg: 90, expectedHour: 9 },
    { bearingDeg: 350, headingDeg: 0, expectedHour: 12 },
    { bearingDeg: 20, headingDeg: 350, expectedHour: 1 },
  ])(
    'returns $expectedHour for bearing $bearingDeg and heading $headingDeg',
    ({ bearingDeg, headingDeg, expectedHour }) => {
      expect(getClockHour(bearingDeg, headingDeg)).toBe(expectedHour);
    }
  );
});

describe('getCompassDirection', () => {
  it.each([
    [350, 'north'],
    [44, 'northeast'],
    [-90, 'west'],
  ])('maps bearing %d to %s', (bearingDeg, expectedDirection) => {
    expect(getCompassDirection(bearingDeg)).toBe(expectedDirection);
  });
});
