import type { DatabaseConnection } from '@shoreline/server/src/db/database';
import { sql } from 'kysely';
import { importSampleRegion } from '../sample-region';

const SAMPLE_FEED_ORIGIN_PATTERN = 'http://[^/]+(?=/dev/sample-feed/)';

/**
 * Imports the sample region into a database that has no region. Otherwise points
 * the sample's stored realtime URLs at `apiUrl`, since PORT can differ between runs.
 */
export async function prepareSampleRegion(
  connection: DatabaseConnection,
  { apiUrl, nowMs }: { apiUrl: string; nowMs: number }
): Promise<void> {
  const { db } = connection;
  const region = await db.selectFrom('regions').select('id').executeTakeFirst();
  if (!region) {
    await importSampleRegion(connection, { apiUrl, nowMs });
    return;
  }
  await sql`
    UPDATE transit_feeds
    SET realtime_config = regexp_replace(realtime_config::text, ${SAMPLE_FEED_ORIGIN_PATTERN}, ${apiUrl}, 'g')::jsonb
    WHERE realtime_config::text ~ ${SAMPLE_FEED_ORIGIN_PATTERN}
  `.execute(db);
}
