import { getMinutesLeft } from '../transit/departures';
import {
  formatSpokenWait,
  MAX_COUNTDOWN_MINUTES,
} from '../transit/formatDepartures';
import {
  getBoardingCall,
  getDestinationCall,
  hasEndedAtDestination,
  isDestinationBehind,
  isOnBoard,
  listRemainingCalls,
} from './calls';
import { getExpectedDepartureMs } from './progress';
import { formatDisruption } from './statements';
import type { RideContext, RideState } from './types';

/** The written summary of a ride. `count` precedes `title`: "2" "stops to go". */
export interface RideHeadline {
  count: number | null;
  title: string;
  detail: string;
}

function formatWaitingHeadline(
  state: RideState,
  { nowMs, format }: RideContext
): RideHeadline {
  const { t } = format;
  const { name, platform } = getBoardingCall(state);
  const detail = platform
    ? t('ride.headline.boardAtPlatform', { name, platform })
    : t('ride.headline.boardAt', { name });
  const departureMs = getExpectedDepartureMs(state);
  const count = getMinutesLeft(departureMs, nowMs);
  if (count === 0)
    return { count: null, title: t('ride.headline.due'), detail };
  return count > MAX_COUNTDOWN_MINUTES
    ? {
        count: null,
        title: t('ride.headline.leaves', {
          wait: formatSpokenWait(departureMs, nowMs, format),
        }),
        detail,
      }
    : { count, title: t('ride.headline.wait', { count }), detail };
}

function formatOnboardHeadline(
  state: RideState,
  { format: { t } }: RideContext
): RideHeadline {
  const count = state.remainingStops;
  if (count > 0) {
    return {
      count,
      title: t('ride.headline.stopsToGo', { count }),
      detail: t('ride.headline.nextStop', {
        name: listRemainingCalls(state)[0].name,
      }),
    };
  }
  const detail = getDestinationCall(state).name;
  if (state.progress < state.destinationIndex)
    return { count: null, title: t('ride.headline.approaching'), detail };
  const isUncertain = state.source === 'schedule' || isDestinationBehind(state);
  return {
    count: null,
    title: t(
      isUncertain ? 'ride.headline.checkStop' : 'ride.headline.atDestination'
    ),
    detail,
  };
}

export function formatRideHeadline(
  state: RideState,
  context: RideContext
): RideHeadline {
  const { t } = context.format;
  const { disruption } = state;
  if (state.status === 'arrived') {
    return hasEndedAtDestination(state)
      ? {
          count: null,
          title: t('ride.headline.arrived'),
          detail: getDestinationCall(state).name,
        }
      : {
          count: null,
          title: t('ride.headline.finished'),
          detail: t('ride.headline.noMoreAlerts'),
        };
  }
  if (disruption) {
    return {
      count: null,
      title: t(`ride.headline.disruption.${disruption}`),
      detail: formatDisruption(state, disruption, context.format),
    };
  }
  return isOnBoard(state)
    ? formatOnboardHeadline(state, context)
    : formatWaitingHeadline(state, context);
}

export function formatHeadlineTitle({ count, title }: RideHeadline): string {
  return count === null ? title : `${count} ${title}`;
}
