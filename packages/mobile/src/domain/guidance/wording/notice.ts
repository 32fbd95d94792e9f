// What is spoken and shown when the route's next instruction does not apply.

import type { FormatContext } from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import type { GuidanceState, RerouteFailure } from '../types';
import { getCrossedStreetName, getWaypoints, isTurn } from '../waypoints';
import {
  formatRouteDirection,
  listWayToRouteSentences,
  type DirectionContext,
} from './formatOrientation';

/** A departure within this distance of a turn is attributed to that turn. */
const MISSED_TURN_RADIUS_M = 15;

export type NoticeType =
  | 'joining'
  | 'locating'
  | 'paused'
  | 'departure'
  | 'offRoute'
  | 'rerouting'
  | 'wrongWay'
  | RerouteFailure;

export interface Notice {
  type: NoticeType;
  title: string;
  detail: string;
}

export function getNoticeType({
  status,
  rerouteFailure,
  needsOrientation,
  warning,
}: GuidanceState): NoticeType | null {
  if (status === 'arrived') return null;
  if (status !== 'guiding') return rerouteFailure ?? status;
  return needsOrientation ? 'locating' : (warning?.type ?? null);
}

/** Example: "You may have missed the turn onto Mill Lane." */
function formatDepartureWarning(
  { route, warning, progressM }: GuidanceState,
  { t }: FormatContext
): string {
  const getGapM = ({ offsetM }: { offsetM: number }) =>
    Math.abs(offsetM - (warning?.offsetM ?? progressM));
  const step = getWaypoints(route)
    .filter(isTurn)
    .filter(turn => getGapM(turn) <= MISSED_TURN_RADIUS_M)
    .sort((first, second) => getGapM(first) - getGapM(second))
    .at(0)?.step;
  if (!step) return t('guidance.speech.leftRoute');
  const crossedName = getCrossedStreetName(step);
  if (crossedName !== null) {
    return t('guidance.speech.missedTurnAcross', { name: crossedName });
  }
  return step.name !== null && step.nameRelation === 'along'
    ? t('guidance.speech.missedTurnOnto', { name: step.name })
    : t('guidance.speech.missedTurn');
}

/** Returns the spoken form of a notice. */
export function listNoticeSentences(
  type: NoticeType,
  state: GuidanceState,
  context: DirectionContext
): string[] {
  const { t } = context.format;
  switch (type) {
    case 'paused':
    case 'rerouting':
      return [t(`guidance.speech.${type}`)];
    case 'locating':
      return [t('guidance.speech.waitingForLocation')];
    case 'wrongWay':
      return [
        t('guidance.speech.wrongWay'),
        formatRouteDirection(state, context),
      ];
    case 'departure':
      return [
        formatDepartureWarning(state, context.format),
        ...listWayToRouteSentences(state, context),
      ];
    default:
      return listWayToRouteSentences(state, context);
  }
}

function formatNoticeDetail(
  type: NoticeType,
  state: GuidanceState,
  context: DirectionContext
): string {
  const { t } = context.format;
  switch (type) {
    case 'joining':
    case 'offRoute':
    case 'departure':
      return joinSentences(listNoticeSentences(type, state, context));
    case 'offline':
    case 'unavailable':
      return joinSentences([
        t(`guidance.notice.${type}Detail`),
        ...listNoticeSentences(type, state, context),
      ]);
    case 'wrongWay':
      return formatRouteDirection(state, context);
    case 'locating':
    case 'paused':
    case 'rerouting':
      return t(`guidance.notice.${type}Detail`, {
        name: state.destinationName,
      });
  }
}

export function formatNotice(
  state: GuidanceState,
  context: DirectionContext
): Notice | null {
  const type = getNoticeType(state);
  return (
    type && {
      type,
      title: context.format.t(`guidance.notice.${type}`),
      detail: formatNoticeDetail(type, state, context),
    }
  );
}
