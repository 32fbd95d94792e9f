// Connects a point to the walking network.

import type { PlanePoint } from '@shoreline/shared';
import { min } from 'd3-array';
import { getOppositeArm, getSidewalkState, getStartArm } from '../graph/edges';
import {
  findNearbyPositions,
  getEdgeOffsetM,
  type SegmentPosition,
} from '../graph/spatialQueries';
import {
  NO_INDEX,
  type SidewalkState,
  type WayKind,
} from '../graph/streetData';
import {
  getEdgeLengthM,
  getSegmentStreetName,
  getSegmentWay,
  type StreetGraph,
} from '../graph/streetGraph';
import {
  isDrivable,
  isPartOfCrossing,
  MAX_HALF_CROSSING_LENGTH_M,
} from '../graph/wayKinds';
import type { WalkingNetwork } from '../walkingNetwork';
import { findArc } from './arcs';
import {
  CONNECTOR_END_TOLERANCE_M,
  getBarrierDistanceM,
  getRoadSide,
  getSideOfSegment,
  isConnectorBlocked,
  MAX_DECK_DISTANCE_M,
  selectUncrossable,
} from './connectors';
import { findObstacle, mayBeIndoors } from './obstacles';
import type { Terminal } from './pathFinder';

export const MAX_SNAP_DISTANCE_M = 300;
const SEARCH_RADII_M = [30, 90, MAX_SNAP_DISTANCE_M];
/** Candidates within this margin of the best score become terminals of the search. */
const SCORE_TOLERANCE_M = 10;
const MAX_CANDIDATE_COUNT = 4;
/** A connector has no instructions, so it costs more per meter than any ordinary path. */
const CONNECTOR_COST_PER_M = 5;

/** A short connector through an obstacle can be a location error, so the penalty grows with the length. */
const OBSTACLE_PENALTY_PER_M = 3;
const MAX_OBSTACLE_PENALTY_M = 30;

/** A point outdoors is on a bridge when every way on the ground is farther by more than a location error. */
const BRIDGE_PENALTY_M = 16;
const OFF_DECK_PENALTY_M = 40;
const OFF_DECK_PENALTY_PER_M = 5;
const PENALTY_M_BY_KIND: Partial<Record<WayKind, number>> = {
  crossing: 6,
  island: 6,
  cycleway: 8,
  service_road: 8,
  parking_aisle: 12,
  stairs: 15,
  elevator: 15,
};
const PENALTY_M_BY_SIDEWALK: Partial<Record<SidewalkState, number>> = {
  absent: 10,
  separate: 20,
  median: 20,
};

interface SnapOptions {
  knownStreetName?: string;
  isAllowed?: (segment: number) => boolean;
}

interface Candidate extends SegmentPosition {
  scoreM: number;
}

function getBridgePenaltyM(
  graph: StreetGraph,
  { segment, distanceM }: SegmentPosition,
  point: PlanePoint,
  knownStreetName: string | undefined
): number {
  const offDeckPenaltyM =
    Math.max(0, distanceM - MAX_DECK_DISTANCE_M) * OFF_DECK_PENALTY_PER_M;
  if (getSegmentStreetName(graph, segment) === knownStreetName) {
    return offDeckPenaltyM;
  }
  return offDeckPenaltyM > 0 || mayBeIndoors(graph, point)
    ? OFF_DECK_PENALTY_M + offDeckPenaltyM
    : BRIDGE_PENALTY_M;
}

function getPenaltyM(
  graph: StreetGraph,
  position: SegmentPosition,
  point: PlanePoint,
  knownStreetName: string | undefined
): number {
  const { segment } = position;
  const { kind, level } = getSegmentWay(graph, segment);
  const side = getSideOfSegment(graph, segment, point);
  const sidewalk = getSidewalkState(graph, graph.edgeByPoint[segment], side);
  return (
    (PENALTY_M_BY_KIND[kind] ?? 0) +
    (PENALTY_M_BY_SIDEWALK[sidewalk] ?? 0) +
    (level === 'bridge'
      ? getBridgePenaltyM(graph, position, point, knownStreetName)
      : 0)
  );
}

export function isSnappable(
  { graph, componentByEdge }: WalkingNetwork,
  segment: number
): boolean {
  const { level } = getSegmentWay(graph, segment);
  return (
    componentByEdge[graph.edgeByPoint[segment]] !== NO_INDEX &&
    (level === 'ground' || level === 'bridge')
  );
}

/**
 * Returns the best unblocked candidates, at most one on each edge. One behind an obstacle
 * is returned, alone, when no other scores within SCORE_TOLERANCE_M of it after its penalty.
 */
function selectCandidates(
  graph: StreetGraph,
  point: PlanePoint,
  candidates: Candidate[],
  uncrossable: SegmentPosition[],
  knownStreetName: string | undefined
): Candidate[] {
  const candidateByEdge = new Map<number, Candidate>();
  const ownLines: number[] = [];
  let best: Candidate | undefined;
  let obstructed: Candidate | undefined;
  let hazardDistanceM =
    min(candidates, ({ segment, distanceM }) =>
      getSegmentWay(graph, segment).stairs ? distanceM : undefined
    ) ?? Infinity;
  candidates.sort((first, second) => first.scoreM - second.scoreM);
  for (const candidate of candidates) {
    const { segment, distanceM, scoreM } = candidate;
    const bestScoreM = (best ?? obstructed)?.scoreM ?? Infinity;
    if (scoreM > bestScoreM + SCORE_TOLERANCE_M) break;
    const edge = graph.edgeByPoint[segment];
    if (candidateByEdge.has(edge)) continue;
    const { level } = getSegmentWay(graph, segment);
    // The search would prefer a connector past stairs or a closed gate, or off a bridge, because it has no cost for them.
    if (best && distanceM > hazardDistanceM) continue;
    if (best && level !== getSegmentWay(graph, best.segment).level) continue;
    if (isConnectorBlocked(graph, point, candidate, uncrossable)) continue;
    const isObstructed =
      level === 'ground' &&
      getSegmentStreetName(graph, segment) !== knownStreetName &&
      findObstacle(graph, point, candidate, ownLines);
    if (isObstructed) {
      const penaltyM = Math.min(
        distanceM * OBSTACLE_PENALTY_PER_M,
        MAX_OBSTACLE_PENALTY_M
      );
      obstructed ??= { ...candidate, scoreM: scoreM + penaltyM };
      continue;
    }
    best ??= candidate;
    candidateByEdge.set(edge, candidate);
    if (candidateByEdge.size === MAX_CANDIDATE_COUNT) break;
    hazardDistanceM = Math.min(
      hazardDistanceM,
      getBarrierDistanceM(graph, point, candidate) - CONNECTOR_END_TOLERANCE_M
    );
  }
  return obstructed && !best ? [obstructed] : [...candidateByEdge.values()];
}

/** Returns a terminal for each direction of travel, on the side of the road where `point` is. */
export function createTerminals(
  { graph, arcs }: WalkingNetwork,
  point: PlanePoint,
  candidate: Candidate
): Terminal[] {
  const edge = graph.edgeByPoint[candidate.segment];
  const roadSide = getRoadSide(graph, candidate.segment, point);
  const forwardArc = findArc(graph, arcs, getStartArm(edge), roadSide);
  const lengthM = getEdgeLengthM(graph, edge);
  const fraction =
    lengthM > 0 ? Math.min(1, getEdgeOffsetM(graph, candidate) / lengthM) : 0;
  const costM = candidate.scoreM * CONNECTOR_COST_PER_M;
  const { segment, point: snappedPoint } = candidate;
  return [forwardArc, arcs.reverseArcByArc[forwardArc]].map(arc => ({
    arc,
    segment,
    fraction: arc === forwardArc ? fraction : 1 - fraction,
    point: snappedPoint,
    costM,
  }));
}

/** Returns an empty list when the network is more than MAX_SNAP_DISTANCE_M away or behind an obstacle. */
export function snapPoint(
  network: WalkingNetwork,
  point: PlanePoint,
  { knownStreetName, isAllowed = () => true }: SnapOptions
): Terminal[] {
  const { graph } = network;
  let selected: Candidate[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    const positions = findNearbyPositions(graph, point, radiusM);
    const candidates = positions
      .filter(
        ({ segment }) => isSnappable(network, segment) && isAllowed(segment)
      )
      .map(position => ({
        segment: position.segment,
        distanceM: position.distanceM,
        point: position.point,
        scoreM:
          position.distanceM +
          getPenaltyM(graph, position, point, knownStreetName),
      }));
    selected = selectCandidates(
      graph,
      point,
      candidates,
      selectUncrossable(graph, positions),
      knownStreetName
    );
    if (selected.length > 0 && selected[0].scoreM <= radiusM) break;
  }
  return selected.flatMap(candidate =>
    createTerminals(network, point, candidate)
  );
}

/** Many crossings are tagged only on their node, and drawn as an ordinary path. */
function isOnCrossing(graph: StreetGraph, segment: number): boolean {
  const way = getSegmentWay(graph, segment);
  if (isPartOfCrossing(way)) return true;
  const edge = graph.edgeByPoint[segment];
  const startArm = getStartArm(edge);
  return (
    !isDrivable(way) &&
    getEdgeLengthM(graph, edge) <= MAX_HALF_CROSSING_LENGTH_M &&
    [startArm, getOppositeArm(startArm)].some(
      arm => graph.attributesByNode.get(graph.nodeByArm[arm])?.crossing
    )
  );
}

/** A walker stops at the end of a route, so it is never on a crossing. */
export function snapGoal(
  network: WalkingNetwork,
  point: PlanePoint
): Terminal[] {
  return snapPoint(network, point, {
    isAllowed: segment => !isOnCrossing(network.graph, segment),
  });
}
