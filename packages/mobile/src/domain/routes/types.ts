import type { Coordinates, Place, Route } from '@shoreline/shared';
import type { TimeChoice } from '../time/localTime';

/** A null origin is the user's position, and a null time is now. */
export interface TripPlan {
  origin: Place | null;
  time: TimeChoice<'departAt' | 'arriveBy'> | null;
}

export const HERE_AND_NOW: TripPlan = { origin: null, time: null };

export interface RouteOption extends Route {
  /** True when the user chose a time. `durationSec` then excludes the wait before leaving. */
  isScheduled?: boolean;
}

/** The routes of one response, with the position and time of its request. */
export interface RouteSet {
  routes: RouteOption[];
  origin: Coordinates;
  fetchedAtMs: number;
}

/** The failures that have a message of their own. Any other error is `internal_error`. */
export const ROUTE_ERROR_CODES = [
  'already_at_destination',
  'outside_coverage',
  'unreachable',
  'route_closed',
  'no_journey',
  'arrival_too_soon',
  'walking_limit_exceeded',
  'offline',
  'no_permission',
  'no_location',
  'internal_error',
] as const;
export type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];
