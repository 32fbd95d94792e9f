// Resolves the places that a route request names.

import {
  createPlaneProjection,
  parseLocationId,
  toCoordinates,
  type Coordinates,
  type RouteRequest,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import { findNearestPoint } from '../regions/spatialIndex';
import { decodeOutline, isInsideOutline } from './search/outlines';
import type { RouteDestination } from './types';

export interface PlaceLookup {
  findDestination(
    placeId: string,
    origin: Coordinates
  ): Promise<RouteDestination | null>;
}

async function resolveDestination(
  places: PlaceLookup,
  { destPlaceId, destination, origin }: RouteRequest
): Promise<RouteDestination> {
  const place =
    destPlaceId && (await places.findDestination(destPlaceId, origin));
  if (place) return place;
  const point = destination ?? parseLocationId(destPlaceId ?? '');
  if (!point) {
    throw new ApiError(
      'not_found',
      `destPlaceId "${destPlaceId}" is unknown, and destination is absent`
    );
  }
  return {
    ...point,
    placeId: destPlaceId ?? null,
    name: null,
    entrances: [],
    site: { type: 'coordinates', streetNames: [], outlinePolylines: [] },
  };
}

/** A route to an entrance would lead a walker who is in the park out of it. */
function assertOutsidePark(
  origin: Coordinates,
  { site }: RouteDestination
): void {
  if (site?.type !== 'park') return;
  const outline = decodeOutline(
    createPlaneProjection(origin),
    site.outlinePolylines
  );
  if (isInsideOutline(outline, { eastM: 0, northM: 0 })) {
    throw new ApiError(
      'already_at_destination',
      'origin is inside the park of destPlaceId'
    );
  }
}

/** Returns the entrance of `originPlaceId` that is nearest to `destination`, a main one if any, or else `origin`. */
async function resolveOrigin(
  places: PlaceLookup,
  { origin, originPlaceId }: RouteRequest,
  destination: RouteDestination
): Promise<Coordinates> {
  const place =
    originPlaceId && (await places.findDestination(originPlaceId, origin));
  const entrances = place ? place.entrances : [];
  const mainEntrances = entrances.filter(({ isMain }) => isMain);
  return toCoordinates(
    findNearestPoint(mainEntrances, destination) ??
      findNearestPoint(entrances, destination) ??
      origin
  );
}

export async function resolveEndpoints(
  places: PlaceLookup,
  request: RouteRequest
) {
  const destination = await resolveDestination(places, request);
  const origin = await resolveOrigin(places, request, destination);
  assertOutsidePark(origin, destination);
  return { origin, destination };
}
