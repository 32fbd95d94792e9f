// Maps the place table, and adds an address node on each vacant lot.

import type { Point } from '../geometry/points';
import { getLengthM, getPointAlong } from '../geometry/polylines';
import { createSegmentIndex } from '../geometry/segmentIndex';
import { createRing } from '../geometry/shapes';
import { getDetailTags } from '../town/placeDetails';
import { PLACES_BY_STREET, type PlaceRow } from '../town/places';
import { getStreet, SIDEWALK_OFFSET_M, STREETS } from '../town/streets';
import type {
  PlanElement,
  PlanNode,
  PlanWay,
  Street,
  Tags,
} from '../town/types';

const FACADE_OFFSET_M = SIDEWALK_OFFSET_M + 6;
const LOT_WIDTH_M = 70;
const OBSTACLE_CLEARANCE_M = 13;
const POINT_OUTSIDE_TOWN: Point = [10_000, 0];

/** `depthM` is measured from the centerline, and `shiftM` along the street. */
function getLotPoint(
  street: Street,
  houseNumber: number,
  depthM: number,
  shiftM = 0
): Point {
  return getPointAlong(
    street.points,
    houseNumber * street.numberSpacingM + shiftM,
    houseNumber % 2 === 0 ? depthM : -depthM
  );
}

function createAddressNode(street: Street, houseNumber: number): PlanNode {
  return {
    point: getLotPoint(street, houseNumber, FACADE_OFFSET_M),
    tags: {
      'addr:housenumber': String(houseNumber),
      'addr:street': street.name,
    },
  };
}

function createPlace(
  street: Street,
  [houseNumber, name, placeTags, building]: PlaceRow
): PlanElement[] {
  const { point, tags: addressTags } = createAddressNode(street, houseNumber);
  const tags: Tags = {
    ...(name && { name, ...getDetailTags(name) }),
    ...placeTags,
    ...addressTags,
  };
  if (!building) {
    return [{ point, tags }];
  }
  const halfWidthM = building.widthM / 2;
  const rearOffsetM = FACADE_OFFSET_M + building.depthM;
  const outline = createRing(
    point,
    getLotPoint(street, houseNumber, FACADE_OFFSET_M, halfWidthM),
    getLotPoint(street, houseNumber, rearOffsetM, halfWidthM),
    getLotPoint(street, houseNumber, rearOffsetM, -halfWidthM),
    getLotPoint(street, houseNumber, FACADE_OFFSET_M, -halfWidthM)
  );
  const accessPoint = getLotPoint(
    street,
    houseNumber,
    street.hasSidewalks ? SIDEWALK_OFFSET_M : 0
  );
  return [
    { points: outline, tags: { building: 'yes', ...tags } },
    { point, tags: { entrance: 'main', ...building.entranceTags } },
    { points: [accessPoint, point], tags: { highway: 'footway' } },
  ];
}

export function createPlaceElements(): PlanElement[] {
  return Object.entries(PLACES_BY_STREET).flatMap(([streetName, rows]) =>
    rows.flatMap(row => createPlace(getStreet(streetName), row))
  );
}

function listVacantHouseNumbers({
  name,
  points,
  numberSpacingM,
}: Street): number[] {
  const places = PLACES_BY_STREET[name] ?? [];
  const numbersPerLot = LOT_WIDTH_M / numberSpacingM;
  const lotCount = Math.floor(getLengthM(points) / LOT_WIDTH_M);
  return Array.from({ length: lotCount }, (_value, index) =>
    Math.round((index + 0.5) * numbersPerLot)
  )
    .flatMap(houseNumber => [houseNumber, houseNumber + 1])
    .filter(houseNumber =>
      places.every(
        ([placeNumber]) =>
          Math.abs(placeNumber - houseNumber) > numbersPerLot / 2
      )
    );
}

/** Returns a test for a point that is outside `areas`, and over `clearanceM` from them and from `lines`. */
export function createClearanceTest(
  lines: Pick<PlanWay, 'points'>[],
  areas: PlanWay[],
  clearanceM: number
): (point: Point) => boolean {
  const obstacles = createSegmentIndex([...lines, ...areas]);
  const outlines = createSegmentIndex(areas);
  return point =>
    !obstacles.findNearestPoint(point, clearanceM) &&
    outlines.findIntersections([point, POINT_OUTSIDE_TOWN]).length % 2 === 0;
}

/** No address is near one of `lines` or inside one of `areas`. */
export function createAddressNodes(
  lines: PlanWay[],
  areas: PlanWay[]
): PlanNode[] {
  const isClear = createClearanceTest(
    [...STREETS, ...lines],
    areas,
    OBSTACLE_CLEARANCE_M
  );
  return STREETS.flatMap(street =>
    listVacantHouseNumbers(street).map(houseNumber =>
      createAddressNode(street, houseNumber)
    )
  ).filter(({ point }) => isClear(point));
}
