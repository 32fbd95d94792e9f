import { sql, type Kysely } from 'kysely';

/** The table is unlogged, because its messages would otherwise add gigabytes of WAL a day. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE UNLOGGED TABLE realtime_sources (
      region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
      feed_name text NOT NULL,
      kind text NOT NULL,
      url_hash text NOT NULL,
      claimed_at_ms double precision,
      fetched_at_ms double precision NOT NULL DEFAULT 0,
      refresh_delay_ms double precision NOT NULL DEFAULT 0,
      failure_count integer NOT NULL DEFAULT 0,
      message_bytes bytea,
      message_metadata json,
      PRIMARY KEY (feed_name, kind)
    )
  `.execute(db);
}
