// Planar geometry on the town plan. Angles are radians counterclockwise from the x axis.

/** Meters along the plan's x axis (roughly east) and y axis (roughly north). */
export type Point = readonly [xM: number, yM: number];

export function getSeparationM(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function getAngleRad(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function movePoint(
  [xM, yM]: Point,
  distanceM: number,
  angleRad: number
): Point {
  return [
    xM + distanceM * Math.cos(angleRad),
    yM + distanceM * Math.sin(angleRad),
  ];
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number
): Point {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

/** Points that round to the same centimeter have the same key and become one OSM node. */
export function getPointKey([xM, yM]: Point): string {
  return `${Math.round(xM * 100)},${Math.round(yM * 100)}`;
}
