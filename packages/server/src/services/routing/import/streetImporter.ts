import type { OsmCollector, OsmGeometry } from '../../osm/types';
import type {
  BoundingBox,
  ImportContext,
  ImportSummary,
} from '../../regions/types';
import type { StreetData } from '../graph/streetData';
import { saveStreetData } from '../graph/streetStore';
import { createStreetCollector } from './streetCollector';

const STAGE_NAME = 'Building the street graph';

interface StreetImporter extends OsmCollector {
  /** Replaces the region's stored street graph. */
  importStreets(
    context: ImportContext,
    geometry: OsmGeometry
  ): Promise<ImportSummary & { bounds: BoundingBox }>;
}

function countStreetElements({
  ways,
  wayByEdge,
  attributesByNode,
}: StreetData): ImportSummary['countByLabel'] {
  const nodes = [...attributesByNode.values()];
  return {
    'walkable edges': wayByEdge.filter(way => ways[way].isWalkable).length,
    crossings: nodes.filter(node => node.crossing).length,
    staircases: ways.filter(way => way.stairs).length,
    elevators: nodes.filter(node => node.isElevator).length,
  };
}

export function createStreetImporter(): StreetImporter {
  const { buildStreets, ...collector } = createStreetCollector();
  return {
    ...collector,
    async importStreets(context, geometry) {
      context.reportProgress(STAGE_NAME, 0);
      const { data, bounds } = buildStreets(geometry);
      await saveStreetData(context.db, context.regionId, data);
      context.reportProgress(STAGE_NAME, 1);
      return {
        countByLabel: countStreetElements(data),
        warnings: [],
        bounds,
      };
    },
  };
}
