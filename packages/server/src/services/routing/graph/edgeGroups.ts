// Groups of connected edges: the components of the walking network, and street blocks.

import type { PlanePoint } from '@shoreline/shared';
import {
  getArmEdge,
  getEdgeWay,
  getLongestSegment,
  getOppositeArm,
  getStartArm,
  listEdgeNodes,
} from './edges';
import { NO_INDEX } from './streetData';
import {
  getEdgeLengthM,
  getNodePoint,
  isOnRoadCenterline,
  listRoadArms,
  listStreetNames,
  type StreetGraph,
} from './streetGraph';

/** A component is an isolated path when it is below both limits. */
const MIN_COMPONENT_LENGTH_M = 10_000;
const MIN_SHARE_OF_LARGEST_COMPONENT = 0.25;

export interface RoadJunction extends PlanePoint {
  streetNames: string[];
}

/** A block is the stretch of a road between two junctions, with the sidewalks beside it. */
export interface Blocks {
  /** An edge that is beside no road is a block of its own. */
  blockByEdge: Int32Array;
  junctions: RoadJunction[];
  /** Indexes into `junctions`. */
  junctionsByBlock: Map<number, number[]>;
}

/** Flood-fills the member edges. A group's id is the index of its first edge; other edges get NO_INDEX. */
function groupEdges(
  graph: StreetGraph,
  isMemberEdge: (edge: number) => boolean,
  isConnectingNode: (node: number) => boolean
): Int32Array {
  const groupByEdge = new Int32Array(graph.edgeCount).fill(NO_INDEX);
  const { nodeByArm, sortedArms, firstArmIndexByNode } = graph;
  const isVisitedByNode = new Uint8Array(graph.nodeCount);
  const pendingNodes: number[] = [];
  function addEdge(edge: number, group: number): void {
    if (groupByEdge[edge] !== NO_INDEX || !isMemberEdge(edge)) return;
    groupByEdge[edge] = group;
    const startArm = getStartArm(edge);
    pendingNodes.push(nodeByArm[startArm], nodeByArm[getOppositeArm(startArm)]);
  }
  for (let group = 0; group < graph.edgeCount; group += 1) {
    addEdge(group, group);
    for (let node; (node = pendingNodes.pop()) !== undefined;) {
      if (isVisitedByNode[node] || !isConnectingNode(node)) continue;
      isVisitedByNode[node] = 1;
      const endIndex = firstArmIndexByNode[node + 1];
      for (let index = firstArmIndexByNode[node]; index < endIndex; index++)
        addEdge(getArmEdge(sortedArms[index]), group);
    }
  }
  return groupByEdge;
}

/** Returns true when neither the way of `edge` nor its nodes have a schedule. */
export function isAlwaysOpen(graph: StreetGraph, edge: number): boolean {
  return (
    !getEdgeWay(graph, edge).schedule &&
    listEdgeNodes(graph, edge).every(
      node => !graph.attributesByNode.get(node)?.schedule
    )
  );
}

function isPassableNode(graph: StreetGraph, node: number): boolean {
  return graph.attributesByNode.get(node)?.barrier !== 'impassable';
}

/** Returns each edge's component, or NO_INDEX for an edge that is isolated or not walkable. */
export function findComponents(
  graph: StreetGraph,
  isIncludedEdge: (edge: number) => boolean = () => true
): Int32Array {
  const componentByEdge = groupEdges(
    graph,
    edge =>
      getEdgeWay(graph, edge).isWalkable &&
      !isOnRoadCenterline(graph, getStartArm(edge)) &&
      isIncludedEdge(edge),
    node => isPassableNode(graph, node)
  );
  const lengthMByComponent = new Float64Array(graph.edgeCount);
  componentByEdge.forEach((component, edge) => {
    if (component === NO_INDEX) return;
    lengthMByComponent[component] += getEdgeLengthM(graph, edge);
  });
  const largestLengthM = lengthMByComponent.reduce((largestM, lengthM) =>
    Math.max(largestM, lengthM)
  );
  const minLengthM = Math.min(
    MIN_COMPONENT_LENGTH_M,
    largestLengthM * MIN_SHARE_OF_LARGEST_COMPONENT
  );
  return componentByEdge.map(component =>
    component !== NO_INDEX && lengthMByComponent[component] >= minLengthM
      ? component
      : NO_INDEX
  );
}

export function findBlocks(graph: StreetGraph): Blocks {
  const blockByRoadEdge = groupEdges(
    graph,
    edge => getEdgeWay(graph, edge).kind === 'road',
    node => listRoadArms(graph, node).length === 2
  );
  const blockByEdge = blockByRoadEdge.map((block, edge) => {
    if (block !== NO_INDEX) return block;
    const roadEdge = graph.roadEdgeBySegment[getLongestSegment(graph, edge)];
    return roadEdge === NO_INDEX ? edge : blockByRoadEdge[roadEdge];
  });
  const junctions: RoadJunction[] = [];
  const junctionsByBlock = new Map<number, number[]>();
  for (let node = 0; node < graph.nodeCount; node += 1) {
    const roadArms = listRoadArms(graph, node);
    if (roadArms.length < 3) continue;
    const { eastM, northM } = getNodePoint(graph, node);
    junctions.push({
      eastM,
      northM,
      streetNames: listStreetNames(graph, node),
    });
    for (const arm of roadArms) {
      const block = blockByEdge[getArmEdge(arm)];
      junctionsByBlock.set(block, [
        ...(junctionsByBlock.get(block) ?? []),
        junctions.length - 1,
      ]);
    }
  }
  return { blockByEdge, junctions, junctionsByBlock };
}
