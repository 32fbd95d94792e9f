// City-scale distances and bearings. Bearings are degrees clockwise from true north.

import CheapRuler from 'cheap-ruler';
import type { Coordinates } from '../schemas/primitives';

function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

function toPoint({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return createRuler((from.lat + to.lat) / 2).distance(
    toPoint(from),
    toPoint(to)
  );
}

/** Returns `angleDeg` in the range [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  return normalizeBearingDeg(
    createRuler(from.lat).bearing(toPoint(from), toPoint(to))
  );
}

/** Returns the rotation from one bearing to another in [-180, 180). Positive is to the right. */
export function getTurnAngleDeg(
  fromBearingDeg: number,
  toBearingDeg: number
): number {
  return normalizeBearingDeg(toBearingDeg - fromBearingDeg + 180) - 180;
}

export function offsetCoordinates(
  origin: Coordinates,
  distanceM: number,
  bearingDeg: number
): Coordinates {
  const [lon, lat] = createRuler(origin.lat).destination(
    toPoint(origin),
    distanceM,
    bearingDeg
  );
  return { lat, lon };
}

/** Returns only the `lat` and `lon` of an object that has more fields. */
export function toCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat, lon };
}
