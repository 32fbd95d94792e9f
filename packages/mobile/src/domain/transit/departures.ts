import type { Departure } from '@shoreline/shared';

const MINUTE_MS = 60_000;
/** The maximum age of a prediction with status `live`. The API applies the same limit to its feeds. */
export const MAX_LIVE_AGE_MS = 90_000;
/** A departure reads "now" for this long after its expected time. */
const DEPARTURE_GRACE_MS = MINUTE_MS;

/** `estimated` is a realtime prediction older than MAX_LIVE_AGE_MS. */
export type DepartureStatus =
  'live' | 'estimated' | 'scheduled' | 'cancelled' | 'expired';

export function getMinutesLeft(
  expectedAtMs: number,
  wallTimeMs: number
): number {
  return Math.max(0, Math.ceil((expectedAtMs - wallTimeMs) / MINUTE_MS));
}

export function getDepartureStatus(
  { expectedAt, isCancelled, realtime }: Departure,
  wallTimeMs: number,
  ageMs = 0
): DepartureStatus {
  if (wallTimeMs > Date.parse(expectedAt) + DEPARTURE_GRACE_MS)
    return 'expired';
  if (isCancelled) return 'cancelled';
  if (!realtime) return 'scheduled';
  return ageMs > MAX_LIVE_AGE_MS ? 'estimated' : 'live';
}

/** Returns the delay in whole minutes. It is negative for an early departure. */
export function getDelayMinutes({
  expectedAt,
  scheduledAt,
}: Departure): number {
  return Math.trunc(
    (Date.parse(expectedAt) - Date.parse(scheduledAt)) / MINUTE_MS
  );
}

/** Includes `stopSequence`, because a loop departs from one stop twice. */
export function getDepartureKey({ tripId, stopSequence }: Departure): string {
  return `${tripId}#${stopSequence}`;
}
