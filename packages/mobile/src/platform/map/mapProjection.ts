// An equirectangular projection, north up, which is accurate at city scale.

import type { Coordinates } from '@shoreline/shared';
import type { MapViewProps } from './types';

const METERS_PER_DEGREE_LAT = 111_320;
const SINGLE_POINT_SPAN_M = 300;
const MIN_SPAN_M = 120;
/** The side margin keeps markers clear of the Back and Voice buttons. */
const MARGIN = { x: 92, y: 24 };

export interface Point {
  x: number;
  y: number;
}

export interface MapProjection {
  project(coordinates: Coordinates): Point;
  unproject(point: Point): Coordinates;
  pointsPerMeter: number;
  width: number;
  height: number;
}

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** Returns the projection that fits `focusPoints`, which must not be empty, between the insets. */
export function createMapProjection(
  { focusPoints, insets }: Pick<MapViewProps, 'focusPoints' | 'insets'>,
  { width, height }: { width: number; height: number }
): MapProjection {
  const latRange = getRange(focusPoints.map(point => point.lat));
  const lonRange = getRange(focusPoints.map(point => point.lon));
  const metersPerDegreeLon =
    METERS_PER_DEGREE_LAT * Math.cos((latRange.center * Math.PI) / 180);
  const visibleHeight = height - insets.top - insets.bottom;
  const pointsPerMeter = Math.min(
    width / (focusPoints.length === 1 ? SINGLE_POINT_SPAN_M : MIN_SPAN_M),
    Math.max(width - 2 * MARGIN.x, MARGIN.x) /
      (lonRange.span * metersPerDegreeLon),
    Math.max(visibleHeight - 2 * MARGIN.y, MARGIN.y) /
      (latRange.span * METERS_PER_DEGREE_LAT)
  );
  const center = { x: width / 2, y: insets.top + visibleHeight / 2 };
  const scale = {
    x: metersPerDegreeLon * pointsPerMeter,
    y: -METERS_PER_DEGREE_LAT * pointsPerMeter,
  };

  return {
    project: ({ lat, lon }) => ({
      x: center.x + (lon - lonRange.center) * scale.x,
      y: center.y + (lat - latRange.center) * scale.y,
    }),
    unproject: ({ x, y }) => ({
      lat: latRange.center + (y - center.y) / scale.y,
      lon: lonRange.center + (x - center.x) / scale.x,
    }),
    pointsPerMeter,
    width,
    height,
  };
}

/** Returns the SVG path data of the line through `points`. */
export function getPathData(
  points: readonly Coordinates[],
  projection: MapProjection
): string {
  return points
    .map(projection.project)
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`
    )
    .join('');
}
