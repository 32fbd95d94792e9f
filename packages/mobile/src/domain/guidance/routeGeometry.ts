// A route's polyline as a measured path, on a plane centered at its start.

import {
  createMeasuredPath,
  createPlaneProjection,
  decodePolyline,
  getPlaneBearingDeg,
  getPointAtOffset,
  projectCoordinates,
  type Coordinates,
  type MeasuredPath,
  type PlanePoint,
  type WalkingRoute,
} from '@shoreline/shared';

/** Caches data derived from a route object, which keeps that data out of the persisted state. */
export function memoizeByRoute<Value>(
  computeValue: (route: WalkingRoute) => Value
): (route: WalkingRoute) => Value {
  const valueByRoute = new WeakMap<WalkingRoute, Value>();
  return route => {
    const value = valueByRoute.get(route) ?? computeValue(route);
    valueByRoute.set(route, value);
    return value;
  };
}

/** A bearing is measured over this length, which smooths short polyline segments. */
export const BEARING_SPAN_M = 5;

export interface RouteGeometry extends MeasuredPath {
  toPlanePoint(coordinates: Coordinates): PlanePoint;
}

function createRouteGeometry({ polyline }: WalkingRoute): RouteGeometry {
  const vertices = decodePolyline(polyline);
  const projection = createPlaneProjection(vertices[0]);
  const toPlanePoint = (coordinates: Coordinates) =>
    projectCoordinates(projection, coordinates);
  return { ...createMeasuredPath(vertices.map(toPlanePoint)), toPlanePoint };
}

export const getRouteGeometry = memoizeByRoute(createRouteGeometry);

export function getBearingAtOffsetDeg(
  geometry: MeasuredPath,
  offsetM: number
): number {
  return getPlaneBearingDeg(
    getPointAtOffset(geometry, offsetM),
    getPointAtOffset(geometry, offsetM + BEARING_SPAN_M)
  );
}
