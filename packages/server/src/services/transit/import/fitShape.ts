// Locates a trip's calls on its shape. The nearest point is wrong where a line
// passes a stop twice, so the calls are assigned together, in order, with the
// least total distance. `shape_dist_traveled` is optional and has no defined unit.

import {
  createPlaneProjection,
  createTripShape,
  getNearestPoint,
  getPlaneDistanceM,
  projectCoordinates,
  unprojectPoint,
  type Coordinates,
  type PlanePoint,
  type TripShape,
} from '@shoreline/shared';
import { least } from 'd3-array';
import simplify from 'simplify-js';

/** The position of a large station or a pier can be this far from the line. */
export const MAX_STOP_DISTANCE_M = 250;
const SIMPLIFICATION_TOLERANCE_M = 2;

/** A position of one call, with the best positions of the calls before it. */
interface CallMatch {
  segmentIndex: number;
  point: PlanePoint;
  totalDistanceM: number;
  previous: CallMatch | null;
}

/** Returns the best match of `stop` on each segment near it. Both lists are in segment order. */
function extendMatches(
  line: PlanePoint[],
  previousMatches: CallMatch[],
  stop: PlanePoint
): CallMatch[] {
  const matches: CallMatch[] = [];
  let bestEarlierMatch: CallMatch | undefined;
  let previousIndex = 0;

  function matchSegment(segmentIndex: number, previous?: CallMatch) {
    if (!previous) return undefined;
    const start =
      previous.segmentIndex === segmentIndex
        ? previous.point
        : line[segmentIndex];
    const point = getNearestPoint(start, line[segmentIndex + 1], stop);
    const distanceM = getPlaneDistanceM(point, stop);
    if (distanceM > MAX_STOP_DISTANCE_M) return undefined;
    const totalDistanceM = previous.totalDistanceM + distanceM;
    return { segmentIndex, point, totalDistanceM, previous };
  }

  for (let index = 0; index < line.length - 1; index++) {
    const sameSegmentMatch =
      previousMatches.at(previousIndex)?.segmentIndex === index
        ? previousMatches[previousIndex++]
        : undefined;
    const match = selectBetterMatch(
      matchSegment(index, bestEarlierMatch),
      matchSegment(index, sameSegmentMatch)
    );
    if (match) matches.push(match);
    bestEarlierMatch = selectBetterMatch(bestEarlierMatch, sameSegmentMatch);
  }
  return matches;
}

function selectBetterMatch(first?: CallMatch, second?: CallMatch) {
  if (!first || !second) return first ?? second;
  return second.totalDistanceM < first.totalDistanceM ? second : first;
}

/** Returns a match for each of `stops`, or none when `line` does not pass them in order. */
function matchStops(line: PlanePoint[], stops: PlanePoint[]): CallMatch[] {
  let candidates: CallMatch[] = [
    { segmentIndex: 0, point: line[0], totalDistanceM: 0, previous: null },
  ];
  for (const stop of stops) candidates = extendMatches(line, candidates, stop);

  const matches: CallMatch[] = [];
  let match = least(candidates, candidate => candidate.totalDistanceM);
  for (; match?.previous; match = match.previous) matches.unshift(match);
  return matches;
}

function simplifyLine(line: PlanePoint[]): PlanePoint[] {
  return simplify(
    line.map(({ eastM, northM }) => ({ x: eastM, y: northM })),
    SIMPLIFICATION_TOLERANCE_M
  ).map(({ x, y }) => ({ eastM: x, northM: y }));
}

/** Returns the part of `shapePoints` from the first of `calls` to the last, or null when it does not pass them in order. */
export function fitShape(
  shapePoints: Coordinates[],
  calls: (Coordinates & { stopSequence: number })[]
): TripShape | null {
  const projection = createPlaneProjection(calls[0]);
  const toPlanePoint = (point: Coordinates) =>
    projectCoordinates(projection, point);
  const line = shapePoints.map(toPlanePoint);
  const matches = matchStops(line, calls.map(toPlanePoint));
  if (matches.length === 0) return null;

  const points = [matches[0].point];
  const shapeCalls = matches.map((match, index) => {
    if (index > 0) {
      const previous = matches[index - 1];
      const section = simplifyLine([
        previous.point,
        ...line.slice(previous.segmentIndex + 1, match.segmentIndex + 1),
        match.point,
      ]);
      points.push(...section.slice(1));
    }
    const { stopSequence } = calls[index];
    return { stopSequence, pointIndex: points.length - 1 };
  });
  return createTripShape(
    points.map(point => unprojectPoint(projection, point)),
    shapeCalls,
    false
  );
}
