// Buildings and water for the preview's map. An import stores neither, so they are read from the region's source.

import { existsSync } from 'node:fs';
import type { Database } from '@shoreline/server/src/db/database';
import { readOsmFile } from '@shoreline/server/src/services/osm/readOsmFile';
import type {
  OsmRelation,
  OsmTags,
  OsmWay,
} from '@shoreline/server/src/services/osm/types';
import type {
  BoundingBox,
  Region,
} from '@shoreline/server/src/services/regions/types';
import type { Coordinates } from '@shoreline/shared';
import { SAMPLE_REGION_NAME } from '../sample-region';
import { createSampleAreas } from '../sample-region/mapAreas';

/** The outer rings of each type of area. */
export type MapAreas = Record<'buildings' | 'water', Coordinates[][]>;

function getAreaType(tags: OsmTags): keyof MapAreas | null {
  if (tags.natural === 'water' || tags.leisure === 'swimming_pool')
    return 'water';
  return tags.building && tags.location !== 'underground' ? 'buildings' : null;
}

async function readAreas(
  filePath: string,
  clipBounds?: BoundingBox
): Promise<MapAreas> {
  const elements: (OsmWay | OsmRelation)[] = [];
  function addElement(element: OsmWay | OsmRelation): void {
    if (getAreaType(element.tags)) elements.push(element);
  }
  const geometry = await readOsmFile(filePath, {
    collectors: [{ addNode() {}, addWay: addElement, addRelation: addElement }],
    clipBounds,
  });
  const listRings = (type: keyof MapAreas) =>
    elements
      .filter(({ tags }) => getAreaType(tags) === type)
      .flatMap(element =>
        'nodeIds' in element
          ? [element.nodeIds]
          : geometry.getOuterRings(element)
      )
      .map(nodeIds =>
        nodeIds.flatMap(nodeId => geometry.getNodeCoordinates(nodeId) ?? [])
      )
      .filter(ring => ring.length > 2);
  return { buildings: listRings('buildings'), water: listRings('water') };
}

/** Returns no areas for a region whose source is a URL or a deleted file. */
export async function loadMapAreas(
  db: Database,
  region: Region
): Promise<MapAreas> {
  if (region.name === SAMPLE_REGION_NAME) return createSampleAreas();
  const { sources } = await db
    .selectFrom('regions')
    .select('sources')
    .where('id', '=', region.id)
    .executeTakeFirstOrThrow();
  return sources?.osm && existsSync(sources.osm.source)
    ? readAreas(sources.osm.source, sources.osm.clipBounds)
    : { buildings: [], water: [] };
}
