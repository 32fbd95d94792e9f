// A label is one way to reach a stop. Each stop keeps the labels that no other beats in both time and penalty.

import type { Call, Stop } from '../network/types';
import type { Run } from '../runs';
import type { SearchDirection } from './searchDirection';
import type { Journey, Ride, Walk } from './types';

export interface Label {
  /** The time from the start of the search, which is positive in both directions. */
  elapsedSec: number;
  penaltySec: number;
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

export function getCostSec({ elapsedSec, penaltySec }: Label): number {
  return elapsedSec + penaltySec;
}

function isDominated(label: Label, other: Label): boolean {
  return (
    other.elapsedSec <= label.elapsedSec && other.penaltySec <= label.penaltySec
  );
}

export class LabelSets<StopLabel extends Label> {
  private readonly labelsByStop = new Map<Stop, StopLabel[]>();
  private newLabelsByStop = new Map<Stop, StopLabel[]>();

  addLabel(stop: Stop, label: StopLabel): void {
    if (this.labelsByStop.get(stop)?.some(other => isDominated(label, other))) {
      return;
    }
    for (const labelsByStop of [this.labelsByStop, this.newLabelsByStop]) {
      const labels = (labelsByStop.get(stop) ?? []).filter(
        other => !isDominated(other, label)
      );
      labels.push(label);
      labelsByStop.set(stop, labels);
    }
  }

  /** Returns the labels that were added since the previous call. */
  takeNewLabels(): Map<Stop, StopLabel[]> {
    const labelsByStop = this.newLabelsByStop;
    this.newLabelsByStop = new Map();
    return labelsByStop;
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
    costSec: getCostSec(lastLabel),
  };
}
