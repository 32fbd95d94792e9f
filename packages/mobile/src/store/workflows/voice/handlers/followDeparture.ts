import {
  getSpokenStopName,
  type RideLeg,
  type VoiceSlots,
} from '@shoreline/shared';
import { listRiddenCalls } from '../../../../domain/routes/rideTiming';
import { joinSentences } from '../../../../domain/speech/speechText';
import {
  getDepartureStatus,
  getDepartureTimeMs,
} from '../../../../domain/transit/departures';
import { formatTimeOfDay } from '../../../../domain/time/formatTime';
import { formatServiceName } from '../../../../domain/transit/formatDepartures';
import {
  createRideLeg,
  listDestinationCalls,
} from '../../../../domain/transit/tripCalls';
import {
  getServiceKey,
  isRequestedLine,
  listServices,
} from '../../../../domain/voice/departures';
import { filterByStopName } from '../../../../domain/voice/names';
import type {
  Answer,
  Boarding,
  Choice,
  DepartureContext,
  VoiceRequest,
} from '../../../../domain/voice/types';
import {
  selectIsJourneyInProgress,
  selectUpcomingFinalWalkLeg,
} from '../../../features/journey/slice';
import { selectActiveRide } from '../../../features/ride/slice';
import { loadTrip } from '../../../features/transit/thunks';
import { replaceCurrentRide, startRideJourney } from '../../journey/thunks';
import { askForConfirmation } from '../questions';
import { selectRidePosition } from '../selectors';
import { requireData, type Turn } from '../turn';
import {
  askWhichService,
  describeDeparture,
  reportMissingDeparture,
} from './departureAnswers';
import { findDepartures, reloadDepartures } from './findDepartures';
import { prependText } from './placeAnswers';

function startRide(
  leg: RideLeg,
  isConfirmed: boolean,
  { dispatch, getState, t }: Turn
): Answer | null {
  const ride = selectActiveRide(getState());
  const isSameTrip = ride?.trip.tripId === leg.trip.tripId;
  if (selectIsJourneyInProgress(getState()) && !isConfirmed) {
    const [name] = listRiddenCalls(leg).slice(-1).map(getSpokenStopName);
    const keepsJourney = isSameTrip && selectUpcomingFinalWalkLeg(getState());
    return askForConfirmation(
      t(`voice.transit.${keepsJourney ? 'confirmNewStop' : 'confirmReplace'}`, {
        name,
      }),
      { intent: 'follow_departure', slots: {}, leg }
    );
  }
  dispatch(isSameTrip ? replaceCurrentRide(leg) : startRideJourney(leg));
  return null;
}

function createStopChoice(leg: RideLeg, { t }: Turn): Choice {
  const calls = listRiddenCalls(leg);
  const count = calls.length - 1;
  const { name } = calls[count];
  return {
    title: name,
    subtitle: t('transit.destination.stopCount', { count }),
    spokenText: getSpokenStopName(calls[count]),
    request: { intent: 'follow_departure', slots: {}, leg },
  };
}

/** Starts the ride to the stop that `slots` name, or asks where to get off. */
async function followTrip(
  { tripId, stopSequence }: Boarding,
  { isLastStop, stop }: VoiceSlots,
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

  const matches = isLastStop
    ? choices.slice(-1)
    : filterByStopName(choices, stop ?? '', ({ title }) => title);
  const leg = matches.length === 1 && matches[0].request.leg;
  if (leg) return startRide(leg, false, turn);

  const service = formatServiceName(trip, format);
  return {
    text: joinSentences([
      stop && matches.length === 0
        ? t('voice.transit.notServed', { service, name: stop })
        : service,
    ]),
    choices: matches.length > 0 ? matches : choices,
    question: {
      text: t('voice.transit.whereOff'),
      dictation: {
        request: {
          intent: 'follow_departure',
          slots: {},
          boarding: { tripId, stopSequence },
        },
        slotName: 'stop',
      },
    },
  };
}

/** When the spoken departure is no longer listed, it offers the next one of the same service. */
async function followSpokenDeparture(
  departures: DepartureContext,
  slots: VoiceSlots,
  turn: Turn
): Promise<Answer | null> {
  const { format, getWallTimeMs, t } = turn;
  const { departure } = departures.current;
  const stopSlots = { stop: departures.slots.destination, ...slots };
  if (getDepartureStatus(departure, getWallTimeMs()) !== 'expired')
    return followTrip(departure, stopSlots, turn);

  const candidates = await reloadDepartures(departures, turn);
  const current = candidates.find(
    candidate => getServiceKey(candidate) === getServiceKey(departures.current)
  );
  if (current?.departure.tripId === departure.tripId)
    return followTrip(departure, stopSlots, turn);
  const notice = t('voice.transit.wasDue', {
    service: formatServiceName(departure, format),
    time: formatTimeOfDay(getDepartureTimeMs(departure), format),
  });
  if (!current)
    return prependText(notice, { text: t('voice.transit.noLater') });
  return {
    ...prependText(notice, describeDeparture({ ...departures, current }, turn)),
    menuItems: undefined,
    question: {
      text: t('voice.transit.confirmFollow'),
      confirmation: { intent: 'follow_departure', slots },
    },
  };
}

/** It asks unless the request identifies one line and direction. */
async function followNamedService(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { direction, line, mode, stop } = request.slots;
  const slots = { direction, line, mode, destination: stop };
  const candidates = await findDepartures({ slots }, turn);
  if (candidates.length === 0) return reportMissingDeparture(slots, turn);
  return line && (stop || listServices(candidates).length === 1)
    ? followTrip(candidates[0].departure, request.slots, turn)
    : askWhichService(candidates, request, turn);
}

export async function followDeparture(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { boarding, departures, isConfirmed = false, leg, slots } = request;
  if (leg) return startRide(leg, isConfirmed, turn);
  if (boarding) return followTrip(boarding, slots, turn);
  if (departures) return followSpokenDeparture(departures, slots, turn);
  // A direction, or a line with a stop, can differ from the direction that was spoken.
  if (slots.direction || (slots.line && slots.stop))
    return followNamedService(request, turn);

  const spoken = turn.dialogue.departures;
  const ride = selectRidePosition(turn.getState());
  // "Get off at" concerns the vehicle that the user is on, whatever departure was spoken since.
  const isAboutRide = ride && slots.value === 'alight';
  if (
    spoken &&
    !isAboutRide &&
    isRequestedLine(spoken.current.departure, slots)
  )
    return followSpokenDeparture(spoken, slots, turn);
  if (!ride || !isRequestedLine(ride.trip, slots))
    return followNamedService(request, turn);
  return followTrip(
    { tripId: ride.trip.tripId, stopSequence: ride.lastCall.stopSequence },
    slots,
    turn
  );
}
