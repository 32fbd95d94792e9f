import { describe, expect, it } from 'vitest';
import { createUniqueLabel } from '../labels';

describe('createUniqueLabel', () => {
  it.each([
    ['an unused label', 'Home', ['Work'], 'Home'],
    ['a duplicate', 'Home', ['Home'], 'Home (2)'],
    ['a third duplicate', 'Home', ['Home', 'Home (2)'], 'Home (3)'],
    ['a gap in the ordinals', 'Home', ['Home', 'Home (3)'], 'Home (2)'],
    ['other case and spaces', '  hOME ', ['Home', 'HOME (2)'], 'hOME (3)'],
    ['another Unicode form', 'Café', ['Cafe\u0301'], 'Café (2)'],
  ])('resolves %s', (_caseName, label, otherLabels, expectedLabel) => {
    expect(createUniqueLabel(label, otherLabels)).toBe(expectedLabel);
  });

  it('keeps the second and third duplicate of a 60-character label at 60 characters', () => {
    const label = 'a'.repeat(60);

    const secondLabel = createUniqueLabel(label, [label]);
    const thirdLabel = createUniqueLabel(label, [label, secondLabel]);

    expect(secondLabel).toBe(`${'a'.repeat(56)} (2)`);
    expect(thirdLabel).toBe(`${'a'.repeat(56)} (3)`);
  });

  it('does not split a surrogate pair', () => {
    const label = `${'a'.repeat(55)}🏠bc`;

    expect(createUniqueLabel(label, [label])).toBe(`${'a'.repeat(55)} (2)`);
  });
});
