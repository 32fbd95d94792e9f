// Turns fixes, vehicle positions and the user's reports into observations, and bounds them.

import type { VehiclePosition } from '@shoreline/shared';
import type { EventTime } from '../../transition';
import {
  getSlowDistanceM,
  hasSurfaced,
  MAX_FIX_COUNT,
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

export function isHalted({ speedMps }: Observation): boolean {
  return (speedMps ?? Infinity) < MAX_WALKING_SPEED_MPS;
}

/** Returns the offset at `nowMs` at the observed speed. */
export function extrapolateOffsetM(observation: Observation, nowMs: number) {
  const { offsetM, speedMps, atMs } = observation;
  return offsetM + ((speedMps ?? 0) * (nowMs - atMs)) / 1000;
}

/** Returns the furthest offset that the subject of `observation` can have reached at `nowMs`. */
export function getReachableOffsetM(
  { mode }: RideTrip,
  { maxOffsetM, speedMps, atMs }: Observation,
  nowMs: number
): number {
  const ageSec = Math.max(0, nowMs - atMs) / 1000;
  const maxSpeedMps = Math.max(
    mode === 'train' ? MAX_TRAIN_SPEED_MPS : MAX_URBAN_SPEED_MPS,
    speedMps ?? 0
  );
  // A fitted speed is that of the middle fix, at one fix a second. From rest, it doubles by the last.
  const fittedMps = speedMps ?? Infinity;
  const startSpeedMps =
    fittedMps +
    Math.min(fittedMps, (MAX_ACCELERATION_MPS2 * MAX_FIX_COUNT) / 2);
  const acceleratedSpeedMps =
    startSpeedMps + (MAX_ACCELERATION_MPS2 * ageSec) / 2;
  return maxOffsetM + Math.min(maxSpeedMps, acceleratedSpeedMps) * ageSec;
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

export function observeOffset(
  offsetM: number,
  source: PositionSource,
  atMs: number,
  errorM = MIN_ERROR_M
): Observation {
  const [minOffsetM, maxOffsetM] = [offsetM - errorM, offsetM + errorM];
  return { source, offsetM, minOffsetM, maxOffsetM, speedMps: 0, atMs };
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
  return { ...match, source: 'vehicle', speedMps: null, atMs };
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
  // In a turn, the fitted speed is lower than the speed along the line.
  const start = { ...previous, speedMps: null };
  const expected = {
    offsetM: expectedOffsetM,
    minOffsetM: previous.minOffsetM,
    maxOffsetM: getReachableOffsetM(trip, start, fix.timestampMs),
  };
  const match = matchToShape(trip.shape, fix, expected, {
    errorM: motion.errorM + getSlowDistanceM(motion),
    toleranceM: hasSurfaced(motion) ? STATION_EXIT_RADIUS_M : LINE_TOLERANCE_M,
  });
  return match && { ...match, source: 'gps', speedMps, atMs: fix.timestampMs };
}
