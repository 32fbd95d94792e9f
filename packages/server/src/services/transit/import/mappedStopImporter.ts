// Imports what OpenStreetMap says about the equipment of stops.

import type { StopFacts } from '@shoreline/shared';
import { listTagValues } from '../../osm/tagValues';
import type { OsmNode, OsmTags } from '../../osm/types';
import type { ImportContext } from '../../regions/types';

const REF_KEYS = ['ref', 'gtfs:stop_id', 'gtfs_id', 'naptan:AtcoCode'];

/** `separate` means that the object exists and is an element of its own. */
function parsePresence(value: string | undefined): boolean | undefined {
  if (value === 'yes' || value === 'separate') return true;
  return value === 'no' ? false : undefined;
}

function parseStopFacts(tags: OsmTags): StopFacts {
  return {
    hasShelter: parsePresence(tags.shelter),
    hasPole: parsePresence(tags.pole),
    hasBench: parsePresence(tags.bench),
    hasTactilePaving: parsePresence(tags.tactile_paving),
  };
}

function isStop(tags: OsmTags): boolean {
  return tags.highway === 'bus_stop' || tags.public_transport === 'platform';
}

export function createMappedStopImporter() {
  const nodes: OsmNode[] = [];
  return {
    addNode(node: OsmNode): void {
      if (isStop(node.tags)) nodes.push(node);
    },
    addWay(): void {},
    addRelation(): void {},
    async importStops(context: ImportContext): Promise<void> {
      const { db, regionId } = context;
      await db
        .deleteFrom('mapped_stops')
        .where('region_id', '=', regionId)
        .execute();
      await context.copyRows(
        'mapped_stops',
        ['region_id', 'lat', 'lon', 'refs', 'facts'],
        nodes.map(({ lat, lon, tags }) => [
          regionId,
          lat,
          lon,
          JSON.stringify(listTagValues(tags, REF_KEYS)),
          JSON.stringify(parseStopFacts(tags)),
        ])
      );
    },
  };
}
