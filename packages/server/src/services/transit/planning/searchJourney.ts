// A round-based search (as in RAPTOR) with two rounds: direct rides, then one transfer.

import { listBoardingCalls } from '../liveTimetable';
import type { Call, Stop } from '../network/types';
import {
  getBoardingSec,
  getExpectedArrivalSec,
  isCallCancelled,
} from '../runs';
import {
  getMaxDurationSec,
  getRequiredSec,
  meetsOfferCriteria,
} from './journeyRules';
import type { SearchSpace } from './searchSpace';
import type { GetWalk, Journey, JourneyQuery, Ride, Walk } from './types';

const TRANSFER_PENALTY_SEC = 600;

/** The best known way to a stop. */
interface Label {
  rides: Ride[];
  timeSec: number;
  walkedM: number;
  /** Added to `timeSec` to rank labels: each second on foot counts twice, and a transfer has a penalty. */
  penaltySec: number;
}

interface BoardingLabel extends Label {
  accessWalk: Walk;
}

interface Search {
  query: JourneyQuery;
  space: SearchSpace;
  getWalk: GetWalk;
  deadlineSec: number;
  bestJourney: Journey | null;
  bestCostSec: number;
}

function getCostSec(label: Label | undefined): number {
  return label ? label.timeSec + label.penaltySec : Infinity;
}

function addWalk(label: Label, walk: Walk): BoardingLabel {
  const isTransfer = walk.fromStop !== null && walk.toStop !== null;
  return {
    rides: label.rides,
    timeSec: label.timeSec + getRequiredSec(walk),
    walkedM: label.walkedM + walk.distanceM,
    penaltySec:
      label.penaltySec +
      walk.durationSec +
      (isTransfer ? TRANSFER_PENALTY_SEC : 0),
    accessWalk: walk,
  };
}

/** Returns the stops at which a passenger can board after one more walk. A null key is the origin. */
function expandWalks(
  search: Search,
  arrivals: Map<Stop | null, Label>
): Map<Stop, BoardingLabel> {
  const boardings = new Map<Stop, BoardingLabel>();
  for (const [fromStop, arrival] of arrivals) {
    if (getCostSec(arrival) + TRANSFER_PENALTY_SEC >= search.bestCostSec)
      continue;
    const toStops = fromStop
      ? search.space.listTransferStops(fromStop)
      : search.space.originStops;
    for (const toStop of toStops) {
      const walk = search.getWalk(fromStop, toStop);
      const boarding = walk && addWalk(arrival, walk);
      if (
        boarding &&
        getCostSec(boarding) < getCostSec(boardings.get(toStop))
      ) {
        boardings.set(toStop, boarding);
      }
    }
  }
  return boardings;
}

/** Improves `arrivals` with the stops that are reached by boarding at `fromCall`. */
function expandRide(
  search: Search,
  boarding: BoardingLabel,
  fromCall: Call,
  arrivals: Map<Stop, Label>
): void {
  const { accessWalk, walkedM, penaltySec } = boarding;
  const realtime = search.space.getRealtime(fromCall.stop);
  const toCalls =
    boarding.rides.length === 0
      ? fromCall.pattern.calls
      : search.space.listFinalCalls(fromCall.pattern);
  if ((toCalls.at(-1)?.index ?? 0) <= fromCall.index) return;

  for (const run of search.space.listBoardableRuns(
    fromCall,
    boarding.timeSec
  )) {
    const boardingSec = getBoardingSec(run, fromCall);
    for (const toCall of toCalls) {
      if (toCall.index <= fromCall.index) continue;
      if (!toCall.allowsDropOff || isCallCancelled(run, toCall)) continue;
      const timeSec = Math.max(boardingSec, getExpectedArrivalSec(run, toCall));
      if (timeSec > search.deadlineSec) break;
      if (timeSec + penaltySec >= getCostSec(arrivals.get(toCall.stop)))
        continue;
      const ride = { accessWalk, run, fromCall, toCall, realtime };
      const rides = [...boarding.rides, ride];
      arrivals.set(toCall.stop, { rides, timeSec, walkedM, penaltySec });
    }
  }
}

/** Returns the stops at which a passenger can arrive after one more ride. */
function expandRides(
  search: Search,
  boardings: Map<Stop, BoardingLabel>
): Map<Stop, Label> {
  const arrivals = new Map<Stop, Label>();
  for (const [stop, boarding] of boardings) {
    if (boarding.timeSec > search.deadlineSec) continue;
    if (getCostSec(boarding) >= search.bestCostSec) continue;
    for (const call of listBoardingCalls(
      stop,
      search.space.getRealtime(stop)
    )) {
      expandRide(search, boarding, call, arrivals);
    }
  }
  return arrivals;
}

function updateBestJourney(search: Search, arrivals: Map<Stop, Label>): void {
  const { departSec, walkingRoute } = search.query;
  for (const stop of search.space.destinationStops) {
    const arrival = arrivals.get(stop);
    const finalWalk = arrival && search.getWalk(stop, null);
    if (!finalWalk) continue;
    const end = addWalk(arrival, finalWalk);
    const totals = {
      durationSec: end.timeSec - departSec,
      walkedM: end.walkedM,
      rideCount: end.rides.length,
    };
    if (
      getCostSec(end) < search.bestCostSec &&
      meetsOfferCriteria(totals, walkingRoute)
    ) {
      search.bestCostSec = getCostSec(end);
      search.bestJourney = {
        rides: end.rides,
        finalWalk,
        arrivalSec: end.timeSec,
      };
    }
  }
}

/** Returns the lowest-cost journey that meets the offer criteria, with the walks from `getWalk`. */
export function searchJourney(
  query: JourneyQuery,
  space: SearchSpace,
  getWalk: GetWalk
): Journey | null {
  const search: Search = {
    query,
    space,
    getWalk,
    deadlineSec: query.departSec + getMaxDurationSec(query.walkingRoute),
    bestJourney: null,
    bestCostSec: Infinity,
  };

  function runRound(previousArrivals: Map<Stop | null, Label>) {
    const arrivals = expandRides(search, expandWalks(search, previousArrivals));
    updateBestJourney(search, arrivals);
    return arrivals;
  }

  const start = {
    rides: [],
    timeSec: query.departSec,
    walkedM: 0,
    penaltySec: 0,
  };
  const directArrivals = runRound(new Map([[null, start]]));
  runRound(directArrivals);
  return search.bestJourney;
}
