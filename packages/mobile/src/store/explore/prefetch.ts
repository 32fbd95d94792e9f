// Keeps the stored area ahead of the walker while Explore is on.

import { isCoveredByArea } from '../../domain/explore/nearbyPlaces';
import { hasElapsed } from '../../domain/time';
import type { RequestErrorCode } from '../../services/RequestError';
import { fixReceived, selectNowMs } from '../device/slice';
import { speakText } from '../speech/thunks';
import type { ListenerContext } from '../types';
import { selectIsExploreMuted, selectIsOnRideLeg } from './selectors';
import { selectIsExploreEnabled, selectPlaceArea } from './slice';
import { refreshPlaceArea } from './thunks';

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
        !hasElapsed(lastPrefetchAtMs, selectNowMs(state), PREFETCH_INTERVAL_MS)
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

/** Says once that the places here are unknown, because silence would mean that there are none. */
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
      if (result && isCoveredByArea(result, fix)) return;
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
