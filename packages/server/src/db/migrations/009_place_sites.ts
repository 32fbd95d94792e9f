import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE places
      ADD COLUMN street text NOT NULL DEFAULT '',
      ADD COLUMN site_type text NOT NULL DEFAULT 'building',
      ADD COLUMN outline_polylines jsonb NOT NULL DEFAULT '[]';
    UPDATE places SET site_type = category
      WHERE category IN ('park', 'street', 'neighborhood');

    CREATE TABLE address_ranges (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      street text COLLATE "C" NOT NULL,
      is_number_first boolean NOT NULL,
      min_number integer NOT NULL,
      max_number integer NOT NULL,
      number_step integer NOT NULL,
      locality text NOT NULL,
      polyline text NOT NULL
    );
    CREATE INDEX address_ranges_by_street ON address_ranges (region_id, street, min_number);
  `.execute(db);
}
