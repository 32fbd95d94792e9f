import { randomUUID } from 'node:crypto';
import {
  crossingControlSchema,
  decodePolyline,
  encodePolyline,
  getDistanceM,
  listRidePoints,
  toCoordinates,
  type Coordinates,
  type Leg,
  type RideLeg,
  type Route,
  type Step,
  type WalkingRoute,
} from '@shoreline/shared';
import { pairs, sum } from 'd3-array';
import { writeRouteText } from '../../routing/describe/routeText';
import { describeJoinedTrip, getSequenceOffset } from '../inSeatTransfers';
import { formatTimestamp } from '../serviceDays';
import { describeAccess, describeExit } from './describeStations';
import { getArrivalSec, getDepartureSec } from './journeyRules';
import { getRealtime, type SearchSpace } from './searchSpace';
import type { EndCoverage, Journey, LiveQuery, Ride, Walk } from './types';

interface JourneyContext {
  query: LiveQuery;
  space: SearchSpace;
  coverage: EndCoverage;
}

function toWalkLegs({ route }: Walk): Leg[] {
  return route ? [{ type: 'walk', route }] : [];
}

function getUnguidedM({ status, distanceM }: Walk): number | undefined {
  return status === 'unguided' ? Math.round(distanceM) : undefined;
}

function toRideLeg(
  { runs, fromCall, toCall }: Ride,
  accessWalk: Walk,
  nextWalk: Walk,
  { query, space, coverage }: JourneyContext
): RideLeg {
  const segment = {
    fromStopSequence: fromCall.stopSequence,
    toStopSequence: toCall.stopSequence + sum(pairs(runs, getSequenceOffset)),
  };
  const endsBeyondStreets =
    !nextWalk.toStop &&
    !nextWalk.route &&
    (nextWalk.status === 'unguided' || !coverage.hasStreetsAtEnd);
  const realtime = getRealtime(space, fromCall.pattern);
  return {
    type: 'ride',
    trip: describeJoinedTrip(runs[0], realtime, segment),
    accessDurationSec: accessWalk.requiredSec,
    unguidedAccessM: getUnguidedM(accessWalk),
    unguidedEndM: endsBeyondStreets ? (getUnguidedM(nextWalk) ?? 0) : undefined,
    ...describeAccess(accessWalk, fromCall.stop, query),
    ...describeExit(nextWalk, toCall.stop, query),
    ...segment,
  };
}

function listLegs({ rides, walks }: Journey, context: JourneyContext): Leg[] {
  const legs = rides.flatMap((ride, index) => [
    ...toWalkLegs(walks[index]),
    toRideLeg(ride, walks[index], walks[index + 1], context),
  ]);
  return [...legs, ...toWalkLegs(walks[rides.length])];
}

function listLegPoints(leg: Leg): Coordinates[] {
  if (leg.type === 'walk') return decodePolyline(leg.route.polyline);
  return listRidePoints(leg);
}

function shiftStep(step: Step, index: number, startOffsetM: number): Step {
  return {
    ...step,
    index,
    offsetM: startOffsetM + step.offsetM,
    features: step.features.map(feature => ({
      ...feature,
      offsetM: startOffsetM + feature.offsetM,
    })),
  };
}

/** Returns one line through all legs, and the steps of the walks with offsets along it. */
function joinLegs(legs: Leg[]) {
  const points: Coordinates[] = [];
  const steps: Step[] = [];
  let lengthM = 0;

  function addPoint(point: Coordinates): void {
    lengthM += getDistanceM(points.at(-1) ?? point, point);
    points.push(point);
  }

  for (const leg of legs) {
    const [firstPoint, ...laterPoints] = listLegPoints(leg);
    addPoint(firstPoint);
    for (const step of leg.type === 'walk' ? leg.route.steps : []) {
      steps.push(shiftStep(step, steps.length, lengthM));
    }
    laterPoints.forEach(addPoint);
  }
  return { points, steps };
}

function sumWalks(walks: WalkingRoute[]) {
  return {
    distanceM: sum(walks, walk => walk.distanceM),
    crossingCount: sum(walks, walk => walk.crossingCount),
    crossingCountByControl: Object.fromEntries(
      crossingControlSchema.options.map(control => [
        control,
        sum(walks, walk => walk.crossingCountByControl[control]),
      ])
    ) as Route['crossingCountByControl'],
    stairsCount: sum(walks, walk => walk.stairsCount),
    turnCount: sum(walks, walk => walk.turnCount),
  };
}

/**
 * With `departAt`, `durationSec` counts from that time, so it includes the wait before leaving.
 * `labels` is empty, since labels compare the routes that are returned together.
 */
export function describeJourney(
  journey: Journey,
  context: JourneyContext
): Route {
  const { query } = context;
  const legs = listLegs(journey, context);
  const finalWalk = journey.walks[journey.rides.length];
  const departureSec = getDepartureSec(journey);
  const arrivalSec = getArrivalSec(journey);
  const startSec =
    query.time.type === 'departAt' ? query.time.epochSec : departureSec;
  const walks = legs.flatMap(leg => (leg.type === 'walk' ? leg.route : []));
  for (const walk of walks) writeRouteText(walk.steps, walk.arrival);
  const { points, steps } = joinLegs(legs);
  const destination = toCoordinates(query.destination);
  return {
    ...sumWalks(walks),
    id: randomUUID(),
    origin: toCoordinates(query.origin),
    destination,
    destPlaceId: query.destination.placeId,
    durationSec: arrivalSec - startSec,
    departAt: formatTimestamp(departureSec),
    arriveAt: formatTimestamp(arrivalSec),
    polyline: encodePolyline(points),
    steps,
    arrival: finalWalk.route?.arrival ?? {
      ...destination,
      side: null,
      distanceM: Math.round(
        getDistanceM(points[points.length - 1], destination)
      ),
      isEntranceMapped: false,
      doorType: null,
    },
    hasTransit: true,
    viaName: null,
    profile: query.profile,
    labels: [],
    legs,
  };
}
