import type { AlertEffect, ServiceAlert } from '@shoreline/shared';
import { getGtfsId, getStation } from '../network/stops';
import type { Call, Feed, Pattern, Stop } from '../network/types';
import { getRunId, type Run } from '../runs';
import { parseServiceDay } from '../serviceDays';
import { matchRun } from './matchRun';
import { Alert, getNumberField, type GtfsRealtime } from './messages';

const MAX_ALERT_COUNT = 20;
const ENGLISH_LANGUAGE_PATTERN = /^en(-|$)/i;

const EFFECT_BY_CODE: Partial<Record<number, AlertEffect>> = {
  [Alert.Effect.NO_SERVICE]: 'no_service',
  [Alert.Effect.REDUCED_SERVICE]: 'reduced_service',
  [Alert.Effect.SIGNIFICANT_DELAYS]: 'significant_delays',
  [Alert.Effect.DETOUR]: 'detour',
  [Alert.Effect.STOP_MOVED]: 'stop_moved',
  [Alert.Effect.ACCESSIBILITY_ISSUE]: 'accessibility_issue',
};

/** An informed entity. All of its fields must match, and a null or empty one matches anything. */
export interface AlertSelector {
  agencyId: string;
  routeId: string;
  routeType: number | null;
  directionId: number | null;
  stopId: string;
  matchesRun: ((run: Run) => boolean) | null;
}

export interface FeedAlert {
  content: ServiceAlert;
  severityLevel: number;
  /** Empty when the alert is always active. */
  periods: { startSec: number; endSec: number }[];
  selectors: AlertSelector[];
  /** The stations of the stops that `selectors` name. */
  stationIds: Set<string>;
}

/** The scope of an alert query: calls, their runs, and a period. */
interface AlertScope {
  calls: Call[];
  /** Those of `calls` at which the passenger boards or alights. */
  priorityCalls: Call[];
  runs: Run[];
  fromSec: number;
  untilSec: number;
}

/** The reference's order of preference: the app's language, no language, any language. */
function getEnglishText(text: GtfsRealtime.IAlert['headerText']): string {
  const translations = text?.translation ?? [];
  const translation =
    translations.find(({ language }) =>
      ENGLISH_LANGUAGE_PATTERN.test(language ?? '')
    ) ??
    translations.find(({ language }) => !language) ??
    translations.at(0);
  return translation?.text.trim() ?? '';
}

function createRunPredicate(
  feed: Feed,
  descriptor: GtfsRealtime.ITripDescriptor,
  timestampSec: number
): AlertSelector['matchesRun'] {
  const { tripId, startTime, startDate } = descriptor;
  if (!tripId && !startTime) return null;
  const serviceDay = parseServiceDay(startDate ?? '');
  const trip = matchRun(feed, descriptor, { timeSec: timestampSec })?.trip;
  return run =>
    (trip ? run.trip === trip : run.trip.id === tripId) &&
    (serviceDay === null || run.serviceDay === serviceDay);
}

function parseSelector(
  feed: Feed,
  selector: GtfsRealtime.IEntitySelector,
  timestampSec: number
): AlertSelector {
  const { trip } = selector;
  return {
    // A feed with one agency need not give it an id.
    agencyId: (feed.agencies[0].id && selector.agencyId) || '',
    routeId: selector.routeId || trip?.routeId || '',
    routeType: getNumberField(selector, 'routeType'),
    directionId:
      getNumberField(selector, 'directionId') ??
      getNumberField(trip, 'directionId'),
    stopId: selector.stopId ?? '',
    matchesRun: trip ? createRunPredicate(feed, trip, timestampSec) : null,
  };
}

/** A station that is named beside some of its platforms or doors does not stand for the others. */
function parseSelectors(
  feed: Feed,
  alert: GtfsRealtime.IAlert,
  timestampSec: number
) {
  // An entity with only empty or extension fields would match the whole network.
  const entities = (alert.informedEntity ?? []).filter(entity =>
    Object.values(entity).some(value => value !== '')
  );
  const stops = entities.flatMap(
    ({ stopId }) => feed.stopById.get(stopId ?? '') ?? []
  );
  const parentIds = new Set(stops.flatMap(stop => stop.parentId ?? []));
  return {
    selectors: entities
      .map(entity => parseSelector(feed, entity, timestampSec))
      .filter(({ stopId }) => !parentIds.has(stopId)),
    stationIds: new Set(stops.map(stop => getStation(stop).id)),
  };
}

/** Returns the alerts that have text, most severe first. */
export function createAlertSnapshot(
  feed: Feed,
  entities: GtfsRealtime.IFeedEntity[],
  timestampSec: number
): FeedAlert[] {
  return entities
    .flatMap(({ id, alert }) => {
      const [header, description = ''] = [
        getEnglishText(alert?.headerText),
        getEnglishText(alert?.descriptionText),
      ].filter(Boolean);
      if (!alert || !header) return [];
      return {
        content: {
          id: `${feed.name}:${id}`,
          header,
          description,
          effect:
            EFFECT_BY_CODE[getNumberField(alert, 'effect') ?? 0] ?? 'other',
        },
        severityLevel: alert.severityLevel ?? 0,
        periods: (alert.activePeriod ?? []).map(period => ({
          startSec: getNumberField(period, 'start') ?? -Infinity,
          endSec: getNumberField(period, 'end') || Infinity,
        })),
        ...parseSelectors(feed, alert, timestampSec),
      };
    })
    .sort((first, second) => second.severityLevel - first.severityLevel);
}

export function namesStop({ stopId }: AlertSelector, stop: Stop): boolean {
  return stopId === stop.id || stopId === stop.parentId;
}

export function matchesPattern(
  selector: AlertSelector,
  { route, directionId }: Pattern
): boolean {
  return (
    (!selector.routeId || selector.routeId === route.id) &&
    (!selector.agencyId || selector.agencyId === route.agencyId) &&
    (selector.routeType ?? route.routeType) === route.routeType &&
    (selector.directionId ?? directionId) === directionId
  );
}

/** An alert for an entrance is shown for its station's calls, but does not name them. */
function matchesCall(
  selector: AlertSelector,
  { pattern, stop }: Call
): boolean {
  const { stopId } = selector;
  return (
    matchesPattern(selector, pattern) &&
    (!stopId ||
      namesStop(selector, stop) ||
      (stop.parent?.entrances.some(({ id }) => id === stopId) ?? false))
  );
}

function matchesScope(selector: AlertSelector, scope: AlertScope): boolean {
  return (
    (!selector.matchesRun || scope.runs.some(selector.matchesRun)) &&
    scope.calls.some(call => matchesCall(selector, call))
  );
}

export function isActive(
  { periods }: FeedAlert,
  fromSec: number,
  untilSec = fromSec
): boolean {
  return (
    periods.length === 0 ||
    periods.some(
      ({ startSec, endSec }) => startSec <= untilSec && endSec > fromSec
    )
  );
}

/** Returns `alert` with the stops and runs of `scope` that it names, or null when it does not apply. */
function scopeAlert(alert: FeedAlert, scope: AlertScope) {
  if (!isActive(alert, scope.fromSec, scope.untilSec)) return null;
  const selectors = alert.selectors.filter(selector =>
    matchesScope(selector, scope)
  );
  if (selectors.length === 0) return null;
  const calls = scope.calls.filter(call =>
    selectors.some(
      selector => namesStop(selector, call.stop) && matchesCall(selector, call)
    )
  );
  const runs = scope.runs.filter(run =>
    selectors.some(selector => selector.matchesRun?.(run))
  );
  const isSpecific =
    calls.length > 0
      ? calls.some(call => scope.priorityCalls.includes(call))
      : runs.length > 0;
  const affectsPassenger =
    isSpecific || selectors.some(selector => !selector.stopId);
  return {
    content: {
      ...alert.content,
      stopIds: [...new Set(calls.map(call => getGtfsId(call.stop)))],
      tripIds: [...new Set(runs.map(getRunId))],
    },
    isSpecific,
    preventsTravel: affectsPassenger && alert.content.effect === 'no_service',
  };
}

/**
 * Returns the alerts for `scope`: first those that prevent the travel, then those
 * that name its run or a priority call, then the others, each by severity.
 */
export function findAlerts(
  alerts: FeedAlert[],
  scope: AlertScope
): ServiceAlert[] {
  return alerts
    .flatMap(alert => scopeAlert(alert, scope) ?? [])
    .sort(
      (first, second) =>
        Number(second.preventsTravel) - Number(first.preventsTravel) ||
        Number(second.isSpecific) - Number(first.isSpecific)
    )
    .slice(0, MAX_ALERT_COUNT)
    .map(alert => alert.content);
}
