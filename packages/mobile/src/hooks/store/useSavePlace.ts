import type { Place, SavedPlace } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  selectSavedPlaceByPlaceId,
  selectSavedPlaces,
} from '../../store/features/savedPlaces/slice';
import {
  deleteSavedPlace,
  formatSaveFailure,
  savePlace,
} from '../../store/features/savedPlaces/thunks';
import type { RootState } from '../../store/types';
import { useOverlays } from '../useOverlays';
import { useAppDispatch, useAppSelector } from '.';

/** Returns a function that reports, in a snackbar, the result of a save that began after this render. */
export function useShowSaveOutcome(): (savedPlace: SavedPlace | null) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { showSnackbar } = useOverlays();
  const recordsBeforeSave = useAppSelector(selectSavedPlaces);

  return savedPlace => {
    if (!savedPlace) {
      showSnackbar({ message: formatSaveFailure(store.getState(), t) });
      return;
    }
    const { id, label } = savedPlace;
    showSnackbar(
      recordsBeforeSave.some(record => record.id === id)
        ? { message: t('saved.alreadySaved', { label }) }
        : {
            message: t('saved.placeSaved', { label }),
            onUndo: () => dispatch(deleteSavedPlace(id)),
          }
    );
  };
}

/** Returns whether `place` is saved, and `onSave`, which saves it and reports the outcome. */
export function useSavePlace(place: Place) {
  const dispatch = useAppDispatch();
  const showSaveOutcome = useShowSaveOutcome();
  const isSaved = useAppSelector(state =>
    Boolean(selectSavedPlaceByPlaceId(state, place.id))
  );
  return { isSaved, onSave: () => showSaveOutcome(dispatch(savePlace(place))) };
}
