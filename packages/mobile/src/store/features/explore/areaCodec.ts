// Stores an area as rows, because field names are about half of its JSON.

import type {
  Intersection,
  OpeningSchedule,
  PlaceResult,
  StreetBlock,
} from '@shoreline/shared';
import type { PlaceArea } from '../../../domain/explore/nearbyPlaces';

function encodeSchedule({ dependsOnHolidays, from, periods }: OpeningSchedule) {
  return [
    dependsOnHolidays,
    Date.parse(from),
    ...periods.map(({ state, until }) => [state, Date.parse(until)] as const),
  ] as const;
}

function decodeSchedule(
  row: ReturnType<typeof encodeSchedule>
): OpeningSchedule {
  const [dependsOnHolidays, fromMs, ...periodRows] = row;
  const periods = periodRows.map(([state, untilMs]) => ({
    state,
    until: new Date(untilMs).toISOString(),
  }));
  return { dependsOnHolidays, from: new Date(fromMs).toISOString(), periods };
}

function encodePlace({ lat, lon, distanceM, schedule, ...place }: PlaceResult) {
  const { id, providerPlaceId, name, category, address } = place;
  return [
    [id, providerPlaceId, name, category, address, lat, lon, distanceM],
    schedule && encodeSchedule(schedule),
  ] as const;
}

function decodePlace([row, scheduleRow]: ReturnType<
  typeof encodePlace
>): PlaceResult {
  const [id, providerPlaceId, name, category, address, lat, lon, distanceM] =
    row;
  const place = { id, providerPlaceId, name, category, address, lat, lon };
  const schedule = scheduleRow ? decodeSchedule(scheduleRow) : undefined;
  return { ...place, distanceM, schedule };
}

function encodeIntersection({ arms, ...intersection }: Intersection) {
  const { lat, lon, radiusM, isRoundabout, hasTrafficLights } = intersection;
  return [
    [lat, lon, radiusM, isRoundabout, hasTrafficLights],
    ...arms.map(({ name, bearingDeg }) => [name, bearingDeg] as const),
  ] as const;
}

function decodeIntersection([row, ...armRows]: ReturnType<
  typeof encodeIntersection
>): Intersection {
  const [lat, lon, radiusM, isRoundabout, hasTrafficLights] = row;
  const arms = armRows.map(([name, bearingDeg]) => ({ name, bearingDeg }));
  return { lat, lon, radiusM, isRoundabout, hasTrafficLights, arms };
}

function encodeBlock({ name, polyline, widthM, start, end }: StreetBlock) {
  return [name, polyline, widthM, start, end] as const;
}

function decodeBlock(row: ReturnType<typeof encodeBlock>): StreetBlock {
  const [name, polyline, widthM, start, end] = row;
  return { name, polyline, widthM, start, end };
}

export function encodeArea({ data: { places, streets }, ...area }: PlaceArea) {
  return {
    ...area,
    places: places.map(encodePlace),
    streets: streets && {
      intersections: streets.intersections.map(encodeIntersection),
      crossings: streets.crossings?.map(encodeIntersection),
      blocks: streets.blocks.map(encodeBlock),
    },
  };
}

export function decodeArea({
  places,
  streets,
  ...area
}: ReturnType<typeof encodeArea>): PlaceArea {
  const data = {
    places: places.map(decodePlace),
    streets: streets && {
      intersections: streets.intersections.map(decodeIntersection),
      crossings: streets.crossings?.map(decodeIntersection),
      blocks: streets.blocks.map(decodeBlock),
    },
  };
  return { ...area, data };
}
