// A round-based search for the journeys that are best in time and in penalty (McRAPTOR;
// Delling, Pajor and Werneck, 2012). Each round adds one ride.

import { WALKING_SPEED_MPS } from '@shoreline/shared';
import type { Stop } from '../network/types';
import {
  getMaxElapsedSec,
  getWalkingCostSec,
  hasEstimate,
  MAX_EXTRA_COST_SEC,
  MAX_RIDE_COUNT,
  meetsOfferCriteria,
  TRANSFER_MARGIN_SEC,
  TRANSFER_PENALTY_SEC,
  UNGUIDED_PENALTY_SEC,
} from './journeyRules';
import type { LowerBounds } from './lowerBounds';
import { scanPatterns, type Round } from './scanPatterns';
import { DIRECTION_BY_TIME_TYPE } from './searchDirection';
import {
  LabelSets,
  traceJourney,
  type RideLabel,
  type WalkLabel,
} from './searchLabels';
import type { SearchSpace } from './searchSpace';
import type { GetWalk, Journey, JourneyQuery } from './types';

/** The margins above `estimatedCostSec` of successive cost limits. */
const COST_MARGINS_SEC = [5, 20, 40, 80, Infinity].map(minutes => minutes * 60);

export interface SearchInput {
  query: JourneyQuery;
  space: SearchSpace;
  bounds: LowerBounds;
  getWalk: GetWalk;
  /** The passenger starts this long after `departAt`, or ends this long before `arriveBy`. */
  startDelaySec: number;
}

interface Search extends Round, SearchInput {
  journeys: Journey[];
}

/** Returns `previous` extended by the walk to `toStop`, or null when there is none within the limits. */
function addWalk(
  search: Search,
  previous: RideLabel | null,
  toStop: Stop | null
): WalkLabel | null {
  const walk = search.getWalk(previous?.exitCall.stop ?? null, toStop);
  if (!walk) return null;
  const { bounds, maxCostSec, maxElapsedSec, rideCount } = search;
  const elapsedSec =
    (previous?.elapsedSec ?? search.startDelaySec) + walk.requiredSec;
  const penaltySec = (previous?.penaltySec ?? 0) + walk.penaltySec;
  const minCostSec =
    elapsedSec + penaltySec + (toStop ? bounds.entryCostsSec[toStop.index] : 0);
  return elapsedSec <= maxElapsedSec && minCostSec < maxCostSec
    ? { elapsedSec, penaltySec, rideCount, walk, previous }
    : null;
}

function addJourney(search: Search, exitLabel: RideLabel): void {
  const label = addWalk(search, exitLabel, null);
  if (!label) return;
  const journey = traceJourney(label, search.direction);
  if (!meetsOfferCriteria(journey, search.query.walkingRoute)) return;
  search.journeys.push(journey);
  search.maxCostSec = Math.min(
    search.maxCostSec,
    journey.costSec + MAX_EXTRA_COST_SEC
  );
}

function addEntry(search: Search, previous: RideLabel | null, stop: Stop) {
  const { entryLabels, entryCostsSec } = search;
  const label = addWalk(search, previous, stop);
  if (!label) return;
  if (
    !entryLabels.isDominated(stop.index, label.elapsedSec, label.penaltySec)
  ) {
    entryLabels.addLabel(stop.index, label);
    const costSec = label.elapsedSec + label.penaltySec;
    entryCostsSec[stop.index] = Math.min(entryCostsSec[stop.index], costSec);
  }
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
  const { index } = label.exitCall.stop;
  for (
    let edge = firstEdgeByStop[index];
    edge < firstEdgeByStop[index + 1];
    edge++
  ) {
    const stopIndex = stopIndexByEdge[edge];
    const walkSec = distanceMByEdge[edge] / speedMps;
    const elapsedSec = label.elapsedSec + walkSec + TRANSFER_MARGIN_SEC;
    const penaltySec =
      label.penaltySec +
      walkSec +
      TRANSFER_PENALTY_SEC +
      isUnguidedByEdge[edge] * UNGUIDED_PENALTY_SEC;
    const minCostSec =
      elapsedSec + penaltySec + bounds.entryCostsSec[stopIndex];
    if (
      minCostSec < search.maxCostSec &&
      !entryLabels.isDominated(stopIndex, elapsedSec, penaltySec)
    ) {
      addEntry(search, label, space.stops[stopIndex]);
    }
  }
}

function listNewExitLabels(search: Search, stopIndex: number): RideLabel[] {
  const labels = search.exitLabels.getLabels(stopIndex) ?? [];
  return labels.filter(({ rideCount }) => rideCount === search.rideCount);
}

function runRounds(
  { query, space, bounds, getWalk, startDelaySec }: SearchInput,
  maxCostSec: number
): Journey[] {
  const direction = DIRECTION_BY_TIME_TYPE[query.time.type];
  const search: Search = {
    query,
    space,
    bounds,
    getWalk: direction.orientWalks(getWalk),
    startDelaySec,
    direction,
    startSec: query.time.epochSec,
    rideCount: 0,
    maxElapsedSec: getMaxElapsedSec(query),
    maxCostSec,
    entryLabels: new LabelSets(space.stops.length),
    exitLabels: new LabelSets(space.stops.length),
    entryCostsSec: new Float32Array(space.stops.length).fill(Infinity),
    exitStopIndexes: new Set(),
    journeys: [],
  };
  for (const stop of space[direction.sourceStops]) addEntry(search, null, stop);
  do {
    for (const stopIndex of search.exitStopIndexes) {
      for (const label of listNewExitLabels(search, stopIndex)) {
        addTransfers(search, label);
      }
    }
    search.exitStopIndexes.clear();
    search.rideCount++;
    scanPatterns(search);
    search.entryCostsSec.fill(Infinity);
    for (const stop of space[direction.targetStops]) {
      for (const label of listNewExitLabels(search, stop.index)) {
        addJourney(search, label);
      }
    }
  } while (
    search.exitStopIndexes.size > 0 &&
    search.rideCount < MAX_RIDE_COUNT
  );
  return search.journeys;
}

function hasFinalWalk({ query, space, getWalk }: SearchInput): boolean {
  const { targetStops, orientWalks } = DIRECTION_BY_TIME_TYPE[query.time.type];
  return space[targetStops].some(stop => orientWalks(getWalk)(stop, null));
}

/** Returns the lower bound of a whole journey's cost, which is infinite when no lines connect the two ends. */
function getMinCostSec({
  query,
  space,
  bounds,
  getWalk,
  startDelaySec,
}: SearchInput): number {
  const { sourceStops, orientWalks } = DIRECTION_BY_TIME_TYPE[query.time.type];
  const costsSec = space[sourceStops].map(stop => {
    const walk = orientWalks(getWalk)(null, stop);
    const walkCostSec = walk ? walk.requiredSec + walk.penaltySec : Infinity;
    return walkCostSec + bounds.entryCostsSec[stop.index];
  });
  return startDelaySec + Math.min(...costsSec);
}

/**
 * Returns the journeys that meet the offer criteria and cost at most MAX_EXTRA_COST_SEC more
 * than the best, in order of cost. A low cost limit makes the rounds fast, so the limit starts
 * near `estimatedCostSec` and rises until it covers that range.
 */
export function searchJourneys(
  input: SearchInput,
  estimatedCostSec = getMinCostSec(input)
): Journey[] {
  // With no target, the rounds would cover the whole network at every cost limit.
  if (!hasFinalWalk(input)) return [];
  let bestCostSec = getWalkingCostSec(input.query);
  let journeys: Journey[] = [];
  for (const marginSec of COST_MARGINS_SEC) {
    const assumedCostSec = Math.min(estimatedCostSec + marginSec, bestCostSec);
    journeys = runRounds(input, assumedCostSec + MAX_EXTRA_COST_SEC).sort(
      (first, second) => first.costSec - second.costSec
    );
    bestCostSec = Math.min(bestCostSec, journeys.at(0)?.costSec ?? Infinity);
    if (bestCostSec <= assumedCostSec) break;
    // Another search follows once the estimates are routed.
    if (journeys.length > 0 && hasEstimate(journeys[0])) break;
  }
  return journeys.filter(
    ({ costSec }) => costSec < bestCostSec + MAX_EXTRA_COST_SEC
  );
}
