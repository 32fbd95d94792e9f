// Continues a journey after a ride, and plans the rest again when its legs no longer apply.

import { toCoordinates, type Leg, type Place } from '@shoreline/shared';
import { createRideSpeech } from '../../../domain/ride/announcements';
import {
  getReplanOrigin,
  isConnectionMissed,
  listOnwardLegs,
} from '../../../domain/ride/onwardJourney';
import {
  hasEndedAtPlannedStop,
  isWaiting,
} from '../../../domain/ride/selectors';
import type { RideState } from '../../../domain/ride/types';
import { joinSentences } from '../../../domain/speech/speechText';
import {
  getStopPlaceId,
  toStopDestination,
} from '../../../domain/transit/stops';
import { getErrorCode } from '../../../services/RequestError';
import { fetchRoutes } from '../../../services/routes';
import { selectCurrentFix, tickReceived } from '../../core/device/slice';
import { selectAccountSettings } from '../../core/settings/slice';
import { speakText } from '../../core/speech/thunks';
import { stopGuidance } from '../../features/guidance/thunks';
import {
  laterLegsReplaced,
  rideReopened,
  selectCurrentLeg,
  selectIsJourneyActive,
  selectJourney,
} from '../../features/journey/slice';
import {
  replanStatusChanged,
  rideChanged,
  rideCompleted,
  rideResumed,
  rideUnavailable,
  selectIsRideRevisable,
  selectReplanStatus,
  selectRide,
} from '../../features/ride/slice';
import { restateDeparture } from '../../features/ride/thunks';
import {
  stationChanged,
  stationPathCompleted,
} from '../../features/station/slice';
import type { AppThunk, RootState, ListenerContext } from '../../types';
import { completeCurrentLeg, showJourney } from './legs';
import {
  selectActiveStation,
  selectHasLeftStation,
  startExitPath,
} from './stationSteps';

const RETRY_INTERVAL_MS = 20_000;

function getPlannedStopPlace({ plan: { stop }, trip }: RideState): Place {
  const gtfsId = stop.stationId ?? stop.stopId;
  return toStopDestination({ ...stop, gtfsId, mode: trip.mode });
}

/** Makes the last ride the current leg again, after a walk or the journey's end has followed it. */
function returnToRide(): AppThunk {
  return (dispatch, getState) => {
    const isCurrentLeg =
      selectIsJourneyActive(getState()) &&
      selectCurrentLeg(getState())?.type === 'ride';
    if (isCurrentLeg) return;
    dispatch(rideReopened());
    dispatch(showJourney());
    dispatch(stopGuidance());
  };
}

/** A ride that is no longer revisable receives no fixes. */
function selectReplanOrigin(state: RootState, ride: RideState) {
  const isFinal = ride.status === 'arrived' && !selectIsRideRevisable(state);
  const point = selectHasLeftStation(state)
    ? (selectCurrentFix(state) ?? ride.plan.walkOrigin)
    : isFinal && selectCurrentFix(state);
  return point
    ? { point: toCoordinates(point), call: null }
    : getReplanOrigin(ride);
}

/** Resolves to no legs when the user is at `destination`, and to null when the request fails. */
function fetchOnwardLegs(
  ride: RideState,
  destination: Place
): AppThunk<Promise<Leg[] | null>> {
  return async (_dispatch, getState, { http }) => {
    const origin = selectReplanOrigin(getState(), ride);
    // With the platform as its origin, a journey starts with the steps from there.
    const exitCall = ride.status === 'arrived' ? origin.call : null;
    try {
      const routes = await fetchRoutes(http, {
        origin: origin.point,
        originPlaceId: exitCall && getStopPlaceId(exitCall.stopId),
        destPlaceId: destination.id,
        destination: toCoordinates(destination),
        includeTransit: true,
        preferences: selectAccountSettings(getState()).routePreferences,
      });
      return listOnwardLegs(routes, origin);
    } catch (error) {
      return getErrorCode(error) === 'already_at_destination' ? [] : null;
    }
  };
}

/** Returns false when the ride was resumed, corrected or ended during the request. */
function isUnchanged(ride: RideState, currentRide: RideState | null): boolean {
  if (!currentRide || currentRide.trip.tripId !== ride.trip.tripId)
    return false;
  return ride.status === 'arrived'
    ? currentRide.status === 'arrived' && currentRide.exit === ride.exit
    : isWaiting(currentRide) && currentRide.disruption !== null;
}

/** Without a new plan, legs that still start at the exit are kept: their ride offers its next departure. */
function handleReplanFailure(ride: RideState): AppThunk {
  return (dispatch, getState, { t }) => {
    if (ride.status !== 'arrived') return;
    if (!ride.plan.isObsolete) {
      dispatch(replanStatusChanged('idle'));
      dispatch(completeCurrentLeg());
    } else if (selectReplanStatus(getState()) !== 'failed') {
      dispatch(replanStatusChanged('failed'));
      const text = joinSentences([
        t('ride.replan.failed.title'),
        t('ride.replan.failed.message'),
      ]);
      dispatch(speakText(createRideSpeech('replan', text)));
    }
  };
}

function replanJourney(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { t }) => {
    const ride = selectRide(getState());
    const journey = selectJourney(getState());
    if (!ride) return;
    const destination = journey.destination ?? getPlannedStopPlace(ride);
    const legs = await dispatch(fetchOnwardLegs(ride, destination));
    // A storage flush replaces the slice object, so its fields are compared.
    const { legs: currentLegs, legIndex } = selectJourney(getState());
    if (
      currentLegs !== journey.legs ||
      legIndex !== journey.legIndex ||
      !isUnchanged(ride, selectRide(getState()))
    )
      return;
    if (!legs) return dispatch(handleReplanFailure(ride));

    dispatch(replanStatusChanged('idle'));
    if (isWaiting(ride)) dispatch(rideChanged(null));
    dispatch(laterLegsReplaced({ destination, legs }));
    const text = t(`ride.replan.${legs.length > 0 ? 'found' : 'near'}`, {
      name: destination.name,
    });
    dispatch(speakText(createRideSpeech('replan', text)));
    dispatch(completeCurrentLeg());
  };
}

function continueAfterRide(): AppThunk {
  return (dispatch, getState, { platform }) => {
    const ride = selectRide(getState());
    if (ride?.status !== 'arrived') return;
    dispatch(returnToRide());
    dispatch(startExitPath(ride));
    if (selectActiveStation(getState())) return;
    const { destination, legs, legIndex } = selectJourney(getState());
    const laterLegs = legs.slice(legIndex + 1);
    const isJourneyOver =
      hasEndedAtPlannedStop(ride) &&
      (!destination || destination.id === getPlannedStopPlace(ride).id);
    const needsReplan =
      ride.plan.isObsolete ||
      isConnectionMissed(laterLegs, platform.clock.getWallTimeMs());

    if (isJourneyOver && needsReplan)
      dispatch(laterLegsReplaced({ destination, legs: [] }));
    if (isJourneyOver || !needsReplan) return dispatch(completeCurrentLeg());
    dispatch(replanStatusChanged('loading'));
    void dispatch(replanJourney());
  };
}

export function startReplanningListeners({
  dispatch,
  getState,
  startListening,
}: ListenerContext): void {
  let lastRetryAtMs = 0;
  startListening({
    actionCreator: rideCompleted,
    effect: () => dispatch(continueAfterRide()),
  });
  startListening({
    actionCreator: rideResumed,
    effect: () => {
      dispatch(stationChanged(null));
      dispatch(returnToRide());
    },
  });
  startListening({
    actionCreator: stationPathCompleted,
    effect: () =>
      dispatch(
        selectHasLeftStation(getState())
          ? continueAfterRide()
          : restateDeparture()
      ),
  });
  startListening({
    actionCreator: rideUnavailable,
    effect: () => {
      if (selectJourney(getState()).destination) void dispatch(replanJourney());
    },
  });
  startListening({
    actionCreator: tickReceived,
    effect: ({ payload: { nowMs } }) => {
      if (selectReplanStatus(getState()) !== 'failed') lastRetryAtMs = nowMs;
      if (nowMs - lastRetryAtMs < RETRY_INTERVAL_MS) return;
      lastRetryAtMs = nowMs;
      void dispatch(replanJourney());
    },
  });
}
