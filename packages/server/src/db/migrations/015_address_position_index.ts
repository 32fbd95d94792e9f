import { sql, type Kysely } from 'kysely';

/** A B-tree over bands of latitude takes half as long as a k-d tree to fill during an import. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    DROP INDEX addresses_by_position;
    CREATE INDEX addresses_by_position ON addresses (region_id, floor(lat * 1000), lon);
  `.execute(db);
}
