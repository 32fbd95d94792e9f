import { describe, expect, it } from 'vitest';
import {
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  offsetCoordinates,
} from '../geodesy';

const ORIGIN = { lat: 60, lon: 25 };

describe('geodesy', () => {
  it('measures 0.01 degrees of longitude at latitude 60 as 558 m', () => {
    expect(getDistanceM(ORIGIN, { lat: 60, lon: 25.01 })).toBeCloseTo(558, 0);
  });

  it('recovers the bearing of an offset point', () => {
    expect(
      getBearingDeg(ORIGIN, offsetCoordinates(ORIGIN, 100, 250))
    ).toBeCloseTo(250);
  });

  it('returns a positive angle for a right turn across north', () => {
    expect(getTurnAngleDeg(350, 80)).toBe(90);
  });

  it('returns a negative angle for a left turn across north', () => {
    expect(getTurnAngleDeg(10, 280)).toBe(-90);
  });
});
