// The first and last departures of a day.

import { getSpokenStopName, type VoiceSlots } from '@shoreline/shared';
import { getTimeOnDay, toLocalTime } from '../../../../domain/time/localTime';
import { getDepartureTimeMs } from '../../../../domain/transit/departures';
import { formatSpokenDeparture } from '../../../../domain/transit/formatDepartures';
import { joinSentences } from '../../../../domain/speech/speechText';
import { toStopDestination } from '../../../../domain/transit/stops';
import { listServices } from '../../../../domain/voice/departures';
import { CHOICE_PAGE_SIZE } from '../../../../domain/voice/dialogue';
import { getSpokenDay } from '../../../../domain/voice/listSpokenTimes';
import { omitSlots } from '../../../../domain/voice/slots';
import type { Answer, StopDeparture } from '../../../../domain/voice/types';
import { loadTimeZone } from '../../../features/transit/thunks';
import { requireFix, updateDialogue, waitForResult, type Turn } from '../turn';
import { askWhichService, describeDeparture } from './departureAnswers';
import { findDepartures, type DepartureSearch } from './findDepartures';
import { prependText } from './placeAnswers';

type Edge = NonNullable<DepartureSearch['edge']>;

/** Without a day, the first departure is tomorrow's once today's has left. */
export async function findRequestedDepartures(
  search: DepartureSearch,
  turn: Turn
): Promise<StopDeparture[]> {
  if (!search.edge) return findDepartures(search, turn);
  const center = search.center ?? (await requireFix(turn));
  await waitForResult(turn, turn.dispatch(loadTimeZone(center)));
  const { timeZone } = turn.format;
  const wallTimeMs = turn.getWallTimeMs();
  const today = toLocalTime(wallTimeMs, timeZone).day;
  const findOnDay = (day: number) =>
    findDepartures(
      { ...search, center, fromMs: getTimeOnDay(day, wallTimeMs, timeZone) },
      turn
    );

  const spokenDay = getSpokenDay(search.slots, today);
  const candidates = await findOnDay(spokenDay ?? today);
  const hasLeft = candidates
    .slice(0, 1)
    .every(({ departure }) => getDepartureTimeMs(departure) < wallTimeMs);
  return search.edge === 'first' && spokenDay === null && hasLeft
    ? findOnDay(today + 1)
    : candidates;
}

/** Describes the departures from the nearest stop of `candidates`, one for each line and headsign. */
export function describeEdgeDepartures(
  candidates: StopDeparture[],
  edge: Edge,
  slots: VoiceSlots,
  turn: Turn
): Answer {
  const { dispatch, format, getWallTimeMs, t } = turn;
  const { stop } = candidates[0];
  const services = listServices(
    candidates.filter(candidate => candidate.stop === stop)
  );
  const upcomingServices = services.filter(
    ({ departure }) =>
      !departure.runsAllNight &&
      getDepartureTimeMs(departure) >= getWallTimeMs()
  );
  const text = joinSentences([
    t(`voice.transit.edge.${edge}`, {
      count: services.length,
      name: getSpokenStopName(stop),
    }),
    ...services
      .filter(
        service =>
          service.departure.runsAllNight || upcomingServices.length === 0
      )
      .slice(0, CHOICE_PAGE_SIZE)
      .map(({ departure }) =>
        formatSpokenDeparture(departure, getWallTimeMs(), format)
      ),
  ]);
  if (upcomingServices.length === 1)
    return prependText(
      text,
      describeDeparture({ current: upcomingServices[0], slots }, turn)
    );
  // "Follow it" then has no meaning, instead of that of an earlier departure.
  dispatch(updateDialogue({ departures: null }));
  if (upcomingServices.length === 0)
    return { text, place: toStopDestination(stop) };
  return prependText(
    text,
    askWhichService(
      upcomingServices,
      { intent: 'next_departure', slots: {} },
      turn,
      omitSlots(slots, ['direction'])
    )
  );
}
