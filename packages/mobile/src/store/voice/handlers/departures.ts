import {
  capitalizeText,
  formatDirection,
  formatSpokenDistance,
  getBearingDeg,
  type VoiceSlots,
} from '@shoreline/shared';
import {
  formatSpokenDeparture,
  formatSpokenWait,
} from '../../../domain/transit/formatDepartures';
import { toStopDestination } from '../../../domain/transit/stops';
import {
  findLaterDeparture,
  findOppositeDeparture,
  isRequestedLine,
} from '../../../domain/voice/departures';
import { joinSentences } from '../../../domain/voice/formatAnswer';
import { createChoice } from '../../../domain/voice/menuItems';
import type {
  Answer,
  DepartureContext,
  VoiceRequest,
} from '../../../domain/voice/types';
import { selectHeadingDeg, selectLastFix } from '../../device/slice';
import { selectActiveRide } from '../../ride/slice';
import { describeRide } from '../../ride/thunks';
import type { IntentHandlers, Turn } from '../turn';
import { updateDialogue } from '../updateDialogue';
import { findDepartures } from './findDepartures';

const MENU_INTENTS = [
  'follow_departure',
  'next_result',
  'other_direction',
  'navigate_to',
] as const;

function describeDeparture(
  departures: DepartureContext,
  { dispatch, format, getNowMs, getState, t }: Turn
): Answer {
  const { departure, stop } = departures.current;
  const bearingDeg = getBearingDeg(selectLastFix(getState()) ?? stop, stop);
  dispatch(updateDialogue({ departures, place: toStopDestination(stop) }));
  return {
    title: capitalizeText(
      formatSpokenWait(Date.parse(departure.expectedAt), getNowMs(), format)
    ),
    line: departure,
    text: joinSentences([
      formatSpokenDeparture(departure, getNowMs(), format),
      t('voice.transit.leavesFrom', {
        name: stop.name,
        distance: formatSpokenDistance(stop.distanceM, format),
        direction: formatDirection(bearingDeg, selectHeadingDeg(getState()), t),
      }),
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

async function describeNextDeparture(
  { slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  // A passenger who is waiting for a ride is asking about that one.
  const ride = selectActiveRide(turn.getState());
  const isAboutRide =
    ride?.status === 'waiting' &&
    !slots.stop &&
    !slots.destination &&
    isRequestedLine(ride.trip, slots);
  const rideText = isAboutRide && turn.dispatch(describeRide());
  if (rideText) return { text: rideText };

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
