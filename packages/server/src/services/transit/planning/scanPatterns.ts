// One round's pass along the patterns: it enters runs at the stops that have labels, and exits them at later stops.

import { MAX_LINK_COUNT } from '../inSeatTransfers';
import type { Call } from '../network/types';
import type { RealtimeState } from '../realtime/realtimeCache';
import type { Run } from '../runs';
import type { LowerBounds } from './lowerBounds';
import type { SearchDirection } from './searchDirection';
import type { LabelSets, RideLabel, WalkLabel } from './searchLabels';
import type { PatternRuns, SearchSpace } from './searchSpace';

export interface Round {
  space: SearchSpace;
  bounds: LowerBounds;
  direction: SearchDirection;
  startSec: number;
  rideCount: number;
  maxElapsedSec: number;
  maxCostSec: number;
  entryLabels: LabelSets<WalkLabel>;
  /** The least cost of each stop's entry labels from the previous round. */
  entryCostsSec: Float32Array;
  exitLabels: LabelSets<RideLabel>;
  /** The stops that this round has added exit labels to. */
  exitStopIndexes: Set<number>;
}

/** A passenger on the last of `runs`. */
interface OpenRide extends Pick<RideLabel, 'runs' | 'entryCall' | 'previous'> {
  realtime: RealtimeState;
  /** The cost at `entryCall`, less the call's signed `minOffsetSec`. */
  baseCostSec: number;
}

function getElapsedSec({ direction, startSec }: Round, epochSec: number) {
  return direction.sign * (epochSec - startSec);
}

/** Returns the runs to enter at `call`: the next one that skips no stop, and those that skip some before it. */
function listNextRuns(
  round: Round,
  runs: Run[],
  call: Call,
  label: WalkLabel,
  realtime: RealtimeState
): Run[] {
  const { entry, sign } = round.direction;
  const skippingRuns: Run[] = [];
  let nextRun: Run | null = null;
  let nextSec = round.maxElapsedSec;
  const offsetRangeSec = call.maxOffsetSec - call.minOffsetSec;
  const nearOffsetSec = sign > 0 ? call.minOffsetSec : call.maxOffsetSec;
  for (let step = 0; step < runs.length; step++) {
    const run = runs[sign > 0 ? step : runs.length - 1 - step];
    // The call's range of offsets excludes most runs without reading their timings.
    const minSec = getElapsedSec(round, run.startSec + nearOffsetSec);
    const isOutOfRange =
      minSec >= nextSec || minSec + offsetRangeSec < label.elapsedSec;
    if (isOutOfRange && !run.predictions) continue;
    const elapsedSec = getElapsedSec(round, entry.getTimeSec(run, call));
    if (elapsedSec < label.elapsedSec || elapsedSec >= nextSec) continue;
    if (!entry.isPossible(run, call, realtime)) continue;
    if (run.predictions?.some(({ isSkipped }) => isSkipped)) {
      skippingRuns.push(run);
    } else {
      nextRun = run;
      nextSec = elapsedSec;
    }
  }
  return nextRun ? [nextRun, ...skippingRuns] : skippingRuns;
}

/** Adds the rides from `entryCall`. `rides` keeps one for each run: that with the least penalty. */
function enterRuns(
  round: Round,
  rides: OpenRide[],
  { pattern, runs }: PatternRuns,
  entryCall: Call,
  previous: WalkLabel
): void {
  const { entry, sign } = round.direction;
  const realtime = round.space.getRealtime(pattern);
  for (const run of listNextRuns(round, runs, entryCall, previous, realtime)) {
    const index = rides.findIndex(ride => ride.runs[0] === run);
    if (index >= 0 && rides[index].previous.penaltySec <= previous.penaltySec) {
      continue;
    }
    const elapsedSec = getElapsedSec(round, entry.getTimeSec(run, entryCall));
    rides[index >= 0 ? index : rides.length] = {
      runs: [run],
      entryCall,
      previous,
      realtime,
      baseCostSec:
        elapsedSec + previous.penaltySec - sign * entryCall.minOffsetSec,
    };
  }
}

function addExit(
  round: Round,
  { runs, entryCall, previous, realtime }: OpenRide,
  exitCall: Call,
  stopIndex: number
): void {
  const { direction, exitLabels, rideCount } = round;
  const run = runs[runs.length - 1];
  const { penaltySec } = previous;
  const elapsedSec = getElapsedSec(
    round,
    direction.exit.getTimeSec(run, exitCall)
  );
  const minCostSec =
    elapsedSec + penaltySec + round.bounds.exitCostsSec[stopIndex];
  const isImprovement =
    elapsedSec >= previous.elapsedSec &&
    elapsedSec <= round.maxElapsedSec &&
    minCostSec < round.maxCostSec &&
    !exitLabels.isDominated(stopIndex, elapsedSec, penaltySec) &&
    direction.exit.isPossible(run, exitCall, realtime);
  if (!isImprovement) return;
  round.exitStopIndexes.add(stopIndex);
  exitLabels.addLabel(stopIndex, {
    elapsedSec,
    penaltySec,
    rideCount,
    runs,
    entryCall,
    exitCall,
    previous,
  });
}

/** Adds the exits of the runs that the vehicle of `ride` continues as. */
function addLinkedExits(round: Round, ride: OpenRide): void {
  const { runs, realtime } = ride;
  if (runs.length > MAX_LINK_COUNT) return;
  const run = round.direction.findOnwardRun(runs[runs.length - 1], realtime);
  if (run?.status !== 'running') return;
  const linkedRide = { ...ride, runs: [...runs, run] };
  for (const call of run.trip.pattern.calls) {
    addExit(round, linkedRide, call, call.stop.index);
  }
  addLinkedExits(round, linkedRide);
}

/** Returns the first step from `startStep` whose call can start a ride within the cost limit, or the call count. */
function findEntryStep(
  {
    bounds: { rideCostsSec },
    direction: { sign },
    entryCostsSec,
    maxCostSec,
  }: Round,
  { firstCallIndex, stopIndexes }: PatternRuns,
  startStep: number
): number {
  const callCount = stopIndexes.length;
  for (let step = startStep; step < callCount; step++) {
    const callIndex = sign > 0 ? step : callCount - 1 - step;
    const minCostSec =
      entryCostsSec[stopIndexes[callIndex]] +
      rideCostsSec[firstCallIndex + callIndex];
    if (minCostSec < maxCostSec) return step;
  }
  return callCount;
}

function scanPattern(round: Round, patternRuns: PatternRuns): void {
  const { pattern, stopIndexes, minOffsetsSec } = patternRuns;
  const { sign } = round.direction;
  let entryStep = findEntryStep(round, patternRuns, 0);
  if (entryStep === stopIndexes.length) return;
  const rides: OpenRide[] = [];
  for (let step = entryStep; step < stopIndexes.length; step++) {
    const callIndex = sign > 0 ? step : stopIndexes.length - 1 - step;
    const stopIndex = stopIndexes[callIndex];
    for (let rideIndex = 0; rideIndex < rides.length; rideIndex++) {
      const minCostSec =
        rides[rideIndex].baseCostSec +
        sign * minOffsetsSec[callIndex] +
        round.bounds.exitCostsSec[stopIndex];
      if (minCostSec >= round.maxCostSec) continue;
      addExit(round, rides[rideIndex], pattern.calls[callIndex], stopIndex);
    }
    if (step < entryStep) continue;
    entryStep = findEntryStep(round, patternRuns, step + 1);
    for (const label of round.entryLabels.getLabels(stopIndex) ?? []) {
      if (label.rideCount < round.rideCount - 1) continue;
      enterRuns(round, rides, patternRuns, pattern.calls[callIndex], label);
    }
  }
  for (const ride of rides) addLinkedExits(round, ride);
}

export function scanPatterns(round: Round): void {
  for (const patternRuns of round.space.runsByPattern.values()) {
    scanPattern(round, patternRuns);
  }
}
