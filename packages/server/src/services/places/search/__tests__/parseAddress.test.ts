import { describe, expect, it } from 'vitest';
import { parseAddress } from '../parseAddress';

describe('parseAddress', () => {
  it.each([
    ['12a main street', '12A', 'main street'],
    ['12 a street', '12', 'a street'],
    ['12 14 main street', '12-14', 'main street'],
    ['twenty one main street', '21', 'main street'],
    ['one hundred and five main street', '105', 'main street'],
    ['one hundred fifth avenue', '100', '5th avenue'],
    ['one oh five main street', '105', 'main street'],
    ['two thousand and ten main street', '2010', 'main street'],
    ['number 10 main street', '10', 'main street'],
    ['kerkstraat 12 bis', '12BIS', 'kerkstraat'],
    ['kerkstraat 7 bs', '7BS', 'kerkstraat'],
    ['kirkkokatu 12 b 7', '12B-7', 'kirkkokatu'],
    ['тверская 7а', '7А', 'тверская'],
  ])('reads %j as number %s of %j', (text, houseNumber, streetText) => {
    expect(parseAddress(text)).toContainEqual(
      expect.objectContaining({ houseNumber, streetText })
    );
  });

  it.each(['5th avenue', 'west 5th', 'west 42 st', 'main street', '7 11'])(
    'finds no address in %j',
    text => {
      expect(parseAddress(text)).toEqual([]);
    }
  );
});
