import type { Place, RideLeg, Route } from '@shoreline/shared';
import {
  repeatInstruction,
  restoreGuidance,
  stopGuidance,
} from '../guidance/thunks';
import { selectIsPermissionGranted } from '../permissions/slice';
import { repeatRideStatus, restoreRide, stopRide } from '../ride/thunks';
import { speakText } from '../speech/thunks';
import { runWhenEntitled } from '../subscription/runWhenEntitled';
import type { AppThunk } from '../types';
import { showJourney, startCurrentLeg } from './legs';
import {
  journeyClosed,
  journeyResumed,
  journeyStarted,
  selectCurrentLeg,
  selectIsJourneyActive,
  selectJourneyStatus,
  type JourneyPlan,
} from './slice';

function stopLegs(): AppThunk {
  return dispatch => {
    dispatch(stopGuidance());
    dispatch(stopRide());
  };
}

/** Replaces any journey in progress. */
function startPlan(plan: JourneyPlan): AppThunk<Promise<void>> {
  return runWhenEntitled((dispatch, _getState, { platform }) => {
    dispatch(stopLegs());
    dispatch(
      journeyStarted({ ...plan, startedAtMs: platform.clock.getNowMs() })
    );
    dispatch(startCurrentLeg());
  });
}

export function startJourney(route: Route, destination: Place): AppThunk {
  return (dispatch, getState, { t }) => {
    if (!selectIsPermissionGranted(getState(), 'location')) {
      dispatch(
        speakText({ text: t('journey.locationNeeded'), priority: 'answer' })
      );
      return;
    }
    void dispatch(
      startPlan({ destination, legs: route.legs ?? [{ type: 'walk', route }] })
    );
  };
}

export function startRideJourney(leg: RideLeg): AppThunk {
  return dispatch =>
    void dispatch(startPlan({ destination: null, legs: [leg] }));
}

/** Continues a journey that an app restart interrupted. It needs no subscription. */
export function resumeJourney(): AppThunk {
  return (dispatch, getState) => {
    if (selectJourneyStatus(getState()) !== 'interrupted') return;
    dispatch(journeyResumed());
    dispatch(showJourney());
    dispatch(
      selectCurrentLeg(getState())?.type === 'ride'
        ? restoreRide()
        : restoreGuidance()
    );
  };
}

export function repeatJourneyStatus(): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      selectCurrentLeg(getState())?.type === 'ride'
        ? repeatRideStatus()
        : repeatInstruction()
    );
  };
}

/** Ends the journey, or dismisses its summary, and returns to the tabs. The caller confirms first. */
export function endJourney(): AppThunk {
  return (dispatch, getState, { flushStorage, navigator, t }) => {
    const wasActive = selectIsJourneyActive(getState());
    navigator.openScreen('Tabs');
    dispatch(stopLegs());
    if (wasActive)
      dispatch(speakText({ text: t('journey.ended'), priority: 'answer' }));
    dispatch(journeyClosed());
    void flushStorage();
  };
}
