import type { Departure } from '@shoreline/shared';

export const MINUTE_MS = 60_000;
/** Older realtime data is not called live. The API applies the same limit to its feeds. */
export const MAX_LIVE_AGE_MS = 90_000;
/** A departure reads "now" for this long after its expected time. */
const DEPARTURE_GRACE_MS = MINUTE_MS;

/** `estimated` is a realtime prediction older than MAX_LIVE_AGE_MS. */
export type DepartureStatus =
  'live' | 'estimated' | 'scheduled' | 'cancelled' | 'expired';

export function getMinutesLeft(expectedAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((expectedAtMs - nowMs) / MINUTE_MS));
}

export function getDepartureStatus(
  { expectedAt, isCancelled, realtime }: Departure,
  nowMs: number,
  fetchedAtMs = nowMs
): DepartureStatus {
  if (nowMs > Date.parse(expectedAt) + DEPARTURE_GRACE_MS) return 'expired';
  if (isCancelled) return 'cancelled';
  if (!realtime) return 'scheduled';
  // The difference is negative after the clock is set back.
  return Math.abs(nowMs - fetchedAtMs) > MAX_LIVE_AGE_MS ? 'estimated' : 'live';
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
