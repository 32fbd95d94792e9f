// Records where the vehicle and the user are on the trip.

import {
  getDistanceM,
  toCoordinates,
  type VehiclePosition,
} from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { getBoardingCall } from './calls';
import { getSlowDurationMs } from './motion';
import { getDelayAtMs } from './timeline';
import {
  getStopRadii,
  matchObservation,
  matchVehicle,
  type TripMatch,
} from './tripMatching';
import type { Motion, RideState, Update } from './types';

/** A vehicle that seems earlier than this is still on its previous trip. */
const MAX_EARLINESS_MS = 5 * 60_000;
const MAX_VEHICLE_SPEED_MPS = 35;
const MAX_SUBWAY_DWELL_MS = 60_000;
const MAX_EXIT_DISTANCE_M = 60;

export function recordVehiclePosition(
  { state, nowMs }: Update,
  vehicle: VehiclePosition
): void {
  const atMs = Math.min(nowMs, Date.parse(vehicle.measuredAt));
  const previous = state.vehicleMeasurement;
  if (previous && atMs <= previous.atMs) return;
  const progress = matchVehicle(state.trip, vehicle, previous);
  if (
    progress === null ||
    getDelayAtMs(state.trip.calls, { progress, atMs }) < -MAX_EARLINESS_MS
  )
    return;
  state.vehicleMeasurement = {
    ...toCoordinates(vehicle),
    progress,
    atMs,
    source: 'vehicle',
  };
}

export function matchFix(state: RideState, fix: LocationFix): TripMatch {
  const { trip, boardingIndex, userMeasurement, hasReachedStop, status } =
    state;
  const isLeavingStop =
    hasReachedStop && (status === 'waiting' || status === 'cancelled');
  const previous = userMeasurement ?? {
    progress: boardingIndex,
    atMs: isLeavingStop ? fix.timestampMs : getBoardingCall(state).departureMs,
  };
  return matchObservation(
    trip,
    boardingIndex,
    { ...fix, atMs: fix.timestampMs },
    previous
  );
}

/** A station's exit can be nearer to another station than to its own platform. */
function isAtStationExit(
  { trip, walkOrigin }: RideState,
  { fix, followsOutage, isAtVehicleSpeed }: Motion
): boolean {
  return (
    trip.mode !== 'bus' &&
    followsOutage &&
    !isAtVehicleSpeed &&
    walkOrigin !== null &&
    getDistanceM(fix, walkOrigin) <= MAX_EXIT_DISTANCE_M
  );
}

export function recordUserPosition(
  { state }: Update,
  motion: Motion,
  match: TripMatch
): void {
  const progress = isAtStationExit(state, motion)
    ? state.destinationIndex
    : match.progress;
  // Underground, a phone can keep reporting the last station that it recognized.
  if (
    state.trip.mode === 'subway' &&
    progress === state.userMeasurement?.progress &&
    getSlowDurationMs(motion) > MAX_SUBWAY_DWELL_MS
  )
    return;
  state.userMeasurement = {
    ...toCoordinates(motion.fix),
    progress,
    atMs: motion.fix.timestampMs,
    source: 'gps',
  };
}

/** Returns true when the vehicle is past `progress`, and too far from `fix` for the user to be on it. */
export function hasVehicleLeftUser(
  { trip, vehicleMeasurement }: RideState,
  fix: LocationFix,
  progress: number
): boolean {
  if (!vehicleMeasurement || vehicleMeasurement.progress <= progress)
    return false;
  const fixLagSec =
    Math.max(0, vehicleMeasurement.atMs - fix.timestampMs) / 1000;
  return (
    getDistanceM(vehicleMeasurement, fix) >
    2 * getStopRadii(trip).departureM + fixLagSec * MAX_VEHICLE_SPEED_MPS
  );
}
