import { expect, it } from 'vitest';
import { listQueryVariants } from '../search/queryVariants';

const LOCALITIES = new Set(['seaton']);

it('reads a city that repeats a word of the street as the locality', () => {
  const variants = listQueryVariants('12 Seaton Road, Seaton', LOCALITIES);

  expect(variants).toMatchObject([
    { text: '12 seaton road', localities: ['seaton'] },
  ]);
});

it('returns a variant for a query that only repeats a city', () => {
  expect(listQueryVariants('seaton '.repeat(10), LOCALITIES)).toHaveLength(1);
});
