// The rules before boarding: the departure of the vehicle, disruptions and the next departure.

import { getDistanceM } from '@shoreline/shared';
import type { EventTime } from '../transition';
import {
  getCurrentMotion,
  isRiding,
  MAX_WALKING_SPEED_MPS,
} from './position/motion';
import {
  hasSurfaced,
  hasVehicleLeftCall,
  isAheadOf,
  isObservationCurrent,
  observeCall,
  observeFix,
  STATION_EXIT_RADIUS_M,
} from './position/observations';
import { getStopRadiusM, getStopZone } from './position/stopZones';
import type { Motion } from './position/types';
import {
  getBoardingCall,
  getDepartureTime,
  getDestinationCall,
  getLegDepartureMs,
} from './selectors';
import { enterOnboard, followLeg } from './transitions';
import type { Disruption, OnboardRide, RideBase, WaitingRide } from './types';

/** A departure is due from this long before its time until this long after it. */
export const DEPARTURE_WINDOW_MS = 120_000;
const ASSUMED_DEPARTURE_DELAY_MS = 10_000;

export function hasVehicleDeparted({ trip, boardingIndex }: RideBase): boolean {
  return hasVehicleLeftCall(trip, boardingIndex);
}

export function isAwayFromStop(ride: WaitingRide, nowMs: number): boolean {
  const motion = getCurrentMotion(ride.motion, nowMs);
  return (
    motion !== null &&
    getDistanceM(motion.fix, getBoardingCall(ride)) > STATION_EXIT_RADIUS_M
  );
}

/** Records that the user is at the stop, or else the earliest time at which they can be. */
function updateReadiness(
  ride: WaitingRide,
  { fix }: Motion,
  { wallTimeMs }: EventTime
): WaitingRide {
  const call = getBoardingCall(ride);
  const remainingM = getDistanceM(fix, call) - getStopRadiusM(ride.trip);
  if (remainingM <= 0) {
    const observation = observeCall(call, 'gps', fix.timestampMs);
    return { ...ride, observation: { ...observation, speedMps: null } };
  }
  const readyAtMs = wallTimeMs + (1000 * remainingM) / MAX_WALKING_SPEED_MPS;
  return ride.observation ? ride : { ...ride, readyAtMs };
}

/**
 * Boards when the user travels along the line past the stop, or far from the stop in any direction.
 * After a ride without GPS, the evidence is a position at or beyond the destination.
 */
function detectBoarding(
  ride: WaitingRide,
  motion: Motion,
  time: EventTime
): OnboardRide | null {
  const { trip, boardingIndex, observation: stopObservation } = ride;
  const isMoving = isRiding(motion);
  const hasMovedAway = stopObservation && isAwayFromStop(ride, time.nowMs);
  if (!isMoving && !(hasMovedAway && hasSurfaced(motion))) return null;
  const observation = observeFix(
    trip,
    motion,
    stopObservation ?? observeCall(getBoardingCall(ride), 'schedule', 0)
  );
  const minOffsetM = isMoving
    ? getStopZone(trip, boardingIndex).endM
    : getStopZone(trip, ride.destinationIndex).startM;
  const hasLeftStop = observation
    ? observation.offsetM > minOffsetM
    : isMoving && hasMovedAway;
  if (!hasLeftStop) return null;
  return enterOnboard(
    ride,
    {
      introduction: isMoving ? 'boardingDetected' : null,
      observation: observation ?? stopObservation,
      tripMatch: 'none',
      lookupReason: isMoving ? 'detected' : null,
    },
    time
  );
}

/** A fix after the departure time shows that the vehicle left no earlier than that. */
function assumeBoarding(ride: WaitingRide, time: EventTime): OnboardRide {
  const lastSeenAtMs = ride.observation?.atMs ?? 0;
  const isLate =
    time.nowMs - lastSeenAtMs <
    time.wallTimeMs - getDepartureTime(ride, time).timeMs;
  return enterOnboard(
    ride,
    {
      introduction: 'boardingAssumed',
      observation: isLate
        ? observeCall(getBoardingCall(ride), 'schedule', lastSeenAtMs)
        : null,
      tripMatch: 'likely',
      lookupReason: null,
    },
    time
  );
}

function isDepartureOver(ride: WaitingRide, time: EventTime): boolean {
  return (
    hasVehicleDeparted(ride) ||
    (!isObservationCurrent(ride.trip.vehicle, time.nowMs) &&
      time.wallTimeMs >=
        getDepartureTime(ride, time).timeMs + ASSUMED_DEPARTURE_DELAY_MS)
  );
}

function isLeftBehind(ride: WaitingRide, time: EventTime): boolean {
  const { trip, observation, disruption, readyAtMs } = ride;
  const departureMs = getDepartureTime(ride, time).timeMs;
  if (disruption === 'missed' || disruption === 'overdue') return true;
  const motion = getCurrentMotion(ride.motion, time.nowMs);
  if (motion && motion.mode !== 'slow') return false;
  if (readyAtMs > departureMs) return true;
  if (!motion) return false;
  return trip.vehicle && hasVehicleDeparted(ride)
    ? observation?.atMs !== motion.fix.timestampMs ||
        isAheadOf(trip.vehicle, observation, trip.mode)
    : time.wallTimeMs >= departureMs + DEPARTURE_WINDOW_MS;
}

/** It is derived again at every event, so that a disruption ends with its cause. */
function findDisruption(ride: WaitingRide, time: EventTime): Disruption | null {
  if (ride.trip.isCancelled) return 'cancelled';
  if (getBoardingCall(ride).isSkipped) return 'boardingSkipped';
  if (getDestinationCall(ride).isSkipped) return 'destinationSkipped';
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
    !isAwayFromStop(ride, time.nowMs);
  return isAccepted ? followLeg(ride, offer, time) : ride;
}

export function advanceWaiting(
  previousRide: WaitingRide,
  time: EventTime
): WaitingRide | OnboardRide {
  const motion = getCurrentMotion(previousRide.motion, time.nowMs);
  const ride = motion
    ? updateReadiness(previousRide, motion, time)
    : previousRide;
  const boardedRide = motion && detectBoarding(ride, motion, time);
  if (boardedRide) return boardedRide;
  // The cached trip can be outdated until the first poll.
  if (time.nowMs < ride.log.silentUntilMs) return ride;

  const disruption = findDisruption(ride, time);
  if (!disruption && !motion && isDepartureOver(ride, time))
    return assumeBoarding(ride, time);
  const isRunning =
    !disruption || disruption === 'missed' || disruption === 'overdue';
  return acceptDueOffer(
    {
      ...ride,
      status: isRunning ? 'waiting' : 'cancelled',
      disruption,
      offer: ride.disruption && !disruption ? null : ride.offer,
    },
    time
  );
}
