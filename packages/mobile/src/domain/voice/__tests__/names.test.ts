import { describe, expect, it } from 'vitest';
import { filterByStopName, filterMentionedNames } from '../names';

describe('filterByStopName', () => {
  it.each([
    ['kendall square', ['Kendall/MIT']],
    ['union square station', ['Union Sq']],
    ['harvard square', []],
  ])('matches "%s" to %j', (spokenName, expectedNames) => {
    const names = ['Harvard Avenue', 'Kendall/MIT', 'Union', 'Union Sq'];

    expect(filterByStopName(names, spokenName, name => name)).toEqual(
      expectedNames
    );
  });
});

describe('filterMentionedNames', () => {
  it('omits duplicates, absent names and parts of longer names', () => {
    expect(
      filterMentionedNames(
        ['Quay', 'Quay Road', 'Quay Road', 'Mill Lane'],
        'Turn left onto Quay Road.'
      )
    ).toEqual(['Quay Road']);
  });
});
