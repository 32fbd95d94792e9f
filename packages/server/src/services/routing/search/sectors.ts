// The roads that meet at a node partition the plane around it into sectors: its
// street corners. Each path and each side of each road lies in one sector.
// Moving to another sector crosses the roads between the two. The same rule
// covers a mapped crossing and a junction of bare centerlines.

import type { Side } from '@shoreline/shared';
import { getArmWay } from '../graph/edges';
import { listNodeArms, type StreetGraph } from '../graph/streetGraph';
import { isTrafficWay } from '../graph/wayKinds';
import { getCrossingCostM } from './costModel';

interface RoadArm {
  arm: number;
  crossingCostM: number;
}

/** Sector `i` lies between road arms `i - 1` and `i`. */
interface Junction {
  /** Clockwise. */
  arms: number[];
  /** Clockwise. */
  roadArms: RoadArm[];
}

/** A junction of roads or a path marks the point at which to cross. */
function isCorner(graph: StreetGraph, arms: number[]): boolean {
  let roadCount = 0;
  for (const arm of arms) {
    const way = getArmWay(graph, arm);
    if (!isTrafficWay(way)) return true;
    if (way.road) roadCount += 1;
  }
  return roadCount > 2;
}

export function createJunction(graph: StreetGraph, node: number): Junction {
  const arms = listNodeArms(graph, node);
  const isAtCorner = isCorner(graph, arms);
  const attributes = graph.attributesByNode.get(node) ?? {};
  const roadArms: RoadArm[] = [];
  for (const arm of arms) {
    const { road } = getArmWay(graph, arm);
    if (!road) continue;
    roadArms.push({
      arm,
      crossingCostM: getCrossingCostM(road.roadClass, attributes, isAtCorner),
    });
  }
  return { arms, roadArms };
}

/** Returns the sector of a walker who leaves by `arm` with its centerline on `roadSide`. */
export function getSector(
  { arms, roadArms }: Junction,
  arm: number,
  roadSide: Side | null
): number {
  if (roadArms.length === 0) return 0;
  const armIndex = arms.indexOf(arm);
  const precedingRoadCount = roadArms.filter(
    roadArm => arms.indexOf(roadArm.arm) < armIndex
  ).length;
  return (precedingRoadCount + Number(roadSide === 'left')) % roadArms.length;
}

export function getSectorAtBearing(
  graph: StreetGraph,
  { roadArms }: Junction,
  bearingDeg: number
): number {
  const nextRoadIndex = roadArms.findIndex(
    ({ arm }) => graph.bearingDegByArm[arm] > bearingDeg
  );
  return Math.max(0, nextRoadIndex);
}

/** Returns the road arms crossed in moving clockwise between two sectors. */
export function listArmsBetween(
  { roadArms }: Junction,
  fromSector: number,
  toSector: number
): RoadArm[] {
  return fromSector <= toSector
    ? roadArms.slice(fromSector, toSector)
    : [...roadArms.slice(fromSector), ...roadArms.slice(0, toSector)];
}

export function sumCrossingCostM(roadArms: RoadArm[]): number {
  return roadArms.reduce((sum, { crossingCostM }) => sum + crossingCostM, 0);
}
