import { speakText } from '../../core/speech/thunks';
import {
  journeyArrived,
  journeyStarted,
  selectJourney,
} from '../../features/journey/slice';
import { selectSavedPlaceByPlaceId } from '../../features/savedPlaces/slice';
import { queueChange } from '../../features/sync/thunks';
import type { ListenerContext } from '../../types';

/** Exceeds the duration of the arrival announcement at the lowest speech rate. */
const NOTE_TTL_MS = 60_000;

export function startDestinationListeners({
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
