import { toCoordinates, type Coordinates } from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { formatSurroundings } from '../../../domain/location/formatSurroundings';
import { fetchLocationDescription } from '../../../services/places';
import type { RequestErrorCode } from '../../../services/RequestError';
import { selectHeadingDeg } from '../../core/device/slice';
import { waitForCurrentFix } from '../../core/device/thunks';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { loadRemoteResult } from '../../core/remoteResult';
import { selectFormatContext } from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk, RootState } from '../../types';
import { addressSlice } from './slice';

export function loadAddress(coordinates: Coordinates) {
  return loadRemoteResult(addressSlice, toCoordinates(coordinates), http =>
    fetchLocationDescription(http, coordinates)
  );
}

/** Returns the sentence that explains why `waitForCurrentFix` resolved to null. */
export function formatMissingFix(state: RootState, t: TFunction): string {
  return t(
    selectIsPermissionGranted(state, 'location')
      ? 'address.noFix'
      : 'address.noPermission'
  );
}

function formatAddressError(errorCode: RequestErrorCode, t: TFunction): string {
  if (errorCode === 'offline') return t('address.offline');
  return t(
    errorCode === 'outside_coverage'
      ? 'address.outsideCoverage'
      : 'address.failed'
  );
}

/** Resolves to the answer to "Where am I": the address, the cross streets and the heading. */
export function describeCurrentLocation(): AppThunk<Promise<string>> {
  return async (dispatch, getState, { t }) => {
    const fix = await dispatch(waitForCurrentFix());
    if (!fix) return formatMissingFix(getState(), t);

    const { data, errorCode } = await dispatch(loadAddress(fix));
    const addressText = data
      ? t('address.near', { address: data.address })
      : formatAddressError(errorCode, t);
    const surroundings = formatSurroundings(
      data?.crossStreets ?? [],
      selectHeadingDeg(getState()),
      selectFormatContext(getState(), t)
    );
    return surroundings ? `${addressText} ${surroundings}.` : addressText;
  };
}

export function speakCurrentLocation(): AppThunk<Promise<void>> {
  return async dispatch => {
    const text = await dispatch(describeCurrentLocation());
    dispatch(
      speakText({
        text,
        priority: 'answer',
        key: 'address',
        interruptsSameKey: true,
      })
    );
  };
}
