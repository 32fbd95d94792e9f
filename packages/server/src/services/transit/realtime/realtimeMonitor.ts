// The age and match rate of each realtime URL, for the log and for metrics.

import type { Logger } from 'pino';
import type { Clock } from '../../../clock';
import type { MatchCounts } from './snapshotCache';

const LOG_INTERVAL_SEC = 600;
/** A lower rate usually means that the timetable and the realtime feed are different versions. */
const MIN_NORMAL_MATCH_RATE = 0.5;

export type RealtimeKind = 'tripUpdates' | 'vehiclePositions' | 'alerts';

interface SourceState {
  feedName: string;
  kind: RealtimeKind;
  /** Of the last usable message. Null before the first. */
  timestampSec: number | null;
  /** From 0 to 1. Null for alerts, and for a message without trips. */
  matchRate: number | null;
}

export function createRealtimeMonitor(clock: Clock, logger: Logger) {
  const stateByKey = new Map<string, SourceState>();

  /** Returns the function that records each snapshot of one URL. */
  function registerSource(feedName: string, kind: RealtimeKind) {
    const state: SourceState = {
      feedName,
      kind,
      timestampSec: null,
      matchRate: null,
    };
    stateByKey.set(`${feedName}:${kind}`, state);
    let loggedAtSec = -Infinity;
    let loggedLevel = '';

    return (timestampSec: number, counts: MatchCounts | undefined): void => {
      const matchRate = counts?.totalCount
        ? counts.matchedCount / counts.totalCount
        : null;
      state.timestampSec = timestampSec;
      state.matchRate = matchRate;
      if (matchRate === null) return;
      const level = matchRate < MIN_NORMAL_MATCH_RATE ? 'warn' : 'info';
      if (
        level === loggedLevel &&
        timestampSec - loggedAtSec < LOG_INTERVAL_SEC
      ) {
        return;
      }
      loggedAtSec = timestampSec;
      loggedLevel = level;
      logger[level](
        { feedName, kind, matchRate, ...counts },
        'GTFS-realtime match rate'
      );
    };
  }

  /** Lists the URLs that this process has requested. `ageSec` also grows while no request needs a feed. */
  function listStatuses() {
    const nowSec = Math.floor(clock.getNowMs() / 1000);
    return [...stateByKey.values()].map(({ timestampSec, ...state }) => ({
      ...state,
      ageSec: timestampSec === null ? null : nowSec - timestampSec,
    }));
  }

  return { registerSource, listStatuses };
}

export type RealtimeMonitor = ReturnType<typeof createRealtimeMonitor>;
