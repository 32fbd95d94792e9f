// Combines walking and transit routes into the set that a user compares.

import {
  getDistanceM,
  WALKING_SPEED_MPS,
  type ApiErrorCode,
  type Route,
  type RouteProfile,
  type routeRequestSchema,
  type WalkingRoute,
} from '@shoreline/shared';
import type { z } from 'zod';
import { ApiError } from '../../ApiError';
import type { Clock } from '../../clock';
import type { Services } from '../createServices';
import type { JourneyQuery } from '../transit/planning/types';
import { resolveEndpoints, type PlaceLookup } from './resolveEndpoints';
import { assignLabels } from './routeLabels';
import { MAX_ROUTE_COUNT } from './search/alternatives';
import type { TravelTime, WalkingRouteQuery } from './types';

/** Transit is recommended over a walk that takes longer than this, when it is faster. Such a walk gets one card. */
const MAX_RECOMMENDED_WALK_SEC = 30 * 60;
/** A walk that takes longer than this gets only a card that no journey needs. */
const MAX_REALISTIC_WALK_SEC = 60 * 60;

const RECOMMENDED_PROFILE = 'easiest_crossings';

/** The failures of a walking search after which a journey is still possible. */
const NO_WALK_ERROR_CODES: ApiErrorCode[] = [
  'walking_limit_exceeded',
  'unreachable',
  'route_closed',
  'outside_coverage',
];

type ParsedRouteRequest = z.output<typeof routeRequestSchema>;

interface PlanningServices {
  clock: Clock;
  places: PlaceLookup;
  routing: Pick<Services['routing'], 'findWalkingRoutes'>;
  transit: Pick<Services['transit'], 'findJourneys' | 'findTimeZone'>;
}

interface Plan extends WalkingRouteQuery {
  originPlaceId?: string | null;
  time: TravelTime;
  minDepartureSec: number;
}

function getStartSec({ time }: Plan, durationSec: number): number {
  return time.epochSec - (time.type === 'arriveBy' ? durationSec : 0);
}

function isInTime({ minDepartureSec }: Plan, { departAt }: Route): boolean {
  return !departAt || Date.parse(departAt) >= minDepartureSec * 1000;
}

function addTimes(plan: Plan, walk: WalkingRoute): Route {
  const startMs = getStartSec(plan, walk.durationSec) * 1000;
  return {
    departAt: new Date(startMs).toISOString(),
    arriveAt: new Date(startMs + walk.durationSec * 1000).toISOString(),
    ...walk,
  };
}

/** Closures depend on the start time. With `arriveBy`, a first search gives the duration from which that follows. */
async function findWalks(
  { routing }: PlanningServices,
  plan: Plan,
  profile: RouteProfile | undefined
): Promise<Route[]> {
  const searchWalks = (durationSec: number, options: Partial<Plan>) =>
    routing.findWalkingRoutes({
      departAtMs: getStartSec(plan, durationSec) * 1000,
      ...plan,
      ...options,
    });
  let durationSec = getStraightWalkSec(plan);
  if (plan.time.type === 'arriveBy') {
    [{ durationSec }] = await searchWalks(durationSec, {
      profile: RECOMMENDED_PROFILE,
      omitsText: true,
    });
  }
  const walks = await searchWalks(durationSec, { profile });
  return walks.map(walk => addTimes(plan, walk));
}

function getStraightWalkSec({ origin, destination, preferences }: Plan) {
  const speedMps = WALKING_SPEED_MPS[preferences.walkingPace];
  return getDistanceM(origin, destination) / speedMps;
}

function getMaxJourneyCount(walkSec: number): number {
  if (walkSec <= MAX_RECOMMENDED_WALK_SEC) return 1;
  return MAX_ROUTE_COUNT - (walkSec <= MAX_REALISTIC_WALK_SEC ? 1 : 0);
}

function createTooSoonError(): ApiError {
  return new ApiError(
    'arrival_too_soon',
    'No route that starts now or later arrives by arriveBy'
  );
}

/** Replaces `walkingError` where a journey can exist at another time. */
async function explainFailure(
  { transit }: PlanningServices,
  query: JourneyQuery,
  walkingError: ApiError
): Promise<ApiError> {
  const { origin, destination, minDepartureSec } = query;
  const pastJourneys = Number.isFinite(minDepartureSec)
    ? await transit.findJourneys({
        ...query,
        minDepartureSec: -Infinity,
        maxJourneyCount: 1,
      })
    : [];
  if (pastJourneys.length > 0) return createTooSoonError();
  const hasAgencies =
    walkingError.code === 'outside_coverage' &&
    (await transit.findTimeZone(origin)) &&
    (await transit.findTimeZone(destination));
  return hasAgencies
    ? new ApiError(
        'no_journey',
        'origin or destination is beyond the street map, and no journey connects them at the requested time'
      )
    : walkingError;
}

async function findWalksAndJourneys(
  services: PlanningServices,
  plan: Plan
): Promise<Route[]> {
  // The alternatives to a long walk are slow to find, and journeys usually take their cards.
  const defersAlternatives =
    !plan.profile && getStraightWalkSec(plan) > MAX_RECOMMENDED_WALK_SEC;
  let walks: Route[] = [];
  let walkingError: ApiError | null = null;
  try {
    const profile = defersAlternatives ? RECOMMENDED_PROFILE : plan.profile;
    walks = await findWalks(services, plan, profile);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!NO_WALK_ERROR_CODES.includes(error.code)) throw error;
    walkingError = error;
  }

  const walkingRoute = walks.find(walk => isInTime(plan, walk)) ?? null;
  const walkSec = walkingRoute?.durationSec ?? Infinity;
  const query = {
    walkingRoute,
    maxJourneyCount: getMaxJourneyCount(walkSec),
    ...plan,
    profile: plan.profile ?? RECOMMENDED_PROFILE,
  };
  const journeys = await services.transit.findJourneys(query);
  if (journeys.length === 0) {
    if (walkingError) throw await explainFailure(services, query, walkingError);
    return defersAlternatives ? findWalks(services, plan, undefined) : walks;
  }
  const offeredWalks = walks
    .filter(walk => isInTime(plan, walk))
    .slice(0, MAX_ROUTE_COUNT - journeys.length);
  return walkSec > Math.max(MAX_RECOMMENDED_WALK_SEC, journeys[0].durationSec)
    ? [...journeys, ...offeredWalks]
    : [...offeredWalks, ...journeys];
}

function getTravelTimes(
  { departAt, arriveBy }: ParsedRouteRequest,
  nowMs: number
) {
  const timestamp = arriveBy ?? departAt;
  const timeMs = timestamp ? Date.parse(timestamp) : nowMs;
  const time: TravelTime = {
    type: arriveBy ? 'arriveBy' : 'departAt',
    epochSec: Math.floor(timeMs / 1000),
  };
  // A time in the past is a timetable lookup, whose routes can start at any time.
  const isDeadline = arriveBy && timeMs > nowMs;
  return { time, minDepartureSec: isDeadline ? nowMs / 1000 : -Infinity };
}

/** Returns 1 to 3 routes, recommended first. */
export async function planRoutes(
  services: PlanningServices,
  request: ParsedRouteRequest
): Promise<Route[]> {
  const { clock, places, transit } = services;
  const { originPlaceId, preferences, profile, originSide } = request;
  const plan: Plan = {
    originPlaceId,
    preferences,
    profile,
    originSide,
    ...(await resolveEndpoints(places, request)),
    ...getTravelTimes(request, clock.getNowMs()),
  };
  const candidates = request.includeTransit
    ? await findWalksAndJourneys(services, plan)
    : await findWalks(services, plan, profile);
  const routes = candidates.filter(route => isInTime(plan, route));
  if (routes.length === 0) throw createTooSoonError();
  if (request.includeTransit) {
    const timeZone = await transit.findTimeZone(
      plan.origin,
      plan.time.epochSec
    );
    for (const route of routes) route.timeZone ??= timeZone;
  }
  const isScheduled = Boolean(request.departAt ?? request.arriveBy);
  return assignLabels(routes, isScheduled ? plan.time.type : undefined);
}
