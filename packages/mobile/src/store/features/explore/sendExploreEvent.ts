// Runs the Explore machine and executes its effects.

import { reduceExplore } from '../../../domain/explore/exploreMachine';
import { formatAnnouncement } from '../../../domain/explore/formatAnnouncement';
import type { ExploreEffect } from '../../../domain/explore/types';
import { createEventSender } from '../../core/machineRunner';
import { selectFormatContext } from '../../core/settings/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { exploreChanged, placesAnnounced, selectExplore } from './slice';

export const EXPLORE_SPEECH_KEY = 'explore.announcement';

function executeExploreEffect(effect: ExploreEffect): AppThunk {
  return (dispatch, getState, { t }) => {
    switch (effect.type) {
      case 'announce':
        dispatch(
          speakText({
            text: formatAnnouncement(
              effect.announcement,
              selectFormatContext(getState(), t)
            ),
            priority: 'explore',
            key: EXPLORE_SPEECH_KEY,
            // A direction is valid only now, so an interrupted announcement is never queued again.
            ttlMs: 0,
          })
        );
        if (effect.announcement.type === 'places')
          dispatch(placesAnnounced(effect.announcement.places));
        break;
      case 'cancelAnnouncement':
        dispatch(cancelSpeech(EXPLORE_SPEECH_KEY));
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
