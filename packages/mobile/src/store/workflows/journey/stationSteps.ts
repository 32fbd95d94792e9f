// Runs the station paths of a ride leg. The ride keeps tracking its departure during the steps to the platform.

import {
  getDistanceM,
  isPathMapped,
  toCoordinates,
  type RideLeg,
} from '@shoreline/shared';
import { isIntroduced } from '../../../domain/ride/announcements';
import { getStopRadiusM } from '../../../domain/ride/position/stopZones';
import {
  getBoardingCall,
  isBoardingAssumed,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import type { ArrivedRide } from '../../../domain/ride/types';
import { listRiddenCalls } from '../../../domain/routes/rideTiming';
import { formatUnmappedNotice } from '../../../domain/station/formatSteps';
import {
  canReopenExit,
  createStationSpeech,
  createStationState,
  isBackwardCommand,
  isFinished,
  isOutside,
  STEP_SPEECH_KEY,
} from '../../../domain/station/stationMachine';
import type {
  StationArea,
  StationCommand,
  StationPlan,
  StationState,
} from '../../../domain/station/types';
import {
  fixReceived,
  selectCurrentFix,
  selectLastFix,
  tickReceived,
} from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { selectFormatContext } from '../../core/settings/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import { stopGuidance } from '../../features/guidance/thunks';
import {
  rideReopened,
  selectCurrentLeg,
  selectIsJourneyActive,
  selectJourney,
} from '../../features/journey/slice';
import { selectRide } from '../../features/ride/slice';
import { reportNotOnBoard } from '../../features/ride/thunks';
import { sendStationEvent } from '../../features/station/sendStationEvent';
import { selectStation, stationChanged } from '../../features/station/slice';
import type { AppThunk, ListenerContext, RootState } from '../../types';

/** The path that the user can still be on, also after its last step or an assumed boarding. */
export function selectResumableStation(state: RootState): StationState | null {
  const station = selectStation(state);
  const ride = selectRide(state);
  if (
    !station ||
    !isPathMapped(station.path) ||
    !ride ||
    !selectIsJourneyActive(state)
  )
    return null;
  const isResumable =
    station.path.type === 'leave'
      ? ride.status === 'arrived' &&
        !ride.plan.isObsolete &&
        !isFinished(station)
      : isWaiting(ride) ||
        (isOnBoard(ride) && isBoardingAssumed(ride) && !isFinished(station));
  return isResumable ? station : null;
}

/** The path whose steps are shown and spoken. */
export function selectActiveStation(state: RootState): StationState | null {
  const station = selectResumableStation(state);
  const ride = selectRide(state);
  return station && !isFinished(station) && ride && !isOnBoard(ride)
    ? station
    : null;
}

export function selectHasLeftStation(state: RootState): boolean {
  const station = selectStation(state);
  return (
    station?.path.type === 'leave' &&
    isPathMapped(station.path) &&
    isFinished(station)
  );
}

/** True while the walk or the arrival that followed the way out can have begun too early. */
export function selectCanReopenExit(state: RootState): boolean {
  const { session } = state.station;
  const ride = selectRide(state);
  const { status, legIndex } = selectJourney(state);
  if (!session || ride?.status !== 'arrived' || ride.plan.isObsolete)
    return false;
  return (
    ride.plan.legIndex === session.legIndex &&
    status === (legIndex > session.legIndex ? 'active' : 'arrived') &&
    canReopenExit(session, selectLastFix(state))
  );
}

export function selectCanReopenSteps(state: RootState): boolean {
  return selectResumableStation(state) !== null || selectCanReopenExit(state);
}

function startPath(plan: Omit<StationPlan, 'legIndex'>): AppThunk {
  return (dispatch, getState, { t }) => {
    const { legIndex } = selectJourney(getState());
    dispatch(stationChanged(createStationState({ ...plan, legIndex })));
    const notice = formatUnmappedNotice(
      plan.path,
      selectFormatContext(getState(), t)
    );
    if (notice) dispatch(speakText(createStationSpeech(notice)));
  };
}

export function startAccessPath(leg: RideLeg): AppThunk {
  return dispatch => {
    const { accessPath: path, entranceName: doorName } = leg;
    const platformCode = listRiddenCalls(leg)[0].platform;
    if (path) dispatch(startPath({ path, platformCode, doorName }));
  };
}

function getStationArea({ plan, trip, motion }: ArrivedRide): StationArea {
  const exitDistanceM = getDistanceM(plan.stop, plan.walkOrigin ?? plan.stop);
  return {
    center: toCoordinates(plan.stop),
    radiusM: Math.max(getStopRadiusM(trip), exitDistanceM),
    hasSignal: motion?.followsOutage === false,
  };
}

/** Starts the way out once, unless the user has alighted elsewhere or is outside already. */
export function startExitPath(ride: ArrivedRide): AppThunk {
  return (dispatch, getState) => {
    const leg = selectCurrentLeg(getState());
    const hasStarted = selectStation(getState())?.path.type === 'leave';
    if (
      leg?.type !== 'ride' ||
      !leg.exitPath ||
      ride.plan.isObsolete ||
      hasStarted
    )
      return;
    const area = getStationArea(ride);
    const fix = selectCurrentFix(getState());
    if (fix && isOutside({ area, changedAtMs: null }, fix)) return;
    dispatch(
      startPath({
        path: leg.exitPath,
        platformCode: null,
        doorName: leg.exitName,
        area,
      })
    );
  };
}

/** A command shows that the user is on foot, so it also withdraws an assumed boarding. */
export function sendStationCommand(type: StationCommand): AppThunk {
  return (dispatch, getState, { navigator }) => {
    if (isBackwardCommand(type) && selectCanReopenExit(getState())) {
      dispatch(rideReopened());
      dispatch(stopGuidance());
      dispatch(sendStationEvent({ type }));
      navigator.replaceStack('RideTracking');
      return;
    }
    const ride = selectRide(getState());
    if (!ride || !selectResumableStation(getState())) return;
    if (isOnBoard(ride)) dispatch(reportNotOnBoard());
    dispatch(sendStationEvent({ type }));
  };
}

/** The steps follow the ride's introduction, so that the current step is the last thing heard. */
function updateStation(): AppThunk {
  return (dispatch, getState) => {
    const station = selectResumableStation(getState());
    const ride = selectRide(getState());
    if (!station || !ride || !isIntroduced(ride)) return;
    const { alerts } = ride.trip;
    dispatch(sendStationEvent({ type: 'alertsReceived', alerts }));
    if (
      isWaiting(ride) &&
      getBoardingCall(ride).stopId !== station.path.platformId
    )
      dispatch(sendStationEvent({ type: 'platformChanged' }));
    else if (station.isAnnounced && isOnBoard(ride))
      dispatch(sendStationEvent({ type: 'boardingAssumed' }));
    else if (!station.isAnnounced && selectActiveStation(getState()))
      dispatch(sendStationEvent({ type: 'announcementDue' }));
  };
}

export function startStationListeners(context: ListenerContext): void {
  const { dispatch, getState, startListening } = context;
  startListening({
    actionCreator: tickReceived,
    effect: () => dispatch(updateStation()),
  });
  startListening({
    actionCreator: fixReceived,
    effect: ({ payload: fix }) => {
      if (selectActiveStation(getState()))
        dispatch(sendStationEvent({ type: 'fixReceived', fix }));
    },
  });
  watchState(
    context,
    state => selectActiveStation(state) !== null,
    isActive => {
      if (!isActive) dispatch(cancelSpeech(STEP_SPEECH_KEY));
    }
  );
}
