// Runs the Explore machine and executes its effects.

import {
  reduceExplore,
  type ExploreEffect,
} from '../../../domain/explore/exploreMachine';
import { formatPlaceAnnouncement } from '../../../domain/explore/formatNearbyPlace';
import { createEventSender } from '../../core/machineRunner';
import { selectFormatContext } from '../../core/settings/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { exploreChanged, placeAnnounced, selectExplore } from './slice';

export const PLACE_SPEECH_KEY = 'explore.place';

function executeExploreEffect(effect: ExploreEffect): AppThunk {
  return (dispatch, getState, { t }) => {
    switch (effect.type) {
      case 'announcePlace':
        dispatch(
          speakText({
            text: formatPlaceAnnouncement(
              effect.place,
              effect.headingDeg,
              selectFormatContext(getState(), t)
            ),
            priority: 'explore',
            key: PLACE_SPEECH_KEY,
            // A direction is valid only now, so an interrupted announcement is never queued again.
            ttlMs: 0,
          })
        );
        dispatch(placeAnnounced(effect.place));
        break;
      case 'cancelAnnouncement':
        dispatch(cancelSpeech(PLACE_SPEECH_KEY));
        break;
      case 'announceSwitchOff':
        dispatch(
          speakText({
            text: t(`explore.switchOff.${effect.cause}`),
            priority: 'status',
          })
        );
        break;
    }
  };
}

export const sendExploreEvent = createEventSender({
  reduce: reduceExplore,
  selectState: selectExplore,
  stateChanged: exploreChanged,
  executeEffect: executeExploreEffect,
});
