import { describe, expect, it } from 'vitest';
import { assembleRings } from '../assembleRings';

describe('assembleRings', () => {
  it('joins ways in any order and direction', () => {
    expect(
      assembleRings([
        [1, 2],
        [4, 3],
        [1, 4],
        [2, 3],
      ])
    ).toEqual([[1, 2, 3, 4, 1]]);
  });

  it('keeps closed rings that touch separate', () => {
    const rings = [
      [1, 2, 3, 1],
      [1, 4, 5, 1],
    ];

    expect(assembleRings(rings)).toEqual(rings);
  });

  it('extends an open ring at both ends when a way is missing', () => {
    expect(assembleRings([[2, 3], [], [1, 2], [3, 4]])).toEqual([[1, 2, 3, 4]]);
  });
});
