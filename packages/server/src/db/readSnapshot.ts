import pLimit from 'p-limit';
import type { Database } from './database';

/** A snapshot holds its connection for seconds. The rest of the pool stays available to requests. */
const limitConcurrency = pLimit(4);

/**
 * Runs the queries of `readData` on one state of the database. `readData` must use
 * only `snapshot`: a wait for another snapshot or connection can deadlock.
 */
export function readSnapshot<Result>(
  db: Database,
  readData: (snapshot: Database) => Promise<Result>
): Promise<Result> {
  return limitConcurrency(() =>
    db.transaction().setIsolationLevel('repeatable read').execute(readData)
  );
}
