// The rules before boarding: the departure of the vehicle, disruptions and the next departure.

import { getDistanceM } from '@shoreline/shared';
import type { EventTime } from '../transition';
import {
  getLastStep,
  hasSurfaced,
  isRiding,
  MAX_WALKING_SPEED_MPS,
  MIN_RIDING_SPEED_MPS,
} from './position/motion';
import {
  isAheadOf,
  isObservationCurrent,
  observeFix,
  observeOffset,
  projectOffsetM,
  STATION_EXIT_RADIUS_M,
} from './position/observations';
import {
  findCurrentCallIndex,
  getStopRadiusM,
  getStopZone,
  hasLeftCall,
} from './position/stopZones';
import { DWELL_MS } from './position/timeline';
import {
  getBoardingCall,
  getDepartureTime,
  getDestinationCall,
  getLegDepartureMs,
} from './selectors';
import { enterOnboard, followLeg } from './transitions';
import type {
  Disruption,
  OnboardRide,
  RideBase,
  RideContext,
  WaitingRide,
} from './types';

/** A departure is due from this long before its time until this long after it. */
export const DEPARTURE_WINDOW_MS = 120_000;

export function hasVehicleDeparted({ trip, boardingIndex }: RideBase): boolean {
  return hasLeftCall(trip, trip.vehicle, boardingIndex);
}

export function isAwayFromStop(ride: WaitingRide): boolean {
  const call = getBoardingCall(ride);
  return getDistanceM(ride.motion?.fix ?? call, call) > STATION_EXIT_RADIUS_M;
}

/** Records that the user is at the stop, or else the earliest time at which they can be. */
function updateReadiness(ride: WaitingRide, context: RideContext): WaitingRide {
  const { wallTimeMs, isWalkingToPlatform } = context;
  const call = getBoardingCall(ride);
  let { observation, readyAtMs } = ride;
  if (isWalkingToPlatform) readyAtMs = wallTimeMs;
  if (ride.motion) {
    const { fix } = ride.motion;
    const remainingM = getDistanceM(fix, call) - getStopRadiusM(ride.trip);
    const atStop = observeOffset(call.offsetM, 'gps', fix.timestampMs);
    if (remainingM <= 0) observation = atStop;
    if (!observation)
      readyAtMs = wallTimeMs + (1000 * remainingM) / MAX_WALKING_SPEED_MPS;
  }
  return { ...ride, observation, readyAtMs };
}

/**
 * Boards when the user travels along the line past the stop, or far from the stop in any direction.
 * After a ride without GPS, the evidence is a position at or beyond the destination.
 */
function detectBoarding(ride: WaitingRide, time: EventTime) {
  const { trip, motion } = ride;
  const isMoving = isRiding(motion);
  const stopObservation = isAwayFromStop(ride) ? ride.observation : null;
  if (!motion || !(isMoving || (stopObservation && hasSurfaced(motion))))
    return null;
  const start = observeOffset(getBoardingCall(ride).offsetM, 'schedule', 0);
  const match = observeFix(trip, motion, start);
  const fromM = isMoving
    ? getStopZone(trip, ride.boardingIndex).endM
    : getStopZone(trip, ride.destinationIndex).startM;
  const isAtStop =
    match &&
    (match.minOffsetM <= start.offsetM ||
      projectOffsetM(match, time.nowMs) <= fromM);
  if (isAtStop) return null;
  if (!isMoving) return match && enterOnboard(ride, null, match, null, time);
  const observation = match ?? stopObservation;
  if (!observation) return null;
  return enterOnboard(ride, 'boardingDetected', observation, 'detected', time);
}

/** Returns true when the recent fixes start at the stop, and the last shows a speed that `motion.mode` does not yet. */
function isAcceleratingAtStop({ motion, observation }: WaitingRide): boolean {
  return (
    motion !== null &&
    (observation?.atMs ?? 0) >= motion.fixes[0].timestampMs &&
    getLastStep(motion).speedMps >= MIN_RIDING_SPEED_MPS
  );
}

/** The vehicle left no earlier than the last fix at the stop. */
function assumeBoarding(ride: WaitingRide, time: EventTime): OnboardRide {
  const { offsetM, arrivalMs } = getBoardingCall(ride);
  const atMs = Math.max(
    ride.observation?.atMs ?? 0,
    time.nowMs - (time.wallTimeMs - arrivalMs)
  );
  const fromM = isAcceleratingAtStop(ride)
    ? getStopZone(ride.trip, ride.boardingIndex).endM
    : offsetM;
  const observation = {
    ...observeOffset(fromM, 'schedule', atMs),
    maxSpeedMps: null,
  };
  return enterOnboard(
    { ...ride, motion: null },
    'boardingAssumed',
    observation,
    null,
    time
  );
}

function isDepartureOver(ride: WaitingRide, time: EventTime): boolean {
  return (
    hasVehicleDeparted(ride) ||
    (!isObservationCurrent(ride.trip.vehicle, time.nowMs) &&
      time.wallTimeMs >= getDepartureTime(ride, time).timeMs + DWELL_MS)
  );
}

/** Returns true when the last position can be the start of the ride, and is as old as the ride is long. */
function canRideEndUnobserved(ride: WaitingRide, time: EventTime): boolean {
  const { trip, motion, observation, boardingIndex, disruption } = ride;
  const start = motion
    ? observation && {
        ...observation,
        offsetM: observation.maxOffsetM,
        maxSpeedMps: null,
      }
    : trip.vehicle;
  if (
    !start ||
    projectOffsetM(start, time.nowMs) < getDestinationCall(ride).offsetM
  )
    return false;
  if (motion) return isAcceleratingAtStop(ride);
  return (
    !disruption &&
    findCurrentCallIndex(trip, start.offsetM) === boardingIndex &&
    time.wallTimeMs >= getDepartureTime(ride, time).timeMs
  );
}

function isLeftBehind(ride: WaitingRide, time: EventTime): boolean {
  const { trip, motion, observation, disruption, readyAtMs } = ride;
  const departureMs = getDepartureTime(ride, time).timeMs;
  if (disruption === 'missed' || disruption === 'overdue') return true;
  if (isRiding(motion)) return false;
  if (readyAtMs > departureMs) return true;
  if (motion?.mode !== 'slow') return false;
  return hasVehicleDeparted(ride)
    ? observation?.atMs !== motion.fix.timestampMs ||
        isAheadOf(trip, trip.vehicle, observation)
    : time.wallTimeMs >= departureMs + DEPARTURE_WINDOW_MS;
}

export function findServiceChange(ride: RideBase): Disruption | null {
  if (ride.trip.isCancelled) return 'cancelled';
  if (getBoardingCall(ride).isSkipped) return 'boardingSkipped';
  return getDestinationCall(ride).isSkipped ? 'destinationSkipped' : null;
}

function findMissedDeparture(ride: WaitingRide, time: EventTime) {
  if (!isDepartureOver(ride, time) || !isLeftBehind(ride, time)) return null;
  return hasVehicleDeparted(ride) ? 'missed' : 'overdue';
}

/**
 * Staying at the stop accepts the offer, so that a journey needs no taps. An overdue vehicle can
 * still come, so it is not replaced by another line.
 */
function acceptDueOffer(ride: WaitingRide, time: EventTime): WaitingRide {
  const { offer, disruption, trip } = ride;
  if (!offer || typeof offer === 'string') return ride;
  const isAccepted =
    getLegDepartureMs(offer) - time.wallTimeMs <= DEPARTURE_WINDOW_MS &&
    (disruption !== 'overdue' || offer.trip.line === trip.line) &&
    !isAwayFromStop(ride);
  return isAccepted ? followLeg(ride, offer, time) : ride;
}

export function advanceWaiting(
  previousRide: WaitingRide,
  time: RideContext
): WaitingRide | OnboardRide {
  const ride = updateReadiness(previousRide, time);
  const boardedRide = detectBoarding(ride, time);
  if (boardedRide) return boardedRide;
  // The cached trip can be outdated until the first poll.
  if (time.nowMs < ride.log.silentUntilMs) return ride;

  // It is derived again at every event, so that a disruption ends with its cause.
  const serviceChange = findServiceChange(ride);
  const disruption = serviceChange ?? findMissedDeparture(ride, time);
  const mayHaveBoarded =
    (!disruption && !ride.motion && isDepartureOver(ride, time)) ||
    canRideEndUnobserved(ride, time);
  if (!serviceChange && mayHaveBoarded) return assumeBoarding(ride, time);
  return acceptDueOffer(
    {
      ...ride,
      status: serviceChange ? 'cancelled' : 'waiting',
      disruption,
      offer: ride.disruption && !disruption ? null : ride.offer,
    },
    time
  );
}
