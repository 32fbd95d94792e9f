// A multi-criteria A* search for the journeys that are best in time, penalty and ride count.

import { WALKING_SPEED_MPS } from '@shoreline/shared';
import type { Stop } from '../network/types';
import {
  getMaxCostSec,
  getMaxElapsedSec,
  MAX_EXTRA_COST_SEC,
  MAX_RIDE_COUNT,
  meetsOfferCriteria,
  TRANSFER_MARGIN_SEC,
  TRANSFER_PENALTY_SEC,
  UNGUIDED_PENALTY_SEC,
} from './journeyRules';
import { getMinCostSec, type SearchBounds } from './searchBounds';
import { scanRuns, type RunScan } from './scanRuns';
import { DIRECTION_BY_TIME_TYPE } from './searchDirection';
import {
  LabelQueue,
  LabelSets,
  traceJourney,
  type RideLabel,
  type WalkLabel,
} from './searchLabels';
import type { SearchSpace } from './searchSpace';
import type { GetWalk, Journey, JourneyQuery } from './types';

export interface SearchInput {
  query: JourneyQuery;
  space: SearchSpace;
  bounds: SearchBounds;
  getWalk: GetWalk;
  /** The passenger starts this long after `departAt`, or ends this long before `arriveBy`. */
  startDelaySec: number;
}

interface Search extends RunScan, SearchInput {
  entryLabels: LabelSets<WalkLabel>;
  journeys: Journey[];
}

function addJourney(search: Search, label: RideLabel): void {
  const { query, space, direction } = search;
  const { stop } = label.exitCall;
  const walk =
    space[direction.targetStops].has(stop) && search.getWalk(stop, null);
  if (!walk) return;
  const journey = traceJourney(label, walk, direction);
  const isAcceptable =
    journey.elapsedSec <= search.maxElapsedSec &&
    journey.costSec < search.maxCostSec &&
    meetsOfferCriteria(journey, query.walkingRoute);
  if (!isAcceptable) return;
  search.journeys.push(journey);
  const extraCostSec = query.maxJourneyCount > 1 ? MAX_EXTRA_COST_SEC : 0;
  search.maxCostSec = Math.min(
    search.maxCostSec,
    journey.costSec + extraCostSec
  );
}

/** Extends `previous`, or the start of the search when that is null, by the walk to `stop`. */
function addEntry(search: Search, previous: RideLabel | null, stop: Stop) {
  const walk = search.getWalk(previous?.exitCall.stop ?? null, stop);
  if (!walk) return;
  const { bounds, entryLabels } = search;
  const stopIndex = stop.index;
  const elapsedSec =
    (previous?.elapsedSec ?? search.startDelaySec) + walk.requiredSec;
  const penaltySec = (previous?.penaltySec ?? 0) + walk.penaltySec;
  const rideCount = previous?.rideCount ?? 0;
  const minCostSec = getMinCostSec(
    bounds,
    'entryCostsSec',
    stopIndex,
    elapsedSec,
    penaltySec
  );
  const isImprovement =
    elapsedSec <= search.maxElapsedSec &&
    minCostSec < search.maxCostSec &&
    !entryLabels.isDominated(stopIndex, elapsedSec, penaltySec, rideCount);
  if (!isImprovement) return;
  const label = {
    elapsedSec,
    penaltySec,
    rideCount,
    minCostSec,
    stopIndex,
    walk,
    previous,
  };
  entryLabels.addLabel(label);
  search.queue.push(label);
}

/** Tests each transfer with its straight line first, which avoids creating most walks. */
function addTransfers(search: Search, label: RideLabel): void {
  const { bounds, entryLabels, query, space } = search;
  const {
    firstEdgeByStop,
    stopIndexByEdge,
    distanceMByEdge,
    isUnguidedByEdge,
  } = space.neighbors;
  const speedMps = WALKING_SPEED_MPS[query.preferences.walkingPace];
  const endEdge = firstEdgeByStop[label.stopIndex + 1];
  for (let edge = firstEdgeByStop[label.stopIndex]; edge < endEdge; edge++) {
    const stopIndex = stopIndexByEdge[edge];
    const walkSec = Math.floor(distanceMByEdge[edge] / speedMps);
    const elapsedSec = label.elapsedSec + walkSec + TRANSFER_MARGIN_SEC;
    const penaltySec =
      label.penaltySec +
      walkSec +
      TRANSFER_PENALTY_SEC +
      isUnguidedByEdge[edge] * UNGUIDED_PENALTY_SEC;
    const minCostSec = getMinCostSec(
      bounds,
      'entryCostsSec',
      stopIndex,
      elapsedSec,
      penaltySec
    );
    if (
      minCostSec < search.maxCostSec &&
      !entryLabels.isDominated(
        stopIndex,
        elapsedSec,
        penaltySec,
        label.rideCount
      )
    ) {
      addEntry(search, label, space.stops[stopIndex]);
    }
  }
}

function expandLabel(search: Search, label: WalkLabel | RideLabel): void {
  if ('walk' in label) {
    if (search.entryLabels.hasLabel(label)) scanRuns(search, label);
  } else if (search.exitLabels.hasLabel(label)) {
    addJourney(search, label);
    if (label.rideCount < MAX_RIDE_COUNT) addTransfers(search, label);
  }
}

/** Returns the best journey that meets the offer criteria and, if `query` has room for them, its alternatives, in order of cost. */
export function searchJourneys({
  query,
  space,
  bounds,
  getWalk,
  startDelaySec,
}: SearchInput): Journey[] {
  const direction = DIRECTION_BY_TIME_TYPE[query.time.type];
  const search: Search = {
    query,
    space,
    bounds,
    getWalk: direction.orientWalks(getWalk),
    startDelaySec,
    direction,
    startSec: query.time.epochSec,
    maxElapsedSec: getMaxElapsedSec(query),
    maxCostSec: getMaxCostSec(query),
    queue: new LabelQueue(),
    entryLabels: new LabelSets(space.stops.length),
    exitLabels: new LabelSets(space.stops.length),
    ridesByPattern: new Array(space.callTable.patterns.length),
    journeys: [],
  };
  // `bounds` precede the routing of walks. If every final walk has failed since, the search would cover the whole network.
  const targetStops = [...space[direction.targetStops]];
  if (!targetStops.some(stop => search.getWalk(stop, null))) return [];
  for (const stop of space[direction.sourceStops]) addEntry(search, null, stop);
  let label;
  while ((label = search.queue.pop(search.maxCostSec))) {
    expandLabel(search, label);
  }
  return search.journeys
    .filter(({ costSec }) => costSec <= search.maxCostSec)
    .sort((first, second) => first.costSec - second.costSec);
}
