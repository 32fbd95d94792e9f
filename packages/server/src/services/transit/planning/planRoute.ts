import type { Route } from '@shoreline/shared';
import type { TransitNetwork } from '../network/types';
import type { GetRealtimeState } from '../realtime/realtimeCache';
import { describeJourney } from './describeJourney';
import { routeWalk } from './routeWalk';
import { searchJourney } from './searchJourney';
import { createSearchSpace } from './searchSpace';
import type { Journey, JourneyQuery, Walk, WalkingRouter } from './types';
import { createWalkTable } from './walkTable';

const MAX_REFINEMENT_COUNT = 4;

interface PlanningDependencies {
  network: TransitNetwork;
  routing: WalkingRouter;
  getRealtimeState: GetRealtimeState;
}

function listEstimatedWalks({ rides, finalWalk }: Journey): Walk[] {
  return [...rides.map(ride => ride.accessWalk), finalWalk].filter(
    walk => walk.isEstimate
  );
}

/**
 * Routing every possible walk would be too slow. So each pass searches with
 * estimates and routes only the walks of its result, until a result contains no
 * estimate. The last pass uses routed walks alone.
 */
export async function planRoute(
  query: JourneyQuery,
  { network, routing, getRealtimeState }: PlanningDependencies
): Promise<Route | null> {
  const space = await createSearchSpace(query, network, getRealtimeState);
  const walkTable = createWalkTable(query, network.regionBounds);
  for (let passCount = 0; passCount < MAX_REFINEMENT_COUNT; passCount++) {
    const journey = searchJourney(query, space, walkTable.getWalk);
    if (!journey) return null;
    const estimates = listEstimatedWalks(journey);
    if (estimates.length === 0) return describeJourney(journey, query);
    for (const estimate of estimates) {
      const startSec =
        estimate === journey.finalWalk
          ? journey.arrivalSec - estimate.durationSec
          : query.departSec;
      walkTable.setRoutedWalk(
        estimate,
        await routeWalk(estimate, query, routing, startSec)
      );
    }
  }
  const journey = searchJourney(query, space, walkTable.getRoutedWalk);
  return journey && describeJourney(journey, query);
}
