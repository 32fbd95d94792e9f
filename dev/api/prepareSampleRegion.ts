import {
  connectDatabase,
  type Database,
} from '@shoreline/server/src/db/database';
import { sql } from 'kysely';
import { importSampleRegion } from '../sample-region';

const SAMPLE_FEED_ORIGIN_PATTERN = 'http://[^/]+(?=/dev/sample-feed/)';

async function updateSampleFeedUrls(db: Database, apiUrl: string) {
  await sql`
    UPDATE transit_feeds
    SET realtime_config = regexp_replace(realtime_config::text, ${SAMPLE_FEED_ORIGIN_PATTERN}, ${apiUrl}, 'g')::jsonb
    WHERE realtime_config::text ~ ${SAMPLE_FEED_ORIGIN_PATTERN}
  `.execute(db);
}

/**
 * Imports the sample region into a database that has no region. Otherwise points
 * the sample's stored realtime URLs at `apiUrl`, since PORT can differ between runs.
 */
export async function prepareSampleRegion(
  databaseUrl: string,
  { apiUrl, nowMs }: { apiUrl: string; nowMs: number }
): Promise<void> {
  const connection = connectDatabase(databaseUrl);
  const { db } = connection;
  try {
    const region = await db
      .selectFrom('regions')
      .select('id')
      .executeTakeFirst();
    if (region) await updateSampleFeedUrls(db, apiUrl);
    else await importSampleRegion(connection, { apiUrl, nowMs });
  } finally {
    await db.destroy();
  }
}
