import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts';
import type { PlaceTables } from './tables/places';
import type { RegionTables, StreetTables } from './tables/regions';
import type { SyncTables } from './tables/sync';
import type { TransitTables } from './tables/transit';

const CONNECTION_TIMEOUT_MS = 5000;

export type Tables = AccountTables &
  PlaceTables &
  RegionTables &
  StreetTables &
  SyncTables &
  TransitTables;
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  db: Database;
  /** The pool under `db`, for COPY and the rate limiter. `db.destroy()` ends it. */
  pool: pg.Pool;
}

export function connectDatabase(databaseUrl: string): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // The pool discards a client whose connection is lost, and the query in
  // progress rejects. Without listeners, the error events would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
}
