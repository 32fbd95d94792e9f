// The state of one realtime URL in PostgreSQL. All API processes share it, and it outlasts restarts and imports.

import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../../../db/database';
import type { MessageMetadata } from '../../../db/tables/transit';

/** A claim expires in case its process has ended. It is longer than a fetch can take. */
const CLAIM_TIMEOUT_MS = 10_000;

export interface StoredMessage extends MessageMetadata {
  bytes: Buffer;
}

export interface SourceState {
  urlHash: string;
  /** The end of the last fetch, or 0 before the first. */
  fetchedAtMs: number;
  refreshDelayMs: number;
  failureCount: number;
  message: StoredMessage | null;
}

/** No function rejects. While the database is unavailable or read-only, each process fetches for itself. */
export function createSourceStore(
  db: Database,
  logger: Logger,
  feedName: string,
  kind: string
) {
  const key = { feed_name: feedName, kind };
  /** The `fetched_at_ms` that this process last read or wrote. */
  let knownFetchedAtMs = 0;

  function logFailure({ message }: Error): null {
    logger.warn({ reason: message }, 'A query on realtime_sources failed');
    return null;
  }

  /** Returns null unless another process has written a state. */
  async function readChangedState(): Promise<SourceState | null> {
    const row = await db
      .selectFrom('realtime_sources')
      .selectAll()
      .where(({ and }) => and(key))
      .where('fetched_at_ms', '!=', knownFetchedAtMs)
      .executeTakeFirst()
      .catch(logFailure);
    if (!row) return null;
    knownFetchedAtMs = row.fetched_at_ms;
    const { message_bytes: bytes, message_metadata: metadata } = row;
    return {
      urlHash: row.url_hash,
      fetchedAtMs: row.fetched_at_ms,
      refreshDelayMs: row.refresh_delay_ms,
      failureCount: row.failure_count,
      message: bytes && metadata && { ...metadata, bytes },
    };
  }

  /** Returns false when another process is fetching, or has written a state since the last read. */
  async function claimFetch(urlHash: string, nowMs: number): Promise<boolean> {
    const row = await db
      .insertInto('realtime_sources')
      .values({
        ...key,
        region_id: db
          .selectFrom('transit_feeds')
          .select('region_id')
          .where('name', '=', feedName)
          .limit(1),
        url_hash: urlHash,
        claimed_at_ms: nowMs,
      })
      .onConflict(conflict =>
        conflict
          .columns(['feed_name', 'kind'])
          .doUpdateSet({ claimed_at_ms: nowMs })
          .where('realtime_sources.fetched_at_ms', '=', knownFetchedAtMs)
          .where(
            sql<boolean>`(abs(realtime_sources.claimed_at_ms - ${nowMs}) < ${CLAIM_TIMEOUT_MS}) IS NOT TRUE`
          )
      )
      .returning('kind')
      .executeTakeFirst()
      .catch(logFailure);
    return row !== undefined;
  }

  /** Also releases the claim. */
  async function writeState(state: SourceState): Promise<void> {
    const { message } = state;
    const result = await db
      .updateTable('realtime_sources')
      .set({
        url_hash: state.urlHash,
        claimed_at_ms: null,
        fetched_at_ms: state.fetchedAtMs,
        refresh_delay_ms: state.refreshDelayMs,
        failure_count: state.failureCount,
        message_bytes: message?.bytes ?? null,
        message_metadata:
          message && JSON.stringify({ ...message, bytes: undefined }),
      })
      .where(({ and }) => and(key))
      .execute()
      .catch(logFailure);
    if (result) knownFetchedAtMs = state.fetchedAtMs;
  }

  return { readChangedState, claimFetch, writeState };
}

export type SourceStore = ReturnType<typeof createSourceStore>;
