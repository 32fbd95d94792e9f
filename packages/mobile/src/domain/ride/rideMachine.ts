// The ride state machine. An event is applied, the rules of the status advance the ride, and the
// announcements are derived from the result. docs/rides.md lists the rules.

import type { RideLeg, Trip } from '@shoreline/shared';
import type { EventTime, Transition } from '../transition';
import { advanceFinished } from './alighting';
import { announceChanges, createRideSpeech } from './announcements';
import { advanceOnboard } from './onboard';
import { addFix, getCurrentMotion } from './position/motion';
import { applyReport } from './reports';
import { mergeTrip } from './rideTrip';
import { isOnBoard, isWaiting } from './selectors';
import { formatRideStatement } from './statements';
import { enterWaiting, followLeg, RESPONSE_TIMEOUT_MS } from './transitions';
import type {
  LookupFailure,
  RideContext,
  RideEffect,
  RideEvent,
  RideState,
} from './types';
import { identifyVehicle } from './vehicleIdentity';
import { advanceWaiting, isAwayFromStop } from './waiting';

function applyPoll(ride: RideState, trip: Trip, time: EventTime): RideState {
  if (trip.tripId !== ride.trip.tripId) return ride;
  if (isOnBoard(ride) && ride.tripMatch === 'none')
    return { ...ride, trip: { ...ride.trip, alerts: trip.alerts } };
  // Without a position, the introduction also waits for GPS.
  const hasCurrentData = ride.motion ?? (isOnBoard(ride) && trip.vehicle);
  return {
    ...ride,
    trip: mergeTrip(ride.trip, trip, time),
    log:
      hasCurrentData && !(isOnBoard(ride) && ride.lookupReason)
        ? { ...ride.log, silentUntilMs: 0 }
        : ride.log,
  };
}

function chooseNextDeparture(
  ride: RideState,
  result: RideLeg | LookupFailure,
  time: EventTime
): RideState {
  if (typeof result !== 'string') return followLeg(ride, result, time);
  const waitingRide = isWaiting(ride)
    ? { ...ride, log: { ...ride.log, offerKey: null } }
    : enterWaiting(ride, 'notOnBoard', time.wallTimeMs);
  return { ...waitingRide, offer: result };
}

function applyEvent(ride: RideState, event: RideEvent): RideState {
  switch (event.type) {
    case 'tick':
    case 'repeatRequested':
      return ride;
    case 'restored':
      return {
        ...ride,
        log: {
          ...ride.log,
          pendingIntroduction: 'summary',
          silentUntilMs: event.nowMs + RESPONSE_TIMEOUT_MS,
        },
      };
    case 'fixReceived':
      return { ...ride, motion: addFix(ride.motion, event.fix) };
    case 'tripPolled':
      return applyPoll(ride, event.trip, event);
    case 'vehiclesFound':
      return isOnBoard(ride) && ride.lookupReason
        ? identifyVehicle(ride, event.candidates, event)
        : ride;
    case 'nextDepartureFound': {
      if (!isWaiting(ride) || !ride.disruption) return ride;
      const keepsOffer = event.result === 'unavailable' && ride.offer;
      return keepsOffer ? ride : { ...ride, offer: event.result };
    }
    case 'nextDepartureChosen':
      return chooseNextDeparture(ride, event.result, event);
    default:
      return applyReport(ride, event, event);
  }
}

function advanceStatus(ride: RideState, context: RideContext): RideState {
  if (isWaiting(ride)) return advanceWaiting(ride, context);
  if (isOnBoard(ride)) return advanceOnboard(ride, context);
  return advanceFinished(ride, context);
}

/** A ride that boards, or stops being on board, is advanced by the rules of both statuses. */
function advanceRide(previousRide: RideState, context: RideContext): RideState {
  const motion = getCurrentMotion(previousRide.motion, context.nowMs);
  const ride = advanceStatus(
    motion === previousRide.motion ? previousRide : { ...previousRide, motion },
    context
  );
  return isOnBoard(ride) === isOnBoard(previousRide)
    ? ride
    : advanceStatus(ride, context);
}

/** Returns true when waiting for another departure at the stop does not continue the journey. */
function needsReplan(ride: RideState): boolean {
  return (
    isWaiting(ride) &&
    ride.disruption !== null &&
    ((ride.offer === 'none' && ride.disruption !== 'overdue') ||
      (isAwayFromStop(ride) && ride.motion?.mode === 'slow'))
  );
}

function listJourneyEffects(
  previous: RideState,
  next: RideState
): RideEffect[] {
  const previousExit = previous.status === 'arrived' ? previous.exit : null;
  if (next.status === 'arrived')
    return next.exit === previousExit ? [] : [{ type: 'reportCompletion' }];
  if (previousExit) return [{ type: 'reportResumption' }];
  return needsReplan(next) && !needsReplan(previous)
    ? [{ type: 'requestReplan' }]
    : [];
}

export function reduceRide(
  ride: RideState,
  event: RideEvent
): Transition<RideState, RideEffect> {
  if (event.type === 'repeatRequested') {
    const request = {
      ...createRideSpeech('position', formatRideStatement(ride, event)),
      interruptsSameKey: true,
    };
    return { state: ride, effects: [{ type: 'speak', request }] };
  }
  const isFinal = ride.status === 'arrived' && ride.revisableUntilMs === null;
  if (isFinal) return { state: ride, effects: [] };

  const { state, effects } = announceChanges(
    advanceRide(applyEvent(ride, event), event),
    event
  );
  return {
    state,
    effects: [...effects, ...listJourneyEffects(ride, state)],
  };
}
