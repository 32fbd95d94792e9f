import type { Departure, DeparturesResponse } from '@shoreline/shared';
import { groups, sort } from 'd3-array';
import { describeBooking, describeHeadsign } from './describeCall';
import { describeTimeZone } from './describeTimeZone';
import { listBoardingCalls, listRuns } from './liveTimetable';
import { getVersionAt } from './network/feedVersions';
import { filterRoutesByLine } from './network/lines';
import { getGtfsId, listServedCalls } from './network/stops';
import type { Call, Stop } from './network/types';
import { findAlerts } from './realtime/alerts';
import type { RealtimeState } from './realtime/realtimeCache';
import {
  getBoardingSec,
  getCallStop,
  getLastKnownDepartureSec,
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
  LOOKAHEAD_DAY_COUNT,
} from './serviceDays';
import { findEdgeTime, getEdgeDay, type ServiceEdge } from './serviceEdges';

/** The search widens until it has enough departures. */
const LOOKAHEAD_WINDOWS_SEC = [
  HOUR_SEC,
  6 * HOUR_SEC,
  DAY_SEC,
  LOOKAHEAD_DAY_COUNT * DAY_SEC,
];
const ALERT_LOOKAHEAD_SEC = HOUR_SEC / 2;

interface DepartureFilter {
  fromSec: number;
  limit: number;
  line?: string;
  edge?: ServiceEdge;
  /** The runs that are also listed beyond `limit`. */
  includedRunIds: string[];
}

interface RunCall {
  run: Run;
  call: Call;
  runsAllNight?: boolean;
}

function listStopCalls(stopVersions: Stop[], realtime: RealtimeState): Call[] {
  return stopVersions
    .flatMap(stop => [stop, ...stop.platforms])
    .flatMap(platform => listBoardingCalls(platform, realtime));
}

function filterCallsByLine(calls: Call[], line: string | undefined): Call[] {
  if (!line) return calls;
  const routes = new Set(calls.map(call => call.pattern.route));
  const matchingRoutes = filterRoutesByLine([...routes], line);
  return calls.filter(call => matchingRoutes.includes(call.pattern.route));
}

/** A departure with a stale prediction is listed until its scheduled and last known times have both passed. */
function getListedUntilSec(run: Run, call: Call): number {
  return Math.max(
    getBoardingSec(run, call),
    getLastKnownDepartureSec(run, call) ?? -Infinity
  );
}

function getTimeSec({ run, call }: RunCall): number {
  return getBoardingSec(run, call);
}

/** Returns the departures within `windowSec`, in order of expected time. */
function listRunCalls(
  calls: Call[],
  realtime: RealtimeState,
  fromSec: number,
  windowSec: number
): RunCall[] {
  const untilSec = fromSec + windowSec;
  const runCalls: RunCall[] = [];
  for (const call of calls) {
    const runs = listRuns(call, realtime, fromSec, untilSec, getListedUntilSec);
    for (const run of runs) runCalls.push({ run, call });
  }
  return runCalls.sort(
    (first, second) => getTimeSec(first) - getTimeSec(second)
  );
}

function findNextRunCalls(
  calls: Call[],
  realtime: RealtimeState,
  { fromSec, limit, includedRunIds }: DepartureFilter
): RunCall[] {
  // A delay can move an included run out of the first window.
  const windowsSec = LOOKAHEAD_WINDOWS_SEC.slice(
    includedRunIds.length > 0 ? 1 : 0
  );
  let runCalls: RunCall[] = [];
  for (const windowSec of windowsSec) {
    runCalls = listRunCalls(calls, realtime, fromSec, windowSec);
    if (runCalls.length >= limit) break;
  }
  return runCalls.filter(
    ({ run }, index) =>
      index < limit ||
      includedRunIds.some(
        runId => runId.endsWith(run.trip.id) && runId === getRunId(run)
      )
  );
}

/** Returns the earliest first departures or the latest last ones, one for each line and headsign. */
function findEdgeRunCalls(
  calls: Call[],
  realtime: RealtimeState,
  { fromSec, limit }: DepartureFilter,
  edge: ServiceEdge
): RunCall[] {
  const edgeRunCalls = groups(
    calls,
    call => call.pattern.route.line.line
  ).flatMap(([, lineCalls]) => {
    const day = getEdgeDay(edge, fromSec, lineCalls[0].stop.feed.timeZone);
    const lineRunCalls = listRunCalls(
      lineCalls,
      realtime,
      day.startSec - DAY_SEC,
      3 * DAY_SEC
    ).filter(({ run, call }) => !isCallCancelled(run, call));
    const lineTimesSec = lineRunCalls.map(getTimeSec);
    return groups(lineRunCalls, ({ call }) => call.headsign).flatMap(
      ([, runCalls]) => {
        const time = findEdgeTime(
          edge,
          runCalls.map(getTimeSec),
          lineTimesSec,
          day
        );
        const runCall = runCalls.find(
          item => getTimeSec(item) === time?.timeSec
        );
        return runCall ? { ...runCall, runsAllNight: time?.runsAllNight } : [];
      }
    );
  });
  const sortedRunCalls = sort(edgeRunCalls, getTimeSec);
  return edge === 'first'
    ? sortedRunCalls.slice(0, limit)
    : sortedRunCalls.slice(-limit);
}

function toDeparture({ run, call, runsAllNight }: RunCall): Departure {
  const stop = getCallStop(run, call);
  const isCancelled = isCallCancelled(run, call);
  const lastKnownSec = getLastKnownDepartureSec(run, call);
  return {
    stopId: getGtfsId(stop),
    tripId: getRunId(run),
    stopSequence: call.stopSequence,
    ...describeHeadsign(stop.feed, call.headsign),
    platform: stop.platformCode,
    scheduledAt: formatTimestamp(getScheduledDepartureSec(run, call)),
    expectedAt: formatTimestamp(getBoardingSec(run, call)),
    realtime: isCancelled || (run.predictions?.[call.index].isLive ?? false),
    lastKnownAt:
      lastKnownSec === null ? undefined : formatTimestamp(lastKnownSec),
    isCancelled,
    isSkipped: isCancelled && run.status === 'running',
    pickupType: call.pickupType ?? 'regular',
    booking: describeBooking(call),
    runsAllNight,
    // Last, because Node 20 creates a hidden class for each object that adds keys after a leading spread.
    ...call.pattern.route.line,
  };
}

function isSameService(first: Call, second: Call): boolean {
  return (
    first.headsign === second.headsign &&
    first.pattern.route.line.line === second.pattern.route.line.line
  );
}

/** Returns the first of `runCalls` for each of the first `serviceCount` lines and headsigns. */
function selectServiceDepartures(
  runCalls: RunCall[],
  serviceCount: number
): Departure[] {
  const selected: RunCall[] = [];
  for (const runCall of runCalls) {
    if (selected.some(({ call }) => isSameService(call, runCall.call)))
      continue;
    if (selected.push(runCall) === serviceCount) break;
  }
  return selected.map(toDeparture);
}

/** Returns the next running departures of a stop's services. Only a stop without any for a day lists cancelled ones. */
export function listServiceDepartures(
  stopVersions: Stop[],
  realtime: RealtimeState,
  fromSec: number,
  serviceCount: number
): Departure[] {
  const calls = listStopCalls(stopVersions, realtime);
  let runCalls: RunCall[] = [];
  for (const windowSec of LOOKAHEAD_WINDOWS_SEC) {
    runCalls = listRunCalls(calls, realtime, fromSec, windowSec);
    const running = runCalls.filter(
      ({ run, call }) => !isCallCancelled(run, call)
    );
    if (running.length > 0)
      return selectServiceDepartures(running, serviceCount);
    if (runCalls.length > 0 && windowSec >= DAY_SEC) break;
  }
  return selectServiceDepartures(runCalls, serviceCount);
}

/** Returns the next departures from a stop and its platforms, in order of expected time. */
export function listDepartures(
  stopVersions: Stop[],
  realtime: RealtimeState,
  filter: DepartureFilter
): DeparturesResponse {
  const { fromSec, line, edge } = filter;
  const boardingCalls = listStopCalls(stopVersions, realtime);
  const calls = filterCallsByLine(boardingCalls, line);
  const runCalls = edge
    ? findEdgeRunCalls(calls, realtime, filter, edge)
    : findNextRunCalls(calls, realtime, filter);
  return {
    timeZone: describeTimeZone(stopVersions[0].feed.timeZone, fromSec),
    departures: runCalls.map(toDeparture),
    alerts: findAlerts(realtime.alerts, {
      calls:
        boardingCalls.length > 0
          ? calls
          : stopVersions.flatMap(listServedCalls),
      priorityCalls: calls,
      runs: runCalls.map(({ run }) => run),
      fromSec,
      untilSec: fromSec + ALERT_LOOKAHEAD_SEC,
    }),
    isTimetableExpired:
      runCalls.length === 0 &&
      isFeedExpired(getVersionAt(stopVersions[0].feed, fromSec), fromSec),
  };
}
