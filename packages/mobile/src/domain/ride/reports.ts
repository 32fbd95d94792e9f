// Applies what the user says. A report overrides every estimate, in any status.

import type { EventTime } from '../transition';
import { finishAtCall, reportAlighting } from './alighting';
import { setDestination } from './destination';
import { observeOffset } from './position/observations';
import { hasLeftCall } from './position/stopZones';
import {
  findCallIndex,
  getBoardingCall,
  getDestinationCall,
  getRideOffsetM,
  isBoardingAssumed,
  isOnBoard,
  isWaiting,
} from './selectors';
import { enterOnboard, enterWaiting } from './transitions';
import type { LookupReason, RideReport, RideState } from './types';
import { chooseVehicle } from './vehicleIdentity';

/** The user is on a vehicle, so the time and distance at walking speed so far are no evidence of alighting. */
function resetSlowMotion<Ride extends RideState>(ride: Ride): Ride {
  if (ride.motion?.mode !== 'slow') return ride;
  const modeStart = ride.motion.fix;
  const motion = { ...ride.motion, modeStart, followsOutage: false };
  return { ...ride, motion };
}

/** The count starts at the boarding stop as of now, unless the user's position is known. */
function reportVehicle(
  ride: RideState,
  lookupReason: LookupReason,
  time: EventTime
): RideState {
  const { trip, boardingIndex } = ride;
  const isPositionKnown =
    isOnBoard(ride) &&
    !isBoardingAssumed(ride) &&
    (lookupReason === 'other' ||
      hasLeftCall(trip, ride.observation, boardingIndex));
  // After a departure, the user can be anywhere on the ride, so the count is an estimate.
  const isAtBoarding =
    isWaiting(ride) && !ride.disruption && lookupReason === 'reported';
  const atStop = observeOffset(
    getBoardingCall(ride).offsetM,
    'user',
    time.nowMs
  );
  if (!isAtBoarding) atStop.maxOffsetM = getDestinationCall(ride).offsetM;
  return enterOnboard(
    resetSlowMotion(ride),
    isPositionKnown || isAtBoarding ? 'boardingReported' : 'countRestarted',
    isPositionKnown ? ride.observation : atStop,
    lookupReason,
    time
  );
}

function reportBoarding(previousRide: RideState, time: EventTime): RideState {
  const ride = resetSlowMotion(previousRide);
  if (isWaiting(ride) || (isOnBoard(ride) && isBoardingAssumed(ride)))
    return reportVehicle(ride, 'reported', time);
  if (isOnBoard(ride))
    return {
      ...ride,
      question: ride.question?.type === 'alighting' ? null : ride.question,
      log: { ...ride.log, pendingIntroduction: 'boardingReported' },
    };
  // After an exit, the report says nothing about where the vehicle is.
  const errorM = ride.trip.calls[ride.trip.calls.length - 1].offsetM;
  const offsetM = getRideOffsetM(ride);
  const atExit = observeOffset(offsetM, 'user', time.nowMs, errorM);
  return enterOnboard(ride, 'boardingReported', atExit, null, time);
}

function reportStop(
  ride: RideState,
  callIndex: number,
  time: EventTime
): RideState {
  if (ride.status === 'alighted' || ride.status === 'arrived')
    return finishAtCall(ride, callIndex, 'certain', time.nowMs);
  if (isWaiting(ride) && callIndex === ride.boardingIndex)
    return enterWaiting(ride, 'summary', time.wallTimeMs);
  // A stop that several lines serve does not answer the question about the vehicle.
  const isLineInQuestion = isOnBoard(ride) && ride.question?.type === 'vehicle';
  return enterOnboard(
    resetSlowMotion(ride),
    'stopReported',
    observeOffset(ride.trip.calls[callIndex].offsetM, 'user', time.nowMs),
    isLineInQuestion ? 'other' : 'reported',
    time
  );
}

function chooseDestination(ride: RideState, callIndex: number): RideState {
  const stop = ride.trip.calls[callIndex];
  const plan = { ...ride.plan, stop, exitName: undefined, isObsolete: true };
  if (isOnBoard(ride))
    return {
      ...setDestination(ride, stop),
      plan,
      diversion: null,
      isLineIdentified:
        ride.isLineIdentified &&
        !ride.diversion &&
        callIndex <= ride.destinationIndex,
    };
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
      return reportVehicle(ride, 'later', time);
    case 'otherVehicleReported':
      return reportVehicle(ride, 'other', time);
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
