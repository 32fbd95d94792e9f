// The path and its duration inside a station: from pathways where the feed has
// them, and otherwise estimated. An infinite time means that there is no usable path.

import {
  getDistanceM,
  WALKING_SPEED_MPS,
  type RoutePreferences,
  type StationPath,
} from '@shoreline/shared';
import { least } from 'd3-array';
import { getGtfsId, getStation, getStationNames } from './network/stops';
import type { Door, Stop } from './network/types';
import {
  listPathwaySteps,
  searchPathways,
  type PathwayLabel,
} from './searchPathways';
import {
  hasPathways,
  isInsideStation,
  listDoors,
  type DoorDirection,
} from './stationAccess';

/** Time for stairs and fare gates between a door and a platform. */
const STATION_TRAVERSAL_SEC = 120;
/** The typical ratio of a walk between two platforms to the straight line. */
const PASSAGE_DETOUR_FACTOR = 1.3;

interface IndoorPath {
  durationSec: number;
  /** Absent when `durationSec` is an estimate. */
  label?: PathwayLabel;
  door?: Door;
}

/** Returns the path between `platform` and `door`, or its fastest door when that is undefined. Null for a stop on the street. */
export function findDoorPath(
  platform: Stop,
  direction: DoorDirection,
  door: Door | undefined,
  preferences: RoutePreferences
): IndoorPath | null {
  if (!isInsideStation(platform)) return null;
  if (!hasPathways(platform)) {
    const distanceM = door ? getDistanceM(door, platform) : 0;
    const walkingSec = distanceM / WALKING_SPEED_MPS[preferences.walkingPace];
    return { door, durationSec: STATION_TRAVERSAL_SEC + walkingSec };
  }
  const { feed, id } = platform;
  const doors = door ? [door] : listDoors(platform, direction);
  const paths = doors.map(candidate => {
    const label =
      direction === 'entranceIds'
        ? searchPathways(feed, candidate.id, id, preferences)
        : searchPathways(feed, id, candidate.id, preferences);
    const durationSec = label?.durationSec ?? Infinity;
    return { door: candidate, label, durationSec };
  });
  return least(paths, path => path.durationSec) ?? null;
}

/** Returns the path between two platforms, or null when it leads over the street. */
export function findTransferPath(
  fromPlatform: Stop,
  toPlatform: Stop,
  preferences: RoutePreferences
): IndoorPath | null {
  const platforms = [fromPlatform, toPlatform];
  const { feed } = fromPlatform;
  if (feed !== toPlatform.feed || !platforms.some(isInsideStation)) return null;
  const label = searchPathways(
    feed,
    fromPlatform.id,
    toPlatform.id,
    preferences
  );
  if (label) return { label, durationSec: label.durationSec };

  const isUnmappedPassage =
    getStation(fromPlatform) === getStation(toPlatform) &&
    platforms.every(isInsideStation) &&
    !platforms.every(hasPathways) &&
    !searchPathways(feed, fromPlatform.id, toPlatform.id, {
      ...preferences,
      avoidStairs: false,
    });
  if (!isUnmappedPassage) return null;
  const distanceM =
    getDistanceM(fromPlatform, toPlatform) * PASSAGE_DETOUR_FACTOR;
  return {
    durationSec: distanceM / WALKING_SPEED_MPS[preferences.walkingPace],
  };
}

/** Returns the time between `platform` and `door`, or its fastest door when that is undefined. */
export function getDoorSec(
  platform: Stop,
  direction: DoorDirection,
  door: Door | undefined,
  preferences: RoutePreferences
): number {
  return findDoorPath(platform, direction, door, preferences)?.durationSec ?? 0;
}

/** Returns the time between two platforms, or null when the path between them leads over the street. */
export function getTransferSec(
  fromPlatform: Stop,
  toPlatform: Stop,
  preferences: RoutePreferences
): number | null {
  const path = findTransferPath(fromPlatform, toPlatform, preferences);
  return path?.durationSec ?? null;
}

/** `platform` is that of the ride. A change starts at `startPlatform`, which can be in another station. */
export function toStationPath(
  type: StationPath['type'],
  platform: Stop,
  { label, durationSec }: IndoorPath,
  startPlatform = platform
): StationPath {
  return {
    type,
    station: getStationNames(startPlatform),
    platformId: getGtfsId(platform),
    steps: label ? listPathwaySteps(label) : [],
    durationSec: Math.round(durationSec),
  };
}
