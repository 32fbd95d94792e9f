import {
  journeyArrived,
  journeyStarted,
  selectJourney,
} from '../journey/slice';
import { speakText } from '../speech/thunks';
import { queueChange } from '../sync/thunks';
import type { ListenerContext } from '../types';
import { selectSavedPlaceByPlaceId } from './slice';

/** Outlasts the arrival announcement at the slowest speech rate. */
const NOTE_TTL_MS = 60_000;

export function startSavedPlacesListeners({
  dispatch,
  getState,
  startListening,
  t,
}: ListenerContext): void {
  startListening({
    actionCreator: journeyStarted,
    effect: ({ payload: { destination } }) => {
      if (!destination) return;
      // `destination.name` can be a label, which must not outlive its saved place.
      const savedPlace = selectSavedPlaceByPlaceId(getState(), destination.id);
      dispatch(
        queueChange({
          type: 'addRecent',
          place: savedPlace?.place ?? destination,
        })
      );
    },
  });
  startListening({
    actionCreator: journeyArrived,
    effect: () => {
      const { destination } = selectJourney(getState());
      const note =
        destination &&
        selectSavedPlaceByPlaceId(getState(), destination.id)?.note;
      if (!note) return;
      dispatch(
        speakText({
          text: t('saved.arrivalNote', { note }),
          priority: 'answer',
          ttlMs: NOTE_TTL_MS,
        })
      );
    },
  });
}
