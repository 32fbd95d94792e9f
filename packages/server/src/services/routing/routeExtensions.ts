// Removes from routes the content of each extension that the client does not support.

import {
  ROUTE_EXTENSIONS,
  type Feature,
  type Route,
  type RouteExtension,
  type RouteLabel,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';

const CORE_FEATURE_TYPES: Feature['type'][] = [
  'crossing',
  'intersection',
  'stairs',
  'elevator',
  'entrance',
];
const JOURNEY_LABELS: RouteLabel[] = [
  'no_changes',
  'fewest_changes',
  'earliest_arrival',
  'latest_departure',
];

function removeHazardFeatures(route: Route): Route {
  return {
    ...route,
    steps: route.steps.map(step => ({
      ...step,
      features: step.features.filter(({ type }) =>
        CORE_FEATURE_TYPES.includes(type)
      ),
    })),
    legs: route.legs?.map(leg =>
      leg.type === 'walk'
        ? { ...leg, route: removeHazardFeatures(leg.route) }
        : leg
    ),
  };
}

function removeJourneyLabels(route: Route): Route {
  const labels = route.labels.filter(label => !JOURNEY_LABELS.includes(label));
  return { ...route, labels };
}

function isFullyGuided({ legs = [] }: Route): boolean {
  return legs.every(
    leg =>
      leg.type !== 'ride' ||
      (leg.unguidedAccessM ?? leg.unguidedEndM) === undefined
  );
}

const REMOVER_BY_EXTENSION: Record<
  RouteExtension,
  (routes: Route[]) => Route[]
> = {
  hazard_features: routes => routes.map(removeHazardFeatures),
  journey_labels: routes => routes.map(removeJourneyLabels),
  unguided_walks: routes => routes.filter(isFullyGuided),
};

/** Throws `outside_coverage` when every route needs an extension that is not in `extensions`. */
export function restrictRoutes(routes: Route[], extensions: string[]): Route[] {
  const [firstRoute, ...otherRoutes] = ROUTE_EXTENSIONS.filter(
    name => !extensions.includes(name)
  ).reduce(
    (keptRoutes, name) => REMOVER_BY_EXTENSION[name](keptRoutes),
    routes
  );
  if (!firstRoute) {
    throw new ApiError(
      'outside_coverage',
      'Every route leaves the street map, and extensions lacks "unguided_walks"'
    );
  }
  const labels: RouteLabel[] =
    firstRoute.labels.length > 0 ? firstRoute.labels : ['recommended'];
  return [{ ...firstRoute, labels }, ...otherRoutes];
}
