// Prefetches the next place area while Explore is enabled.

import { isCoveredByArea } from '../../../domain/explore/nearbyPlaces';
import type { RequestErrorCode } from '../../../services/RequestError';
import { fixReceived, selectNowMs } from '../../core/device/slice';
import { speakText } from '../../core/speech/thunks';
import {
  selectIsExploreEnabled,
  selectPlaceArea,
} from '../../features/explore/slice';
import { refreshPlaceArea } from '../../features/explore/thunks';
import type { ListenerContext } from '../../types';
import { selectIsExploreMuted, selectIsOnRideLeg } from './selectors';

/** Limits the request rate after a failure and at vehicle speed. */
const PREFETCH_INTERVAL_MS = 15_000;

export function prefetchPlaces({
  dispatch,
  getState,
  startListening,
}: ListenerContext): void {
  let lastPrefetchAtMs = 0;
  startListening({
    actionCreator: fixReceived,
    effect: ({ payload: fix }) => {
      const state = getState();
      if (
        !selectIsExploreEnabled(state) ||
        selectIsOnRideLeg(state) ||
        selectNowMs(state) - lastPrefetchAtMs < PREFETCH_INTERVAL_MS
      )
        return;
      lastPrefetchAtMs = selectNowMs(state);
      dispatch(refreshPlaceArea(fix));
    },
  });
}

function getWarningName(errorCode: RequestErrorCode) {
  if (errorCode === 'offline') return 'offline';
  return errorCode === 'outside_coverage' ? 'outsideCoverage' : 'failed';
}

/** Announces once that place data is unavailable, which is otherwise indistinguishable from an empty area. */
export function warnOfMissingPlaces({
  dispatch,
  getState,
  startListening,
  t,
}: ListenerContext): void {
  let hasWarned = false;
  startListening({
    actionCreator: fixReceived,
    effect: ({ payload: fix }) => {
      const state = getState();
      const { result, requestId, errorCode } = selectPlaceArea(state);
      if (!selectIsExploreEnabled(state) || errorCode === null) {
        hasWarned = false;
        return;
      }
      if (hasWarned || requestId !== null || selectIsExploreMuted(state))
        return;
      if (result?.data.streets && isCoveredByArea(result, fix)) return;
      hasWarned = true;
      dispatch(
        speakText({
          text: t(`explore.warnings.${getWarningName(errorCode)}`),
          priority: 'status',
        })
      );
    },
  });
}
