// The ride state machine. An event is applied, the rules of the status advance the ride, and the
// announcements are derived from the result. docs/rides.md lists the rules.

import type { RideLeg, Trip } from '@shoreline/shared';
import type { EventTime, Transition } from '../transition';
import { advanceAlighted, advanceArrived } from './alighting';
import { announceChanges, createRideSpeech } from './announcements';
import { advanceOnboard } from './onboard';
import { getCurrentMotion, updateMotion } from './position/motion';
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
  // Without a fix, the introduction also waits for GPS.
  const hasCurrentData =
    isWaiting(ride) && getCurrentMotion(ride.motion, time.nowMs);
  return {
    ...ride,
    trip: mergeTrip(ride.trip, trip, time),
    log: hasCurrentData ? { ...ride.log, silentUntilMs: 0 } : ride.log,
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
      return { ...ride, motion: updateMotion(ride.motion, event.fix) };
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

function advanceRide(ride: RideState, context: RideContext): RideState {
  if (isOnBoard(ride)) return advanceOnboard(ride, context);
  if (ride.status === 'alighted') return advanceAlighted(ride, context);
  const nextRide = isWaiting(ride)
    ? advanceWaiting(
        context.isWalkingToPlatform
          ? { ...ride, readyAtMs: context.wallTimeMs }
          : ride,
        context
      )
    : advanceArrived(ride, context);
  return isOnBoard(nextRide) ? advanceOnboard(nextRide, context) : nextRide;
}

/** Returns true when waiting for another departure at the stop does not continue the journey. */
function needsReplan(ride: RideState, nowMs: number): boolean {
  return (
    isWaiting(ride) &&
    ride.disruption !== null &&
    ((ride.offer === 'none' && ride.disruption !== 'overdue') ||
      (isAwayFromStop(ride, nowMs) && ride.motion?.mode === 'slow'))
  );
}

function listJourneyEffects(
  previous: RideState,
  next: RideState,
  nowMs: number
): RideEffect[] {
  const previousExit = previous.status === 'arrived' ? previous.exit : null;
  if (next.status === 'arrived')
    return next.exit === previousExit ? [] : [{ type: 'reportCompletion' }];
  if (previousExit) return [{ type: 'reportResumption' }];
  return needsReplan(next, nowMs) && !needsReplan(previous, nowMs)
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
    effects: [...effects, ...listJourneyEffects(ride, state, event.nowMs)],
  };
}
