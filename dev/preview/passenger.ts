// Moves the simulated user through a ride: to the platform, from stop to stop in straight lines, and to the exit.

import { isOnBoard } from '@shoreline/mobile/src/domain/ride/calls';
import type { RideState } from '@shoreline/mobile/src/domain/ride/types';
import { getDistanceM } from '@shoreline/shared';
import type { FakePlatform } from '../fakes/createFakePlatform';

const BOARDING_WINDOW_MS = 20_000;
/** Timetables round to minutes, which gives some calls no dwell time and some segments no travel time. */
const MIN_DWELL_MS = 10_000;
const MIN_SPEED_MPS = 4;
const MAX_SPEED_MPS = 20;

export function createPassenger({ clock, location }: FakePlatform) {
  let tripId: string | null = null;
  /** The call that the user is at or traveling to. */
  let callIndex = 0;
  let lastMovedAtMs = 0;

  function canDepart(ride: RideState, nowMs: number): boolean {
    const lateMs = nowMs - ride.trip.calls[callIndex].departureMs;
    if (callIndex > ride.boardingIndex)
      return lateMs >= 0 && nowMs - lastMovedAtMs >= MIN_DWELL_MS;
    return (
      lateMs >= 0 &&
      (isOnBoard(ride) || (!ride.disruption && lateMs <= BOARDING_WINDOW_MS))
    );
  }

  function travelToNextCall({ trip }: RideState, nowMs: number): void {
    callIndex += 1;
    const call = trip.calls[callIndex];
    const speedMps =
      getDistanceM(location.getPosition(), call) /
      Math.max(1, (call.arrivalMs - nowMs) / 1000);
    location.followPath(
      [call],
      Math.min(Math.max(speedMps, MIN_SPEED_MPS), MAX_SPEED_MPS)
    );
  }

  return {
    /** Makes the next `followRide` start from the ride's current progress. */
    resetTrip(): void {
      tripId = null;
    },
    /** Call it on every tick. */
    followRide(ride: RideState): void {
      const nowMs = clock.getWallTimeMs();
      if (ride.trip.tripId !== tripId) {
        tripId = ride.trip.tripId;
        callIndex = Math.floor(ride.progress);
        if (!isOnBoard(ride)) location.followPath([ride.trip.calls[callIndex]]);
      }
      if (location.isMoving()) lastMovedAtMs = nowMs;
      else if (callIndex >= ride.destinationIndex)
        location.followPath(ride.walkOrigin ? [ride.walkOrigin] : []);
      else if (canDepart(ride, nowMs)) travelToNextCall(ride, nowMs);
    },
  };
}
