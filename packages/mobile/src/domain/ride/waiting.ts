// The rules before boarding: the departure of the vehicle, disruptions and the next departure.

import { getDistanceM } from '@shoreline/shared';
import type { EventTime } from '../transition';
import {
  getLastStep,
  hasStayedSlow,
  hasSurfaced,
  isInterrupted,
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
import { getStopRadiusM, getStopZone, hasLeftCall } from './position/stopZones';
import { DWELL_MS } from './position/timeline';
import type { Observation } from './position/types';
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
  const hasLeftStop = ride.observation !== null && isAwayFromStop(ride);
  if (!motion || !(isMoving || (hasLeftStop && hasSurfaced(motion))))
    return null;
  // The time since the last fix at the stop excludes a later pass of a loop.
  const start = observeOffset(
    getBoardingCall(ride).offsetM,
    'gps',
    ride.observation?.atMs ?? 0,
    getStopRadiusM(trip) + motion.errorM
  );
  start.maxSpeedMps = null;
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
  const observation = match ?? (hasLeftStop && start);
  if (!observation) return null;
  return enterOnboard(ride, 'boardingDetected', observation, 'detected', time);
}

/** Returns true when `start` is so old that the whole ride can end before the next position. */
function canRideHaveEnded(ride: RideBase, start: Observation, nowMs: number) {
  return projectOffsetM(start, nowMs) >= getDestinationCall(ride).offsetM;
}

function isDepartureOver(ride: WaitingRide, time: EventTime): boolean {
  const { vehicle } = ride.trip;
  if (hasVehicleDeparted(ride)) return true;
  const overdueMs = time.wallTimeMs - getDepartureTime(ride, time).timeMs;
  if (!vehicle || !isObservationCurrent(vehicle, time.nowMs))
    return overdueMs >= DWELL_MS;
  return (
    overdueMs >= 0 &&
    vehicle.offsetM >= getBoardingCall(ride).offsetM &&
    canRideHaveEnded(ride, vehicle, time.nowMs)
  );
}

/**
 * Returns the start of a ride that GPS cannot show: after a departure without GPS, or when the
 * fixes end as the user accelerates. The vehicle left no earlier than the last fix at the stop.
 */
function findAssumedStart(
  ride: WaitingRide,
  time: EventTime
): Observation | null {
  const { trip, motion, observation, disruption } = ride;
  const { offsetM, arrivalMs } = getBoardingCall(ride);
  const atStopMs = observation?.atMs ?? 0;
  if (!motion) {
    if (disruption || !isDepartureOver(ride, time)) return null;
    const dueAtMs = time.nowMs - (time.wallTimeMs - arrivalMs);
    return observeOffset(offsetM, 'schedule', Math.max(atStopMs, dueAtMs));
  }
  const hasEndedInAcceleration =
    isInterrupted(motion, time.nowMs) &&
    atStopMs >= motion.fixes[0].timestampMs &&
    getLastStep(motion).speedMps >= MIN_RIDING_SPEED_MPS;
  const { endM } = getStopZone(trip, ride.boardingIndex);
  const start = observeOffset(endM, 'schedule', atStopMs);
  return hasEndedInAcceleration && canRideHaveEnded(ride, start, time.nowMs)
    ? start
    : null;
}

function isLeftBehind(ride: WaitingRide, time: EventTime): boolean {
  const { trip, motion, observation, disruption, readyAtMs } = ride;
  const departureMs = getDepartureTime(ride, time).timeMs;
  if (disruption === 'missed' || disruption === 'overdue') return true;
  if (isRiding(motion)) return false;
  if (readyAtMs > departureMs) return true;
  if (motion?.mode !== 'slow') return false;
  if (!hasVehicleDeparted(ride))
    return time.wallTimeMs >= departureMs + DEPARTURE_WINDOW_MS;
  // A user who has just left the stop can be on the vehicle.
  return observation?.atMs === motion.fix.timestampMs
    ? isAheadOf(trip, trip.vehicle, observation)
    : !observation || hasStayedSlow(motion);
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
  const nextRide: WaitingRide = {
    ...ride,
    status: serviceChange ? 'cancelled' : 'waiting',
    disruption,
    offer: ride.disruption && !disruption ? null : ride.offer,
  };
  const start = !serviceChange && findAssumedStart(nextRide, time);
  if (!start) return acceptDueOffer(nextRide, time);
  const unobservedRide = { ...ride, motion: null };
  return enterOnboard(unobservedRide, 'boardingAssumed', start, null, time);
}
