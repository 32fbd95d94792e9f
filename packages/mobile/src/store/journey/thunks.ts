import type { Place, RideLeg, Route } from '@shoreline/shared';
import { repeatInstruction, stopGuidance } from '../guidance/thunks';
import { selectIsPermissionGranted } from '../permissions/slice';
import { repeatRideStatus, stopRide } from '../ride/thunks';
import { speakText } from '../speech/thunks';
import { runWhenEntitled } from '../subscription/runWhenEntitled';
import type { AppThunk } from '../types';
import { restoreCurrentLeg, startCurrentLeg } from './legs';
import {
  journeyClosed,
  journeyResumed,
  journeyStarted,
  selectCurrentLeg,
  selectFinalWalk,
  selectIsJourneyActive,
  selectJourney,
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

/** Returns false, and says why, when walking guidance lacks the location permission. */
function checkLocationPermission(): AppThunk<boolean> {
  return (dispatch, getState, { t }) => {
    const isGranted = selectIsPermissionGranted(getState(), 'location');
    if (!isGranted)
      dispatch(
        speakText({ text: t('journey.locationNeeded'), priority: 'answer' })
      );
    return isGranted;
  };
}

export function startJourney(route: Route, destination: Place): AppThunk {
  return dispatch => {
    if (!dispatch(checkLocationPermission())) return;
    void dispatch(
      startPlan({ destination, legs: route.legs ?? [{ type: 'walk', route }] })
    );
  };
}

export function startRideJourney(leg: RideLeg): AppThunk {
  return dispatch =>
    void dispatch(startPlan({ destination: null, legs: [leg] }));
}

/** Replaces the ride in progress with `leg`. A final walk stays, and re-routes from the new stop. */
export function replaceCurrentRide(leg: RideLeg): AppThunk {
  return (dispatch, getState) => {
    const finalWalk = selectFinalWalk(getState());
    const { destination } = selectJourney(getState());
    if (finalWalk)
      void dispatch(startPlan({ destination, legs: [leg, finalWalk] }));
    else dispatch(startRideJourney(leg));
  };
}

/** Continues a journey that an app restart interrupted. It needs no subscription. */
export function resumeJourney(): AppThunk {
  return (dispatch, getState) => {
    if (selectJourneyStatus(getState()) !== 'interrupted') return;
    // Revoking a permission terminates the app, so it is a common cause of a restart.
    if (
      selectCurrentLeg(getState())?.type === 'walk' &&
      !dispatch(checkLocationPermission())
    )
      return;
    dispatch(journeyResumed());
    dispatch(restoreCurrentLeg());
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
