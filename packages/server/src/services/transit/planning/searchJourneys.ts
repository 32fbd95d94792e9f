// A round-based search for the journeys that are best in time and in penalty (McRAPTOR;
// Delling, Pajor and Werneck, 2012). Each round adds one ride.

import { MAX_LINK_COUNT } from '../inSeatTransfers';
import type { Call, Pattern, Stop } from '../network/types';
import type { RealtimeState } from '../realtime/realtimeCache';
import type { Run } from '../runs';
import {
  getMaxElapsedSec,
  getMinCostSecPerM,
  getWalkingCostSec,
  MAX_EXTRA_COST_SEC,
  MAX_RIDE_COUNT,
  meetsOfferCriteria,
  MIN_TRANSFER_COST_SEC,
} from './journeyRules';
import type { LowerBounds } from './lowerBounds';
import {
  DIRECTION_BY_TIME_TYPE,
  type SearchDirection,
} from './searchDirection';
import {
  getCostSec,
  LabelSets,
  traceJourney,
  type RideLabel,
  type WalkLabel,
} from './searchLabels';
import type { SearchSpace } from './searchSpace';
import type { GetWalk, Journey, JourneyQuery } from './types';

/** Successive guesses of how much waiting adds to the lower bound of the best journey's cost. */
const ASSUMED_WAITS_SEC = [20 * 60, 60 * 60, Infinity];

export interface SearchInput {
  query: JourneyQuery;
  space: SearchSpace;
  bounds: LowerBounds;
  getWalk: GetWalk;
  /** The passenger starts this long after `departAt`, or ends this long before `arriveBy`. */
  startDelaySec: number;
}

interface Search extends SearchInput {
  direction: SearchDirection;
  maxElapsedSec: number;
  maxCostSec: number;
  entryLabels: LabelSets<WalkLabel>;
  exitLabels: LabelSets<RideLabel>;
  journeys: Journey[];
}

/** A passenger on the last of `runs`. */
type OpenRide = Pick<RideLabel, 'runs' | 'entryCall' | 'previous'>;

/** Returns `previous` extended by the walk to `toStop`, or null when there is none within the limits. */
function addWalk(
  search: Search,
  previous: RideLabel | null,
  toStop: Stop | null
): WalkLabel | null {
  const walk = search.getWalk(previous?.exitCall.stop ?? null, toStop);
  if (!walk) return null;
  const elapsedSec =
    (previous?.elapsedSec ?? search.startDelaySec) + walk.requiredSec;
  const penaltySec = (previous?.penaltySec ?? 0) + walk.penaltySec;
  const remainingSec = toStop ? search.bounds.entryCostsSec[toStop.index] : 0;
  return isWithinLimits(search, elapsedSec, penaltySec + remainingSec)
    ? { elapsedSec, penaltySec, walk, previous }
    : null;
}

function isWithinLimits(
  { maxElapsedSec, maxCostSec }: Search,
  elapsedSec: number,
  otherCostSec: number
): boolean {
  return elapsedSec <= maxElapsedSec && elapsedSec + otherCostSec < maxCostSec;
}

function getElapsedSec({ direction, query }: Search, epochSec: number): number {
  return direction.sign * (epochSec - query.time.epochSec);
}

/** Returns the runs to enter at `call`: the next one that skips no stop, and those that skip some before it. */
function listNextRuns(
  search: Search,
  call: Call,
  label: WalkLabel,
  realtime: RealtimeState
): Run[] {
  const { entry } = search.direction;
  const skippingRuns: Run[] = [];
  let nextRun: Run | null = null;
  let nextSec = search.maxElapsedSec;
  for (const run of search.space.runsByPattern.get(call.pattern) ?? []) {
    const elapsedSec = getElapsedSec(search, entry.getTimeSec(run, call));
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

function addExit(
  search: Search,
  { runs, entryCall, previous }: OpenRide,
  exitCall: Call,
  realtime: RealtimeState
): void {
  const { exit } = search.direction;
  const run = runs[runs.length - 1];
  const { penaltySec } = previous;
  const elapsedSec = getElapsedSec(search, exit.getTimeSec(run, exitCall));
  const remainingSec = search.bounds.exitCostsSec[exitCall.stop.index];
  if (
    elapsedSec >= previous.elapsedSec &&
    isWithinLimits(search, elapsedSec, penaltySec + remainingSec) &&
    exit.isPossible(run, exitCall, realtime)
  ) {
    search.exitLabels.addLabel(exitCall.stop, {
      elapsedSec,
      penaltySec,
      runs,
      entryCall,
      exitCall,
      previous,
    });
  }
}

/** Adds the exits of the runs that the vehicle of `ride` continues as. */
function addLinkedExits(
  search: Search,
  ride: OpenRide,
  realtime: RealtimeState
): void {
  const { runs } = ride;
  if (runs.length > MAX_LINK_COUNT) return;
  const run = search.direction.findOnwardRun(runs[runs.length - 1], realtime);
  if (run?.status !== 'running') return;
  const linkedRide = { ...ride, runs: [...runs, run] };
  for (const call of run.trip.pattern.calls) {
    addExit(search, linkedRide, call, realtime);
  }
  addLinkedExits(search, linkedRide, realtime);
}

/** Keeps one of `rides` for each run: the one with the least penalty. */
function enterRun(
  rides: OpenRide[],
  run: Run,
  entryCall: Call,
  previous: WalkLabel
): void {
  const index = rides.findIndex(ride => ride.runs[0] === run);
  const ride = { runs: [run], entryCall, previous };
  if (index === -1) rides.push(ride);
  else if (previous.penaltySec < rides[index].previous.penaltySec)
    rides[index] = ride;
}

function scanPattern(
  search: Search,
  pattern: Pattern,
  labelsByStop: Map<Stop, WalkLabel[]>
): void {
  const { calls } = pattern;
  const realtime = search.space.getRealtime(pattern);
  const rides: OpenRide[] = [];
  for (const call of search.direction.sign > 0 ? calls : calls.toReversed()) {
    for (const ride of rides) addExit(search, ride, call, realtime);
    labelsByStop.get(call.stop)?.forEach(label => {
      for (const run of listNextRuns(search, call, label, realtime)) {
        enterRun(rides, run, call, label);
      }
    });
  }
  for (const ride of rides) addLinkedExits(search, ride, realtime);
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
  const label = addWalk(search, previous, stop);
  if (label) search.entryLabels.addLabel(stop, label);
}

function addTransfers(search: Search, label: RideLabel): void {
  const costSec = getCostSec(label) + MIN_TRANSFER_COST_SEC;
  const costSecPerM = getMinCostSecPerM(search.query.preferences);
  for (const { stop, distanceM } of label.exitCall.stop.neighbors) {
    const remainingSec =
      distanceM * costSecPerM + search.bounds.entryCostsSec[stop.index];
    if (costSec + remainingSec < search.maxCostSec) {
      addEntry(search, label, stop);
    }
  }
}

function runRounds(input: SearchInput, maxCostSec: number): Journey[] {
  const { query, space } = input;
  const direction = DIRECTION_BY_TIME_TYPE[query.time.type];
  const search: Search = {
    direction,
    maxElapsedSec: getMaxElapsedSec(query),
    maxCostSec,
    entryLabels: new LabelSets(),
    exitLabels: new LabelSets(),
    journeys: [],
    ...input,
    getWalk: direction.orientWalks(input.getWalk),
  };
  for (const stop of space[direction.sourceStops]) addEntry(search, null, stop);
  for (let rideCount = 1; ; rideCount++) {
    const entryLabels = search.entryLabels.takeNewLabels();
    for (const pattern of space.listServingPatterns(entryLabels.keys())) {
      scanPattern(search, pattern, entryLabels);
    }
    const exitLabels = search.exitLabels.takeNewLabels();
    for (const stop of space[direction.targetStops]) {
      exitLabels.get(stop)?.forEach(label => addJourney(search, label));
    }
    if (rideCount === MAX_RIDE_COUNT) return search.journeys;
    for (const labels of exitLabels.values()) {
      for (const label of labels) addTransfers(search, label);
    }
  }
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
 * near the lower bound and rises until it covers that range.
 */
export function searchJourneys(input: SearchInput): Journey[] {
  const minCostSec = getMinCostSec(input);
  let bestCostSec = getWalkingCostSec(input.query);
  let journeys: Journey[] = [];
  for (const waitSec of ASSUMED_WAITS_SEC) {
    const assumedCostSec = Math.min(minCostSec + waitSec, bestCostSec);
    journeys = runRounds(input, assumedCostSec + MAX_EXTRA_COST_SEC).sort(
      (first, second) => first.costSec - second.costSec
    );
    bestCostSec = Math.min(bestCostSec, journeys.at(0)?.costSec ?? Infinity);
    if (bestCostSec <= assumedCostSec) break;
  }
  return journeys.filter(
    ({ costSec }) => costSec < bestCostSec + MAX_EXTRA_COST_SEC
  );
}
