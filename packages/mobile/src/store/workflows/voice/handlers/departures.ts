import {
  capitalizeText,
  formatDirection,
  formatSpokenDistance,
  getBearingDeg,
  getSpokenStopName,
  type VoiceSlots,
} from '@shoreline/shared';
import { listRiddenCalls } from '../../../../domain/routes/rideTiming';
import { joinSentences } from '../../../../domain/speech/speechText';
import { getDepartureTimeMs } from '../../../../domain/transit/departures';
import {
  formatSpokenDeparture,
  formatSpokenWait,
} from '../../../../domain/transit/formatDepartures';
import { toStopDestination } from '../../../../domain/transit/stops';
import {
  findLaterDeparture,
  findOppositeDeparture,
  isRequestedLine,
} from '../../../../domain/voice/departures';
import { createChoice } from '../../../../domain/voice/menuItems';
import type {
  Answer,
  DepartureContext,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectHeadingDeg, selectLastFix } from '../../../core/device/slice';
import { selectNextLeg } from '../../../features/journey/slice';
import { selectActiveRide } from '../../../features/ride/slice';
import { describeRide } from '../../../features/ride/thunks';
import { updateDialogue, type IntentHandlers, type Turn } from '../turn';
import { findDepartures } from './findDepartures';

const MENU_INTENTS = [
  'follow_departure',
  'next_result',
  'other_direction',
  'navigate_to',
] as const;

function describeDeparture(
  departures: DepartureContext,
  { dispatch, format, getWallTimeMs, getState, t }: Turn
): Answer {
  const { alerts, departure, isTimetableExpired, stop } = departures.current;
  const bearingDeg = getBearingDeg(selectLastFix(getState()) ?? stop, stop);
  dispatch(updateDialogue({ departures, place: toStopDestination(stop) }));
  return {
    title: capitalizeText(
      formatSpokenWait(getDepartureTimeMs(departure), getWallTimeMs(), format)
    ),
    line: departure,
    text: joinSentences([
      formatSpokenDeparture(departure, getWallTimeMs(), format),
      t('voice.transit.leavesFrom', {
        name: getSpokenStopName(stop),
        distance: formatSpokenDistance(stop.distanceM, format),
        direction: formatDirection(bearingDeg, selectHeadingDeg(getState()), t),
      }),
      alerts.length > 0 &&
        `${t('transit.serviceAlerts', { count: alerts.length })}: ${alerts[0].header}`,
      isTimetableExpired && t('transit.expiredTimetable.title'),
    ]),
    menuItems: MENU_INTENTS.map(intent =>
      createChoice(t(`voice.transit.menuItems.${intent}`), {
        intent,
        slots: {},
      })
    ),
    followUpPhrase: t('voice.followUps.goThere'),
  };
}

export function describeMissingDeparture(
  { destination, line, mode, stop }: VoiceSlots,
  { t }: Turn
): Answer {
  const description = [
    t(
      `voice.transit.departures.${mode === undefined || mode === 'walk' || mode === 'transit' ? 'other' : mode}`
    ),
    line && t('voice.transit.onLine', { line }),
    stop && t('voice.transit.from', { name: stop }),
    destination && t('voice.transit.to', { name: destination }),
  ];
  const text = t('voice.transit.notFound', {
    description: description.filter(Boolean).join(' '),
  });
  if (!destination) return { failure: 'unavailable', text };
  // The destination can be a place rather than a stop, or can need a transfer.
  return {
    text,
    question: {
      text: t('voice.transit.planInstead'),
      confirmation: {
        intent: 'navigate_to',
        slots: { destination, mode: 'transit' },
      },
    },
  };
}

/** Returns null unless the user is waiting for, or walking to, a ride that `slots` can mean. */
async function describePlannedRide(
  slots: VoiceSlots,
  turn: Turn
): Promise<Answer | null> {
  const { dispatch, getState } = turn;
  if (slots.stop ?? slots.destination) return null;
  const ride = selectActiveRide(getState());
  const text =
    ride?.status === 'waiting' &&
    isRequestedLine(ride.trip, slots) &&
    dispatch(describeRide());
  if (text) return { text };

  const leg = selectNextLeg(getState());
  if (leg?.type !== 'ride' || !isRequestedLine(leg.trip, slots)) return null;
  const [{ name, stopId }] = listRiddenCalls(leg);
  const candidates = (
    await findDepartures({ line: leg.trip.line, stop: name }, turn)
  ).filter(({ departure }) => departure.stopId === stopId);
  const current =
    candidates.find(({ departure }) => departure.tripId === leg.trip.tripId) ??
    candidates[0];
  return current ? describeDeparture({ current, candidates }, turn) : null;
}

async function describeNextDeparture(
  { slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const plannedRide = await describePlannedRide(slots, turn);
  if (plannedRide) return plannedRide;

  const candidates = await findDepartures(slots, turn);
  return candidates.length > 0
    ? describeDeparture(
        { current: candidates[0], candidates, destination: slots.destination },
        turn
      )
    : describeMissingDeparture(slots, turn);
}

export function describeLaterDeparture(turn: Turn): Answer {
  const { departures } = turn.dialogue;
  if (!departures)
    return { failure: 'unavailable', text: turn.t('voice.transit.askFirst') };
  const current = findLaterDeparture(departures.current, departures.candidates);
  return current
    ? describeDeparture({ ...departures, current }, turn)
    : { failure: 'unavailable', text: turn.t('voice.transit.noLater') };
}

async function describeOppositeDeparture(
  _request: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const { departures } = turn.dialogue;
  if (!departures)
    return { failure: 'unavailable', text: turn.t('voice.transit.askFirst') };
  const { line, mode } = departures.current.departure;
  const candidates = await findDepartures({ line, mode }, turn);
  const current = findOppositeDeparture(departures.current, candidates);
  return current
    ? describeDeparture({ current, candidates }, turn)
    : { failure: 'unavailable', text: turn.t('voice.transit.noOpposite') };
}

export const departureHandlers = {
  next_departure: describeNextDeparture,
  other_direction: describeOppositeDeparture,
} satisfies IntentHandlers;
