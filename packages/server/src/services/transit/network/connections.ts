// Precomputes where a passenger can change from one trip to another.

import { setImmediate } from 'node:timers/promises';
import { getDistanceM } from '@shoreline/shared';
import type { InSeatLinks } from '../../../db/tables/feedRecords';
import type { RadiusSearch } from '../../regions/spatialIndex';
import type { Feed, Neighbors, Pattern, ScheduledTrip, Stop } from './types';

/** In a straight line. */
export const MAX_TRANSFER_DISTANCE_M = 300;
/** Other requests run between batches, so a large feed does not block the event loop. */
const STOP_BATCH_SIZE = 200;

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
  findNearbyPlatforms: RadiusSearch<Stop>
): Promise<Neighbors> {
  const firstEdges = [0];
  const stopIndexes: number[] = [];
  const distancesM: number[] = [];
  for (const center of stops) {
    if (center.index % STOP_BATCH_SIZE === 0) await setImmediate();
    for (const stop of findNearbyPlatforms(center, MAX_TRANSFER_DISTANCE_M)) {
      stopIndexes.push(stop.index);
      distancesM.push(getDistanceM(center, stop));
    }
    firstEdges.push(stopIndexes.length);
  }
  return {
    firstEdgeByStop: Uint32Array.from(firstEdges),
    stopIndexByEdge: Uint32Array.from(stopIndexes),
    distanceMByEdge: Uint16Array.from(distancesM),
  };
}
