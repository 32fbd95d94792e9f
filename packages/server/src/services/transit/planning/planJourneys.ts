import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Route } from '@shoreline/shared';
import { min } from 'd3-array';
import type { TransitNetwork } from '../network/types';
import type { GetRealtimeState } from '../realtime/realtimeCache';
import { getExpectedArrivalSec } from '../runs';
import { describeJourney } from './describeJourney';
import { getArrivalSec, getDepartureSec, hasEstimate } from './journeyRules';
import { routeWalk, type WalkContext } from './routeWalk';
import { computeSearchBounds } from './searchBounds';
import { searchJourneys, type SearchInput } from './searchJourneys';
import { createSearchSpace } from './searchSpace';
import { MIN_TIME_ADVANTAGE_SEC, selectJourneys } from './selectJourneys';
import type { Journey, JourneyQuery, WalkingRouter } from './types';
import { createWalkTable, type WalkTable } from './walkTable';

const MAX_REFINEMENT_COUNT = 7;

interface PlanningDependencies {
  network: TransitNetwork;
  routing: WalkingRouter;
  getRealtimeState: GetRealtimeState;
}

interface Planner extends Omit<SearchInput, 'getWalk'>, WalkContext {
  walkTable: WalkTable;
}

function getWalkStartSec(journey: Journey, walkIndex: number): number {
  if (walkIndex === 0) return getDepartureSec(journey);
  const { runs, toCall } = journey.rides[walkIndex - 1];
  return getExpectedArrivalSec(runs[runs.length - 1], toCall);
}

async function routeEstimatedWalks(
  planner: Planner,
  journey: Journey
): Promise<void> {
  const { walkTable } = planner;
  for (const [index, walk] of journey.walks.entries()) {
    const { fromStop, toStop } = walk;
    if (walkTable.getWalk(fromStop, toStop)?.status !== 'estimate') continue;
    const startSec = getWalkStartSec(journey, index);
    const path = await routeWalk(walk, planner, startSec);
    walkTable.finishWalk(walk, path);
  }
}

/**
 * Routing every possible walk would be too slow. So each pass searches with
 * estimates and routes only the walks of its results, until they contain no
 * estimate. The last pass uses finished walks alone.
 */
async function findRoutedJourneys(planner: Planner): Promise<Journey[]> {
  const { query, bounds, walkTable } = planner;
  for (let passCount = 0; ; passCount++) {
    const getWalk =
      passCount < MAX_REFINEMENT_COUNT
        ? walkTable.getWalk
        : walkTable.getFinishedWalk;
    const candidates = searchJourneys({ getWalk, ...planner });
    const journeys = selectJourneys(candidates, query.maxJourneyCount);
    // A routed walk is rarely faster than its estimate, and a later start never is.
    bounds.minElapsedSec = min(candidates, journey => journey.elapsedSec) ?? 0;
    if (!journeys.some(hasEstimate)) return journeys;
    for (const journey of journeys) await routeEstimatedWalks(planner, journey);
    await yieldToEventLoop();
  }
}

/** Returns the best journey that leaves after `journey`, or with `arriveBy` that arrives before it. */
function findFallbackJourneys(planner: Planner, journey: Journey) {
  const { type, epochSec } = planner.query.time;
  const slackSec =
    type === 'departAt'
      ? getDepartureSec(journey) - epochSec
      : epochSec - getArrivalSec(journey);
  const startDelaySec = slackSec + MIN_TIME_ADVANTAGE_SEC;
  return findRoutedJourneys({
    ...planner,
    query: { ...planner.query, maxJourneyCount: 1 },
    startDelaySec,
  });
}

/** A backward search takes the last vehicle at each transfer. This takes the first, so that a later one remains after a missed transfer. */
function advanceConnections(
  { query, space }: Planner,
  journey: Journey
): Journey {
  if (query.time.type === 'departAt' || journey.rides.length === 1)
    return journey;
  const input: SearchInput = {
    query: {
      ...query,
      time: { type: 'departAt', epochSec: getDepartureSec(journey) },
      walkingRoute: null,
    },
    space,
    bounds: { minElapsedSec: 0 },
    getWalk: (fromStop, toStop) =>
      journey.walks.find(
        walk => walk.fromStop === fromStop && walk.toStop === toStop
      ) ?? null,
    startDelaySec: 0,
  };
  const [advancedJourney = journey] = searchJourneys(input).filter(
    candidate => getArrivalSec(candidate) <= getArrivalSec(journey)
  );
  return advancedJourney;
}

/** Returns up to `query.maxJourneyCount` journeys, recommended first. */
export async function planJourneys(
  query: JourneyQuery,
  { network, routing, getRealtimeState }: PlanningDependencies
): Promise<Route[]> {
  const space = await createSearchSpace(query, network, getRealtimeState);
  const isWalkable = query.walkingRoute !== null;
  const coverage = {
    hasStreetsAtOrigin:
      isWalkable || (await routing.hasStreetsAt(query.origin)),
    hasStreetsAtEnd:
      isWalkable || (await routing.hasStreetsAt(query.destination)),
  };
  const walkTable = createWalkTable(query, network, coverage);
  const bounds = computeSearchBounds(query, space, walkTable.getWalk);
  const planner = {
    query,
    space,
    bounds,
    routing,
    coverage,
    walkTable,
    startDelaySec: 0,
  };
  const journeys = await findRoutedJourneys(planner);
  const results = journeys.map(journey => advanceConnections(planner, journey));
  if (results.length === 1 && query.maxJourneyCount > 1) {
    for (const journey of await findFallbackJourneys(planner, results[0])) {
      results.push(advanceConnections(planner, journey));
    }
  }
  return results.map(journey => describeJourney(journey, planner));
}
