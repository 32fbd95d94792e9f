import { describe, expect, it } from 'vitest';
import {
  formatDirection,
  formatList,
  formatSpokenDistance,
  formatSpokenDuration,
  formatWrittenDistance,
} from '../formatQuantities';
import { createTranslator } from '../translator';

const { t } = createTranslator();

describe('formatSpokenDistance', () => {
  it.each([
    [1, 'metric', '1 meter'],
    [23, 'metric', '25 meters'],
    [184, 'metric', '180 meters'],
    [997, 'metric', '1 kilometer'],
    [1440, 'metric', '1.4 kilometers'],
    [10, 'imperial', '35 feet'],
    [805, 'imperial', '0.5 miles'],
  ] as const)(
    'formats %d m in %s units as "%s"',
    (distanceM, units, expectedText) => {
      expect(formatSpokenDistance(distanceM, { t, units })).toBe(expectedText);
    }
  );
});

describe('formatWrittenDistance', () => {
  it('uses the unit symbol', () => {
    expect(formatWrittenDistance(1440, { t, units: 'metric' })).toBe('1.4 km');
  });
});

describe('formatSpokenDuration', () => {
  it.each([
    [5, '1 minute'],
    [3600, '1 hour'],
    [4500, '1 hour 15 minutes'],
  ])('formats %d s as "%s"', (durationSec, expectedText) => {
    expect(formatSpokenDuration(durationSec, t)).toBe(expectedText);
  });
});

describe('formatDirection', () => {
  it('uses the clock when the heading is known', () => {
    expect(formatDirection(60, 0, t)).toBe("2 o'clock");
  });

  it('uses the compass when the heading is null', () => {
    expect(formatDirection(60, null, t)).toBe('northeast');
  });
});

describe('formatList', () => {
  it('joins the last item with "and", unescaped', () => {
    expect(formatList(['A & B', 'C', "D's"], t)).toBe("A & B, C and D's");
  });
});
