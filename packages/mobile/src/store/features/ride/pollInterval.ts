import {
  getBoardingCall,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import { FIRST_ALERT_STAGE } from '../../../domain/ride/stages';
import type { RideState } from '../../../domain/ride/types';

const FAST_POLL_INTERVAL_MS = 5000;
const POLL_INTERVAL_MS = 10_000;
const SLOW_POLL_INTERVAL_MS = 30_000;
const SLOW_POLL_MIN_WAIT_MS = 15 * 60_000;

/** Identifies what is polled, or returns null when nothing is. A change starts a poll at once. */
export function getPollKey(ride: RideState): string | null {
  if (isOnBoard(ride)) return `${ride.trip.tripId} ${ride.lookupReason}`;
  return isWaiting(ride) ? `${ride.trip.tripId} ${ride.disruption}` : null;
}

/** The interval adds to the age of a vehicle position, which delays the alerts. */
export function getPollIntervalMs(ride: RideState, wallTimeMs: number): number {
  if (isOnBoard(ride) && ride.trip.vehicle && ride.stage <= FIRST_ALERT_STAGE)
    return FAST_POLL_INTERVAL_MS;
  const isSlow =
    isWaiting(ride) &&
    (ride.disruption ||
      getBoardingCall(ride).departureMs - wallTimeMs > SLOW_POLL_MIN_WAIT_MS);
  return isSlow ? SLOW_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}
