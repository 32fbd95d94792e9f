import { describe, expect, it } from 'vitest';
import { normalizeSearchText, removeFillerWords } from '../searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['  CAFÉ   Crème ', 'cafe creme'],
    ['Cafe\u0301', 'cafe'],
    ['Joe’s', 'joes'],
    ['Joe´s', 'joes'],
    ['Fish&Chips', 'fish and chips'],
    ['Main St @ 5th Ave.', 'main st at 5th ave'],
    ['Große Straße', 'grosse strasse'],
    ['Łódź Sønder', 'lodz sonder'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['Аптека', 'аптека'],
    ['서울역', '서울역'],
    ['ｶﾞｽﾄ', 'ガスト'],
    ['दिल्ली', 'दिल्ली'],
    ['?!', ''],
  ])('normalizes %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('removeFillerWords', () => {
  it.each([
    ['the nearest bank', 'bank'],
    ['find me a cafe near me please', 'cafe'],
    ['theater', 'theater'],
    ['the', 'the'],
  ])('reduces %j to %j', (text, expectedText) => {
    expect(removeFillerWords(text)).toBe(expectedText);
  });
});
