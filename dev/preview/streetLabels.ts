// Positions street names on the preview's map, in screen points.

import type {
  MapProjection,
  Point,
} from '@shoreline/mobile/src/platform/map/mapProjection';
import type { MapViewProps } from '@shoreline/mobile/src/platform/map/types';
import { getNearestPoint, getPlaneDistanceM } from '@shoreline/shared';
import { group, pairs, sort } from 'd3-array';
import type { MapResponse } from '../api/mapRouter';

export const LABEL_FONT_SIZE = 11;
const CHARACTER_WIDTH = 0.55 * LABEL_FONT_SIZE;
/** The minimum distance between the centerlines of two labels. */
const LABEL_SPACING = 26;
const ROUTE_CLEARANCE = 16;
const MARKER_CLEARANCE = 22;
/** How far a street can curve away from its label. */
const MAX_DEVIATION = 5;
const SAMPLE_FRACTIONS = [-0.5, -0.25, 0, 0.25, 0.5];

type Segment = [Point, Point];

/** What a label must stay clear of. */
export type MapOverlays = Pick<
  MapViewProps,
  'insets' | 'lines' | 'markers' | 'userLocation'
>;

interface StreetLabel extends Point {
  name: string;
  angleDeg: number;
  /** Points along the text. */
  samples: Point[];
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getSegmentDistance(point: Point, segment: Segment): number {
  const [target, start, end] = [point, ...segment].map(({ x, y }) => ({
    eastM: x,
    northM: y,
  }));
  return getPlaneDistanceM(target, getNearestPoint(start, end, target));
}

function createLabel(name: string, [start, end]: Segment): StreetLabel {
  // Unlike atan2, atan keeps the text upright.
  const angleRad = Math.atan((end.y - start.y) / (end.x - start.x));
  const x = (start.x + end.x) / 2;
  const y = (start.y + end.y) / 2;
  const length = name.length * CHARACTER_WIDTH;
  const samples = SAMPLE_FRACTIONS.map(fraction => ({
    x: x + fraction * length * Math.cos(angleRad),
    y: y + fraction * length * Math.sin(angleRad),
  }));
  return { name, x, y, angleDeg: (angleRad * 180) / Math.PI, samples };
}

/** Returns at most one label for each name, on a straight part of its street. Major roads take precedence. */
export function listStreetLabels(
  lines: MapResponse['lines'],
  { project, width, height }: MapProjection,
  { insets, lines: routeLines, markers, userLocation }: MapOverlays
): StreetLabel[] {
  const isVisible = ({ x, y }: Point) =>
    x > 0 && x < width && y > insets.top && y < height - insets.bottom;
  const streets = sort(
    lines.filter(({ type }) => type !== 'path'),
    ({ type }) => type !== 'major'
  );
  const labels: StreetLabel[] = [];
  const routeSegments = routeLines.flatMap(({ points }) =>
    pairs(points.map(project))
  );
  const isOffRoute = (point: Point) =>
    routeSegments.every(
      segment => getSegmentDistance(point, segment) > ROUTE_CLEARANCE
    );
  const markerPoints = markers
    .map(({ point }) => point)
    .concat(userLocation ?? [])
    .map(project);
  const isUncovered = (point: Point) =>
    markerPoints.every(marker => getDistance(marker, point) > MARKER_CLEARANCE);
  const isFree = (point: Point) =>
    labels.every(({ samples }) =>
      samples.every(sample => getDistance(sample, point) > LABEL_SPACING)
    );

  for (const [name, namedLines] of group(streets, line => line.name)) {
    if (name === null) continue;
    const segments = namedLines.flatMap(({ points }) =>
      pairs(points.map(project))
    );
    const isOnStreet = (point: Point) =>
      segments.some(
        segment => getSegmentDistance(point, segment) <= MAX_DEVIATION
      );
    const label = sort(segments, segment => -getDistance(...segment))
      .map(segment => createLabel(name, segment))
      .find(({ samples }) =>
        [isVisible, isFree, isOnStreet, isOffRoute, isUncovered].every(test =>
          samples.every(test)
        )
      );
    if (label) labels.push(label);
  }
  return labels;
}
