import type { Place, RideLeg, Route } from '@shoreline/shared';
import { STATION_KEY_PREFIX } from '../../../domain/station/stationMachine';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import { reconnectCane } from '../../features/cane/thunks';
import {
  repeatInstruction,
  stopGuidance,
} from '../../features/guidance/thunks';
import {
  journeyClosed,
  journeyResumed,
  journeyStarted,
  laterLegsReplaced,
  selectCurrentLeg,
  selectIsJourneyActive,
  selectJourneyStatus,
  selectUpcomingFinalWalkLeg,
  type JourneyPlan,
} from '../../features/journey/slice';
import {
  changeRideDestination,
  repeatRideStatus,
  stopRide,
} from '../../features/ride/thunks';
import { sendStationEvent } from '../../features/station/sendStationEvent';
import { runWhenEntitled } from '../../features/subscription/runWhenEntitled';
import type { AppThunk } from '../../types';
import { restoreCurrentLeg, startCurrentLeg } from './legs';
import { selectActiveStation } from './stationSteps';

function stopLegs(): AppThunk {
  return dispatch => {
    dispatch(stopGuidance());
    dispatch(stopRide());
    dispatch(cancelSpeech(STATION_KEY_PREFIX));
  };
}

/** Replaces any journey in progress. */
function startPlan(plan: JourneyPlan): AppThunk<Promise<void>> {
  return runWhenEntitled((dispatch, _getState, { platform }) => {
    dispatch(stopLegs());
    dispatch(
      journeyStarted({ ...plan, startedAtMs: platform.clock.getNowMs() })
    );
    // The retries for a lost cane may have ended days ago.
    dispatch(reconnectCane('automatic'));
    dispatch(startCurrentLeg());
  });
}

/** Returns false, and announces the cause, when the location permission is not granted. */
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

/** Ends the ride in progress at the last stop of `leg`. Only a journey whose next leg is its final walk keeps its destination. */
export function replaceCurrentRide(leg: RideLeg): AppThunk {
  return (dispatch, getState) => {
    if (!selectUpcomingFinalWalkLeg(getState()))
      dispatch(laterLegsReplaced({ destination: null, legs: [] }));
    dispatch(changeRideDestination(leg.toStopSequence));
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
    if (selectActiveStation(getState()))
      dispatch(sendStationEvent({ type: 'repeatRequested' }));
    else if (selectCurrentLeg(getState())?.type === 'ride')
      dispatch(repeatRideStatus());
    else dispatch(repeatInstruction());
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
