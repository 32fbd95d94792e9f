import {
  formatCrossingBreakdown,
  formatRouteTitle,
  formatSpokenDistance,
  formatSpokenDuration,
  formatStairsSummary,
  MAX_WALKING_DISTANCE_M,
  type FormatContext,
  type Place,
  type Route,
} from '@shoreline/shared';
import { getLeaveAtMs, isRideMissed, listRideLegs } from './rideTiming';
import type { RouteErrorCode } from './types';

const MINUTE_MS = 60_000;

/** Examples: "920 m via Alder Street", "240 m on foot". `distance` is the written or the spoken form. */
export function formatRouteDistance(
  { hasTransit, viaName }: Route,
  distance: string,
  { t }: FormatContext
): string {
  if (hasTransit) return t('navigate.routes.onFoot', { distance });
  return viaName
    ? t('navigate.routes.via', { distance, name: viaName })
    : distance;
}

/** Example: "Leave in 3 minutes", rounded down. Returns null for a walking route. */
export function formatLeaveTime(
  route: Route,
  nowMs: number,
  { t }: FormatContext
): string | null {
  const leaveAtMs = getLeaveAtMs(route);
  if (leaveAtMs === null) return null;
  if (isRideMissed(route, nowMs)) return t('navigate.routes.rideMissed');
  const minuteCount = Math.floor((leaveAtMs - nowMs) / MINUTE_MS);
  return minuteCount < 1
    ? t('navigate.routes.leaveNow')
    : t('navigate.routes.leaveIn', {
        duration: formatSpokenDuration(minuteCount * 60, t),
      });
}

function formatRides(route: Route, { t }: FormatContext): string {
  if (!route.hasTransit) return t('navigate.routes.walkOnly');
  return listRideLegs(route)
    .map(({ trip }) => trip.line)
    .reduce((first, second) =>
      t('navigate.routes.transfer', { first, second })
    );
}

/** Returns everything on a route's card as sentences. */
export function formatSpokenRoute(
  route: Route,
  nowMs: number,
  context: FormatContext
): string {
  const { t } = context;
  return [
    t('navigate.routes.overview', {
      title: formatRouteTitle(route, context),
      duration: formatSpokenDuration(route.durationSec, t),
      distance: formatRouteDistance(
        route,
        formatSpokenDistance(route.distanceM, context),
        context
      ),
    }),
    formatCrossingBreakdown(route, context),
    formatStairsSummary(route, context),
    formatRides(route, context),
    formatLeaveTime(route, nowMs, context),
  ]
    .filter(clause => clause !== null)
    .map(clause => t('instructions.sentence', { clause }))
    .join(' ');
}

/** `title` has no final period. `message` ends with what to do next. */
export function formatRouteError(
  errorCode: RouteErrorCode,
  { name }: Pick<Place, 'name'>,
  context: FormatContext
): { title: string; message: string } {
  const { t } = context;
  const distance = formatSpokenDistance(MAX_WALKING_DISTANCE_M, context);
  return {
    title: t(`navigate.routeErrors.${errorCode}.title`),
    message: t(`navigate.routeErrors.${errorCode}.message`, { name, distance }),
  };
}
