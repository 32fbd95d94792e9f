import { getDistanceM } from '../geo/geodesy';
import { decodePolyline, encodePolyline } from '../geo/polyline';
import type { Coordinates } from '../schemas/primitives';
import type { RideLeg, Trip, TripShape } from '../schemas/transit';

/** Returns the shape with the vertices `points`, at which `calls` lie. */
export function createTripShape(
  points: Coordinates[],
  calls: { stopSequence: number; pointIndex: number }[],
  isApproximate: boolean
): TripShape {
  let lengthM = 0;
  const offsetsM = points.map((point, index) => {
    lengthM += getDistanceM(points[index - 1] ?? point, point);
    return Math.round(lengthM);
  });
  return {
    polyline: encodePolyline(points),
    isApproximate,
    calls: calls.map(({ stopSequence, pointIndex }) => ({
      stopSequence,
      pointIndex,
      offsetM: offsetsM[pointIndex],
    })),
  };
}

/** Returns straight lines between the calls when `trip` has no shape. */
export function getTripShape({
  shape,
  calls,
}: Pick<Trip, 'shape' | 'calls'>): TripShape {
  return (
    shape ??
    createTripShape(
      calls,
      calls.map(({ stopSequence }, pointIndex) => ({
        stopSequence,
        pointIndex,
      })),
      true
    )
  );
}

/** Returns the line of `trip` from the boarding call to the alighting call. */
export function listRidePoints({
  trip,
  fromStopSequence,
  toStopSequence,
}: Pick<
  RideLeg,
  'trip' | 'fromStopSequence' | 'toStopSequence'
>): Coordinates[] {
  const { polyline, calls } = getTripShape(trip);
  const pointIndexes = calls
    .filter(
      ({ stopSequence }) =>
        stopSequence >= fromStopSequence && stopSequence <= toStopSequence
    )
    .map(call => call.pointIndex);
  return decodePolyline(polyline).slice(
    Math.min(...pointIndexes),
    Math.max(...pointIndexes) + 1
  );
}
