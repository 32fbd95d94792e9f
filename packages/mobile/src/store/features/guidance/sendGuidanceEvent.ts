// Runs the guidance state machine and executes its effects.

import type { RouteRequest, WalkingRoute } from '@shoreline/shared';
import { reduceGuidance } from '../../../domain/guidance/guidanceMachine';
import { ARRIVAL_KEY_PREFIX } from '../../../domain/guidance/prompts/arrivalPrompts';
import {
  getSpeechContext,
  GUIDANCE_KEY_PREFIX,
} from '../../../domain/guidance/prompts/speechEffects';
import type {
  GuidanceEffect,
  GuidanceInput,
  GuidanceState,
  RerouteRequest,
  WalkTotals,
} from '../../../domain/guidance/types';
import { getWalkTotals } from '../../../domain/guidance/upcoming';
import type { HttpClient } from '../../../services/httpClient';
import { getErrorCode } from '../../../services/RequestError';
import { fetchRoutes } from '../../../services/routes';
import { createEventSender } from '../../core/machineRunner';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectAccountSettings } from '../../core/settings/slice';
import { selectSpeechQueue } from '../../core/speech/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk, RootState } from '../../types';
import { playVibrationCue } from '../cane/thunks';
import {
  selectIsJourneyActive,
  selectJourneyStatus,
  walkReopened,
} from '../journey/slice';
import { selectDirectionContext, selectIsStoppedByLock } from './selectors';
import {
  guidanceArrived,
  guidanceChanged,
  selectFinalLegGuidance,
  selectGuidance,
} from './slice';

async function fetchRerouteResult(
  http: HttpClient,
  request: RouteRequest,
  requestedAtMs: number
): Promise<GuidanceInput> {
  try {
    const [route] = await fetchRoutes(http, request);
    return { type: 'rerouteSucceeded', requestedAtMs, route };
  } catch (error) {
    return {
      type: 'rerouteFailed',
      requestedAtMs,
      errorCode: getErrorCode(error),
    };
  }
}

function loadReroute(
  { requestedAtMs, origin, originSide }: RerouteRequest,
  { destination, destPlaceId, profile }: WalkingRoute
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage, http }) => {
    const request: RouteRequest = {
      origin,
      originSide: originSide ?? undefined,
      destination,
      destPlaceId: destPlaceId ?? undefined,
      profile,
      preferences: selectAccountSettings(getState()).routePreferences,
    };
    const result = await fetchRerouteResult(http, request, requestedAtMs);
    dispatch(sendEventUnlessLocked(result));
    await flushStorage();
  };
}

function reopenWalk(totals: WalkTotals): AppThunk {
  return (dispatch, _getState, { flushStorage, navigator }) => {
    dispatch(cancelSpeech(ARRIVAL_KEY_PREFIX));
    dispatch(walkReopened(totals));
    navigator.replaceStack('Guidance');
    void flushStorage();
  };
}

function executeEffect(
  effect: GuidanceEffect,
  session: GuidanceState
): AppThunk {
  return dispatch => {
    switch (effect.type) {
      case 'speak':
        dispatch(speakText(effect.request));
        break;
      case 'cancelSpeech':
        dispatch(cancelSpeech(GUIDANCE_KEY_PREFIX));
        break;
      case 'vibrate':
        dispatch(playVibrationCue(effect.pattern));
        break;
      case 'requestReroute':
        void dispatch(loadReroute(effect, session.route));
        break;
      case 'reportArrival':
        dispatch(guidanceArrived(getWalkTotals(session)));
        break;
      case 'revokeArrival':
        dispatch(reopenWalk(effect.totals));
        break;
    }
  };
}

function selectRunningGuidance(state: RootState): GuidanceState | null {
  if (selectIsJourneyActive(state)) return selectGuidance(state);
  return selectJourneyStatus(state) === 'arrived'
    ? selectFinalLegGuidance(state)
    : null;
}

/** Does nothing unless a walk is in progress, or has ended the journey. */
export const sendGuidanceEvent = createEventSender({
  reduce: reduceGuidance,
  selectState: selectRunningGuidance,
  selectContext: (state, t) => ({
    ...selectDirectionContext(state, t),
    hasLocationPermission: selectIsPermissionGranted(state, 'location'),
    speech: getSpeechContext(
      selectSpeechQueue(state),
      selectAccountSettings(state).speechRate
    ),
  }),
  stateChanged: guidanceChanged,
  executeEffect,
});

/** Once the user has heard that guidance stopped, no instruction may follow from a position that is out of date. */
export function sendEventUnlessLocked(input: GuidanceInput): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsStoppedByLock(getState())) dispatch(sendGuidanceEvent(input));
  };
}
