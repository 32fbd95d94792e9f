import { isAnyOf } from '@reduxjs/toolkit';
import { createRideSpeech } from '../../../domain/ride/announcements';
import { getExpectedArrivalMs } from '../../../domain/ride/selectors';
import { formatBookingNotice } from '../../../domain/ride/waitingStatements';
import { listRiddenCalls } from '../../../domain/routes/rideTiming';
import { joinSentences } from '../../../domain/speech/speechText';
import { formatServiceName } from '../../../domain/transit/formatDepartures';
import { selectFormatContext } from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import { guidanceArrived } from '../../features/guidance/slice';
import {
  journeyInterrupted,
  journeyStarted,
  laterLegsReplaced,
  selectCurrentLeg,
  selectJourney,
  walkCompleted,
} from '../../features/journey/slice';
import { selectActiveRide } from '../../features/ride/slice';
import type { AppThunk, ListenerContext, RootState } from '../../types';
import { startConnectionListeners } from './connection';
import { completeCurrentLeg } from './legs';
import {
  warnOfBackgroundLaunch,
  warnOfLowBattery,
  warnOfSessionExpiry,
  warnOfSpeechFailure,
} from './phoneWarnings';
import { startReplanningListeners } from './replanning';
import { startStationListeners } from './stationSteps';
import { endJourney, repeatJourneyStatus, resumeJourney } from './thunks';

const MAX_RESUMABLE_AGE_MS = 12 * 60 * 60_000;
/** A stored ride expires this long after its expected arrival. */
const MAX_RIDE_OVERRUN_MS = 60 * 60_000;

function isJourneyOver(state: RootState, nowMs: number): boolean {
  const { status, startedAtMs } = selectJourney(state);
  const ride = selectActiveRide(state);
  return (
    status === 'arrived' ||
    (ride
      ? nowMs - getExpectedArrivalMs(ride) > MAX_RIDE_OVERRUN_MS
      : nowMs - startedAtMs > MAX_RESUMABLE_AGE_MS)
  );
}

/** A stored walk requires Resume. A stored ride resumes immediately, because its alerts are time-critical. */
function recoverStoredJourney(): AppThunk {
  return (dispatch, getState, { platform, t }) => {
    const { status, destination } = selectJourney(getState());
    if (status === 'idle') return;

    const isOver = isJourneyOver(getState(), platform.clock.getNowMs());
    dispatch(journeyInterrupted());
    if (isOver) {
      dispatch(endJourney());
    } else if (selectCurrentLeg(getState())?.type === 'walk' && destination) {
      dispatch(
        speakText({
          text: t('journey.resumeOffer', { name: destination.name }),
          priority: 'alert',
        })
      );
    } else {
      dispatch(resumeJourney());
    }
  };
}

/** A booking needs advance notice, so the later rides announce it as soon as they are planned. */
function announceBookings(): AppThunk {
  return (dispatch, getState, { t }) => {
    const { legs, legIndex } = selectJourney(getState());
    const format = selectFormatContext(getState(), t);
    for (const leg of legs.slice(legIndex + 1)) {
      if (leg.type !== 'ride') continue;
      const calls = listRiddenCalls(leg);
      const notice = formatBookingNotice(
        calls[0],
        calls[calls.length - 1],
        format
      );
      const text = joinSentences([formatServiceName(leg.trip, format), notice]);
      if (notice)
        dispatch(
          speakText(createRideSpeech(`booking.${leg.trip.tripId}`, text))
        );
    }
  };
}

export function startJourneyListeners(context: ListenerContext): void {
  const { dispatch, platform, startListening } = context;
  startListening({
    actionCreator: guidanceArrived,
    effect: ({ payload: walkTotals }) => {
      dispatch(walkCompleted(walkTotals));
      dispatch(completeCurrentLeg());
    },
  });
  startListening({
    matcher: isAnyOf(journeyStarted, laterLegsReplaced),
    effect: () => dispatch(announceBookings()),
  });
  startReplanningListeners(context);
  startStationListeners(context);
  platform.foregroundService.onAction(actionId =>
    dispatch(actionId === 'repeat' ? repeatJourneyStatus() : endJourney())
  );
  startConnectionListeners(context);
  warnOfLowBattery(context);
  warnOfSpeechFailure(context);
  warnOfSessionExpiry(context);
  dispatch(recoverStoredJourney());
  void dispatch(warnOfBackgroundLaunch());
}
