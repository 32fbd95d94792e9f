import type { Database } from '@shoreline/server/src/db/database';
import type { Coordinates } from '@shoreline/shared';
import { Router } from 'express';
import { sql } from 'kysely';
import { SAMPLE_START } from '../sample-region/landmarks';

/** About 300 m of latitude. */
const CELL_SIZE_DEG = 0.003;

export interface StartLocation extends Coordinates {
  regionName: string;
}

/** Returns the center of the grid cell with the most places in each region, newest region first. */
async function listStartLocations(db: Database): Promise<StartLocation[]> {
  const { rows } = await sql<StartLocation>`
    SELECT DISTINCT ON (regions.id)
      regions.name AS "regionName", avg(lat) AS lat, avg(lon) AS lon
    FROM regions JOIN places ON places.region_id = regions.id
    GROUP BY regions.id, floor(lat / ${CELL_SIZE_DEG}), floor(lon / ${CELL_SIZE_DEG})
    ORDER BY regions.id DESC, count(*) DESC
  `.execute(db);
  return rows.map(row =>
    row.regionName === 'sample' ? { ...row, ...SAMPLE_START } : row
  );
}

export function createStartLocationRouter({ db }: { db: Database }): Router {
  return Router().get('/dev/start-locations', async (_request, response) => {
    response.json({ locations: await listStartLocations(db) });
  });
}
