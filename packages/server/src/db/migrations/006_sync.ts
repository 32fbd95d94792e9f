import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Phones choose the ids, so every key includes user_id.
    CREATE TABLE saved_places (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      place jsonb NOT NULL,
      label text NOT NULL,
      note text NOT NULL,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      is_deleted boolean NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE UNIQUE INDEX ON saved_places (user_id, (place ->> 'id'));

    CREATE TABLE recent_destinations (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      list_index smallint NOT NULL,
      id uuid NOT NULL,
      place jsonb NOT NULL,
      used_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, list_index)
    );

    CREATE TABLE applied_changes (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      change_id uuid NOT NULL,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      PRIMARY KEY (user_id, change_id)
    );
    CREATE INDEX ON applied_changes (user_id, sequence_number);
  `.execute(db);
}
