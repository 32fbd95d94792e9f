// Where a route to a park or to water can end.

import { getPlaneDistanceM, type PlanePoint } from '@shoreline/shared';
import { min, sort } from 'd3-array';
import {
  getArmWay,
  getOppositeArm,
  getPoint,
  getStartArm,
} from '../graph/edges';
import {
  findNearbyPositions,
  type SegmentPosition,
} from '../graph/spatialQueries';
import { NO_INDEX, type WayAttributes } from '../graph/streetData';
import {
  getNodePoint,
  getSegmentWay,
  listNodeArms,
  type StreetGraph,
} from '../graph/streetGraph';
import { isPartOfCrossing, isTrafficWay } from '../graph/wayKinds';
import type { WalkingNetwork } from '../walkingNetwork';
import {
  findBoundaryPoint,
  isInsideOutline,
  sampleBoundary,
  type Outline,
} from './outlines';
import type { Terminal } from './pathFinder';
import { createTerminals, isSnappable, snapGoal } from './snapping';

const SAMPLE_SPACING_M = 15;
/** Bounds the work for a large area. The candidates nearest to the origin are used. */
const MAX_CANDIDATE_COUNT = 24;
/** A route can end this much farther from a boundary than the path that comes nearest to it. */
const BOUNDARY_TOLERANCE_M = 10;

function isPartOfStreet(way: WayAttributes): boolean {
  return way.kind === 'sidewalk' || isPartOfCrossing(way) || isTrafficWay(way);
}

/** A path enters where it crosses the outline or, in an outline that includes the sidewalk, where it leaves the street. */
function listEntryPositions(
  graph: StreetGraph,
  outline: Outline,
  segment: number
): SegmentPosition[] {
  const ends = [getPoint(graph, segment), getPoint(graph, segment + 1)];
  const startArm = getStartArm(graph.edgeByPoint[segment]);
  const streetJunctions = [startArm, getOppositeArm(startArm)]
    .map(arm => graph.nodeByArm[arm])
    .filter(node =>
      listNodeArms(graph, node).some(arm =>
        isPartOfStreet(getArmWay(graph, arm))
      )
    )
    .map(node => getNodePoint(graph, node))
    .filter(
      point =>
        ends.some(end => getPlaneDistanceM(end, point) === 0) &&
        isInsideOutline(outline, point)
    );
  return [findBoundaryPoint(outline, ends[0], ends[1]), ...streetJunctions]
    .filter(point => point !== null)
    .map(point => ({ segment, point, distanceM: 0 }));
}

export function snapParkEntrances(
  network: WalkingNetwork,
  outline: Outline,
  origin: PlanePoint
): Terminal[] {
  const { graph } = network;
  const boundarySegments = sampleBoundary(outline, SAMPLE_SPACING_M)
    .flatMap(point => findNearbyPositions(graph, point, SAMPLE_SPACING_M))
    .map(({ segment }) => segment);
  const positions = [...new Set(boundarySegments)]
    .filter(segment => {
      const way = getSegmentWay(graph, segment);
      return (
        isSnappable(network, segment) &&
        way.level === 'ground' &&
        !way.stairs &&
        !isPartOfStreet(way) &&
        graph.roadEdgeBySegment[segment] === NO_INDEX
      );
    })
    .flatMap(segment => listEntryPositions(graph, outline, segment));
  return sort(positions, ({ point }) => getPlaneDistanceM(origin, point))
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(position =>
      createTerminals(network, position.point, { ...position, scoreM: 0 })
    );
}

/** Returns terminals on the paths that pass nearest to the boundary. */
export function snapBoundary(
  network: WalkingNetwork,
  outline: Outline,
  origin: PlanePoint
): Terminal[] {
  const candidates = sort(sampleBoundary(outline, SAMPLE_SPACING_M), point =>
    getPlaneDistanceM(origin, point)
  )
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(point =>
      snapGoal(network, point).map(terminal => ({
        terminal,
        gapM: getPlaneDistanceM(point, terminal.point),
      }))
    );
  const minGapM = min(candidates, ({ gapM }) => gapM) ?? 0;
  return candidates
    .filter(({ gapM }) => gapM <= minGapM + BOUNDARY_TOLERANCE_M)
    .map(({ terminal }) => terminal);
}
