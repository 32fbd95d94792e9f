import {
  offsetPoint,
  type PlanePoint,
  type StreetSide,
} from '@shoreline/shared';
import { least } from 'd3-array';
import { getEdgeWay } from '../graph/edges';
import { castRay, findNearbyPositions } from '../graph/spatialQueries';
import { NO_INDEX } from '../graph/streetData';
import {
  getSegmentStreetName,
  getSegmentWay,
  type StreetGraph,
} from '../graph/streetGraph';

const MAX_SIDE_CORRECTION_M = 30;
const ROADSIDE_OFFSET_M = 4;

/** A roadside path can have a name of its own, and the walker's side is then relative to the road beside it. */
function findRoadName(
  graph: StreetGraph,
  point: PlanePoint,
  streetName: string
): string | null {
  const nearest = least(
    findNearbyPositions(graph, point, MAX_SIDE_CORRECTION_M).filter(
      ({ segment }) => getSegmentStreetName(graph, segment) === streetName
    ),
    position => position.distanceM
  );
  const roadEdge = nearest
    ? graph.roadEdgeBySegment[nearest.segment]
    : NO_INDEX;
  return roadEdge === NO_INDEX ? streetName : getEdgeWay(graph, roadEdge).name;
}

/** Moves a location fix across the named street when it is not on the side that the walker is known to be on. */
export function moveToStreetSide(
  graph: StreetGraph,
  point: PlanePoint,
  { streetName, bearingToRoadDeg }: StreetSide
): PlanePoint {
  const roadName = findRoadName(graph, point, streetName);
  const awayBearingDeg = bearingToRoadDeg + 180;
  // The ray starts toward the road so that it also finds a centerline under the fix.
  const start = offsetPoint(point, ROADSIDE_OFFSET_M, bearingToRoadDeg);
  const end = offsetPoint(point, MAX_SIDE_CORRECTION_M, awayBearingDeg);
  const lastCarriageway = castRay(graph, start, end).findLast(({ segment }) => {
    const { road, name } = getSegmentWay(graph, segment);
    return road && name === roadName;
  });
  if (!lastCarriageway) return point;
  const distanceM = lastCarriageway.distanceM + ROADSIDE_OFFSET_M;
  return offsetPoint(start, distanceM, awayBearingDeg);
}
