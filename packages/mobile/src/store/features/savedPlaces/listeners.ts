import {
  findNewConflicts,
  formatConflict,
} from '../../../domain/savedPlaces/conflicts';
import { isAwaitingAddress } from '../../../domain/savedPlaces/formatSavedPlace';
import { joinSentences } from '../../../domain/speech/speechText';
import { fetchLocationDescription } from '../../../services/places';
import { getErrorCode } from '../../../services/RequestError';
import { speakText } from '../../core/speech/thunks';
import type { ListenerContext } from '../../types';
import { syncSucceeded } from '../sync/slice';
import { queueChange } from '../sync/thunks';
import { selectSavedPlaceById, selectSavedPlaces } from './slice';

function announceSyncProblems({ startListening, t }: ListenerContext): void {
  startListening({
    actionCreator: syncSucceeded,
    effect: (
      { payload: { snapshot } },
      { dispatch, getOriginalState, getState }
    ) => {
      const problems: string[] = findNewConflicts(
        selectSavedPlaces(getOriginalState()),
        selectSavedPlaces(getState())
      ).map(placeConflict => formatConflict(placeConflict, t).announcement);
      if (snapshot.rejectedChangeIds.length > 0)
        problems.push(t('saved.rejected.title'));
      if (problems.length === 0) return;
      const text = joinSentences([...new Set(problems), t('saved.reviewHint')]);
      dispatch(speakText({ text, priority: 'status' }));
    },
  });
}

/** Runs after each sync, which shows that the server is reachable. */
function addMissingAddresses({
  dispatch,
  getState,
  http,
  startListening,
  t,
}: ListenerContext): void {
  const requestedIds = new Set<string>();
  startListening({
    actionCreator: syncSucceeded,
    effect: async () => {
      for (const { id, place } of selectSavedPlaces(getState())) {
        if (!isAwaitingAddress(place, t) || requestedIds.has(id)) continue;
        requestedIds.add(id);
        try {
          const { address } = await fetchLocationDescription(http, place);
          if (!selectSavedPlaceById(getState(), id)) return;
          dispatch(
            queueChange({
              type: 'updatePlace',
              place: { ...place, name: address, address },
            })
          );
        } catch (error) {
          if (getErrorCode(error) !== 'outside_coverage')
            requestedIds.delete(id);
        }
      }
    },
  });
}

export function startSavedPlaceListeners(context: ListenerContext): void {
  announceSyncProblems(context);
  addMissingAddresses(context);
}
