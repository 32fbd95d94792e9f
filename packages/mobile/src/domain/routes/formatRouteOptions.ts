import {
  formatCrossingBreakdown,
  formatRouteTitle,
  formatSpokenDistance,
  formatSpokenDuration,
  formatStairsSummary,
  formatWrittenDistance,
  listMainRoadWarnings,
  MAX_WALKING_DISTANCE_M,
  type FormatContext,
  type Place,
  type Route,
} from '@shoreline/shared';
import { formatLineName } from '../transit/formatDepartures';
import {
  formatDropOffNotice,
  formatPickupNotice,
} from '../transit/formatStopService';
import {
  getLeaveAtMs,
  isRideMissed,
  listRiddenCalls,
  listRideLegs,
} from './rideTiming';
import type { RouteErrorCode } from './types';

const MINUTE_MS = 60_000;

/** Examples: "570 m walk · no stairs", "240 m on foot". */
export function formatRouteSubtitle(
  route: Route,
  context: FormatContext
): string {
  const distance = formatWrittenDistance(route.distanceM, context);
  return route.hasTransit
    ? context.t('navigate.routes.onFoot', { distance })
    : context.t('navigate.routes.walk', { distance, count: route.stairsCount });
}

/** Examples: "920 meters via Alder Street", "240 meters on foot". */
function formatRouteDistance(
  { distanceM, hasTransit, labels, viaName }: Route,
  context: FormatContext
): string {
  const distance = formatSpokenDistance(distanceM, context);
  if (hasTransit) return context.t('navigate.routes.onFoot', { distance });
  // A route without a label has viaName in its title.
  return viaName && labels.length > 0
    ? context.t('navigate.routes.via', { distance, name: viaName })
    : distance;
}

/** Example: "Leave in 3 minutes", rounded down. Returns null for a walking route. */
export function formatLeaveTime(
  route: Route,
  wallTimeMs: number,
  { t }: FormatContext
): string | null {
  const leaveAtMs = getLeaveAtMs(route);
  if (leaveAtMs === null) return null;
  if (isRideMissed(route, wallTimeMs)) return t('navigate.routes.rideMissed');
  const minuteCount = Math.floor((leaveAtMs - wallTimeMs) / MINUTE_MS);
  return minuteCount < 1
    ? t('navigate.routes.leaveNow')
    : t('navigate.routes.leaveIn', {
        duration: formatSpokenDuration(minuteCount * 60, t),
      });
}

/** `stairsCount` covers only the walking legs, so a route through a station qualifies it. */
export function formatRouteStairs(
  route: Route,
  context: FormatContext
): string {
  const stairs = formatStairsSummary(route, context);
  const usesStation = listRideLegs(route).some(
    leg => leg.trip.mode !== 'bus' || leg.entranceName || leg.exitName
  );
  return usesStation
    ? context.t('navigate.routes.stairsOutsideStations', { stairs })
    : stairs;
}

function formatRides(route: Route, context: FormatContext): string {
  const { t } = context;
  if (!route.hasTransit) return t('navigate.routes.walkOnly');
  const lines = listRideLegs(route)
    .map(({ trip }) => formatLineName(trip, context))
    .reduce((first, second) =>
      t('navigate.routes.transfer', { first, second })
    );
  return t('navigate.routes.take', { lines });
}

/** Returns a notice for each request stop and booking of `route`. */
export function listStopNotices(
  route: Route,
  context: FormatContext
): string[] {
  return listRideLegs(route)
    .map(listRiddenCalls)
    .flatMap(calls => [
      formatPickupNotice(calls[0], context),
      formatDropOffNotice(calls[calls.length - 1], context),
    ])
    .filter(notice => notice !== null);
}

/** Returns everything on a route's card as sentences. */
export function formatSpokenRoute(
  route: Route,
  wallTimeMs: number,
  context: FormatContext
): string {
  const { t } = context;
  return [
    t('navigate.routes.overview', {
      title: formatRouteTitle(route, context),
      duration: formatSpokenDuration(route.durationSec, t),
      distance: formatRouteDistance(route, context),
    }),
    ...listMainRoadWarnings(route, context).map(({ spokenText }) => spokenText),
    formatCrossingBreakdown(route, context),
    formatRouteStairs(route, context),
    formatRides(route, context),
    formatLeaveTime(route, wallTimeMs, context),
  ]
    .filter(clause => clause !== null)
    .map((clause): string => t('instructions.sentence', { clause }))
    .concat(listStopNotices(route, context))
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
