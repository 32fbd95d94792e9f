import {
  toPhoneUrl,
  toWebsiteUrl,
  type Place,
  type PlaceDetails,
} from '@shoreline/shared';
import { formatContact } from '../../../domain/places/formatPlaces';
import type { ContactType } from '../../../domain/places/types';
import { fetchPlaceDetails } from '../../../services/places';
import { toRequestOutcome, type RequestOutcome } from '../../core/remoteResult';
import type { AppThunk } from '../../types';
import { placeDetailsReceived, placeOpened } from './slice';

/** The promise never rejects. */
export function loadPlaceDetails(
  placeId: string
): AppThunk<Promise<RequestOutcome<PlaceDetails>>> {
  return async (dispatch, _getState, { http }) => {
    const outcome = await toRequestOutcome(fetchPlaceDetails(http, placeId));
    if (outcome.data) dispatch(placeDetailsReceived(outcome.data));
    return outcome;
  };
}

export function openPlace(place: Place): AppThunk {
  return (dispatch, _getState, { navigator }) => {
    dispatch(placeOpened(place));
    navigator.openScreen('Place', { place });
  };
}

/** Opens the dialer or the browser. Resolves to a message for the user when that fails. */
export function openContact(
  type: ContactType,
  value: string
): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { platform, t }) => {
    const url = type === 'phone' ? toPhoneUrl(value) : toWebsiteUrl(value);
    const failure = t(`place.openFailed.${type}`, {
      value: formatContact(type, value),
    });
    return url
      ? platform.links.openUrl(url).then(
          () => null,
          () => failure
        )
      : failure;
  };
}
