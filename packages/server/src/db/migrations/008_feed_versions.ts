import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE transit_feeds
      ADD COLUMN first_service_day integer NOT NULL DEFAULT 0,
      DROP CONSTRAINT transit_feeds_name_key,
      ADD UNIQUE (name, first_service_day);

    ALTER TABLE transit_stops ADD COLUMN spoken_name text;

    ALTER TABLE transit_patterns ADD COLUMN shape json;
  `.execute(db);
}
