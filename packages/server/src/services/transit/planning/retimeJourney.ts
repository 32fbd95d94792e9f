// A search fixes one end of a journey in time. This moves the other rides, so that little time is spent at transfers.

import { getBoardingSec } from '../runs';
import type { TravelTime } from '../../routing/types';
import {
  getAlightingSec,
  getArrivalSec,
  getDepartureSec,
} from './journeyRules';
import { createZeroBounds } from './lowerBounds';
import { searchJourneys, type SearchInput } from './searchJourneys';
import type { Journey, Walk } from './types';

/** A later start keeps this much of the wait at each transfer, since a rare connection must survive a delay. */
const MAX_SPARE_SEC = 10 * 60;

type RetimingContext = Pick<SearchInput, 'query' | 'space'>;

/** Returns the journeys at `time` that use no walk but `walks`. */
function searchWithWalks(
  { query, space }: RetimingContext,
  walks: Walk[],
  time: TravelTime
): Journey[] {
  return searchJourneys({
    query: { ...query, time, walkingRoute: null },
    space,
    bounds: createZeroBounds(space),
    getWalk: (fromStop, toStop) =>
      walks.find(
        walk => walk.fromStop === fromStop && walk.toStop === toStop
      ) ?? null,
    startDelaySec: 0,
  });
}

/** Returns the wait after the walk at `index`, beyond its margin. It is 0 for the first and last walks. */
function getSpareSec({ rides, walks }: Journey, index: number): number {
  if (index === 0 || index === rides.length) return 0;
  const { runs, fromCall } = rides[index];
  const readySec = getAlightingSec(rides[index - 1]) + walks[index].requiredSec;
  return getBoardingSec(runs[0], fromCall) - readySec;
}

function findLatestDepartureSec(context: RetimingContext, journey: Journey) {
  const walks = journey.walks.map((walk, index) => ({
    ...walk,
    requiredSec:
      walk.requiredSec + Math.min(getSpareSec(journey, index), MAX_SPARE_SEC),
  }));
  const time = { type: 'arriveBy', epochSec: getArrivalSec(journey) } as const;
  return Math.max(
    ...[journey, ...searchWithWalks(context, walks, time)].map(getDepartureSec)
  );
}

/**
 * Returns a journey through the same stops that leaves late instead of waiting at a transfer, and
 * takes the first connection at each, so that a later one remains after a missed transfer.
 */
export function retimeJourney(
  context: RetimingContext,
  journey: Journey
): Journey {
  const departureSec = getDepartureSec(journey);
  const isForward = context.query.time.type === 'departAt';
  const maxSpareSec = isForward ? MAX_SPARE_SEC : 0;
  if (
    journey.rides.every(
      (_ride, index) => getSpareSec(journey, index) <= maxSpareSec
    )
  ) {
    return journey;
  }
  const epochSec = isForward
    ? findLatestDepartureSec(context, journey)
    : departureSec;
  return (
    searchWithWalks(context, journey.walks, {
      type: 'departAt',
      epochSec,
    }).find(candidate => getArrivalSec(candidate) <= getArrivalSec(journey)) ??
    journey
  );
}
