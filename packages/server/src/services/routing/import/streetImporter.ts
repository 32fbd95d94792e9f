import type { OsmCollector, OsmGeometry } from '../../osm/types';
import type {
  BoundingBox,
  ImportContext,
  ImportSummary,
} from '../../regions/types';
import type { StreetData } from '../graph/streetData';
import { saveStreetData } from '../graph/streetStore';
import { createStreetCollector } from './streetCollector';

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
    'Walkable edges': wayByEdge.filter(way => ways[way].isWalkable).length,
    Crossings: nodes.filter(node => node.crossing).length,
    Staircases: ways.filter(way => way.stairs).length,
    Elevators: nodes.filter(node => node.isElevator).length,
  };
}

export function createStreetImporter(): StreetImporter {
  const { buildStreets, ...collector } = createStreetCollector();
  return {
    ...collector,
    async importStreets(context, geometry) {
      context.reportProgress('Streets', 0);
      const { data, bounds } = buildStreets(geometry);
      await saveStreetData(context.db, context.regionId, data);
      context.reportProgress('Streets', 1);
      return {
        countByLabel: countStreetElements(data),
        warnings: [],
        bounds,
      };
    },
  };
}
