// The roads that meet at a node partition the plane around it into sectors: its
// street corners. Each path and each side of each road lies in one sector.
// Moving to another sector crosses the roads between the two. The same rule
// covers a mapped crossing and a junction of bare centerlines.

import type { Side } from '@shoreline/shared';
import { getArmWay } from '../graph/edges';
import type { NodeAttributes } from '../graph/streetData';
import { listNodeArms, type StreetGraph } from '../graph/streetGraph';
import { isServiceRoad, isTrafficWay } from '../graph/wayKinds';
import {
  CROSSING_TURN_COST_M,
  getCrossingCostM,
  getIrregularTrafficCostM,
} from './costModel';

interface RoadArm {
  arm: number;
  bearingDeg: number;
  /** Includes a turn at the curb, so that two easy crossings do not replace one that is slightly harder. */
  crossingCostM: number;
}

/** Sector `i` lies between road arms `i - 1` and `i`. */
interface Junction {
  /** Clockwise. */
  arms: number[];
  bearingDegByArm: Float32Array;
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

/**
 * An extract cuts roads off, and nothing marks the cut. The only road at a node is therefore taken to
 * continue, unless a tag confirms the dead end or the road leads on to another kind of way.
 */
function isCutOff(
  graph: StreetGraph,
  arms: number[],
  { isDeadEnd, crossing }: NodeAttributes
): boolean {
  const ways = arms.map(arm => getArmWay(graph, arm));
  const leadsOn = ways.some(
    way =>
      isServiceRoad(way) ||
      way.kind === 'pedestrian_street' ||
      way.kind === 'square'
  );
  if (isDeadEnd || leadsOn) return false;
  // A path can continue a two-way road, but one-way traffic must go somewhere.
  return (
    ways.length === 1 ||
    crossing !== undefined ||
    ways.some(way => way.road?.isOneWay)
  );
}

export function createJunction(graph: StreetGraph, node: number): Junction {
  const { bearingDegByArm } = graph;
  const arms = listNodeArms(graph, node);
  const isAtCorner = isCorner(graph, arms);
  const attributes = graph.attributesByNode.get(node) ?? {};
  const roadArms: RoadArm[] = [];
  for (const arm of arms) {
    const way = getArmWay(graph, arm);
    if (!way.road) continue;
    roadArms.push({
      arm,
      bearingDeg: bearingDegByArm[arm],
      crossingCostM:
        CROSSING_TURN_COST_M +
        getCrossingCostM(way.road.roadClass, attributes, isAtCorner) +
        getIrregularTrafficCostM(way, attributes),
    });
  }
  if (roadArms.length === 1 && isCutOff(graph, arms, attributes)) {
    const [{ arm, bearingDeg, crossingCostM }] = roadArms;
    roadArms.push({ arm, bearingDeg: bearingDeg + 180, crossingCostM });
  }
  return { arms, bearingDegByArm, roadArms };
}

export function getSectorAtBearing(
  { roadArms }: Junction,
  bearingDeg: number
): number {
  if (roadArms.length === 0) return 0;
  // The continuation of a road that is cut off can have a bearing above 360.
  const unwrappedDeg =
    bearingDeg < roadArms[0].bearingDeg ? bearingDeg + 360 : bearingDeg;
  return Math.max(
    0,
    roadArms.findIndex(roadArm => roadArm.bearingDeg > unwrappedDeg)
  );
}

/** Returns the sector of a walker who leaves by `arm` with its centerline on `roadSide`. */
export function getSector(
  junction: Junction,
  arm: number,
  roadSide: Side | null
): number {
  const { roadArms, bearingDegByArm } = junction;
  const roadIndex = roadArms.findIndex(roadArm => roadArm.arm === arm);
  return roadIndex < 0
    ? getSectorAtBearing(junction, bearingDegByArm[arm])
    : (roadIndex + Number(roadSide === 'left')) % roadArms.length;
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
