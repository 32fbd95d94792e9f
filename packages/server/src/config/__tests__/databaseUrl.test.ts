import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../databaseUrl';

it.each([undefined, '', ' '])(
  'uses the local database when DATABASE_URL is %j',
  value => {
    expect(getDatabaseUrl({ DATABASE_URL: value })).toBe(
      'postgres://postgres@127.0.0.1:5432/shoreline'
    );
  }
);
