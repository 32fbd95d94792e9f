import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Route } from '@shoreline/shared';
import type { TransitNetwork } from '../network/types';
import { findOutages } from '../realtime/closures';
import type { GetRealtimeState } from '../realtime/realtimeCache';
import { describeJourney } from './describeJourney';
import {
  getAlightingSec,
  getArrivalSec,
  getDepartureSec,
  hasEstimate,
} from './journeyRules';
import { computeLowerBounds, narrowBounds } from './lowerBounds';
import { retimeJourney } from './retimeJourney';
import { routeWalk, type WalkContext } from './routeWalk';
import { searchJourneys, type SearchInput } from './searchJourneys';
import { createSearchSpace, getRealtime } from './searchSpace';
import { MIN_TIME_ADVANTAGE_SEC, selectJourneys } from './selectJourneys';
import type { Journey, JourneyQuery, LiveQuery, WalkingRouter } from './types';
import { createWalkTable, type WalkTable } from './walkTable';

const MAX_REFINEMENT_COUNT = 7;

interface PlanningDependencies {
  network: TransitNetwork;
  routing: WalkingRouter;
  getRealtimeState: GetRealtimeState;
}

interface Planner extends Omit<SearchInput, 'getWalk' | 'query'>, WalkContext {
  walkTable: WalkTable;
}

async function routeEstimatedWalks(
  planner: Planner,
  journey: Journey
): Promise<void> {
  const { walkTable } = planner;
  for (const [index, walk] of journey.walks.entries()) {
    const { fromStop, toStop } = walk;
    if (walkTable.getWalk(fromStop, toStop)?.status !== 'estimate') continue;
    const startSec =
      index === 0
        ? getDepartureSec(journey)
        : getAlightingSec(journey.rides[index - 1]);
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
  const { query, walkTable } = planner;
  for (let passCount = 0; ; passCount++) {
    const getWalk =
      passCount < MAX_REFINEMENT_COUNT
        ? walkTable.getWalk
        : walkTable.getFinishedWalk;
    const candidates = searchJourneys({ getWalk, ...planner });
    const journeys = selectJourneys(candidates, query.maxJourneyCount);
    // Without a walking route to limit the wait, a pass can cover the whole network.
    if (!query.walkingRoute && passCount === 0) {
      planner.bounds = narrowBounds(planner.bounds, planner.space, candidates);
    }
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

/** Returns up to `request.maxJourneyCount` journeys, recommended first. */
export async function planJourneys(
  request: JourneyQuery,
  { network, routing, getRealtimeState }: PlanningDependencies
): Promise<Route[]> {
  const space = await createSearchSpace(request, network, getRealtimeState);
  const query: LiveQuery = {
    getOutages: platform =>
      findOutages(
        getRealtime(space, platform).alerts,
        platform,
        space.fromSec,
        space.untilSec
      ),
    ...request,
  };
  const isWalkable = query.walkingRoute !== null;
  const coverage = {
    hasStreetsAtOrigin:
      isWalkable || (await routing.hasStreetsAt(query.origin)),
    hasStreetsAtEnd:
      isWalkable || (await routing.hasStreetsAt(query.destination)),
  };
  const walkTable = createWalkTable(query, network, coverage);
  const bounds = computeLowerBounds(query, space, walkTable.getWalk);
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
  const results = journeys.map(journey => retimeJourney(planner, journey));
  if (results.length === 1 && query.maxJourneyCount > 1) {
    for (const journey of await findFallbackJourneys(planner, results[0])) {
      results.push(retimeJourney(planner, journey));
    }
  }
  return results.map(journey => describeJourney(journey, planner));
}
