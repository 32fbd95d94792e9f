import { describe, expect, it } from 'vitest';
import { getHeadingDeg } from '../heading';

const WALKING_FIX = {
  lat: 0,
  lon: 0,
  accuracyM: 5,
  courseDeg: 90,
  speedMps: 1.2,
  timestampMs: 0,
};
const STANDING_FIX = { ...WALKING_FIX, speedMps: 0.1 };

describe('getHeadingDeg', () => {
  it('returns the course while walking', () => {
    expect(getHeadingDeg(WALKING_FIX, 200, 0)).toBe(90);
  });

  it('returns the compass heading while standing', () => {
    expect(getHeadingDeg(STANDING_FIX, 200, 0)).toBe(200);
  });

  it('ignores the course of an old fix', () => {
    expect(getHeadingDeg(WALKING_FIX, 200, 30_000)).toBe(200);
  });

  it('returns null while standing without a compass', () => {
    expect(getHeadingDeg(STANDING_FIX, null, 0)).toBeNull();
  });
});
