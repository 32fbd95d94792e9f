import type { RouteRecord } from '../../../db/tables/feedRecords';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsFile } from './parseRows';

const ROUTES_FILE: GtfsFile = {
  name: 'routes.txt',
  requiredColumns: ['route_id', 'route_type'],
};

function parseColor(text: string): string | null {
  const match = /^#?([0-9a-f]{6})$/i.exec(text);
  return match && `#${match[1].toUpperCase()}`;
}

export async function readRoutes(
  archive: GtfsArchive,
  defaultAgencyId: string
): Promise<Map<string, RouteRecord>> {
  const { recordById } = await archive.readRecords(ROUTES_FILE, row => ({
    id: row.getRequiredText('route_id'),
    agencyId: row.getText('agency_id') || defaultAgencyId,
    shortName: row.getName('route_short_name'),
    longName: row.getName('route_long_name'),
    routeType: row.getInteger('route_type'),
    color: parseColor(row.getText('route_color')),
  }));
  return recordById;
}
