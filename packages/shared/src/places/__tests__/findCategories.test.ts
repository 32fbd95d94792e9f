import { describe, expect, it } from 'vitest';
import { SYNONYMS_BY_CATEGORY } from '../categorySynonyms';
import { findCategories } from '../findCategories';

describe('findCategories', () => {
  it.each([
    ['Chemist’s', ['pharmacy']],
    ['the nearest drugstores', ['pharmacy']],
    ['pharmacies near me', ['pharmacy']],
    ['Cafés', ['cafe']],
    ['ATMs', ['atm']],
    ['bus stops', ['bus_stop']],
    ['a station', ['train_station', 'subway_station']],
  ])('reads %j as %j', (text, expectedCategories) => {
    expect(findCategories(text)).toEqual(expectedCategories);
  });

  it.each(['Park Street', 'food bank', 'constructor', ''])(
    'finds no category in %j',
    text => {
      expect(findCategories(text)).toEqual([]);
    }
  );

  it('finds every category by each of its synonyms', () => {
    for (const [category, synonyms] of Object.entries(SYNONYMS_BY_CATEGORY)) {
      for (const synonym of synonyms) {
        expect(findCategories(synonym), synonym).toContain(category);
      }
    }
  });
});
