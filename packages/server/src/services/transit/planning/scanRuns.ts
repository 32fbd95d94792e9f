// Extends a label at a stop by one ride: it enters the next runs there, and exits them at later stops.

import { MAX_LINK_COUNT } from '../inSeatTransfers';
import { getCall, NO_CALL } from '../network/callTable';
import type { Call } from '../network/types';
import type { Run } from '../runs';
import { getMinCostSec, type SearchBounds } from './searchBounds';
import type { SearchDirection } from './searchDirection';
import type {
  LabelQueue,
  LabelSets,
  RideLabel,
  RideStart,
  WalkLabel,
} from './searchLabels';
import {
  getPatternRuns,
  type PatternRuns,
  type SearchSpace,
} from './searchSpace';

export interface RunScan {
  space: SearchSpace;
  bounds: SearchBounds;
  direction: SearchDirection;
  startSec: number;
  maxElapsedSec: number;
  maxCostSec: number;
  queue: LabelQueue;
  exitLabels: LabelSets<RideLabel>;
  /** By `Call.index`, the ride with the least penalty that passes each call of a pattern. */
  ridesByPattern: (RideStart | undefined)[][];
}

function getElapsedSec({ direction, startSec }: RunScan, epochSec: number) {
  return direction.sign > 0 ? epochSec - startSec : startSec - epochSec;
}

function hasSkippedCall({ predictions }: Run): boolean {
  return predictions?.some(({ isSkipped }) => isSkipped) ?? false;
}

/** Returns the runs to enter at `call`: the next one that skips no stop, and those that skip some before it. */
function listNextRuns(
  scan: RunScan,
  { updatedRuns, scheduledRuns, realtime }: PatternRuns,
  call: Call,
  readySec: number
): Run[] {
  const { entry, sign } = scan.direction;
  const skippingRuns: Run[] = [];
  let nextRun: Run | undefined;
  let nextSec = scan.maxElapsedSec;
  const offsetRangeSec = call.maxOffsetSec - call.minOffsetSec;
  const nearOffsetSec = sign > 0 ? call.minOffsetSec : call.maxOffsetSec;
  for (const runs of [updatedRuns, scheduledRuns]) {
    for (let index = 0; index < runs.length; index++) {
      const run = runs[sign > 0 ? index : runs.length - 1 - index];
      if (runs === scheduledRuns) {
        // The call's range of offsets excludes most runs without reading their timings.
        const minSec = getElapsedSec(scan, run.startSec + nearOffsetSec);
        if (minSec >= nextSec) break;
        if (minSec + offsetRangeSec < readySec) continue;
      }
      const elapsedSec = getElapsedSec(scan, entry.getTimeSec(run, call));
      if (elapsedSec < readySec || elapsedSec >= nextSec) continue;
      if (!entry.isPossible(run, call, realtime)) continue;
      if (hasSkippedCall(run)) {
        skippingRuns.push(run);
      } else {
        nextRun = run;
        nextSec = elapsedSec;
      }
    }
  }
  return nextRun ? [nextRun, ...skippingRuns] : skippingRuns;
}

function addExit(scan: RunScan, start: RideStart, exitCall: Call): void {
  const { direction, exitLabels } = scan;
  const { runs, previous, realtime } = start;
  const run = runs[runs.length - 1];
  const stopIndex = exitCall.stop.index;
  const elapsedSec = getElapsedSec(
    scan,
    direction.exit.getTimeSec(run, exitCall)
  );
  const { penaltySec } = previous;
  const rideCount = previous.rideCount + 1;
  const minCostSec = getMinCostSec(
    scan.bounds,
    'exitCostsSec',
    stopIndex,
    elapsedSec,
    penaltySec
  );
  const isImprovement =
    elapsedSec >= previous.elapsedSec &&
    elapsedSec <= scan.maxElapsedSec &&
    minCostSec < scan.maxCostSec &&
    !exitLabels.isDominated(stopIndex, elapsedSec, penaltySec, rideCount) &&
    direction.exit.isPossible(run, exitCall, realtime);
  if (!isImprovement) return;
  const label = {
    elapsedSec,
    penaltySec,
    rideCount,
    minCostSec,
    stopIndex,
    start,
    exitCall,
  };
  exitLabels.addLabel(label);
  scan.queue.push(label);
}

/** Adds the exits of the runs that the vehicle of `start` continues as. */
function addLinkedExits(scan: RunScan, start: RideStart): void {
  const { runs, realtime } = start;
  if (runs.length > MAX_LINK_COUNT) return;
  const run = scan.direction.findOnwardRun(runs[runs.length - 1], realtime);
  if (run?.status !== 'running') return;
  const linkedStart = { ...start, runs: [...runs, run] };
  for (const call of run.trip.pattern.calls) addExit(scan, linkedStart, call);
  addLinkedExits(scan, linkedStart);
}

/** Returns true when `ride` has no more penalty and no more rides than a ride from `label`. */
function isNoWorse({ previous }: RideStart, label: WalkLabel): boolean {
  return (
    previous.penaltySec <= label.penaltySec &&
    previous.rideCount <= label.rideCount
  );
}

/** Adds the exits after the call at `entryIndex` of the call table, until a ride that is no worse is on the same run. */
function addExits(scan: RunScan, start: RideStart, entryIndex: number): void {
  const { direction, bounds, exitLabels } = scan;
  const { patternByCall, stopByCall, minOffsetSecByCall } =
    scan.space.callTable;
  const {
    runs: [run],
    entryCall,
    previous,
  } = start;
  const { calls } = entryCall.pattern;
  const { penaltySec, rideCount } = previous;
  const rides = (scan.ridesByPattern[patternByCall[entryIndex]] ??= new Array(
    calls.length
  ));
  const firstIndex = entryIndex - entryCall.index;
  const entrySec = getElapsedSec(
    scan,
    direction.entry.getTimeSec(run, entryCall)
  );
  for (
    let index = entryIndex + direction.sign;
    index >= firstIndex && index < firstIndex + calls.length;
    index += direction.sign
  ) {
    const other = rides[index - firstIndex];
    if (!other || !isNoWorse(other, previous))
      rides[index - firstIndex] = start;
    else if (other.runs[0] === run) return;
    // The shortest travel time excludes most exits without reading their calls.
    const minSec =
      entrySec +
      Math.abs(minOffsetSecByCall[index] - minOffsetSecByCall[entryIndex]);
    const stopIndex = stopByCall[index];
    if (
      getMinCostSec(bounds, 'exitCostsSec', stopIndex, minSec, penaltySec) <
        scan.maxCostSec &&
      !exitLabels.isDominated(stopIndex, minSec, penaltySec, rideCount + 1)
    ) {
      addExit(scan, start, calls[index - firstIndex]);
    }
  }
  addLinkedExits(scan, start);
}

/** Returns true when `ride` is no worse than a later run of its pattern that `label` could enter at `call`. */
function precedesLabel(
  scan: RunScan,
  ride: RideStart | undefined,
  label: WalkLabel,
  call: Call
): boolean {
  if (!ride || !isNoWorse(ride, label)) return false;
  const [run] = ride.runs;
  const epochSec = scan.direction.entry.getTimeSec(run, call);
  return (
    getElapsedSec(scan, epochSec) <= label.elapsedSec && !hasSkippedCall(run)
  );
}

export function scanRuns(scan: RunScan, label: WalkLabel): void {
  const { space, bounds } = scan;
  const { patternByCall, firstCallByStop, nextCallByCall } = space.callTable;
  const { elapsedSec, penaltySec } = label;
  for (
    let index = firstCallByStop[label.stopIndex];
    index !== NO_CALL;
    index = nextCallByCall[index]
  ) {
    const minCostSec = getMinCostSec(
      bounds,
      'rideCostsSec',
      index,
      elapsedSec,
      penaltySec
    );
    if (minCostSec >= scan.maxCostSec) continue;
    const patternIndex = patternByCall[index];
    const entryCall = getCall(space.callTable, index);
    const ride = scan.ridesByPattern[patternIndex]?.[entryCall.index];
    if (precedesLabel(scan, ride, label, entryCall)) continue;
    const patternRuns = getPatternRuns(space, patternIndex);
    const { realtime } = patternRuns;
    for (const run of listNextRuns(scan, patternRuns, entryCall, elapsedSec)) {
      addExits(
        scan,
        { runs: [run], entryCall, previous: label, realtime },
        index
      );
    }
  }
}
