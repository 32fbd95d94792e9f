// The parts of a ride leg that lie inside the stations at its two ends.

import type { RideLeg } from '@shoreline/shared';
import { getStation, getStopPlaceId } from '../network/stops';
import type { Stop } from '../network/types';
import { findChangingWay, findDoorWay, toStationPath } from '../stationTimes';
import type { JourneyQuery, WalkPath } from './types';

/** `originPlaceId` names a platform when a journey is planned again inside a station. */
function findOriginPlatform(platform: Stop, { originPlaceId }: JourneyQuery) {
  return getStation(platform).platforms.find(
    candidate => getStopPlaceId(candidate) === originPlaceId
  );
}

export function describeAccess(
  { fromStop, entrance }: WalkPath,
  platform: Stop,
  query: JourneyQuery
): Pick<RideLeg, 'accessPath' | 'entranceName'> {
  const { preferences } = query;
  const fromPlatform = fromStop ?? findOriginPlatform(platform, query);
  if (fromPlatform === platform) return {};
  const changingWay =
    fromPlatform && findChangingWay(fromPlatform, platform, preferences);
  if (changingWay) {
    return {
      accessPath: toStationPath('change', platform, changingWay, fromPlatform),
    };
  }
  const way = findDoorWay(platform, 'entranceIds', entrance, preferences);
  if (!way) return {};
  return {
    accessPath: toStationPath('enter', platform, way),
    entranceName: way.door?.name || undefined,
  };
}

export function describeExit(
  { toStop, exit }: WalkPath,
  platform: Stop,
  { preferences }: JourneyQuery
): Pick<RideLeg, 'exitPath' | 'exitName'> {
  const staysInside =
    toStop === platform ||
    (toStop && findChangingWay(platform, toStop, preferences));
  const way =
    !staysInside && findDoorWay(platform, 'exitIds', exit, preferences);
  if (!way) return {};
  return {
    exitPath: toStationPath('leave', platform, way),
    exitName: way.door?.name || undefined,
  };
}
