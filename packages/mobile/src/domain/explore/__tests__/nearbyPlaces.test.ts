import { MAX_NEARBY_PLACE_COUNT } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { getCoordinates } from '../../guidance/__tests__/routeFixtures';
import { layOutDialMarkers } from '../dialLayout';
import {
  formatNearbyPlaceDetails,
  formatPlaceAnnouncement,
} from '../formatNearbyPlace';
import {
  filterPlacesByGroups,
  isCoveredByArea,
  listNearbyPlaces,
  locatePlace,
  mergeSavedPlaces,
  needsNewArea,
} from '../nearbyPlaces';
import { createPlace, createStreetMap, FORMAT, ORIGIN } from './fixtures';

const CAFE = locatePlace(createPlace('Juniper Cafe', [21, 13]), ORIGIN);
const BAR = locatePlace(createPlace('Barnacle', [-99, 0], 'bar'), ORIGIN);
const BANK = locatePlace(createPlace('Tidewater', [0, 101], 'bank'), ORIGIN);

it('lists the places within 100 m, nearest first', () => {
  expect(listNearbyPlaces([BANK, BAR, CAFE], ORIGIN)).toEqual([CAFE, BAR]);
});

it('filters places by category group', () => {
  expect(filterPlacesByGroups([BANK, BAR, CAFE], ['money', 'health'])).toEqual([
    BANK,
  ]);
});

it('names a saved place by its label, and adds a saved address', () => {
  const savedPlaces = [
    { ...CAFE, name: 'Lunch' },
    createPlace('Home', [0, 5], 'address'),
  ];

  const places = mergeSavedPlaces([CAFE, BAR], savedPlaces);

  expect(
    filterPlacesByGroups(places, ['food']).map(({ name }) => name)
  ).toEqual(['Lunch', 'Barnacle', 'Home']);
});

describe('prefetched area', () => {
  const area = {
    query: ORIGIN,
    data: { places: [], streets: createStreetMap() },
    fetchedAtMs: 0,
  };

  it('covers the first 200 m of a walk', () => {
    expect(needsNewArea(area, getCoordinates([0, 200]), 0)).toBe(false);
  });

  it('is replaced while it still covers the list', () => {
    const position = getCoordinates([0, 280]);

    expect(needsNewArea(area, position, 0)).toBe(true);
    expect(isCoveredByArea(area, position)).toBe(true);
  });

  it('is replaced after an hour', () => {
    expect(needsNewArea(area, ORIGIN, 3_600_001)).toBe(true);
  });

  it('is replaced when it has no streets', () => {
    expect(needsNewArea({ ...area, data: { places: [] } }, ORIGIN, 0)).toBe(
      true
    );
  });

  it('ends at the last place of a truncated response', () => {
    const places = Array.from({ length: MAX_NEARBY_PLACE_COUNT }, () =>
      createPlace('Stall', [0, 250])
    );

    expect(
      isCoveredByArea({ ...area, data: { places } }, getCoordinates([0, 200]))
    ).toBe(false);
  });
});

describe('text', () => {
  it('writes the category, distance and clock direction', () => {
    expect(formatNearbyPlaceDetails(CAFE, 0, FORMAT)).toBe(
      "Café · 25\u00A0m · 2\u00A0o'clock"
    );
  });

  it('omits a category that the name states', () => {
    expect(formatPlaceAnnouncement(CAFE, 0, FORMAT)).toBe(
      "Juniper Cafe, 25 meters, 2 o'clock."
    );
  });

  it('speaks a category that is only part of a word in the name', () => {
    expect(formatPlaceAnnouncement(BAR, 275, FORMAT)).toBe(
      "Barnacle, Bar, 100 meters, 12 o'clock."
    );
  });

  it('gives neither distance nor direction within 3 m', () => {
    expect(
      formatPlaceAnnouncement({ ...CAFE, distanceM: 0.4 }, 0, FORMAT)
    ).toBe('Juniper Cafe, right here.');
  });

  it('uses a compass word without a heading', () => {
    expect(formatPlaceAnnouncement(CAFE, null, FORMAT)).toBe(
      'Juniper Cafe, 25 meters, northeast.'
    );
  });

  it('omits the distance at brief verbosity', () => {
    expect(
      formatPlaceAnnouncement(CAFE, 0, { ...FORMAT, verbosity: 'brief' })
    ).toBe("Juniper Cafe, 2 o'clock.");
  });
});

describe('dial', () => {
  const dial = { upBearingDeg: 180, radius: 100, markerSize: 20 };

  it('draws a place to the west on the right of a user who faces south', () => {
    expect(layOutDialMarkers([BAR], dial)).toMatchObject([
      { right: expect.closeTo(90, 0), down: expect.closeTo(0, 0) },
    ]);
  });

  it('omits a marker that would cover a nearer one', () => {
    const neighbor = locatePlace(createPlace('Neighbor', [23, 14]), ORIGIN);

    expect(layOutDialMarkers([CAFE, neighbor, BAR], dial)).toMatchObject([
      { place: CAFE },
      { place: BAR },
    ]);
  });
});
