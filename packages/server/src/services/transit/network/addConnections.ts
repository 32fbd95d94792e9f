// Precomputes where a passenger can change from one trip to another.

import { setImmediate } from 'node:timers/promises';
import { getDistanceM } from '@shoreline/shared';
import type { InSeatLinks } from '../../../db/tables/feedRecords';
import type { Feed, Pattern, ScheduledTrip, TransitNetwork } from './types';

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

function addLinkedPatterns(pattern: Pattern): void {
  const trips = pattern.trips.filter(trip => trip.linkedTripIds);
  for (const link of ['previous', 'next'] as const) {
    const linkedTrips = trips.flatMap(trip => listLinkedTrips(trip, link));
    pattern.linkedPatterns[link] = [
      ...new Set(linkedTrips.map(trip => trip.pattern)),
    ];
  }
}

/** Sets the `neighbors` of each stop and the `linkedPatterns` of each pattern. */
export async function addConnections(network: TransitNetwork): Promise<void> {
  for (const feed of network.feeds) {
    listPatterns(feed).forEach(addLinkedPatterns);
    for (const center of feed.stopById.values()) {
      if (center.index % STOP_BATCH_SIZE === 0) await setImmediate();
      if (center.kind !== 'stop') continue;
      center.neighbors = network
        .findNearbyPlatforms(center, MAX_TRANSFER_DISTANCE_M)
        .map(stop => ({
          stop,
          distanceM: Math.floor(getDistanceM(center, stop)),
        }));
    }
  }
}
