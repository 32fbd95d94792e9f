import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE street_graphs (
      region_id integer PRIMARY KEY REFERENCES regions ON DELETE CASCADE,
      format_version integer NOT NULL,
      data bytea NOT NULL
    )
  `.execute(db);
}
