import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      is_email_confirmed boolean NOT NULL,
      password_hash text,
      created_at timestamptz NOT NULL,
      locale text NOT NULL,
      speech_rate double precision NOT NULL,
      verbosity text NOT NULL,
      units text NOT NULL,
      route_preferences jsonb NOT NULL,
      explore_categories text[] NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE one_time_codes (
      email_hash text NOT NULL,
      purpose text NOT NULL,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (email_hash, purpose)
    );

    -- rate-limiter-flexible dictates these columns and their order.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    CREATE TABLE subscriptions (
      platform text NOT NULL,
      purchase_id text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      status text NOT NULL,
      expires_at timestamptz,
      next_check_at timestamptz,
      PRIMARY KEY (platform, purchase_id)
    );
    CREATE INDEX ON subscriptions (user_id);
  `.execute(db);
}
