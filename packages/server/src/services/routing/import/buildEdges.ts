// Splits OSM ways into edges at junctions and at nodes with attributes.

import {
  projectCoordinates,
  type Coordinates,
  type PlaneProjection,
  type Side,
} from '@shoreline/shared';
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

interface LocatedNode extends Coordinates {
  id: number;
}

interface LocatedWay {
  attributes: WayAttributes;
  nodes: LocatedNode[];
}

/** Splits a way wherever a node is missing, so that no edge spans a gap. */
export function locateWay(
  { attributes, nodeIds }: SourceWay,
  geometry: OsmGeometry
): LocatedWay[] {
  const parts: LocatedNode[][] = [[]];
  nodeIds.forEach((id, index) => {
    if (id === nodeIds[index - 1]) return;
    const coordinates = geometry.getNodeCoordinates(id);
    if (coordinates) {
      const { lat, lon } = coordinates;
      parts[parts.length - 1].push({ id, lat, lon });
    } else {
      parts.push([]);
    }
  });
  return parts
    .filter(nodes => nodes.length > 1)
    .map(nodes => ({ attributes, nodes }));
}

function splitWays(
  ways: LocatedWay[],
  attributesByNodeId: Map<number, NodeAttributes>
): LocatedWay[] {
  const isSharedByNodeId = new Map<number, boolean>();
  for (const { nodes } of ways) {
    for (const { id } of nodes) {
      isSharedByNodeId.set(id, isSharedByNodeId.has(id));
    }
  }
  return ways.flatMap(({ attributes, nodes }) => {
    const edges: LocatedWay[] = [];
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index += 1) {
      const { id } = nodes[index];
      const isLast = index === nodes.length - 1;
      if (isLast || isSharedByNodeId.get(id) || attributesByNodeId.has(id)) {
        edges.push({ attributes, nodes: nodes.slice(startIndex, index + 1) });
        startIndex = index;
      }
    }
    return edges;
  });
}

/** Orders edges in west-to-east rows, so that a search reads neighboring array elements. */
function compareByLocation(
  { nodes: [first] }: LocatedWay,
  { nodes: [second] }: LocatedWay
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

function encodeSidewalks(edges: LocatedWay[], side: Side): Uint8Array {
  return Uint8Array.from(edges, ({ attributes }) =>
    SIDEWALK_STATES.indexOf(attributes.road?.sidewalks[side] ?? 'unknown')
  );
}

/** Returns street data in which no segment has a road or an area yet. */
export function buildEdges(
  locatedWays: LocatedWay[],
  attributesByNodeId: Map<number, NodeAttributes>,
  projection: PlaneProjection
): Omit<StreetData, 'areas'> {
  const edges = splitWays(locatedWays, attributesByNodeId).sort(
    compareByLocation
  );
  const ways = enumerateValues(edges.map(edge => edge.attributes));
  const nodeIds = enumerateValues(
    edges.flatMap(({ nodes }) => [nodes[0].id, nodes[nodes.length - 1].id])
  );
  const attributesByNode = new Map<number, NodeAttributes>();
  nodeIds.distinctValues.forEach((nodeId, node) => {
    const attributes = attributesByNodeId.get(nodeId);
    if (attributes) attributesByNode.set(node, attributes);
  });
  const points = edges.flatMap(({ nodes }) =>
    nodes.map(node => projectCoordinates(projection, node))
  );
  const firstPointByEdge = new Uint32Array(edges.length + 1);
  edges.forEach(({ nodes }, edge) => {
    firstPointByEdge[edge + 1] = firstPointByEdge[edge] + nodes.length;
  });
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
    xByPoint: Float64Array.from(points, point => point.eastM),
    yByPoint: Float64Array.from(points, point => point.northM),
    roadEdgeBySegment: new Int32Array(points.length).fill(NO_INDEX),
    isRoadOnRightBySegment: new Uint8Array(points.length),
    areaBySegment: new Int32Array(points.length).fill(NO_INDEX),
    guideEdgeBySquareSegment: new Map(),
  };
}
