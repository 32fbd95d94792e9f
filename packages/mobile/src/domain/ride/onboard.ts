// The rules on board, in the order in which they apply.

import { getDistanceM } from '@shoreline/shared';
import type { EventTime } from '../transition';
import { checkAlighting, MAX_DWELL_MS } from './alighting';
import {
  applyPassedStop,
  applySkippedStop,
  findWarning,
  hasHaltedAtDestination,
  isOffLine,
} from './destination';
import { estimatePosition } from './position/estimator';
import {
  getSlowDistanceM,
  getSlowDurationMs,
  hasStayedSlow,
  isRiding,
} from './position/motion';
import { isAheadOf, observeFix, observeOffset } from './position/observations';
import { getStopRadiusM } from './position/stopZones';
import type { Motion } from './position/types';
import { detachTrip } from './rideTrip';
import {
  getBoardingCall,
  getDestinationCall,
  isBoardingAssumed,
  isOnBoard,
} from './selectors';
import { APPROACH_STAGE, getLikelyStage, isStageRefuted } from './stages';
import { enterWaiting, RESPONSE_TIMEOUT_MS } from './transitions';
import type { OnboardRide, RideState } from './types';
import { eliminateCandidates } from './vehicleIdentity';

/** Underground, a phone can keep reporting the last station that it recognized. */
function getUsableMotion(ride: OnboardRide): Motion | null {
  const { motion } = ride;
  if (!motion || motion.mode === 'unknown') return null;
  const isFrozen =
    ride.trip.mode === 'subway' &&
    getSlowDurationMs(motion) > MAX_DWELL_MS &&
    getSlowDistanceM(motion) <= motion.errorM &&
    !hasHaltedAtDestination(ride, motion);
  return isFrozen ? null : motion;
}

/** The first fix of an assumed boarding starts the lookup of the vehicle. */
function recordFix(ride: OnboardRide, motion: Motion, nowMs: number) {
  if (!isOffLine(ride, motion)) return ride;
  const observation = observeFix(
    ride.trip,
    motion,
    ride.observation.source === 'gps'
      ? ride.observation
      : observeOffset(getBoardingCall(ride).offsetM, 'schedule', 0),
    ride.position.offsetM
  );
  if (!observation) return ride;
  if (!isBoardingAssumed(ride)) return { ...ride, observation };
  const log = { ...ride.log, silentUntilMs: nowMs + RESPONSE_TIMEOUT_MS };
  return { ...ride, observation, lookupReason: 'detected' as const, log };
}

/** Stops following a vehicle that is not where the user is. A subway's own position is more reliable than a stationary phone's. */
function checkSeparation(
  ride: OnboardRide,
  motion: Motion | null
): OnboardRide {
  const { trip, observation } = ride;
  const isSeparated =
    isAheadOf(trip, observation, trip.vehicle) ||
    (motion &&
      isAheadOf(trip, trip.vehicle, observation) &&
      (isRiding(motion) || hasStayedSlow(motion)));
  if (!isSeparated || observation.source !== 'gps') return ride;
  return trip.mode === 'subway' && motion?.mode === 'slow'
    ? { ...ride, tripMatch: 'likely' }
    : { ...ride, tripMatch: 'none', trip: detachTrip(trip) };
}

/** The stage goes back only when it is refuted, or when travel replaces the timetable. Off the line, nothing shows the next stop. */
function updateProgress(
  previousRide: OnboardRide,
  motion: Motion | null,
  time: EventTime
): OnboardRide {
  const position = estimatePosition(previousRide, motion, time);
  const ride = applyPassedStop(
    applySkippedStop({ ...previousRide, position }),
    motion
  );
  const likelyStage = getLikelyStage(ride, motion, time.nowMs);
  const isChanged =
    likelyStage < ride.stage ||
    (isRiding(motion) && !previousRide.position.isReliable) ||
    (isStageRefuted(ride) && !hasHaltedAtDestination(ride, motion));
  const stage =
    isChanged && !isOffLine(ride, motion) ? likelyStage : ride.stage;
  return {
    ...ride,
    status: stage <= APPROACH_STAGE ? 'approaching' : 'onboard',
    stage,
    stageSinceMs: stage === ride.stage ? ride.stageSinceMs : time.nowMs,
    warning: findWarning(ride, motion, time.nowMs),
    isLineIdentified: ride.isLineIdentified && ride.warning?.type !== 'offLine',
  };
}

export function advanceOnboard(ride: OnboardRide, time: EventTime): RideState {
  const motion = getUsableMotion(ride);
  if (!motion) {
    const nextRide = updateProgress(checkSeparation(ride, null), null, time);
    return checkAlighting(nextRide, null, time.nowMs);
  }
  const isStillAtStop =
    isBoardingAssumed(ride) &&
    getDistanceM(motion.fix, getBoardingCall(ride)) <=
      Math.min(
        getStopRadiusM(ride.trip),
        getDistanceM(motion.fix, getDestinationCall(ride))
      );
  if (isStillAtStop)
    return hasStayedSlow(motion)
      ? enterWaiting(ride, 'stillAtStop', time.wallTimeMs)
      : ride;

  const identifiedRide = eliminateCandidates(ride, motion, time);
  const nextRide = checkAlighting(
    updateProgress(recordFix(identifiedRide, motion, time.nowMs), motion, time),
    motion,
    time.nowMs
  );
  return isOnBoard(nextRide) ? checkSeparation(nextRide, motion) : nextRide;
}
