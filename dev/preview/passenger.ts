// Moves the simulated user through a ride: to the platform, along the line, and to the exit.

import { listShapePoints } from '@shoreline/mobile/src/domain/ride/position/shapeMatching';
import {
  isOnBoard,
  isWaiting,
} from '@shoreline/mobile/src/domain/ride/selectors';
import { getReachedCall } from '@shoreline/mobile/src/domain/ride/stages';
import type { RideState } from '@shoreline/mobile/src/domain/ride/types';
import {
  clampValue,
  getBearingDeg,
  offsetCoordinates,
} from '@shoreline/shared';
import type { FakePlatform } from '../fakes/createFakePlatform';

export const RIDE_INCIDENTS = {
  none: 'Goes to plan',
  delay: 'Leaves 200 s late',
  halt: 'Stands 125 s, 100 m before the stop',
  earlyExit: 'Gets off one stop early',
  missedStop: 'Stays on one more stop',
};
export type RideIncident = keyof typeof RIDE_INCIDENTS;

const BOARDING_WINDOW_MS = 20_000;
/** Timetables round to minutes, which gives some calls no dwell time and some segments no travel time. */
const MIN_DWELL_MS = 10_000;
const MIN_SPEED_MPS = 5;
const MAX_SPEED_MPS = 20;
const DELAY_MS = 200_000;
const HALT_MS = 125_000;
const HALT_DISTANCE_M = 100;
const WALK_AWAY_M = 400;

export function createPassenger({ clock, location }: FakePlatform) {
  let incident: RideIncident = 'none';
  /** The ride as it was at the departure. Later changes are the app's conclusions, which must not move the user. */
  let ride: RideState | null = null;
  /** The call that the user is at or traveling to. */
  let callIndex = 0;
  let offsetM = 0;
  /** Beyond the reached call when the simulation begins between two stops, as after a reload. */
  let initialOffsetM = 0;
  let lastMovedAtMs = 0;
  let hasAlighted = false;

  const getDelayMs = () => (incident === 'delay' ? DELAY_MS : 0);

  function getExitIndex({ trip, destinationIndex }: RideState): number {
    const change =
      Number(incident === 'missedStop') - Number(incident === 'earlyExit');
    return Math.min(destinationIndex + change, trip.calls.length - 1);
  }

  function canDepart(currentRide: RideState, nowMs: number): boolean {
    const call = currentRide.trip.calls[callIndex];
    if (offsetM < call.offsetM) return nowMs - lastMovedAtMs >= HALT_MS;
    const lateMs = nowMs - call.departureMs - getDelayMs();
    if (callIndex > currentRide.boardingIndex)
      return lateMs >= 0 && nowMs - lastMovedAtMs >= MIN_DWELL_MS;
    const isAvailable =
      currentRide.status === 'waiting' && lateMs <= BOARDING_WINDOW_MS;
    return lateMs >= 0 && (!isWaiting(currentRide) || isAvailable);
  }

  function travelToNextHalt(
    { trip, destinationIndex }: RideState,
    nowMs: number
  ): void {
    const isLeavingCall = offsetM === trip.calls[callIndex].offsetM;
    if (isLeavingCall) callIndex += 1;
    const call = trip.calls[callIndex];
    const hasHalt =
      incident === 'halt' && isLeavingCall && callIndex === destinationIndex;
    const endM = Math.max(
      offsetM,
      call.offsetM - (hasHalt ? HALT_DISTANCE_M : 0)
    );
    const startM = clampValue(initialOffsetM, offsetM, endM);
    const durationSec = Math.max(
      1,
      (call.arrivalMs + getDelayMs() - nowMs) / 1000
    );
    location.followPath(
      listShapePoints(trip.shape, startM, endM),
      clampValue((endM - startM) / durationSec, MIN_SPEED_MPS, MAX_SPEED_MPS)
    );
    offsetM = endM;
  }

  function leaveVehicle({ trip, plan, destinationIndex }: RideState): void {
    hasAlighted = true;
    const call = trip.calls[callIndex];
    if (callIndex < destinationIndex) {
      const bearingDeg = getBearingDeg(call, trip.calls[callIndex + 1]) + 90;
      location.followPath([offsetCoordinates(call, WALK_AWAY_M, bearingDeg)]);
    } else if (callIndex === destinationIndex && plan.walkOrigin) {
      location.followPath([plan.walkOrigin]);
    }
  }

  function startRide(appRide: RideState): void {
    const call = getReachedCall(appRide);
    callIndex = appRide.trip.calls.indexOf(call);
    offsetM = call.offsetM;
    initialOffsetM = isOnBoard(appRide) ? appRide.observation.offsetM : 0;
    hasAlighted = false;
    if (isWaiting(appRide)) location.followPath([call]);
  }

  return {
    setIncident(value: RideIncident): void {
      incident = value;
    },
    /** Makes the next `followRide` start from the call that the ride has reached. */
    resetTrip(): void {
      ride = null;
    },
    /** Call it on every tick. */
    followRide(appRide: RideState): void {
      const nowMs = clock.getWallTimeMs();
      const isAtBoardingCall = callIndex === ride?.boardingIndex;
      if (
        !ride ||
        ride.plan.legIndex !== appRide.plan.legIndex ||
        (isAtBoardingCall && ride.trip.tripId !== appRide.trip.tripId)
      ) {
        startRide(appRide);
        ride = appRide;
      } else if (isAtBoardingCall || ride.plan.stop !== appRide.plan.stop) {
        ride = appRide;
      }
      if (hasAlighted) return;
      if (location.isMoving()) lastMovedAtMs = nowMs;
      else if (offsetM >= ride.trip.calls[getExitIndex(ride)].offsetM)
        leaveVehicle(ride);
      else if (canDepart(ride, nowMs)) travelToNextHalt(ride, nowMs);
    },
  };
}
