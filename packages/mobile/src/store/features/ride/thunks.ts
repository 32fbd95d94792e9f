import {
  createRideSpeech,
  RIDE_KEY_PREFIX,
} from '../../../domain/ride/announcements';
import {
  getBoardingCall,
  getDestinationCall,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import { formatRideStatement } from '../../../domain/ride/statements';
import {
  createRideState,
  type RideStart,
} from '../../../domain/ride/transitions';
import type {
  OnboardRide,
  RideReport,
  RideState,
} from '../../../domain/ride/types';
import { formatOffer } from '../../../domain/ride/waitingStatements';
import type { EventTime } from '../../../domain/transition';
import type { Clock } from '../../../platform/clock';
import type { HttpClient } from '../../../services/httpClient';
import { fetchDepartures, fetchTrip } from '../../../services/transit';
import { selectCurrentFix } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectFormatContext } from '../../core/settings/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { loadTrip } from '../transit/thunks';
import { findNextLeg, findVehicleCandidates, type TransitApi } from './lookups';
import { sendRideEvent } from './sendRideEvent';
import { rideChanged, selectActiveRide, selectUpcomingRides } from './slice';

function getEventTime(clock: Clock): EventTime {
  return { nowMs: clock.getNowMs(), wallTimeMs: clock.getWallTimeMs() };
}

function createTransitApi(http: HttpClient): TransitApi {
  return {
    fetchDepartures: (gtfsId, query) => fetchDepartures(http, gtfsId, query),
    fetchTrip: (tripId, segment) => fetchTrip(http, tripId, segment),
  };
}

export function startRide(start: RideStart): AppThunk {
  return (dispatch, getState, { platform, t }) => {
    const ride = createRideState(start, getEventTime(platform.clock));
    const polledTrip = selectUpcomingRides(getState())[0]?.trip;
    if (polledTrip?.tripId === ride.trip.tripId) ride.trip = polledTrip;
    dispatch(rideChanged(ride));
    if (!selectIsPermissionGranted(getState(), 'backgroundLocation')) {
      dispatch(
        speakText(createRideSpeech('lock', t('ride.speech.stopsOnLock')))
      );
    }
    const fix = selectCurrentFix(getState());
    if (fix) dispatch(sendRideEvent({ type: 'fixReceived', fix }));
  };
}

/** Stops the ride without an announcement. */
export function stopRide(): AppThunk {
  return dispatch => {
    dispatch(rideChanged(null));
    dispatch(cancelSpeech(RIDE_KEY_PREFIX));
  };
}

/** Continues a stored ride after an app restart. */
export function restoreRide(): AppThunk {
  return sendRideEvent({ type: 'restored' });
}

export function repeatRideStatus(): AppThunk {
  return sendRideEvent({ type: 'repeatRequested' });
}

/** States the departure to wait for. The user has heard of a disruption already, so only its offer is repeated. */
export function restateDeparture(): AppThunk {
  return (dispatch, getState, { platform, t }) => {
    const ride = selectActiveRide(getState());
    const offer = ride && isWaiting(ride) ? ride.offer : null;
    if (!offer || typeof offer === 'string')
      return dispatch(repeatRideStatus());
    const text = formatOffer(offer, {
      ...getEventTime(platform.clock),
      format: selectFormatContext(getState(), t),
    });
    dispatch(speakText(createRideSpeech('offer', text)));
  };
}

/** Returns the answer to "how many stops", or null when there is no ride in progress. */
export function describeRide(): AppThunk<string | null> {
  return (_dispatch, getState, { platform, t }) => {
    const ride = selectActiveRide(getState());
    return (
      ride &&
      formatRideStatement(ride, {
        ...getEventTime(platform.clock),
        format: selectFormatContext(getState(), t),
      })
    );
  };
}

/** Sends the next departure as the event `type`, unless the ride has changed trips during the request. */
function loadNextDeparture(
  type: 'nextDepartureFound' | 'nextDepartureChosen',
  ride: RideState
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http, platform }) => {
    const result = await findNextLeg(
      createTransitApi(http),
      ride,
      platform.clock.getWallTimeMs()
    );
    if (selectActiveRide(getState())?.trip.tripId === ride.trip.tripId)
      dispatch(sendRideEvent({ type, result }));
  };
}

function loadVehicleCandidates(ride: OnboardRide): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const candidates = await findVehicleCandidates(
      createTransitApi(http),
      ride
    );
    dispatch(sendRideEvent({ type: 'vehiclesFound', candidates }));
  };
}

/** Makes the requests that `ride` needs: the vehicle lookup, or else its trip and, after a disruption, the next departure. */
export function refreshRide(ride: RideState): AppThunk<Promise<void>> {
  return async dispatch => {
    if (isOnBoard(ride) && ride.lookupReason)
      return dispatch(loadVehicleCandidates(ride));
    const { data: trip } = await dispatch(
      loadTrip(ride.trip.tripId, {
        fromStopSequence: getBoardingCall(ride).stopSequence,
        toStopSequence: getDestinationCall(ride).stopSequence,
      })
    );
    if (trip) dispatch(sendRideEvent({ type: 'tripPolled', trip }));
    if (isWaiting(ride) && ride.disruption)
      await dispatch(loadNextDeparture('nextDepartureFound', ride));
  };
}

/** Waits for the offered departure, or for the next one when none has been offered. */
export function followNextDeparture(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ride = selectActiveRide(getState());
    if (!ride) return;
    const type = 'nextDepartureChosen';
    const result = isWaiting(ride) ? ride.offer : null;
    await dispatch(
      result && typeof result !== 'string'
        ? sendRideEvent({ type, result })
        : loadNextDeparture(type, ride)
    );
  };
}

export function reportOnBoard(): AppThunk {
  return sendRideEvent({ type: 'boardingReported' });
}

export function reportNotOnBoard(): AppThunk {
  return sendRideEvent({ type: 'notOnBoardReported' });
}

export function reportLaterVehicle(): AppThunk {
  return sendRideEvent({ type: 'laterVehicleReported' });
}

/** Asks which line, when several serve the boarding stop. */
export function reportOtherVehicle(): AppThunk {
  return sendRideEvent({ type: 'otherVehicleReported' });
}

/** `stopSequence` is that of a call from `listPossibleStops`. */
export function reportCurrentStop(stopSequence: number): AppThunk {
  return sendRideEvent({ type: 'stopReported', stopSequence });
}

export function reportGotOff(): AppThunk {
  return sendRideEvent({ type: 'alightingReported' });
}

/** Moves the destination to the call `stopSequence` of the current trip. */
export function changeRideDestination(stopSequence: number): AppThunk {
  return sendRideEvent({ type: 'destinationChosen', stopSequence });
}

export function answerRideQuestion(answer: RideReport): AppThunk {
  return sendRideEvent(answer);
}
