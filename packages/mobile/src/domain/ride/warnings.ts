// Detects, on board, that the ride will not end at the destination.

import { getDistanceM } from '@shoreline/shared';
import { detachFromTrip } from './boarding';
import { getDestinationCall, listRemainingCalls } from './calls';
import { clearArrivalNotices, emitAlert, recordNotice } from './effects';
import { hasVehicleLeftUser } from './measurements';
import { isRiding } from './motion';
import { updateProgress } from './progress';
import { formatWarning } from './statements';
import { getStopRadii, type TripMatch } from './tripMatching';
import type { Motion, RideCall, RideState, RideWarning, Update } from './types';

export function warnOnce(
  update: Update,
  type: RideWarning['type'],
  alternative?: RideCall
): void {
  const { state, format } = update;
  if (!recordNotice(update, type)) return;
  state.warning = {
    type,
    stopName: getDestinationCall(state).name,
    alternativeName: alternative?.name ?? null,
  };
  emitAlert(
    update,
    'warning',
    format.t('ride.speech.warning', formatWarning(state, state.warning, format))
  );
}

export function listAlightingCalls(
  { trip }: RideState,
  afterProgress: number
): RideCall[] {
  return trip.calls.filter(
    (call, index) =>
      index > afterProgress && call.allowsDropOff && !call.isSkipped
  );
}

/** Warns, and counts down to `alternative` when there is one. */
function redirectRide(
  update: Update,
  type: 'skipped' | 'passed',
  alternative: RideCall | undefined
): void {
  const { state } = update;
  warnOnce(update, type, alternative);
  if (!alternative) return;
  clearArrivalNotices(update);
  state.destinationIndex = state.trip.calls.indexOf(alternative);
  state.exitName = undefined;
  state.remainingStops = listRemainingCalls(state).length;
  updateProgress(update);
  // The warning of a passed stop already says that the alternative is next.
  state.announcedStopCount =
    type === 'passed' ? Math.max(1, state.remainingStops) : null;
}

export function checkServiceChanges(update: Update): void {
  const { state } = update;
  const destination = getDestinationCall(state);
  if (state.trip.isCancelled) {
    warnOnce(update, 'cancelled');
  } else if (destination.isSkipped) {
    const [nearestCall] = listAlightingCalls(state, state.progress).sort(
      (first, second) =>
        getDistanceM(first, destination) - getDistanceM(second, destination)
    );
    redirectRide(update, 'skipped', nearestCall);
  }
}

export function isRidingAwayFromDestination(
  state: RideState,
  motion: Motion
): boolean {
  return (
    isRiding(motion) &&
    getDistanceM(motion.fix, getDestinationCall(state)) >
      getStopRadii(state.trip).departureM + motion.fix.accuracyM
  );
}

export function isNearDestination(state: RideState, { fix }: Motion): boolean {
  return (
    state.remainingStops === 0 &&
    getDistanceM(fix, getDestinationCall(state)) <=
      getStopRadii(state.trip).exitM
  );
}

export function checkUserPosition(
  update: Update,
  motion: Motion,
  { progress, isOnLine }: TripMatch
): void {
  const { state } = update;
  if (isOnLine && state.warning?.type === 'offLine') state.warning = null;

  if (progress >= state.destinationIndex) {
    if (isRidingAwayFromDestination(state, motion))
      redirectRide(update, 'passed', listAlightingCalls(state, progress)[0]);
  } else if (!isOnLine && isRiding(motion)) {
    warnOnce(update, 'offLine');
  }
  // A subway's own position is more reliable than a phone's.
  if (
    state.trip.mode !== 'subway' &&
    !isNearDestination(state, motion) &&
    hasVehicleLeftUser(state, motion.fix, progress)
  ) {
    detachFromTrip(update);
    updateProgress(update);
    warnOnce(update, 'separated');
  }
}
