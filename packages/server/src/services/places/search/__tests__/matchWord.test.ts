import getEditDistance from 'damerau-levenshtein';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createWord, createWordMatcher, WordMatch } from '../matchWord';

function matchTexts(queryText: string, text: string): number {
  return createWordMatcher(createWord(queryText))(createWord(text));
}

describe('createWordMatcher', () => {
  it.each([
    ['st', 'street', 'exact'],
    ['libraries', 'library', 'exact'],
    ['42', '42nd', 'exact'],
    ['lib', 'library', 'prefix'],
    ['libary', 'library', 'typo'],
    ['museum', 'spoorwegmuseum', 'fragment'],
    ['aquer', 'aquarium', 'prefixWithTypo'],
    ['fanuel', 'faneuil', 'sound'],
    ['duncan', 'dunkin', 'sound'],
    ['bar', 'car', 'none'],
    ['12', '120', 'none'],
    ['42nd', '52nd', 'none'],
  ] as const)('rates %j against %j as %s', (queryText, text, expectedMatch) => {
    expect(matchTexts(queryText, text)).toBe(WordMatch[expectedMatch]);
  });

  it('matches every word that is one edit away', () => {
    const wordArbitrary = fc.stringMatching(/^[ab]{4,6}$/);

    fc.assert(
      fc.property(wordArbitrary, wordArbitrary, (queryText, text) => {
        fc.pre(getEditDistance(queryText, text).steps === 1);
        expect(matchTexts(queryText, text)).toBeLessThanOrEqual(WordMatch.typo);
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});
