import { describe, expect, it } from 'vitest';
import { coordinatesQuerySchema, createTextSchema } from '../primitives';

describe('coordinatesQuerySchema', () => {
  it('parses padded numbers', () => {
    expect(coordinatesQuerySchema.parse({ lat: ' 42.5 ', lon: '-71' })).toEqual(
      { lat: 42.5, lon: -71 }
    );
  });

  it.each(['', ' ', 'north', '91'])('rejects lat "%s"', lat => {
    expect(coordinatesQuerySchema.safeParse({ lat, lon: '0' }).success).toBe(
      false
    );
  });
});

describe('createTextSchema', () => {
  it('accepts a surrogate pair', () => {
    expect(createTextSchema(10).parse(' \u{20BB7} ')).toBe('\u{20BB7}');
  });

  it.each(['a\0', 'a\ud800'])(
    'rejects %j, which PostgreSQL cannot store',
    text => {
      expect(createTextSchema(10).safeParse(text).success).toBe(false);
    }
  );
});
