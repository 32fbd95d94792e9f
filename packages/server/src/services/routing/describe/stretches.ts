// A stretch is a part of a path that has one name and has the road on one side.

import type { Side, Step, WayDescription } from '@shoreline/shared';
import { greatest } from 'd3-array';
import { getSegmentAreaName, isForwardArm } from '../graph/edges';
import { NO_INDEX, type WayAttributes } from '../graph/streetData';
import { getSegmentStreetName, type StreetGraph } from '../graph/streetGraph';
import { isDrivable, isPartOfCrossing } from '../graph/wayKinds';
import {
  getOverlapM,
  type Span,
  type WalkedPath,
  type WalkedSegment,
} from './walkedPath';

/** A sidewalk beside a slip lane has no name, and the street that it leads into describes it better. */
const UNNAMED_SIDEWALK_WEIGHT = 0.25;

export interface Stretch extends WayDescription, Span {}

function getRoadSide(
  graph: StreetGraph,
  { segment, edge }: WalkedSegment
): Side | null {
  if (graph.roadEdgeBySegment[segment] === NO_INDEX) return edge.roadSide;
  const isRoadOnRight = graph.isRoadOnRightBySegment[segment] === 1;
  return isRoadOnRight === isForwardArm(edge.arm) ? 'right' : 'left';
}

function getWayType(
  way: WayAttributes,
  roadSide: Side | null
): Step['wayType'] {
  if (way.stairs) return 'stairs';
  if (isPartOfCrossing(way)) return 'crossing';
  if (isDrivable(way)) return 'road';
  return way.kind === 'sidewalk' || roadSide ? 'sidewalk' : 'path';
}

function describeSegment(
  graph: StreetGraph,
  walkedSegment: WalkedSegment
): Stretch {
  const { segment, edge, startOffsetM, endOffsetM } = walkedSegment;
  const roadSide = getRoadSide(graph, walkedSegment);
  const streetName = getSegmentStreetName(graph, segment);
  const areaName =
    streetName === null ? getSegmentAreaName(graph, segment) : null;
  return {
    wayType: getWayType(edge.way, roadSide),
    name: streetName ?? areaName,
    nameRelation: areaName === null ? 'along' : 'through',
    roadSide,
    startOffsetM,
    endOffsetM,
  };
}

export function isSameWay(
  first: WayDescription,
  second: WayDescription
): boolean {
  return first.name === second.name && first.roadSide === second.roadSide;
}

/** Crossings are excluded, so a stretch continues across a side street. */
export function findStretches({ graph, segments }: WalkedPath): Stretch[] {
  const stretches: Stretch[] = [];
  let current: Stretch | undefined;
  for (const segment of segments) {
    if (isPartOfCrossing(segment.edge.way)) continue;
    const stretch = describeSegment(graph, segment);
    if (current?.wayType === stretch.wayType && isSameWay(current, stretch)) {
      current.endOffsetM = stretch.endOffsetM;
    } else {
      current = stretch;
      stretches.push(stretch);
    }
  }
  return stretches;
}

function getNamingWeight({ wayType, name }: Stretch): number {
  return wayType === 'sidewalk' && name === null ? UNNAMED_SIDEWALK_WEIGHT : 1;
}

/** Returns the first stretch of the way that covers most of `span`. */
export function findDominantStretch(
  stretches: Stretch[],
  span: Span
): Stretch | undefined {
  const overlapping = stretches.filter(
    stretch =>
      Math.min(stretch.endOffsetM, span.endOffsetM) >
      Math.max(stretch.startOffsetM, span.startOffsetM)
  );
  if (overlapping.length < 2) return overlapping[0];
  return greatest(overlapping, stretch =>
    overlapping.reduce(
      (sum, other) =>
        isSameWay(stretch, other)
          ? sum + getOverlapM(other, span) * getNamingWeight(other)
          : sum,
      0
    )
  );
}
