import type { RideLeg, Trip } from '@shoreline/shared';
import { listRemainingCalls } from './calls';
import { recordVehiclePosition } from './measurements';
import { hasRealtimeData, mergeTrip, toRideTrip } from './timeline';
import type { RidePlan, RideState, Update } from './types';

/** The longest wait for the first poll and fix, before which the cached trip can be outdated. */
export const INTRODUCTION_TIMEOUT_MS = 4000;
const MIN_ENTRANCE_TO_PLATFORM_MS = 60_000;

export function createRideState(
  { leg, walkOrigin }: RidePlan,
  nowMs: number
): RideState {
  const trip = toRideTrip(leg.trip);
  const findCallIndex = (stopSequence: number) =>
    trip.calls.findIndex(call => call.stopSequence === stopSequence);
  const boardingIndex = findCallIndex(leg.fromStopSequence);
  const destinationIndex = findCallIndex(leg.toStopSequence);
  return {
    status: 'waiting',
    trip,
    boardingIndex,
    destinationIndex,
    entranceName: leg.entranceName,
    exitName: leg.exitName,
    walkOrigin,
    isTripIdentified: true,
    predictedAtMs: null,
    hasReachedStop: false,
    readyAtMs: nowMs + (leg.entranceName ? MIN_ENTRANCE_TO_PLATFORM_MS : 0),
    isBoardingConfirmed: false,
    disruption: null,
    nextLeg: null,
    lookupFailure: null,
    motion: null,
    vehicleMeasurement: null,
    userMeasurement: null,
    progress: boardingIndex,
    source: 'schedule',
    remainingStops: listRemainingCalls({
      trip,
      progress: boardingIndex,
      destinationIndex,
    }).length,
    introductionDueAtMs: nowMs + INTRODUCTION_TIMEOUT_MS,
    announcedDepartureMs: trip.calls[boardingIndex].departureMs,
    announcedStopCount: null,
    lastAlertAtMs: 0,
    notices: [],
    spokenServiceAlertIds: [],
    warning: null,
    resumableUntilMs: 0,
  };
}

/** Applies `trip`, which the API has just returned. */
export function applyTrip(update: Update, trip: Trip): void {
  const { state, nowMs } = update;
  if (!state.isTripIdentified || trip.tripId !== state.trip.tripId) return;
  state.trip = mergeTrip(state.trip, trip);
  if (hasRealtimeData(trip)) state.predictedAtMs = nowMs;
  if (trip.vehicle) recordVehiclePosition(update, trip.vehicle);
}

/** Waits for `leg`, another departure between the same stops. */
export function replaceLeg(update: Update, leg: RideLeg): void {
  const { state, nowMs } = update;
  const {
    walkOrigin,
    exitName,
    motion,
    hasReachedStop,
    readyAtMs,
    spokenServiceAlertIds,
  } = state;
  Object.assign(state, createRideState({ leg, walkOrigin }, nowMs), {
    exitName,
    motion,
    hasReachedStop,
    readyAtMs,
    spokenServiceAlertIds,
    introductionDueAtMs: nowMs,
  } satisfies Partial<RideState>);
  applyTrip(update, leg.trip);
}
