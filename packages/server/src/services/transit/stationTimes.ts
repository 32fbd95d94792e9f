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
import type { Outages } from './realtime/closures';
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

export interface StationContext {
  preferences: RoutePreferences;
  getOutages(platform: Stop): Outages;
}

export interface IndoorPath extends Partial<Pick<Outages, 'headerByStepType'>> {
  durationSec: number;
  /** Absent when `durationSec` is an estimate. */
  label?: PathwayLabel;
  door?: Door;
}

export function getPathCostSec(path: IndoorPath | null): number {
  return (path?.durationSec ?? 0) + (path?.label?.outagePenaltySec ?? 0);
}

/** Returns the path between `platform` and `door`, or its best door when that is undefined. Null for a stop on the street. */
export function findDoorPath(
  platform: Stop,
  direction: DoorDirection,
  door: Door | undefined,
  { preferences, getOutages }: StationContext
): IndoorPath | null {
  if (!isInsideStation(platform)) return null;
  const { headerByStepType, closedDoorIds } = getOutages(platform);
  if (door && closedDoorIds.includes(door.id)) return { durationSec: Infinity };
  if (!hasPathways(platform)) {
    const distanceM = door ? getDistanceM(door, platform) : 0;
    const walkingSec = distanceM / WALKING_SPEED_MPS[preferences.walkingPace];
    return { door, durationSec: STATION_TRAVERSAL_SEC + walkingSec };
  }
  const { feed, id } = platform;
  const options = { preferences, headerByStepType };
  const doors = door
    ? [door]
    : listDoors(platform, direction).filter(
        item => !closedDoorIds.includes(item.id)
      );
  const paths = doors.map(candidate => {
    const label =
      direction === 'entranceIds'
        ? searchPathways(feed, candidate.id, id, options)
        : searchPathways(feed, id, candidate.id, options);
    const durationSec = label?.durationSec ?? Infinity;
    return { door: candidate, label, durationSec, headerByStepType };
  });
  return least(paths, getPathCostSec) ?? { durationSec: Infinity };
}

/** Returns the path between two platforms, or null when it leads over the street. */
export function findTransferPath(
  fromPlatform: Stop,
  toPlatform: Stop,
  { preferences, getOutages }: StationContext
): IndoorPath | null {
  const platforms = [fromPlatform, toPlatform];
  const { feed } = fromPlatform;
  if (feed !== toPlatform.feed || !platforms.some(isInsideStation)) return null;
  const headerByStepType = {
    ...getOutages(fromPlatform).headerByStepType,
    ...getOutages(toPlatform).headerByStepType,
  };
  const label = searchPathways(feed, fromPlatform.id, toPlatform.id, {
    preferences,
    headerByStepType,
  });
  if (label) return { label, durationSec: label.durationSec, headerByStepType };

  const isUnmappedPassage =
    getStation(fromPlatform) === getStation(toPlatform) &&
    platforms.every(isInsideStation) &&
    !platforms.every(hasPathways) &&
    !searchPathways(feed, fromPlatform.id, toPlatform.id, {
      preferences: { ...preferences, avoidStairs: false },
      headerByStepType,
    });
  if (!isUnmappedPassage) return null;
  const distanceM =
    getDistanceM(fromPlatform, toPlatform) * PASSAGE_DETOUR_FACTOR;
  return {
    durationSec: distanceM / WALKING_SPEED_MPS[preferences.walkingPace],
  };
}

/** `platform` is that of the ride. A change starts at `startPlatform`, which can be in another station. */
export function toStationPath(
  type: StationPath['type'],
  platform: Stop,
  { label, durationSec, headerByStepType }: IndoorPath,
  startPlatform = platform
): StationPath {
  return {
    type,
    station: getStationNames(startPlatform),
    platformId: getGtfsId(platform),
    steps: (label ? listPathwaySteps(label) : []).map(step => ({
      outageHeader: headerByStepType?.[step.type],
      ...step,
    })),
    durationSec: Math.round(durationSec),
  };
}
