import type { Departure, DeparturesQuery } from '@shoreline/shared';
import type { TimeChoice } from '../time/localTime';

const MINUTE_MS = 60_000;
/** The maximum age of a prediction with status `live`. The API applies the same limit to its feeds. */
export const MAX_LIVE_AGE_MS = 90_000;
/** A departure reads "now" for this long after its expected time. */
const DEPARTURE_GRACE_MS = MINUTE_MS;

/** Enough for every line and headsign of a large station. */
const MAX_EDGE_DEPARTURE_COUNT = 100;

export type DepartureTime = TimeChoice<'departAt' | 'first' | 'last'>;

/** `lastKnown` is a prediction older than MAX_LIVE_AGE_MS, on the server or on the phone. */
export type DepartureStatus =
  'live' | 'lastKnown' | 'scheduled' | 'cancelled' | 'skipped' | 'expired';

export function isUnavailableStatus(status: DepartureStatus) {
  return status === 'cancelled' || status === 'skipped' || status === 'expired';
}

export function getDepartureTimeMs(departure: Departure): number {
  return Date.parse(departure.lastKnownAt ?? departure.expectedAt);
}

export function getMinutesLeft(
  expectedAtMs: number,
  wallTimeMs: number
): number {
  return Math.max(0, Math.ceil((expectedAtMs - wallTimeMs) / MINUTE_MS));
}

export function getDepartureStatus(
  departure: Departure,
  wallTimeMs: number,
  ageMs = 0
): DepartureStatus {
  if (wallTimeMs > getDepartureTimeMs(departure) + DEPARTURE_GRACE_MS)
    return 'expired';
  if (departure.isSkipped) return 'skipped';
  if (departure.isCancelled) return 'cancelled';
  if (departure.lastKnownAt) return 'lastKnown';
  if (!departure.realtime) return 'scheduled';
  return ageMs > MAX_LIVE_AGE_MS ? 'lastKnown' : 'live';
}

/** Returns the delay in whole minutes. It is negative for an early departure. */
export function getDelayMinutes(departure: Departure): number {
  const delayMs =
    getDepartureTimeMs(departure) - Date.parse(departure.scheduledAt);
  return Math.trunc(delayMs / MINUTE_MS);
}

/** Includes `stopSequence`, because a loop departs from one stop twice. */
export function getDepartureKey({ tripId, stopSequence }: Departure): string {
  return `${tripId}#${stopSequence}`;
}

/** Identifies a list of departures. A null `time` is now. */
export function getDeparturesKey(
  gtfsId: string,
  time: DepartureTime | null
): string {
  return time ? `${gtfsId} ${time.type} ${time.timeMs}` : gtfsId;
}

export function toDeparturesQuery(
  time: DepartureTime | null,
  wallTimeMs: number
): Partial<DeparturesQuery> {
  if (!time) return {};
  const from = new Date(time.timeMs).toISOString();
  if (time.type === 'departAt') return time.timeMs > wallTimeMs ? { from } : {};
  return { from, edge: time.type, limit: MAX_EDGE_DEPARTURE_COUNT };
}
