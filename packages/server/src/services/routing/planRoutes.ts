// Combines walking and transit routes into the set that a user compares.

import {
  createPlaneProjection,
  type Coordinates,
  type Route,
  type routeRequestSchema,
} from '@shoreline/shared';
import type { z } from 'zod';
import { ApiError } from '../../ApiError';
import type { Services } from '../createServices';
import { assignLabels } from './routeLabels';
import { MAX_ROUTE_COUNT } from './search/alternatives';
import { decodeOutline, isInsideOutline } from './search/outlines';
import type { RouteDestination } from './types';

/** Transit is recommended over a walk that takes longer than this, when it is faster. */
const MAX_RECOMMENDED_WALK_SEC = 30 * 60;

type ParsedRouteRequest = z.output<typeof routeRequestSchema>;

interface PlanningServices {
  places: Pick<Services['places'], 'findDestination'>;
  routing: Pick<Services['routing'], 'findWalkingRoutes'>;
  transit: Pick<Services['transit'], 'findTransitRoute'>;
}

async function resolveDestination(
  places: PlanningServices['places'],
  { destPlaceId, destination, origin }: ParsedRouteRequest
): Promise<RouteDestination> {
  const place =
    destPlaceId && (await places.findDestination(destPlaceId, origin));
  if (place) return place;
  if (!destination) {
    throw new ApiError('not_found', 'No place has the requested destPlaceId');
  }
  return {
    ...destination,
    placeId: destPlaceId ?? null,
    name: null,
    entrances: [],
  };
}

/** A route to an entrance would lead a walker who is in the park out of it. */
function assertOutsidePark(
  origin: Coordinates,
  { site }: RouteDestination
): void {
  if (site?.type !== 'park') return;
  const outline = decodeOutline(
    createPlaneProjection(origin),
    site.outlinePolylines
  );
  if (isInsideOutline(outline, { eastM: 0, northM: 0 })) {
    throw new ApiError(
      'already_at_destination',
      'origin is inside the park of destPlaceId'
    );
  }
}

function isTooFarOrUnreachable(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    ['walking_limit_exceeded', 'unreachable', 'route_closed'].includes(
      error.code
    )
  );
}

function combineRoutes(walkingRoutes: Route[], transitRoute: Route): Route[] {
  const walks = walkingRoutes.slice(0, MAX_ROUTE_COUNT - 1);
  const walkSec = walks[0]?.durationSec ?? Infinity;
  const isTransitRecommended =
    walkSec > Math.max(MAX_RECOMMENDED_WALK_SEC, transitRoute.durationSec);
  return assignLabels(
    isTransitRecommended ? [transitRoute, ...walks] : [...walks, transitRoute]
  );
}

/** Returns 1 to 3 routes, recommended first. */
export async function planRoutes(
  { places, routing, transit }: PlanningServices,
  request: ParsedRouteRequest
): Promise<Route[]> {
  const { origin, preferences, profile, originSide, departAt } = request;
  const destination = await resolveDestination(places, request);
  assertOutsidePark(origin, destination);
  const walkingQuery = {
    origin,
    destination,
    preferences,
    profile,
    originSide,
    departAtMs: departAt ? Date.parse(departAt) : undefined,
  };
  if (!request.includeTransit) return routing.findWalkingRoutes(walkingQuery);

  let walkingRoutes: Route[] = [];
  let walkingError: unknown;
  try {
    walkingRoutes = await routing.findWalkingRoutes(walkingQuery);
  } catch (error) {
    if (!isTooFarOrUnreachable(error)) throw error;
    walkingError = error;
  }
  const transitRoute = await transit.findTransitRoute({
    origin,
    destination,
    preferences,
    departAt,
    walkingRoute: walkingRoutes[0] ?? null,
  });
  if (transitRoute) return combineRoutes(walkingRoutes, transitRoute);
  if (walkingError) throw walkingError;
  return walkingRoutes;
}
