import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE saved_places ADD COLUMN conflicts jsonb[];
    ALTER TABLE applied_changes ADD COLUMN is_rejected boolean NOT NULL DEFAULT false;
  `.execute(db);
}
