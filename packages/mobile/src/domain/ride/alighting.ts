// Ends a ride on evidence that the user has alighted, and resumes it on contrary evidence.
// A timetable estimate is never evidence.

import { getDistanceM, toCoordinates } from '@shoreline/shared';
import type { EventTime } from '../transition';
import { isNearDestination, isOffLine } from './destination';
import {
  getCurrentMotion,
  getModeDistanceM,
  getSlowDurationMs,
  isRiding,
  isWalking,
  MAX_WALKING_SPEED_MPS,
} from './position/motion';
import {
  hasSurfaced,
  isAheadOf,
  isObservationCurrent,
  observeCall,
  observeFix,
  STATION_EXIT_RADIUS_M,
} from './position/observations';
import { getShapePoint } from './position/shapeMatching';
import { getStopRadiusM, getStopZone } from './position/stopZones';
import type { Motion } from './position/types';
import {
  findNearestCall,
  getDestinationCall,
  getExitCall,
  getRideOffsetM,
  isOnBoard,
} from './selectors';
import { ARRIVAL_STAGE, getPreviousCallIndex } from './stages';
import {
  enterAlighted,
  enterArrived,
  enterOnboard,
  REVISABLE_DURATION_MS,
} from './transitions';
import type {
  AlightedRide,
  ArrivedRide,
  OnboardRide,
  RideBase,
  RideState,
} from './types';

/** Longer than an ordinary dwell. */
export const MAX_DWELL_MS = 60_000;
/** The time at walking speed after which a position counts as that of a pedestrian. */
export const MIN_ON_FOOT_MS = 10_000;
/** Traffic rarely stays at walking speed for this distance. */
const MIN_WALKED_M = 80;

export function finishAtCall(
  ride: RideBase,
  callIndex: number,
  isCertain: boolean,
  nowMs: number
): ArrivedRide {
  const { offsetM } = ride.trip.calls[callIndex];
  const exit = { callIndex, fixPoint: null, offsetM, isCertain };
  return enterArrived(ride, exit, nowMs);
}

function finishAtFix(
  ride: RideState,
  motion: Motion,
  isOffVehicle: boolean,
  nowMs: number
): ArrivedRide {
  const { trip } = ride;
  const { fix, modeStart } = motion;
  const isAtDestination = [fix, modeStart].some(point =>
    isNearDestination(ride, motion, point)
  );
  const call = isAtDestination
    ? getDestinationCall(ride)
    : findNearestCall(trip.calls.slice(ride.boardingIndex), fix);
  const distanceM = call ? getDistanceM(call, fix) : Infinity;
  const isNearCall =
    call && (isAtDestination || distanceM <= STATION_EXIT_RADIUS_M);
  const exit = {
    callIndex: isNearCall ? trip.calls.indexOf(call) : null,
    fixPoint: toCoordinates(fix),
    offsetM: getRideOffsetM(ride),
    isCertain:
      isOffVehicle &&
      (!isNearCall ||
        (distanceM <= getStopRadiusM(trip) &&
          !isWalking(motion) &&
          !hasSurfaced(motion))),
  };
  return enterArrived(ride, exit, nowMs);
}

/** Returns true when the destination is the only stop at which the user can have alighted just now. */
function isOnlyPossibleExit(ride: OnboardRide): boolean {
  const { trip, position, stage, destinationIndex } = ride;
  return (
    stage === ARRIVAL_STAGE &&
    position.minOffsetM >
      getStopZone(trip, getPreviousCallIndex(ride, stage)).endM &&
    position.maxOffsetM <
      (trip.calls[destinationIndex + 1]?.offsetM ?? Infinity)
  );
}

/** Returns the motion when its fixes are of a stationary or walking user. */
function getSlowMotion({ motion }: RideBase, nowMs: number): Motion | null {
  return motion?.mode === 'slow' ? getCurrentMotion(motion, nowMs) : null;
}

/** Handles "I got off". */
export function reportAlighting(ride: RideState, nowMs: number): RideState {
  const motion = getSlowMotion(ride, nowMs);
  if (motion) return finishAtFix(ride, motion, true, nowMs);
  return isOnBoard(ride) && isOnlyPossibleExit(ride)
    ? finishAtCall(ride, ride.destinationIndex, true, nowMs)
    : enterAlighted(ride, getRideOffsetM(ride));
}

/** Returns true when the vehicle has gone on while the user's position has not. */
export function hasVehicleLeftUser({ trip, observation }: RideBase): boolean {
  return (
    trip.vehicle !== null &&
    observation?.source === 'gps' &&
    isAheadOf(trip.vehicle, observation, trip.mode)
  );
}

function isTerminus({ trip, destinationIndex }: RideBase): boolean {
  return destinationIndex === trip.calls.length - 1;
}

function hasOutlastedDwell(
  ride: OnboardRide,
  motion: Motion,
  nowMs: number
): boolean {
  const isVehiclePresent =
    isObservationCurrent(ride.trip.vehicle, nowMs) && !isTerminus(ride);
  return (
    ride.stage === ARRIVAL_STAGE &&
    !isVehiclePresent &&
    Math.min(getSlowDurationMs(motion), nowMs - ride.stageSinceMs) >=
      MAX_DWELL_MS
  );
}

/** Finishes the ride when the user is on foot at the destination, and asks when they seem to be on foot elsewhere. */
function checkSlowMotion(
  ride: OnboardRide,
  motion: Motion,
  nowMs: number
): OnboardRide | ArrivedRide {
  const isLeftBehind = hasVehicleLeftUser(ride);
  const isOffVehicle = isLeftBehind && ride.tripMatch === 'confirmed';
  const hasAlighted =
    hasOutlastedDwell(ride, motion, nowMs) ||
    (isNearDestination(ride, motion, motion.modeStart) &&
      (isLeftBehind ||
        isOffLine(ride, motion) ||
        (hasSurfaced(motion) && ride.trip.mode !== 'bus')));
  if (hasAlighted) return finishAtFix(ride, motion, isOffVehicle, nowMs);
  const hasWalked = getModeDistanceM(motion) - motion.errorM >= MIN_WALKED_M;
  const hasLeftLine = isOffLine(ride, motion) && !ride.warning;
  return (hasWalked || isOffVehicle || hasLeftLine) && !ride.question
    ? { ...ride, question: { type: 'alighting' } }
    : ride;
}

export function checkAlighting(
  ride: OnboardRide,
  motion: Motion | null,
  nowMs: number
): OnboardRide | ArrivedRide {
  if (!motion) {
    // The user may still be on board, so a following walk waits for a fix or for "I got off".
    const hasTripEnded =
      isTerminus(ride) &&
      ride.stage === ARRIVAL_STAGE &&
      ride.trip.vehicle?.offsetM === ride.position.offsetM &&
      nowMs - ride.stageSinceMs >= MAX_DWELL_MS;
    const hasWarned = ride.log.warningKey?.startsWith('vehicleLeft');
    return !ride.plan.walkOrigin && (hasWarned || hasTripEnded)
      ? finishAtCall(ride, ride.destinationIndex, false, nowMs)
      : ride;
  }
  if (getSlowDurationMs(motion) >= MIN_ON_FOOT_MS)
    return checkSlowMotion(ride, motion, nowMs);
  return isRiding(motion) && ride.question?.type === 'alighting'
    ? { ...ride, question: null }
    : ride;
}

/** A fix answers the question of where the user alighted. */
export function advanceAlighted(
  ride: AlightedRide,
  { nowMs }: EventTime
): RideState {
  const motion = getSlowMotion(ride, nowMs);
  return motion ? finishAtFix(ride, motion, true, nowMs) : ride;
}

/** Returns true when GPS has returned further from the exit than the user can walk in `elapsedMs`. */
function wasCarried(
  { trip, exit }: ArrivedRide,
  motion: Motion,
  elapsedMs: number
): boolean {
  return (
    hasSurfaced(motion) &&
    getDistanceM(
      motion.fix,
      exit.fixPoint ?? getShapePoint(trip.shape, exit.offsetM)
    ) >
      STATION_EXIT_RADIUS_M + (MAX_WALKING_SPEED_MPS * elapsedMs) / 1000
  );
}

/** Resumes the ride when the user travels on along its line. */
export function advanceArrived(ride: ArrivedRide, time: EventTime): RideState {
  const { trip, exit, revisableUntilMs } = ride;
  if (revisableUntilMs === null) return ride;
  if (time.nowMs > revisableUntilMs) return { ...ride, revisableUntilMs: null };
  const motion = getCurrentMotion(ride.motion, time.nowMs);
  const observation =
    motion &&
    (isRiding(motion) ||
      wasCarried(
        ride,
        motion,
        REVISABLE_DURATION_MS - (revisableUntilMs - time.nowMs)
      )) &&
    observeFix(trip, motion, observeCall(exit, 'schedule', 0));
  if (
    !observation ||
    observation.offsetM - observation.errorM <=
      (getExitCall(ride) ?? exit).offsetM + getStopRadiusM(trip)
  )
    return ride;
  return enterOnboard(
    ride,
    {
      introduction: 'resumed',
      observation,
      tripMatch: 'none',
      lookupReason: null,
    },
    time
  );
}
