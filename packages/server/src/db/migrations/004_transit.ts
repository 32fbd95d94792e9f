import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE transit_feeds (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      name text NOT NULL UNIQUE,
      time_zone text NOT NULL,
      last_service_day integer NOT NULL,
      agencies json NOT NULL,
      realtime_config json NOT NULL
    );

    CREATE TABLE transit_stops (
      feed_id integer NOT NULL REFERENCES transit_feeds ON DELETE CASCADE,
      id text NOT NULL,
      kind text NOT NULL CHECK (kind IN ('stop', 'station', 'entrance')),
      name text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      parent_id text,
      platform_code text,
      is_step_free boolean NOT NULL,
      pathway_access json,
      transfer_rules json NOT NULL,
      PRIMARY KEY (feed_id, id)
    );

    CREATE INDEX ON transit_stops (lat, lon);

    CREATE TABLE transit_routes (
      feed_id integer NOT NULL REFERENCES transit_feeds ON DELETE CASCADE,
      id text NOT NULL,
      agency_id text NOT NULL,
      short_name text NOT NULL,
      long_name text NOT NULL,
      route_type integer NOT NULL,
      color text,
      PRIMARY KEY (feed_id, id)
    );

    CREATE TABLE transit_calendars (
      feed_id integer NOT NULL REFERENCES transit_feeds ON DELETE CASCADE,
      id text NOT NULL,
      weekday_mask integer NOT NULL,
      start_day integer NOT NULL,
      end_day integer NOT NULL,
      added_days json NOT NULL,
      removed_days json NOT NULL,
      PRIMARY KEY (feed_id, id)
    );

    CREATE TABLE transit_patterns (
      feed_id integer NOT NULL REFERENCES transit_feeds ON DELETE CASCADE,
      index integer NOT NULL,
      route_id text NOT NULL,
      direction_id integer,
      headsign text NOT NULL,
      calls json NOT NULL,
      timings json NOT NULL,
      PRIMARY KEY (feed_id, index)
    );
  `.execute(db);
}
