import {
  formatCrossingBreakdown,
  formatRouteTitle,
  formatSpokenDistance,
  formatSpokenDuration,
  formatStairsSummary,
  formatWrittenDistance,
  isPathMapped,
  listMainRoadWarnings,
  MAX_WALKING_DISTANCE_M,
  type FormatContext,
  type Place,
  type Route,
} from '@shoreline/shared';
import { formatOutageNotice } from '../station/formatSteps';
import {
  formatSpokenTime,
  formatTimeOfDay,
  formatTimeRange,
  formatZoneName,
} from '../time/formatTime';
import { formatLineName } from '../transit/formatDepartures';
import {
  formatUnguidedAccess,
  formatUnguidedEnd,
} from '../transit/formatRideNotices';
import {
  formatDropOffNotice,
  formatPickupNotice,
} from '../transit/formatStopService';
import {
  countRouteStairs,
  getLeaveAtMs,
  isRideMissed,
  listRiddenCalls,
  listRideLegs,
  listStationPaths,
} from './rideTiming';
import { getRouteTimes } from './tripPlan';
import type { RouteErrorCode, RouteOption } from './types';

const MINUTE_MS = 60_000;

/** Examples: "570 m walk · no stairs", "Arrive 8:52 AM", "8:21 to 8:52 AM". */
export function formatRouteSubtitle(
  route: RouteOption,
  context: FormatContext
): string {
  const { t } = context;
  const times = getRouteTimes(route);
  const lines: string[] = [];
  if (times && route.isScheduled) {
    lines.push(formatTimeRange(times.departAtMs, times.arriveAtMs, context));
  } else if (times && route.hasTransit) {
    const time = formatTimeOfDay(times.arriveAtMs, context);
    lines.push(t('navigate.routes.arrival', { time }));
  }
  if (!route.hasTransit) {
    const distance = formatWrittenDistance(route.distanceM, context);
    lines.push(
      t('navigate.routes.walk', { distance, count: route.stairsCount })
    );
  }
  return lines.join('\n');
}

/** Examples: "920 meters via Alder Street", "240 meters on foot". */
function formatRouteDistance(
  { distanceM, hasTransit, labels, viaName }: Route,
  context: FormatContext
): string {
  const distance = formatSpokenDistance(distanceM, context);
  if (hasTransit && distanceM === 0) return context.t('navigate.routes.noWalk');
  if (hasTransit) return context.t('navigate.routes.onFoot', { distance });
  // A route without a label has viaName in its title.
  return viaName && labels.length > 0
    ? context.t('navigate.routes.via', { distance, name: viaName })
    : distance;
}

/** Example: "Leave in 3 minutes", rounded down. Returns null for a walk, and for a scheduled route that is not missed. */
export function formatLeaveTime(
  route: RouteOption,
  wallTimeMs: number,
  { t }: FormatContext
): string | null {
  const leaveAtMs = getLeaveAtMs(route);
  if (leaveAtMs === null) return null;
  if (isRideMissed(route, wallTimeMs)) return t('navigate.routes.rideMissed');
  if (route.isScheduled) return null;
  const minuteCount = Math.floor((leaveAtMs - wallTimeMs) / MINUTE_MS);
  return minuteCount < 1
    ? t('navigate.routes.leaveNow')
    : t('navigate.routes.leaveIn', {
        duration: formatSpokenDuration(minuteCount * 60, t),
      });
}

/** Returns when to leave, and the estimated arrival of a journey or a scheduled walk. */
function listTimeClauses(
  route: RouteOption,
  wallTimeMs: number,
  context: FormatContext
): (string | null)[] {
  const { t } = context;
  const times = getRouteTimes(route);
  const leaveTime = formatLeaveTime(route, wallTimeMs, context);
  const isTimed = route.hasTransit || route.isScheduled;
  if (!times || !isTimed || isRideMissed(route, wallTimeMs)) return [leaveTime];
  const { departAtMs, arriveAtMs } = times;
  const zoneName = leaveTime && formatZoneName(arriveAtMs, context);
  return [
    leaveTime ??
      t('navigate.routes.leaveAt', {
        time: formatSpokenTime(departAtMs, wallTimeMs, context),
      }),
    t('navigate.routes.spokenArrival', {
      time: [formatTimeOfDay(arriveAtMs, context), zoneName]
        .filter(Boolean)
        .join(' '),
    }),
  ];
}

/** A station that is not mapped can have any stairs, so the count is then of the walks alone and says so. */
export function formatRouteStairs(
  route: Route,
  context: FormatContext
): string {
  const paths = listStationPaths(route);
  if (paths.length > 0 && paths.every(isPathMapped))
    return formatStairsSummary(
      { ...route, stairsCount: countRouteStairs(route) },
      context
    );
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

/** Returns a notice for each request stop, booking, outage and unguided walk of `route`. */
export function listStopNotices(
  route: Route,
  context: FormatContext
): string[] {
  return listRideLegs(route)
    .flatMap(leg => {
      const calls = listRiddenCalls(leg);
      return [
        formatUnguidedAccess(leg, calls[0], context),
        formatOutageNotice(leg.accessPath, context),
        formatPickupNotice(calls[0], context),
        formatDropOffNotice(calls[calls.length - 1], context),
        formatOutageNotice(leg.exitPath, context),
        formatUnguidedEnd(leg, context),
      ];
    })
    .filter(notice => notice !== null);
}

/** Returns everything on a route's card as sentences. */
export function formatSpokenRoute(
  route: RouteOption,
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
    ...listTimeClauses(route, wallTimeMs, context),
  ]
    .filter(clause => clause !== null)
    .map((clause): string => t('instructions.sentence', { clause }))
    .concat(listStopNotices(route, context))
    .join(' ');
}

/** The usual message of these errors refers to the user's position. */
function hasOriginWording(errorCode: RouteErrorCode) {
  return (
    errorCode === 'already_at_destination' ||
    errorCode === 'outside_coverage' ||
    errorCode === 'unreachable'
  );
}

/** `title` has no final period. `message` ends with what to do next. */
export function formatRouteError(
  errorCode: RouteErrorCode,
  { name }: Pick<Place, 'name'>,
  context: FormatContext,
  origin: Place | null = null
): { title: string; message: string } {
  const { t } = context;
  const distance = formatSpokenDistance(MAX_WALKING_DISTANCE_M, context);
  if (origin && hasOriginWording(errorCode)) {
    return {
      title: t(`navigate.originErrors.${errorCode}.title`),
      message: t(`navigate.originErrors.${errorCode}.message`, {
        name,
        origin: origin.name,
      }),
    };
  }
  return {
    title: t(`navigate.routeErrors.${errorCode}.title`),
    message: t(`navigate.routeErrors.${errorCode}.message`, { name, distance }),
  };
}
