import { expect, it } from 'vitest';
import { GtfsRow } from '../GtfsRow';

it.each([
  ['12.0', '12'],
  ['012', '012'],
  ['1.10', '1.10'],
])('reads the platform_code %s as %s', (text, expectedCode) => {
  const row = new GtfsRow('stops.txt', 2, new Map([['platform_code', 0]]), [
    text,
  ]);

  expect(row.getCode('platform_code')).toBe(expectedCode);
});
