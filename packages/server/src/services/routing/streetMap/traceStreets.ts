// Follows each street of the graph from one junction node to the next.

import {
  createMeasuredPath,
  getTurnAngleDeg,
  type MeasuredPath,
} from '@shoreline/shared';
import { least, range } from 'd3-array';
import { getArmWay, getOppositeArm, listArmPoints } from '../graph/edges';
import type { WayAttributes } from '../graph/streetData';
import { listNodeArms, type StreetGraph } from '../graph/streetGraph';
import { isStreet } from '../graph/wayKinds';

/** For a pedestrian street, which has no lanes to estimate from. */
const DEFAULT_WIDTH_M = 6;

export interface StreetTrace {
  startNode: number;
  endNode: number;
  /** In the order of travel. */
  arms: number[];
  path: MeasuredPath;
}

/** Returns true for a street or named alley at the level of the sidewalks. */
function isSurfaceStreet(way: WayAttributes): boolean {
  const { kind, name, level, isWalkable } = way;
  const isAtSurface = level === 'ground' || (level === 'bridge' && isWalkable);
  return (
    isAtSurface &&
    (name === null ? kind === 'road' : isStreet(way) || kind === 'service_road')
  );
}

export function getStreetWidthM({ road }: WayAttributes): number {
  return road?.widthM ?? DEFAULT_WIDTH_M;
}

export function listStreetArms(graph: StreetGraph, node: number): number[] {
  return listNodeArms(graph, node).filter(arm =>
    isSurfaceStreet(getArmWay(graph, arm))
  );
}

/** A node where a street only divides into carriageways, or gains a slip lane, is not a junction. */
function isJunctionNode(graph: StreetGraph, node: number): boolean {
  const names = listStreetArms(graph, node)
    .map(arm => getArmWay(graph, arm))
    .filter(({ name, road }) => name !== null || !road?.isSlipLane)
    .map(({ name }) => name);
  return names.length >= 3 && new Set(names).size >= 2;
}

function findStraightestArm(graph: StreetGraph, backArm: number) {
  const { bearingDegByArm, nodeByArm } = graph;
  return least(
    listStreetArms(graph, nodeByArm[backArm]).filter(arm => arm !== backArm),
    arm =>
      -Math.abs(getTurnAngleDeg(bearingDegByArm[backArm], bearingDegByArm[arm]))
  );
}

function traceStreet(
  graph: StreetGraph,
  junctionNodes: Set<number>,
  firstArm: number
): StreetTrace {
  const arms = [firstArm];
  let backArm = getOppositeArm(firstArm);
  while (!junctionNodes.has(graph.nodeByArm[backArm])) {
    const arm = findStraightestArm(graph, backArm);
    if (
      arm === undefined ||
      arms.includes(arm) ||
      arms.includes(getOppositeArm(arm))
    )
      break;
    arms.push(arm);
    backArm = getOppositeArm(arm);
  }
  return {
    startNode: graph.nodeByArm[firstArm],
    endNode: graph.nodeByArm[backArm],
    arms,
    path: createMeasuredPath(arms.flatMap(arm => listArmPoints(graph, arm))),
  };
}

/** Returns the traces that leave each junction node. */
export function traceStreets(graph: StreetGraph): Map<number, StreetTrace[]> {
  const junctionNodes = new Set(
    range(graph.nodeCount).filter(node => isJunctionNode(graph, node))
  );
  return new Map(
    [...junctionNodes].map(node => [
      node,
      listStreetArms(graph, node).map(arm =>
        traceStreet(graph, junctionNodes, arm)
      ),
    ])
  );
}
