// The parts of a ride leg that lie inside the stations at its two ends.

import type { RideLeg } from '@shoreline/shared';
import { getStation, getStopPlaceId } from '../network/stops';
import type { Stop } from '../network/types';
import { findTransferPath, findDoorPath, toStationPath } from '../stationTimes';
import type { LiveQuery, WalkPath } from './types';

/** `originPlaceId` names a platform when a journey is planned again inside a station. */
function findOriginPlatform(platform: Stop, { originPlaceId }: LiveQuery) {
  return getStation(platform).platforms.find(
    candidate => getStopPlaceId(candidate) === originPlaceId
  );
}

export function describeAccess(
  { fromStop, entrance }: WalkPath,
  platform: Stop,
  query: LiveQuery
): Pick<RideLeg, 'accessPath' | 'entranceName'> {
  const fromPlatform = fromStop ?? findOriginPlatform(platform, query);
  if (fromPlatform === platform) return {};
  const transferPath =
    fromPlatform && findTransferPath(fromPlatform, platform, query);
  if (transferPath) {
    return {
      accessPath: toStationPath('change', platform, transferPath, fromPlatform),
    };
  }
  const path = findDoorPath(platform, 'entranceIds', entrance, query);
  if (!path) return {};
  return {
    accessPath: toStationPath('enter', platform, path),
    entranceName: path.door?.name || undefined,
  };
}

export function describeExit(
  { toStop, exit }: WalkPath,
  platform: Stop,
  query: LiveQuery
): Pick<RideLeg, 'exitPath' | 'exitName'> {
  const staysInside =
    toStop === platform ||
    (toStop && findTransferPath(platform, toStop, query));
  const path = !staysInside && findDoorPath(platform, 'exitIds', exit, query);
  if (!path) return {};
  return {
    exitPath: toStationPath('leave', platform, path),
    exitName: path.door?.name || undefined,
  };
}
