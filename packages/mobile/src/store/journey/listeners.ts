import { getExpectedArrivalMs } from '../../domain/ride/progress';
import { guidanceArrived } from '../guidance/slice';
import { rideCompleted, rideResumed, selectActiveRide } from '../ride/slice';
import { speakText } from '../speech/thunks';
import type { AppThunk, ListenerContext, RootState } from '../types';
import { completeCurrentLeg, returnToRide } from './legs';
import {
  warnOfBackgroundLaunch,
  warnOfLowBattery,
  warnOfSessionExpiry,
  warnOfSpeechFailure,
} from './phoneWarnings';
import {
  journeyInterrupted,
  selectCurrentLeg,
  selectJourney,
  walkCompleted,
} from './slice';
import { endJourney, repeatJourneyStatus, resumeJourney } from './thunks';

const MAX_RESUMABLE_AGE_MS = 12 * 60 * 60_000;
/** This long after its expected arrival, a ride is over however late it ran. */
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

/** A stored walk waits for Resume. A stored ride continues at once, because its stop does not wait. */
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
  warnOfSessionExpiry(context);
  dispatch(recoverStoredJourney());
  void dispatch(warnOfBackgroundLaunch());
}
