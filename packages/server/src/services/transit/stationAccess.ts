// The street-level endpoints of a walk to or from a stop.

import type { StopFacts } from '@shoreline/shared';
import type { RouteDestination, RouteDoor } from '../routing/types';
import { getStation, getStopPlaceId } from './network/stops';
import type { Door, Stop } from './network/types';

export type DoorDirection = 'entranceIds' | 'exitIds';

/** A station's bus and tram stops are on the street, unless the feed's data puts them inside. */
export function isInsideStation(stop: Stop): boolean {
  if (stop.pathwayAccess && !stop.pathwayAccess.isStreetLevel) return true;
  return stop.hasRailService;
}

/** A feed that was imported without its pathways has only `pathwayAccess`. */
export function hasPathways({ id, feed, pathwayAccess }: Stop): boolean {
  return pathwayAccess !== null && feed.pathwaysByFromId.has(id);
}

/** Returns the facts of `stop` when it is one place to wait on the street. */
export function getStreetStopFacts(stop: Stop): StopFacts | undefined {
  const servedStops = [stop, ...stop.platforms].filter(
    ({ calls }) => calls.length > 0
  );
  return servedStops.length === 1 && !isInsideStation(servedStops[0])
    ? servedStops[0].facts
    : undefined;
}

/** Returns the doors that lead to or from `stop`: those that pathways connect, or else all of its station's. */
export function listDoors(stop: Stop, direction: DoorDirection): Door[] {
  if (stop.platforms.length > 0) {
    const doors = stop.platforms
      .filter(platform => platform.calls.length > 0)
      .flatMap(platform => listDoors(platform, direction));
    return doors.length > 0 ? [...new Set(doors)] : stop.entrances;
  }
  if (!isInsideStation(stop)) return [];
  return getStation(stop).entrances.filter(
    ({ id }) => stop.pathwayAccess?.[direction].includes(id) ?? true
  );
}

export function toStopDestination(
  stop: Stop,
  entrances: (Door & Partial<RouteDoor>)[] = listDoors(stop, 'entranceIds')
): RouteDestination {
  return {
    lat: stop.lat,
    lon: stop.lon,
    placeId: getStopPlaceId(stop),
    name: getStation(stop).name,
    entrances: entrances.map(({ lat, lon, costM }) => ({
      lat,
      lon,
      costM,
      isMain: false,
      doorType: null,
    })),
  };
}
