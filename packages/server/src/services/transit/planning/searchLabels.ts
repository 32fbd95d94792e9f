// A label is one path to a node. It is kept unless another dominates it in time, penalty and ride count.

import { MAX_RIDE_COUNT } from './journeyRules';
import type { LowerBounds } from './lowerBounds';
import type { SearchSpace } from './searchSpace';
import type { Ride, Walk } from './types';

/** The order of expansion affects only the speed of a search, so it need not be exact. */
const BUCKET_WIDTH_SEC = 30;
const NO_LABEL = -1;

export interface Label {
  node: number;
  /** The time from the start of the search, which is positive in both directions. */
  elapsedSec: number;
  penaltySec: number;
  rideCount: number;
  /** The walk or ride from `previous`. Both are null at the start of the search. */
  leg: Walk | Ride | null;
  previous: Label | null;
}

export class LabelStore {
  private readonly labels: Label[] = [];
  /** With `nextIndexes`, a linked list of each node's `labels`, newest first. */
  private readonly firstIndexByNode: Int32Array;
  private readonly nextIndexes: number[] = [];
  private readonly buckets: Label[][] = [];
  private bucketIndex = 0;

  constructor(
    private readonly space: SearchSpace,
    private readonly bounds: LowerBounds,
    private readonly maxElapsedSec: number,
    public maxCostSec: number
  ) {
    this.firstIndexByNode = new Int32Array(space.firstCallNode).fill(NO_LABEL);
  }

  /** Returns the newest label of `node` that is no worse than the given values. */
  private findDominantLabel(
    node: number,
    elapsedSec: number,
    penaltySec: number,
    rideCount: number
  ): Label | undefined {
    for (
      let index = this.firstIndexByNode[node];
      index !== NO_LABEL;
      index = this.nextIndexes[index]
    ) {
      const label = this.labels[index];
      if (
        label.elapsedSec <= elapsedSec &&
        label.penaltySec <= penaltySec &&
        label.rideCount <= rideCount
      ) {
        return label;
      }
    }
    return undefined;
  }

  /** Returns false when every journey that continues such a path exceeds the limits, or a known one dominates it. */
  canImproveJourneys(
    node: number,
    elapsedSec: number,
    penaltySec: number,
    rideCount: number
  ): boolean {
    const { bounds } = this;
    const minElapsedSec = elapsedSec + bounds.timesSec[node];
    const minPenaltySec = penaltySec + bounds.penaltiesSec[node];
    const minRideCount = rideCount + bounds.rideCounts[node];
    return (
      minElapsedSec <= this.maxElapsedSec &&
      minElapsedSec + minPenaltySec < this.maxCostSec &&
      minRideCount <= MAX_RIDE_COUNT &&
      !this.findDominantLabel(
        this.space.targetNode,
        minElapsedSec,
        minPenaltySec,
        minRideCount
      )
    );
  }

  /** Takes the values of a label, since most fail the test and need no object. */
  isImprovement(
    node: number,
    elapsedSec: number,
    penaltySec: number,
    rideCount: number
  ): boolean {
    return (
      this.canImproveJourneys(node, elapsedSec, penaltySec, rideCount) &&
      !this.findDominantLabel(node, elapsedSec, penaltySec, rideCount)
    );
  }

  addLabel(label: Label): void {
    const { node, penaltySec } = label;
    this.nextIndexes.push(this.firstIndexByNode[node]);
    this.firstIndexByNode[node] = this.labels.push(label) - 1;
    const index = Math.max(
      this.bucketIndex,
      Math.floor(
        (penaltySec + this.bounds.penaltiesSec[node]) / BUCKET_WIDTH_SEC
      )
    );
    while (this.buckets.length <= index) this.buckets.push([]);
    this.buckets[index].push(label);
  }

  /**
   * Visits the labels in order of the least penalty of their journeys, including those that
   * `expandLabel` adds. Waits add no penalty, so this order reaches a first journey almost directly.
   */
  expandLabels(expandLabel: (label: Label) => void): void {
    for (; this.bucketIndex < this.buckets.length; this.bucketIndex++) {
      for (const label of this.buckets[this.bucketIndex]) {
        const { node, elapsedSec, penaltySec, rideCount } = label;
        const isCurrent =
          this.findDominantLabel(node, elapsedSec, penaltySec, rideCount) ===
            label &&
          this.canImproveJourneys(node, elapsedSec, penaltySec, rideCount);
        if (isCurrent) expandLabel(label);
      }
    }
  }
}
