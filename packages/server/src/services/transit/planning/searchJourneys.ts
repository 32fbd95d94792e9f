// A multi-criteria A* search for the journeys that are best in time, penalty and ride count.

import { WALKING_SPEED_MPS } from '@shoreline/shared';
import type { Stop } from '../network/types';
import {
  getMaxCostSec,
  getMaxElapsedSec,
  getMinTransferPenaltySec,
  MAX_EXTRA_COST_SEC,
  meetsOfferCriteria,
  TRANSFER_MARGIN_SEC,
} from './journeyRules';
import type { LowerBounds } from './lowerBounds';
import { scanRuns, type RunScan } from './scanRuns';
import { DIRECTION_BY_TIME_TYPE } from './searchDirection';
import { LabelStore, type Label } from './searchLabels';
import type { SearchSpace } from './searchSpace';
import type { GetWalk, Journey, JourneyQuery } from './types';

export interface SearchInput {
  query: JourneyQuery;
  space: SearchSpace;
  bounds: LowerBounds;
  getWalk: GetWalk;
  /** The passenger starts this long after `departAt`, or ends this long before `arriveBy`. */
  startDelaySec: number;
}

interface Search extends RunScan, Pick<SearchInput, 'query' | 'getWalk'> {
  journeys: Journey[];
}

function traceJourney({ direction }: Search, lastLabel: Label): Journey {
  const legs = [];
  for (
    let label: Label | null = lastLabel;
    label?.leg;
    label = label.previous
  ) {
    legs.push(label.leg);
  }
  if (direction.sign > 0) legs.reverse();
  return {
    rides: legs.filter(leg => 'runs' in leg),
    walks: legs.filter(leg => 'status' in leg),
    elapsedSec: lastLabel.elapsedSec,
    costSec: lastLabel.elapsedSec + lastLabel.penaltySec,
  };
}

/** Extends `previous` by the walk between two stops. Null stands for the source or the target. */
function addWalk(
  search: Search,
  previous: Label,
  fromStop: Stop | null,
  toStop: Stop | null
): void {
  const { query, space, labels } = search;
  const leg = search.getWalk(fromStop, toStop);
  if (!leg) return;
  const node = toStop?.index ?? space.targetNode;
  const elapsedSec = previous.elapsedSec + leg.requiredSec;
  const penaltySec = previous.penaltySec + leg.penaltySec;
  const { rideCount } = previous;
  if (!labels.isImprovement(node, elapsedSec, penaltySec, rideCount)) return;
  const label = { node, elapsedSec, penaltySec, rideCount, leg, previous };
  if (!toStop) {
    const journey = traceJourney(search, label);
    if (!meetsOfferCriteria(journey, query.walkingRoute)) return;
    search.journeys.push(journey);
    labels.maxCostSec = Math.min(
      labels.maxCostSec,
      journey.costSec + (query.maxJourneyCount > 1 ? MAX_EXTRA_COST_SEC : 0)
    );
  }
  labels.addLabel(label);
}

/** Tests each transfer with its straight line first, which avoids creating most walks. */
function addWalksFromExit(search: Search, label: Label): void {
  const { labels, query, space, direction } = search;
  const {
    firstEdgeByStop,
    stopIndexByEdge,
    distanceMByEdge,
    isUnguidedByEdge,
  } = space.neighbors;
  const stopIndex = label.node - space.firstExitNode;
  const stop = space.stops[stopIndex];
  if (space[direction.targetStops].has(stop))
    addWalk(search, label, stop, null);
  const speedMps = WALKING_SPEED_MPS[query.preferences.walkingPace];
  const endEdge = firstEdgeByStop[stopIndex + 1];
  for (let edge = firstEdgeByStop[stopIndex]; edge < endEdge; edge++) {
    const walkSec = Math.floor(distanceMByEdge[edge] / speedMps);
    const isImprovement = labels.isImprovement(
      stopIndexByEdge[edge],
      label.elapsedSec + walkSec + TRANSFER_MARGIN_SEC,
      label.penaltySec +
        getMinTransferPenaltySec(walkSec, isUnguidedByEdge[edge]),
      label.rideCount
    );
    if (isImprovement)
      addWalk(search, label, stop, space.stops[stopIndexByEdge[edge]]);
  }
}

/** Returns the best journey that meets the offer criteria and the candidates for its alternatives, in order of cost. */
export function searchJourneys(input: SearchInput): Journey[] {
  const { query, space } = input;
  const direction = DIRECTION_BY_TIME_TYPE[query.time.type];
  const labels = new LabelStore(
    space,
    input.bounds,
    getMaxElapsedSec(query),
    getMaxCostSec(query)
  );
  const search: Search = {
    query,
    space,
    direction,
    labels,
    getWalk: direction.orientWalks(input.getWalk),
    startSec: query.time.epochSec,
    entriesBySequence: new Map(),
    journeys: [],
  };
  // The bounds precede the routing of walks. If every final walk has failed since, the search would cover the whole network.
  const targetStops = [...space[direction.targetStops]];
  if (!targetStops.some(stop => search.getWalk(stop, null))) return [];
  const source: Label = {
    node: -1,
    elapsedSec: input.startDelaySec,
    penaltySec: 0,
    rideCount: 0,
    leg: null,
    previous: null,
  };
  for (const stop of space[direction.sourceStops])
    addWalk(search, source, null, stop);
  labels.expandLabels(label => {
    if (label.node < space.firstExitNode) scanRuns(search, label);
    else if (label.node < space.targetNode) addWalksFromExit(search, label);
  });
  return search.journeys.sort(
    (first, second) => first.costSec - second.costSec
  );
}
