import type {
  OpeningSchedule,
  OpeningState,
  TimeZone,
} from '@shoreline/shared';
import { toEpochMs } from '../time/localTime';
import type { ListedPlace } from './types';

export const DAY_MS = 24 * 60 * 60_000;

export interface OpeningPeriod {
  state: OpeningState;
  startMs: number;
  endMs: number;
  /** Undefined when `endMs` is only the end of the schedule. */
  nextState: OpeningState | undefined;
  dependsOnHolidays: boolean;
}

function listPeriods({
  dependsOnHolidays,
  from,
  periods,
}: OpeningSchedule): OpeningPeriod[] {
  return periods.map(({ state, until }, index) => ({
    state,
    startMs: Date.parse(index > 0 ? periods[index - 1].until : from),
    endMs: Date.parse(until),
    nextState: periods.at(index + 1)?.state,
    dependsOnHolidays,
  }));
}

/** Returns undefined without a schedule, and for a `timeMs` outside it. */
export function findPeriod(
  schedule: OpeningSchedule | undefined,
  timeMs: number
): OpeningPeriod | undefined {
  return (
    schedule &&
    listPeriods(schedule).find(
      ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs
    )
  );
}

/** Omits closed periods. One that runs past midnight belongs to the day that it starts, unless it lasts a day or more. */
export function listDayPeriods(
  schedule: OpeningSchedule,
  day: number,
  timeZone: TimeZone | undefined
) {
  const [dayStartMs, dayEndMs] = [day, day + 1].map(value =>
    toEpochMs({ day: value, minuteOfDay: 0 }, timeZone)
  );
  return listPeriods(schedule).flatMap(({ state, ...period }) => {
    const { startMs, endMs } =
      period.endMs - period.startMs < DAY_MS
        ? period
        : {
            startMs: Math.max(period.startMs, dayStartMs),
            endMs: Math.min(period.endMs, dayEndMs),
          };
    const startsOnDay =
      dayStartMs <= startMs && startMs < Math.min(endMs, dayEndMs);
    const isAllDay = startMs === dayStartMs && endMs === dayEndMs;
    return state !== 'closed' && startsOnDay
      ? { state, startMs, endMs, isAllDay }
      : [];
  });
}

/** True when `place` was open at the time of its response. */
export function isOpenResult(place: ListedPlace): boolean {
  return place.schedule?.periods[0].state === 'open';
}
