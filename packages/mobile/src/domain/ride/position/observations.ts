// Turns fixes, vehicle positions and the user's reports into observations, and bounds them.

import type { VehiclePosition } from '@shoreline/shared';
import type { EventTime } from '../../transition';
import {
  getLastStep,
  getSlowDistanceM,
  hasSurfaced,
  MAX_WALKING_SPEED_MPS,
  MIN_ERROR_M,
} from './motion';
import { matchToShape } from './shapeMatching';
import { getStopRadiusM, getStopZone } from './stopZones';
import { getExpectedOffsetM } from './timeline';
import type { Motion, Observation, PositionSource, RideTrip } from './types';

/** A position that is further from the shape is off the line. */
export const LINE_TOLERANCE_M = 80;
/** A station's exit can be this far from its platform. */
export const STATION_EXIT_RADIUS_M = 250;
const MAX_ACCELERATION_MPS2 = 1.3;
const TYPICAL_SPEED_MPS = 8;
const MAX_URBAN_SPEED_MPS = 25;
const MAX_TRAIN_SPEED_MPS = 45;
/** A feed replaces a position within 30 s. Its latency, the server's cache and the poll add to that. */
const MAX_OBSERVATION_AGE_MS = 60_000;

export function isObservationCurrent(
  observation: Observation | null,
  nowMs: number
): boolean {
  return !!observation && nowMs - observation.atMs <= MAX_OBSERVATION_AGE_MS;
}

export function isHalted({ speedMps, maxSpeedMps }: Observation): boolean {
  return maxSpeedMps !== null && speedMps < MAX_WALKING_SPEED_MPS;
}

/** Returns true when the speed is below its mean by more than a second of braking. */
export function isBraking({ speedMps, maxSpeedMps }: Observation): boolean {
  return speedMps - (maxSpeedMps ?? Infinity) > MAX_ACCELERATION_MPS2;
}

/** Returns the offset at `nowMs` of a vehicle that makes no further halt. */
export function projectOffsetM(observation: Observation, nowMs: number) {
  const speedMps = Math.max(observation.speedMps, TYPICAL_SPEED_MPS);
  const startSec = isHalted(observation)
    ? speedMps / (2 * MAX_ACCELERATION_MPS2)
    : 0;
  const ageSec = (nowMs - observation.atMs) / 1000;
  return observation.offsetM + speedMps * Math.max(0, ageSec - startSec);
}

/** Returns the furthest offset that the subject of `observation` can have reached at `nowMs`. */
export function getReachableOffsetM(
  { mode }: RideTrip,
  { maxOffsetM, speedMps, maxSpeedMps, atMs }: Observation,
  nowMs: number
): number {
  const ageSec = Math.max(0, nowMs - atMs) / 1000;
  const limitMps = Math.max(
    mode === 'train' ? MAX_TRAIN_SPEED_MPS : MAX_URBAN_SPEED_MPS,
    speedMps
  );
  const acceleratedMps =
    Math.max(speedMps, maxSpeedMps ?? Infinity) +
    (MAX_ACCELERATION_MPS2 * ageSec) / 2;
  return maxOffsetM + Math.min(limitMps, acceleratedMps) * ageSec;
}

/** Returns true when the subject of `first` is too far ahead of that of `second` to be the same vehicle. */
export function isAheadOf(
  trip: RideTrip,
  first: Observation | null,
  second: Observation | null
): boolean {
  if (!first || !second) return false;
  const gapM = first.minOffsetM - getReachableOffsetM(trip, second, first.atMs);
  return gapM > Math.max(LINE_TOLERANCE_M, getStopRadiusM(trip));
}

/** Observes a halt at `offsetM`. The timetable does not show whether the vehicle is moving. */
export function observeOffset(
  offsetM: number,
  source: PositionSource,
  atMs: number,
  errorM = MIN_ERROR_M
): Observation {
  const bounds = { minOffsetM: offsetM - errorM, maxOffsetM: offsetM + errorM };
  const maxSpeedMps = source === 'schedule' ? null : 0;
  return { source, offsetM, speedMps: 0, maxSpeedMps, atMs, ...bounds };
}

/** Returns null when `vehicle` is off the line, or travels to its first call. */
export function observeVehicle(
  trip: RideTrip,
  vehicle: VehiclePosition,
  time: EventTime
): Observation | null {
  const { calls } = trip;
  const measuredAtMs = Date.parse(vehicle.measuredAt);
  const atMs = time.nowMs - Math.max(0, time.wallTimeMs - measuredAtMs);
  const index = calls.findIndex(
    call => call.stopSequence === vehicle.stopSequence
  );
  if (index >= 0 && vehicle.isAtStop)
    return observeOffset(calls[index].offsetM, 'vehicle', atMs);

  // The reported call can differ from the position by one.
  const expected = {
    offsetM:
      (calls[index - 1] ?? trip.vehicle)?.offsetM ??
      getExpectedOffsetM(trip, measuredAtMs),
    minOffsetM: calls[index - 2]?.offsetM ?? 0,
    maxOffsetM: index === 0 ? 0 : calls[index + 1]?.offsetM || Infinity,
  };
  const match = matchToShape(trip.shape, vehicle, expected, {
    errorM: MIN_ERROR_M,
    toleranceM: LINE_TOLERANCE_M,
  });
  if (!match) return null;
  // The status shows a departure before the position does.
  const zone = trip.hasStopStatus && index > 0 && getStopZone(trip, index - 1);
  if (zone && match.offsetM >= zone.innerStartM) {
    match.minOffsetM = Math.max(match.minOffsetM, calls[index - 1].offsetM);
    match.offsetM = Math.max(match.offsetM, zone.endM);
    match.maxOffsetM = Math.max(match.maxOffsetM, zone.endM);
  }
  const previous = trip.vehicle ?? { ...match, speedMps: 0, atMs };
  // Several polls return the same position, and the two clocks can drift between them.
  const intervalSec = Math.round((atMs - previous.atMs) / 1000);
  const speedMps =
    intervalSec > 0
      ? (match.offsetM - previous.offsetM) / intervalSec
      : previous.speedMps;
  return { source: 'vehicle', speedMps, maxSpeedMps: null, atMs, ...match };
}

/**
 * Returns null when the fix is off the part of the line that is reachable from `previous`. A vehicle
 * does not reverse, so the lower bound never decreases. A slow user can be on foot, so the bounds
 * also cover the point at which they slowed.
 */
export function observeFix(
  trip: RideTrip,
  motion: Motion,
  previous: Observation,
  expectedOffsetM = previous.offsetM
): Observation | null {
  const { fix, speedMps } = motion;
  const atMs = fix.timestampMs;
  // In a turn, the measured speed is lower than the speed along the line.
  const start = { ...previous, maxSpeedMps: null };
  const expected = {
    offsetM: expectedOffsetM,
    minOffsetM: previous.minOffsetM,
    maxOffsetM: getReachableOffsetM(trip, start, atMs),
  };
  const match = matchToShape(trip.shape, fix, expected, {
    errorM: motion.errorM + getSlowDistanceM(motion),
    toleranceM: hasSurfaced(motion) ? STATION_EXIT_RADIUS_M : LINE_TOLERANCE_M,
  });
  const step = getLastStep(motion);
  const maxSpeedMps =
    step.speedMps + (MAX_ACCELERATION_MPS2 * step.durationSec) / 2;
  return match && { source: 'gps', speedMps, maxSpeedMps, atMs, ...match };
}
