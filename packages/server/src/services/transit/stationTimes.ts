// The time that a passenger needs inside a station. An infinite time means that there is no usable way.

import {
  getDistanceM,
  WALKING_SPEED_MPS,
  type RoutePreferences,
} from '@shoreline/shared';
import { getStation } from './network/stops';
import type { Door, Stop } from './network/types';
import { isInsideStation } from './stationAccess';

/** Time for stairs and fare gates between a door and a platform. */
const STATION_TRAVERSAL_SEC = 120;
/** The typical ratio of a walk between two platforms to the straight line. */
const PASSAGE_DETOUR_FACTOR = 1.3;

/** Returns the time from `entrance` to `platform`, or from the best entrance when it is undefined. */
export function getEnteringSec(
  platform: Stop,
  entrance: Door | undefined,
  { walkingPace }: RoutePreferences
): number {
  if (!isInsideStation(platform)) return 0;
  const distanceM = entrance ? getDistanceM(entrance, platform) : 0;
  return STATION_TRAVERSAL_SEC + distanceM / WALKING_SPEED_MPS[walkingPace];
}

/** Returns the time from `platform` to `exit`, or to the best exit when it is undefined. */
export function getLeavingSec(
  platform: Stop,
  exit: Door | undefined,
  preferences: RoutePreferences
): number {
  return getEnteringSec(platform, exit, preferences);
}

/** Returns the time between two platforms, or null when the way between them leads over the street. */
export function getChangingSec(
  fromPlatform: Stop,
  toPlatform: Stop,
  { walkingPace }: RoutePreferences
): number | null {
  const isIndoor =
    getStation(fromPlatform) === getStation(toPlatform) &&
    isInsideStation(fromPlatform) &&
    isInsideStation(toPlatform);
  if (!isIndoor) return null;
  const distanceM =
    getDistanceM(fromPlatform, toPlatform) * PASSAGE_DETOUR_FACTOR;
  return distanceM / WALKING_SPEED_MPS[walkingPace];
}
