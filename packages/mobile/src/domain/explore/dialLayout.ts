// Positions on the Explore dial, in points from its center, with the user's heading at the top.

import {
  clampValue,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  type Coordinates,
  type Intersection,
  type StreetMap,
} from '@shoreline/shared';
import { NEARBY_RADIUS_M, type NearbyPlace } from './nearbyPlaces';
import { findNearbyBlocks } from './streetGeometry';

/** The distance at the rim. The scale is linear, which keeps streets straight. */
const DIAL_RANGE_M = NEARBY_RADIUS_M;

export interface Dial {
  upBearingDeg: number;
  radius: number;
  markerSize: number;
}

export interface DialOffset {
  right: number;
  down: number;
}

function getDialOffset(
  { upBearingDeg }: Dial,
  length: number,
  bearingDeg: number
): DialOffset {
  const angleRad = ((bearingDeg - upBearingDeg) * Math.PI) / 180;
  return {
    right: length * Math.sin(angleRad),
    down: -length * Math.cos(angleRad),
  };
}

const scaleToDial = ({ radius }: Dial, distanceM: number) =>
  (radius * distanceM) / DIAL_RANGE_M;

/** Keeps each marker between the user's own and the rim, and omits one that would cover an earlier one. */
export function layOutDialMarkers(places: NearbyPlace[], dial: Dial) {
  const { radius, markerSize } = dial;
  const markers: (DialOffset & { place: NearbyPlace })[] = [];
  for (const place of places) {
    const length = clampValue(
      scaleToDial(dial, place.distanceM),
      markerSize,
      radius - markerSize / 2
    );
    const { right, down } = getDialOffset(dial, length, place.bearingDeg);
    if (
      markers.every(
        marker =>
          Math.hypot(marker.right - right, marker.down - down) >= markerSize
      )
    )
      markers.push({ place, right, down });
  }
  return markers;
}

/** Returns the vertices of each block that can lie on the dial. */
export function layOutDialStreets(
  streets: StreetMap,
  origin: Coordinates,
  dial: Dial
): DialOffset[][] {
  const { point, blocks } = findNearbyBlocks(streets, origin, DIAL_RANGE_M);
  return blocks.map(({ path }) =>
    path.points.map(vertex =>
      getDialOffset(
        dial,
        scaleToDial(dial, getPlaneDistanceM(point, vertex)),
        getPlaneBearingDeg(point, vertex)
      )
    )
  );
}

/** Returns a line from the center to the rim for each arm. */
export function layOutDialArms(
  { arms }: Intersection,
  dial: Dial
): DialOffset[][] {
  return arms.map(({ bearingDeg }) =>
    [0, dial.radius].map(length => getDialOffset(dial, length, bearingDeg))
  );
}
