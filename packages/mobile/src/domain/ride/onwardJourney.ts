// The rules for planning the rest of a journey again.

import {
  toCoordinates,
  type Coordinates,
  type Leg,
  type RideLeg,
  type Route,
  type StopCall,
} from '@shoreline/shared';
import { listRiddenCalls } from '../routes/rideTiming';
import {
  getBoardingCall,
  getExitCall,
  getLegDepartureMs,
  isSameStop,
} from './selectors';
import type { RideState } from './types';

interface ReplanOrigin {
  point: Coordinates;
  /** The stop at which the user is, when there is no fix. */
  call: StopCall | null;
}

export function getReplanOrigin(ride: RideState): ReplanOrigin {
  const hasArrived = ride.status === 'arrived';
  const fixPoint = ride.motion?.fix ?? (hasArrived ? ride.exit.fixPoint : null);
  if (fixPoint) return { point: toCoordinates(fixPoint), call: null };
  const call = (hasArrived && getExitCall(ride)) || getBoardingCall(ride);
  return { point: toCoordinates(call), call };
}

/** Returns true when the first ride of `legs` leaves before the walks that precede it can end. */
export function isConnectionMissed(legs: Leg[], wallTimeMs: number): boolean {
  let readyAtMs = wallTimeMs;
  for (const leg of legs) {
    if (leg.type === 'ride')
      return (
        getLegDepartureMs(leg) <
        readyAtMs + (leg.accessPath?.durationSec ?? 0) * 1000
      );
    if (leg.type === 'walk') readyAtMs += leg.route.durationSec * 1000;
  }
  return false;
}

function omitEntry({ accessPath, ...leg }: RideLeg): RideLeg {
  return {
    ...leg,
    accessPath: accessPath?.type === 'change' ? accessPath : undefined,
    entranceName: undefined,
    unguidedAccessM: undefined,
  };
}

/**
 * Returns the legs of the transit route, which the API offers only when it is better than walking.
 * A user inside the station of its first ride needs no walk to it.
 */
export function listOnwardLegs(routes: Route[], { call }: ReplanOrigin): Leg[] {
  const route = routes.find(({ hasTransit }) => hasTransit) ?? routes[0];
  const legs = route.legs ?? [{ type: 'walk', route }];
  const firstRide = legs.find(leg => leg.type === 'ride');
  return call && firstRide && isSameStop(listRiddenCalls(firstRide)[0], call)
    ? [omitEntry(firstRide), ...legs.slice(legs.indexOf(firstRide) + 1)]
    : legs;
}
