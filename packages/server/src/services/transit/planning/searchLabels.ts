// A label is one path to a stop. Each stop keeps the labels that no other dominates in time, penalty and ride count.

import type { Call } from '../network/types';
import type { RealtimeState } from '../realtime/realtimeCache';
import type { Run } from '../runs';
import type { SearchDirection } from './searchDirection';
import type { Journey, Ride, Walk } from './types';

const BUCKET_WIDTH_SEC = 30;

interface Label {
  /** The time from the start of the search, which is positive in both directions. */
  elapsedSec: number;
  penaltySec: number;
  rideCount: number;
  /** The lower bound of the cost of a journey that continues the label. */
  minCostSec: number;
  stopIndex: number;
}

export interface WalkLabel extends Label {
  walk: Walk;
  previous: RideLabel | null;
}

export interface RideStart {
  /** In the order of the search. */
  runs: Run[];
  entryCall: Call;
  previous: WalkLabel;
  realtime: RealtimeState;
}

export interface RideLabel extends Label {
  start: RideStart;
  exitCall: Call;
}

/** A bucket queue in order of `minCostSec`. The order affects only the speed of a search, so it need not be exact. */
export class LabelQueue {
  private readonly buckets: (WalkLabel | RideLabel)[][] = [];
  private bucketIndex = 0;
  private labelIndex = 0;

  push(label: WalkLabel | RideLabel): void {
    const index = Math.max(
      this.bucketIndex,
      Math.floor(label.minCostSec / BUCKET_WIDTH_SEC)
    );
    while (this.buckets.length <= index) this.buckets.push([]);
    this.buckets[index].push(label);
  }

  /** Returns undefined when no label is below `maxCostSec`. */
  pop(maxCostSec: number): WalkLabel | RideLabel | undefined {
    while (
      this.bucketIndex <
      Math.min(this.buckets.length, maxCostSec / BUCKET_WIDTH_SEC)
    ) {
      const bucket = this.buckets[this.bucketIndex];
      if (this.labelIndex < bucket.length) return bucket[this.labelIndex++];
      this.bucketIndex++;
      this.labelIndex = 0;
    }
    return undefined;
  }
}

/** The labels of each stop, by `Stop.index`. */
export class LabelSets<StopLabel extends Label> {
  private readonly labelsByStop: (StopLabel[] | undefined)[];

  constructor(stopCount: number) {
    this.labelsByStop = new Array(stopCount);
  }

  hasLabel(label: StopLabel): boolean {
    return this.labelsByStop[label.stopIndex]?.includes(label) ?? false;
  }

  isDominated(
    stopIndex: number,
    elapsedSec: number,
    penaltySec: number,
    rideCount: number
  ): boolean {
    const labels = this.labelsByStop[stopIndex];
    if (!labels) return false;
    for (const label of labels) {
      if (
        label.elapsedSec <= elapsedSec &&
        label.penaltySec <= penaltySec &&
        label.rideCount <= rideCount
      ) {
        return true;
      }
    }
    return false;
  }

  /** Replaces the labels that `label` dominates. */
  addLabel(label: StopLabel): void {
    const labels = this.labelsByStop[label.stopIndex]?.filter(
      ({ elapsedSec, penaltySec, rideCount }) =>
        elapsedSec < label.elapsedSec ||
        penaltySec < label.penaltySec ||
        rideCount < label.rideCount
    );
    labels?.push(label);
    this.labelsByStop[label.stopIndex] = labels ?? [label];
  }
}

/** Returns the journey that ends with `lastLabel` and `lastWalk`, in the order of travel. */
export function traceJourney(
  lastLabel: RideLabel,
  lastWalk: Walk,
  { sign }: SearchDirection
): Journey {
  const walks = [lastWalk];
  const rides: Ride[] = [];
  for (
    let label: RideLabel | null = lastLabel;
    label;
    label = label.start.previous.previous
  ) {
    const {
      start: { runs, entryCall, previous },
      exitCall,
    } = label;
    rides.push(
      sign > 0
        ? { runs, fromCall: entryCall, toCall: exitCall }
        : { runs: runs.toReversed(), fromCall: exitCall, toCall: entryCall }
    );
    walks.push(previous.walk);
  }
  const elapsedSec = lastLabel.elapsedSec + lastWalk.requiredSec;
  return {
    rides: sign > 0 ? rides.reverse() : rides,
    walks: sign > 0 ? walks.reverse() : walks,
    elapsedSec,
    costSec: elapsedSec + lastLabel.penaltySec + lastWalk.penaltySec,
  };
}
