import {
  encodePolyline,
  projectCoordinates,
  SIGNAL_CONTROLS,
  toCoordinates,
  WALKING_SPEED_MPS,
  type CrossingFeature,
  type Feature,
  type WalkingRoute,
} from '@shoreline/shared';
import { sum } from 'd3-array';
import { randomUUID } from 'node:crypto';
import type { ProfiledPath } from '../search/alternatives';
import { findObstacle } from '../search/obstacles';
import { chooseRoadSides } from '../search/roadSides';
import type { RouteTarget } from '../search/routeTargets';
import type { WalkingRouteQuery } from '../types';
import type { WalkingNetwork } from '../walkingNetwork';
import { createArrival } from './arrival';
import { createFeatures } from './features';
import { findIntersections } from './intersections';
import { tracePathToFarCurb } from './routeEnd';
import { findStepPoints } from './stepPoints';
import { createSteps } from './steps';
import { findStretches } from './stretches';

const SIGNAL_DELAY_SEC = 25;

const DELAY_SEC_BY_FEATURE_TYPE: Partial<Record<Feature['type'], number>> = {
  crossing: 8,
  stairs: 15,
  elevator: 45,
  entrance: 5,
  cycleway_crossing: 3,
};

function getDelaySec(feature: Feature): number {
  return feature.type === 'crossing' &&
    SIGNAL_CONTROLS.includes(feature.control)
    ? SIGNAL_DELAY_SEC
    : (DELAY_SEC_BY_FEATURE_TYPE[feature.type] ?? 0);
}

function countCrossingsByControl(crossings: CrossingFeature[]) {
  const countByControl: WalkingRoute['crossingCountByControl'] = {
    audible_signal: 0,
    vibrating_signal: 0,
    signal: 0,
    marked: 0,
    unmarked: 0,
    unknown: 0,
  };
  for (const { control } of crossings) countByControl[control] += 1;
  return countByControl;
}

/** Returns the route without its text, and without `labels` and `viaName`, which depend on the routes returned with it. */
export function describeRoute(
  network: WalkingNetwork,
  { path: arcPath, profile }: ProfiledPath<RouteTarget>,
  { origin, destination, preferences }: WalkingRouteQuery
): WalkingRoute {
  const { graph } = network;
  const { source, target } = arcPath;
  const { path, crossings } = tracePathToFarCurb(
    network,
    chooseRoadSides(network, arcPath)
  );
  const surroundings = {
    path,
    crossings,
    intersections: findIntersections(network, path),
    stretches: findStretches(path),
  };
  const stepPoints = findStepPoints(surroundings, destination.name);
  const features = createFeatures(surroundings, stepPoints);
  const steps = createSteps(surroundings, stepPoints, features);
  const arrival = createArrival(graph, steps[steps.length - 1], target);
  const start = toCoordinates(source.door ?? origin);

  const walkingSec = path.lengthM / WALKING_SPEED_MPS[preferences.walkingPace];
  const delaySec = sum(features, getDelaySec);
  const crossingFeatures = features.filter(
    feature => feature.type === 'crossing'
  );
  return {
    id: randomUUID(),
    origin: start,
    destination: toCoordinates(destination),
    destPlaceId: destination.placeId,
    durationSec: Math.round(walkingSec + delaySec),
    distanceM: Math.round(path.lengthM),
    polyline: encodePolyline(path.vertices),
    steps,
    startObstacle: findObstacle(
      graph,
      projectCoordinates(graph.projection, start),
      source
    ),
    arrival,
    hasTransit: false,
    crossingCount: crossingFeatures.length,
    crossingCountByControl: countCrossingsByControl(crossingFeatures),
    stairsCount: features.filter(({ type }) => type === 'stairs').length,
    turnCount: stepPoints.filter(({ angleDeg }) => angleDeg !== 0).length,
    viaName: null,
    profile,
    labels: [],
  };
}
