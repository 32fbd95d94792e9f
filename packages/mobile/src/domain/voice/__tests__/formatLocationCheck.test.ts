import { describe, expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import type { LocationFix } from '../../location/types';
import { formatHeadingCheck, formatStreetCheck } from '../formatLocationCheck';

const { t } = createAppTranslator();

describe('formatStreetCheck', () => {
  it.each([
    ['quay rd', 60, 5, /^Yes, .*Quay Road/],
    ['mill lane', 60, 5, /^No, .*Quay Road/],
    ['quay street', 60, 5, /^No, /],
    ['mill lane', 10, 5, /cannot tell which/],
    ['quay road', 10, 5, /cannot tell which/],
    ['quay road', 60, 80, /too weak/],
  ])(
    'answers "%s" %i m from a corner, with an accuracy of %i m',
    (spokenName, distanceM, accuracyM, expectedPattern) => {
      const location = {
        address: '1 Quay Road',
        streetName: 'Quay Road',
        crossStreets: [{ name: 'Mill Lane', distanceM }],
      };

      expect(
        formatStreetCheck(spokenName, location, { accuracyM } as LocationFix, t)
      ).toMatch(expectedPattern);
    }
  );
});

describe('formatHeadingCheck', () => {
  it.each([
    [350, 'Yes, north.'],
    [45, 'Not quite: northeast.'],
    [180, 'No, south.'],
    [null, 'I cannot tell which way you are facing.'],
  ])('answers "north" at a heading of %s', (headingDeg, expectedText) => {
    expect(formatHeadingCheck('north', headingDeg, t)).toBe(expectedText);
  });
});
