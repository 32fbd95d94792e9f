// Splits OSM ways into edges at junctions and at nodes with attributes.

import assert from 'node:assert';
import {
  projectCoordinates,
  type Coordinates,
  type PlaneProjection,
  type Side,
} from '@shoreline/shared';
import { sum } from 'd3-array';
import type { OsmGeometry } from '../../osm/types';
import {
  NO_INDEX,
  SIDEWALK_STATES,
  type NodeAttributes,
  type StreetData,
  type WayAttributes,
} from '../graph/streetData';

const ROW_HEIGHT_DEG = 0.001;

export interface SourceWay {
  attributes: WayAttributes;
  nodeIds: number[];
}

interface Edge extends SourceWay {
  start: Coordinates;
}

/** Returns the parts of a way whose nodes are all in the extract, so that no edge spans a gap. */
export function splitAtMissingNodes(
  { attributes, nodeIds }: SourceWay,
  geometry: OsmGeometry
): SourceWay[] {
  const parts: number[][] = [[]];
  nodeIds.forEach((id, index) => {
    if (id === nodeIds[index - 1]) return;
    if (geometry.getNodeCoordinates(id)) parts[parts.length - 1].push(id);
    else parts.push([]);
  });
  // A whole way shares its array, to save memory.
  if (parts[0].length === nodeIds.length) parts[0] = nodeIds;
  return parts
    .filter(part => part.length > 1)
    .map(part => ({ attributes, nodeIds: part }));
}

function requireCoordinates(geometry: OsmGeometry, nodeId: number) {
  const coordinates = geometry.getNodeCoordinates(nodeId);
  assert(coordinates, 'A way was not split at a missing node');
  return coordinates;
}

/** Yields the nodes of `ways` one at a time, since a city has millions. */
export function* generateCoordinates(ways: SourceWay[], geometry: OsmGeometry) {
  for (const { nodeIds } of ways) {
    for (const id of nodeIds) yield requireCoordinates(geometry, id);
  }
}

function findSharedNodeIds(ways: SourceWay[]): Set<number> {
  const sortedIds = new Float64Array(sum(ways, way => way.nodeIds.length));
  let offset = 0;
  for (const { nodeIds } of ways) {
    sortedIds.set(nodeIds, offset);
    offset += nodeIds.length;
  }
  sortedIds.sort();
  return new Set(sortedIds.filter((id, index) => id === sortedIds[index + 1]));
}

function splitWays(
  ways: SourceWay[],
  attributesByNodeId: Map<number, NodeAttributes>,
  geometry: OsmGeometry
): Edge[] {
  const sharedNodeIds = findSharedNodeIds(ways);
  const edges: Edge[] = [];
  for (const { attributes, nodeIds } of ways) {
    let startIndex = 0;
    for (let index = 1; index < nodeIds.length; index += 1) {
      const id = nodeIds[index];
      const isLast = index === nodeIds.length - 1;
      if (isLast || sharedNodeIds.has(id) || attributesByNodeId.has(id)) {
        edges.push({
          attributes,
          nodeIds: nodeIds.slice(startIndex, index + 1),
          start: requireCoordinates(geometry, nodeIds[startIndex]),
        });
        startIndex = index;
      }
    }
  }
  return edges;
}

/** Orders edges in west-to-east rows, so that a search reads neighboring array elements. */
function compareByLocation(
  { start: first }: Edge,
  { start: second }: Edge
): number {
  const rowDifference =
    Math.floor(first.lat / ROW_HEIGHT_DEG) -
    Math.floor(second.lat / ROW_HEIGHT_DEG);
  return rowDifference || first.lon - second.lon;
}

/** Numbers the distinct `values` in order of first appearance. */
function enumerateValues<Value>(values: Value[]) {
  const indexByValue = new Map<Value, number>();
  const indexes = Uint32Array.from(values, value => {
    const index = indexByValue.get(value) ?? indexByValue.size;
    indexByValue.set(value, index);
    return index;
  });
  return { indexes, distinctValues: [...indexByValue.keys()] };
}

function encodeSidewalks(edges: Edge[], side: Side): Uint8Array {
  return Uint8Array.from(edges, ({ attributes }) =>
    SIDEWALK_STATES.indexOf(attributes.road?.sidewalks[side] ?? 'unknown')
  );
}

/** Returns street data in which no segment has a road or an area yet. */
export function buildEdges(
  sourceWays: SourceWay[],
  attributesByNodeId: Map<number, NodeAttributes>,
  geometry: OsmGeometry,
  projection: PlaneProjection
): Omit<StreetData, 'areas'> {
  const edges = splitWays(sourceWays, attributesByNodeId, geometry).sort(
    compareByLocation
  );
  const ways = enumerateValues(edges.map(edge => edge.attributes));
  const nodeIds = enumerateValues(
    edges.flatMap(({ nodeIds: ids }) => [ids[0], ids[ids.length - 1]])
  );
  const attributesByNode = new Map<number, NodeAttributes>();
  nodeIds.distinctValues.forEach((nodeId, node) => {
    const attributes = attributesByNodeId.get(nodeId);
    if (attributes) attributesByNode.set(node, attributes);
  });
  const firstPointByEdge = new Uint32Array(edges.length + 1);
  edges.forEach((edge, index) => {
    firstPointByEdge[index + 1] = firstPointByEdge[index] + edge.nodeIds.length;
  });
  const pointCount = firstPointByEdge[edges.length];
  const xByPoint = new Float64Array(pointCount);
  const yByPoint = new Float64Array(pointCount);
  let point = 0;
  for (const coordinates of generateCoordinates(edges, geometry)) {
    const { eastM, northM } = projectCoordinates(projection, coordinates);
    xByPoint[point] = eastM;
    yByPoint[point++] = northM;
  }
  return {
    projection,
    ways: ways.distinctValues,
    nodeCount: nodeIds.distinctValues.length,
    attributesByNode,
    nodeByArm: nodeIds.indexes,
    wayByEdge: ways.indexes,
    firstPointByEdge,
    sidewalkByEdge: {
      left: encodeSidewalks(edges, 'left'),
      right: encodeSidewalks(edges, 'right'),
    },
    xByPoint,
    yByPoint,
    roadEdgeBySegment: new Int32Array(pointCount).fill(NO_INDEX),
    isRoadOnRightBySegment: new Uint8Array(pointCount),
    areaBySegment: new Int32Array(pointCount).fill(NO_INDEX),
    guideEdgeBySquareSegment: new Map(),
  };
}
