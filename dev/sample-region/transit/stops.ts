// Positions bus stops at the curb, and subway stations beside their street.

import { getAngleRad, type Point } from '../geometry/points';
import { getPointAlong, projectOntoPolyline } from '../geometry/polylines';
import {
  PIER_POINTS,
  STOP_SITES,
  type PierName,
  type StopName,
} from '../town/lines';
import { getStreet, SIDEWALK_OFFSET_M } from '../town/streets';

const CURB_OFFSET_M = SIDEWALK_OFFSET_M - 1;
const ENTRANCE_OFFSET_M = SIDEWALK_OFFSET_M + 5;
const STATION_OFFSET_M = SIDEWALK_OFFSET_M + 20;
const PLATFORM_OFFSET_M = 4;
/** A bus stops this far before the site, which staggers the stops of the two directions. */
export const BUS_STOP_STAGGER_M = 10;
const DIRECTION_NAMES = ['east', 'north', 'west', 'south'];

export interface Station {
  id: string;
  name: StopName;
  point: Point;
  entrancePoint: Point;
  sidewalkPoint: Point;
}

/** A bus stop, a pier, or a platform of `station`. */
export interface Stop {
  id: string;
  name: StopName | PierName;
  point: Point;
  station?: Station;
  platformCode?: string;
}

function createSlug(name: string): string {
  return name.toLowerCase().replace(/\W+/g, '-');
}

/** Returns the point `rightM` to the right of the centerline at the stop's site. */
export function getSitePoint(name: StopName, rightM = 0): Point {
  const [streetName, point] = STOP_SITES[name];
  const { points } = getStreet(streetName);
  return getPointAlong(
    points,
    projectOntoPolyline(point, points).alongM,
    rightM
  );
}

export function createStation(name: StopName): Station {
  return {
    id: `${createSlug(name)}-station`,
    name,
    point: getSitePoint(name, STATION_OFFSET_M),
    entrancePoint: getSitePoint(name, ENTRANCE_OFFSET_M),
    sidewalkPoint: getSitePoint(name, SIDEWALK_OFFSET_M),
  };
}

export function createPlatform(
  name: StopName,
  shape: Point[],
  directionId: number
): Stop {
  const station = createStation(name);
  const platformCode = String(directionId + 1);
  const { alongM } = projectOntoPolyline(station.point, shape);
  return {
    id: `${station.id}-${platformCode}`,
    name,
    point: getPointAlong(shape, alongM, PLATFORM_OFFSET_M),
    station,
    platformCode,
  };
}

export function createPier(name: PierName): Stop {
  return { id: createSlug(name), name, point: PIER_POINTS[name] };
}

/** The stop's id ends with the direction of travel, as in "alder-5th-east". */
export function createBusStop(name: StopName, shape: Point[]): Stop {
  const site = projectOntoPolyline(getSitePoint(name), shape);
  const alongM = site.alongM - BUS_STOP_STAGGER_M;
  const angleRad = getAngleRad(getPointAlong(shape, alongM), site.point);
  const directionName = DIRECTION_NAMES.at(
    Math.round(angleRad / (Math.PI / 2))
  );
  return {
    id: `${createSlug(name)}-${directionName}`,
    name,
    point: getPointAlong(shape, alongM, CURB_OFFSET_M),
  };
}
