// Retains the OSM elements that routing needs and assembles them into StreetData.

import {
  createPlaneProjection,
  obstacleSchema,
  projectCoordinates,
  toCoordinates,
  type Coordinates,
  type Obstacle,
} from '@shoreline/shared';
import type {
  OsmCollector,
  OsmGeometry,
  OsmRelation,
  OsmWay,
} from '../../osm/types';
import { getBoundsAround } from '../../regions/boundingBox';
import { RegionImportError, type BoundingBox } from '../../regions/types';
import type {
  NodeAttributes,
  StreetData,
  WayAttributes,
} from '../graph/streetData';
import { createStreetGraph } from '../graph/streetGraph';
import {
  assignAreas,
  assignAreaSchedules,
  locateAreas,
  parseAreaTags,
  type SourceArea,
} from './areas';
import {
  createBoundaryCollector,
  type BoundaryCollector,
} from './boundaryCollector';
import { parseObstacle, parseSurfaceEdge } from './boundaryTags';
import {
  buildEdges,
  generateCoordinates,
  splitAtMissingNodes,
  type SourceWay,
} from './buildEdges';
import { hasSignalTags, isJunctionSignal } from './commonTags';
import { matchSidewalks } from './matchSidewalks';
import { parseNodeTags } from './nodeTags';
import {
  markNodesNearSignal,
  markSignalJunctions,
  resolveCrossings,
} from './resolveCrossings';
import { assignSquares, isOpenSquare } from './squares';
import { parseWayTags } from './wayTags';

/** Buildings beside the outermost street are inside the region. */
const COVERAGE_MARGIN_M = 100;

interface StreetSource {
  ways: SourceWay[];
  areas: SourceArea[];
  /** The node ids of each square's outline. */
  squareRings: number[][];
  obstacles: BoundaryCollector<Obstacle>;
  surfaceEdges: BoundaryCollector<'curb' | 'grass'>;
  signals: Coordinates[];
  junctionSignals: Coordinates[];
  attributesByNodeId: Map<number, NodeAttributes>;
}

interface AssembledStreets {
  data: StreetData;
  bounds: BoundingBox;
}

interface StreetCollector extends OsmCollector {
  /** Throws a RegionImportError when no way is walkable. */
  buildStreets(geometry: OsmGeometry): AssembledStreets;
}

function assembleStreets(
  source: StreetSource,
  geometry: OsmGeometry
): AssembledStreets {
  const ways = source.ways.flatMap(way => splitAtMissingNodes(way, geometry));
  const walkableWays = ways.filter(way => way.attributes.isWalkable);
  if (walkableWays.length === 0) {
    throw new RegionImportError(
      'The OSM data has no walkable ways. Check --osm and --bbox.'
    );
  }
  const bounds = getBoundsAround(
    generateCoordinates(walkableWays, geometry),
    COVERAGE_MARGIN_M
  );
  const projection = createPlaneProjection({
    lat: (bounds.minLat + bounds.maxLat) / 2,
    lon: (bounds.minLon + bounds.maxLon) / 2,
  });
  const data = {
    ...buildEdges(ways, source.attributesByNodeId, geometry, projection),
    areas: locateAreas(source.areas, geometry),
    obstacles: source.obstacles.buildBoundaries(geometry, projection),
  };
  // These passes write through the graph into the arrays of `data`.
  const graph = createStreetGraph(data);
  matchSidewalks(graph);
  assignAreas(graph);
  assignAreaSchedules(graph, source.areas, geometry);
  assignSquares(
    graph,
    source.squareRings,
    source.surfaceEdges.buildBoundaries(geometry, projection),
    geometry
  );
  resolveCrossings(graph);
  markSignalJunctions(
    graph,
    source.junctionSignals.map(signal => projectCoordinates(projection, signal))
  );
  for (const signal of source.signals) {
    markNodesNearSignal(graph, projectCoordinates(projection, signal));
  }
  return { data, bounds };
}

export function createStreetCollector(): StreetCollector {
  const source: StreetSource = {
    ways: [],
    areas: [],
    squareRings: [],
    obstacles: createBoundaryCollector(obstacleSchema.options, parseObstacle),
    surfaceEdges: createBoundaryCollector(['curb', 'grass'], parseSurfaceEdge),
    signals: [],
    junctionSignals: [],
    attributesByNodeId: new Map(),
  };
  const multipolygons: OsmRelation[] = [];
  // Ways with equal attributes share one object, which is stored once.
  const wayAttributesByJson = new Map<string, WayAttributes>();

  function addWay({ nodeIds, tags }: Omit<OsmWay, 'id'>): void {
    const isClosed = nodeIds[0] === nodeIds[nodeIds.length - 1];
    const area = isClosed && parseAreaTags(tags);
    if (area) source.areas.push({ ...area, nodeIds });
    if (isClosed && isOpenSquare(tags)) source.squareRings.push(nodeIds);

    const parsedAttributes = parseWayTags(tags);
    if (!parsedAttributes) return;
    const json = JSON.stringify(parsedAttributes);
    const attributes = wayAttributesByJson.get(json) ?? parsedAttributes;
    // Each flight of stairs keeps its own object, because its identity decides whether steps are summed.
    if (!attributes.stairs) wayAttributesByJson.set(json, attributes);
    source.ways.push({ attributes, nodeIds });
  }

  return {
    addWay(way) {
      source.obstacles.addWay(way);
      source.surfaceEdges.addWay(way);
      addWay(way);
    },
    addNode(node) {
      const attributes = parseNodeTags(node.tags);
      if (attributes) source.attributesByNodeId.set(node.id, attributes);
      if (hasSignalTags(node.tags)) source.signals.push(toCoordinates(node));
      if (isJunctionSignal(node.tags)) {
        source.junctionSignals.push(toCoordinates(node));
      }
    },
    addRelation(relation) {
      source.obstacles.addRelation(relation);
      source.surfaceEdges.addRelation(relation);
      const { tags } = relation;
      const isRelevant = tags.highway === 'pedestrian' || parseAreaTags(tags);
      if (tags.type === 'multipolygon' && isRelevant) {
        multipolygons.push(relation);
      }
    },
    buildStreets(geometry) {
      for (const relation of multipolygons) {
        for (const nodeIds of geometry.getOuterRings(relation)) {
          addWay({ nodeIds, tags: { ...relation.tags, area: 'yes' } });
        }
      }
      return assembleStreets(source, geometry);
    },
  };
}
