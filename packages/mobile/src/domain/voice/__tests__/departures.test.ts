import type { TransitMode, TransitStop, VoiceSlots } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { filterBoardingStops, getEdge, rankDepartures } from '../departures';
import type { StopDeparture } from '../types';

function createStop(
  name: string,
  line: string,
  mode: TransitMode,
  headsigns: string[]
): TransitStop {
  return {
    gtfsId: name,
    name,
    mode,
    headsigns,
    lines: [{ line, mode, color: null }],
    distanceM: 0,
    lat: 0,
    lon: 0,
  };
}

describe('filterBoardingStops', () => {
  const stops = [
    createStop('Depot', '7', 'bus', []),
    createStop('Elm St', '7', 'bus', ['North']),
    createStop('Oak St', '7', 'bus', ['North']),
    createStop('Park', 'B', 'tram', ['West']),
  ];

  it.each<[VoiceSlots, string[]]>([
    [{ line: '7' }, ['Elm St']],
    [{ line: '77' }, []],
    [{ mode: 'train' }, ['Park']],
    [{ mode: 'rail' }, []],
    [{ stop: 'oak street stop' }, ['Oak St']],
    [{ line: 'green' }, ['Elm St', 'Park']],
  ])('maps %j to %j', (slots, expectedNames) => {
    expect(filterBoardingStops(stops, slots).map(({ name }) => name)).toEqual(
      expectedNames
    );
  });
});

describe('getEdge', () => {
  it.each([
    ['first', 'morning', 'first'],
    ['first', 'afternoon', undefined],
    ['last', 'morning', undefined],
    ['last', 'evening', 'last'],
  ] as const)(
    'maps the %s departure of the %s to %s',
    (departureOrder, dayPeriod, expectedEdge) => {
      expect(getEdge({ departureOrder, dayPeriod })).toBe(expectedEdge);
    }
  );
});

describe('rankDepartures', () => {
  it('puts a farther stop first when the nearest has no service until tomorrow', () => {
    const candidates = ['2027-03-03T06:00:00Z', '2027-03-02T22:10:00Z'].map(
      expectedAt => ({ departure: { expectedAt } }) as StopDeparture
    );

    expect(
      rankDepartures(candidates, Date.parse('2027-03-02T22:00:00Z'))[0]
    ).toBe(candidates[1]);
  });
});
