// The effects of service alerts on runs and on the paths through stations.

import { listOutageStepTypes, type StationStep } from '@shoreline/shared';
import { groups } from 'd3-array';
import type { Call, Pattern, Stop } from '../network/types';
import { getBoardingSec, skipCalls, type Run } from '../runs';
import {
  isActive,
  matchesPattern,
  namesStop,
  type AlertSelector,
  type FeedAlert,
} from './alerts';
import type { RealtimeState } from './realtimeCache';

interface Closure {
  alert: FeedAlert;
  selector: AlertSelector;
  calls: Call[];
  includesRun(run: Run): boolean;
}

/** What is out of service on the way to or from one platform. */
export interface Outages {
  /** An alert names a platform and no pathway, so it applies to every step of its type. */
  headerByStepType: Partial<Record<StationStep['type'], string>>;
  closedDoorIds: string[];
}

const closuresByAlerts = new WeakMap<
  FeedAlert[],
  WeakMap<Pattern, Closure[]>
>();

/** Returns 0 for a stop, 1 for a trip, 2 for a line, and 3 for a mode or an agency. */
function getScopeRank({ stopId, matchesRun, routeId }: AlertSelector): number {
  return [stopId, matchesRun, routeId, true].findIndex(Boolean);
}

/**
 * Some producers send a line and a stop as two entities, for that line at that stop.
 * So only an alert's narrowest selectors close anything, and its wider ones restrict them.
 */
function listAlertClosures(alert: FeedAlert, pattern: Pattern): Closure[] {
  const [selectors = [], ...widerGroups] = groups(alert.selectors, getScopeRank)
    .sort(([firstRank], [secondRank]) => firstRank - secondRank)
    .map(([, group]) => group.filter(item => matchesPattern(item, pattern)));
  return selectors.map(selector => ({
    alert,
    selector,
    calls: pattern.calls.filter(
      ({ stop }) => !selector.stopId || namesStop(selector, stop)
    ),
    includesRun: run =>
      [[selector], ...widerGroups].every(group =>
        group.some(({ matchesRun }) => matchesRun?.(run) ?? true)
      ),
  }));
}

function listClosures(alerts: FeedAlert[], pattern: Pattern): Closure[] {
  return alerts
    .filter(({ content }) => content.effect === 'no_service')
    .flatMap(alert => listAlertClosures(alert, pattern))
    .filter(({ calls }) => calls.length > 0);
}

function hasLiveTime({ predictions }: Run): boolean {
  return predictions?.some(({ isLive }) => isLive) ?? false;
}

/** Agencies also name a whole line for a part of it, or in advance. A live run with the same stops shows that `run` operates. */
function isOperating(run: Run, alert: FeedAlert, realtime: RealtimeState) {
  const otherRuns =
    realtime.tripUpdates?.runsByPattern.get(run.trip.pattern) ?? [];
  return (
    hasLiveTime(run) ||
    otherRuns.some(
      other => hasLiveTime(other) && isActive(alert, other.startSec)
    )
  );
}

function applyClosure(
  run: Run,
  closure: Closure,
  realtime: RealtimeState
): Run {
  const { alert, selector, calls } = closure;
  const { stopId, matchesRun } = selector;
  if (run.status !== 'running' || !closure.includesRun(run)) return run;
  const closedCalls = calls.filter(call =>
    isActive(alert, getBoardingSec(run, call))
  );
  if (stopId || closedCalls.length === 0) return skipCalls(run, closedCalls);
  if (!matchesRun && isOperating(run, alert, realtime)) return run;
  const [{ index }] = closedCalls;
  return index === 0
    ? { ...run, status: 'cancelled' }
    : skipCalls(run, calls.slice(index));
}

/** Returns `run` with the skips or the cancellation that follow from the NO_SERVICE alerts. */
export function applyClosures(run: Run, realtime: RealtimeState): Run {
  const { alerts } = realtime;
  if (alerts.length === 0) return run;
  const { pattern } = run.trip;
  const closuresByPattern =
    closuresByAlerts.get(alerts) ?? new WeakMap<Pattern, Closure[]>();
  const closures =
    closuresByPattern.get(pattern) ?? listClosures(alerts, pattern);
  closuresByAlerts.set(alerts, closuresByPattern.set(pattern, closures));
  return closures.reduce(
    (result, closure) => applyClosure(result, closure, realtime),
    run
  );
}

export function findOutages(
  alerts: FeedAlert[],
  platform: Stop,
  fromSec: number,
  untilSec: number
): Outages {
  const outages: Outages = { headerByStepType: {}, closedDoorIds: [] };
  for (const alert of alerts) {
    const { effect, header } = alert.content;
    if (!alert.stationIds.has(platform.parentId ?? platform.id)) continue;
    if (!isActive(alert, fromSec, untilSec)) continue;
    for (const selector of alert.selectors) {
      const namesDoor = platform.parent?.entrances.some(
        ({ id }) => id === selector.stopId
      );
      if (effect === 'no_service' && namesDoor)
        outages.closedDoorIds.push(selector.stopId);
      if (!namesDoor && !namesStop(selector, platform)) continue;
      for (const type of listOutageStepTypes(alert.content)) {
        outages.headerByStepType[type] ??= header;
      }
    }
  }
  return outages;
}
