import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE regions (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      name text NOT NULL UNIQUE,
      import_version uuid NOT NULL,
      has_streets boolean NOT NULL DEFAULT false,
      min_lat double precision NOT NULL,
      min_lon double precision NOT NULL,
      max_lat double precision NOT NULL,
      max_lon double precision NOT NULL
    )
  `.execute(db);
}
