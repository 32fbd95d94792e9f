import { removeRepeatedPoints } from '../geometry/noding';
import type { Point } from '../geometry/points';
import {
  getLengthM,
  getPointAlong,
  projectOntoPolyline,
  slicePolyline,
} from '../geometry/polylines';
import { createSegmentIndex } from '../geometry/segmentIndex';
import { listSegments } from '../geometry/segments';
import { createCurve } from '../geometry/shapes';
import type { Line } from '../town/lines';
import { getStreet } from '../town/streets';
import type { Street } from '../town/types';
import { BUS_STOP_STAGGER_M, createStation, getSitePoint } from './stops';

function getJunctionPoint(first: Street, second: Street): Point {
  const [point] = listSegments(first.points).flatMap(
    createSegmentIndex([second]).findIntersections
  );
  if (!point) {
    throw new Error(`"${first.name}" does not intersect "${second.name}"`);
  }
  return point;
}

function createBusShape({ streetNames, stopNames }: Line): Point[] {
  const streets = streetNames.map(getStreet);
  const waypoints = [
    getSitePoint(stopNames[0]),
    ...streets
      .slice(1)
      .map((street, index) => getJunctionPoint(streets[index], street)),
    getSitePoint(stopNames[stopNames.length - 1]),
  ];
  const shape = removeRepeatedPoints(
    streets.flatMap(({ points }, index) =>
      slicePolyline(
        points,
        projectOntoPolyline(waypoints[index], points).alongM,
        projectOntoPolyline(waypoints[index + 1], points).alongM
      )
    )
  );
  // Each direction's first stop is before its site.
  return [
    getPointAlong(shape, -BUS_STOP_STAGGER_M),
    ...shape,
    getPointAlong(shape, getLengthM(shape) + BUS_STOP_STAGGER_M),
  ];
}

/** Returns the polyline that the line's vehicles follow in direction 0. */
export function createLineShape(line: Line): Point[] {
  return line.mode === 'bus'
    ? createBusShape(line)
    : createCurve(...line.stopNames.map(name => createStation(name).point));
}
