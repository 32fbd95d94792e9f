// Constructs each status of a ride.

import { getDistanceM, isPathMapped, type RideLeg } from '@shoreline/shared';
import type { EventTime } from '../transition';
import { estimatePosition } from './position/estimator';
import { getStopRadiusM } from './position/stopZones';
import { DWELL_MS } from './position/timeline';
import type { Observation, RideTrip } from './position/types';
import { detachTrip, toLiveTrip, toRideTrip } from './rideTrip';
import { findCallIndex, hasEndedAtPlannedStop, isWaiting } from './selectors';
import { listCountedCalls } from './stages';
import type {
  AlightedRide,
  ArrivedRide,
  Introduction,
  LookupReason,
  OnboardRide,
  RideBase,
  RideExit,
  RidePlan,
  RideState,
  WaitingRide,
} from './types';

/** The longest time that speech waits for a poll or a lookup. */
export const RESPONSE_TIMEOUT_MS = 4000;
const MIN_ENTRANCE_TO_PLATFORM_MS = 60_000;
const REVISABLE_DURATION_MS = 5 * 60_000;

/** Returns the fields that all statuses share, with a log that holds only `introduction` and the spoken alerts. */
function createBase(
  ride: RideBase,
  introduction: Introduction | null,
  silentUntilMs = 0
): RideBase {
  return {
    plan: ride.plan,
    trip: ride.trip,
    boardingIndex: ride.boardingIndex,
    destinationIndex: ride.destinationIndex,
    motion: ride.motion,
    observation: ride.observation,
    isLineIdentified: ride.isLineIdentified,
    log: {
      pendingIntroduction: introduction,
      silentUntilMs,
      alertIds: ride.log.alertIds,
    },
  };
}

function createSegment(trip: RideTrip, leg: RideLeg) {
  return {
    trip,
    boardingIndex: findCallIndex(trip, leg.fromStopSequence),
    destinationIndex: findCallIndex(trip, leg.toStopSequence),
  };
}

export function enterWaiting(
  ride: RideBase,
  introduction: Introduction,
  readyAtMs: number
): WaitingRide {
  return {
    ...createBase(ride, introduction),
    status: 'waiting',
    observation: null,
    isLineIdentified: false,
    readyAtMs,
    disruption: null,
    offer: null,
  };
}

export interface RideStart extends Pick<RidePlan, 'legIndex' | 'walkOrigin'> {
  leg: RideLeg;
}

export function createRideState(
  { leg, ...start }: RideStart,
  { nowMs, wallTimeMs }: EventTime
): WaitingRide {
  const { entranceName, exitName, unguidedAccessM } = leg;
  const segment = createSegment(toRideTrip(leg.trip), leg);
  const stop = leg.trip.calls[segment.destinationIndex];
  const accessMs = entranceName ? MIN_ENTRANCE_TO_PLATFORM_MS : 0;
  return {
    ...segment,
    status: 'waiting',
    plan: {
      ...start,
      stop,
      // The station steps name their own entrance.
      entranceName: isPathMapped(leg.accessPath) ? undefined : entranceName,
      exitName,
      unguidedAccessM,
      isObsolete: false,
    },
    motion: null,
    observation: null,
    log: {
      pendingIntroduction: 'summary',
      silentUntilMs: nowMs + RESPONSE_TIMEOUT_MS,
      alertIds: [],
      areStopFactsPending: true,
    },
    // A vehicle that is due can still be caught during its dwell.
    readyAtMs: wallTimeMs + accessMs - DWELL_MS,
    disruption: null,
    offer: null,
  };
}

/** Waits for `leg`, another departure between the same stops. */
export function followLeg(
  ride: RideState,
  leg: RideLeg,
  time: EventTime
): WaitingRide {
  return enterWaiting(
    { ...ride, ...createSegment(toLiveTrip(leg.trip, time), leg) },
    'summary',
    isWaiting(ride) ? ride.readyAtMs : time.wallTimeMs
  );
}

/** Only an assumed boarding keeps the tracked vehicle. Any other has to identify its own. */
export function enterOnboard(
  ride: RideBase,
  introduction: Introduction | null,
  observation: Observation,
  lookupReason: LookupReason | null,
  time: EventTime
): OnboardRide {
  const silentUntilMs = lookupReason ? time.nowMs + RESPONSE_TIMEOUT_MS : 0;
  const isAssumed = observation.source === 'schedule';
  const evidence = {
    ...createBase(ride, introduction, silentUntilMs),
    observation,
    trip: isAssumed ? ride.trip : detachTrip(ride.trip),
    tripMatch: isAssumed ? 'likely' : 'none',
  } as const;
  return {
    ...evidence,
    status: 'onboard',
    lookupReason,
    position: estimatePosition(evidence, ride.motion, time),
    stage: listCountedCalls(evidence).length,
    stageSinceMs: time.nowMs,
    diversion: null,
    warning: null,
    question: null,
  };
}

export function enterAlighted(
  ride: RideBase,
  estimatedOffsetM: number
): AlightedRide {
  return {
    ...createBase(ride, 'summary'),
    status: 'alighted',
    estimatedOffsetM,
  };
}

export function enterArrived(
  ride: RideBase,
  exit: RideExit,
  nowMs: number
): ArrivedRide {
  const { plan, trip } = ride;
  const { fixPoint } = exit;
  const arrivedRide: ArrivedRide = {
    ...createBase(ride, 'summary'),
    status: 'arrived',
    exit,
    revisableUntilMs: nowMs + REVISABLE_DURATION_MS,
  };
  const isAtOtherExit =
    fixPoint !== null &&
    [plan.stop, plan.walkOrigin ?? plan.stop].every(
      point => getDistanceM(point, fixPoint) > getStopRadiusM(trip)
    );
  return isAtOtherExit || !hasEndedAtPlannedStop(arrivedRide)
    ? { ...arrivedRide, plan: { ...plan, isObsolete: true } }
    : arrivedRide;
}
