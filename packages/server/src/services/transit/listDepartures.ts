import type { Departure, DeparturesResponse } from '@shoreline/shared';
import { listBoardingCalls, listRuns } from './liveTimetable';
import { filterRoutesByLine } from './network/lines';
import { getGtfsId, listServedCalls } from './network/stops';
import type { Call, Stop } from './network/types';
import { findAlerts } from './realtime/alerts';
import type { RealtimeState } from './realtime/realtimeCache';
import {
  getBoardingSec,
  getCallStop,
  getRunId,
  getScheduledDepartureSec,
  isCallCancelled,
  type Run,
} from './runs';
import {
  DAY_SEC,
  formatTimestamp,
  HOUR_SEC,
  isFeedExpired,
} from './serviceDays';

/** The search widens until it has enough departures. The last window covers a weekly service. */
const LOOKAHEAD_WINDOWS_SEC = [HOUR_SEC, 6 * HOUR_SEC, DAY_SEC, 7 * DAY_SEC];
const ALERT_LOOKAHEAD_SEC = HOUR_SEC / 2;

interface DepartureFilter {
  fromSec: number;
  limit: number;
  line?: string;
}

interface RunCall {
  run: Run;
  call: Call;
}

function filterCallsByLine(calls: Call[], line: string | undefined): Call[] {
  if (!line) return calls;
  const routes = new Set(calls.map(call => call.pattern.route));
  const matchingRoutes = filterRoutesByLine([...routes], line);
  return calls.filter(call => matchingRoutes.includes(call.pattern.route));
}

function findNextRunCalls(
  calls: Call[],
  realtime: RealtimeState,
  { fromSec, limit }: DepartureFilter
): RunCall[] {
  let runCalls: RunCall[] = [];
  for (const windowSec of LOOKAHEAD_WINDOWS_SEC) {
    runCalls = calls.flatMap(call =>
      listRuns(call, realtime, fromSec, fromSec + windowSec).map(run => ({
        run,
        call,
      }))
    );
    if (runCalls.length >= limit) break;
  }
  return runCalls
    .sort(
      (first, second) =>
        getBoardingSec(first.run, first.call) -
        getBoardingSec(second.run, second.call)
    )
    .slice(0, limit);
}

function toDeparture({ run, call }: RunCall): Departure {
  const stop = getCallStop(run, call);
  const isCancelled = isCallCancelled(run, call);
  return {
    stopId: getGtfsId(stop),
    tripId: getRunId(run),
    stopSequence: call.stopSequence,
    headsign: call.headsign,
    platform: stop.platformCode,
    scheduledAt: formatTimestamp(getScheduledDepartureSec(run, call)),
    expectedAt: formatTimestamp(getBoardingSec(run, call)),
    realtime: isCancelled || (run.predictions?.[call.index].isLive ?? false),
    isCancelled,
    // Last, because Node 20 creates a hidden class for each object that adds keys after a leading spread.
    ...call.pattern.route.line,
  };
}

/** Returns the next departures from `stop` and its platforms, in order of expected time. */
export function listDepartures(
  stop: Stop,
  realtime: RealtimeState,
  filter: DepartureFilter
): DeparturesResponse {
  const { fromSec, line } = filter;
  const boardingCalls = [stop, ...stop.platforms].flatMap(platform =>
    listBoardingCalls(platform, realtime)
  );
  const calls = filterCallsByLine(boardingCalls, line);
  const runCalls = findNextRunCalls(calls, realtime, filter);
  return {
    departures: runCalls.map(toDeparture),
    alerts: findAlerts(realtime.alerts, {
      calls: boardingCalls.length > 0 ? calls : listServedCalls(stop),
      runs: runCalls.map(({ run }) => run),
      fromSec,
      untilSec: fromSec + ALERT_LOOKAHEAD_SEC,
    }),
    isTimetableExpired:
      runCalls.length === 0 && isFeedExpired(stop.feed, fromSec),
  };
}
