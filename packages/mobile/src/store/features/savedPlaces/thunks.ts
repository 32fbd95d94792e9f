// A label or note must satisfy `savedPlaceDetailsSchema`. Otherwise these thunks throw a ZodError.

import {
  createLocationPlace,
  formatSpokenDistance,
  MAX_SAVED_PLACE_COUNT,
  truncateLabel,
  type Place,
  type SavedPlace,
  type SavedPlaceDetails,
  type SyncConflict,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { formatShareText } from '../../../domain/savedPlaces/formatSavedPlace';
import { selectCurrentFix } from '../../core/device/slice';
import { waitForCurrentFix } from '../../core/device/thunks';
import { selectOwnerId } from '../../core/session/slice';
import { selectFormatContext } from '../../core/settings/slice';
import type { AppThunk, RootState } from '../../types';
import { formatMissingFix, loadAddress } from '../address/thunks';
import { queueChange } from '../sync/thunks';
import {
  selectSavedPlaceById,
  selectSavedPlaceByPlaceId,
  selectSavedPlaces,
} from './slice';

/** A less accurate fix can lie at another address or across the street. */
const MAX_SAVED_FIX_ACCURACY_M = 25;

function selectIsLimitReached(state: RootState): boolean {
  return selectSavedPlaces(state).length >= MAX_SAVED_PLACE_COUNT;
}

/** Returns the sentence that explains why `savePlace` or `saveCurrentLocation` gave null. */
export function formatSaveFailure(state: RootState, t: TFunction): string {
  if (!selectOwnerId(state)) return t('auth.sessionEnd.accountDeleted.title');
  if (selectIsLimitReached(state))
    return t('saved.limitReached', { maxCount: MAX_SAVED_PLACE_COUNT });
  const fix = selectCurrentFix(state);
  if (!fix || fix.accuracyM <= MAX_SAVED_FIX_ACCURACY_M)
    return formatMissingFix(state, t);
  return t('saved.inaccurateFix', {
    distance: formatSpokenDistance(
      fix.accuracyM,
      selectFormatContext(state, t)
    ),
  });
}

/**
 * Edits the version `savedPlace` that the user saw, even if another phone has changed or deleted it since.
 * Returns the record, whose label can have gained a suffix.
 */
export function submitSavedPlaceDetails(
  savedPlace: SavedPlace,
  details: Partial<SavedPlaceDetails>
): AppThunk<SavedPlace | null> {
  return (dispatch, getState) => {
    const { placeId } = savedPlace;
    dispatch(
      queueChange({ type: 'editPlace', placeId, details, base: savedPlace })
    );
    return selectSavedPlaceByPlaceId(getState(), placeId);
  };
}

/** Returns null for an unknown `savedPlaceId`. */
function editSavedPlace(
  savedPlaceId: string,
  details: Partial<SavedPlaceDetails>
): AppThunk<SavedPlace | null> {
  return (dispatch, getState) => {
    const savedPlace = selectSavedPlaceById(getState(), savedPlaceId);
    return savedPlace && dispatch(submitSavedPlaceDetails(savedPlace, details));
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

/** Resolves to null without an accurate fix or at MAX_SAVED_PLACE_COUNT. Offline, the place gets its address later. */
export function saveCurrentLocation(
  label?: string
): AppThunk<Promise<SavedPlace | null>> {
  return async (dispatch, getState, { t }) => {
    const userId = selectOwnerId(getState());
    const fix = await dispatch(waitForCurrentFix(MAX_SAVED_FIX_ACCURACY_M));
    if (!fix) return null;
    const { data } = await dispatch(loadAddress(fix));
    if (selectOwnerId(getState()) !== userId) return null;

    const address = data?.address ?? '';
    const name = address || t('saved.unnamedLocation');
    return dispatch(
      savePlace(createLocationPlace(fix, { name, address }), label)
    );
  };
}

export function deleteSavedPlace(savedPlaceId: string): AppThunk {
  return (dispatch, getState) => {
    const base = selectSavedPlaceById(getState(), savedPlaceId);
    if (base)
      dispatch(queueChange({ type: 'deletePlace', savedPlaceId, base }));
  };
}

/** Undoes the deletion of `savedPlace`. It has no effect while the place is saved. */
export function restoreSavedPlace(savedPlace: SavedPlace): AppThunk {
  return (dispatch, getState) => {
    if (!selectSavedPlaceByPlaceId(getState(), savedPlace.placeId))
      dispatch(queueChange({ type: 'savePlace', savedPlace }));
  };
}

/** Removes `conflict`. A label or note conflict leaves `keptText` in its field. */
export function resolveConflict(
  savedPlace: SavedPlace,
  conflict: SyncConflict,
  keptText: string
): AppThunk {
  return dispatch => {
    dispatch(
      queueChange({
        type: 'dismissConflict',
        placeId: savedPlace.placeId,
        conflict,
      })
    );
    // Also when unchanged, so that two phones that choose differently keep both texts.
    if (conflict.type !== 'deletion')
      dispatch(
        submitSavedPlaceDetails(savedPlace, { [conflict.type]: keptText })
      );
  };
}

/** A saved place is shared under its label and its mapped name. */
export function sharePlace(place: Place): AppThunk<Promise<void>> {
  return (_dispatch, getState, { platform }) =>
    platform.links.shareText(
      formatShareText(
        selectSavedPlaceByPlaceId(getState(), place.id) ?? {
          label: place.name,
          place,
        }
      )
    );
}
