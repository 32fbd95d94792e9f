import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE places (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      id text COLLATE "C" NOT NULL,
      name text NOT NULL,
      category text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      address text NOT NULL,
      locality text NOT NULL,
      alternative_names jsonb NOT NULL,
      keywords jsonb NOT NULL,
      is_named boolean NOT NULL,
      is_notable boolean NOT NULL,
      entrances jsonb NOT NULL,
      street_polyline text NOT NULL,
      PRIMARY KEY (id, region_id)
    );

    CREATE TABLE addresses (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      id text COLLATE "C" NOT NULL,
      name text NOT NULL,
      street text COLLATE "C" NOT NULL,
      house_number text NOT NULL,
      min_number integer NOT NULL,
      max_number integer NOT NULL,
      locality text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      entrances jsonb NOT NULL,
      PRIMARY KEY (id, region_id)
    );
    CREATE INDEX addresses_by_street ON addresses (street, min_number, max_number);
    -- The default quadtree fails with "getQuadrant: impossible case" on points 1e-6 apart.
    CREATE INDEX addresses_by_position ON addresses USING spgist (point(lon, lat) kd_point_ops);

    CREATE TABLE localities (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      name text NOT NULL,
      PRIMARY KEY (region_id, name)
    );
  `.execute(db);
}
