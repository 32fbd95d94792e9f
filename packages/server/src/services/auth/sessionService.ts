import { randomBytes } from 'node:crypto';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import type { AppDependencies } from '../../dependencies';
import type { Session } from '../../http/endpoint';
import { hashLookupKey } from './hashing';

const TOKEN_BYTE_COUNT = 32;
const DAY_MS = 24 * 60 * 60_000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** A session's expiry is written at most this often, so other requests only read. */
const RENEWAL_INTERVAL_MS = DAY_MS;

export function createUnauthorizedError(): ApiError {
  return new ApiError(
    'unauthorized',
    'The session token is unknown, expired or revoked'
  );
}

export function createSessionService({
  db,
  pool,
  clock,
  logger,
}: AppDependencies) {
  function getNewExpiry(): Date {
    return new Date(clock.getNowMs() + SESSION_LIFETIME_MS);
  }

  /** Creates a session and returns its token, of which only a hash is stored. */
  async function issueToken(transaction: Database, userId: string) {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await transaction
      .insertInto('sessions')
      .values({
        user_id: userId,
        token_hash: hashLookupKey(token),
        expires_at: getNewExpiry(),
      })
      .execute();
    return token;
  }

  /** The session is valid without the renewal, so a read-only or full database does not fail the request. */
  async function renewSession(sessionId: string, expiresAt: Date) {
    await db
      .updateTable('sessions')
      .set({ expires_at: expiresAt })
      .where('id', '=', sessionId)
      .execute()
      .catch(error => logger.warn({ err: error }, 'Session renewal failed'));
  }

  /**
   * Runs on every request, uncached, so that a revocation applies to all
   * processes at once. It uses the pool because Kysely cannot prepare statements.
   */
  async function requireSession(token: string): Promise<Session> {
    const { rows } = await pool.query<Session & { expiresAt: Date }>({
      name: 'find-session',
      text: 'SELECT id, user_id AS "userId", expires_at AS "expiresAt" FROM sessions WHERE token_hash = $1',
      values: [hashLookupKey(token)],
    });
    const row = rows.at(0);
    if (!row || row.expiresAt.getTime() <= clock.getNowMs()) {
      throw createUnauthorizedError();
    }
    const newExpiry = getNewExpiry();
    if (newExpiry.getTime() - row.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
      await renewSession(row.id, newExpiry);
    }
    return { id: row.id, userId: row.userId };
  }

  async function revokeSession(sessionId: string): Promise<void> {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  }

  return { issueToken, requireSession, revokeSession };
}

export type SessionService = ReturnType<typeof createSessionService>;
