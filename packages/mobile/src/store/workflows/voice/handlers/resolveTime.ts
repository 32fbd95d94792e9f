// Resolves the time that a request names, in the agency's time zone.

import type { Coordinates } from '@shoreline/shared';
import { formatTimeOfDay } from '../../../../domain/time/formatTime';
import { listSpokenTimes } from '../../../../domain/voice/listSpokenTimes';
import { createChoice } from '../../../../domain/voice/menuItems';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { loadTimeZone } from '../../../features/transit/thunks';
import { askWhichOne } from '../questions';
import { waitForResult, type Turn } from '../turn';

/** Resolves to the time in epoch milliseconds, or to an answer when it has passed or has two readings. */
export async function resolveTime(
  request: VoiceRequest,
  point: Coordinates,
  turn: Turn
): Promise<number | Answer> {
  await waitForResult(turn, turn.dispatch(loadTimeZone(point)));
  const { format, getWallTimeMs, t } = turn;
  const timesMs = listSpokenTimes(
    request.slots,
    getWallTimeMs(),
    format.timeZone
  );
  if (timesMs.length === 1) return timesMs[0];
  if (timesMs.length === 0)
    return { failure: 'unavailable', text: t('voice.transit.timePassed') };
  const choices = (['morning', 'afternoon'] as const).map((dayPeriod, index) =>
    createChoice(formatTimeOfDay(timesMs[index], format), {
      ...request,
      slots: { ...request.slots, dayPeriod },
    })
  );
  return askWhichOne(choices, turn);
}
