import type { Route, RouteRequest } from '@shoreline/shared';
import type { RouteOption, TripPlan } from './types';

/** A scheduled route can be started this long before its time to leave. */
const MAX_EARLY_START_MS = 10 * 60_000;

/** A departure time that has passed means now. */
export function toRequestTime(
  { time }: TripPlan,
  wallTimeMs: number
): Pick<RouteRequest, 'departAt' | 'arriveBy'> {
  return time && time.timeMs > wallTimeMs
    ? { [time.type]: new Date(time.timeMs).toISOString() }
    : {};
}

export function isDeadlinePassed({ time }: TripPlan, wallTimeMs: number) {
  return time?.type === 'arriveBy' && time.timeMs <= wallTimeMs;
}

/** Returns null for a route without times, such as the walk of one leg. */
export function getRouteTimes({ departAt, arriveAt }: Route) {
  return departAt && arriveAt
    ? { departAtMs: Date.parse(departAt), arriveAtMs: Date.parse(arriveAt) }
    : null;
}

/** A walk that has not started by its planned time arrives that much later. */
export function estimateArrivalMs(route: Route, wallTimeMs: number): number {
  return Math.max(
    getRouteTimes(route)?.arriveAtMs ?? 0,
    wallTimeMs + (route.hasTransit ? 0 : route.durationSec * 1000)
  );
}

export function toRouteOption(route: Route, { time }: TripPlan): RouteOption {
  const times = time && getRouteTimes(route);
  if (!times) return route;
  const durationSec = (times.arriveAtMs - times.departAtMs) / 1000;
  return { ...route, durationSec, isScheduled: true };
}

/** Any other route can only be previewed. */
export function startsHereAndNow(
  route: Route,
  { origin, time }: TripPlan,
  wallTimeMs: number
): boolean {
  const times = time && getRouteTimes(route);
  const isDue = !times || times.departAtMs - wallTimeMs <= MAX_EARLY_START_MS;
  return !origin && isDue;
}
