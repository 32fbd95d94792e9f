// Offers and follows another departure after a disruption or a correction.

import { getDistanceM, type RideLeg } from '@shoreline/shared';
import { boardLaterTrip, boardUnknownTrip, returnToWaiting } from './boarding';
import { getBoardingCall, getLegDepartureMs } from './calls';
import { emitSpeech } from './effects';
import { getCurrentMotion } from './motion';
import { replaceLeg } from './rideState';
import { formatOffer } from './statements';
import { getStopRadii } from './tripMatching';
import type { LookupFailure, Update } from './types';
import { VEHICLE_SOON_LEAD_MS } from './waitingAnnouncements';

type LookupResult = RideLeg | LookupFailure;

function announceLookupFailure(update: Update, failure: LookupFailure): void {
  emitSpeech(update, 'offer', update.format.t(`ride.lookupFailure.${failure}`));
}

export function offerDeparture(update: Update, result: LookupResult): void {
  const { state, format } = update;
  if (!state.disruption) return;
  if (typeof result === 'string') {
    if (result === 'none') state.nextLeg = null;
    if (!state.nextLeg && !state.lookupFailure)
      announceLookupFailure(update, result);
    state.lookupFailure = result;
    return;
  }
  const isNewOffer = result.trip.tripId !== state.nextLeg?.trip.tripId;
  state.nextLeg = result;
  if (isNewOffer)
    emitSpeech(
      update,
      'offer',
      format.t('ride.speech.offer', { departure: formatOffer(result, update) })
    );
}

export function followDeparture(update: Update, result: LookupResult): void {
  if (typeof result !== 'string') {
    replaceLeg(update, result);
    return;
  }
  returnToWaiting(update);
  update.state.disruption ??= 'missed';
  update.state.lookupFailure = result;
  announceLookupFailure(update, result);
}

/** Staying at the stop accepts the offer, so that a journey needs no taps. */
export function acceptDueOffer(update: Update): void {
  const { state, nowMs } = update;
  if (
    !state.nextLeg ||
    getLegDepartureMs(state.nextLeg) - nowMs > VEHICLE_SOON_LEAD_MS
  )
    return;
  const motion = getCurrentMotion(state, nowMs);
  const isAwayFromStop =
    motion &&
    getDistanceM(motion.fix, getBoardingCall(state)) >
      getStopRadii(state.trip).exitM;
  if (!isAwayFromStop) replaceLeg(update, state.nextLeg);
}

export function boardLaterVehicle(update: Update, result: LookupResult): void {
  if (typeof result === 'string') {
    boardUnknownTrip(update);
    return;
  }
  replaceLeg(update, result);
  boardLaterTrip(update);
}
