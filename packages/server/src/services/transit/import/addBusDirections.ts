// Derives from the trips' shapes the direction of travel at each bus stop, and the stop's side of the street.

import {
  decodePolyline,
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  getTurnSide,
  type Coordinates,
  type Side,
} from '@shoreline/shared';
import { pairs } from 'd3-array';
import type { FeedRecords, StopRecord } from '../../../db/tables/feedRecords';
import { appendValue } from '../../../multimap';
import { toTransitLine } from '../network/lines';

const MAX_BEARING_SPREAD_DEG = 30;
/** A stop that is nearer than this to the line of travel is mapped on the road's centerline. */
const MIN_LATERAL_OFFSET_M = 2;

/** A segment of a shape that starts or ends at a call. */
interface Pass {
  point: Coordinates;
  bearingDeg: number;
}

function groupPassesByStopId({ routes, patterns }: FeedRecords) {
  const busRouteIds = new Set(
    routes
      .filter(route => toTransitLine(route).mode === 'bus')
      .map(route => route.id)
  );
  const passesByStopId = new Map<string, Pass[]>();
  for (const { routeId, shape, calls } of patterns) {
    if (!shape || shape.isApproximate || !busRouteIds.has(routeId)) continue;
    const points = decodePolyline(shape.polyline);
    for (const [callIndex, { pointIndex }] of shape.calls.entries()) {
      const segments = pairs(
        points.slice(Math.max(0, pointIndex - 1), pointIndex + 2)
      ).filter(([start, end]) => getDistanceM(start, end) >= 1);
      for (const [start, end] of segments) {
        appendValue(passesByStopId, calls[callIndex].stopId, {
          point: points[pointIndex],
          bearingDeg: getBearingDeg(start, end),
        });
      }
    }
  }
  return passesByStopId;
}

function getStopSide(
  stop: StopRecord,
  { point, bearingDeg }: Pass
): Side | undefined {
  const angleDeg = getTurnAngleDeg(bearingDeg, getBearingDeg(point, stop));
  const lateralOffsetM =
    getDistanceM(point, stop) * Math.abs(Math.sin((angleDeg * Math.PI) / 180));
  return lateralOffsetM < MIN_LATERAL_OFFSET_M
    ? undefined
    : getTurnSide(angleDeg);
}

/**
 * Sets `travelBearingDeg` where all buses pass a stop in one direction. `curbSide` is set only
 * where it equals that of most stops of the feed, because the other side is usually a position error.
 */
export function addBusDirections(feed: FeedRecords): void {
  const passesByStopId = groupPassesByStopId(feed);
  const sideByStop = new Map<StopRecord, Side>();
  for (const stop of feed.stops) {
    const [pass, ...otherPasses] = passesByStopId.get(stop.id) ?? [];
    const hasOneDirection = otherPasses.every(
      ({ bearingDeg }) =>
        Math.abs(getTurnAngleDeg(pass.bearingDeg, bearingDeg)) <=
        MAX_BEARING_SPREAD_DEG
    );
    if (!pass || !hasOneDirection) continue;
    stop.facts.travelBearingDeg = Math.round(pass.bearingDeg);
    const side = getStopSide(stop, pass);
    if (side) sideByStop.set(stop, side);
  }
  const rightCount = [...sideByStop.values()].filter(
    side => side === 'right'
  ).length;
  const doorSide = rightCount >= sideByStop.size / 2 ? 'right' : 'left';
  for (const [stop, side] of sideByStop) {
    if (side === doorSide) stop.facts.curbSide = side;
  }
}
