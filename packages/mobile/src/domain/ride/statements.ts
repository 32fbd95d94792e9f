// The spoken descriptions of a ride.

import type { FormatContext, RideLeg } from '@shoreline/shared';
import { listRiddenCalls } from '../routes/rideTiming';
import { joinSentences } from '../speech/speechText';
import {
  formatLineName,
  formatServiceName,
  formatSpokenWait,
  formatTimeOfDay,
} from '../transit/formatDepartures';
import {
  getBoardingCall,
  getDestinationCall,
  getLegDepartureMs,
  hasEndedAtDestination,
  isDestinationBehind,
  isOnBoard,
  listRemainingCalls,
} from './calls';
import {
  getExpectedDepartureMs,
  hasLiveData,
  isAtServedStop,
  isProgressEstimated,
} from './progress';
import type { Disruption, RideContext, RideState, RideWarning } from './types';

export function formatDepartureTime(
  state: RideState,
  { nowMs, format }: RideContext
): string {
  return format.t(
    hasLiveData(state, nowMs)
      ? 'ride.speech.expected'
      : 'ride.speech.scheduled',
    {
      service: formatServiceName(state.trip, format),
      wait: formatSpokenWait(getExpectedDepartureMs(state), nowMs, format),
    }
  );
}

function formatWaitingStatement(
  state: RideState,
  context: RideContext
): string {
  const { t } = context.format;
  const { name, platform } = getBoardingCall(state);
  return joinSentences([
    state.entranceName
      ? t('ride.speech.entrance', { name: state.entranceName })
      : null,
    formatDepartureTime(state, context),
    platform
      ? t('ride.speech.boardAtPlatform', { name, platform })
      : t('ride.speech.boardAt', { name }),
    t('ride.speech.rideLength', {
      count: state.remainingStops,
      name: getDestinationCall(state).name,
    }),
    // Inside a station, GPS cannot detect an earlier boarding.
    state.entranceName || state.trip.mode === 'subway'
      ? t('ride.speech.earlierBoarding')
      : null,
  ]);
}

/** The result has no final period. */
export function formatDisruption(
  state: RideState,
  disruption: Disruption,
  format: FormatContext
): string {
  return format.t(`ride.disruption.${disruption}`, {
    lineName: formatLineName(state.trip, format),
    time: formatTimeOfDay(getExpectedDepartureMs(state), format),
    boardingName: getBoardingCall(state).name,
    destinationName: getDestinationCall(state).name,
  });
}

export function formatOffer(
  leg: RideLeg,
  { nowMs, format }: RideContext
): string {
  return format.t(
    listRiddenCalls(leg)[0].realtime
      ? 'ride.speech.expectedOffer'
      : 'ride.speech.scheduledOffer',
    {
      service: formatServiceName(leg.trip, format),
      wait: formatSpokenWait(getLegDepartureMs(leg), nowMs, format),
    }
  );
}

export function formatWarning(
  { trip }: RideState,
  { type, stopName, alternativeName }: RideWarning,
  format: FormatContext
) {
  const { t } = format;
  const needsAlternative =
    type === 'skipped' || type === 'passed' || type === 'vehicleLeft';
  const values = {
    lineName: formatLineName(trip, format),
    stopName,
    alternativeName: alternativeName ?? '',
  };
  return {
    title: t(`ride.warning.${type}.title`, values),
    message:
      needsAlternative && !alternativeName
        ? t('ride.warning.noAlternative')
        : t(`ride.warning.${type}.message`, values),
  };
}

/** Names the previous stop while there, because "Your stop is next" as its doors open would be misunderstood. */
function formatNextStopAlert(
  state: RideState,
  isEstimate: boolean,
  { t }: FormatContext
): string {
  const { name } = getDestinationCall(state);
  if (!isAtServedStop(state) || state.progress === state.boardingIndex)
    return t('ride.speech.next', { name });
  return t(isEstimate ? 'ride.speech.nextAfter' : 'ride.speech.stayOn', {
    name,
    previousName: state.trip.calls[state.progress].name,
  });
}

function formatStopCount(
  state: RideState,
  isEstimate: boolean,
  format: FormatContext
): string {
  const { t } = format;
  const { remainingStops, progress, trip } = state;
  const { name } = getDestinationCall(state);
  if (progress === state.destinationIndex)
    return t(
      isEstimate ? 'ride.speech.estimatedArrival' : 'ride.speech.arrival',
      { name }
    );
  if (remainingStops === 0)
    return t(
      trip.mode === 'bus'
        ? 'ride.speech.approachByBus'
        : 'ride.speech.approach',
      { name }
    );
  if (remainingStops === 1)
    return formatNextStopAlert(state, isEstimate, format);
  const nextName = listRemainingCalls(state)[0].name;
  return joinSentences([
    t('ride.speech.stopCount', { count: remainingStops }),
    remainingStops === 2
      ? t('ride.speech.lastTwoStops', { nextName, name })
      : t('ride.speech.nextStop', { nextName }),
  ]);
}

/** `preface` is spoken before the count, and is marked as an estimate with it. */
export function formatProgressStatement(
  state: RideState,
  { nowMs, format }: RideContext,
  preface: string | null = null
): string {
  const { t } = format;
  const isEstimate = isProgressEstimated(state, nowMs);
  const isAtDestination = state.progress === state.destinationIndex;
  const statement = joinSentences([
    preface,
    formatStopCount(state, isEstimate, format),
  ]);
  return joinSentences([
    isEstimate ? t('ride.speech.estimate', { statement }) : statement,
    isEstimate && state.remainingStops <= 1
      ? t('ride.speech.checkStopName')
      : null,
    isAtDestination && state.exitName
      ? t('ride.speech.exit', { name: state.exitName })
      : null,
    isAtDestination && isEstimate ? t('ride.speech.confirmAlighting') : null,
  ]);
}

export function formatCompletion(
  state: RideState,
  { t }: FormatContext
): string {
  return hasEndedAtDestination(state)
    ? t('ride.speech.finishedAt', { name: getDestinationCall(state).name })
    : t('ride.speech.finished');
}

/** Returns the whole current state of the ride, for its start and for Repeat. */
export function formatRideStatement(
  state: RideState,
  context: RideContext
): string {
  const { format } = context;
  const { disruption, nextLeg, warning } = state;
  if (state.status === 'arrived') return formatCompletion(state, format);
  if (isOnBoard(state)) {
    return joinSentences([
      warning &&
        format.t('ride.speech.warning', formatWarning(state, warning, format)),
      warning && isDestinationBehind(state)
        ? null
        : formatProgressStatement(state, context),
    ]);
  }
  if (!disruption) return formatWaitingStatement(state, context);
  return joinSentences([
    format.t('instructions.sentence', {
      clause: formatDisruption(state, disruption, format),
    }),
    nextLeg && formatOffer(nextLeg, context),
  ]);
}
