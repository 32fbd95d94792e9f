import { expect, it } from 'vitest';
import { getRetryDelayMs } from '../backoff';

it('doubles the delay from 2 s to at most 5 min', () => {
  expect([1, 2, 3, 9, 5000].map(getRetryDelayMs)).toEqual([
    2000, 4000, 8000, 300_000, 300_000,
  ]);
});
