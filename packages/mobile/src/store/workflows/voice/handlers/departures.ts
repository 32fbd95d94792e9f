import type { VoiceSlots } from '@shoreline/shared';
import { listRiddenCalls } from '../../../../domain/routes/rideTiming';
import { toStopDestination } from '../../../../domain/transit/stops';
import {
  findLaterDeparture,
  findOppositeDeparture,
  getEdge,
  isRequestedLine,
} from '../../../../domain/voice/departures';
import { listSpokenTimes } from '../../../../domain/voice/listSpokenTimes';
import {
  CLOCK_SLOTS,
  hasAnySlot,
  listSlotNames,
  omitSlots,
  ORIGIN_SLOTS,
  TIME_SLOTS,
} from '../../../../domain/voice/slots';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectNextLeg } from '../../../features/journey/slice';
import { selectActiveRide } from '../../../features/ride/slice';
import { describeRide } from '../../../features/ride/thunks';
import { declineSlots } from '../failures';
import {
  requireFix,
  type HandleRequest,
  type IntentHandlers,
  type Turn,
} from '../turn';
import {
  askWhichService,
  describeDeparture,
  reportMissingDeparture,
} from './departureAnswers';
import {
  describeEdgeDepartures,
  findRequestedDepartures,
} from './edgeDepartures';
import { findDepartures, reloadDepartures } from './findDepartures';
import { prependText } from './placeAnswers';
import { withAnchor } from './resolvePlace';
import { resolveTime } from './resolveTime';

const DEPARTURE_REQUEST: VoiceRequest = { intent: 'next_departure', slots: {} };

/** GTFS does not define which direction of a line is inbound. */
function hasUndefinedDirection({ direction }: VoiceSlots): boolean {
  return direction === 'inbound' || direction === 'outbound';
}

/** Returns null unless the user is waiting for, or walking to, a ride that `slots` can mean. */
async function describePlannedRide(
  slots: VoiceSlots,
  turn: Turn
): Promise<Answer | null> {
  const { dispatch, getState } = turn;
  if (listSlotNames(omitSlots(slots, ['line', 'mode'])).length > 0) return null;
  const ride = selectActiveRide(getState());
  const text =
    ride?.status === 'waiting' &&
    isRequestedLine(ride.trip, slots) &&
    dispatch(describeRide());
  if (text) return { text };

  const leg = selectNextLeg(getState());
  if (leg?.type !== 'ride' || !isRequestedLine(leg.trip, slots)) return null;
  const [boardingCall] = listRiddenCalls(leg);
  const legSlots = { line: leg.trip.line, stop: boardingCall.name };
  const candidates = (
    await findDepartures({ slots: legSlots, center: boardingCall }, turn)
  ).filter(({ departure }) => departure.stopId === boardingCall.stopId);
  const current =
    candidates.find(({ departure }) => departure.tripId === leg.trip.tripId) ??
    candidates.at(0);
  return current ? describeDeparture({ current, slots: legSlots }, turn) : null;
}

async function searchDepartures(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { t } = turn;
  const { anchors, slots } = request;
  const edge = getEdge(slots);
  if (slots.departureOrder === 'last' && !edge)
    return declineSlots(request, CLOCK_SLOTS, turn);

  const center = anchors?.stop;
  const fromMs =
    hasAnySlot(slots, TIME_SLOTS) && !edge
      ? await resolveTime(request, center ?? (await requireFix(turn)), turn)
      : undefined;
  if (typeof fromMs === 'object') return fromMs;

  const filter = {
    ...slots,
    stop: center ? undefined : slots.stop,
    direction: hasUndefinedDirection(slots) ? undefined : slots.direction,
  };
  const search = { slots: filter, center, fromMs, edge };
  const candidates = await findRequestedDepartures(search, turn);
  if (candidates.length === 0)
    return filter.stop
      ? searchFromDistantStop(request, turn)
      : reportMissingDeparture(slots, turn);
  const notice = hasUndefinedDirection(slots)
    ? t('voice.transit.undefinedDirection')
    : null;
  if (edge)
    return prependText(
      notice,
      describeEdgeDepartures(candidates, edge, slots, turn)
    );
  return notice
    ? prependText(notice, askWhichService(candidates, DEPARTURE_REQUEST, turn))
    : describeDeparture({ current: candidates[0], slots }, turn);
}

/** A name that no stop near the user has is a stop farther along their lines, or else a place. */
async function searchFromDistantStop(
  request: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const { line, mode, stop } = request.slots;
  const [candidate] = await findDepartures(
    { slots: { line, mode, destination: stop } },
    turn
  );
  const call = candidate?.alightingCall;
  if (!call) return withAnchor('stop', searchDepartures)(request, turn);
  const place = toStopDestination({
    ...call,
    gtfsId: call.stopId,
    mode: candidate.departure.mode,
  });
  return searchDepartures({ ...request, anchors: { stop: place } }, turn);
}

const describeNextDeparture: HandleRequest = async (request, turn) => {
  const { origin, near, stop = origin ?? near, ...otherSlots } = request.slots;
  const chosenService = request.departures;
  if (chosenService && listSlotNames(request.slots).length === 0)
    return describeDeparture(chosenService, turn);
  const slots = { ...chosenService?.slots, ...otherSlots, stop };
  return (
    (await describePlannedRide(slots, turn)) ??
    searchDepartures({ ...request, slots }, turn)
  );
};

export async function describeLaterDeparture(turn: Turn): Promise<Answer> {
  const { departures } = turn.dialogue;
  if (!departures)
    return { failure: 'unavailable', text: turn.t('voice.transit.askFirst') };
  const current = findLaterDeparture(
    departures.current,
    await reloadDepartures(departures, turn)
  );
  return current
    ? describeDeparture({ ...departures, current }, turn)
    : { failure: 'unavailable', text: turn.t('voice.transit.noLater') };
}

async function describeOtherDirection(
  { slots: { direction } }: VoiceRequest,
  turn: Turn
): Promise<Answer | null> {
  const {
    dialogue: { departures },
    getWallTimeMs,
    t,
  } = turn;
  if (!departures)
    return { failure: 'unavailable', text: t('voice.transit.askFirst') };
  const {
    departure: { line, mode },
    stop,
  } = departures.current;
  const slots = {
    ...omitSlots(departures.slots, ['destination', 'direction', 'stop']),
    line,
    mode,
  };
  if (direction)
    return searchDepartures(
      {
        ...DEPARTURE_REQUEST,
        slots: { ...slots, direction },
        anchors: { stop: toStopDestination(stop) },
      },
      turn
    );

  const fromMs = hasAnySlot(slots, TIME_SLOTS)
    ? listSpokenTimes(slots, getWallTimeMs(), turn.format.timeZone)[0]
    : undefined;
  const edge = getEdge(slots);
  const search = { slots, center: stop, fromMs, edge };
  const current = findOppositeDeparture(
    departures.current,
    await findRequestedDepartures(search, turn)
  );
  if (!current)
    return { failure: 'unavailable', text: t('voice.transit.noOpposite') };
  return edge
    ? describeEdgeDepartures([current], edge, slots, turn)
    : describeDeparture({ current, slots }, turn);
}

async function listNearbyLines(
  { slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const candidates = await findDepartures({ slots }, turn);
  return candidates.length > 0
    ? askWhichService(candidates, DEPARTURE_REQUEST, turn)
    : reportMissingDeparture(slots, turn);
}

export const departureHandlers = {
  next_departure: {
    slots: [
      'line',
      'mode',
      'destination',
      'direction',
      'departureOrder',
      ...ORIGIN_SLOTS,
      ...TIME_SLOTS,
    ],
    isSearch: true,
    handle: describeNextDeparture,
  },
  other_direction: { slots: ['direction'], handle: describeOtherDirection },
  list_lines: { slots: ['mode'], isSearch: true, handle: listNearbyLines },
} satisfies IntentHandlers;
