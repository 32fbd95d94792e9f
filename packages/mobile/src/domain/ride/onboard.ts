// The rules on board, in the order in which they apply.

import { getDistanceM } from '@shoreline/shared';
import type { EventTime } from '../transition';
import {
  checkAlighting,
  hasVehicleLeftUser,
  MAX_DWELL_MS,
  MIN_ON_FOOT_MS,
} from './alighting';
import {
  findWarning,
  isNearDestination,
  isOffLine,
  updateDestination,
} from './destination';
import { estimatePosition } from './position/estimator';
import {
  getCurrentMotion,
  getSlowDurationMs,
  isRiding,
  isWalking,
} from './position/motion';
import { isAheadOf, observeCall, observeFix } from './position/observations';
import { getStopRadiusM } from './position/stopZones';
import type { Motion } from './position/types';
import { detachTrip } from './rideTrip';
import { getBoardingCall, isBoardingAssumed, isOnBoard } from './selectors';
import { APPROACH_STAGE, getNextStage } from './stages';
import { enterWaiting, RESPONSE_TIMEOUT_MS } from './transitions';
import type { OnboardRide, RideState } from './types';
import { eliminateCandidates } from './vehicleIdentity';

/** Underground, a phone can keep reporting the last station that it recognized. */
function getReliableMotion(ride: OnboardRide, nowMs: number): Motion | null {
  const motion = getCurrentMotion(ride.motion, nowMs);
  if (!motion || motion.mode === 'unknown') return null;
  const isFrozen =
    ride.trip.mode === 'subway' &&
    getSlowDurationMs(motion) > MAX_DWELL_MS &&
    !isWalking(motion) &&
    !isNearDestination(ride, motion, motion.fix);
  return isFrozen ? null : motion;
}

function isAtBoardingStop(ride: OnboardRide, motion: Motion): boolean {
  return (
    getDistanceM(motion.fix, getBoardingCall(ride)) <=
      getStopRadiusM(ride.trip) && !isNearDestination(ride, motion, motion.fix)
  );
}

/** The first fix of an assumed boarding starts the lookup of the vehicle. */
function recordFix(
  ride: OnboardRide,
  motion: Motion,
  nowMs: number
): OnboardRide {
  if (!isOffLine(ride, motion)) return ride;
  const observation = observeFix(
    ride.trip,
    motion,
    ride.observation?.source === 'gps'
      ? ride.observation
      : observeCall(getBoardingCall(ride), 'schedule', 0),
    ride.position.offsetM
  );
  if (!observation) return ride;
  if (!isBoardingAssumed(ride)) return { ...ride, observation };
  return {
    ...ride,
    observation,
    lookupReason: 'detected',
    log: { ...ride.log, silentUntilMs: nowMs + RESPONSE_TIMEOUT_MS },
  };
}

/** Stops following a vehicle that is not where the user is. A subway's own position is more reliable than a stationary phone's. */
function checkSeparation(ride: OnboardRide, motion: Motion): OnboardRide {
  const { trip, observation } = ride;
  if (!trip.vehicle || observation?.source !== 'gps') return ride;
  const isUserAhead = isAheadOf(observation, trip.vehicle, trip.mode);
  const isUserBehind =
    hasVehicleLeftUser(ride) &&
    (isRiding(motion) || getSlowDurationMs(motion) >= MIN_ON_FOOT_MS);
  if (!isUserAhead && !isUserBehind) return ride;
  return isUserBehind && trip.mode === 'subway' && motion.mode === 'slow'
    ? { ...ride, tripMatch: 'likely' }
    : { ...ride, tripMatch: 'none', trip: detachTrip(trip) };
}

function updateProgress(
  previousRide: OnboardRide,
  motion: Motion | null,
  time: EventTime
): OnboardRide {
  const ride = updateDestination(
    { ...previousRide, position: estimatePosition(previousRide, time) },
    motion
  );
  // Off the line, the timetable says nothing about the next stop.
  const stage =
    motion && isOffLine(ride, motion) ? ride.stage : getNextStage(ride);
  return {
    ...ride,
    status: stage <= APPROACH_STAGE ? 'approaching' : 'onboard',
    stage,
    stageSinceMs: stage === ride.stage ? ride.stageSinceMs : time.nowMs,
    warning: findWarning(ride, motion),
  };
}

function advanceWithoutGps(ride: OnboardRide, time: EventTime): RideState {
  return checkAlighting(updateProgress(ride, null, time), null, time.nowMs);
}

export function advanceOnboard(ride: OnboardRide, time: EventTime): RideState {
  const motion = getReliableMotion(ride, time.nowMs);
  if (!motion) return advanceWithoutGps(ride, time);
  if (isBoardingAssumed(ride) && isAtBoardingStop(ride, motion))
    return getSlowDurationMs(motion) >= MIN_ON_FOOT_MS
      ? enterWaiting(ride, 'stillAtStop', time.wallTimeMs)
      : advanceWithoutGps(ride, time);

  const identifiedRide = isRiding(motion)
    ? eliminateCandidates(ride, motion, time)
    : ride;
  const nextRide = checkAlighting(
    updateProgress(recordFix(identifiedRide, motion, time.nowMs), motion, time),
    motion,
    time.nowMs
  );
  return isOnBoard(nextRide) ? checkSeparation(nextRide, motion) : nextRide;
}
