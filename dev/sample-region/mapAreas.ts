// The town's buildings and water, for the preview's map.

import { getLengthM, getPointAlong } from './geometry/polylines';
import type { Point } from './geometry/points';
import { convertToCoordinates } from './geometry/projection';
import { createClearanceTest, createPlaceElements } from './osm/placeElements';
import { HAZARD_WAYS } from './town/hazards';
import { OPEN_SPACES, WATER_AREAS } from './town/landscape';
import { PATHS } from './town/paths';
import { RAILWAYS } from './town/railways';
import { STREETS } from './town/streets';
import type { PlanWay, Street } from './town/types';

const HOUSE_SPACING_M = 27;
const HOUSE_WIDTH_M = 21;
const HOUSE_DEPTHS_M = [20, 28, 23, 32, 18];
const HOUSE_SETBACK_M = 15;
const STREET_CLEARANCE_M = 13;
const BUILDING_CLEARANCE_M = 2;

function listHouseOutlines({ points }: Street): Point[][] {
  const houseCount = Math.floor(getLengthM(points) / HOUSE_SPACING_M);
  return [-1, 1].flatMap(side =>
    Array.from({ length: houseCount }, (_, index) => {
      const startM = index * HOUSE_SPACING_M;
      const rearM =
        HOUSE_SETBACK_M + HOUSE_DEPTHS_M[index % HOUSE_DEPTHS_M.length];
      return [
        getPointAlong(points, startM, side * HOUSE_SETBACK_M),
        getPointAlong(points, startM + HOUSE_WIDTH_M, side * HOUSE_SETBACK_M),
        getPointAlong(points, startM + HOUSE_WIDTH_M, side * rearM),
        getPointAlong(points, startM, side * rearM),
      ];
    })
  );
}

/** The houses between the mapped buildings are not in the OSM file, which keeps its import fast. */
export function createSampleAreas() {
  const buildings = createPlaceElements().filter(
    (element): element is PlanWay =>
      'points' in element && 'building' in element.tags
  );
  const isOffStreets = createClearanceTest(
    [...STREETS, ...RAILWAYS, ...PATHS, ...HAZARD_WAYS],
    [...WATER_AREAS, ...OPEN_SPACES],
    STREET_CLEARANCE_M
  );
  const isOffBuildings = createClearanceTest(
    [],
    buildings,
    BUILDING_CLEARANCE_M
  );
  const houses = STREETS.flatMap(listHouseOutlines).filter(corners =>
    corners.every(corner => isOffStreets(corner) && isOffBuildings(corner))
  );
  const convertRing = (ring: Point[]) => ring.map(convertToCoordinates);
  return {
    buildings: [...buildings.map(({ points }) => points), ...houses].map(
      convertRing
    ),
    water: WATER_AREAS.map(({ points }) => convertRing(points)),
  };
}
