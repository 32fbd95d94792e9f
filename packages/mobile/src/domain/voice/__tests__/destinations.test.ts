import type { Place, PlaceCategory, SavedPlace } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import {
  filterSearchResults,
  findSavedPlaces,
  isAmbiguousDestination,
} from '../destinations';

function createPlace(name: string, category: PlaceCategory): Place {
  return {
    id: `${category}:${name}`,
    providerPlaceId: '',
    name,
    category,
    address: '',
    lat: 0,
    lon: 0,
  };
}

describe('filterSearchResults', () => {
  const stop = createPlace('Union Square', 'bus_stop');
  const cafe = createPlace('Union Square Café', 'cafe');
  const park = createPlace('Union Sq', 'park');

  it('prefers an exact name that is not a stop to nearer results', () => {
    expect(filterSearchResults([cafe, stop, park], 'union square')).toEqual([
      park,
    ]);
  });

  it('prefers a stop when one is asked for', () => {
    expect(
      filterSearchResults([cafe, stop, park], 'union square stop')
    ).toEqual([stop]);
  });

  it('keeps other places when only a stop has the exact name', () => {
    expect(filterSearchResults([cafe, stop], 'union square')).toEqual([
      stop,
      cafe,
    ]);
  });

  it('prefers a category to a name that contains its word', () => {
    const station = createPlace('Central', 'train_station');

    expect(
      filterSearchResults(
        [createPlace('Station Pharmacy', 'pharmacy'), station],
        'station'
      )
    ).toEqual([station]);
  });
});

describe('isAmbiguousDestination', () => {
  it('is false for the branches of a chain', () => {
    expect(
      isAmbiguousDestination(
        [createPlace('Bean There', 'cafe'), createPlace('Bean There', 'cafe')],
        'bean'
      )
    ).toBe(false);
  });

  it('is true for differing names', () => {
    expect(
      isAmbiguousDestination(
        [createPlace('Bean There', 'cafe'), createPlace('Bean Hall', 'school')],
        'bean'
      )
    ).toBe(true);
  });
});

describe('findSavedPlaces', () => {
  const savedPlaces = [
    { label: 'Home', place: createPlace('4 Mill Lane', 'address') },
    { label: 'Park Dental', place: createPlace('Park Dental', 'dentist') },
  ] as SavedPlace[];

  it.each([
    ['my house', ['Home']],
    ['my dentist', ['Park Dental']],
    ['park dental', ['Park Dental']],
    ['park', []],
  ])('matches "%s" to %j', (spokenName, expectedLabels) => {
    expect(
      findSavedPlaces(savedPlaces, spokenName).map(({ label }) => label)
    ).toEqual(expectedLabels);
  });
});
