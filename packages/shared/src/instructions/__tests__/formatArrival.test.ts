import { describe, expect, it } from 'vitest';
import type { Arrival } from '../../schemas/routes';
import { formatArrivalDetail, formatArrivalSentence } from '../formatArrival';
import { context } from './formatContext';

const ARRIVAL: Arrival = {
  lat: 0,
  lon: 0,
  side: 'right',
  distanceM: 6,
  isEntranceMapped: true,
  doorType: 'automatic',
};

describe('arrival text', () => {
  it.each<[Partial<Arrival>, string]>([
    [{}, 'The entrance is on your right, about 6 meters away. Automatic door.'],
    [{ distanceM: 0, doorType: null }, 'The entrance is here.'],
    [
      { side: null, isEntranceMapped: false, doorType: null },
      'Your destination is about 6 meters ahead. The door is not mapped.',
    ],
  ])('speaks %o as "%s"', (overrides, expectedText) => {
    expect(formatArrivalSentence({ ...ARRIVAL, ...overrides }, context)).toBe(
      expectedText
    );
  });

  it('writes a short detail line', () => {
    expect(formatArrivalDetail(ARRIVAL, context)).toBe(
      'About 6 m away · automatic door'
    );
  });
});
