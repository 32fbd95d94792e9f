// Applies what the user says. A report overrides every estimate, in any status.

import type { EventTime } from '../transition';
import { finishAtCall, reportAlighting } from './alighting';
import { setDestination } from './destination';
import { observeCall } from './position/observations';
import { getStopZone } from './position/stopZones';
import type { Observation } from './position/types';
import {
  findCallIndex,
  getBoardingCall,
  getRideOffsetM,
  isBoardingAssumed,
  isOnBoard,
  isWaiting,
} from './selectors';
import { enterOnboard, enterWaiting } from './transitions';
import type {
  Introduction,
  LookupReason,
  OnboardRide,
  RideReport,
  RideState,
} from './types';
import { chooseVehicle } from './vehicleIdentity';

/** The user is on a vehicle, so the time and distance at walking speed so far are no evidence of alighting. */
function resetSlowMotion<Ride extends RideState>(ride: Ride): Ride {
  const { motion } = ride;
  if (motion?.mode !== 'slow') return ride;
  return {
    ...ride,
    motion: { ...motion, modeStart: motion.fix, followsOutage: false },
  };
}

function boardAt(
  ride: RideState,
  observation: Observation,
  introduction: Introduction | null,
  lookupReason: LookupReason | null,
  time: EventTime
): OnboardRide {
  return enterOnboard(
    resetSlowMotion(ride),
    { introduction, observation, tripMatch: 'none', lookupReason },
    time
  );
}

function reportBoarding(ride: RideState, time: EventTime): RideState {
  const atStop = observeCall(getBoardingCall(ride), 'user', time.nowMs);
  if (isWaiting(ride))
    return boardAt(ride, atStop, 'boardingReported', 'reported', time);
  if (!isOnBoard(ride)) {
    // The report says nothing about where the vehicle is.
    const atExit = {
      ...observeCall({ offsetM: getRideOffsetM(ride) }, 'user', time.nowMs),
      errorM: ride.trip.calls[ride.trip.calls.length - 1].offsetM,
    };
    return boardAt(ride, atExit, 'boardingReported', null, time);
  }
  if (isBoardingAssumed(ride))
    return boardAt(ride, atStop, 'countRestarted', 'reported', time);
  return {
    ...resetSlowMotion(ride),
    question: ride.question?.type === 'alighting' ? null : ride.question,
    log: { ...ride.log, pendingIntroduction: 'boardingReported' },
  };
}

/** The count restarts at the boarding stop, unless the user's position is known. */
function reportVehicleChange(
  ride: RideState,
  lookupReason: 'later' | 'other',
  time: EventTime
): RideState {
  const { trip, boardingIndex, observation } = ride;
  const isPositionKnown =
    observation &&
    isOnBoard(ride) &&
    !isBoardingAssumed(ride) &&
    (lookupReason === 'other' ||
      observation.offsetM > getStopZone(trip, boardingIndex).endM);
  if (isPositionKnown)
    return boardAt(ride, observation, 'boardingReported', lookupReason, time);
  const atStop = observeCall(getBoardingCall(ride), 'user', time.nowMs);
  return boardAt(ride, atStop, 'countRestarted', lookupReason, time);
}

function reportStop(
  ride: RideState,
  callIndex: number,
  time: EventTime
): RideState {
  if (ride.status === 'alighted' || ride.status === 'arrived')
    return finishAtCall(ride, callIndex, true, time.nowMs);
  if (isWaiting(ride) && callIndex === ride.boardingIndex)
    return enterWaiting(ride, 'summary', time.wallTimeMs);
  const atStop = observeCall(ride.trip.calls[callIndex], 'user', time.nowMs);
  // A stop that several lines serve does not answer the question about the vehicle.
  const isLineInQuestion = isOnBoard(ride) && ride.question?.type === 'vehicle';
  const lookupReason = isLineInQuestion ? 'other' : 'reported';
  return boardAt(ride, atStop, 'stopReported', lookupReason, time);
}

function chooseDestination(ride: RideState, callIndex: number): RideState {
  const stop = ride.trip.calls[callIndex];
  const plan = { ...ride.plan, stop, exitName: undefined, isObsolete: true };
  if (isOnBoard(ride))
    return { ...setDestination(ride, stop), plan, diversion: null };
  return {
    ...ride,
    plan,
    destinationIndex: callIndex,
    log: { ...ride.log, pendingIntroduction: 'summary' },
  };
}

/** A report that names no call from the boarding call on is ignored. */
export function applyReport(
  ride: RideState,
  report: RideReport,
  time: EventTime
): RideState {
  switch (report.type) {
    case 'boardingReported':
      return reportBoarding(ride, time);
    case 'notOnBoardReported':
      return enterWaiting(ride, 'notOnBoard', time.wallTimeMs);
    case 'laterVehicleReported':
      return reportVehicleChange(ride, 'later', time);
    case 'otherVehicleReported':
      return reportVehicleChange(ride, 'other', time);
    case 'vehicleChosen':
      return isOnBoard(ride)
        ? chooseVehicle(ride, report.tripId, report.type, time)
        : ride;
    case 'alightingReported':
      return ride.status === 'arrived'
        ? ride
        : reportAlighting(ride, time.nowMs);
  }
  const callIndex = findCallIndex(ride.trip, report.stopSequence);
  if (callIndex < ride.boardingIndex) return ride;
  return report.type === 'stopReported'
    ? reportStop(ride, callIndex, time)
    : chooseDestination(ride, callIndex);
}
