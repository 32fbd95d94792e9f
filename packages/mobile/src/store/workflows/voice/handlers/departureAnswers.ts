import {
  capitalizeText,
  formatDirection,
  formatSpokenDistance,
  getBearingDeg,
  getDistanceM,
  getSpokenHeadsign,
  getSpokenStopName,
  type VoiceSlots,
} from '@shoreline/shared';
import { joinSentences } from '../../../../domain/speech/speechText';
import { getDepartureTimeMs } from '../../../../domain/transit/departures';
import {
  formatServiceName,
  formatSpokenDeparture,
  formatSpokenWait,
} from '../../../../domain/transit/formatDepartures';
import { toStopDestination } from '../../../../domain/transit/stops';
import { listServices } from '../../../../domain/voice/departures';
import { createChoice } from '../../../../domain/voice/menuItems';
import { omitSlots } from '../../../../domain/voice/slots';
import type {
  Answer,
  DepartureContext,
  StopDeparture,
  VoiceRequest,
} from '../../../../domain/voice/types';
import { selectHeadingDeg, selectLastFix } from '../../../core/device/slice';
import { askWhichOne, askYesOrNo } from '../questions';
import { updateDialogue, type Turn } from '../turn';

const MENU_INTENTS = [
  'follow_departure',
  'next_result',
  'other_direction',
  'list_lines',
  'navigate_to',
] as const;

function formatWaitTitle(
  { departure }: StopDeparture,
  { format, getWallTimeMs }: Turn
): string {
  return capitalizeText(
    formatSpokenWait(getDepartureTimeMs(departure), getWallTimeMs(), format)
  );
}

export function describeDeparture(
  departures: DepartureContext,
  turn: Turn
): Answer {
  const { format, getWallTimeMs, getState, t } = turn;
  const { alerts, alightingCall, departure, isTimetableExpired, stop } =
    departures.current;
  const alightingName = alightingCall && getSpokenStopName(alightingCall);
  const position = selectLastFix(getState()) ?? stop;
  return {
    title: formatWaitTitle(departures.current, turn),
    line: departure,
    departures,
    place: toStopDestination(stop),
    text: joinSentences([
      formatSpokenDeparture(departure, getWallTimeMs(), format),
      alightingName &&
        alightingName !== getSpokenHeadsign(departure) &&
        t('voice.transit.stopsAt', { name: alightingName }),
      t('voice.transit.leavesFrom', {
        name: getSpokenStopName(stop),
        distance: formatSpokenDistance(getDistanceM(position, stop), format),
        direction: formatDirection(
          getBearingDeg(position, stop),
          selectHeadingDeg(getState()),
          t
        ),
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

/** Each choice runs `request` on the next departure of one line and headsign. */
export function askWhichService(
  candidates: StopDeparture[],
  request: VoiceRequest,
  turn: Turn,
  slots: VoiceSlots = {}
): Answer {
  const { format, getWallTimeMs } = turn;
  const choices = listServices(candidates).map(current => {
    const { line, mode } = current.departure;
    return {
      title: formatServiceName(current.departure, format),
      subtitle: `${formatWaitTitle(current, turn)} · ${current.stop.name}`,
      spokenText: formatSpokenDeparture(
        current.departure,
        getWallTimeMs(),
        format
      ),
      request: {
        ...request,
        departures: { current, slots: { ...slots, line, mode } },
      },
    };
  });
  return askWhichOne(choices, turn);
}

/** "Follow it" then has no meaning, instead of that of an earlier departure. */
export function reportMissingDeparture(
  slots: VoiceSlots,
  { dispatch, t }: Turn
): Answer {
  const { destination, direction, line, mode, stop } = slots;
  dispatch(updateDialogue({ departures: null }));
  const description = [
    t(`voice.transit.departures.${mode && mode !== 'walk' ? mode : 'other'}`),
    line && t('voice.transit.onLine', { line }),
    direction && t(`voice.transit.directions.${direction}`),
    stop
      ? t('voice.transit.from', { name: stop })
      : t('voice.transit.nearUser'),
    destination && t('voice.transit.to', { name: destination }),
  ];
  const text = t('voice.transit.notFound', {
    description: description.filter(Boolean).join(' '),
  });
  if (!destination) return { failure: 'unavailable', text };
  // The destination can be a place rather than a stop, or can need a transfer.
  const routeSlots: VoiceSlots = {
    ...omitSlots(slots, ['direction', 'line', 'stop']),
    origin: stop,
    mode: 'transit',
  };
  return askYesOrNo(
    t('voice.transit.planInstead'),
    { intent: 'navigate_to', slots: routeSlots },
    text
  );
}
