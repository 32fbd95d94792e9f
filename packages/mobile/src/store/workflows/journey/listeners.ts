import { getExpectedArrivalMs } from '../../../domain/ride/progress';
import { speakText } from '../../core/speech/thunks';
import { guidanceArrived } from '../../features/guidance/slice';
import {
  journeyInterrupted,
  selectCurrentLeg,
  selectJourney,
  walkCompleted,
} from '../../features/journey/slice';
import {
  rideCompleted,
  rideResumed,
  selectActiveRide,
} from '../../features/ride/slice';
import type { AppThunk, ListenerContext, RootState } from '../../types';
import { completeCurrentLeg, returnToRide } from './legs';
import {
  warnOfBackgroundLaunch,
  warnOfLowBattery,
  warnOfSessionExpiry,
  warnOfSpeechFailure,
} from './phoneWarnings';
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
