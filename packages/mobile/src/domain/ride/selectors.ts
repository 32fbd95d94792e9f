import {
  getDistanceM,
  type Coordinates,
  type RideLeg,
  type StopCall,
} from '@shoreline/shared';
import { listRiddenCalls } from '../routes/rideTiming';
import { MAX_LIVE_AGE_MS } from '../transit/departures';
import type { EventTime } from '../transition';
import { isObservationCurrent } from './position/observations';
import { getObservedDelayMs } from './position/timeline';
import type { RideCall, RideTrip } from './position/types';
import type {
  ArrivedRide,
  OnboardRide,
  RideBase,
  RideState,
  WaitingRide,
} from './types';

export function isWaiting(ride: RideState): ride is WaitingRide {
  return ride.status === 'waiting' || ride.status === 'cancelled';
}

export function isDisrupted(ride: RideState): ride is WaitingRide & {
  disruption: NonNullable<WaitingRide['disruption']>;
} {
  return isWaiting(ride) && ride.disruption !== null;
}

export function isOnBoard(ride: RideState): ride is OnboardRide {
  return ride.status === 'onboard' || ride.status === 'approaching';
}

/** Returns true while neither GPS nor the user has confirmed the boarding. */
export function isBoardingAssumed({ observation }: OnboardRide): boolean {
  return observation.source === 'schedule';
}

export function getBoardingCall({ trip, boardingIndex }: RideBase): RideCall {
  return trip.calls[boardingIndex];
}

export function getDestinationCall(ride: RideBase): RideCall {
  return ride.trip.calls[ride.destinationIndex];
}

export function findCallIndex(trip: RideTrip, stopSequence: number): number {
  return trip.calls.findIndex(call => call.stopSequence === stopSequence);
}

/** Two trips can use different platforms of one station. */
export function isSameStop(first: StopCall, second: StopCall): boolean {
  return first.stopId === second.stopId || first.name === second.name;
}

export function listAlightingCalls(
  { calls }: RideTrip,
  afterOffsetM: number
): RideCall[] {
  return calls.filter(
    call => call.offsetM > afterOffsetM && call.allowsDropOff && !call.isSkipped
  );
}

export function findNearestCall(
  calls: RideCall[],
  point: Coordinates
): RideCall | undefined {
  const distancesM = calls.map(call => getDistanceM(call, point));
  return calls[distancesM.indexOf(Math.min(...distancesM))];
}

/** Returns the user's most likely offset in any status. */
export function getRideOffsetM(ride: RideState): number {
  if (isOnBoard(ride)) return ride.position.offsetM;
  if (isWaiting(ride)) return getBoardingCall(ride).offsetM;
  return ride.status === 'arrived' ? ride.exit.offsetM : ride.estimatedOffsetM;
}

export function getExitCall({ trip, exit }: ArrivedRide): RideCall | null {
  return exit.callIndex === null ? null : trip.calls[exit.callIndex];
}

export function hasEndedAtPlannedStop(ride: ArrivedRide): boolean {
  const call = getExitCall(ride);
  return call !== null && isSameStop(call, ride.plan.stop);
}

export function getLegDepartureMs(leg: RideLeg): number {
  return Date.parse(listRiddenCalls(leg)[0].expectedDepartureAt);
}

export interface DepartureTime {
  timeMs: number;
  kind: 'live' | 'lastKnown' | 'scheduled';
}

/** Without a prediction, the delay is that of the vehicle's position. */
export function getDepartureTime(
  ride: RideBase,
  time: EventTime
): DepartureTime {
  const { vehicle, predictedAtMs } = ride.trip;
  const { expectedDepartureAt, realtime, isLastKnown } = getBoardingCall(ride);
  const timeMs = Date.parse(expectedDepartureAt);
  if (realtime && time.nowMs - (predictedAtMs ?? 0) <= MAX_LIVE_AGE_MS)
    return { timeMs, kind: 'live' };
  if (!vehicle)
    return {
      timeMs,
      kind: realtime || isLastKnown ? 'lastKnown' : 'scheduled',
    };
  return {
    timeMs: timeMs + Math.max(0, getObservedDelayMs(ride.trip, vehicle, time)),
    kind: isObservationCurrent(vehicle, time.nowMs) ? 'live' : 'lastKnown',
  };
}

export function getExpectedArrivalMs(ride: RideState): number {
  const delayMs = isOnBoard(ride) ? ride.position.delayMs : 0;
  return getDestinationCall(ride).arrivalMs + delayMs;
}
