// Turns fixes, vehicle positions and the user's reports into observations, and bounds them.

import type { TransitMode, VehiclePosition } from '@shoreline/shared';
import type { EventTime } from '../../transition';
import { MIN_ERROR_M } from './motion';
import { matchToShape } from './shapeMatching';
import {
  findCurrentCallIndex,
  findReachedCallIndex,
  getStopZone,
} from './stopZones';
import {
  getDelayAtCallMs,
  getExpectedOffsetM,
  getExpectedTimeMs,
} from './timeline';
import type { Motion, Observation, PositionSource, RideTrip } from './types';

/** A position that is further from the shape is off the line. */
export const LINE_TOLERANCE_M = 80;
/** A station's exit can be this far from its platform. */
export const STATION_EXIT_RADIUS_M = 250;
const MAX_ACCELERATION_MPS2 = 1.3;
const MAX_URBAN_SPEED_MPS = 25;
const MAX_TRAIN_SPEED_MPS = 45;
/** A vehicle that seems earlier than this is still on its previous trip. */
const MAX_EARLINESS_MS = 5 * 60_000;
/** An older observation is projected along the timetable. */
const MAX_VEHICLE_AGE_MS = 45_000;
const MAX_OWN_AGE_MS = 10_000;

export function isObservationCurrent(
  observation: Observation | null,
  nowMs: number
): boolean {
  if (!observation || observation.source === 'schedule') return false;
  const maxAgeMs =
    observation.source === 'vehicle' ? MAX_VEHICLE_AGE_MS : MAX_OWN_AGE_MS;
  return nowMs - observation.atMs <= maxAgeMs;
}

/** Returns the offsets between which the subject of `observation` is at `nowMs`. */
export function getOffsetBounds(
  { offsetM, errorM, speedMps, atMs }: Observation,
  mode: TransitMode,
  nowMs: number
) {
  const ageSec = Math.max(0, nowMs - atMs) / 1000;
  const maxSpeedMps = Math.max(
    mode === 'train' ? MAX_TRAIN_SPEED_MPS : MAX_URBAN_SPEED_MPS,
    speedMps ?? 0
  );
  const meanSpeedMps = Math.min(
    maxSpeedMps,
    (speedMps ?? Infinity) + (MAX_ACCELERATION_MPS2 * ageSec) / 2
  );
  return {
    minOffsetM: offsetM - errorM,
    maxOffsetM: offsetM + errorM + meanSpeedMps * ageSec,
  };
}

/** Returns true when the subject of `first` is too far ahead of that of `second` to be the same vehicle. */
export function isAheadOf(
  first: Observation,
  second: Observation,
  mode: TransitMode
): boolean {
  return (
    first.offsetM - first.errorM - LINE_TOLERANCE_M >
    getOffsetBounds(second, mode, first.atMs).maxOffsetM
  );
}

export function hasVehicleLeftCall(trip: RideTrip, callIndex: number): boolean {
  const { vehicle, hasStopStatus } = trip;
  return (
    vehicle !== null &&
    vehicle.offsetM - (hasStopStatus ? 0 : vehicle.errorM) >=
      getStopZone(trip, callIndex).endM
  );
}

/** Returns how much later `observation` is than the trip's expected times. */
export function getObservedDelayMs(
  trip: RideTrip,
  { offsetM, atMs }: Observation,
  { nowMs, wallTimeMs }: EventTime
): number {
  const observedAtMs = wallTimeMs - (nowMs - atMs);
  const callIndex = findCurrentCallIndex(trip, offsetM);
  return callIndex === null
    ? observedAtMs - getExpectedTimeMs(trip.calls, offsetM)
    : getDelayAtCallMs(trip.calls[callIndex], observedAtMs);
}

export function observeCall(
  { offsetM }: { offsetM: number },
  source: PositionSource,
  atMs: number
): Observation {
  return { source, offsetM, errorM: MIN_ERROR_M, speedMps: 0, atMs };
}

/** The reported call can lag the position by one. A vehicle that travels to the first call is not on the trip yet. */
function getOffsetLimits({ calls }: RideTrip, callIndex: number) {
  return {
    minOffsetM: calls[callIndex - 2]?.offsetM,
    maxOffsetM: callIndex === 0 ? 0 : calls[callIndex + 1]?.offsetM,
  };
}

/** Returns null when `vehicle` is not on the trip yet, or is off its line. */
export function observeVehicle(
  trip: RideTrip,
  vehicle: VehiclePosition,
  time: EventTime
): Observation | null {
  const measuredAtMs = Date.parse(vehicle.measuredAt);
  const atMs = time.nowMs - Math.max(0, time.wallTimeMs - measuredAtMs);
  const callIndex = trip.calls.findIndex(
    call => call.stopSequence === vehicle.stopSequence
  );
  const call = trip.calls[callIndex];
  const match =
    call && vehicle.isAtStop
      ? { offsetM: call.offsetM, errorM: 0 }
      : matchToShape(trip.shape, vehicle, {
          toleranceM: LINE_TOLERANCE_M,
          expectedOffsetM:
            (call ?? trip.vehicle)?.offsetM ??
            getExpectedOffsetM(trip.calls, measuredAtMs),
          ...(call && getOffsetLimits(trip, callIndex)),
        });
  if (!match) return null;
  // The status shows a departure before the position does.
  const hasLeftCall =
    trip.hasStopStatus &&
    findReachedCallIndex(trip, match.offsetM) === callIndex - 1;
  const offsetM = hasLeftCall
    ? Math.max(match.offsetM, getStopZone(trip, callIndex - 1).endM)
    : match.offsetM;
  const observation: Observation = {
    source: 'vehicle',
    offsetM,
    errorM: Math.max(MIN_ERROR_M, match.errorM) + offsetM - match.offsetM,
    speedMps: vehicle.isAtStop ? 0 : null,
    atMs,
  };
  const isPreviousTrip =
    !trip.vehicle &&
    getObservedDelayMs(trip, observation, time) < -MAX_EARLINESS_MS;
  return isPreviousTrip ? null : observation;
}

/** Returns true when `motion` can be that of a user who has come out of a station. */
export function hasSurfaced(motion: Motion): boolean {
  return motion.mode === 'slow' && motion.followsOutage;
}

/** Returns null when the fix is off the part of the line that is reachable from `previous`. */
export function observeFix(
  trip: RideTrip,
  motion: Motion,
  previous: Observation,
  expectedOffsetM = previous.offsetM
): Observation | null {
  const { fix, mode, speedMps, bearingDeg } = motion;
  const bounds = getOffsetBounds(previous, trip.mode, fix.timestampMs);
  const match = matchToShape(trip.shape, fix, {
    toleranceM: hasSurfaced(motion) ? STATION_EXIT_RADIUS_M : LINE_TOLERANCE_M,
    expectedOffsetM,
    minOffsetM: bounds.minOffsetM - LINE_TOLERANCE_M,
    maxOffsetM:
      previous.source === 'gps'
        ? bounds.maxOffsetM + LINE_TOLERANCE_M
        : Infinity,
    bearingDeg: mode === 'riding' ? bearingDeg : undefined,
  });
  if (!match) return null;
  // Where the line bends back on itself, the offset can advance further than the phone has moved.
  const isConsecutive =
    previous.atMs === motion.fixes[motion.fixes.length - 2]?.timestampMs;
  const jumpM = isConsecutive
    ? match.offsetM -
      previous.offsetM -
      (speedMps * (fix.timestampMs - previous.atMs)) / 1000
    : 0;
  return {
    source: 'gps',
    offsetM: match.offsetM,
    errorM: Math.max(motion.errorM, match.errorM, jumpM),
    speedMps,
    atMs: fix.timestampMs,
  };
}
