// The written form of a ride: its headline, prompt and list of calls.

import type { FormatContext, StopCall } from '@shoreline/shared';
import { getMinutesLeft } from '../transit/departures';
import {
  formatLineName,
  formatSpokenWait,
  MAX_COUNTDOWN_MINUTES,
} from '../transit/formatDepartures';
import type { EventTime } from '../transition';
import { isCounting } from './destination';
import {
  getBoardingCall,
  getDepartureTime,
  getDestinationCall,
  getExitCall,
  hasEndedAtPlannedStop,
  isOnBoard,
  isWaiting,
} from './selectors';
import {
  APPROACH_STAGE,
  ARRIVAL_STAGE,
  FIRST_ALERT_STAGE,
  isStageCertain,
  listCountedCalls,
  listRemainingCalls,
} from './stages';
import { getExitName } from './statements';
import type {
  ArrivedRide,
  OnboardRide,
  RideContext,
  RideState,
  WaitingRide,
} from './types';
import {
  formatBoardingStop,
  formatDisruption,
  getReminderLevel,
  REMINDER_LEVELS,
} from './waitingStatements';

/** `count` precedes `title`: "2" "stops to go". */
export interface RideHeadline {
  count?: number;
  title: string;
  detail: string;
}

export interface CallRow {
  call: StopCall;
  status: 'boarding' | 'boarded' | 'next' | 'destination' | 'exit';
  /** Null for a call that is behind the user. */
  timeMs: number | null;
  /** The number of served calls that are omitted after this one. */
  omittedCount: number;
}

export function getWrittenName({ name }: StopCall): string {
  return name;
}

function formatWaitingHeadline(
  ride: WaitingRide,
  context: RideContext
): RideHeadline {
  const { format, wallTimeMs } = context;
  const { t } = format;
  const { disruption } = ride;
  if (disruption)
    return {
      title: t(`ride.headline.disruption.${disruption}`),
      detail: formatDisruption(ride, disruption, format, getWrittenName),
    };
  const detail = formatBoardingStop(ride, format, getWrittenName);
  const { timeMs } = getDepartureTime(ride, context);
  const count = getMinutesLeft(timeMs, wallTimeMs);
  if (count === 0) return { title: t('ride.headline.due'), detail };
  if (count <= MAX_COUNTDOWN_MINUTES)
    return { count, title: t('ride.headline.wait', { count }), detail };
  const wait = formatSpokenWait(timeMs, wallTimeMs, format);
  return { title: t('ride.headline.leaves', { wait }), detail };
}

function formatOnboardHeadline(
  ride: OnboardRide,
  { t }: FormatContext
): RideHeadline {
  const { stage } = ride;
  const { name } = listRemainingCalls(ride)[0];
  if (!isCounting(ride) || (stage === ARRIVAL_STAGE && !isStageCertain(ride)))
    return {
      title: t('ride.headline.checkStop'),
      detail: t('ride.headline.yourStop', {
        name: getDestinationCall(ride).name,
      }),
    };
  if (stage === ARRIVAL_STAGE)
    return { title: t('ride.headline.atDestination'), detail: name };
  if (stage === APPROACH_STAGE)
    return { title: t('ride.headline.approaching'), detail: name };
  return {
    count: stage,
    title: t('ride.headline.stopsToGo', { count: stage }),
    detail: t('ride.headline.nextStop', { name }),
  };
}

function formatArrivedHeadline(
  ride: ArrivedRide,
  { t }: FormatContext
): RideHeadline {
  const { certainty } = ride.exit;
  const detail = getExitCall(ride)?.name ?? '';
  if (certainty === 'likely' || certainty === 'nearby')
    return { title: t('ride.headline.seemsFinished'), detail };
  const key = hasEndedAtPlannedStop(ride) ? 'arrived' : 'finished';
  return { title: t(`ride.headline.${key}`), detail };
}

export function formatRideHeadline(
  ride: RideState,
  context: RideContext
): RideHeadline {
  const { format } = context;
  const question = isOnBoard(ride) ? ride.question : null;
  if (question || ride.status === 'alighted') {
    const type = question?.type ?? 'exitStop';
    return {
      title: format.t(`ride.question.${type}.title`),
      detail: format.t(`ride.question.${type}.instruction`),
    };
  }
  if (isWaiting(ride)) return formatWaitingHeadline(ride, context);
  return isOnBoard(ride)
    ? formatOnboardHeadline(ride, format)
    : formatArrivedHeadline(ride, format);
}

export function formatHeadlineTitle({ count, title }: RideHeadline): string {
  return count === undefined ? title : `${count} ${title}`;
}

/** Returns true when the position comes from the timetable, or from a vehicle that the user is not known to be on. */
export function isPositionEstimated(ride: OnboardRide): boolean {
  const { source } = ride.position;
  return (
    source === 'schedule' ||
    (source === 'vehicle' && ride.tripMatch !== 'confirmed')
  );
}

function formatOnboardPrompt(
  ride: OnboardRide,
  { t }: FormatContext
): string | null {
  const { stage } = ride;
  const { name, dropOffType = 'regular' } = getDestinationCall(ride);
  if (!isCounting(ride) || ride.question) return null;
  if (stage === ARRIVAL_STAGE) {
    const exitName = getExitName(ride);
    return exitName ? t('ride.exit', { name: exitName }) : null;
  }
  if (dropOffType !== 'regular') return t('ride.prompt.askToStop', { name });
  if (stage === APPROACH_STAGE) return t('ride.prompt.getReadyToGetOff');
  if (stage === 1) return t('ride.prompt.yourStopIsNext');
  return stage === FIRST_ALERT_STAGE
    ? t('ride.prompt.getReady', { name })
    : null;
}

/** Returns what the user should do next, or null. */
export function formatRidePrompt(
  ride: RideState,
  context: RideContext
): string | null {
  const { format } = context;
  if (isOnBoard(ride)) return formatOnboardPrompt(ride, format);
  if (!isWaiting(ride) || ride.disruption) return null;
  if (getBoardingCall(ride).pickupType === 'request')
    return format.t('ride.prompt.signalToBoard');
  return getReminderLevel(ride, context) === REMINDER_LEVELS.arriving
    ? format.t('ride.prompt.vehicleArriving', {
        lineName: formatLineName(ride.trip, format),
      })
    : null;
}

/** Returns the call that matters now, and the destination. */
export function listCallRows(ride: RideState, time: EventTime): CallRow[] {
  const boardingCall = getBoardingCall(ride);
  if (!isWaiting(ride) && !isOnBoard(ride)) {
    const exitCall = ride.status === 'arrived' && getExitCall(ride);
    if (!exitCall) return [];
    return [
      { call: boardingCall, status: 'boarded', timeMs: null, omittedCount: 0 },
      { call: exitCall, status: 'exit', timeMs: null, omittedCount: 0 },
    ];
  }
  const departureMs = getDepartureTime(ride, time).timeMs;
  const delayMs = isOnBoard(ride)
    ? ride.position.delayMs
    : departureMs - Date.parse(boardingCall.expectedDepartureAt);
  const calls = isOnBoard(ride)
    ? listRemainingCalls(ride)
    : [boardingCall, ...listCountedCalls(ride)];
  const destination = getDestinationCall(ride);
  const destinationRow: CallRow = {
    call: destination,
    status: 'destination',
    timeMs: destination.arrivalMs + delayMs,
    omittedCount: 0,
  };
  if (calls.length === 1) return [destinationRow];
  const firstRow: CallRow = {
    call: calls[0],
    status: isOnBoard(ride) ? 'next' : 'boarding',
    timeMs: isOnBoard(ride) ? calls[0].arrivalMs + delayMs : departureMs,
    omittedCount: calls.length - 2,
  };
  return [firstRow, destinationRow];
}
