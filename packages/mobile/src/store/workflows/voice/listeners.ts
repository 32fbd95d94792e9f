import { createChoice } from '../../../domain/voice/menuItems';
import { tickReceived } from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { userDataCleared } from '../../core/persistence';
import { utteranceStarted } from '../../core/speech/slice';
import { caneButtonPressed } from '../../features/cane/slice';
import { placesAnnounced } from '../../features/explore/slice';
import {
  journeyArrived,
  journeyStarted,
  selectJourney,
} from '../../features/journey/slice';
import { placeOpened } from '../../features/placeDetails/slice';
import { selectActiveRide } from '../../features/ride/slice';
import { destinationChosen } from '../../features/routeOptions/slice';
import type { ListenerContext } from '../../types';
import { selectRootFlow } from '../account/selectRootFlow';
import { createRouteRequest } from './handlers/placeAnswers';
import { sendVoiceEvent } from './sendVoiceEvent';
import {
  announcementStarted,
  selectIsVoiceOpen,
  selectVoiceSession,
} from './slice';
import {
  isAssistantUtterance,
  releaseSpeech,
  selectIsSpeechInProgress,
} from './speech';
import {
  closeVoiceAssistant,
  handleCaneButton,
  sendOpeningEvent,
} from './thunks';
import { updateDialogue } from './turn';

/** "Repeat", "save it" and "take me there" also refer to what other features have said or shown. */
function trackReferences(context: ListenerContext): void {
  const { dispatch, getState, startListening } = context;
  startListening({
    actionCreator: utteranceStarted,
    effect: ({ payload: utterance }) => {
      if (!isAssistantUtterance(utterance) && utterance.priority !== 'obstacle')
        dispatch(announcementStarted(utterance.text));
    },
  });
  startListening({
    actionCreator: placesAnnounced,
    effect: ({ payload: places }) => {
      if (places.length === 0) return;
      const choices = places.map(place =>
        createChoice(place.name, createRouteRequest(place))
      );
      dispatch(
        updateDialogue(
          places.length === 1
            ? { place: places[0], answer: null }
            : { answer: { text: '', choices, isPlaceList: true } }
        )
      );
    },
  });
  for (const actionCreator of [placeOpened, destinationChosen])
    startListening({
      actionCreator,
      effect: ({ payload: place }) =>
        dispatch(updateDialogue({ place, answer: null })),
    });
  startListening({
    actionCreator: journeyStarted,
    effect: () => dispatch(updateDialogue({ request: null, answer: null })),
  });
  // Once a ride is followed, "it" is that ride.
  watchState(
    context,
    state => selectActiveRide(state)?.trip.tripId,
    tripId => {
      if (tripId) dispatch(updateDialogue({ departures: null }));
    }
  );
  startListening({
    actionCreator: journeyArrived,
    effect: () =>
      dispatch(
        updateDialogue({
          place: selectJourney(getState()).destination,
          answer: null,
        })
      ),
  });
}

export function startVoiceListeners(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;

  function sendTick(): void {
    if (selectIsVoiceOpen(getState()))
      dispatch(sendVoiceEvent({ type: 'tick' }));
  }

  startListening({ actionCreator: tickReceived, effect: sendTick });
  watchState(context, selectIsSpeechInProgress, sendTick);
  watchState(context, selectRootFlow, rootFlow => {
    if (rootFlow !== 'main' && selectIsVoiceOpen(getState()))
      dispatch(closeVoiceAssistant());
  });
  startListening({
    actionCreator: caneButtonPressed,
    effect: ({ payload: gesture }) => dispatch(handleCaneButton(gesture)),
  });
  // An old answer must not cover the journey's screen once the journey has moved on.
  startListening({
    actionCreator: utteranceStarted,
    effect: ({ payload: { priority } }) => {
      if (
        priority === 'alert' &&
        selectVoiceSession(getState()).status === 'idle'
      )
        dispatch(closeVoiceAssistant());
    },
  });
  // Clearing the slice bypasses the session machine.
  startListening({
    actionCreator: userDataCleared,
    effect: () => dispatch(releaseSpeech()),
  });
  platform.links.onVoiceShortcut(() =>
    dispatch(sendOpeningEvent({ type: 'activated', trigger: 'shortcut' }))
  );
  trackReferences(context);
}
