// A label is one path to a stop. Each stop keeps the labels that no other dominates in time and penalty.

import type { Call } from '../network/types';
import type { Run } from '../runs';
import type { SearchDirection } from './searchDirection';
import type { Journey, Ride, Walk } from './types';

interface Label {
  /** The time from the start of the search, which is positive in both directions. */
  elapsedSec: number;
  penaltySec: number;
  /** The round that created the label. */
  rideCount: number;
}

export interface WalkLabel extends Label {
  walk: Walk;
  previous: RideLabel | null;
}

export interface RideLabel extends Label {
  /** In the order of the search. */
  runs: Run[];
  entryCall: Call;
  exitCall: Call;
  previous: WalkLabel;
}

/** The labels of each stop, by `Stop.index`. */
export class LabelSets<StopLabel extends Label> {
  private readonly labelsByStop: (StopLabel[] | undefined)[];

  constructor(stopCount: number) {
    this.labelsByStop = new Array(stopCount);
  }

  /** Includes the labels of earlier rounds. */
  getLabels(stopIndex: number): StopLabel[] | undefined {
    return this.labelsByStop[stopIndex];
  }

  isDominated(stopIndex: number, elapsedSec: number, penaltySec: number) {
    const labels = this.labelsByStop[stopIndex];
    if (!labels) return false;
    for (const label of labels) {
      if (label.elapsedSec <= elapsedSec && label.penaltySec <= penaltySec) {
        return true;
      }
    }
    return false;
  }

  /** Replaces the labels that `label` dominates. */
  addLabel(stopIndex: number, label: StopLabel): void {
    const labels = (this.labelsByStop[stopIndex] ?? []).filter(
      ({ elapsedSec, penaltySec }) =>
        elapsedSec < label.elapsedSec || penaltySec < label.penaltySec
    );
    labels.push(label);
    this.labelsByStop[stopIndex] = labels;
  }
}

/** Returns the journey that ends with `lastLabel`, in the order of travel. */
export function traceJourney(
  lastLabel: WalkLabel,
  { sign }: SearchDirection
): Journey {
  const walks = [lastLabel.walk];
  const rides: Ride[] = [];
  for (let label = lastLabel.previous; label; label = label.previous.previous) {
    const { runs, entryCall, exitCall } = label;
    rides.push(
      sign > 0
        ? { runs, fromCall: entryCall, toCall: exitCall }
        : { runs: runs.toReversed(), fromCall: exitCall, toCall: entryCall }
    );
    walks.push(label.previous.walk);
  }
  return {
    rides: sign > 0 ? rides.reverse() : rides,
    walks: sign > 0 ? walks.reverse() : walks,
    elapsedSec: lastLabel.elapsedSec,
    costSec: lastLabel.elapsedSec + lastLabel.penaltySec,
  };
}
