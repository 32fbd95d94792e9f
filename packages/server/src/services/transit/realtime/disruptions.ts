// Cancellations and skips stay until the feed says otherwise. A message that omits them does not revoke them.

import type { Disruption } from '../../../db/tables/transit';
import type { Feed } from '../network/types';
import {
  findScheduledRun,
  getExpectedEndSec,
  isExtraRun,
  skipCalls,
  type Run,
} from '../runs';
import { HOUR_SEC } from '../serviceDays';
import { filterCalls } from './matchRun';

/** Counts from the scheduled end of a run. */
const RETENTION_SEC = 2 * HOUR_SEC;

export function listDisruptions({
  runById,
}: {
  runById: Map<string, Run>;
}): Disruption[] {
  return [...runById].flatMap(([runId, run]) => {
    const skippedCalls = run.trip.pattern.calls
      .filter(call => run.predictions?.[call.index].isSkipped)
      .map(({ stopSequence, stop }) => ({ stopSequence, stopId: stop.id }));
    const isDisrupted = run.status !== 'running' || skippedCalls.length > 0;
    return isDisrupted && !isExtraRun(run)
      ? { runId, status: run.status, skippedCalls }
      : [];
  });
}

/** Only a live time revokes a skip, since producers omit the calls that a vehicle has passed. */
export function retainSkips(run: Run, disruption: Disruption | undefined): Run {
  if (!disruption || isExtraRun(run)) return run;
  const calls = disruption.skippedCalls
    .flatMap(selector => filterCalls(run.trip.pattern.calls, selector))
    .filter(call => !run.predictions?.[call.index].isLive);
  return skipCalls(run, calls);
}

/** Returns null when the run of `disruption` is over at `timestampSec`, or an import has removed it. */
export function restoreRun(
  feed: Feed,
  disruption: Disruption,
  timestampSec: number
): Run | null {
  const run = findScheduledRun(feed, disruption.runId);
  return run && timestampSec < getExpectedEndSec(run) + RETENTION_SEC
    ? retainSkips({ ...run, status: disruption.status }, disruption)
    : null;
}
