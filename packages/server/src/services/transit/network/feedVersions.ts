import { getServiceDay } from '../serviceDays';
import type { Feed, Stop } from './types';

/** Returns the version of `feed` that applies on the service day `day`. */
export function getVersionOnDay({ versions }: Feed, day: number): Feed {
  return (
    versions.findLast(version => version.firstServiceDay <= day) ?? versions[0]
  );
}

export function getVersionAt(feed: Feed, epochSec: number): Feed {
  return getVersionOnDay(feed, getServiceDay(epochSec, feed.timeZone));
}

export function isCurrentVersion(feed: Feed, nowSec: number): boolean {
  return getVersionAt(feed, nowSec) === feed;
}

/** Returns the stop `gtfsId` of each version of `feed`, starting with the version at `epochSec`. */
export function listStopVersions(
  feed: Feed,
  gtfsId: string,
  epochSec: number
): Stop[] {
  const stopId = gtfsId.slice(`${feed.name}:`.length);
  return [...new Set([getVersionAt(feed, epochSec), ...feed.versions])]
    .flatMap(version => version.stopById.get(stopId) ?? [])
    .filter(stop => stop.kind !== 'entrance');
}
