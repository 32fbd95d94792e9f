import { setImmediate } from 'node:timers/promises';
import type { Disruption } from '../../../db/tables/transit';
import { appendValue } from '../../../multimap';
import type { Call, Feed, Pattern, Stop } from '../network/types';
import { getRunId, isExtraRun, type Run } from '../runs';
import { createAddedRun, createDuplicatedRun } from './createExtraRun';
import { restoreRun, retainSkips } from './disruptions';
import { matchRun, type Observation } from './matchRun';
import {
  getNumberField,
  TRIP_RELATIONSHIP,
  type GtfsRealtime,
} from './messages';
import { getUpdateTimeSec, predictCalls, toCallSelector } from './predictCalls';
import type { MatchCounts } from './snapshotCache';

/** Other requests run between batches, so a large feed does not block the event loop. */
const ENTITY_BATCH_SIZE = 100;

/** The runs that differ from the timetable or add to it. */
export interface TripUpdateSnapshot {
  matchCounts: MatchCounts;
  /** A replacement follows the deleted run whose id it takes. */
  runs: Run[];
  runById: Map<string, Run>;
  runsByPattern: Map<Pattern, Run[]>;
  /** The calls of runs that are not in the timetable. */
  extraCallsByStop: Map<Stop, Call[]>;
}

function getObservation(
  { stopTimeUpdate }: GtfsRealtime.ITripUpdate,
  timestampSec: number
): Observation {
  for (const update of stopTimeUpdate ?? []) {
    const timeSec = getUpdateTimeSec(update);
    if (timeSec) return { timeSec, call: toCallSelector(update) };
  }
  return { timeSec: timestampSec };
}

/** Returns the runs that `tripUpdate` changes or adds, with null for one that cannot be resolved. */
function resolveRuns(
  feed: Feed,
  tripUpdate: GtfsRealtime.ITripUpdate,
  timestampSec: number
): (Run | null)[] {
  const observation = getObservation(tripUpdate, timestampSec);
  const scheduledRun = matchRun(feed, tripUpdate.trip, observation);
  const setStatus = (status: Run['status']) =>
    scheduledRun && { ...scheduledRun, status };
  const addPredictions = (run: Run | null) =>
    run && { ...run, predictions: predictCalls(run, tripUpdate) };

  switch (getNumberField(tripUpdate.trip, 'scheduleRelationship')) {
    case TRIP_RELATIONSHIP.CANCELED:
      return [setStatus('cancelled')];
    case TRIP_RELATIONSHIP.DELETED:
      return [setStatus('deleted')];
    case TRIP_RELATIONSHIP.DUPLICATED:
      return [addPredictions(createDuplicatedRun(feed, tripUpdate))];
    case TRIP_RELATIONSHIP.ADDED:
    case TRIP_RELATIONSHIP.NEW:
    case TRIP_RELATIONSHIP.REPLACEMENT: {
      const addedRun = createAddedRun(feed, tripUpdate, timestampSec);
      const isReplacement = addedRun?.trip.id === scheduledRun?.trip.id;
      return [
        isReplacement ? setStatus('deleted') : null,
        addPredictions(addedRun),
      ];
    }
    default:
      return [addPredictions(scheduledRun)];
  }
}

function indexRuns(runs: Run[], matchCounts: MatchCounts): TripUpdateSnapshot {
  const snapshot: TripUpdateSnapshot = {
    matchCounts,
    runs,
    runById: new Map(runs.map(run => [getRunId(run), run])),
    runsByPattern: new Map(),
    extraCallsByStop: new Map(),
  };
  for (const run of runs) {
    const { pattern } = run.trip;
    appendValue(snapshot.runsByPattern, pattern, run);
    for (const call of isExtraRun(run) ? pattern.calls : []) {
      appendValue(snapshot.extraCallsByStop, call.stop, call);
    }
  }
  return snapshot;
}

function toStaleRun(run: Run): Run {
  const predictions = run.predictions?.map(prediction => ({
    ...prediction,
    isLive: false,
    isStale: prediction.isLive || prediction.isStale,
  }));
  return { ...run, predictions: predictions ?? null };
}

/** Returns `snapshot` with no live prediction. Cancellations, skips and platforms stay. */
export function toStaleSnapshot(
  snapshot: TripUpdateSnapshot
): TripUpdateSnapshot {
  return indexRuns(snapshot.runs.map(toStaleRun), snapshot.matchCounts);
}

export async function createTripUpdateSnapshot(
  feed: Feed,
  entities: GtfsRealtime.IFeedEntity[],
  timestampSec: number,
  disruptions: Disruption[]
): Promise<TripUpdateSnapshot> {
  const runs: Run[] = [];
  const runIds = new Set<string>();
  const disruptionByRunId = new Map(
    disruptions.map(item => [item.runId, item])
  );
  const matchCounts = { matchedCount: 0, totalCount: 0 };

  for (const [index, { tripUpdate }] of entities.entries()) {
    if (index % ENTITY_BATCH_SIZE === 0) await setImmediate();
    if (!tripUpdate) continue;
    const resolvedRuns = resolveRuns(feed, tripUpdate, timestampSec).filter(
      run => run !== null
    );
    matchCounts.totalCount++;
    if (resolvedRuns.length > 0) matchCounts.matchedCount++;
    // The reference allows one update for each run, so a repeated one is ignored.
    const newRuns = resolvedRuns.filter(run => !runIds.has(getRunId(run)));
    for (const run of newRuns) {
      const runId = getRunId(run);
      runIds.add(runId);
      runs.push(retainSkips(run, disruptionByRunId.get(runId)));
    }
  }
  for (const disruption of disruptions) {
    if (runIds.has(disruption.runId)) continue;
    const run = restoreRun(feed, disruption, timestampSec);
    if (run) runs.push(run);
  }
  return indexRuns(runs, matchCounts);
}
