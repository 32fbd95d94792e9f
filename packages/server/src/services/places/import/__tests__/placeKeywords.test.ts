import { expect, it } from 'vitest';
import { listKeywords } from '../placeKeywords';

it('ignores a kind tag that holds the name of another place', () => {
  const tags = { amenity: 'library', office: 'Harbor General Hospital' };

  expect(listKeywords(tags)).toEqual(['library']);
});
