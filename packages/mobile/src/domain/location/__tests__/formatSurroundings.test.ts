import type { FormatContext } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { createAppTranslator } from '../../../i18n';
import { formatSurroundings } from '../formatSurroundings';

const context: FormatContext = {
  t: createAppTranslator().t,
  units: 'metric',
  verbosity: 'normal',
};
const MILL_LANE = { name: 'Mill Lane', distanceM: 42 };
const QUAY_ROAD = { name: 'Quay Road', distanceM: 90 };

describe('formatSurroundings', () => {
  it('names both cross streets and the heading', () => {
    expect(formatSurroundings([MILL_LANE, QUAY_ROAD], 90, context)).toBe(
      'Between Mill Lane and Quay Road, facing east'
    );
  });

  it('names the corner when a cross street is within 20 m', () => {
    expect(
      formatSurroundings(
        [{ ...MILL_LANE, distanceM: 12 }, QUAY_ROAD],
        null,
        context
      )
    ).toBe('At the corner of Mill Lane');
  });

  it('gives the distance to the only cross street', () => {
    expect(formatSurroundings([MILL_LANE], null, context)).toBe(
      '40 meters from Mill Lane'
    );
  });

  it('gives the heading alone without cross streets', () => {
    expect(formatSurroundings([], 180, context)).toBe('Facing south');
  });
});
