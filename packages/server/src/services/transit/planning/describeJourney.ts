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
import { describeTrip } from '../describeTrip';
import { getRequiredSec } from './journeyRules';
import type { Journey, JourneyQuery, Ride, Walk } from './types';

function toWalkLegs({ route }: Walk): Leg[] {
  return route ? [{ type: 'walk', route }] : [];
}

function toRideLeg(ride: Ride, nextWalk: Walk): RideLeg {
  const segment = {
    fromStopSequence: ride.fromCall.stopSequence,
    toStopSequence: ride.toCall.stopSequence,
  };
  return {
    ...segment,
    type: 'ride',
    trip: describeTrip(ride.run, ride.realtime, segment),
    accessDurationSec: getRequiredSec(ride.accessWalk),
    entranceName: ride.accessWalk.entrance?.name || undefined,
    exitName: nextWalk.exit?.name || undefined,
  };
}

function listLegs({ rides, finalWalk }: Journey): Leg[] {
  const legs = rides.flatMap((ride, index) => [
    ...toWalkLegs(ride.accessWalk),
    toRideLeg(ride, rides.at(index + 1)?.accessWalk ?? finalWalk),
  ]);
  return [...legs, ...toWalkLegs(finalWalk)];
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
  const sum = (getValue: (walk: WalkingRoute) => number) =>
    walks.reduce((total, walk) => total + getValue(walk), 0);
  return {
    distanceM: sum(walk => walk.distanceM),
    crossingCount: sum(walk => walk.crossingCount),
    crossingCountByControl: Object.fromEntries(
      crossingControlSchema.options.map(control => [
        control,
        sum(walk => walk.crossingCountByControl[control]),
      ])
    ) as Route['crossingCountByControl'],
    stairsCount: sum(walk => walk.stairsCount),
    turnCount: sum(walk => walk.turnCount),
  };
}

/**
 * `durationSec` counts from the query's departure time, so it includes waiting.
 * `labels` is empty, since labels compare the routes that are returned together.
 */
export function describeJourney(journey: Journey, query: JourneyQuery): Route {
  const legs = listLegs(journey);
  const walks = legs.flatMap(leg => (leg.type === 'walk' ? leg.route : []));
  const { points, steps } = joinLegs(legs);
  const destination = toCoordinates(query.destination);
  return {
    ...sumWalks(walks),
    id: randomUUID(),
    origin: toCoordinates(query.origin),
    destination,
    destPlaceId: query.destination.placeId,
    durationSec: journey.arrivalSec - query.departSec,
    polyline: encodePolyline(points),
    steps,
    arrival: journey.finalWalk.route?.arrival ?? {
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
