// Announces each change of the stop count once, and the arrival.

import { joinSentences } from '../speech/speechText';
import { getDestinationCall } from './calls';
import {
  clearArrivalNotices,
  emitAlert,
  emitSpeech,
  recordNotice,
} from './effects';
import { getCurrentMotion } from './motion';
import { getExpectedArrivalMs, isProgressEstimated } from './progress';
import { formatProgressStatement } from './statements';
import type { Update } from './types';

export const ALERT_STOP_COUNT = 2;
const NEAR_ESTIMATE_LEAD_MS = 60_000;
const MIN_NEAR_ESTIMATE_INTERVAL_MS = 30_000;

/** Returns the correction, or the wording of an alert whose count was never observed. */
function formatPreface({
  state: { remainingStops, announcedStopCount, notices },
  format: { t },
}: Update): string {
  const previousCount = announcedStopCount ?? Infinity;
  if (remainingStops > previousCount) return t('ride.speech.correction');
  const needsCount =
    remainingStops <= 1 &&
    previousCount > ALERT_STOP_COUNT &&
    !notices.includes('oneStopRide');
  return joinSentences([
    needsCount ? t('ride.speech.stopCount', { count: 1 }) : null,
    remainingStops === 0 && previousCount > 1
      ? t('ride.speech.nextPreface')
      : null,
  ]);
}

function announceStopCount(update: Update): void {
  const { state, format } = update;
  const { remainingStops, announcedStopCount } = state;
  const text = formatProgressStatement(state, update, formatPreface(update));
  if (remainingStops > (announcedStopCount ?? Infinity))
    clearArrivalNotices(update);

  if (
    Math.min(remainingStops, announcedStopCount ?? Infinity) <= ALERT_STOP_COUNT
  ) {
    emitAlert(update, 'position', text);
  } else if (announcedStopCount === null || format.verbosity !== 'brief') {
    emitSpeech(update, 'position', text, { priority: 'status' });
  }
}

function announceArrival(update: Update): void {
  const { state, nowMs } = update;
  const hasVehicleLeft =
    (state.vehicleMeasurement?.progress ?? 0) > state.destinationIndex;
  const isPassing =
    (state.userMeasurement?.progress ?? 0) > state.destinationIndex &&
    getCurrentMotion(state, nowMs)?.isAtVehicleSpeed;
  if (hasVehicleLeft || isPassing || state.notices.includes('arrival')) return;
  if (
    recordNotice(
      update,
      isProgressEstimated(state, nowMs) ? 'estimatedArrival' : 'arrival'
    )
  ) {
    emitAlert(update, 'position', formatProgressStatement(state, update));
  }
}

/** Alerts by time when the position is too old to trigger the approach alert before the stop. */
function announceNearEstimate(update: Update): void {
  const { state, nowMs, format } = update;
  const hasRecentAlert =
    state.remainingStops <= ALERT_STOP_COUNT &&
    nowMs - state.lastAlertAtMs < MIN_NEAR_ESTIMATE_INTERVAL_MS;
  if (
    state.remainingStops === 0 ||
    hasRecentAlert ||
    !isProgressEstimated(state, nowMs)
  )
    return;
  if (
    getExpectedArrivalMs(state) - nowMs <= NEAR_ESTIMATE_LEAD_MS &&
    recordNotice(update, 'nearEstimate')
  ) {
    emitAlert(
      update,
      'position',
      format.t('ride.speech.nearEstimate', {
        name: getDestinationCall(state).name,
      })
    );
  }
}

export function announceProgress(update: Update): void {
  const { state } = update;
  if (getDestinationCall(state).isSkipped || state.notices.includes('passed'))
    return;
  if (state.progress === state.destinationIndex) announceArrival(update);
  else if (state.remainingStops !== state.announcedStopCount)
    announceStopCount(update);
  state.announcedStopCount = state.remainingStops;
  announceNearEstimate(update);
}
