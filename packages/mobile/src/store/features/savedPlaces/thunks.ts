// A label or note must satisfy `savedPlaceDetailsSchema`. Otherwise these thunks throw a ZodError.

import {
  MAX_SAVED_PLACE_COUNT,
  truncateLabel,
  type Place,
  type SavedPlace,
  type SavedPlaceDetails,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { createLocationPlace } from '../../../domain/savedPlaces/destinations';
import { formatShareText } from '../../../domain/savedPlaces/formatSavedPlace';
import { waitForCurrentFix } from '../../core/device/thunks';
import { selectUser } from '../../core/session/slice';
import type { AppThunk, RootState } from '../../types';
import { formatMissingFix, loadAddress } from '../address/thunks';
import { queueChange } from '../sync/thunks';
import {
  selectSavedPlaceById,
  selectSavedPlaceByPlaceId,
  selectSavedPlaces,
} from './slice';

function selectIsLimitReached(state: RootState): boolean {
  return selectSavedPlaces(state).length >= MAX_SAVED_PLACE_COUNT;
}

/** Returns the sentence that explains why `savePlace` or `saveCurrentLocation` gave null. */
export function formatSaveFailure(state: RootState, t: TFunction): string {
  return selectIsLimitReached(state)
    ? t('saved.limitReached', { maxCount: MAX_SAVED_PLACE_COUNT })
    : formatMissingFix(state, t);
}

/** Returns the record, whose label can have gained a suffix, or null for an unknown `savedPlaceId`. */
function editSavedPlace(
  savedPlaceId: string,
  details: Partial<SavedPlaceDetails>
): AppThunk<SavedPlace | null> {
  return (dispatch, getState) => {
    const savedPlace = selectSavedPlaceById(getState(), savedPlaceId);
    if (!savedPlace) return null;
    dispatch(
      queueChange({ type: 'editPlace', placeId: savedPlace.placeId, details })
    );
    return selectSavedPlaceById(getState(), savedPlaceId);
  };
}

export function renameSavedPlace(savedPlaceId: string, label: string) {
  return editSavedPlace(savedPlaceId, { label });
}

export function setSavedPlaceNote(savedPlaceId: string, note: string) {
  return editSavedPlace(savedPlaceId, { note });
}

/** Returns the new or existing record, renamed to `label` if given, or null at MAX_SAVED_PLACE_COUNT. */
export function savePlace(
  place: Place,
  label?: string
): AppThunk<SavedPlace | null> {
  return (dispatch, getState) => {
    if (
      !selectSavedPlaceByPlaceId(getState(), place.id) &&
      !selectIsLimitReached(getState())
    ) {
      dispatch(
        queueChange({
          type: 'savePlace',
          savedPlace: {
            id: createUuid(),
            place,
            label: truncateLabel(place.name),
            note: '',
          },
        })
      );
    }
    const savedPlace = selectSavedPlaceByPlaceId(getState(), place.id);
    // As a change of its own, the label also applies when another phone has saved the place first.
    return savedPlace && label?.trim()
      ? dispatch(renameSavedPlace(savedPlace.id, label))
      : savedPlace;
  };
}

/** Resolves to null without a fix or at MAX_SAVED_PLACE_COUNT. Offline, the place has no address. */
export function saveCurrentLocation(
  label?: string
): AppThunk<Promise<SavedPlace | null>> {
  return async (dispatch, getState, { t }) => {
    const userId = selectUser(getState())?.id;
    const fix = await dispatch(waitForCurrentFix());
    if (!fix) return null;
    const { data } = await dispatch(loadAddress(fix));
    if (selectUser(getState())?.id !== userId) return null;

    const address = data?.address ?? '';
    const name = address || t('saved.unnamedLocation');
    return dispatch(
      savePlace(createLocationPlace(fix, { name, address }), label)
    );
  };
}

export function deleteSavedPlace(savedPlaceId: string): AppThunk {
  return queueChange({ type: 'deletePlace', savedPlaceId });
}

/** Undoes the deletion of `savedPlace`. It has no effect while the place is saved. */
export function restoreSavedPlace(savedPlace: SavedPlace): AppThunk {
  return (dispatch, getState) => {
    if (!selectSavedPlaceByPlaceId(getState(), savedPlace.placeId))
      dispatch(queueChange({ type: 'savePlace', savedPlace }));
  };
}

/** Applies a form's `details`, also when another phone has deleted or replaced `savedPlace` since the form opened. */
export function submitSavedPlaceDetails(
  savedPlace: SavedPlace,
  details: Partial<SavedPlaceDetails>
): AppThunk<SavedPlace | null> {
  return (dispatch, getState) => {
    dispatch(restoreSavedPlace(savedPlace));
    const currentRecord = selectSavedPlaceByPlaceId(
      getState(),
      savedPlace.placeId
    );
    return currentRecord && dispatch(editSavedPlace(currentRecord.id, details));
  };
}

export function shareSavedPlace(
  savedPlace: SavedPlace
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { platform }) =>
    platform.links.shareText(formatShareText(savedPlace));
}
