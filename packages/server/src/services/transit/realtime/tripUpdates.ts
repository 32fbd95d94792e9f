import { setImmediate } from 'node:timers/promises';
import { appendValue } from '../../../multimap';
import type { Call, Feed, Pattern, Stop } from '../network/types';
import { getRunId, isExtraRun, type Run } from '../runs';
import { createAddedRun, createDuplicatedRun } from './createExtraRun';
import { matchRun, type Observation } from './matchRun';
import {
  getNumberField,
  TRIP_RELATIONSHIP,
  type GtfsRealtime,
} from './messages';
import { getUpdateTimeSec, predictCalls, toCallSelector } from './predictCalls';

/** Other requests run between batches, so a large feed does not block the event loop. */
const ENTITY_BATCH_SIZE = 100;

/** The runs that differ from the timetable or add to it. */
export interface TripUpdateSnapshot {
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

export async function createTripUpdateSnapshot(
  feed: Feed,
  entities: GtfsRealtime.IFeedEntity[],
  timestampSec: number
): Promise<TripUpdateSnapshot> {
  const snapshot: TripUpdateSnapshot = {
    runById: new Map(),
    runsByPattern: new Map(),
    extraCallsByStop: new Map(),
  };

  function addRun(run: Run): void {
    const { pattern } = run.trip;
    snapshot.runById.set(getRunId(run), run);
    appendValue(snapshot.runsByPattern, pattern, run);
    if (!isExtraRun(run)) return;
    for (const call of pattern.calls) {
      appendValue(snapshot.extraCallsByStop, call.stop, call);
    }
  }

  for (const [index, { tripUpdate }] of entities.entries()) {
    if (index % ENTITY_BATCH_SIZE === 0) await setImmediate();
    if (!tripUpdate) continue;
    // The reference allows one update for each run, so a repeated one is ignored.
    resolveRuns(feed, tripUpdate, timestampSec)
      .filter(run => run !== null)
      .filter(run => !snapshot.runById.has(getRunId(run)))
      .forEach(addRun);
  }
  return snapshot;
}
