import { formatMapLink, formatSpokenDistance } from '@shoreline/shared';
import { formatTimeOfDay } from '../../../domain/time/formatTime';
import { waitForCurrentFix } from '../../core/device/thunks';
import { selectFormatContext } from '../../core/settings/slice';
import type { AppThunk } from '../../types';
import { formatMissingFix, loadAddress } from './thunks';

/** Opens the share sheet, offline without an address. Resolves to a message for the user when that fails. */
export function shareCurrentLocation(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { platform, t }) => {
    const fix = await dispatch(waitForCurrentFix());
    if (!fix) return formatMissingFix(getState(), t);
    const { data } = await dispatch(loadAddress(fix));
    const format = selectFormatContext(getState(), t);
    const lines = [
      t('place.sharing.myLocation', {
        time: formatTimeOfDay(platform.clock.getWallTimeMs(), format),
        distance: formatSpokenDistance(fix.accuracyM, format),
      }),
      data && t('place.sharing.near', { address: data.address }),
      formatMapLink(fix),
    ];
    return platform.links.shareText(lines.filter(Boolean).join('\n')).then(
      () => null,
      () => t('saved.shareFailed')
    );
  };
}
