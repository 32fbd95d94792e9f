// OSM rarely links a sidewalk to its street, so the link is inferred from geometry.

import {
  getAxisAngleDeg,
  getTurnAngleDeg,
  offsetPoint,
  sideSchema,
  type Side,
} from '@shoreline/shared';
import { range } from 'd3-array';
import {
  getEdgeWay,
  getLongestSegment,
  getSegmentBearingDeg,
  getSegmentMidpoint,
  getSidewalkState,
  listEdgeSegments,
} from '../graph/edges';
import { castRay, type SegmentMatch } from '../graph/spatialQueries';
import {
  NO_INDEX,
  SIDEWALK_STATES,
  type SidewalkState,
  type WayKind,
} from '../graph/streetData';
import { getSegmentWay, type StreetGraph } from '../graph/streetGraph';

const MAX_PARALLEL_ANGLE_DEG = 30;
const MAX_SIDEWALK_DISTANCE_M = 30;
const MAX_ROADSIDE_PATH_DISTANCE_M = 18;
const MAX_MEDIAN_WIDTH_M = 25;
const MAX_ROUNDABOUT_DIAMETER_M = 150;

const ROADSIDE_KINDS: WayKind[] = [
  'sidewalk',
  'footway',
  'crossing',
  'island',
  'square',
  'trail',
  'shared_cycleway',
  'cycleway',
];

/** Returns the segments on the same level that lie to one side of the middle of `segment`, nearest first. */
function findSegmentsBeside(
  graph: StreetGraph,
  segment: number,
  side: Side,
  maxDistanceM: number
): SegmentMatch[] {
  const { level } = getSegmentWay(graph, segment);
  const midpoint = getSegmentMidpoint(graph, segment);
  const bearingDeg =
    getSegmentBearingDeg(graph, segment) + (side === 'right' ? 90 : -90);
  return castRay(
    graph,
    midpoint,
    offsetPoint(midpoint, maxDistanceM, bearingDeg)
  ).filter(
    hit =>
      hit.segment !== segment &&
      getSegmentWay(graph, hit.segment).level === level
  );
}

function findRoadBeside(
  graph: StreetGraph,
  segment: number,
  side: Side,
  maxDistanceM: number
): SegmentMatch | undefined {
  return findSegmentsBeside(graph, segment, side, maxDistanceM).find(
    hit => getSegmentWay(graph, hit.segment).road
  );
}

function areParallel(
  graph: StreetGraph,
  firstSegment: number,
  secondSegment: number
): boolean {
  const angleDeg = getAxisAngleDeg(
    getSegmentBearingDeg(graph, firstSegment),
    getSegmentBearingDeg(graph, secondSegment)
  );
  return angleDeg <= MAX_PARALLEL_ANGLE_DEG;
}

function assignRoad(graph: StreetGraph, segment: number): void {
  let maxDistanceM =
    getSegmentWay(graph, segment).kind === 'sidewalk'
      ? MAX_SIDEWALK_DISTANCE_M
      : MAX_ROADSIDE_PATH_DISTANCE_M;
  for (const side of sideSchema.options) {
    const roadHit = findRoadBeside(graph, segment, side, maxDistanceM);
    if (roadHit && areParallel(graph, segment, roadHit.segment)) {
      graph.roadEdgeBySegment[segment] = graph.edgeByPoint[roadHit.segment];
      graph.isRoadOnRightBySegment[segment] = Number(side === 'right');
      maxDistanceM = roadHit.distanceM;
    }
  }
}

/** Returns true when the nearest road on that side is the opposite carriageway or the rest of a roundabout. */
function isMedianSide(
  graph: StreetGraph,
  segment: number,
  side: Side
): boolean {
  const { road, name } = getSegmentWay(graph, segment);
  if (!road?.isOneWay) return false;
  if (road.isRoundabout) {
    return findSegmentsBeside(
      graph,
      segment,
      side,
      MAX_ROUNDABOUT_DIAMETER_M
    ).some(hit => {
      const way = getSegmentWay(graph, hit.segment);
      return way.road?.isRoundabout && way.name === name;
    });
  }
  const roadHit = findRoadBeside(graph, segment, side, MAX_MEDIAN_WIDTH_M);
  if (!roadHit) return false;
  const otherWay = getSegmentWay(graph, roadHit.segment);
  const angleDeg = getTurnAngleDeg(
    getSegmentBearingDeg(graph, segment),
    getSegmentBearingDeg(graph, roadHit.segment)
  );
  return (
    otherWay.name === name &&
    otherWay.road?.isOneWay === true &&
    Math.abs(angleDeg) >= 180 - MAX_PARALLEL_ANGLE_DEG
  );
}

function hasMappedSidewalk(
  graph: StreetGraph,
  segment: number,
  side: Side
): boolean {
  const { name } = getSegmentWay(graph, segment);
  return findSegmentsBeside(
    graph,
    segment,
    side,
    MAX_ROADSIDE_PATH_DISTANCE_M
  ).some(hit => {
    const roadEdge = graph.roadEdgeBySegment[hit.segment];
    const { isWalkable, kind } = getSegmentWay(graph, hit.segment);
    return (
      roadEdge !== NO_INDEX &&
      isWalkable &&
      kind !== 'cycleway' &&
      getEdgeWay(graph, roadEdge).name === name
    );
  });
}

function inferSidewalkState(
  graph: StreetGraph,
  edge: number,
  side: Side
): SidewalkState {
  const taggedState = getSidewalkState(graph, edge, side);
  const segment = getLongestSegment(graph, edge);
  if (taggedState !== 'present' && isMedianSide(graph, segment, side)) {
    return 'median';
  }
  return taggedState !== 'absent' && hasMappedSidewalk(graph, segment, side)
    ? 'separate'
    : taggedState;
}

/** Records the road beside each path segment, then what lies on each side of each road. */
export function matchSidewalks(graph: StreetGraph): void {
  const edges = range(0, graph.edgeCount);
  for (const edge of edges) {
    if (!ROADSIDE_KINDS.includes(getEdgeWay(graph, edge).kind)) continue;
    for (const segment of listEdgeSegments(graph, edge)) {
      assignRoad(graph, segment);
    }
  }
  for (const edge of edges) {
    if (!getEdgeWay(graph, edge).road) continue;
    for (const side of sideSchema.options) {
      graph.sidewalkByEdge[side][edge] = SIDEWALK_STATES.indexOf(
        inferSidewalkState(graph, edge, side)
      );
    }
  }
}
