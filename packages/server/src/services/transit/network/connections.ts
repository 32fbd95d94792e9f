// Precomputes where a passenger can change from one trip to another.

import { getDistanceM } from '@shoreline/shared';
import type { InSeatLinks } from '../../../db/tables/feedRecords';
import { visitInSlices } from '../../../timeSlices';
import { containsCoordinates } from '../../regions/boundingBox';
import type { RadiusSearch } from '../../regions/spatialIndex';
import type { BoundingBox } from '../../regions/types';
import { getStation } from './stops';
import type { Feed, Neighbors, Pattern, ScheduledTrip, Stop } from './types';

/** In a straight line. */
export const MAX_TRANSFER_DISTANCE_M = 300;
/** Two stops farther apart than this can be on opposite sides of a street. */
export const SAME_POSITION_DISTANCE_M = 5;

export function listPatterns({ routeById }: Feed): Pattern[] {
  return [...routeById.values()].flatMap(route => route.patterns);
}

export function listLinkedTrips(
  { pattern, linkedTripIds }: ScheduledTrip,
  link: keyof InSeatLinks
): ScheduledTrip[] {
  return [...new Set(linkedTripIds?.[link])].flatMap(
    id => pattern.feed.tripsById.get(id) ?? []
  );
}

export function addLinkedPatterns(pattern: Pattern): void {
  const trips = pattern.trips.filter(trip => trip.linkedTripIds);
  for (const link of ['previous', 'next'] as const) {
    const linkedTrips = trips.flatMap(trip => listLinkedTrips(trip, link));
    pattern.linkedPatterns[link] = [
      ...new Set(linkedTrips.map(trip => trip.pattern)),
    ];
  }
}

export async function findNeighbors(
  stops: Stop[],
  findNearbyPlatforms: RadiusSearch<Stop>,
  streetBounds: BoundingBox
): Promise<Neighbors> {
  const firstEdges = [0];
  const stopIndexes: number[] = [];
  const distancesM: number[] = [];
  const unguidedFlags: boolean[] = [];
  await visitInSlices(stops, center => {
    for (const stop of findNearbyPlatforms(center, MAX_TRANSFER_DISTANCE_M)) {
      stopIndexes.push(stop.index);
      const distanceM = getDistanceM(center, stop);
      distancesM.push(distanceM);
      unguidedFlags.push(
        distanceM > SAME_POSITION_DISTANCE_M &&
          getStation(center) !== getStation(stop) &&
          ![center, stop].every(end => containsCoordinates(streetBounds, end))
      );
    }
    firstEdges.push(stopIndexes.length);
  });
  return {
    firstEdgeByStop: Uint32Array.from(firstEdges),
    stopIndexByEdge: Uint32Array.from(stopIndexes),
    distanceMByEdge: Uint16Array.from(distancesM),
    isUnguidedByEdge: Uint8Array.from(unguidedFlags, Number),
  };
}
