import {
  toCoordinates,
  type Coordinates,
  type VoiceSlots,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import { formatCrossStreetAhead } from '../../../domain/explore/intersectionAnswers';
import {
  GUIDANCE_KEY_PREFIX,
  isAlertInProgress,
} from '../../../domain/guidance/prompts/speechEffects';
import { findWalkedStreetName } from '../../../domain/guidance/prompts/statements';
import { formatSurroundings } from '../../../domain/location/formatSurroundings';
import { joinSentences } from '../../../domain/speech/speechText';
import {
  formatHeadingCheck,
  formatStreetCheck,
} from '../../../domain/voice/formatLocationCheck';
import { fetchLocationDescription } from '../../../services/places';
import type { RequestErrorCode } from '../../../services/RequestError';
import { waitForCurrentFix } from '../../core/device/thunks';
import { waitForState } from '../../core/observeState';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { loadRemoteResult } from '../../core/remoteResult';
import { selectFormatContext } from '../../core/settings/slice';
import { selectSpeechQueue } from '../../core/speech/slice';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk, RootState } from '../../types';
import {
  formatHeldCourseNotice,
  selectExploreHeadingDeg,
} from '../explore/selectors';
import { loadStreetMap } from '../explore/thunks';
import { selectGuidance } from '../guidance/slice';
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

function formatRouteStreet(state: RootState, t: TFunction): string | null {
  const session = selectGuidance(state);
  const name = session && findWalkedStreetName(session);
  return name && t('address.onRoute', { name });
}

/**
 * Resolves to the answer to "Where am I": the address, the heading, and the cross streets with the one ahead.
 * It first confirms or denies the street name `destination` and the heading `direction`.
 */
export function describeCurrentLocation({
  destination,
  direction,
}: Pick<VoiceSlots, 'destination' | 'direction'> = {}): AppThunk<
  Promise<string>
> {
  return async (dispatch, getState, { t }) => {
    const fix = await dispatch(waitForCurrentFix());
    if (!fix) return formatMissingFix(getState(), t);

    const [{ data, errorCode }, { data: streets }] = await Promise.all([
      dispatch(loadAddress(fix)),
      dispatch(loadStreetMap(fix)),
    ]);
    // The heading is read after any prompt in progress, during which the user may turn.
    await dispatch(
      waitForState(state => !isAlertInProgress(selectSpeechQueue(state)))
    );
    const addressText = data
      ? t('address.near', { address: data.address })
      : joinSentences([
          formatAddressError(errorCode, t),
          formatRouteStreet(getState(), t),
        ]);
    const format = selectFormatContext(getState(), t);
    const headingDeg = selectExploreHeadingDeg(getState());
    return joinSentences([
      destination && formatStreetCheck(destination, data, fix, t),
      direction && formatHeadingCheck(direction, headingDeg, t),
      addressText,
      formatSurroundings(data?.crossStreets ?? [], headingDeg, format),
      streets && formatCrossStreetAhead({ streets, fix, headingDeg }, format),
      formatHeldCourseNotice(getState(), t),
    ]);
  };
}

export function speakCurrentLocation(): AppThunk<Promise<void>> {
  return async dispatch => {
    const text = await dispatch(describeCurrentLocation());
    dispatch(
      speakText({
        text,
        priority: 'answer',
        // With this prefix, Pause and End cancel it.
        key: `${GUIDANCE_KEY_PREFIX}address`,
        isReplayable: false,
        interruptsSameKey: true,
      })
    );
  };
}
