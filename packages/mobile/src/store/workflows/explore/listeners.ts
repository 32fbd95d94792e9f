import type { SpeechOutcome } from '../../../domain/speech/types';
import {
  fixReceived,
  selectHeadingDeg,
  tickReceived,
} from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { selectAccountSettings } from '../../core/settings/slice';
import { selectIsScreenReaderAvailable } from '../../core/speech/channels';
import { utteranceEnded } from '../../core/speech/slice';
import {
  selectStreetMap,
  selectUnavailableCause,
} from '../../features/explore/selectors';
import {
  EXPLORE_SPEECH_KEY,
  sendExploreEvent,
} from '../../features/explore/sendExploreEvent';
import { selectIsExploreEnabled } from '../../features/explore/slice';
import type { ListenerContext, RootState } from '../../types';
import { prefetchPlaces, warnOfMissingPlaces } from './prefetch';
import {
  selectFilteredPlaces,
  selectIsExploreMuted,
  selectIsFollowingJourney,
  selectIsOnRideLeg,
} from './selectors';

/** An announcement is cancelled only when the user dismisses it. A failed one goes to the screen reader. */
function wasSpoken(outcome: SpeechOutcome, state: RootState): boolean {
  if (outcome === 'failed') return selectIsScreenReaderAvailable(state);
  return outcome === 'finished' || outcome === 'cancelled';
}

export function startExploreListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening } = context;

  startListening({
    actionCreator: fixReceived,
    effect: ({ payload: fix }) => {
      const state = getState();
      if (!selectIsExploreEnabled(state)) return;
      dispatch(
        sendExploreEvent({
          type: 'fixReceived',
          fix,
          headingDeg: selectHeadingDeg(state),
          places: selectIsOnRideLeg(state) ? [] : selectFilteredPlaces(state),
          streets: selectIsFollowingJourney(state)
            ? undefined
            : selectStreetMap(state),
          isMuted: selectIsExploreMuted(state),
          verbosity: selectAccountSettings(state).verbosity,
        })
      );
    },
  });
  startListening({
    actionCreator: tickReceived,
    effect: () => {
      const state = getState();
      if (!selectIsExploreEnabled(state)) return;
      const canReportGps =
        !selectIsFollowingJourney(state) && !selectIsExploreMuted(state);
      dispatch(sendExploreEvent({ type: 'tick', canReportGps }));
    },
  });
  startListening({
    actionCreator: utteranceEnded,
    effect: ({ payload: { utterance, outcome } }) => {
      if (utterance.key === EXPLORE_SPEECH_KEY)
        dispatch(
          sendExploreEvent({
            type: 'announcementEnded',
            wasSpoken: wasSpoken(outcome, getState()),
          })
        );
      else if (selectIsExploreEnabled(getState()))
        dispatch(sendExploreEvent({ type: 'otherSpeechEnded' }));
    },
  });
  watchState(context, selectUnavailableCause, cause => {
    if (cause) dispatch(sendExploreEvent({ type: 'disabled', cause }));
  });
  dispatch(sendExploreEvent({ type: 'launched' }));
  prefetchPlaces(context);
  warnOfMissingPlaces(context);
}
