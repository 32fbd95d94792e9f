// The effects of service alerts on runs and on the paths through stations.

import type { StationStep } from '@shoreline/shared';
import type { Call, Pattern, Stop } from '../network/types';
import { getBoardingSec, skipCalls, type Run } from '../runs';
import {
  isActive,
  matchesPattern,
  namesStop,
  type AlertSelector,
  type FeedAlert,
} from './alerts';

const ESCALATOR_PATTERN = /\bescalator/i;
const ELEVATOR_PATTERN = /\b(elevator|lift)/i;

interface Closure {
  alert: FeedAlert;
  selector: AlertSelector;
  calls: Call[];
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

function listClosures(alerts: FeedAlert[], pattern: Pattern): Closure[] {
  return alerts
    .filter(({ content }) => content.effect === 'no_service')
    .flatMap(alert =>
      alert.selectors
        .filter(selector => matchesPattern(selector, pattern))
        .map(selector => ({
          alert,
          selector,
          calls: pattern.calls.filter(
            ({ stop }) => !selector.stopId || namesStop(selector, stop)
          ),
        }))
    )
    .filter(({ calls }) => calls.length > 0);
}

function applyClosure(run: Run, { alert, selector, calls }: Closure): Run {
  const { stopId, matchesRun } = selector;
  if (run.status !== 'running' || matchesRun?.(run) === false) return run;
  const closedCalls = calls.filter(call =>
    isActive(alert, getBoardingSec(run, call))
  );
  if (stopId || closedCalls.length === 0) return skipCalls(run, closedCalls);
  // Agencies also name a whole line when a part of it is suspended. A live time shows that this run operates.
  if (!matchesRun && run.predictions?.some(({ isLive }) => isLive)) return run;
  const [{ index }] = closedCalls;
  return index === 0
    ? { ...run, status: 'cancelled' }
    : skipCalls(run, calls.slice(index));
}

/** Returns `run` with the skips or the cancellation that follow from the NO_SERVICE `alerts`. */
export function applyClosures(run: Run, alerts: FeedAlert[]): Run {
  if (alerts.length === 0) return run;
  const { pattern } = run.trip;
  const closuresByPattern =
    closuresByAlerts.get(alerts) ?? new WeakMap<Pattern, Closure[]>();
  const closures =
    closuresByPattern.get(pattern) ?? listClosures(alerts, pattern);
  closuresByAlerts.set(alerts, closuresByPattern.set(pattern, closures));
  return closures.reduce(applyClosure, run);
}

/** Only the text tells an escalator from an elevator. In another language, it is taken to be an elevator. */
function listAffectedStepTypes(header: string): StationStep['type'][] {
  if (!ESCALATOR_PATTERN.test(header)) return ['elevator'];
  return ELEVATOR_PATTERN.test(header)
    ? ['escalator', 'elevator']
    : ['escalator'];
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
      if (effect !== 'accessibility_issue') continue;
      if (!namesDoor && !namesStop(selector, platform)) continue;
      for (const type of listAffectedStepTypes(header)) {
        outages.headerByStepType[type] ??= header;
      }
    }
  }
  return outages;
}
