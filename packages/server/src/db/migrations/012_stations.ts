import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE transit_stops ADD COLUMN facts json NOT NULL DEFAULT '{}';

    CREATE TABLE transit_pathways (
      feed_id integer NOT NULL REFERENCES transit_feeds ON DELETE CASCADE,
      index integer NOT NULL,
      from_id text NOT NULL,
      to_id text NOT NULL,
      traversal_sec integer,
      step json NOT NULL,
      PRIMARY KEY (feed_id, index)
    );

    CREATE TABLE mapped_stops (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      refs json NOT NULL,
      facts json NOT NULL
    );
    CREATE INDEX ON mapped_stops (region_id);
  `.execute(db);
}
