import type { Departure, RideLeg } from '@shoreline/shared';
import { isOnBoard } from '../../../../domain/ride/calls';
import { listRiddenCalls } from '../../../../domain/routes/rideTiming';
import { joinSentences } from '../../../../domain/speech/speechText';
import { formatServiceName } from '../../../../domain/transit/formatDepartures';
import {
  createRideLeg,
  listDestinationCalls,
} from '../../../../domain/transit/tripCalls';
import { isRequestedLine } from '../../../../domain/voice/departures';
import { filterByStopName } from '../../../../domain/voice/names';
import type {
  Answer,
  Choice,
  VoiceRequest,
} from '../../../../domain/voice/types';
import {
  selectIsJourneyInProgress,
  selectUpcomingFinalWalkLeg,
} from '../../../features/journey/slice';
import { selectActiveRide } from '../../../features/ride/slice';
import {
  describeRide,
  followNextDeparture,
  reportGotOff,
  reportLaterVehicle,
  reportOnBoard,
} from '../../../features/ride/thunks';
import { loadTrip } from '../../../features/transit/thunks';
import type { AppThunk } from '../../../types';
import { replaceCurrentRide, startRideJourney } from '../../journey/thunks';
import {
  requireData,
  updateDialogue,
  type IntentHandlers,
  type Turn,
} from '../turn';
import { describeLaterDeparture, describeMissingDeparture } from './departures';
import { findDepartures } from './findDepartures';

type Boarding = Pick<Departure, 'tripId' | 'stopSequence'>;

function startRide(
  leg: RideLeg,
  isConfirmed: boolean,
  { dispatch, getState, t }: Turn
): Answer | null {
  const ride = selectActiveRide(getState());
  const isSameTrip = ride?.trip.tripId === leg.trip.tripId;
  if (selectIsJourneyInProgress(getState()) && !isConfirmed) {
    const [{ name }] = listRiddenCalls(leg).slice(-1);
    return {
      text: '',
      question: {
        text: t(
          isSameTrip && selectUpcomingFinalWalkLeg(getState())
            ? 'voice.transit.confirmNewStop'
            : 'voice.transit.confirmReplace',
          { name }
        ),
        confirmation: {
          intent: 'follow_departure',
          slots: {},
          leg,
          isConfirmed: true,
        },
      },
    };
  }
  dispatch(isSameTrip ? replaceCurrentRide(leg) : startRideJourney(leg));
  if (isSameTrip && isOnBoard(ride)) dispatch(reportOnBoard());
  return null;
}

function createStopChoice(leg: RideLeg, { t }: Turn): Choice {
  const calls = listRiddenCalls(leg);
  const count = calls.length - 1;
  const { name } = calls[count];
  return {
    title: name,
    subtitle: t('transit.destination.stopCount', { count }),
    spokenText: name,
    request: { intent: 'follow_departure', slots: {}, leg },
  };
}

/** Starts the ride to `stopName`, or asks where to get off. */
async function followTrip(
  { tripId, stopSequence }: Boarding,
  stopName: string | undefined,
  turn: Turn
): Promise<Answer | null> {
  const { format, t } = turn;
  const trip = await requireData(
    turn,
    loadTrip(tripId, { fromStopSequence: stopSequence })
  );
  const choices = listDestinationCalls(trip, stopSequence).map(call =>
    createStopChoice(createRideLeg(trip, stopSequence, call), turn)
  );
  if (choices.length === 0)
    return {
      failure: 'unavailable',
      text: t('transit.destination.unavailable.message'),
    };

  const matches = filterByStopName(
    choices,
    stopName ?? '',
    ({ title }) => title
  );
  const leg = matches.length === 1 && matches[0].request.leg;
  if (leg) return startRide(leg, false, turn);

  const service = formatServiceName(trip, format);
  return {
    text: joinSentences([
      stopName && matches.length === 0
        ? t('voice.transit.notServed', { service, name: stopName })
        : service,
    ]),
    choices: matches.length > 0 ? matches : choices,
    question: { text: t('voice.transit.whereOff') },
  };
}

async function followDeparture(
  { isConfirmed = false, leg, slots }: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  if (leg) return startRide(leg, isConfirmed, turn);

  const { line, mode, stop } = slots;
  const { departures } = turn.dialogue;
  // A request that names both a line and a stop can mean the other direction.
  const isComplete = Boolean(line && stop);
  if (
    departures &&
    !isComplete &&
    isRequestedLine(departures.current.departure, slots)
  ) {
    return followTrip(
      departures.current.departure,
      stop ?? departures.destination,
      turn
    );
  }
  const ride = selectActiveRide(turn.getState());
  if (ride && !isComplete && isRequestedLine(ride.trip, slots)) {
    const { stopSequence } = ride.trip.calls[Math.floor(ride.progress)];
    return followTrip({ tripId: ride.trip.tripId, stopSequence }, stop, turn);
  }

  const search = { line, mode, destination: stop };
  const candidates = await findDepartures(search, turn);
  if (candidates.length === 0) return describeMissingDeparture(search, turn);
  turn.dispatch(
    updateDialogue({ departures: { current: candidates[0], candidates } })
  );
  return followTrip(candidates[0].departure, stop, turn);
}

/** `control` speaks its own outcome. */
function runRideControl(
  control: AppThunk<unknown>,
  { dispatch, getState, t }: Turn
): Answer | null {
  if (!selectActiveRide(getState()))
    return { failure: 'unavailable', text: t('voice.transit.noRide') };
  dispatch(control);
  return null;
}

export const rideHandlers = {
  follow_departure: followDeparture,
  stops_left: (_request, { dispatch, t }) => ({
    text: dispatch(describeRide()) ?? t('voice.transit.noRide'),
  }),
  on_board: (_request, turn) => runRideControl(reportOnBoard(), turn),
  later_vehicle: (_request, turn) => runRideControl(reportLaterVehicle(), turn),
  got_off: (_request, turn) => runRideControl(reportGotOff(), turn),
  missed_ride: (_request, turn) =>
    selectActiveRide(turn.getState())
      ? runRideControl(followNextDeparture(), turn)
      : describeLaterDeparture(turn),
} satisfies IntentHandlers;
