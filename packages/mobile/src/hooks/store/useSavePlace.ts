import type { Place, SavedPlace } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { formatSaveConfirmation } from '../../domain/savedPlaces/formatSavedPlace';
import {
  selectSavedPlaceByPlaceId,
  selectSavedPlaces,
} from '../../store/features/savedPlaces/slice';
import {
  deleteSavedPlace,
  formatSaveFailure,
  restoreSavedPlace,
  savePlace,
} from '../../store/features/savedPlaces/thunks';
import type { RootState } from '../../store/types';
import { useOverlays } from '../useOverlays';
import { useAppDispatch, useAppSelector } from '.';

function createUndo(
  label: string,
  savedPlace: SavedPlace,
  onPress: () => void
) {
  return { label, spokenLabel: `${label}, ${savedPlace.label}`, onPress };
}

/** Returns a function that deletes a saved place and offers Undo. */
export function useDeleteSavedPlace(): (savedPlace: SavedPlace) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useOverlays();

  return savedPlace => {
    const { id, label } = savedPlace;
    dispatch(deleteSavedPlace(id));
    showSnackbar({
      message: t('saved.placeDeleted', { label }),
      undo: createUndo(t('saved.undoDelete'), savedPlace, () => {
        dispatch(restoreSavedPlace(savedPlace));
        showSnackbar({ message: t('saved.placeRestored', { label }) });
      }),
    });
  };
}

/** Returns a function that reports, in a snackbar, the result of a save that began after this render. */
export function useShowSaveOutcome(): (savedPlace: SavedPlace | null) => void {
  const { t } = useTranslation();
  const deletePlace = useDeleteSavedPlace();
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
            message: formatSaveConfirmation(savedPlace, t),
            undo: createUndo(t('saved.undoSave'), savedPlace, () =>
              deletePlace(savedPlace)
            ),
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
