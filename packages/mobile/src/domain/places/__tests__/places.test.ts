import type { Place } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { context } from '../../routes/__tests__/fixtures';
import { formatAddressNotice, formatSpokenPlace } from '../formatPlaces';
import { excludePlaces, filterPlacesByName } from '../placeLists';

function createPlace(name: string, fields: Partial<Place> = {}): Place {
  return {
    id: name,
    providerPlaceId: name,
    name,
    category: 'pharmacy',
    address: '',
    lat: 0,
    lon: 0,
    ...fields,
  };
}

describe('formatSpokenPlace', () => {
  it('gives the name, category, distance and address', () => {
    const place = createPlace('Market Drugs', { address: '5 Market Square' });

    expect(formatSpokenPlace(place, 406, context)).toBe(
      'Market Drugs, Pharmacy, 410 meters, 5 Market Square'
    );
  });

  it('omits a null distance and an address that repeats the name', () => {
    const place = createPlace('2 Union Way', {
      category: 'address',
      address: '2 Union Way',
    });

    expect(formatSpokenPlace(place, null, context)).toBe(
      '2 Union Way, Address'
    );
  });
});

describe('formatAddressNotice', () => {
  it('names the unmatched house number', () => {
    expect(
      formatAddressNotice({ unmatchedHouseNumber: '999' }, context)
    ).toMatch(/^Number 999 is not on the map/);
  });

  it('quotes the unmatched locality', () => {
    const response = { unmatchedHouseNumber: null, unmatchedLocality: 'gwent' };

    expect(formatAddressNotice(response, context)).toBe(
      'No match for “gwent”. Check that this is the right town.'
    );
  });

  it('returns null when the house number matched', () => {
    expect(
      formatAddressNotice({ unmatchedHouseNumber: null }, context)
    ).toBeNull();
  });
});

describe('filterPlacesByName', () => {
  const places = ['Home', 'Mom’s House', 'Café Zoë'].map(name =>
    createPlace(name)
  );

  it.each([
    ['ho', ['Home', 'Mom’s House']],
    ["house MOM'S", ['Mom’s House']],
    [' cafe zoe ', ['Café Zoë']],
    ['take me to my home', ['Home']],
    ['ouse', []],
    ['?!', []],
  ])('matches "%s" to %j', (query, expectedNames) => {
    expect(filterPlacesByName(places, query).map(place => place.name)).toEqual(
      expectedNames
    );
  });
});

describe('excludePlaces', () => {
  it('compares by id, not by name', () => {
    const places = [createPlace('Market Drugs'), createPlace('Home')];

    expect(
      excludePlaces(places, [createPlace('Home', { id: 'Market Drugs' })])
    ).toEqual([places[1]]);
  });
});
