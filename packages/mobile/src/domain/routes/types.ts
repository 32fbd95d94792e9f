import type { Coordinates, Route } from '@shoreline/shared';

/** The routes of one response, with the position and time of its request. */
export interface RouteSet {
  routes: Route[];
  origin: Coordinates;
  fetchedAtMs: number;
}

/** The failures that have a message of their own. Any other error is `internal_error`. */
export const ROUTE_ERROR_CODES = [
  'already_at_destination',
  'outside_coverage',
  'unreachable',
  'route_closed',
  'walking_limit_exceeded',
  'offline',
  'no_permission',
  'no_location',
  'internal_error',
] as const;
export type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];
