// A vehicle's true run along a line, and the API's view of it.

import {
  offsetCoordinates,
  type Coordinates,
  type StopCall,
  type TransitMode,
  type Trip,
} from '@shoreline/shared';

/** Local time, so that spoken times do not depend on the time zone. */
export const START_MS = new Date(2027, 2, 2, 8).getTime();

export type Point = [eastM: number, northM: number];

export interface RunCall {
  name: string;
  point: Point;
  /** A corner of the road between the previous call and this one. */
  cornerPoint?: Point;
  scheduledArrivalSec: number;
  scheduledDepartureSec: number;
  arrivalSec: number;
  departureSec: number;
}

const STOP_NAMES = [
  'Depot',
  'Alder',
  'Birch',
  'Cedar',
  'Dock',
  'Elm',
  'Central',
];

export function toCoordinates([eastM, northM]: Point): Coordinates {
  return offsetCoordinates(
    offsetCoordinates({ lat: 41, lon: -45 }, eastM, 90),
    northM,
    0
  );
}

export function toTimestamp(timeSec: number): string {
  return new Date(START_MS + timeSec * 1000).toISOString();
}

/** By default, call N is scheduled from N x 100 + 100 s for 20 s, so the vehicle leaves Alder at 220 s. */
export function createStraightRun({
  delaySec = 0,
  spacingM = 600,
  intervalSec = 100,
} = {}): RunCall[] {
  return STOP_NAMES.map((name, index) => {
    const scheduledArrivalSec = intervalSec * (index + 1);
    return {
      name,
      point: [index * spacingM, 0],
      scheduledArrivalSec,
      scheduledDepartureSec: scheduledArrivalSec + 20,
      arrivalSec: scheduledArrivalSec + delaySec,
      departureSec: scheduledArrivalSec + 20 + delaySec,
    };
  });
}

/** Stop sequences need not be consecutive. */
export function toStopSequence(index: number): number {
  return 10 * (index + 1);
}

/** With `delaySec`, the trip has realtime predictions. */
export function createTrip(
  run: RunCall[],
  {
    delaySec,
    mode = 'bus',
    tripId = 'first',
  }: { delaySec?: number; mode?: TransitMode; tripId?: string } = {}
): Trip {
  return {
    tripId,
    line: mode === 'subway' ? 'Red' : '14',
    mode,
    color: null,
    headsign: 'Central',
    isCancelled: false,
    vehicle: null,
    alerts: [],
    calls: run.map((call, index) => ({
      ...toCoordinates(call.point),
      stopId: call.name,
      stopSequence: toStopSequence(index),
      name: call.name,
      platform: null,
      scheduledArrivalAt: toTimestamp(call.scheduledArrivalSec),
      expectedArrivalAt: toTimestamp(
        call.scheduledArrivalSec + (delaySec ?? 0)
      ),
      expectedDepartureAt: toTimestamp(
        call.scheduledDepartureSec + (delaySec ?? 0)
      ),
      realtime: delaySec !== undefined,
      isSkipped: false,
      allowsDropOff: true,
    })),
  };
}

export function createLateTrip(delaySec: number): Trip {
  return createTrip(createStraightRun(), { delaySec });
}

function getLengthM(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

function interpolatePoint(from: Point, to: Point, distanceM: number): Point {
  const fraction = distanceM / getLengthM(from, to);
  return [
    from[0] + fraction * (to[0] - from[0]),
    from[1] + fraction * (to[1] - from[1]),
  ];
}

/** `index` is the call that the vehicle is at or traveling to. */
export function getVehicleState(run: RunCall[], timeSec: number) {
  const index = run
    .slice(0, -1)
    .filter(call => call.departureSec < timeSec).length;
  const { point, cornerPoint = point, arrivalSec } = run[index];
  if (index === 0 || timeSec >= arrivalSec)
    return { index, point, isAtStop: true };

  const previous = run[index - 1];
  const timeFraction =
    (timeSec - previous.departureSec) / (arrivalSec - previous.departureSec);
  const cornerM = getLengthM(previous.point, cornerPoint);
  // A cosine profile models acceleration and braking.
  const traveledM =
    ((cornerM + getLengthM(cornerPoint, point)) *
      (1 - Math.cos(Math.PI * timeFraction))) /
    2;
  return {
    index,
    point:
      traveledM <= cornerM
        ? interpolatePoint(previous.point, cornerPoint, traveledM)
        : interpolatePoint(cornerPoint, point, traveledM - cornerM),
    isAtStop: false,
  };
}

export function editCall(
  trip: Trip,
  name: string,
  values: Partial<StopCall>
): Trip {
  return {
    ...trip,
    calls: trip.calls.map(call =>
      call.name === name ? { ...call, ...values } : call
    ),
  };
}

/** Returns `run` with a dwell at `callIndex` that is `extraSec` longer. */
export function extendDwell(
  run: RunCall[],
  callIndex: number,
  extraSec: number
): RunCall[] {
  return run.map((call, index) => ({
    ...call,
    arrivalSec: call.arrivalSec + (index > callIndex ? extraSec : 0),
    departureSec: call.departureSec + (index >= callIndex ? extraSec : 0),
  }));
}
