import { deserialize } from 'node:v8';
import { sql, type Kysely } from 'kysely';
import { replaceStreetTiles } from '../tables/streetTiles';

interface ReleasedTables {
  street_graphs: { region_id: number; data: Buffer };
}

async function rasterizeStoredStreets(db: Kysely<ReleasedTables>) {
  const graphs = db.selectFrom('street_graphs');
  for (const row of await graphs.select('region_id').execute()) {
    const { data } = await graphs
      .select('data')
      .where('region_id', '=', row.region_id)
      .executeTakeFirstOrThrow();
    await replaceStreetTiles(db, row.region_id, deserialize(data));
  }
}

export async function up(db: Kysely<ReleasedTables>): Promise<void> {
  await sql`
    ALTER TABLE regions
      ADD streets_version uuid NOT NULL DEFAULT gen_random_uuid(),
      ADD imported_at timestamptz,
      ADD sources jsonb;

    CREATE TABLE street_tiles (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      tile_id integer NOT NULL,
      cell_indexes bytea NOT NULL,
      PRIMARY KEY (tile_id, region_id)
    );

    -- Only an uncompressed value can be read in chunks in linear time.
    ALTER TABLE street_graphs ALTER data SET STORAGE EXTERNAL;
    UPDATE street_graphs SET data = data || ''::bytea;

    -- The load of one region must not scan the rows of the others.
    CREATE INDEX places_by_region ON places (region_id, id);
    DROP INDEX addresses_by_street;
    CREATE INDEX addresses_by_street ON addresses (region_id, street, min_number, max_number);
  `.execute(db);
  await rasterizeStoredStreets(db);
}
