// Ends a ride on evidence that the user has alighted, and resumes it on contrary evidence.
// A timetable estimate is never evidence.

import { getDistanceM, toCoordinates } from '@shoreline/shared';
import type { EventTime } from '../transition';
import { hasHaltedAtDestination, isOffLine } from './destination';
import {
  getSlowDistanceM,
  getSlowDurationMs,
  hasStayedSlow,
  hasSurfaced,
  isRiding,
} from './position/motion';
import {
  isAheadOf,
  isObservationCurrent,
  LINE_TOLERANCE_M,
  observeFix,
  observeOffset,
  STATION_EXIT_RADIUS_M,
} from './position/observations';
import { getStopRadiusM, getStopZone } from './position/stopZones';
import type { Motion } from './position/types';
import {
  findNearestCall,
  getExitCall,
  getRideOffsetM,
  isOnBoard,
} from './selectors';
import { ARRIVAL_STAGE, isLineKnown } from './stages';
import { enterAlighted, enterArrived, enterOnboard } from './transitions';
import type {
  AlightedRide,
  ArrivedRide,
  OnboardRide,
  RideBase,
  RideExit,
  RideState,
} from './types';

/** Longer than an ordinary dwell. */
export const MAX_DWELL_MS = 60_000;

/** Traffic rarely stays at walking speed for this distance. */
function hasWalked(motion: Motion): boolean {
  return getSlowDistanceM(motion) - motion.errorM >= LINE_TOLERANCE_M;
}

export function finishAtCall(
  ride: RideBase,
  callIndex: number,
  certainty: RideExit['certainty'],
  nowMs: number
): ArrivedRide {
  const { offsetM } = ride.trip.calls[callIndex];
  const exit = { callIndex, fixPoint: null, offsetM, certainty };
  return enterArrived(ride, exit, nowMs);
}

/** Returns the calls within the position's bounds, or none when those are not reliable. */
function listBoundedCallIndexes(ride: RideState): number[] {
  if (!isOnBoard(ride) || !isLineKnown(ride)) return [];
  const { minOffsetM, maxOffsetM, isReliable } = ride.position;
  return [...ride.trip.calls.keys()].filter(index => {
    const { innerStartM, innerEndM } = getStopZone(ride.trip, index);
    return isReliable && innerEndM >= minOffsetM && innerStartM <= maxOffsetM;
  });
}

function findLikelyExitIndex(ride: RideState, motion: Motion): number | null {
  if (hasHaltedAtDestination(ride, motion)) return ride.destinationIndex;
  const { calls } = ride.trip;
  const call = findNearestCall(
    calls.slice(ride.boardingIndex),
    motion.modeStart
  );
  return call && getDistanceM(call, motion.modeStart) <= STATION_EXIT_RADIUS_M
    ? calls.indexOf(call)
    : null;
}

function hasReachedDestination(ride: RideState): boolean {
  const { startM } = getStopZone(ride.trip, ride.destinationIndex);
  return isOnBoard(ride) && ride.position.minOffsetM >= startM;
}

function finishAtFix(
  ride: RideState,
  motion: Motion,
  evidence: 'report' | 'vehicle' | 'motion',
  nowMs: number
): ArrivedRide {
  const indexes = listBoundedCallIndexes(ride);
  const callIndex =
    indexes.length === 1 ? indexes[0] : findLikelyExitIndex(ride, motion);
  let certainty: RideExit['certainty'] = hasSurfaced(motion)
    ? 'nearby'
    : 'likely';
  if (
    evidence !== 'report' &&
    callIndex === indexes[0] &&
    hasReachedDestination(ride)
  )
    certainty = 'stop';
  if (evidence !== 'motion' && indexes.length === 1) certainty = 'certain';
  const exit = {
    callIndex,
    fixPoint: toCoordinates(motion.fix),
    offsetM: getRideOffsetM(ride),
    certainty,
  };
  return enterArrived(ride, exit, nowMs);
}

/** Handles "I got off". The report can come late, so a vehicle's position only confirms the destination. */
export function reportAlighting(ride: RideState, nowMs: number): RideState {
  const { motion, destinationIndex } = ride;
  if (motion?.mode === 'slow')
    return finishAtFix(ride, motion, 'report', nowMs);
  const hasArrived = isOnBoard(ride) && ride.stage === ARRIVAL_STAGE;
  const [index, ...otherIndexes] = listBoundedCallIndexes(ride);
  return hasArrived && index === destinationIndex && otherIndexes.length === 0
    ? finishAtCall(ride, destinationIndex, 'certain', nowMs)
    : enterAlighted(ride, getRideOffsetM(ride));
}

/** Finishes the ride when the user is off at the destination, and asks when they seem to be on foot elsewhere. */
export function checkAlighting(
  ride: OnboardRide,
  motion: Motion | null,
  nowMs: number
): OnboardRide | ArrivedRide {
  const { trip, destinationIndex, question } = ride;
  const isTerminus = destinationIndex === trip.calls.length - 1;
  const isDwellOver =
    ride.stage === ARRIVAL_STAGE &&
    nowMs - ride.stageSinceMs >= MAX_DWELL_MS &&
    (isTerminus || !isObservationCurrent(trip.vehicle, nowMs));
  if (!motion) {
    const hasVehicleFinished = isTerminus
      ? isDwellOver && trip.vehicle?.offsetM === ride.position.offsetM
      : ride.log.warningKey?.startsWith('vehicleLeft');
    // The user may still be on board, so a following walk waits for a fix or for "I got off".
    return hasVehicleFinished && !ride.plan.walkOrigin
      ? finishAtCall(ride, destinationIndex, 'likely', nowMs)
      : ride;
  }
  if (isRiding(motion) && question?.type === 'alighting')
    return { ...ride, question: null };
  if (!hasStayedSlow(motion)) return ride;

  const isLeftBehind = isAheadOf(trip, trip.vehicle, ride.observation);
  const isOffVehicle = isLeftBehind && ride.tripMatch === 'confirmed';
  const isOnFoot =
    (isOffLine(ride, motion) && !ride.warning) || hasWalked(motion);
  const hasLeftStation = hasSurfaced(motion) && trip.mode !== 'bus';
  const hasAlighted =
    (isDwellOver && getSlowDurationMs(motion) >= MAX_DWELL_MS) ||
    (hasHaltedAtDestination(ride, motion) &&
      (isLeftBehind || isOnFoot || hasLeftStation));
  if (hasAlighted)
    return finishAtFix(
      ride,
      motion,
      isOffVehicle ? 'vehicle' : 'motion',
      nowMs
    );
  return !question && (isOffVehicle || isOnFoot)
    ? { ...ride, question: { type: 'alighting' } }
    : ride;
}

/**
 * A fix answers the question of where the user alighted. Travel along the line resumes a finished
 * ride. So does a return of GPS further along it, when nothing has confirmed the exit.
 */
export function advanceFinished(
  ride: AlightedRide | ArrivedRide,
  time: EventTime
): RideState {
  const { trip, motion } = ride;
  if (ride.status === 'alighted')
    return motion?.mode === 'slow' ? reportAlighting(ride, time.nowMs) : ride;
  if (time.nowMs > (ride.revisableUntilMs ?? 0))
    return { ...ride, revisableUntilMs: null, motion: null };
  if (!motion) return ride;
  if (hasWalked(motion)) return { ...ride, hasWalked: true };

  const mayHaveStayedOn =
    ride.exit.certainty !== 'certain' &&
    !ride.hasWalked &&
    hasSurfaced(motion) &&
    motion.modeStart === motion.fix &&
    findLikelyExitIndex(ride, motion) !== ride.exit.callIndex;
  if (!isRiding(motion) && !mayHaveStayedOn) return ride;
  const { offsetM } = getExitCall(ride) ?? ride.exit;
  const match = observeFix(trip, motion, observeOffset(offsetM, 'schedule', 0));
  // After an early exit, the user can have boarded another line.
  const isLineIdentified =
    ride.isLineIdentified && ride.exit.callIndex === ride.destinationIndex;
  return match && match.minOffsetM > offsetM + getStopRadiusM(trip)
    ? enterOnboard({ ...ride, isLineIdentified }, 'resumed', match, null, time)
    : ride;
}
