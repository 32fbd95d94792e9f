// The timetable that the static feed and the realtime feed share.

import type { Point } from '../geometry/points';
import { projectOntoPolyline } from '../geometry/polylines';
import {
  FERRIES,
  LINES,
  type Ferry,
  type Line,
  type Service,
} from '../town/lines';
import { createLineShape } from './lineShapes';
import { createBusStop, createPier, createPlatform, type Stop } from './stops';

const SPEED_MPS_BY_MODE = { bus: 7, subway: 10, ferry: 6 };
const MIN_TRAVEL_SEC = 60;
const DWELL_SEC = 20;
const TIME_STEP_SEC = 10;

/** Times are relative to the departure from the trip's first stop. */
export interface StopTime {
  stop: Stop;
  stopSequence: number;
  alongM: number;
  arrivalSec: number;
  departureSec: number;
}

/** One direction of a line. It departs at midnight UTC and then once per headway. */
export interface Trip {
  id: string;
  line: Service;
  directionId: number;
  headsign: string;
  shape: Point[];
  stopTimes: StopTime[];
}

function getTravelSec(line: Service, distanceM: number): number {
  const stepCount = Math.ceil(
    distanceM / SPEED_MPS_BY_MODE[line.mode] / TIME_STEP_SEC
  );
  return Math.max(MIN_TRAVEL_SEC, stepCount * TIME_STEP_SEC);
}

function createStopTimes(
  line: Service,
  stops: Stop[],
  shape: Point[]
): StopTime[] {
  const stopTimes: StopTime[] = [];
  for (const stop of stops) {
    const previous = stopTimes.at(-1);
    const { alongM } = projectOntoPolyline(stop.point, shape);
    const arrivalSec = previous
      ? previous.departureSec + getTravelSec(line, alongM - previous.alongM)
      : 0;
    const departureSec = previous ? arrivalSec + DWELL_SEC : 0;
    const stopSequence = stopTimes.length + 1;
    stopTimes.push({ stop, stopSequence, alongM, arrivalSec, departureSec });
  }
  return stopTimes;
}

function createTrip(
  line: Service,
  directionId: number,
  stops: Stop[],
  shape: Point[]
): Trip {
  return {
    id: `${line.name}-${directionId}`,
    line,
    directionId,
    headsign: stops[stops.length - 1].name,
    shape,
    stopTimes: createStopTimes(line, stops, shape),
  };
}

function createTrips(line: Line): Trip[] {
  const lineShape = createLineShape(line);
  const directions = [
    { shape: lineShape, stopNames: line.stopNames },
    { shape: lineShape.toReversed(), stopNames: line.stopNames.toReversed() },
  ];
  return directions.map(({ shape, stopNames }, directionId) => {
    const stops = stopNames.map(name =>
      line.mode === 'bus'
        ? createBusStop(name, shape)
        : createPlatform(name, shape, directionId)
    );
    return createTrip(line, directionId, stops, shape);
  });
}

function createFerryTrips(line: Ferry): Trip[] {
  const piers = line.pierNames.map(createPier);
  return [piers, piers.toReversed()].map((stops, directionId) =>
    createTrip(
      line,
      directionId,
      stops,
      stops.map(({ point }) => point)
    )
  );
}

function deduplicateById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

export const TRIPS = [
  ...LINES.flatMap(createTrips),
  ...FERRIES.flatMap(createFerryTrips),
];

export const STOPS = deduplicateById(
  TRIPS.flatMap(({ stopTimes }) => stopTimes.map(({ stop }) => stop))
);

export const STATIONS = deduplicateById(
  STOPS.flatMap(({ station }) => station ?? [])
);
