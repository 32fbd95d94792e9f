import type { Feature, StairsFeature } from '@shoreline/shared';
import { sum } from 'd3-array';
import { isForwardArm } from '../graph/edges';
import { createCrossingFeatures, groupConsecutive } from './crossingFeatures';
import { copyCrossing, type Crossing } from './findCrossings';
import { createHazardFeatures } from './hazards';
import type { Intersection } from './intersections';
import type { LandmarkContext } from './landmarks';
import type { StepPoint } from './stepPoints';
import {
  getPathPosition,
  getSpanLengthM,
  type WalkedEdge,
  type WalkedPath,
} from './walkedPath';

const MAX_LANDING_LENGTH_M = 4;
/** One intersection can be mapped as several nodes within this distance. */
const SAME_FEATURE_DISTANCE_M = 25;

function getIncline({ way, arm }: WalkedEdge): StairsFeature['incline'] {
  const incline = way.stairs?.incline;
  if (!incline) return null;
  return (incline === 'up') === isForwardArm(arm) ? 'up' : 'down';
}

function isSameStaircase(previous: WalkedEdge, edge: WalkedEdge): boolean {
  return (
    edge.startOffsetM - previous.endOffsetM <= MAX_LANDING_LENGTH_M &&
    getIncline(previous) === getIncline(edge) &&
    previous.way.stairs?.isEscalator === edge.way.stairs?.isEscalator &&
    previous.way.stairs?.hasHandrail === edge.way.stairs?.hasHandrail
  );
}

function createStairsFeatures(path: WalkedPath): Feature[] {
  const stairsEdges = path.edges.filter(
    edge => edge.way.stairs && getSpanLengthM(edge) > 0
  );
  return groupConsecutive(stairsEdges, isSameStaircase).map(edges => {
    const flights = [...new Set(edges.flatMap(({ way }) => way.stairs ?? []))];
    const stepCounts = flights.flatMap(flight => flight.stepCount ?? []);
    return {
      type: 'stairs',
      ...getPathPosition(path, edges[0].startOffsetM),
      note: '',
      incline: getIncline(edges[0]),
      stepCount: stepCounts.length === flights.length ? sum(stepCounts) : null,
      hasHandrail: flights[0].hasHandrail,
      isEscalator: flights[0].isEscalator,
    };
  });
}

function createElevatorFeatures(path: WalkedPath): Feature[] {
  const elevatorVisits = path.visits.filter(
    ({ attributes, outgoing }) =>
      outgoing.way.kind === 'elevator' || attributes?.isElevator
  );
  return groupConsecutive(
    elevatorVisits,
    (_previous, visit) => visit.incoming.way.kind === 'elevator'
  ).map(([{ offsetM }]) => ({
    type: 'elevator',
    ...getPathPosition(path, offsetM),
    note: '',
  }));
}

function createEntranceFeatures(path: WalkedPath): Feature[] {
  const features: Feature[] = [];
  for (const { attributes, offsetM } of path.visits) {
    const entrance = attributes?.entrance;
    if (!entrance || attributes.barrierType) continue;
    const position = getPathPosition(path, offsetM);
    features.push({ type: 'entrance', ...position, note: '', ...entrance });
  }
  return features;
}

/** Crossing the cross street, or turning onto it, already announces its intersection. */
function isAlreadyAnnounced(
  { offsetM, crossStreetNames }: Intersection,
  crossings: Crossing[],
  stepPoints: StepPoint[]
): boolean {
  for (const { way, startOffsetM } of crossings) {
    if (Math.abs(startOffsetM - offsetM) > SAME_FEATURE_DISTANCE_M) continue;
    if (crossStreetNames.some(name => name === way.name)) return true;
  }
  for (const { way, offsetM: stepOffsetM } of stepPoints) {
    if (Math.abs(stepOffsetM - offsetM) > SAME_FEATURE_DISTANCE_M) continue;
    if (crossStreetNames.every(name => name === way.name)) return true;
  }
  return false;
}

/** Cross streets come first. */
function listIntersectionNames(group: Intersection[]): string[] {
  const names = new Set<string>();
  for (const { crossStreetNames } of group) {
    for (const name of crossStreetNames) names.add(name);
  }
  const { walkedStreetName } = group[0];
  if (walkedStreetName !== null) names.add(walkedStreetName);
  return [...names];
}

function createIntersectionFeatures(
  { path, intersections, crossings }: LandmarkContext,
  stepPoints: StepPoint[]
): Feature[] {
  const passedIntersections = intersections.filter(
    intersection =>
      Math.round(intersection.offsetM) > 0 &&
      Math.round(path.lengthM - intersection.offsetM) > 0 &&
      !isAlreadyAnnounced(intersection, crossings, stepPoints)
  );
  return groupConsecutive(
    passedIntersections,
    (previous, { offsetM }) =>
      offsetM - previous.offsetM <= SAME_FEATURE_DISTANCE_M
  ).map(group => {
    const { lat, lon, offsetM } = getPathPosition(path, group[0].offsetM);
    const streetNames = listIntersectionNames(group);
    return { type: 'intersection', lat, lon, offsetM, note: '', streetNames };
  });
}

/** The near curb offset is an estimate, so it is clamped to the offset of the preceding turn. */
function startAfterTurn(crossing: Crossing, stepPoints: StepPoint[]): Crossing {
  const turn = stepPoints.findLast(
    ({ offsetM }) =>
      offsetM > crossing.startOffsetM && offsetM < crossing.nodeOffsetM
  );
  return turn
    ? copyCrossing(crossing, turn.offsetM, crossing.endOffsetM)
    : crossing;
}

/** Returns the features in walking order, with empty notes. */
export function createFeatures(
  surroundings: LandmarkContext,
  stepPoints: StepPoint[]
): Feature[] {
  const { path, crossings } = surroundings;
  const crossingFeatures = createCrossingFeatures(
    path,
    crossings.map(crossing => startAfterTurn(crossing, stepPoints))
  );
  return [
    ...crossingFeatures,
    ...createIntersectionFeatures(surroundings, stepPoints),
    ...createEntranceFeatures(path),
    ...createStairsFeatures(path),
    ...createElevatorFeatures(path),
    ...createHazardFeatures(path, crossings, crossingFeatures),
  ].sort((first, second) => first.offsetM - second.offsetM);
}
