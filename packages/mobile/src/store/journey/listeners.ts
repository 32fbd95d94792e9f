import { guidanceArrived } from '../guidance/slice';
import { rideCompleted, rideResumed } from '../ride/slice';
import { speakText } from '../speech/thunks';
import type { AppThunk, ListenerContext } from '../types';
import { completeCurrentLeg, returnToRide } from './legs';
import { warnOfLowBattery, warnOfSpeechFailure } from './phoneWarnings';
import {
  journeyInterrupted,
  selectCurrentLeg,
  selectJourney,
  walkCompleted,
} from './slice';
import { endJourney, repeatJourneyStatus, resumeJourney } from './thunks';

const MAX_RESUMABLE_AGE_MS = 12 * 60 * 60_000;

/** A stored walk waits for Resume. A stored ride continues at once, because its stop does not wait. */
function recoverStoredJourney(): AppThunk {
  return (dispatch, getState, { platform, t }) => {
    const { status, startedAtMs, destination } = selectJourney(getState());
    if (status === 'idle') return;
    dispatch(journeyInterrupted());
    if (
      status === 'arrived' ||
      platform.clock.getNowMs() - startedAtMs > MAX_RESUMABLE_AGE_MS
    ) {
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
    actionCreator: rideCompleted,
    effect: () => dispatch(completeCurrentLeg()),
  });
  startListening({
    actionCreator: rideResumed,
    effect: () => dispatch(returnToRide()),
  });
  platform.foregroundService.onAction(actionId =>
    dispatch(actionId === 'repeat' ? repeatJourneyStatus() : endJourney())
  );
  warnOfLowBattery(context);
  warnOfSpeechFailure(context);
  dispatch(recoverStoredJourney());
}
