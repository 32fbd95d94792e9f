// Extends a label at a stop by one ride: it enters the next runs there, and exits them at later stops.

import { MAX_LINK_COUNT } from '../inSeatTransfers';
import { getCall, NO_CALL } from '../network/callTable';
import type { Call } from '../network/types';
import type { Run } from '../runs';
import type { SearchDirection } from './searchDirection';
import type { Label, LabelStore } from './searchLabels';
import { getRealtime, getRunSequences, type SearchSpace } from './searchSpace';

/** A passenger's entry into a run of a sequence. */
interface Entry {
  label: Label;
  call: Call;
  /** Counts in the order of the search. */
  runIndex: number;
}

export interface RunScan {
  space: SearchSpace;
  direction: SearchDirection;
  startSec: number;
  labels: LabelStore;
  /** For each sequence, by `Call.index`, the latest entry whose passenger rides on from that call. */
  entriesBySequence: Map<Run[], (Entry | undefined)[]>;
}

function getElapsedSec({ direction, startSec }: RunScan, epochSec: number) {
  return direction.sign > 0 ? epochSec - startSec : startSec - epochSec;
}

function getRun({ direction }: RunScan, sequence: Run[], runIndex: number) {
  return sequence[
    direction.sign > 0 ? runIndex : sequence.length - 1 - runIndex
  ];
}

/** Returns the first run index from which `entry` dominates the rides of `label`. */
function getDominatedRunIndex(
  entry: Entry | undefined,
  label: Label,
  sequence: Run[]
): number {
  return entry &&
    entry.label.penaltySec <= label.penaltySec &&
    entry.label.rideCount <= label.rideCount
    ? entry.runIndex
    : sequence.length;
}

/** Returns the first run index below `endIndex` that `label` can enter at `call`, or else `endIndex`. */
function findRunIndex(
  scan: RunScan,
  sequence: Run[],
  endIndex: number,
  call: Call,
  label: Label
): number {
  const { entry } = scan.direction;
  let runIndex = 0;
  for (let highIndex = endIndex; runIndex < highIndex;) {
    const middleIndex = (runIndex + highIndex) >> 1;
    const epochSec = entry.getTimeSec(
      getRun(scan, sequence, middleIndex),
      call
    );
    if (getElapsedSec(scan, epochSec) < label.elapsedSec)
      runIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  for (; runIndex < endIndex; runIndex++) {
    const realtime = getRealtime(scan.space, call.pattern);
    if (entry.isPossible(getRun(scan, sequence, runIndex), call, realtime))
      break;
  }
  return runIndex;
}

/** `runs` is in the order of the search. Returns the elapsed time at `exitCall`. */
function addExit(
  scan: RunScan,
  { label, call }: Entry,
  runs: Run[],
  exitCall: Call
): number {
  const { space, direction, labels } = scan;
  const run = runs[runs.length - 1];
  const node = space.firstExitNode + exitCall.stop.index;
  const elapsedSec = getElapsedSec(
    scan,
    direction.exit.getTimeSec(run, exitCall)
  );
  const { penaltySec } = label;
  const rideCount = label.rideCount + 1;
  if (
    elapsedSec >= label.elapsedSec &&
    labels.isImprovement(node, elapsedSec, penaltySec, rideCount) &&
    direction.exit.isPossible(run, exitCall, getRealtime(space, call.pattern))
  ) {
    const leg =
      direction.sign > 0
        ? { runs, fromCall: call, toCall: exitCall }
        : { runs: runs.toReversed(), fromCall: exitCall, toCall: call };
    labels.addLabel({
      node,
      elapsedSec,
      penaltySec,
      rideCount,
      leg,
      previous: label,
    });
  }
  return elapsedSec;
}

/** Adds the exits of the runs that the last of `runs` continues as. */
function addLinkedExits(scan: RunScan, entry: Entry, runs: Run[]): void {
  if (runs.length > MAX_LINK_COUNT) return;
  const realtime = getRealtime(scan.space, entry.call.pattern);
  const run = scan.direction.findOnwardRun(runs[runs.length - 1], realtime);
  if (run?.status !== 'running') return;
  const linkedRuns = [...runs, run];
  for (const call of run.trip.pattern.calls)
    addExit(scan, entry, linkedRuns, call);
  addLinkedExits(scan, entry, linkedRuns);
}

/** Rides the next run of `sequence` from the call at `callIndex` of the call table, as far as that can be of use. */
function scanSequence(
  scan: RunScan,
  sequence: Run[],
  callIndex: number,
  label: Label
): void {
  const { space, direction, labels, entriesBySequence } = scan;
  const call = getCall(space.callTable, callIndex);
  const { calls } = call.pattern;
  let entries = entriesBySequence.get(sequence);
  if (!entries)
    entriesBySequence.set(sequence, (entries = new Array(calls.length)));
  const endIndex = getDominatedRunIndex(entries[call.index], label, sequence);
  const runIndex = findRunIndex(scan, sequence, endIndex, call, label);
  if (runIndex === endIndex) return;

  const entry = { label, call, runIndex };
  const runs = [getRun(scan, sequence, runIndex)];
  const firstNode = space.firstCallNode + callIndex - call.index;
  const lastIndex = direction.sign > 0 ? calls.length - 1 : 0;
  for (let index = call.index; index !== lastIndex;) {
    entries[index] = entry;
    index += direction.sign;
    const elapsedSec = addExit(scan, entry, runs, calls[index]);
    const ridesOn =
      runIndex < getDominatedRunIndex(entries[index], label, sequence) &&
      labels.canImproveJourneys(
        firstNode + index,
        elapsedSec,
        label.penaltySec,
        label.rideCount
      );
    if (!ridesOn) return;
  }
  addLinkedExits(scan, entry, runs);
}

export function scanRuns(scan: RunScan, label: Label): void {
  const { space, labels } = scan;
  const { patternByCall, firstCallByStop, nextCallByCall } = space.callTable;
  const { elapsedSec, penaltySec, rideCount } = label;
  for (
    let index = firstCallByStop[label.node];
    index !== NO_CALL;
    index = nextCallByCall[index]
  ) {
    const node = space.firstCallNode + index;
    if (!labels.canImproveJourneys(node, elapsedSec, penaltySec, rideCount))
      continue;
    for (const sequence of getRunSequences(space, patternByCall[index])) {
      scanSequence(scan, sequence, index, label);
    }
  }
}
